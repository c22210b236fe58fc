import { toIsoDateTime } from '@/shared/lib/date'
import type { AppDependencies, DownloadRequest, DownloadResult } from '@/shared/ports'
import type { CatalogProduct, DocumentKind } from '../model/catalogProduct'
import { getRegisterTerms } from '../model/searchTerms'
import { downloadFromRegister } from './registerDownload'
import { isVeterinary, LEAFLET_SOURCES } from './registerFields'
import { RegisterError, REQUEST_TIMEOUT_MS, requestJson, runWithTimeout } from './registerRequest'
import {
  applyDetails,
  convertSearchItem,
  DetailsResponseSchema,
  SearchResponseSchema,
} from './registerResponses'

const MEGABYTE = 1024 * 1024
const MAX_DOCUMENT_BYTES = 20 * MEGABYTE
const MAX_REPORT_BYTES = 100 * MEGABYTE

const PAGE_SIZE = 100
/** No name in the register is a part of more names than fit on these pages. */
const MAX_NAME_PAGE_COUNT = 10
/** A larger result means that the register ignored the filter, as it does with any that it does not know. */
const MAX_PRODUCTS_PER_GTIN = 4

type DownloadOptions = Pick<DownloadRequest, 'path' | 'signal' | 'onProgress'>

/** No endpoint returns a product for its id alone, so it is searched for by code or by name. */
interface ProductIdentity {
  id: string
  name: string | null
  gtin: string | null
}

interface ProductPage {
  products: CatalogProduct[]
  hasNextPage: boolean
}

/** Covers human medicines only. Queries reject with `RegisterError`, downloads with `DownloadError`. */
interface CatalogApi {
  /** Candidates by trade name and by substance, without details. Not all of them match `query`. */
  searchByName(query: string, pageIndex: number, signal?: AbortSignal): Promise<ProductPage>
  /** What the register returns for `gtin`. The packs of a product may not include it. */
  getByGtin(gtin: string, signal?: AbortSignal): Promise<CatalogProduct[]>
  /** The current data of `product`; null when it has left the register. */
  getProduct(product: ProductIdentity, signal?: AbortSignal): Promise<CatalogProduct | null>
  getDetails(product: CatalogProduct, signal?: AbortSignal): Promise<CatalogProduct>
  /** The size of the whole register, veterinary products included. */
  countProducts(signal?: AbortSignal): Promise<number>
  /** Null when the register has no such document. The report's own links are sometimes wrong. */
  getDocumentUrl(product: CatalogProduct, kind: DocumentKind): string | null
  downloadLeaflet(url: string, options: DownloadOptions): Promise<DownloadResult>
  downloadReport(options: DownloadOptions): Promise<DownloadResult>
}

export function createCatalogApi({
  registerOrigin,
  fetch,
  fileStore,
  clock,
}: Pick<AppDependencies, 'registerOrigin' | 'fetch' | 'fileStore' | 'clock'>): CatalogApi {
  const baseUrl = `${registerOrigin}/api/rpl/medicinal-products`

  async function requestPage(
    parameter: 'name' | 'commonName' | 'eanGtin',
    value: string,
    pageIndex: number,
    signal: AbortSignal,
  ) {
    const filter = `${parameter}=${encodeURIComponent(value)}&specimenTypeEnum=L`
    const url = `${baseUrl}/search/public?${filter}&page=${pageIndex}&size=${PAGE_SIZE}`
    const page = await requestJson(fetch, url, SearchResponseSchema, signal)
    const fetchedAt = toIsoDateTime(clock.getTimestamp())
    return {
      products: page.content
        .filter(item => !isVeterinary(item.specimenType))
        .map(item => convertSearchItem(item, fetchedAt)),
      hasNextPage: !page.last,
      totalCount: page.totalElements,
    }
  }

  async function requestDetails(product: CatalogProduct, signal: AbortSignal) {
    const url = `${baseUrl}/search/public/details/${product.id}`
    return applyDetails(product, await requestJson(fetch, url, DetailsResponseSchema, signal))
  }

  /** The register stores codes with 13 or 14 digits, and may compare them as text. */
  async function searchByGtin(gtin: string, signal: AbortSignal) {
    for (const digits of new Set([gtin, gtin.padStart(14, '0')])) {
      const { products, totalCount } = await requestPage('eanGtin', digits, 0, signal)
      if (totalCount > MAX_PRODUCTS_PER_GTIN) {
        throw new RegisterError(
          `totalElements must be at most ${MAX_PRODUCTS_PER_GTIN} for eanGtin, received ${totalCount}`,
        )
      }
      if (totalCount > 0) return products
    }
    return []
  }

  async function findSearchResult({ id, name, gtin }: ProductIdentity, signal: AbortSignal) {
    const gtinMatch = gtin && (await searchByGtin(gtin, signal)).find(result => result.id === id)
    if (gtinMatch || !name) return gtinMatch
    for (let pageIndex = 0; pageIndex < MAX_NAME_PAGE_COUNT; pageIndex++) {
      const { products, hasNextPage } = await requestPage('name', name, pageIndex, signal)
      const nameMatch = products.find(result => result.id === id)
      if (nameMatch || !hasNextPage) return nameMatch
    }
    throw new RegisterError(`name search must have at most ${MAX_NAME_PAGE_COUNT} pages`)
  }

  function downloadFile(url: string, maxBytes: number, options: DownloadOptions) {
    return downloadFromRegister(
      { registerOrigin, fileStore },
      {
        ...options,
        url,
        maxBytes,
        headers: { Accept: '*/*' },
        idleTimeoutMs: REQUEST_TIMEOUT_MS,
      },
    )
  }

  return {
    searchByName: (query, pageIndex, parentSignal) =>
      runWithTimeout(parentSignal, async signal => {
        const { name, commonName } = getRegisterTerms(query)
        const pages = await Promise.all([
          requestPage('name', name, pageIndex, signal),
          requestPage('commonName', commonName, pageIndex, signal),
        ])
        return {
          products: pages.flatMap(page => page.products),
          hasNextPage: pages.some(page => page.hasNextPage),
        }
      }),

    getByGtin: (gtin, parentSignal) =>
      runWithTimeout(parentSignal, async signal => {
        const products = await searchByGtin(gtin, signal)
        return Promise.all(products.map(product => requestDetails(product, signal)))
      }),

    getProduct: (product, parentSignal) =>
      runWithTimeout(parentSignal, async signal => {
        const searchResult = await findSearchResult(product, signal)
        return searchResult ? requestDetails(searchResult, signal) : null
      }),

    getDetails: (product, parentSignal) =>
      runWithTimeout(parentSignal, signal => requestDetails(product, signal)),

    countProducts: parentSignal =>
      runWithTimeout(parentSignal, async signal => {
        const url = `${baseUrl}/search/public?page=0&size=1`
        return (await requestJson(fetch, url, SearchResponseSchema, signal)).totalElements
      }),

    getDocumentUrl({ id, leafletKind, hasCharacteristics }, kind) {
      const path =
        kind === 'leaflet'
          ? LEAFLET_SOURCES.find(source => source.kind === leafletKind)?.path
          : hasCharacteristics && 'characteristic'
      return path ? `${baseUrl}/${id}/${path}` : null
    },

    downloadLeaflet: (url, options) => downloadFile(url, MAX_DOCUMENT_BYTES, options),

    downloadReport: options =>
      downloadFile(`${baseUrl}/public-pl-report/get-csv`, MAX_REPORT_BYTES, options),
  }
}
