import { sortBy } from 'es-toolkit'
import { toMinuteOfDay, type TimeOfDay } from '@/shared/lib/date'
import { isDailyRecurrence, type Recurrence } from './doseReminder'
import type { ScheduledDose } from './occurrence'

const MAX_SAME_DATE_DISTANCE_MINUTES = 20 * 60

type Candidate = Pick<ScheduledDose, 'doseTimeId' | 'time'>

/**
 * A daily dose that moves between such times changes its date. Pairing 23:30 with 00:30 of the same
 * date would ask for two doses within an hour, and the reverse would skip a night.
 */
export function isCloseAcrossMidnight(
  eveningTime: TimeOfDay,
  morningTime: TimeOfDay,
  recurrence: Recurrence,
): boolean {
  const distance = toMinuteOfDay(eveningTime) - toMinuteOfDay(morningTime)
  return isDailyRecurrence(recurrence) && distance >= MAX_SAME_DATE_DISTANCE_MINUTES
}

/**
 * Maps each of `times` to the `doseTimeId` of a candidate, using an id at most once. Equal times
 * pair first, then the nearest. In both passes an earlier list of `candidateLists` has priority.
 */
export function pairDoseTimes(
  times: readonly TimeOfDay[],
  candidateLists: readonly (readonly Candidate[])[],
  recurrence: Recurrence,
): Map<TimeOfDay, string> {
  const pairs = candidateLists.flatMap(candidates =>
    listPairsByDistance(times, candidates, recurrence),
  )
  const idsByTime = new Map<TimeOfDay, string>()
  const usedIds = new Set<string>()
  for (const { time, doseTimeId } of sortBy(pairs, [({ distance }) => distance > 0])) {
    if (idsByTime.has(time) || usedIds.has(doseTimeId)) continue
    idsByTime.set(time, doseTimeId)
    usedIds.add(doseTimeId)
  }
  return idsByTime
}

function listPairsByDistance(
  times: readonly TimeOfDay[],
  candidates: readonly Candidate[],
  recurrence: Recurrence,
) {
  const pairs = times.flatMap(time =>
    candidates.flatMap(({ doseTimeId, time: otherTime }) => {
      const [earlier, later] = time < otherTime ? [time, otherTime] : [otherTime, time]
      if (isCloseAcrossMidnight(later, earlier, recurrence)) return []
      return { time, doseTimeId, distance: toMinuteOfDay(later) - toMinuteOfDay(earlier) }
    }),
  )
  return sortBy(pairs, ['distance'])
}
