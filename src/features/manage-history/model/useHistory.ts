import { useInfiniteQuery } from '@tanstack/react-query'
import { useEffect, useMemo } from 'react'
import { listDoseEntries, useDoseSources, type DoseFilter } from '@/entities/dose-record'
import { useCurrentTime, useServices } from '@/shared/services'
import { findPreviousPageDate, loadHistoryPage } from './historyPages'

/** The doses up to now that match `filter`, the latest first, loaded a page at a time. */
export function useHistory(filter: DoseFilter) {
  const { database } = useServices()
  const sources = useDoseSources()
  const now = useCurrentTime()
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['doseHistory', filter, now.date],
    meta: { topics: ['doseRecords', 'doseSnoozes', 'doseReminders'] },
    initialPageParam: now.date,
    queryFn: ({ pageParam }) => loadHistoryPage(database, filter, pageParam),
    getNextPageParam: page => findPreviousPageDate(sources, page),
  })

  const pages = useMemo(
    () =>
      data?.pages.map(page =>
        listDoseEntries(sources, page, now)
          .filter(({ status }) => status !== 'upcoming')
          .reverse(),
      ),
    [data, sources, now],
  )
  const entries = useMemo(() => pages?.flat() ?? [], [pages])
  const canLoadMore = hasNextPage && !isFetching && !isError

  // A page without matching doses adds no row, so the list would not ask for the next one.
  useEffect(() => {
    if (canLoadMore && pages?.at(-1)?.length === 0) fetchNextPage()
  }, [canLoadMore, pages, fetchNextPage])

  return {
    entries,
    isComplete: pages !== undefined && !hasNextPage,
    isError,
    loadMore: () => canLoadMore && fetchNextPage(),
    refetch,
  }
}
