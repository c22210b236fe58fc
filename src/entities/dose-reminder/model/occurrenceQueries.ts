import { addDays, type IsoDate } from '@/shared/lib/date'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import { getCurrentRevision, type DoseReminder } from './doseReminder'
import {
  isOccurrenceFixed,
  type DayContext,
  type Occurrence,
  type OccurrenceRef,
} from './occurrence'
import {
  countOccurrences,
  countOccurrencesBefore,
  findOccurrenceAt,
  iterateFromIndex,
} from './timeline'

/** Both dates are inclusive. Ordered by date and time. */
export function listOccurrences(
  reminder: DoseReminder,
  fromDate: IsoDate,
  toDate: IsoDate,
): Occurrence[] {
  const startIndex = countOccurrencesBefore(reminder, fromDate)
  const endIndex = countOccurrencesBefore(reminder, addDays(toDate, 1))
  return [...iterateFromIndex(reminder, startIndex, endIndex)]
}

/** Lazy, and infinite for a reminder without an end. */
export function iterateOccurrences(reminder: DoseReminder, fromDate: IsoDate) {
  return iterateFromIndex(reminder, countOccurrencesBefore(reminder, fromDate))
}

/** Merges the occurrences of `reminders`, one date at a time. It skips dates without any. */
export function* iterateOccurrencesByDate(
  reminders: readonly DoseReminder[],
  fromDate: IsoDate,
): Generator<Occurrence[]> {
  const iterators = reminders.map(reminder => iterateOccurrences(reminder, fromDate))
  const heads = iterators.map(iterator => iterator.next().value)
  for (let date: IsoDate | undefined = fromDate; date;) {
    const occurrences: Occurrence[] = []
    let nextDate: IsoDate | undefined
    for (let index = 0; index < heads.length; index++) {
      let head = heads[index]
      while (head && head.date === date) {
        occurrences.push(head)
        head = iterators[index]!.next().value
      }
      heads[index] = head
      if (head && (!nextDate || head.date < nextDate)) nextDate = head.date
    }
    if (occurrences.length > 0) yield occurrences
    date = nextDate
  }
}

/** Counts the occurrences at or before `now`. */
export function countDueOccurrences(reminder: DoseReminder, now: ZonedTime): number {
  const nextOccurrence = findNextOccurrence(reminder, now)
  return nextOccurrence ? nextOccurrence.doseNumber - 1 : countOccurrences(reminder)
}

export function findNextOccurrence(reminder: DoseReminder, now: ZonedTime): Occurrence | null {
  return findNextUnansweredOccurrence(reminder, { now, answeredKeys: new Set() })
}

/** As `findNextOccurrence`, but skips the doses that were answered early. */
export function findNextUnansweredOccurrence(
  reminder: DoseReminder,
  context: DayContext,
): Occurrence | null {
  for (const occurrence of iterateOccurrences(reminder, context.now.date)) {
    if (!isOccurrenceFixed(occurrence, context)) return occurrence
  }
  return null
}

export function findOccurrence(
  reminder: DoseReminder,
  { doseTimeId, date }: OccurrenceRef,
): Occurrence | null {
  return listOccurrences(reminder, date, date).find(dose => dose.doseTimeId === doseTimeId) ?? null
}

/** The last occurrence on a date before `date`. */
export function findOccurrenceBefore(reminder: DoseReminder, date: IsoDate): Occurrence | null {
  return findOccurrenceAt(reminder, countOccurrencesBefore(reminder, date) - 1)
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
