import { useInfiniteQuery } from '@tanstack/react-query'
import { uniqBy } from 'es-toolkit'
import { useMemo } from 'react'
import { useIsOnline, useServices } from '@/shared/services'
import { useDebouncedValue } from '@/shared/ui'
import { useOfflineCatalog } from '../model/catalogQueries'
import { searchCatalog, type SearchCursor } from '../model/catalogSearch'
import { isSearchableQuery } from '../model/searchTerms'

const SEARCH_DEBOUNCE_MS = 400

/** Searches for the text of a field as it is typed. `products` is empty while it is too short. */
export function useProductSearch(text: string) {
  const services = useServices()
  const query = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS)
  const isActive = isSearchableQuery(text)
  // Not tied to the `catalog` topic: a search caches its results, and would restart itself.
  const search = useInfiniteQuery({
    queryKey: ['productSearch', query, useIsOnline(), useOfflineCatalog().data],
    enabled: isSearchableQuery(query),
    initialPageParam: null as SearchCursor | null,
    queryFn: ({ pageParam, signal }) => searchCatalog(services, query, pageParam, signal),
    getNextPageParam: page => page.nextCursor,
  })
  const pages = isActive ? search.data?.pages : undefined
  const products = useMemo(
    () => uniqBy(pages?.flatMap(page => page.products) ?? [], product => product.id),
    [pages],
  )
  return {
    products,
    isActive,
    isSearching: isActive && (search.isFetching || query !== text.trim()),
    isError: search.isLoadingError,
    hasRegisterFailed: !!pages?.[0]?.hasRegisterFailed || search.isFetchNextPageError,
    loadNextPage: () => search.hasNextPage && search.fetchNextPage({ cancelRefetch: false }),
    retrySearch: () => search.refetch(),
  }
}
