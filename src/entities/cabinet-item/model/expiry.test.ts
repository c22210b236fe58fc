import { buildCabinetItem } from '../../../../test/helpers/buildCabinetItem'
import {
  getEffectiveExpiryDate,
  getExpiryThresholds,
  getItemStatus,
  listUsableItems,
} from './expiry'

test.each([
  ['2027-01-01', '2027-01-29'],
  ['2027-01-20', '2027-01-31'],
  [null, '2027-01-31'],
])('a 28-day period opened on %s gives the effective expiry %s', (openedDate, expectedDate) => {
  const fields = { expiryDate: '2027-01-31', openedDate, daysAfterOpening: 28 }
  expect(getEffectiveExpiryDate(fields)).toBe(expectedDate)
})

describe('getItemStatus', () => {
  const item = buildCabinetItem({ expiryDate: '2027-05-31' })

  test.each([
    ['2027-04-30', 'ok'],
    ['2027-05-01', 'soon'],
    ['2027-05-31', 'soon'],
    ['2027-06-01', 'expired'],
  ])('on %s an item that expires on 31 May is %s', (today, expectedStatus) => {
    expect(getItemStatus(item, getExpiryThresholds(today, 30))).toBe(expectedStatus)
  })

  test('nothing is soon without an enabled expiry rule', () => {
    expect(getItemStatus(item, getExpiryThresholds('2027-05-31', null))).toBe('ok')
  })

  test('an item without packs is out of stock and not expired', () => {
    const thresholds = getExpiryThresholds('2027-06-01', 30)
    expect(getItemStatus({ ...item, packCount: 0 }, thresholds)).toBe('outOfStock')
  })
})

test('listUsableItems omits expired and empty items and orders by effective expiry', () => {
  const items = [
    buildCabinetItem({ id: 'sealed', expiryDate: '2027-03-31' }),
    buildCabinetItem({ id: 'expired', expiryDate: '2026-12-31' }),
    buildCabinetItem({ id: 'empty', packCount: 0 }),
    buildCabinetItem({ id: 'started', expiryDate: '2027-03-31', usedUnitCount: 100 }),
    buildCabinetItem({ id: 'opened', openedDate: '2027-01-01', daysAfterOpening: 28 }),
  ]
  expect(listUsableItems(items, '2027-01-11').map(item => item.id)).toEqual([
    'opened',
    'started',
    'sealed',
  ])
})
