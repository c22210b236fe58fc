import { compact } from 'es-toolkit'
import { cabinetStore } from '@/entities/cabinet-item'
import {
  activateStagedCatalog,
  archiveProductVersions,
  createReportParser,
  getOfflineCatalog,
  insertStagedGtins,
  insertStagedProducts,
  InvalidReportError,
  stageCachedProducts,
  type CatalogProduct,
} from '@/entities/catalog-product'
import { toIsoDateTime, type IsoDate } from '@/shared/lib/date'
import type { AppServices } from '@/shared/services'
import { assertNotAborted } from '@/shared/store'

/** A write by the user waits for at most one transaction of this many products. */
const BATCH_SIZE = 500

/** Larger, because codes arrive unordered and each transaction rewrites most of their index. */
const GTIN_BATCH_SIZE = 4000

/**
 * The register changes size by a few percent a year. A much smaller report was cut off between two
 * records, which the parser cannot detect.
 */
const MIN_PRODUCT_COUNT_RATIO = 0.9

interface ReportImport {
  path: string
  reportDate: IsoDate
  signal: AbortSignal
  onProgress: (readBytes: number) => void
}

/** Fills the empty staging tables, then makes them the catalog in one transaction. */
export async function importReport(
  { database, fileStore, clock, stores }: AppServices,
  { path, reportDate, signal, onProgress }: ReportImport,
): Promise<void> {
  const startedAt = toIsoDateTime(clock.getTimestamp())
  const parser = createReportParser(startedAt)
  const pendingProducts: CatalogProduct[] = []
  let productCount = 0

  async function stageBatch() {
    const products = pendingProducts.splice(0, BATCH_SIZE)
    productCount += products.length
    await database.runTransaction(transaction => insertStagedProducts(transaction, products))
  }

  await fileStore.readTextChunks(path, async (chunk, readBytes) => {
    assertNotAborted(signal)
    pendingProducts.push(...parser.parseChunk(chunk))
    while (pendingProducts.length >= BATCH_SIZE) await stageBatch()
    onProgress(readBytes)
  })
  pendingProducts.push(...parser.parseRemainder())
  await stageBatch()
  for (let offset = 0; offset < productCount; offset += GTIN_BATCH_SIZE) {
    await database.runTransaction(transaction =>
      insertStagedGtins(transaction, { limit: GTIN_BATCH_SIZE, offset }),
    )
  }

  await database.runTransaction(async transaction => {
    assertNotAborted(signal)
    const previousCount = (await getOfflineCatalog(transaction))?.productCount ?? 1
    const minCount = Math.ceil(previousCount * MIN_PRODUCT_COUNT_RATIO)
    if (productCount < minCount) {
      throw new InvalidReportError(
        `productCount must be at least ${minCount}, received ${productCount}`,
      )
    }
    const { items } = stores.getStore(cabinetStore).getState()
    const linkedIds = compact(items.map(item => item.catalogProductId))
    await archiveProductVersions(transaction, linkedIds)
    await stageCachedProducts(transaction, linkedIds, startedAt)
    await activateStagedCatalog(transaction, { reportDate, productCount })
  })
}
