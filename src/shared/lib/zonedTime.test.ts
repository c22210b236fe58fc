import fc from 'fast-check'
import { MINUTE_MS, toIsoDateTime } from './date'
import { toTimestamp, toZonedTime } from './zonedTime'

const TIME_ZONES = ['Europe/Warsaw', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu']

const wholeMinutes = fc
  .integer({ min: Date.UTC(2020) / MINUTE_MS, max: Date.UTC(2040) / MINUTE_MS })
  .map(minuteCount => minuteCount * MINUTE_MS)

describe('toTimestamp', () => {
  test.each([
    ['2027-03-27', '2027-03-27T07:00:00.000Z'],
    ['2027-03-28', '2027-03-28T06:00:00.000Z'],
  ])('keeps 08:00 on the wall clock on %s', (date, expected) => {
    expect(toIsoDateTime(toTimestamp(date, '08:00', 'Europe/Warsaw'))).toBe(expected)
  })

  test.each([
    ['2027-03-28', '02:00', 'Europe/Warsaw', '2027-03-28T01:00:00.000Z'],
    ['2027-03-28', '02:30', 'Europe/Warsaw', '2027-03-28T01:30:00.000Z'],
    ['2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:30:00.000Z'],
    ['2027-10-03', '02:15', 'Australia/Lord_Howe', '2027-10-02T15:45:00.000Z'],
  ])('moves the skipped time %s %s in %s forward by the gap', (date, time, timeZone, expected) => {
    expect(toIsoDateTime(toTimestamp(date, time, timeZone))).toBe(expected)
  })

  test.each([
    ['2027-10-31', '02:30', 'Europe/Warsaw', '2027-10-31T00:30:00.000Z'],
    ['2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30:00.000Z'],
  ])(
    'gives the first instant of the repeated time %s %s in %s',
    (date, time, timeZone, expected) => {
      expect(toIsoDateTime(toTimestamp(date, time, timeZone))).toBe(expected)
    },
  )
})

test('toZonedTime agrees with Intl.DateTimeFormat', () => {
  fc.assert(
    fc.property(wholeMinutes, fc.constantFrom(...TIME_ZONES), (timestamp, timeZone) => {
      const { date, time } = toZonedTime(timestamp, timeZone)
      expect(`${date} ${time}:00`).toBe(new Date(timestamp).toLocaleString('sv', { timeZone }))
    }),
    { seed: 1, numRuns: 300 },
  )
})

test('a wall-clock time round-trips in a zone that has no IANA name', () => {
  const timestamp = toTimestamp('2027-01-11', '08:00', 'GMT+01:00')
  expect(toZonedTime(timestamp, 'GMT+01:00')).toMatchObject({ date: '2027-01-11', time: '08:00' })
})
