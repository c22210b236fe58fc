/// <reference lib="es2023.array" />
import {
  WEEKDAYS,
  type IsoDate,
  type IsoDateTime,
  type TimeOfDay,
  type WallClockTime,
  type Weekday,
} from '@/shared/lib/date'
import type { Hundredths, Unit } from '@/shared/lib/quantity'
import type { ScheduledDose } from './occurrence'

export const SCHEDULE_KINDS = ['daily', 'weekdays', 'interval'] as const

type ScheduleKind = (typeof SCHEDULE_KINDS)[number]

/** Only `enabled` yields doses. A step is `waiting` while the step before it has no known end. */
export const REVISION_STATES = ['enabled', 'paused', 'waiting', 'finished'] as const

type RevisionState = (typeof REVISION_STATES)[number]

export interface Recurrence {
  scheduleKind: ScheduleKind
  /** Ascending; empty unless `scheduleKind` is `weekdays`. */
  weekdays: Weekday[]
  /** 1 unless `scheduleKind` is `interval`. */
  intervalDays: number
}

export const DAILY_RECURRENCE: Recurrence = { scheduleKind: 'daily', weekdays: [], intervalDays: 1 }

/** Also true for an interval of one day and for all seven weekdays. */
export function isDailyRecurrence({ weekdays, intervalDays }: Recurrence): boolean {
  return weekdays.length === 0 ? intervalDays === 1 : weekdays.length === WEEKDAYS.length
}

interface DoseTime {
  /** Survives a change of `time`. */
  id: string
  time: TimeOfDay
  quantity: Hundredths | null
}

/** The fields that the user edits. */
export interface ReminderSchedule extends Recurrence {
  personName: string | null
  doseText: string
  /** The unit of every quantity in `doseTimes`. */
  unit: Unit | null
  /** Ascending by time. */
  doseTimes: Omit<DoseTime, 'id'>[]
  startDate: IsoDate
  /** Inclusive. */
  endDate: IsoDate | null
  /** Limits the occurrences of all revisions together. */
  doseCount: number | null
}

export interface Revision extends ReminderSchedule {
  doseTimes: DoseTime[]
  state: RevisionState
  /** The revision applies from this date until the `effectiveDate` of the next one. */
  effectiveDate: IsoDate
  /** When on `effectiveDate` the change was made. Null when it applies to the whole day. */
  effectiveTime: TimeOfDay | null
  /**
   * All doses of `effectiveDate`; the schedule applies from the day after. That day mixes doses
   * from before and after the change, so it is resolved once, when the revision is made.
   */
  effectiveDateDoses: ScheduledDose[]
  /** The date from which `intervalDays` is counted. */
  anchorDate: IsoDate
  /** The number of occurrences before `effectiveDate`. `indexRevisions` derives it. */
  firstIndex: number
}

export interface DoseReminder {
  id: string
  itemId: string
  /** The step of a taper that this reminder follows. */
  previousReminderId: string | null
  useCalendar: boolean
  /** At least one, ascending by `effectiveDate`. Of several with one date, the last applies. */
  revisions: Revision[]
  createdAt: IsoDateTime
}

export function getCurrentRevision({ revisions }: DoseReminder): Revision {
  return revisions.at(-1)!
}

/** Returns the revision that applies on `date`, or the first one for an earlier date. */
export function getRevisionOnDate({ revisions }: DoseReminder, date: IsoDate): Revision {
  return revisions.findLast(revision => revision.effectiveDate <= date) ?? revisions[0]!
}

/** Returns the revision that applied when a dose at `date` and `time` fell due. */
export function getRevisionAtTime(
  { revisions }: DoseReminder,
  { date, time }: WallClockTime,
): Revision {
  const isEarlier = ({ effectiveDate, effectiveTime }: Revision) =>
    effectiveDate === date ? effectiveTime === null || effectiveTime < time : effectiveDate < date
  return revisions.findLast(isEarlier) ?? revisions[0]!
}

export function hasDoseTime({ doseTimes }: Revision, { doseTimeId }: ScheduledDose): boolean {
  return doseTimes.some(({ id }) => id === doseTimeId)
}

export function getSchedule(reminder: DoseReminder): ReminderSchedule {
  const {
    state,
    effectiveDate,
    effectiveTime,
    effectiveDateDoses,
    anchorDate,
    firstIndex,
    doseTimes,
    ...fields
  } = getCurrentRevision(reminder)
  return { ...fields, doseTimes: doseTimes.map(({ time, quantity }) => ({ time, quantity })) }
}

/** The doses of one whole day of a schedule. */
export function listScheduledDoses(
  schedule: Pick<Revision, 'doseTimes' | 'doseText' | 'unit' | 'personName'>,
): ScheduledDose[] {
  return schedule.doseTimes.map(({ id, time, quantity }) => ({
    doseTimeId: id,
    time,
    personName: schedule.personName,
    doseText: schedule.doseText,
    quantity,
    unit: quantity === null ? null : schedule.unit,
  }))
}

/** Throws when no reminder has `id`. */
export function getReminderById(reminders: readonly DoseReminder[], id: string): DoseReminder {
  const reminder = reminders.find(candidate => candidate.id === id)
  if (!reminder) throw new Error(`No dose reminder has id ${id}`)
  return reminder
}
