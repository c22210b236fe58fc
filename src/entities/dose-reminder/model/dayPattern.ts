import { fromEpochDay, toEpochDay, type IsoDate } from '@/shared/lib/date'
import type { Recurrence, Revision } from './doseReminder'

const DAYS_PER_WEEK = 7
/** Epoch day 0 is a Thursday. */
const EPOCH_WEEKDAY = 4

/** Matches each epoch day whose remainder modulo `periodDays` is in `offsets` (ascending). */
export interface DayPattern {
  periodDays: number
  offsets: readonly number[]
}

export function createDayPattern(
  { scheduleKind, weekdays, intervalDays }: Recurrence,
  anchorDate: IsoDate,
): DayPattern {
  if (scheduleKind !== 'weekdays') {
    return { periodDays: intervalDays, offsets: [toEpochDay(anchorDate) % intervalDays] }
  }
  const offsets = weekdays.map(weekday => (weekday + DAYS_PER_WEEK - EPOCH_WEEKDAY) % DAYS_PER_WEEK)
  return { periodDays: DAYS_PER_WEEK, offsets: offsets.sort((first, second) => first - second) }
}

/** Counts the matching days before `epochDay`, which is also the index of the next matching day. */
export function countMatchingDays({ periodDays, offsets }: DayPattern, epochDay: number): number {
  return (
    Math.floor(epochDay / periodDays) * offsets.length +
    offsets.filter(offset => offset < epochDay % periodDays).length
  )
}

/** The inverse of `countMatchingDays`: returns the epoch day of the matching day at `dayIndex`. */
export function getMatchingDay({ periodDays, offsets }: DayPattern, dayIndex: number): number {
  return Math.floor(dayIndex / offsets.length) * periodDays + offsets[dayIndex % offsets.length]!
}

/** True when the schedule of `revision` has doses on `date`, disregarding its `doseCount`. */
export function isDoseDate(revision: Revision, date: IsoDate): boolean {
  const { state, startDate, endDate, anchorDate } = revision
  const { periodDays, offsets } = createDayPattern(revision, anchorDate)
  return (
    state === 'enabled' &&
    startDate <= date &&
    (endDate === null || date <= endDate) &&
    offsets.includes(toEpochDay(date) % periodDays)
  )
}

/** The first date, on or after `fromDate`, of a recurrence that starts on `startDate`. */
export function getNextMatchingDate(
  recurrence: Recurrence,
  startDate: IsoDate,
  fromDate: IsoDate,
): IsoDate {
  const pattern = createDayPattern(recurrence, startDate)
  const fromDay = Math.max(toEpochDay(startDate), toEpochDay(fromDate))
  return fromEpochDay(getMatchingDay(pattern, countMatchingDays(pattern, fromDay)))
}
