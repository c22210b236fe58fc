import fc from 'fast-check'
import { buildCabinetItem } from '../../../../test/helpers/buildCabinetItem'
import { addPacks, getAmountLeft, markRecounted } from './amount'
import { deductStock, returnStock } from './stockDeduction'

const MORNING = '2027-01-11T07:00:00.000Z'
const NOON = '2027-01-11T11:00:00.000Z'
const NOW = '2027-01-11T19:00:00.000Z'

function takeDose(items, overrides = {}) {
  const dose = { quantity: 100, unit: 'tablet', takenAt: NOW, date: '2027-01-11', ...overrides }
  return deductStock(items, dose, NOW)
}

function listDeductions({ deductions }) {
  return deductions.map(({ itemId, quantity }) => [itemId, quantity])
}

const earlyItem = buildCabinetItem({ id: 'early', expiryDate: '2027-03-31', usedUnitCount: 2900 })
const lateItem = buildCabinetItem({ id: 'late', expiryDate: '2028-03-31' })

describe('deductStock', () => {
  test('continues into the next pack', () => {
    const { changedItems } = takeDose([{ ...earlyItem, packCount: 2 }], { quantity: 200 })
    expect(changedItems).toMatchObject([{ packCount: 1, usedUnitCount: 100 }])
  })

  test('uses the earliest expiry first and continues into the next item', () => {
    const result = takeDose([lateItem, earlyItem], { quantity: 150 })
    expect(listDeductions(result)).toEqual([
      ['early', 100],
      ['late', 50],
    ])
    expect(result.changedItems[0]).toMatchObject({ packCount: 0, usedUnitCount: 0 })
  })

  test.each([
    ['expired', { expiryDate: '2027-01-10' }],
    ['past its period after opening', { openedDate: '2026-12-01', daysAfterOpening: 28 }],
    ['empty', { packCount: 0 }],
    ['in another unit', { unit: 'ml' }],
    ['counted in packs only', { unitsPerPack: null }],
  ])('takes nothing from an item that is %s', (_description, overrides) => {
    expect(takeDose([buildCabinetItem(overrides)])).toEqual({ changedItems: [], deductions: [] })
  })

  test('a dose from before a recount is taken from no item', () => {
    const emptiedItem = addPacks(earlyItem, -1, NOON)
    expect(takeDose([emptiedItem, lateItem], { takenAt: MORNING }).deductions).toEqual([])
  })

  test('a dose from before an item was added is taken from the older item', () => {
    const addedItem = { ...earlyItem, createdAt: NOON, countedAt: NOON }
    expect(listDeductions(takeDose([addedItem, lateItem], { takenAt: MORNING }))).toEqual([
      ['late', 100],
    ])
  })

  test('adding a pack does not exempt earlier doses, unless the item was empty', () => {
    const countDeductions = item =>
      takeDose([addPacks(item, 2, NOON)], { takenAt: MORNING }).deductions.length
    expect(countDeductions(lateItem)).toBe(1)
    expect(countDeductions({ ...lateItem, packCount: 0 })).toBe(0)
  })

  test.each([NOW, '2027-01-12T19:00:00.000Z'])(
    'a dose taken now is deducted when countedAt is %s',
    countedAt => {
      expect(takeDose([{ ...lateItem, createdAt: countedAt, countedAt }]).deductions).toHaveLength(
        1,
      )
    },
  )
})

describe('returnStock', () => {
  test('skips an item that was recounted in the same millisecond', () => {
    const { changedItems, deductions } = takeDose([markRecounted(lateItem, NOW)])
    expect(returnStock([markRecounted(changedItems[0], NOW)], deductions, NOW)).toEqual([])
  })

  test('keeps the limit of 99 packs', () => {
    const { changedItems, deductions } = takeDose([earlyItem])
    const fullItem = addPacks(changedItems[0], 99, NOW)
    expect(returnStock([fullItem], deductions, NOW)).toMatchObject([
      { packCount: 99, usedUnitCount: 0 },
    ])
  })

  test('reverses any deduction exactly, and no amount is negative in between', () => {
    const itemArbitrary = fc
      .record({ packCount: fc.integer({ min: 1, max: 3 }), usedUnitCount: fc.nat(2999) })
      .map(fields => buildCabinetItem({ ...fields, updatedAt: NOW }))
    fc.assert(
      fc.property(
        fc.array(itemArbitrary),
        fc.integer({ min: 1, max: 20_000 }),
        (items, quantity) => {
          const { changedItems, deductions } = takeDose(items, { quantity })
          expect(changedItems.every(item => getAmountLeft(item) >= 0)).toBe(true)
          expect(returnStock(changedItems, deductions, NOW)).toEqual(
            changedItems.map(({ id }) => items.find(item => item.id === id)),
          )
        },
      ),
      { seed: 1 },
    )
  })
})
