import fc from 'fast-check'
import {
  createRepetitiveTextArbitrary,
  createTokenTextArbitrary,
} from '../../../../test/helpers/textArbitraries'
import { buildReport } from '../../../../test/register'
import { createReportParser, InvalidReportError } from './reportParser'

const MAX_FIELD_LENGTH = 5000
const TOKENS = [' + ', ', Ab', ' mg', ' ¦ ', '\uFEFF', ...'";\n\r ()-aż\0']
const REPORT = buildReport(rows => rows.slice(0, 3))

const chunkLengthArbitrary = fc.integer({ min: 1, max: 400 })

/** Null for a report that is refused. */
function parseReport(text, chunkLength = text.length) {
  const parser = createReportParser('2027-01-11')
  const products = []
  try {
    for (let offset = 0; offset < text.length; offset += chunkLength) {
      products.push(...parser.parseChunk(text.slice(offset, offset + chunkLength)))
    }
    return [...products, ...parser.parseRemainder()]
  } catch (error) {
    if (error instanceof InvalidReportError) return null
    throw error
  }
}

test('the parser reads back any cell text in any chunking', () => {
  fc.assert(
    fc.property(createTokenTextArbitrary(TOKENS), chunkLengthArbitrary, (text, chunkLength) => {
      const strength = `a${text}z`
      const report = buildReport(rows => rows.slice(0, 2).map(row => ({ ...row, Moc: strength })))
      const expectedProduct = { strength: strength.replace(/\s+/g, ' ') }
      expect(parseReport(report, chunkLength)).toMatchObject([expectedProduct, expectedProduct])
    }),
    { seed: 1 },
  )
})

test('a corrupted report gives the same products, or is refused, in any chunking', () => {
  fc.assert(
    fc.property(
      fc.nat(REPORT.length),
      fc.nat(40),
      createTokenTextArbitrary(TOKENS),
      chunkLengthArbitrary,
      (offset, deletedCount, insertion, chunkLength) => {
        const report = REPORT.slice(0, offset) + insertion + REPORT.slice(offset + deletedCount)
        expect(parseReport(report, chunkLength)).toEqual(parseReport(report))
      },
    ),
    { seed: 1, numRuns: 1000 },
  )
})

test.each(['Nazwa powszechnie stosowana', 'Substancja czynna', 'Moc', 'Opakowanie'])(
  'a long repetitive cell in the column %s gives fields within the length limit',
  column => {
    fc.assert(
      fc.property(createRepetitiveTextArbitrary(TOKENS, 100_000), text => {
        const cells = { 'Nazwa powszechnie stosowana': '-', [column]: text }
        const [product] = parseReport(buildReport(([row]) => [{ ...row, ...cells }]))
        for (const field of [
          product.commonName,
          product.strength,
          product.activeSubstances.join(''),
          ...product.packs.map(pack => pack.description),
        ]) {
          expect(field.length).toBeLessThanOrEqual(MAX_FIELD_LENGTH)
        }
      }),
      { seed: 1, numRuns: 15, endOnFailure: true, examples: [['A + '.repeat(25_000)]] },
    )
  },
)
