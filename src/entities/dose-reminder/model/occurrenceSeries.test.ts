import { buildReminder } from '../../../../test/helpers/buildReminder'
import { formatOccurrence, parseZonedTime, reviseAt } from '../../../../test/helpers/scheduling'
import { listUpcomingSeries } from './occurrenceSeries'

const now = parseZonedTime('2027-01-11 13:00')

const summarizeSeries = reminder =>
  listUpcomingSeries(reminder, now).map(({ first, count, lastDate }) => [
    formatOccurrence(first),
    count,
    lastDate,
  ])

describe('listUpcomingSeries', () => {
  it('returns one series per dose time for a course that starts today', () => {
    const times = ['06:00', '14:00', '22:00']
    expect(
      summarizeSeries(buildReminder({ times, doseCount: 21, startDate: now.date, now })),
    ).toEqual([
      ['2027-01-11 14:00', 7, '2027-01-17'],
      ['2027-01-11 22:00', 7, '2027-01-17'],
      ['2027-01-12 06:00', 7, '2027-01-18'],
    ])
  })

  it('returns a separate series for a dose that keeps its old time today', () => {
    const original = buildReminder({ times: ['20:00'] })
    expect(summarizeSeries(reviseAt(original, '2027-01-11 13:00', { times: ['12:00'] }))).toEqual([
      ['2027-01-11 20:00', 1, '2027-01-11'],
      ['2027-01-12 12:00', null, null],
    ])
  })

  it('returns nothing for a paused reminder', () => {
    const reminder = reviseAt(buildReminder(), '2027-01-11 07:00', { state: 'paused' })
    expect(summarizeSeries(reminder)).toEqual([])
  })
})
