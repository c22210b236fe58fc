import { QueryObserver } from '@tanstack/react-query'
import { delay, noop } from 'es-toolkit'
import { createQueryClient, refreshDatabaseQueries } from './queries'

const CATALOG_CHANGE = new Map([['catalog', 'all']])

function observeQuery(client, topics, queryFn) {
  const observer = new QueryObserver(client, { queryKey: [topics], meta: { topics }, queryFn })
  observer.subscribe(noop)
  return observer
}

test('a commit reloads only the queries that have its topic', async () => {
  const client = createQueryClient(noop)
  const [loadCatalog, loadRecords] = [jest.fn(async () => []), jest.fn(async () => [])]
  observeQuery(client, ['catalog'], loadCatalog)
  observeQuery(client, ['doseRecords'], loadRecords)
  await delay(0)

  await refreshDatabaseQueries(client, CATALOG_CHANGE)

  expect(loadCatalog).toHaveBeenCalledTimes(2)
  expect(loadRecords).toHaveBeenCalledTimes(1)
})

test('a first load that started before a commit is discarded without an error', async () => {
  const logError = jest.fn()
  const client = createQueryClient(logError)
  const staleLoad = delay(0).then(() => 'stale')
  const load = jest.fn().mockReturnValueOnce(staleLoad).mockResolvedValue('fresh')
  const observer = observeQuery(client, ['catalog'], load)

  await Promise.all([refreshDatabaseQueries(client, CATALOG_CHANGE), staleLoad])

  expect(observer.getCurrentResult().data).toBe('fresh')
  expect(logError).not.toHaveBeenCalled()
})

test('only the failure of a database query is logged', async () => {
  const logError = jest.fn()
  const client = createQueryClient(logError)

  observeQuery(client, ['catalog'], () => Promise.reject(new Error('Read failed')))
  observeQuery(client, undefined, () => Promise.reject(new Error('Request failed')))
  await delay(0)

  expect(logError.mock.calls).toEqual([[new Error('Read failed')]])
})
