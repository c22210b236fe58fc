import type { SqlExecutor } from '@/shared/ports'
import type { AppServices } from '@/shared/services'
import { deviceStore } from '@/shared/store'
import { createCatalogApi } from '../api/catalogApi'
import { getProduct, listProductsByGtin, saveProducts } from '../api/productRepository'
import { RegisterError } from '../api/registerRequest'
import { findPack, type CatalogProduct } from './catalogProduct'

export type NotFoundReason = 'offline' | 'noAnswer' | 'notRegistered'

type GtinMatch =
  | { kind: 'found'; product: CatalogProduct }
  /** The user must choose among several products, or confirm one that does not list the code. */
  | { kind: 'ambiguous'; products: CatalogProduct[] }

export type GtinLookup = GtinMatch | { kind: 'notFound'; reason: NotFoundReason }

/** `gtin` recovers a product that is not cached, as after a restore. */
export interface ProductReference {
  productId: string
  gtin?: string | null
}

function selectMatch(gtin: string, candidates: CatalogProduct[]): GtinMatch | null {
  // A candidate that does not list the code may still own it, as a deregistered or foreign pack.
  const [product, otherProduct] = candidates
  if (!product) return null
  return !otherProduct && findPack(product, gtin)
    ? { kind: 'found', product }
    : { kind: 'ambiguous', products: candidates }
}

export function isDeviceOnline({ stores }: AppServices): boolean {
  return stores.getStore(deviceStore).getState().isOnline
}

export async function cacheProducts(
  { database }: AppServices,
  products: CatalogProduct[],
): Promise<void> {
  if (products.length === 0) return
  await database.runTransaction(transaction => saveProducts(transaction, products))
}

export async function lookUpGtinLocally(
  executor: SqlExecutor,
  gtin: string,
): Promise<GtinMatch | null> {
  return selectMatch(gtin, await listProductsByGtin(executor, gtin))
}

/**
 * Asks the register only for a code that the local catalog lacks, and caches the answer. Rejects
 * when `signal` aborts or the database fails.
 */
export async function lookUpGtin(
  services: AppServices,
  gtin: string,
  signal?: AbortSignal,
): Promise<GtinLookup> {
  const localMatch = await lookUpGtinLocally(services.database, gtin)
  if (localMatch) return localMatch
  if (!isDeviceOnline(services)) return { kind: 'notFound', reason: 'offline' }
  try {
    const candidates = await createCatalogApi(services).getByGtin(gtin, signal)
    await cacheProducts(services, candidates)
    return selectMatch(gtin, candidates) ?? { kind: 'notFound', reason: 'notRegistered' }
  } catch (error) {
    if (signal?.aborted || !(error instanceof RegisterError)) throw error
    return { kind: 'notFound', reason: 'noAnswer' }
  }
}

/**
 * Returns the product with its details, fetching what the local catalog lacks. Resolves null when
 * the register does not have it, and rejects with `RegisterError` when it cannot be asked.
 */
export async function loadProduct(
  services: AppServices,
  { productId, gtin }: ProductReference,
  signal?: AbortSignal,
): Promise<CatalogProduct | null> {
  const cachedProduct = await getProduct(services.database, productId)
  if (cachedProduct?.hasDetails) return cachedProduct
  const api = createCatalogApi(services)
  if (cachedProduct) await cacheProducts(services, [await api.getDetails(cachedProduct, signal)])
  else if (gtin) await cacheProducts(services, await api.getByGtin(gtin, signal))
  return getProduct(services.database, productId)
}
