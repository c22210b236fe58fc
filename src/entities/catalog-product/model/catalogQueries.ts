import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useDatabaseQuery, useIsOnline, useServices } from '@/shared/services'
import { getProduct } from '../api/productRepository'
import { searchSubstanceNames } from '../api/productSearch'
import { getOfflineCatalog } from '../api/reportRepository'
import { loadProduct, type ProductReference } from './productLookup'
import { isSearchableQuery } from './searchTerms'

const MAX_SUGGESTION_COUNT = 5

/** Reads the local catalog only. */
export function useProduct(productId: string | null) {
  return useDatabaseQuery({
    queryKey: ['product', productId],
    topics: ['catalog'],
    load: async executor => (productId ? getProduct(executor, productId) : null),
  })
}

/** Gives the cached product at once, while what it lacks is fetched from the register. */
export function useProductWithDetails(reference: ProductReference) {
  const services = useServices()
  const isOnline = useIsOnline()
  const localQuery = useProduct(reference.productId)
  const registerQuery = useQuery({
    queryKey: ['productDetails', reference, isOnline],
    queryFn: ({ signal }) => loadProduct(services, reference, signal),
  })
  return {
    product: localQuery.data ?? registerQuery.data,
    isLoading: registerQuery.isFetching,
    isError: registerQuery.isError,
    failureReason: isOnline ? ('noAnswer' as const) : ('offline' as const),
    retryLoading: () => registerQuery.refetch(),
  }
}

export function useOfflineCatalog() {
  return useDatabaseQuery({
    queryKey: ['offlineCatalog'],
    topics: ['catalog'],
    load: getOfflineCatalog,
  })
}

export function useSubstanceSuggestions(query: string) {
  return useDatabaseQuery<string[]>({
    queryKey: ['substanceSuggestions', query],
    topics: ['catalog'],
    placeholderData: keepPreviousData,
    load: async executor =>
      isSearchableQuery(query)
        ? (await searchSubstanceNames(executor, query)).slice(0, MAX_SUGGESTION_COUNT)
        : [],
  })
}
