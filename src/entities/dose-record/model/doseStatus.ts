import {
  isOccurrenceSuperseded,
  isUpcoming,
  type DoseReminder,
  type Occurrence,
} from '@/entities/dose-reminder'
import { HOUR_MS, type WallClockTime } from '@/shared/lib/date'
import { toZonedTime, type ZonedTime } from '@/shared/lib/zonedTime'
import type { DoseRecordStatus, DoseSnooze } from './doseRecord'

/** How long an unanswered dose is due before it becomes unconfirmed. */
const DUE_PERIOD_MS = 2 * HOUR_MS

type UnansweredStatus = 'upcoming' | 'due' | 'snoozed' | 'unconfirmed'

export type DoseStatus = DoseRecordStatus | UnansweredStatus

/** An unanswered dose is due when it is after `start` and not after `end`. */
interface DuePeriod {
  start: ZonedTime
  end: ZonedTime
}

export function getDuePeriod(now: ZonedTime): DuePeriod {
  return { start: toZonedTime(now.timestamp - DUE_PERIOD_MS, now.timeZone), end: now }
}

export function getUnansweredStatus(
  dose: WallClockTime,
  snooze: DoseSnooze | null,
  { start, end }: DuePeriod,
): UnansweredStatus {
  const snoozeTimestamp = snooze ? Date.parse(snooze.fireAt) : -Infinity
  if (snoozeTimestamp > end.timestamp) return 'snoozed'
  if (isUpcoming(dose, end)) return 'upcoming'
  return snoozeTimestamp > start.timestamp || isUpcoming(dose, start) ? 'due' : 'unconfirmed'
}

export function isRequested(status: DoseStatus): boolean {
  return status === 'due' || status === 'snoozed'
}

/** A dose is no longer asked for once its reminder was stopped or states another dose. */
export function getOccurrenceStatus(
  reminder: DoseReminder,
  occurrence: Occurrence,
  snooze: DoseSnooze | null,
  duePeriod: DuePeriod,
): UnansweredStatus {
  const status = getUnansweredStatus(occurrence, snooze, duePeriod)
  return isRequested(status) && isOccurrenceSuperseded(reminder, occurrence, duePeriod.end.date)
    ? 'unconfirmed'
    : status
}
