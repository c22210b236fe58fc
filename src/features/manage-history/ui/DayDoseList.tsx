import { DoseRow, useDoseEntries, type DoseEntry, type DoseQuery } from '@/entities/dose-record'
import type { IsoDate } from '@/shared/lib/date'
import { ListCard } from '@/shared/ui'

interface DayDoseListProps {
  /** The query of the month grid, whose result is already loaded. */
  query: DoseQuery
  date: IsoDate
  onSelectDose: (entry: DoseEntry) => void
}

export function DayDoseList({ query, date, onSelectDose }: DayDoseListProps) {
  const { entries = [] } = useDoseEntries(query)
  return (
    <ListCard>
      {entries
        .filter(entry => entry.date === date)
        .map(entry => (
          <DoseRow key={entry.key} entry={entry} onPress={onSelectDose} />
        ))}
    </ListCard>
  )
}
