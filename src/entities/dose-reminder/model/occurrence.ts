import type { IsoDate, TimeOfDay } from '@/shared/lib/date'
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
  /** The dose times that have a dose record on the date of `now`. */
  answeredDoseTimeIds: ReadonlySet<string>
}

export function getOccurrenceKey({ reminderId, doseTimeId, date }: OccurrenceRef): string {
  return `${reminderId}/${doseTimeId}/${date}`
}

/** Compares instants on the current date, where DST can put wall-clock times out of order. */
export function isUpcoming({ date, time }: Pick<Occurrence, 'date' | 'time'>, now: ZonedTime) {
  return date === now.date ? toTimestamp(date, time, now.timeZone) > now.timestamp : date > now.date
}
