import {
  getDuePeriod,
  getTakenTime,
  getUnansweredStatus,
  type DoseEntry,
} from '@/entities/dose-record'
import { isUpcoming } from '@/entities/dose-reminder'
import { DAY_MS, HOUR_MS, type WallClockTime } from '@/shared/lib/date'
import { toTimestamp, toZonedTime, type ZonedTime } from '@/shared/lib/zonedTime'

const EARLY_THRESHOLD_MS = 2 * HOUR_MS

/** Changes the date or the time of day within the zone of `takenTime`. */
export function changeWallClock(takenTime: ZonedTime, changes: Partial<WallClockTime>): ZonedTime {
  const { date, time, timeZone } = { ...takenTime, ...changes }
  return toZonedTime(toTimestamp(date, time, timeZone), timeZone)
}

export function getScheduledTime({ date, time }: DoseEntry, now: ZonedTime): ZonedTime {
  return changeWallClock(now, { date, time })
}

/**
 * A dose that is marked after its due period counts as taken on schedule. With the current time it
 * would be deducted from a recount that already reflects it.
 */
export function getDefaultTakenTime(entry: DoseEntry, now: ZonedTime): ZonedTime {
  const recordedTime = entry.record && getTakenTime(entry.record)
  if (recordedTime) return recordedTime
  return getUnansweredStatus(entry, entry.snooze, getDuePeriod(now)) === 'unconfirmed'
    ? getScheduledTime(entry, now)
    : now
}

/** Marking such a dose as taken by mistake would silently cancel its alert. */
export function isEarlyDose(entry: DoseEntry, now: ZonedTime): boolean {
  return isUpcoming(entry, toZonedTime(now.timestamp + EARLY_THRESHOLD_MS, now.timeZone))
}

export function isWithinOneDay(entry: DoseEntry, now: ZonedTime): boolean {
  return Math.abs(getScheduledTime(entry, now).timestamp - now.timestamp) < DAY_MS
}

/** The open dose that someone who takes the medicine now most likely means. */
export function findCurrentDose(entries: readonly DoseEntry[], now: ZonedTime) {
  return entries.findLast(
    entry =>
      entry.record === null &&
      !isEarlyDose(entry, now) &&
      (entry.date === now.date || entry.status !== 'unconfirmed'),
  )
}
