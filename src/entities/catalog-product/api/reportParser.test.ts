import { omit } from 'es-toolkit'
import fc from 'fast-check'
import { buildReport, FIXTURE_GTINS } from '../../../../test/register'
import { createReportParser, InvalidReportError } from './reportParser'

const REPORT = buildReport()
const PRODUCTS = parseReport(REPORT)
const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 }
const offsetArbitrary = fc.nat(REPORT.length)

function parseReport(text, splitOffsets = []) {
  const parser = createReportParser('2027-01-11')
  const offsets = [0, ...splitOffsets].sort((first, second) => first - second)
  const chunks = offsets.map((offset, index) => text.slice(offset, offsets[index + 1]))
  return [...chunks.flatMap(parser.parseChunk), ...parser.parseRemainder()]
}

function parseOrRefuseReport(text) {
  try {
    return parseReport(text)
  } catch (error) {
    if (error instanceof InvalidReportError) return []
    throw error
  }
}

const findProduct = name => PRODUCTS.find(product => product.name === name)

test('the parser reads human products with their API ids', () => {
  expect(PRODUCTS).toHaveLength(39)
  expect(findProduct('Febrinol Vet')).toBeUndefined()
  expect(findProduct('Paracetamol X')).toMatchObject({
    id: '100123',
    packs: [
      { gtin: FIXTURE_GTINS.paracetamol, description: '20 tabl.', prescriptionCategory: 'OTC' },
      { gtin: FIXTURE_GTINS.paracetamolLargePack, isDeregistered: false },
      { gtin: FIXTURE_GTINS.deregisteredPack, isDeregistered: true },
    ],
  })
})

test('the parser gives a foreign code the description of its pack and omits packs without a code', () => {
  const description = '1 wstrzykiwacz 1,5 ml ¦ 4 igły'

  expect(findProduct('Semavora').packs).toMatchObject([
    { description },
    { description, gtin: FIXTURE_GTINS.foreignPack },
  ])
})

test.each([
  [
    'reordered and added columns',
    buildReport(rows =>
      rows.map(row => ({ Nowa: 'x', ...Object.fromEntries(Object.entries(row).reverse()) })),
    ),
  ],
  ['a byte order mark and CRLF', `\uFEFF${REPORT.replaceAll('\n', '\r\n')}`],
  ['no final line break', REPORT.trimEnd()],
  ['empty lines', REPORT.replaceAll('"\n"', '"\n\n"')],
])('the parser reads a report with %s', (_variant, text) => {
  fc.assert(
    fc.property(fc.array(offsetArbitrary, { maxLength: 40 }), offsets => {
      expect(parseReport(text, offsets)).toEqual(PRODUCTS)
    }),
    { ...PROPERTY_OPTIONS, numRuns: 40 },
  )
})

test('the parser reads a report that arrives one character at a time', () => {
  expect(
    parseReport(
      REPORT,
      Array.from(REPORT, (_character, index) => index),
    ),
  ).toEqual(PRODUCTS)
})

test.each([
  ['a missing column', buildReport(rows => rows.map(row => omit(row, ['Moc']))), 'column Moc'],
  ['an HTML page', '<html>\n</html>', 'header must have'],
  ['an unclosed quote', `${REPORT}"${'x'.repeat(1_000_001)}`, 'record length'],
])('the parser refuses %s', (_fault, text, expectedMessage) => {
  expect(() => parseReport(text)).toThrow(expectedMessage)
})

test('a truncated report is refused or gives only whole products', () => {
  fc.assert(
    fc.property(offsetArbitrary, length => {
      const products = parseOrRefuseReport(REPORT.slice(0, length))
      expect(products).toEqual(PRODUCTS.slice(0, products.length))
    }),
    PROPERTY_OPTIONS,
  )
})

test('a corrupted report is refused or gives only well-formed ids and codes', () => {
  const insertionArbitrary = fc.string({ unit: fc.constantFrom(...'";\n\r¦ -0159aż\0') })
  fc.assert(
    fc.property(
      offsetArbitrary,
      fc.nat(40),
      insertionArbitrary,
      (offset, deletedCount, insertion) => {
        const text = REPORT.slice(0, offset) + insertion + REPORT.slice(offset + deletedCount)
        for (const { id, packs } of parseOrRefuseReport(text)) {
          expect([id, ...packs.map(pack => pack.gtin)].join()).toMatch(/^\d+(,\d{13,14})*$/)
        }
      },
    ),
    PROPERTY_OPTIONS,
  )
})
