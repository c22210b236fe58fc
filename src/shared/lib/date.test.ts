import {
  addDays,
  addMonths,
  countDaysBetween,
  fromMinuteOfDay,
  getLastDayOfMonth,
  getWeekday,
  isIsoDate,
  toMinuteOfDay,
} from './date'

test.each([
  ['2027-03-27', 2, '2027-03-29'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate)
  expect(countDaysBetween(date, expectedDate)).toBe(dayCount)
})

test('getWeekday numbers Monday 1 and Sunday 7', () => {
  expect(['2027-01-11', '2027-01-17'].map(getWeekday)).toEqual([1, 7])
})

test('addMonths crosses the end of a year in both directions', () => {
  expect(addMonths('2027-12', 1)).toBe('2028-01')
  expect(addMonths('2027-01', -13)).toBe('2025-12')
})

test('getLastDayOfMonth accounts for leap years', () => {
  expect(['2027-02', '2028-02'].map(getLastDayOfMonth)).toEqual(['2027-02-28', '2028-02-29'])
})

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-1-1', false],
  ['2027-01-01T00:00Z', false],
])('isIsoDate("%s") is %s', (text, expected) => {
  expect(isIsoDate(text)).toBe(expected)
})

test('fromMinuteOfDay wraps around midnight', () => {
  expect(fromMinuteOfDay(toMinuteOfDay('23:55') + 15)).toBe('00:10')
  expect(fromMinuteOfDay(-5)).toBe('23:55')
})
