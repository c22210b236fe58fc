import type { AppServices } from '@/shared/services'
import { createCatalogApi } from '../api/catalogApi'
import { searchProducts } from '../api/productSearch'
import { RegisterError } from '../api/registerRequest'
import { getOfflineCatalog } from '../api/reportRepository'
import type { CatalogProduct } from './catalogProduct'
import { cacheProducts, isDeviceOnline } from './productLookup'

const LOCAL_PAGE_SIZE = 40
/** Bounds the requests of one search, also when the register ignores its filters. */
const MAX_REGISTER_PAGE_COUNT = 5
const MAX_REGISTER_RESULT_COUNT = 1000

export interface SearchCursor {
  source: 'local' | 'register'
  pageIndex: number
}

interface SearchPage {
  /** A page from the register repeats the products of the pages before it. */
  products: CatalogProduct[]
  nextCursor: SearchCursor | null
  /** The register gave no answer, so the page holds cached products only. */
  hasRegisterFailed: boolean
}

async function searchLocalCatalog(
  { database }: AppServices,
  query: string,
  pageIndex: number,
): Promise<SearchPage> {
  const range = { limit: LOCAL_PAGE_SIZE, offset: pageIndex * LOCAL_PAGE_SIZE }
  const products = await searchProducts(database, query, range)
  const isFull = products.length === LOCAL_PAGE_SIZE
  return {
    products,
    nextCursor: isFull ? { source: 'local', pageIndex: pageIndex + 1 } : null,
    hasRegisterFailed: false,
  }
}

/** Caches the register's candidates and searches the cache, so one rule filters and ranks both sources. */
async function searchRegister(
  services: AppServices,
  query: string,
  pageIndex: number,
  signal?: AbortSignal,
): Promise<SearchPage> {
  const page = await createCatalogApi(services).searchByName(query, pageIndex, signal)
  await cacheProducts(services, page.products)
  const hasNextPage = page.hasNextPage && pageIndex + 1 < MAX_REGISTER_PAGE_COUNT
  const products = await searchProducts(services.database, query, {
    limit: MAX_REGISTER_RESULT_COUNT,
    offset: 0,
  })
  // A list asks for more only after it has grown, so a page without a match is not returned.
  const candidateIds = new Set(page.products.map(product => product.id))
  if (hasNextPage && !products.some(product => candidateIds.has(product.id))) {
    return searchRegister(services, query, pageIndex + 1, signal)
  }
  return {
    products,
    nextCursor: hasNextPage ? { source: 'register', pageIndex: pageIndex + 1 } : null,
    hasRegisterFailed: false,
  }
}

/** With the offline catalog, the register is asked only when nothing matches locally. */
export async function searchCatalog(
  services: AppServices,
  query: string,
  cursor: SearchCursor | null = null,
  signal?: AbortSignal,
): Promise<SearchPage> {
  if (cursor?.source === 'local') return searchLocalCatalog(services, query, cursor.pageIndex)
  if (cursor) return searchRegister(services, query, cursor.pageIndex, signal)

  const localPage = await searchLocalCatalog(services, query, 0)
  if (!isDeviceOnline(services)) return localPage
  if (localPage.products.length > 0 && (await getOfflineCatalog(services.database))) {
    return localPage
  }
  try {
    return await searchRegister(services, query, 0, signal)
  } catch (error) {
    if (!(error instanceof RegisterError)) throw error
    return { ...localPage, hasRegisterFailed: true }
  }
}
