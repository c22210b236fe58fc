import { compact } from 'es-toolkit'
import { cabinetStore } from '@/entities/cabinet-item'
import {
  activateStagedCatalog,
  archiveProductVersions,
  createReportParser,
  insertStagedGtins,
  insertStagedProducts,
  stageCachedProducts,
  type CatalogProduct,
} from '@/entities/catalog-product'
import { toIsoDateTime, type IsoDate } from '@/shared/lib/date'
import type { AppServices } from '@/shared/services'
import { assertNotAborted } from '@/shared/store'
import { assertReportComplete } from './assertReportComplete'

/** A write by the user waits for at most one transaction of this many products. */
const BATCH_SIZE = 500

/** Larger, because codes arrive unordered and each transaction rewrites most of their index. */
const GTIN_BATCH_SIZE = 4000

interface ReportImport {
  path: string
  reportDate: IsoDate
  hasContentLength: boolean
  signal: AbortSignal
  onProgress: (readBytes: number) => void
}

/** Fills the empty staging tables, then makes them the catalog in one transaction. */
export async function importReport(
  services: AppServices,
  { path, reportDate, hasContentLength, signal, onProgress }: ReportImport,
): Promise<void> {
  const { database, fileStore, clock, stores } = services
  const startedAt = toIsoDateTime(clock.getTimestamp())
  const parser = createReportParser(reportDate)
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
  const recordCount = parser.getRecordCount()
  await assertReportComplete(
    services,
    { reportDate, productCount, recordCount, hasContentLength },
    signal,
  )
  for (let offset = 0; offset < productCount; offset += GTIN_BATCH_SIZE) {
    await database.runTransaction(transaction =>
      insertStagedGtins(transaction, { limit: GTIN_BATCH_SIZE, offset }),
    )
  }

  await database.runTransaction(async transaction => {
    assertNotAborted(signal)
    const { items } = stores.getStore(cabinetStore).getState()
    const linkedIds = compact(items.map(item => item.catalogProductId))
    await archiveProductVersions(transaction, linkedIds)
    await stageCachedProducts(transaction, linkedIds, startedAt)
    await activateStagedCatalog(transaction, { reportDate, productCount })
  })
}
