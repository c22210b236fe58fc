import { groupBy, mapValues } from 'es-toolkit'
import type { IsoDate } from '@/shared/lib/date'
import type { DoseEntry } from './doseEntry'

/** `partial` and `planned` days still have doses to come; only the first has answered ones. */
export type DayStatus = 'taken' | 'skipped' | 'unconfirmed' | 'partial' | 'planned'

/** A date without doses has no status. */
export function getDayStatuses(entries: readonly DoseEntry[]): Record<IsoDate, DayStatus> {
  return mapValues(
    groupBy(entries, ({ date }) => date),
    getDayStatus,
  )
}

function getDayStatus(entries: readonly DoseEntry[]): DayStatus {
  if (entries.some(({ status }) => status === 'unconfirmed')) return 'unconfirmed'
  if (entries.every(({ record }) => record === null)) return 'planned'
  if (entries.some(({ record }) => record === null)) return 'partial'
  return entries.some(({ status }) => status === 'skipped') ? 'skipped' : 'taken'
}
