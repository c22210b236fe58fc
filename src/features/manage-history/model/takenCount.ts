import type { DoseEntry } from '@/entities/dose-record'

/** The values of "25 of 27 doses taken". Doses that are still to come are not counted. */
export function countTakenDoses(entries: readonly DoseEntry[]) {
  return {
    takenCount: entries.filter(({ status }) => status === 'taken').length,
    count: entries.filter(({ status }) => status !== 'upcoming').length,
  }
}
