import { createCabinet } from '@/entities/cabinet-item'
import { getMedicineKey } from '@/entities/catalog-product'
import { createI18n, getFormatter } from '@/shared/i18n'
import { buildCabinetItem } from '../../../../test/helpers/buildCabinetItem'
import { findMatchAtHome } from './findMatchAtHome'
import { createItemSubject, listProductChoices } from './stockSubject'
import { getStockVerdict } from './stockVerdict'
import { getHeadline, getMatchNote, listVerdictDetails } from './verdictText'

const TODAY = '2027-01-11'
const EXPIRED = { expiryDate: '2027-01-10' }
const MANUAL = { catalogProductId: null, form: 'tablet', activeSubstances: [] }
const OTHER_BRAND = { name: 'Algen' }
const COMBINATION = { name: 'Grypolen', activeSubstances: ['Paracetamolum', 'Coffeinum'] }
const SYRINGES = { name: 'Injex', strength: '50 mg/ml', form: 'Roztwór do wstrzykiwań' }
const i18n = createI18n('en')

const buildItem = (overrides = {}) =>
  buildCabinetItem({
    name: 'Febrinol',
    catalogProductId: '1',
    activeSubstances: ['Paracetamolum'],
    ...overrides,
  })

function checkStock(ownedItems, scannedItem = {}) {
  const subject = createItemSubject(buildItem(scannedItem))
  const verdict = getStockVerdict(createCabinet(ownedItems.map(buildItem)), subject, TODAY)
  return {
    kind: verdict.kind,
    headline: getHeadline(verdict, i18n.t),
    details: listVerdictDetails(verdict, i18n.t, getFormatter(i18n)),
    rows: verdict.matches.map(match => [match.item.name, getMatchNote(match, subject, i18n.t)]),
  }
}

