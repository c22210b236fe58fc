import {
  getOccurrenceKey,
  listOccurrences,
  reviseReminder,
  type DoseReminder,
  type Occurrence,
  type RevisionChanges,
} from '@/entities/dose-reminder'
import type { IsoDate, TimeOfDay } from '@/shared/lib/date'
import { toTimestamp, toZonedTime, type ZonedTime } from '@/shared/lib/zonedTime'

/** Parses `2027-01-11 08:00` as a wall-clock time. */
export function parseZonedTime(dateTime: string, timeZone = 'Europe/Warsaw'): ZonedTime {
  return toZonedTime(toTimestamp(dateTime.slice(0, 10), dateTime.slice(11), timeZone), timeZone)
}

export function formatOccurrence({ date, time }: Occurrence): string {
  return `${date} ${time}`
}

export function listTimesOnDate(reminder: DoseReminder, date: IsoDate): TimeOfDay[] {
  return listOccurrences(reminder, date, date).map(({ time }) => time)
}

interface RevisionOptions extends RevisionChanges {
  /** Shorthand for `doseTimes` of one unit each. */
  times?: TimeOfDay[]
  /** The times of that day's doses that have a dose record. */
  answeredTimes?: TimeOfDay[]
  timeZone?: string
}

export function reviseAt(
  reminder: DoseReminder,
  dateTime: string,
  { times, answeredTimes = [], timeZone, ...changes }: RevisionOptions,
): DoseReminder {
  const now = parseZonedTime(dateTime, timeZone)
  const answeredKeys = listOccurrences(reminder, now.date, now.date)
    .filter(({ time }) => answeredTimes.includes(time))
    .map(getOccurrenceKey)
  return reviseReminder(
    reminder,
    { ...changes, ...(times && { doseTimes: times.map(time => ({ time, quantity: 100 })) }) },
    { now, answeredKeys: new Set(answeredKeys) },
  )
}
