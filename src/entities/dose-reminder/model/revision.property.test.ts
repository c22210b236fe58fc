import { omit } from 'es-toolkit'
import fc from 'fast-check'
import { RRule } from 'rrule'
import * as v from 'valibot'
import { addDays, MINUTE_MS, WEEKDAYS } from '@/shared/lib/date'
import { toZonedTime } from '@/shared/lib/zonedTime'
import { buildReminder } from '../../../../test/helpers/buildReminder'
import { formatOccurrence, parseZonedTime } from '../../../../test/helpers/scheduling'
import { DAILY_RECURRENCE, getCurrentRevision } from './doseReminder'
import { getOccurrenceKey, isUpcoming } from './occurrence'
import { countDueOccurrences, getTotalDoseCount, listOccurrences } from './occurrenceQueries'
import { listUpcomingSeries } from './occurrenceSeries'
import { DoseReminderSchema } from './reminderSchemas'
import { reviseReminder } from './revision'

const PARAMETERS = { seed: 20270111, numRuns: 300 }
const HORIZON_DAYS = 20
/** A later dose of tomorrow can move to the day after, which no revision resolves. */
const LATEST_EARLY_ANSWER_TIME = '20:00'

/** Each starts shortly before a DST transition of its zone. */
const startArbitrary = fc.constantFrom(
  parseZonedTime('2027-03-27 13:00', 'Europe/Warsaw'),
  parseZonedTime('2027-10-30 13:00', 'Europe/Warsaw'),
  parseZonedTime('2027-03-13 13:00', 'America/New_York'),
  parseZonedTime('2027-10-02 13:00', 'Australia/Lord_Howe'),
)

const DAYTIME_TIMES = ['06:00', '08:00', '09:00', '14:00', '17:50', '20:00', '22:00']

const createTimesArbitrary = (times, minLength, maxLength) =>
  fc
    .subarray(times, { minLength, maxLength })
    .map(selection => ({ doseTimes: selection.map(time => ({ time, quantity: 100 })) }))

const timesArbitrary = createTimesArbitrary(['00:00', '02:30', ...DAYTIME_TIMES, '23:55'], 1, 6)

const recurrenceArbitrary = fc
  .oneof(
    fc.constant({}),
    fc
      .subarray([...WEEKDAYS], { minLength: 1 })
      .map(weekdays => ({ scheduleKind: 'weekdays', weekdays })),
    fc
      .integer({ min: 2, max: 5 })
      .map(intervalDays => ({ scheduleKind: 'interval', intervalDays })),
  )
  .map(recurrence => ({ ...DAILY_RECURRENCE, ...recurrence }))

const stateArbitrary = fc.constantFrom({ state: 'paused' }, { state: 'enabled' })

const anyChangeArbitrary = fc.oneof(
  timesArbitrary,
  timesArbitrary,
  recurrenceArbitrary,
  stateArbitrary,
  fc.constantFrom({ personName: 'Mum' }, { doseText: 'with food' }),
  fc.option(fc.integer({ min: 1, max: 30 })).map(doseCount => ({ doseCount, endDate: null })),
  fc.tuple(fc.integer({ min: -5, max: 3 }), fc.nat(10)).map(([offset, length]) => today => ({
    startDate: addDays(today, offset),
    endDate: addDays(today, offset + length),
    doseCount: null,
  })),
)

/** Runs random edits, some after answering a nearby dose, and calls `verify` after each. */
function checkEdits({ initial = timesArbitrary, change = anyChangeArbitrary }, verify) {
  const editArbitrary = fc.record({
    delayMinutes: fc.oneof(fc.nat(240), fc.nat(240), fc.nat(3000)),
    answeredIndex: fc.nat(10),
    changes: change,
  })
  const editsArbitrary = fc.array(editArbitrary, { minLength: 1, maxLength: 12 })
  const property = fc.property(startArbitrary, initial, editsArbitrary, (start, fields, edits) => {
    let reminder = buildReminder({ ...fields, startDate: start.date, now: start })
    let now = start
    const answeredKeys = []
    for (const { delayMinutes, answeredIndex, changes } of edits) {
      now = toZonedTime(now.timestamp + delayMinutes * MINUTE_MS, now.timeZone)
      const today = now.date
      const doses = listOccurrences(reminder, today, addDays(today, 1)).filter(
        ({ date, time }) => date === today || time <= LATEST_EARLY_ANSWER_TIME,
      )
      answeredKeys.push(...doses.splice(answeredIndex, 1).map(getOccurrenceKey))
      const before = reminder
      reminder = reviseReminder(before, typeof changes === 'function' ? changes(today) : changes, {
        now,
        answeredKeys: new Set(answeredKeys),
      })
      verify({ before, after: reminder, now, answeredKeys })
    }
  })
  fc.assert(property, PARAMETERS)
}

