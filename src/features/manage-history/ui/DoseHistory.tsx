import { groupBy } from 'es-toolkit'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { DoseEntry, DoseFilter } from '@/entities/dose-record'
import { Button, EmptyState, ErrorState, ListContent, LoadingState } from '@/shared/ui'
import { useHistory } from '../model/useHistory'
import { HistoryRow } from './HistoryRow'
import { HistoryToolbar } from './HistoryToolbar'

interface DoseHistoryProps {
  header: ReactElement | null
  onSelectDose: (entry: DoseEntry) => void
}

export function DoseHistory({ header, onSelectDose }: DoseHistoryProps) {
  const { t } = useTranslation()
  const [filter, setFilter] = useState<DoseFilter>({})
  const { entries, isComplete, isError, loadMore, refetch } = useHistory(filter)
  const entriesByDate = useMemo(() => groupBy(entries, ({ date }) => date), [entries])

  function renderFooter() {
    if (!isComplete) return <LoadingState />
    if (entries.length > 0) return null
    return filter.medicineKey || filter.personName ? (
      <EmptyState icon="filter-off-outline" title={t('doses.history.noMatches')}>
        <Button
          variant="outline"
          label={t('doses.history.clearFilters')}
          onPress={() => setFilter({})}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon="history"
        title={t('doses.history.emptyTitle')}
        message={t('doses.history.emptyMessage')}
      />
    )
  }

  if (isError) return <ErrorState onRetry={refetch} />
  return (
    <>
      <HistoryToolbar filter={filter} canDelete={entries.length > 0} onFilterChange={setFilter} />
      <ListContent
        key={[filter.medicineKey, filter.personName].join()}
        data={entries}
        keyExtractor={entry => entry.key}
        ItemSeparatorComponent={null}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={null}
        ListFooterComponent={renderFooter()}
        onEndReached={loadMore}
        renderItem={({ item: entry }) => (
          <HistoryRow
            entry={entry}
            dayEntries={entriesByDate[entry.date]!}
            onPress={onSelectDose}
          />
        )}
      />
    </>
  )
}
