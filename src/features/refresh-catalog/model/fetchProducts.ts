import { uniqBy } from 'es-toolkit'
import type { CabinetItem } from '@/entities/cabinet-item'
import {
  createCatalogApi,
  getMedicineKey,
  getProduct,
  isManualKey,
  lookUpGtin,
  parseMedicineKey,
  RegisterError,
  type CatalogProduct,
} from '@/entities/catalog-product'
import type { AppServices } from '@/shared/services'
import { assertNotAborted } from '@/shared/store'

/** Each failure can take a whole timeout, so a register that is down is not asked for every item. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 2

export type FetchResult = CatalogProduct | 'removed' | 'unmatched' | 'failed'

export interface RefreshProgress {
  completedCount: number
  totalCount: number
}

/** Equal for the items that one request to the register covers. */
export function getRequestKey({ catalogProductId, gtin }: CabinetItem): string | null {
  return catalogProductId ?? gtin
}

/** Null for a name that the user typed, which must not leave the phone. */
function getCatalogName(item: CabinetItem): string | null {
  const { name } = parseMedicineKey(item.medicineKey)
  const hasCatalogName =
    !isManualKey(item.medicineKey) && parseMedicineKey(getMedicineKey(item)).name === name
  return hasCatalogName ? item.name : null
}

async function fetchProduct(
  services: AppServices,
  item: CabinetItem,
  signal: AbortSignal,
): Promise<FetchResult> {
  const { catalogProductId: id, gtin } = item
  if (id === null) {
    const lookup = await lookUpGtin(services, gtin!, signal)
    if (lookup.kind === 'found') return lookup.product
    return lookup.kind === 'ambiguous' || lookup.reason === 'notRegistered' ? 'unmatched' : 'failed'
  }
  const cachedProduct = await getProduct(services.database, id)
  const activePack = cachedProduct?.packs.find(pack => !pack.isDeregistered)
  const identity = {
    id,
    name: cachedProduct?.name ?? getCatalogName(item),
    gtin: gtin ?? activePack?.gtin ?? null,
  }
  try {
    const product = await createCatalogApi(services).getProduct(identity, signal)
    return product ?? (identity.name ? 'removed' : 'unmatched')
  } catch (error) {
    if (error instanceof RegisterError) return 'failed'
    throw error
  }
}

/** Asks the register about `items`, one product at a time. The result is by `getRequestKey`. */
export async function fetchProducts(
  services: AppServices,
  items: readonly CabinetItem[],
  signal: AbortSignal,
  setProgress: (progress: RefreshProgress) => void,
): Promise<Map<string | null, FetchResult>> {
  const distinctItems = uniqBy(items.filter(getRequestKey), getRequestKey)
  const results = new Map<string | null, FetchResult>()
  let failureCount = 0
  for (const item of distinctItems) {
    setProgress({ completedCount: results.size, totalCount: distinctItems.length })
    const result: FetchResult =
      failureCount < MAX_CONSECUTIVE_FAILURE_COUNT
        ? await fetchProduct(services, item, signal)
        : 'failed'
    assertNotAborted(signal)
    failureCount = result === 'failed' ? failureCount + 1 : 0
    results.set(getRequestKey(item), result)
  }
  return results
}
