import { clamp } from 'es-toolkit'
import { fromEpochDay, toEpochDay, type IsoDate } from '@/shared/lib/date'
import { countMatchingDays, createDayPattern, getMatchingDay, type DayPattern } from './dayPattern'
import {
  DAILY_RECURRENCE,
  getCurrentRevision,
  getRevisionOnDate,
  listScheduledDoses,
  type DoseReminder,
  type Recurrence,
  type Revision,
} from './doseReminder'
import type { Occurrence, ScheduledDose } from './occurrence'

// The occurrences of a reminder form one sequence. This module converts between an index in that
// sequence and a date by arithmetic, so that no query iterates over earlier days or revisions.

/** Consecutive occurrences that repeat `doses` on the days of `pattern`. */
export interface Segment {
  recurrence: Recurrence
  pattern: DayPattern
  /** Index of the segment's first day among the days of `pattern`. */
  firstDayIndex: number
  doses: readonly ScheduledDose[]
  /** Index of the segment's first occurrence in the sequence. */
  firstIndex: number
  /** Exclusive; `Infinity` without an end. */
  endIndex: number
}

/** The effective date and the days after it, as if no revision followed. Either can be empty. */
type RevisionSegments = readonly [Segment, Segment]

const segmentCache = new WeakMap<Revision, RevisionSegments>()

function getSegments(revision: Revision): RevisionSegments {
  if (!segmentCache.has(revision)) segmentCache.set(revision, createSegments(revision))
  return segmentCache.get(revision)!
}

function createSegments(revision: Revision): RevisionSegments {
  const { state, startDate, endDate, doseCount, anchorDate, effectiveDateDoses } = revision
  const effectiveDay = toEpochDay(revision.effectiveDate)
  const pattern = createDayPattern(revision, anchorDate)
  const startDay = Math.max(effectiveDay + 1, toEpochDay(startDate))
  const firstDayIndex = countMatchingDays(pattern, startDay)
  const endDayIndex = endDate ? countMatchingDays(pattern, toEpochDay(endDate) + 1) : Infinity
  const doses = listScheduledDoses(revision)
  const firstIndex = revision.firstIndex + effectiveDateDoses.length
  const endIndex = Math.min(
    firstIndex + (endDayIndex - firstDayIndex) * doses.length,
    state === 'enabled' ? (doseCount ?? Infinity) : 0,
  )
  return [
    {
      recurrence: DAILY_RECURRENCE,
      pattern: createDayPattern(DAILY_RECURRENCE, anchorDate),
      firstDayIndex: effectiveDay,
      doses: effectiveDateDoses,
      firstIndex: revision.firstIndex,
      endIndex: firstIndex,
    },
    {
      recurrence: revision,
      pattern,
      firstDayIndex,
      doses,
      firstIndex,
      endIndex: Math.max(firstIndex, endIndex),
    },
  ]
}

/** Sets the `firstIndex` of each revision from the revisions before it. */
export function indexRevisions(revisions: readonly Omit<Revision, 'firstIndex'>[]): Revision[] {
  let previous: Revision | undefined
  return revisions.map(revision => {
    const firstIndex = previous ? getIndexOnDate(previous, revision.effectiveDate) : 0
    previous = { ...revision, firstIndex }
    return previous
  })
}

function getIndexOnDate(revision: Revision, date: IsoDate): number {
  if (date <= revision.effectiveDate) return revision.firstIndex
  const { pattern, firstDayIndex, doses, firstIndex, endIndex } = getSegments(revision)[1]
  const dayCount = countMatchingDays(pattern, toEpochDay(date)) - firstDayIndex
  return clamp(firstIndex + dayCount * doses.length, firstIndex, endIndex)
}

/** The segments that have an occurrence at or after `fromIndex`. */
export function listSegments({ revisions }: DoseReminder, fromIndex: number): Segment[] {
  return revisions
    .slice(revisions.findLastIndex(({ firstIndex }) => firstIndex <= fromIndex))
    .flatMap((revision, index, laterRevisions) =>
      getSegments(revision).map(segment => ({
        ...segment,
        endIndex: Math.min(segment.endIndex, laterRevisions[index + 1]?.firstIndex ?? Infinity),
      })),
    )
    .filter(({ firstIndex, endIndex }) => endIndex > Math.max(firstIndex, fromIndex))
}

/** `Infinity` for a reminder without an end. */
export function countOccurrences(reminder: DoseReminder): number {
  return getSegments(getCurrentRevision(reminder))[1].endIndex
}

/** Also the index of the first occurrence on or after `date`. */
export function countOccurrencesBefore(reminder: DoseReminder, date: IsoDate): number {
  return getIndexOnDate(getRevisionOnDate(reminder, date), date)
}

export function findOccurrenceAt(reminder: DoseReminder, index: number): Occurrence | null {
  return index < 0 ? null : (iterateFromIndex(reminder, index).next().value ?? null)
}

/** `toIndex` is exclusive. */
export function* iterateFromIndex(
  reminder: DoseReminder,
  fromIndex: number,
  toIndex = Infinity,
): Generator<Occurrence, undefined> {
  for (const segment of listSegments(reminder, fromIndex)) {
    const { pattern, firstDayIndex, doses, firstIndex } = segment
    const endIndex = Math.min(segment.endIndex, toIndex)
    let date: IsoDate | undefined
    for (let index = Math.max(firstIndex, fromIndex); index < endIndex; index++) {
      const doseIndex = (index - firstIndex) % doses.length
      if (doseIndex === 0 || !date) {
        const dayIndex = firstDayIndex + (index - firstIndex - doseIndex) / doses.length
        date = fromEpochDay(getMatchingDay(pattern, dayIndex))
      }
      const dose = doses[doseIndex]!
      // Listing the fields is faster than spreading `dose` on an engine without a JIT.
      yield {
        doseTimeId: dose.doseTimeId,
        time: dose.time,
        personName: dose.personName,
        doseText: dose.doseText,
        quantity: dose.quantity,
        unit: dose.unit,
        reminderId: reminder.id,
        date,
        doseNumber: index + 1,
      }
    }
  }
}
