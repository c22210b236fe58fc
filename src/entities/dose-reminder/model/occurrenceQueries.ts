import { range } from 'es-toolkit'
import { addDays, type IsoDate } from '@/shared/lib/date'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import {
  getCurrentRevision,
  getRevisionOnDate,
  listScheduledDoses,
  type DoseReminder,
} from './doseReminder'
import { isUpcoming, type DayContext, type Occurrence, type OccurrenceRef } from './occurrence'
import { countOccurrences, countOccurrencesBefore, findOccurrenceAt } from './timeline'

const INSTRUCTION_FIELDS = ['doseTimeId', 'personName', 'doseText', 'quantity', 'unit'] as const

/** Both dates are inclusive. Ordered by date and time. */
export function listOccurrences(
  reminder: DoseReminder,
  fromDate: IsoDate,
  toDate: IsoDate,
): Occurrence[] {
  const startIndex = countOccurrencesBefore(reminder, fromDate)
  const endIndex = countOccurrencesBefore(reminder, addDays(toDate, 1))
  return range(startIndex, endIndex).map(index => findOccurrenceAt(reminder, index)!)
}

/** Lazy, and infinite for a reminder without an end. */
export function* iterateOccurrences(
  reminder: DoseReminder,
  fromDate: IsoDate,
): Generator<Occurrence, undefined> {
  const endIndex = countOccurrences(reminder)
  for (let index = countOccurrencesBefore(reminder, fromDate); index < endIndex; index++) {
    yield findOccurrenceAt(reminder, index)!
  }
}

/** As `iterateOccurrences`, for the occurrences after `now`. */
export function* iterateUpcomingOccurrences(
  reminder: DoseReminder,
  now: ZonedTime,
): Generator<Occurrence, undefined> {
  for (const occurrence of iterateOccurrences(reminder, now.date)) {
    if (isUpcoming(occurrence, now)) yield occurrence
  }
}

/** Counts the occurrences at or before `now`. */
export function countDueOccurrences(reminder: DoseReminder, now: ZonedTime): number {
  const nextOccurrence = findNextOccurrence(reminder, now)
  return nextOccurrence ? nextOccurrence.doseNumber - 1 : countOccurrences(reminder)
}

export function findNextOccurrence(reminder: DoseReminder, now: ZonedTime): Occurrence | null {
  return iterateUpcomingOccurrences(reminder, now).next().value ?? null
}

/** As `findNextOccurrence`, but passes over today's doses that were answered early. */
export function findNextUnansweredOccurrence(
  reminder: DoseReminder,
  { now, answeredDoseTimeIds }: DayContext,
): Occurrence | null {
  for (const occurrence of iterateUpcomingOccurrences(reminder, now)) {
    const isAnswered =
      occurrence.date === now.date && answeredDoseTimeIds.has(occurrence.doseTimeId)
    if (!isAnswered) return occurrence
  }
  return null
}

export function findOccurrence(
  reminder: DoseReminder,
  { doseTimeId, date }: OccurrenceRef,
): Occurrence | null {
  return listOccurrences(reminder, date, date).find(dose => dose.doseTimeId === doseTimeId) ?? null
}

export function findFirstOccurrence(reminder: DoseReminder): Occurrence | null {
  return findOccurrenceAt(reminder, 0)
}

/** Null for a reminder without an end. While it is paused, the last dose before the pause. */
export function findLastOccurrence(reminder: DoseReminder): Occurrence | null {
  return findOccurrenceAt(reminder, countOccurrences(reminder) - 1)
}

/** The total in "dose 10 of 21". Null without an end, or while a pause leaves it unknown. */
export function getTotalDoseCount(reminder: DoseReminder): number | null {
  const { state, doseCount } = getCurrentRevision(reminder)
  if (state === 'paused' || state === 'waiting') return doseCount
  const occurrenceCount = countOccurrences(reminder)
  return occurrenceCount === Infinity ? null : occurrenceCount
}

/**
 * True when the reminder was stopped, or its dose changed, after `occurrence` fell due. Such an
 * occurrence stays in the history, but no notification may ask for it.
 */
export function isOccurrenceSuperseded(
  reminder: DoseReminder,
  occurrence: Occurrence,
  today: IsoDate,
): boolean {
  const revision = getRevisionOnDate(reminder, today)
  return (
    revision.state !== 'enabled' ||
    !listScheduledDoses(revision).some(dose =>
      INSTRUCTION_FIELDS.every(field => dose[field] === occurrence[field]),
    )
  )
}
