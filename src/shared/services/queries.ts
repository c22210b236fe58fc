import {
  QueryCache,
  QueryClient,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query'
import { hasChangedTopic, type ChangeSet, type ChangeTopic } from '@/shared/database'
import type { SqlExecutor } from '@/shared/ports'
import { useServices } from './appServices'

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics?: readonly ChangeTopic[] }
  }
}

/** Results are dropped with their last observer: SQLite is the only cache. */
export function createQueryClient(logError: (error: unknown) => void): QueryClient {
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const
  return new QueryClient({
    defaultOptions: { queries: { ...options, staleTime: Infinity }, mutations: options },
    queryCache: new QueryCache({
      onError: (error, query) => query.meta?.topics && logError(error),
    }),
  })
}

export async function refreshDatabaseQueries(client: QueryClient, changes: ChangeSet) {
  const filters: Parameters<QueryClient['invalidateQueries']>[0] = {
    predicate: query => hasChangedTopic(changes, query.meta?.topics ?? []),
  }
  // Invalidation alone would let a first load that started before the commit finish.
  await client.cancelQueries(filters)
  await client.invalidateQueries(filters)
}

interface DatabaseQueryOptions<Data> extends Pick<
  UseQueryOptions<Data>,
  'enabled' | 'placeholderData'
> {
  /** Must hold every value that `load` depends on. */
  queryKey: QueryKey
  topics: readonly ChangeTopic[]
  load: (executor: SqlExecutor) => Promise<Data>
}

/** Reads rows that are too many for a store, and reads them again after each commit to `topics`. */
export function useDatabaseQuery<Data>({
  topics,
  load,
  ...options
}: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
  const { database } = useServices()
  return useQuery({ ...options, meta: { topics }, queryFn: () => load(database) })
}
