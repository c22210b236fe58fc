import { fromEpochDay, toEpochDay, type IsoDate } from '@/shared/lib/date'
import { countMatchingDays, createDayPattern, getMatchingDay, type DayPattern } from './dayPattern'
import {
  DAILY_RECURRENCE,
  listScheduledDoses,
  type DoseReminder,
  type Recurrence,
  type Revision,
} from './doseReminder'
import type { Occurrence, ScheduledDose } from './occurrence'

// The occurrences of a reminder form one sequence. This module converts between an index in that
// sequence and a date by arithmetic, so that no query iterates over the days since the start.

/** Consecutive occurrences that repeat `doses` on the days of `pattern`. */
export interface Segment {
  recurrence: Recurrence
  pattern: DayPattern
  /** The epoch day from which the segment applies. */
  startDay: number
  /** Index of the segment's first day among the days of `pattern`. */
  firstDayIndex: number
  doses: readonly ScheduledDose[]
  /** Index of the segment's first occurrence in the sequence. */
  firstIndex: number
  /** Positive; `Infinity` without an end. */
  occurrenceCount: number
}

const segmentCache = new WeakMap<readonly Revision[], Segment[]>()

export function listSegments({ revisions }: DoseReminder): readonly Segment[] {
  if (!segmentCache.has(revisions)) segmentCache.set(revisions, createSegments(revisions))
  return segmentCache.get(revisions)!
}

function createSegments(revisions: readonly Revision[]): Segment[] {
  const segments: Segment[] = []
  let firstIndex = 0

  revisions.forEach((revision, revisionIndex) => {
    const { endDate, doseCount } = revision
    const nextDate = revisions[revisionIndex + 1]?.effectiveDate
    if (nextDate === revision.effectiveDate) return

    /** `endDay` is exclusive. */
    function addSegment(
      doses: readonly ScheduledDose[],
      recurrence: Recurrence,
      [startDay, endDay]: [number, number],
      maxCount = Infinity,
    ) {
      const pattern = createDayPattern(recurrence, revision.anchorDate)
      const firstDayIndex = countMatchingDays(pattern, startDay)
      const endDayIndex = endDay === Infinity ? Infinity : countMatchingDays(pattern, endDay)
      const occurrenceCount = Math.min((endDayIndex - firstDayIndex) * doses.length, maxCount)
      if (occurrenceCount <= 0) return
      segments.push({
        recurrence,
        pattern,
        startDay,
        firstDayIndex,
        doses,
        firstIndex,
        occurrenceCount,
      })
      firstIndex += occurrenceCount
    }

    const effectiveDay = toEpochDay(revision.effectiveDate)
    addSegment(revision.effectiveDateDoses, DAILY_RECURRENCE, [effectiveDay, effectiveDay + 1])
    if (revision.state !== 'enabled') return

    const startDay = Math.max(effectiveDay + 1, toEpochDay(revision.startDate))
    const endDay = Math.min(
      endDate ? toEpochDay(endDate) + 1 : Infinity,
      nextDate ? toEpochDay(nextDate) : Infinity,
    )
    addSegment(
      listScheduledDoses(revision),
      revision,
      [startDay, endDay],
      (doseCount ?? Infinity) - firstIndex,
    )
  })
  return segments
}

/** `Infinity` for a reminder without an end. */
export function countOccurrences(reminder: DoseReminder): number {
  const segment = listSegments(reminder).at(-1)
  return segment ? segment.firstIndex + segment.occurrenceCount : 0
}

/** Also the index of the first occurrence on or after `date`. */
export function countOccurrencesBefore(reminder: DoseReminder, date: IsoDate): number {
  const epochDay = toEpochDay(date)
  const segment = listSegments(reminder).findLast(({ startDay }) => startDay <= epochDay)
  if (!segment) return 0
  const dayCount = countMatchingDays(segment.pattern, epochDay) - segment.firstDayIndex
  return segment.firstIndex + Math.min(dayCount * segment.doses.length, segment.occurrenceCount)
}

export function findOccurrenceAt(reminder: DoseReminder, index: number): Occurrence | null {
  const segment = listSegments(reminder).findLast(({ firstIndex }) => firstIndex <= index)
  if (!segment) return null
  const { pattern, firstDayIndex, doses, firstIndex, occurrenceCount } = segment
  const offset = index - firstIndex
  if (offset >= occurrenceCount) return null
  const dose = doses[offset % doses.length]!
  // Listing the fields is faster than spreading `dose` on an engine without a JIT.
  return {
    doseTimeId: dose.doseTimeId,
    time: dose.time,
    personName: dose.personName,
    doseText: dose.doseText,
    quantity: dose.quantity,
    unit: dose.unit,
    reminderId: reminder.id,
    date: fromEpochDay(getMatchingDay(pattern, firstDayIndex + Math.floor(offset / doses.length))),
    doseNumber: index + 1,
  }
}
