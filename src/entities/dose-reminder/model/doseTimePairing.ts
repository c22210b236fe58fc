import { sortBy } from 'es-toolkit'
import { toMinuteOfDay, type TimeOfDay } from '@/shared/lib/date'
import type { ScheduledDose } from './occurrence'

/**
 * Times this far apart are close across midnight, so they belong to different dates. Pairing
 * 23:30 with 00:30 would ask for two doses within an hour, and the reverse would skip a night.
 */
const PAIRING_LIMIT_MINUTES = 20 * 60
const EXACT_LIMIT_MINUTES = 1

type Candidate = Pick<ScheduledDose, 'doseTimeId' | 'time'>

/**
 * Maps each of `times` to the `doseTimeId` of a candidate, using an id at most once. Equal times
 * pair first, then the nearest. In both passes an earlier list of `candidateLists` has priority.
 */
export function pairDoseTimes(
  times: readonly TimeOfDay[],
  candidateLists: readonly (readonly Candidate[])[],
): Map<TimeOfDay, string> {
  const pairs = candidateLists.flatMap(candidates => listPairsByDistance(times, candidates))
  const idsByTime = new Map<TimeOfDay, string>()
  const usedIds = new Set<string>()
  for (const limit of [EXACT_LIMIT_MINUTES, PAIRING_LIMIT_MINUTES]) {
    for (const { time, doseTimeId, distance } of pairs) {
      if (distance >= limit || idsByTime.has(time) || usedIds.has(doseTimeId)) continue
      idsByTime.set(time, doseTimeId)
      usedIds.add(doseTimeId)
    }
  }
  return idsByTime
}

function listPairsByDistance(times: readonly TimeOfDay[], candidates: readonly Candidate[]) {
  const pairs = times.flatMap(time =>
    candidates.map(candidate => ({
      time,
      doseTimeId: candidate.doseTimeId,
      distance: Math.abs(toMinuteOfDay(time) - toMinuteOfDay(candidate.time)),
    })),
  )
  return sortBy(pairs, ['distance'])
}
