import type { IsoDate, TimeOfDay, WallClockTime } from '@/shared/lib/date'
import type { Hundredths, Unit } from '@/shared/lib/quantity'
import { toTimestamp, type ZonedTime } from '@/shared/lib/zonedTime'

/** What is taken at one time. Show it with `describeDose`, never as `doseText` alone. */
export interface Dose {
  doseText: string
  quantity: Hundredths | null
  unit: Unit | null
}

/** An occurrence without its date. */
export interface ScheduledDose extends Dose {
  doseTimeId: string
  time: TimeOfDay
  personName: string | null
}

/** Identifies an occurrence. It survives a change of the time, the dose or the zone. */
export interface OccurrenceRef {
  reminderId: string
  doseTimeId: string
  date: IsoDate
}

/** One dose time on one local date. Computed, never stored. */
export interface Occurrence extends OccurrenceRef, ScheduledDose {
  /** Position among all occurrences of the reminder, from 1. */
  doseNumber: number
}

export interface DayContext {
  now: ZonedTime
  /** The keys of the occurrences that have a dose record, at least from the date of `now` on. */
  answeredKeys: ReadonlySet<string>
}

export function getOccurrenceKey({ reminderId, doseTimeId, date }: OccurrenceRef): string {
  return `${reminderId}/${doseTimeId}/${date}`
}

export function isSameDose(first: Dose, second: Dose): boolean {
  return (
    first.doseText === second.doseText &&
    first.quantity === second.quantity &&
    first.unit === second.unit
  )
}

/** Compares instants on the current date, where DST can put wall-clock times out of order. */
export function isUpcoming({ date, time }: WallClockTime, now: ZonedTime) {
  return date === now.date ? toTimestamp(date, time, now.timeZone) > now.timestamp : date > now.date
}

/** No change alters a dose that is due or answered. */
export function isOccurrenceFixed(
  occurrence: OccurrenceRef & WallClockTime,
  { now, answeredKeys }: DayContext,
): boolean {
  return !isUpcoming(occurrence, now) || answeredKeys.has(getOccurrenceKey(occurrence))
}
