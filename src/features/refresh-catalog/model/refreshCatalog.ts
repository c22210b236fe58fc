import { compact, groupBy, keyBy, uniq } from 'es-toolkit'
import { listCabinetItems, upsertCabinetItems, type CabinetItem } from '@/entities/cabinet-item'
import {
  listProductsByIds,
  listProductVersions,
  markLeafletFilesOutdated,
  saveProducts,
  type ProductVersion,
} from '@/entities/catalog-product'
import { moveDoseRecords } from '@/entities/dose-record'
import { movePurchaseEntries } from '@/entities/purchase-entry'
import { updateSettings } from '@/entities/settings'
import type { Transaction } from '@/shared/database'
import { toIsoDateTime, type IsoDateTime } from '@/shared/lib/date'
import type { AppServices } from '@/shared/services'
import { runTask, type StoreDefinition, type TaskState } from '@/shared/store'
import {
  fetchProducts,
  getRequestKey,
  type FetchResult,
  type RefreshProgress,
} from './fetchProducts'
import { mergeProducts } from './mergeProducts'

/** In the order in which the user is told. */
export const REFRESH_OUTCOMES = [
  'failed',
  'updated',
  'linked',
  'removed',
  'unmatched',
  'unchanged',
] as const

export interface RefreshedItem {
  item: CabinetItem
  outcome: (typeof REFRESH_OUTCOMES)[number]
}

export const catalogRefreshStore: StoreDefinition<TaskState<RefreshProgress>> = {
  initialState: null,
}

/** A trigger moves the dose records of `items`, but not those of items that were removed. */
async function moveKeyReferences(
  transaction: Transaction,
  items: readonly CabinetItem[],
  getNewKey: (item: CabinetItem) => string,
) {
  await movePurchaseEntries(
    transaction,
    new Map(items.map(item => [item.medicineKey, getNewKey(item)])),
  )

  const usedKeys = new Set(items.map(getNewKey))
  for (const [previousKey, group] of Object.entries(groupBy(items, item => item.medicineKey))) {
    const newKeys = uniq(group.map(getNewKey))
    if (newKeys.length === 1 && !usedKeys.has(previousKey)) {
      await moveDoseRecords(transaction, previousKey, newKeys[0]!)
    }
  }
}

async function applyResults(
  transaction: Transaction,
  results: ReadonlyMap<string | null, FetchResult>,
  versions: readonly ProductVersion[],
  updatedAt: IsoDateTime,
): Promise<RefreshedItem[]> {
  const fetchedProducts = [...results.values()].filter(result => typeof result === 'object')
  await saveProducts(transaction, fetchedProducts)
  await markLeafletFilesOutdated(transaction)
  // The cache also holds the packs that only the report lists.
  const products = await listProductsByIds(
    transaction,
    fetchedProducts.map(product => product.id),
  )
  const productsById = keyBy(products, product => product.id)

  function findProduct(item: CabinetItem) {
    const result = results.get(getRequestKey(item))
    return typeof result === 'object' ? productsById[result.id] : undefined
  }

  const items = await listCabinetItems(transaction)
  const changedItems = mergeProducts(items, findProduct, versions).map(item => ({
    ...item,
    updatedAt,
  }))
  const changedItemsById = keyBy(changedItems, item => item.id)
  await upsertCabinetItems(transaction, changedItems)
  await moveKeyReferences(
    transaction,
    items,
    item => (changedItemsById[item.id] ?? item).medicineKey,
  )
  if (![...results.values()].includes('failed')) {
    await updateSettings(transaction, { lastCatalogRefresh: updatedAt })
  }

  return items.flatMap<RefreshedItem>(item => {
    const result = results.get(getRequestKey(item))
    const changedItem = changedItemsById[item.id]
    if (typeof result !== 'object') return result ? { item, outcome: result } : []
    if (!changedItem) return { item, outcome: 'unchanged' }
    return { item: changedItem, outcome: item.catalogProductId ? 'updated' : 'linked' }
  })
}

/**
 * Fetches the products of linked items again, and links the items that have only a code. Resolves
 * null, having changed no item, when it is cancelled or is already running.
 */
export function refreshCatalog(services: AppServices): Promise<RefreshedItem[] | null> {
  const { database, stores, clock } = services
  const initialProgress = { completedCount: 0, totalCount: 0 }
  return runTask(
    stores.getStore(catalogRefreshStore),
    initialProgress,
    async (signal, setProgress) => {
      const items = await listCabinetItems(database)
      const versions = await listProductVersions(
        database,
        compact(items.map(item => item.catalogProductId)),
      )
      const results = await fetchProducts(services, items, signal, setProgress)
      return database.runTransaction(transaction =>
        applyResults(transaction, results, versions, toIsoDateTime(clock.getTimestamp())),
      )
    },
  )
}

/** Resolves once a running refresh has stopped. */
export async function cancelCatalogRefresh({ stores }: AppServices): Promise<void> {
  await stores.getStore(catalogRefreshStore).getState()?.cancel()
}
