import { isEqual, omit, pick, range } from 'es-toolkit'
import { fromEpochDay, type IsoDate } from '@/shared/lib/date'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import { getMatchingDay } from './dayPattern'
import type { DoseReminder, Recurrence } from './doseReminder'
import { isUpcoming, type Occurrence } from './occurrence'
import { countOccurrencesBefore, findOccurrenceAt, listSegments, type Segment } from './timeline'

/** Occurrences of one dose time that share a time and a dose. */
export interface OccurrenceSeries {
  first: Occurrence
  /** Always matches `first.date`. */
  recurrence: Recurrence
  /** Number of occurrences from `first`; null without an end. */
  count: number | null
  /** Null without an end. Unlike `first` and `count`, it stays the same as time passes. */
  lastDate: IsoDate | null
}

/**
 * Covers exactly the occurrences after `now`: one series per dose time, and a series of one for a
 * dose that differs from the schedule today.
 */
export function listUpcomingSeries(reminder: DoseReminder, now: ZonedTime): OccurrenceSeries[] {
  const todayIndex = countOccurrencesBefore(reminder, now.date)
  const allSeries: OccurrenceSeries[] = []

  for (const segment of listSegments(reminder, todayIndex)) {
    const stride = segment.doses.length
    const startIndex = Math.max(segment.firstIndex, todayIndex)
    const { endIndex } = segment

    for (const index of range(startIndex, Math.min(startIndex + stride, endIndex))) {
      const isDue = !isUpcoming(findOccurrenceAt(reminder, index)!, now)
      const firstIndex = isDue ? index + stride : index
      if (firstIndex >= endIndex) continue
      const count = endIndex === Infinity ? null : Math.ceil((endIndex - firstIndex) / stride)
      appendSeries(allSeries, segment, {
        first: findOccurrenceAt(reminder, firstIndex)!,
        recurrence: pick(segment.recurrence, ['scheduleKind', 'weekdays', 'intervalDays']),
        count,
        lastDate: count
          ? findOccurrenceAt(reminder, firstIndex + (count - 1) * stride)!.date
          : null,
      })
    }
  }
  return allSeries
}

/** Merges `series` with an equal dose that ends on the preceding day of its pattern. */
function appendSeries(allSeries: OccurrenceSeries[], segment: Segment, series: OccurrenceSeries) {
  const precedingDate = fromEpochDay(getMatchingDay(segment.pattern, segment.firstDayIndex - 1))
  const getDose = ({ first }: OccurrenceSeries) => omit(first, ['date', 'doseNumber'])
  const index = allSeries.findIndex(
    other =>
      (other.count === 1 || isEqual(other.recurrence, series.recurrence)) &&
      other.lastDate === precedingDate &&
      isEqual(getDose(other), getDose(series)),
  )
  if (index === -1) {
    allSeries.push(series)
  } else {
    const { first, count } = allSeries[index]!
    allSeries[index] = { ...series, first, count: series.count && series.count + count! }
  }
}
