import {
  createCatalogApi,
  deleteStagedRows,
  hasStagedRows,
  InvalidReportError,
} from '@/entities/catalog-product'
import { isIsoDate } from '@/shared/lib/date'
import { DOWNLOAD_DIRECTORY } from '@/shared/lib/directories'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import { DownloadError } from '@/shared/ports'
import type { AppServices } from '@/shared/services'
import { runTask, type StoreDefinition, type TaskState } from '@/shared/store'
import { importReport } from './importReport'

const REPORT_DIRECTORY = `${DOWNLOAD_DIRECTORY}/report`
const REPORT_PATH = `${REPORT_DIRECTORY}/report.csv`

/** Scales the progress of a response without Content-Length. */
const TYPICAL_REPORT_BYTES = 17_500_000

interface CatalogDownloadProgress {
  phase: 'downloading' | 'importing'
  /** Of the phase, from 0 to 1. */
  fraction: number
}

type CatalogDownloadFailure = 'noAnswer' | 'tooLarge' | 'invalidReport' | 'storage'

export const catalogDownloadStore: StoreDefinition<TaskState<CatalogDownloadProgress>> = {
  initialState: null,
}

/** The file name ends in `stan_na_dzien_20261223.csv`. */
function parseReportDate(contentDisposition = '') {
  const date = /(\d{4})-?(\d\d)-?(\d\d)/.exec(contentDisposition)?.slice(1).join('-')
  return date && isIsoDate(date) ? date : null
}

async function clearStaging({ database }: AppServices, canContinue = () => true) {
  while ((await hasStagedRows(database)) && canContinue()) {
    await database.runTransaction(deleteStagedRows)
  }
}

async function replaceCatalog(
  services: AppServices,
  signal: AbortSignal,
  setProgress: (progress: CatalogDownloadProgress) => void,
) {
  try {
    const { headers, sizeBytes } = await createCatalogApi(services).downloadReport({
      path: REPORT_PATH,
      signal,
      onProgress: ({ receivedBytes, totalBytes }) =>
        setProgress({
          phase: 'downloading',
          fraction: Math.min(receivedBytes / (totalBytes ?? TYPICAL_REPORT_BYTES), 1),
        }),
    })
    await clearStaging(services)
    await importReport(services, {
      path: REPORT_PATH,
      reportDate:
        parseReportDate(headers['content-disposition']) ?? getCurrentTime(services.clock).date,
      hasContentLength: 'content-length' in headers,
      signal,
      onProgress: readBytes => setProgress({ phase: 'importing', fraction: readBytes / sizeBytes }),
    })
    return 'ready' as const
  } finally {
    await services.fileStore.deletePath(REPORT_DIRECTORY).catch(services.logError)
    await clearStaging(services).catch(services.logError)
  }
}

/**
 * Replaces the local catalog with the register's report. Any other outcome than `ready` leaves the
 * previous catalog whole. Resolves null when it is cancelled, or is already running.
 */
export async function downloadCatalog(
  services: AppServices,
): Promise<'ready' | CatalogDownloadFailure | null> {
  try {
    return await runTask<CatalogDownloadProgress, 'ready'>(
      services.stores.getStore(catalogDownloadStore),
      { phase: 'downloading', fraction: 0 },
      (signal, setProgress) => replaceCatalog(services, signal, setProgress),
    )
  } catch (error) {
    if (error instanceof DownloadError) {
      return error.reason === 'too-large' ? 'tooLarge' : 'noAnswer'
    }
    if (error instanceof InvalidReportError) return 'invalidReport'
    services.logError(error)
    return 'storage'
  }
}

/** Resolves once a running download has stopped and removed what it wrote. */
export async function cancelCatalogDownload({ stores }: AppServices): Promise<void> {
  await stores.getStore(catalogDownloadStore).getState()?.cancel()
}

export async function deleteInterruptedImport(services: AppServices): Promise<void> {
  // A download that starts meanwhile takes over the staging tables.
  const isIdle = () => services.stores.getStore(catalogDownloadStore).getState() === null
  await services.fileStore.deletePath(REPORT_DIRECTORY)
  await clearStaging(services, isIdle)
}
