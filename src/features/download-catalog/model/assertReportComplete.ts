import {
  createCatalogApi,
  getOfflineCatalog,
  insertRefusedReport,
  InvalidReportError,
  listRefusedReports,
  RegisterError,
  type OfflineCatalog,
} from '@/entities/catalog-product'
import type { AppServices } from '@/shared/services'
import { assertNotAborted } from '@/shared/store'

/** The register changes size by about 2% a year. */
const MIN_SIZE_RATIO = 0.95
const MAX_DAILY_CHANGE_RATIO = 0.01

interface ParsedReport extends OfflineCatalog {
  recordCount: number
  hasContentLength: boolean
}

async function isSizeConfirmed(
  services: AppServices,
  { reportDate, productCount, recordCount, hasContentLength }: ParsedReport,
  signal: AbortSignal,
): Promise<boolean> {
  const previousCatalog = await getOfflineCatalog(services.database)
  if (previousCatalog && productCount >= previousCatalog.productCount * MIN_SIZE_RATIO) return true

  const isSizeRepeated = (await listRefusedReports(services.database)).some(
    report =>
      report.reportDate !== reportDate &&
      Math.abs(report.productCount - productCount) <= productCount * MAX_DAILY_CHANGE_RATIO,
  )
  if (isSizeRepeated) return true

  try {
    return recordCount >= (await createCatalogApi(services).countProducts(signal)) * MIN_SIZE_RATIO
  } catch (error) {
    assertNotAborted(signal)
    if (!(error instanceof RegisterError)) throw error
    // The JSON API is undocumented, so a first import must not depend on it.
    return !previousCatalog && hasContentLength
  }
}

/**
 * The parser cannot detect a report that ends between two records. Its size must therefore agree
 * with the previous catalog, with the report of another day, or with the register's own count.
 */
export async function assertReportComplete(
  services: AppServices,
  report: ParsedReport,
  signal: AbortSignal,
): Promise<void> {
  if (report.productCount > 0 && (await isSizeConfirmed(services, report, signal))) return
  await services.database.runTransaction(transaction => insertRefusedReport(transaction, report))
  throw new InvalidReportError(`No other source confirms a productCount of ${report.productCount}`)
}
