import { groupBy } from 'es-toolkit'
import type { IsoDate } from '@/shared/lib/date'
import type { DoseEntry } from './doseEntry'
import type { StockForecast } from './stockForecast'

/** The doses of one person at one time. */
export interface DoseGroup extends Pick<DoseEntry, 'date' | 'time' | 'personName'> {
  key: string
  entries: DoseEntry[]
}

export interface DoseGroupCardProps {
  group: DoseGroup
  /** The date under which the group is listed. A group of another date states its own. */
  listDate: IsoDate
  forecasts: ReadonlyMap<string, StockForecast>
  isHighlighted: boolean
}

/** Keeps the order of `entries`. */
export function groupDoses(entries: readonly DoseEntry[]): DoseGroup[] {
  const entriesByKey = groupBy(
    entries,
    entry => `${entry.date},${entry.time},${entry.personName ?? ''}`,
  )
  return Object.entries(entriesByKey).map(([key, groupEntries]) => {
    const { date, time, personName } = groupEntries[0]!
    return { key, date, time, personName, entries: groupEntries }
  })
}
