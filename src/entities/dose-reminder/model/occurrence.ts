import type { IsoDate, TimeOfDay } from '@/shared/lib/date'
import type { Hundredths, Unit } from '@/shared/lib/quantity'

/** Identifies an occurrence. It survives a change of the time, the dose or the zone. */
export interface OccurrenceRef {
  reminderId: string
  doseTimeId: string
  date: IsoDate
}

/** One dose time on one local date. Computed, never stored. */
export interface Occurrence extends OccurrenceRef {
  time: TimeOfDay
  /** The complete dose for this time of day, as shown to the user. */
  doseText: string
  quantity: Hundredths | null
  unit: Unit | null
}

export function getOccurrenceKey({ reminderId, doseTimeId, date }: OccurrenceRef): string {
  return `${reminderId}/${doseTimeId}/${date}`
}
