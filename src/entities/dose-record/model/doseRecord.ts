import type { StockDeduction } from '@/entities/cabinet-item'
import { getOccurrenceKey, type Dose, type OccurrenceRef } from '@/entities/dose-reminder'
import type { IsoDate, IsoDateTime, TimeOfDay } from '@/shared/lib/date'
import { toZonedTime, type ZonedTime } from '@/shared/lib/zonedTime'

export const DOSE_RECORD_STATUSES = ['taken', 'skipped'] as const

export type DoseRecordStatus = (typeof DOSE_RECORD_STATUSES)[number]

/** Describes one dose without reference to its item or reminder, which can change or be deleted. */
export interface DoseSnapshot extends Dose {
  /** Null for an unscheduled dose, as is `doseTimeId`. */
  reminderId: string | null
  doseTimeId: string | null
  /** When the dose was scheduled; for an unscheduled dose, when it was taken. */
  date: IsoDate
  time: TimeOfDay
  itemId: string
  medicineKey: string
  /** Includes the strength. */
  medicineName: string
  personName: string | null
}

export interface DoseRecord extends DoseSnapshot {
  id: string
  status: DoseRecordStatus
  /** Null for a skipped dose. */
  takenAt: IsoDateTime | null
  /** The zone in which `takenAt` is shown, so that travel does not shift the history. */
  timeZone: string
  deductions: StockDeduction[]
}

export interface DoseSnooze extends OccurrenceRef {
  fireAt: IsoDateTime
}

/** The reminder's history before `date` was deleted, so those doses are not unconfirmed. */
export interface HistoryCutoff {
  reminderId: string
  date: IsoDate
}

export const DOSE_FILTER_FIELDS = ['reminderId', 'medicineKey', 'personName'] as const

/** A dose matches when it equals every field that is defined. */
export type DoseFilter = Partial<Record<(typeof DOSE_FILTER_FIELDS)[number], string>>

/** Both dates are inclusive. */
export interface DoseQuery extends DoseFilter {
  fromDate: IsoDate
  toDate: IsoDate
}

/** The key of the record's occurrence, or its id for an unscheduled dose. */
export function getDoseKey({ id, reminderId, doseTimeId, date }: DoseRecord): string {
  return reminderId && doseTimeId ? getOccurrenceKey({ reminderId, doseTimeId, date }) : id
}

export function getTakenTime({ takenAt, timeZone }: DoseRecord): ZonedTime | null {
  return takenAt === null ? null : toZonedTime(Date.parse(takenAt), timeZone)
}