function expandSeries({ first, recurrence, count }, lastDate) {
  const isWeekly = recurrence.scheduleKind === 'weekdays'
  return new RRule({
    dtstart: new Date(first.date),
    freq: isWeekly ? RRule.WEEKLY : RRule.DAILY,
    interval: recurrence.intervalDays,
    byweekday: isWeekly ? recurrence.weekdays.map(weekday => weekday - 1) : null,
    count,
  })
    .between(new Date(first.date), new Date(lastDate), true)
    .map(date => formatOccurrence({ date: date.toISOString().slice(0, 10), time: first.time }))
}

describe('any sequence of edits', () => {
  it('leaves due and answered occurrences unchanged', () => {
    checkEdits({}, ({ before, after, now, answeredKeys }) => {
      const listFixed = reminder =>
        listOccurrences(reminder, '2027-01-01', addDays(now.date, 1))
          .filter(dose => !isUpcoming(dose, now) || answeredKeys.includes(getOccurrenceKey(dose)))
          .map(dose => omit(dose, ['doseNumber']))
      expect(listFixed(after)).toEqual(listFixed(before))
    })
  })

  it('yields valid reminders with ordered, distinct occurrences', () => {
    checkEdits({}, ({ after, now }) => {
      const occurrences = listOccurrences(after, '2027-01-01', addDays(now.date, 2))
      const dateTimes = occurrences.map(formatOccurrence)
      expect(dateTimes).toEqual([...new Set(dateTimes)].sort())
      expect(new Set(occurrences.map(getOccurrenceKey)).size).toBe(occurrences.length)
      expect(v.parse(DoseReminderSchema, after)).toEqual(after)
    })
  })

  it.each([1, 2, 3, 4])('keeps the number of doses today while %i times move', timeCount => {
    const arbitrary = createTimesArbitrary(DAYTIME_TIMES, timeCount, timeCount)
    checkEdits({ initial: arbitrary, change: arbitrary }, ({ after, now }) => {
      if (now.date === getCurrentRevision(after).startDate) return
      expect(listOccurrences(after, now.date, now.date)).toHaveLength(timeCount)
    })
  })

  it('keeps one dose a night while its time moves around midnight', () => {
    const arbitrary = createTimesArbitrary(['00:00', '01:00', '22:00', '23:30'], 1, 1)
    checkEdits({ initial: arbitrary, change: arbitrary }, ({ after, now }) => {
      const { startDate } = getCurrentRevision(after)
      const eveningDates = listOccurrences(after, startDate, addDays(now.date, 3)).map(
        ({ date, time }) => (time < '12:00' ? addDays(date, -1) : date),
      )
      expect(eveningDates).toEqual(eveningDates.map((_date, index) => addDays(startDate, index)))
    })
  })

  it('keeps the dose count of a course', () => {
    const initial = timesArbitrary.map(fields => ({ ...fields, doseCount: 9 }))
    const change = fc.oneof(timesArbitrary, recurrenceArbitrary, stateArbitrary)
    checkEdits({ initial, change }, ({ after, now }) => {
      expect(getTotalDoseCount(after)).toBe(9)
      expect(countDueOccurrences(after, now)).toBeLessThanOrEqual(9)
    })
  })

  it('has series that expand to exactly the upcoming occurrences', () => {
    checkEdits({}, ({ after, now }) => {
      const lastDate = addDays(now.date, HORIZON_DAYS)
      const expected = listOccurrences(after, now.date, lastDate)
        .filter(occurrence => isUpcoming(occurrence, now))
        .map(formatOccurrence)
      const actual = listUpcomingSeries(after, now).flatMap(series =>
        expandSeries(series, lastDate),
      )
      expect(actual.sort()).toEqual(expected)
    })
  })
})