describe('getStockVerdict', () => {
  test.each([
    ['in-stock', 'You already have this', [EXPIRED, { expiryDate: TODAY }]],
    ['unusable', 'Yours has expired', [EXPIRED, { packCount: 0 }]],
    ['unusable', 'Yours has expired', [{ openedDate: '2026-12-01', daysAfterOpening: 28 }]],
    ['unusable', 'You have run out', [{ ...EXPIRED, packCount: 0 }]],
    [
      'same-substances',
      'You have the same active substance',
      [{ ...OTHER_BRAND, form: 'Tabletki' }],
    ],
    [
      'same-substances',
      'You have the same active substance in another form',
      [{ form: 'Czopki', strength: '125 mg' }, { form: 'Tabletki o przedłużonym uwalnianiu' }],
    ],
    [
      'same-substances',
      'You have the same active substance in another strength',
      [{ form: 'Czopki' }, { strength: '1 g' }],
    ],
    ['similar-name', 'You may already have this', [{ ...MANUAL, strength: null }, COMBINATION]],
    ['shared-substance', 'You have a medicine that shares an ingredient', [COMBINATION]],
    ['not-owned', 'Not in your cabinet', [{ ...OTHER_BRAND, ...EXPIRED }]],
    ['not-owned', 'Not in your cabinet', []],
  ])('gives %s, "%s" (case %#)', (kind, headline, ownedItems) => {
    expect(checkStock(ownedItems)).toMatchObject({ kind, headline })
  })

  test.each([
    ['in-stock', { strength: '0,5g' }],
    ['similar-name', { name: 'FEBRINOL 500mg tabletki', strength: null }],
    ['similar-name', { name: 'Febri-nol', strength: null }],
    ['similar-name', { name: 'Febrinol dla mamy' }],
    ['similar-name', { name: 'paracetamol' }],
    ['similar-name', { strength: null, activeSubstances: ['parcetmol'] }],
    ['same-substances', { name: 'Tabletki od bólu', activeSubstances: ['paracetamol'] }],
    ['unusable', { strength: null, ...EXPIRED }],
    ['not-owned', { name: 'Febrinolex' }],
  ])('gives %s for the manual item %j', (kind, fields) => {
    expect(checkStock([{ ...MANUAL, ...fields }]).kind).toBe(kind)
  })

  test.each([
    ['500', ''],
    ['250', 'Different strength'],
  ])('compares the strength "%s", typed without a unit, with 500 mg', (strength, note) => {
    expect(checkStock([{ ...MANUAL, strength }]).rows).toEqual([['Febrinol', note]])
  })

  test('sums the usable packs and states their earliest expiry', () => {
    const ownedItems = [EXPIRED, { expiryDate: '2027-05-31', usedUnitCount: 2200 }, {}]
    expect(checkStock(ownedItems).details).toEqual([
      'At home: 38 tablets, earliest expiry 31 May 2027',
    ])
  })

  test('lists the other kinds of match when the scanned medicine has expired', () => {
    expect(checkStock([COMBINATION, { ...OTHER_BRAND, strength: '1 g' }, EXPIRED]).rows).toEqual([
      ['Febrinol', ''],
      ['Algen', 'Different strength'],
      ['Grypolen', 'Contains Paracetamolum'],
    ])
  })

  test('names only the shared ingredient', () => {
    expect(checkStock([{}], COMBINATION).details).toEqual(['Shared ingredient: Paracetamolum'])
  })

  test('counts the usable items that have no substance to compare', () => {
    const ownedItems = [{}, {}, EXPIRED].map(fields => ({ ...MANUAL, name: 'Tran', ...fields }))
    expect(checkStock(ownedItems).details).toEqual([
      '2 items in your cabinet have no active substance to compare.',
    ])
  })

  test('finds a renamed item by its medicine key', () => {
    const renamedItem = { name: 'Mum', activeSubstances: [], medicineKey: buildItem().medicineKey }
    expect(checkStock([renamedItem]).kind).toBe('in-stock')
  })

  test('does not count an item of another product that has the same GTIN', () => {
    const gtin = '5901234123457'
    const otherProduct = { gtin, catalogProductId: '2', name: 'Nosalen', activeSubstances: [] }
    expect(checkStock([otherProduct], { gtin }).kind).toBe('not-owned')
  })

  test('points out the volume of syringes that hold another dose', () => {
    const [owned, scanned] = ['1 amp.-strzyk. 0,15 ml', '1 amp.-strzyk. 0,6 ml'].map(
      packDescription => ({
        ...SYRINGES,
        medicineKey: getMedicineKey({ ...SYRINGES, packDescription }),
      }),
    )
    expect(checkStock([owned], scanned).rows).toEqual([['Injex', 'Different strength · 0,15 ml']])
  })

  test.each([
    ['10 mg + 5 mg', ''],
    ['5 mg + 10 mg', 'Different strength'],
  ])('pairs the amounts of %s with substances listed in reverse order', (strength, note) => {
    const owned = { name: 'Tensa', strength, activeSubstances: ['Amlodipinum', 'Ramiprilum'] }
    const scanned = { strength: '5 mg + 10 mg', activeSubstances: ['Ramiprilum', 'Amlodipinum'] }
    expect(checkStock([owned], scanned).rows).toEqual([['Tensa', note]])
  })
})

test('listProductChoices merges parallel imports and separates syringe volumes', () => {
  const packs = ['1 amp. 1 ml', '5 amp. 1 ml', '1 amp. 2 ml'].map(description => ({
    gtin: description,
    description,
  }))
  const choices = listProductChoices(['1', '2'].map(id => ({ ...SYRINGES, id, packs })))
  expect(choices.map(({ subject }) => subject.medicineKey.split('|')[3])).toEqual(['1ml', '2ml'])
})

describe('findMatchAtHome', () => {
  const emptyItem = buildItem({ ...OTHER_BRAND, packCount: 0 })
  const cabinet = createCabinet([buildItem(), emptyItem, buildItem(COMBINATION)])
  const findName = line => findMatchAtHome(cabinet, line, TODAY)?.item.name

  test.each([
    ['febrinol', 'Febrinol'],
    ['Paracetamol 500 mg', 'Febrinol'],
    ['Algen', undefined],
    ['kofeina', undefined],
  ])('answers the typed line "%s" with %s', (name, expectedName) => {
    expect(findName({ entry: { name, medicineKey: null } })).toBe(expectedName)
  })

  test('finds another brand for a shortage, but not the medicine that is running low', () => {
    expect(findName({ shortage: { item: emptyItem } })).toBe('Febrinol')
    expect(findName({ shortage: { item: buildItem() } })).toBeUndefined()
  })
})
