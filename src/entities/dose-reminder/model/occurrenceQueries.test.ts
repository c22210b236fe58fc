import { toIsoDateTime } from '@/shared/lib/date'
import { toTimestamp } from '@/shared/lib/zonedTime'
import { buildReminder } from '../../../../test/helpers/buildReminder'
import { formatOccurrence, parseZonedTime, reviseAt } from '../../../../test/helpers/scheduling'
import {
  findFirstOccurrence,
  findLastOccurrence,
  findNextOccurrence,
  findOccurrence,
  getTotalDoseCount,
  listOccurrences,
} from './occurrenceQueries'
import { getReminderStatus } from './reminderStatus'
import { isOccurrenceSuperseded } from './supersededDoses'

function listInstants(reminder, fromDate, toDate = fromDate) {
  return listOccurrences(reminder, fromDate, toDate).map(({ date, time }) =>
    toIsoDateTime(toTimestamp(date, time, 'Europe/Warsaw')),
  )
}

describe('listOccurrences', () => {
  it('keeps the wall-clock time across the start of DST', () => {
    expect(listInstants(buildReminder(), '2027-03-27', '2027-03-28')).toEqual([
      '2027-03-27T07:00:00.000Z',
      '2027-03-28T06:00:00.000Z',
    ])
  })

  it('yields a skipped and a repeated time once each', () => {
    const reminder = buildReminder({ times: ['02:30'] })
    expect(listInstants(reminder, '2027-03-28')).toEqual(['2027-03-28T01:30:00.000Z'])
    expect(listInstants(reminder, '2027-10-31')).toEqual(['2027-10-31T00:30:00.000Z'])
  })

  it('counts an interval from the start date, across a leap day', () => {
    const reminder = buildReminder({
      scheduleKind: 'interval',
      intervalDays: 3,
      startDate: '2028-02-24',
    })
    expect(listOccurrences(reminder, '2028-02-01', '2028-03-04').map(({ date }) => date)).toEqual([
      '2028-02-24',
      '2028-02-27',
      '2028-03-01',
      '2028-03-04',
    ])
  })

  it('includes the end date', () => {
    const reminder = buildReminder({ times: ['08:00', '23:59'], endDate: '2027-01-03' })
    expect(formatOccurrence(findLastOccurrence(reminder))).toBe('2027-01-03 23:59')
    expect(getTotalDoseCount(reminder)).toBe(6)
  })

  it('numbers a dose ten years after the start', () => {
    const reminder = buildReminder({ times: ['08:00', '20:00'], startDate: '2017-01-01' })
    const occurrences = listOccurrences(reminder, '2027-01-01', '2027-01-01')
    expect(occurrences.map(({ doseNumber }) => doseNumber)).toEqual([7305, 7306])
    expect(findOccurrence(reminder, occurrences[1])).toEqual(occurrences[1])
    expect(findLastOccurrence(reminder)).toBeNull()
    expect(getTotalDoseCount(reminder)).toBeNull()
  })

  it('returns nothing when toDate is before fromDate', () => {
    expect(listOccurrences(buildReminder(), '2027-01-10', '2027-01-05')).toEqual([])
  })
})

describe('first and last occurrence', () => {
  const course = { times: ['06:00', '14:00', '22:00'], doseCount: 21 }
  const now = parseZonedTime('2027-01-11 13:00')

  it('starts a course with the first time after it was saved', () => {
    const reminder = buildReminder({ ...course, startDate: '2027-01-11', now })
    expect(formatOccurrence(findFirstOccurrence(reminder))).toBe('2027-01-11 14:00')
    expect(formatOccurrence(findLastOccurrence(reminder))).toBe('2027-01-18 06:00')
  })

  it('counts the doses since a start date in the past', () => {
    const reminder = buildReminder({ ...course, startDate: '2027-01-09', now })
    expect(findNextOccurrence(reminder, now).doseNumber).toBe(8)
    expect(formatOccurrence(findLastOccurrence(reminder))).toBe('2027-01-15 22:00')
  })

  it('ends a course that is shorter than its first day', () => {
    const reminder = buildReminder({ ...course, doseCount: 1, startDate: '2027-01-11', now })
    expect(formatOccurrence(findLastOccurrence(reminder))).toBe('2027-01-11 14:00')
  })

  it('starts on the first chosen weekday after the start date', () => {
    const reminder = buildReminder({
      scheduleKind: 'weekdays',
      weekdays: [1],
      startDate: '2027-01-13',
    })
    expect(findFirstOccurrence(reminder).date).toBe('2027-01-18')
  })
})

describe('findNextOccurrence', () => {
  it('returns a time that DST skipped until its shifted instant has passed', () => {
    const reminder = buildReminder({ times: ['02:30'] })
    expect(findNextOccurrence(reminder, parseZonedTime('2027-03-28 03:10')).date).toBe('2027-03-28')
    expect(findNextOccurrence(reminder, parseZonedTime('2027-03-28 03:30')).date).toBe('2027-03-29')
  })
})

describe('getReminderStatus', () => {
  const course = buildReminder({ startDate: '2027-01-05', endDate: '2027-01-10' })
  const pausedCourse = reviseAt(course, '2027-01-06 12:00', { state: 'paused' })

  it.each([
    ['upcoming', '2027-01-04 23:59', course],
    ['active', '2027-01-05 00:00', course],
    ['active', '2027-01-10 07:59', course],
    ['finished', '2027-01-10 08:00', course],
    ['paused', '2027-01-10 12:00', pausedCourse],
    ['finished', '2027-01-11 00:00', pausedCourse],
  ])('returns %s at %s', (expected, dateTime, reminder) => {
    expect(getReminderStatus(reminder, parseZonedTime(dateTime))).toBe(expected)
  })
})

describe('isOccurrenceSuperseded', () => {
  it.each([
    [true, { state: 'paused' }],
    [true, { doseText: '1 tablet, with food' }],
    [true, { personName: 'Dad' }],
    [false, { times: ['09:00'] }],
    [false, { endDate: '2027-02-01' }],
  ])('returns %s for a due dose after the change %j', (expected, changes) => {
    const reminder = reviseAt(buildReminder(), '2027-01-11 08:05', changes)
    const [occurrence] = listOccurrences(reminder, '2027-01-11', '2027-01-11')
    expect(isOccurrenceSuperseded(reminder, occurrence, '2027-01-11')).toBe(expected)
  })
})
