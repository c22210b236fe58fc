import { expandSeries } from './expandSeries'

function expandYear(start, rule) {
  const series = { start, rule, timeZone: 'Europe/Warsaw' }
  return expandSeries(series, '2027-01-01T00:00:00.000Z', '2028-01-01T00:00:00.000Z')
}

test('a daily series keeps its wall-clock time across DST', () => {
  const rule = { frequency: 'daily', intervalDays: 1, count: 2 }
  expect(expandYear('2027-03-27T07:00:00.000Z', rule)).toEqual([
    '2027-03-27T07:00:00.000Z',
    '2027-03-28T06:00:00.000Z',
  ])
})

test('a weekly series reads its weekdays in its own zone', () => {
  const rule = { frequency: 'weekly', weekdays: [1, 7], count: 3 }
  expect(expandYear('2027-01-10T23:30:00.000Z', rule)).toEqual([
    '2027-01-10T23:30:00.000Z',
    '2027-01-16T23:30:00.000Z',
    '2027-01-17T23:30:00.000Z',
  ])
})

test('a series without a count fills the range', () => {
  const rule = { frequency: 'daily', intervalDays: 5, count: null }
  expect(expandYear('2027-01-01T07:00:00.000Z', rule)).toHaveLength(73)
})
