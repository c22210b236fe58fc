import { uniqBy } from 'es-toolkit'
import type { SqlExecutor } from '@/shared/ports'
import type { AppServices } from '@/shared/services'
import { deviceStore } from '@/shared/store'
import { createCatalogApi } from '../api/catalogApi'
import {
  getProduct,
  isGtinVerified,
  listProductsByGtin,
  markGtinVerified,
  saveProducts,
} from '../api/productRepository'
import { RegisterError } from '../api/registerRequest'
import { findPack, type CatalogProduct } from './catalogProduct'

export type NotFoundReason = 'offline' | 'noAnswer' | 'notRegistered'

type GtinMatch =
  | { kind: 'found'; product: CatalogProduct }
  /** The user must choose among several products, or confirm one that the register has not. */
  | { kind: 'ambiguous'; products: CatalogProduct[] }

/**
 * A cached product lists the code, but the register was never asked for it, and gives a few codes
 * to two different medicines.
 */
interface UnverifiedMatch {
  kind: 'unverified'
  product: CatalogProduct
}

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
): Promise<GtinMatch | UnverifiedMatch | null> {
  const match = selectMatch(gtin, await listProductsByGtin(executor, gtin))
  return match?.kind === 'found' && !(await isGtinVerified(executor, gtin))
    ? { ...match, kind: 'unverified' }
    : match
}

/**
 * Asks the register only for a code that the local catalog lacks or has not verified. Rejects when
 * `signal` aborts or the database fails.
 */
export async function lookUpGtin(
  services: AppServices,
  gtin: string,
  signal?: AbortSignal,
): Promise<GtinLookup> {
  const localMatch = await lookUpGtinLocally(services.database, gtin)
  if (localMatch && localMatch.kind !== 'unverified') return localMatch
  const lookup = await lookUpGtinInRegister(services, gtin, signal)
  return localMatch && lookup.kind === 'notFound'
    ? { kind: 'ambiguous', products: [localMatch.product] }
    : lookup
}

/** Caches the answer. A cached product that has left the register remains a candidate. */
export async function lookUpGtinInRegister(
  services: AppServices,
  gtin: string,
  signal?: AbortSignal,
): Promise<GtinLookup> {
  if (!isDeviceOnline(services)) return { kind: 'notFound', reason: 'offline' }
  try {
    const candidates = await createCatalogApi(services).getByGtin(gtin, signal)
    return await services.database.runTransaction<GtinLookup>(async transaction => {
      await saveProducts(transaction, candidates)
      const products = [...(await listProductsByGtin(transaction, gtin)), ...candidates]
      const match = selectMatch(
        gtin,
        uniqBy(products, product => product.id),
      )
      if (match?.kind === 'found') await markGtinVerified(transaction, gtin)
      return match ?? { kind: 'notFound', reason: 'notRegistered' }
    })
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
