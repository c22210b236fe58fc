import {
  createCatalogApi,
  findLeafletFile,
  isDeviceOnline,
  loadProduct,
  RegisterError,
  upsertLeafletFile,
  type DocumentKind,
  type ProductReference,
} from '@/entities/catalog-product'
import { toIsoDateTime } from '@/shared/lib/date'
import { DOWNLOAD_DIRECTORY, LEAFLET_DIRECTORY } from '@/shared/lib/directories'
import { createUuid } from '@/shared/lib/uuid'
import { DownloadError, type DownloadRequest, type FileStore } from '@/shared/ports'
import type { AppServices } from '@/shared/services'
import type { StoreDefinition } from '@/shared/store'

const TEMPORARY_DIRECTORY = `${DOWNLOAD_DIRECTORY}/leaflets`

/** Some documents have an XMP block before the PDF header, which viewers refuse. */
const HEADER_SEARCH_BYTES = 8192
const PDF_HEADER_PATTERN = /%PDF-\d/
/** DOC, DOCX and RTF. */
const WORD_SIGNATURES = ['\xD0\xCF\x11\xE0', 'PK\x03\x04', '{\\rtf']

export interface DocumentReference extends ProductReference {
  kind: DocumentKind
}

export type DocumentResult =
  | { status: 'ready'; path: string }
  | { status: 'missing'; isCentrallyAuthorised: boolean }
  | { status: 'unsupported' | 'unknownProduct' }
  | {
      status: 'failed'
      reason: 'offline' | 'noAnswer' | 'notDocument' | 'tooLarge' | 'storage' | 'damaged'
    }

type DownloadOptions = Pick<DownloadRequest, 'signal' | 'onProgress'>

/** Resolves once every `loadDocument` call so far has ended. */
const completionStore: StoreDefinition<Promise<unknown>> = { initialState: Promise.resolve() }

/** Reads the bytes from `start` to `end` as Latin-1. */
async function readText(fileStore: FileStore, path: string, start: number, end: number) {
  return String.fromCharCode(...(await fileStore.readBytes(path, start, end - start)))
}

async function downloadDocument(
  services: AppServices,
  { productId, kind }: DocumentReference,
  url: string,
  options: DownloadOptions,
): Promise<DocumentResult> {
  const { fileStore, database, clock } = services
  const downloadPath = `${TEMPORARY_DIRECTORY}/${createUuid()}`
  const pdfPath = `${downloadPath}.pdf`
  try {
    const { sizeBytes } = await createCatalogApi(services).downloadLeaflet(url, {
      ...options,
      path: downloadPath,
    })
    const searchLength = Math.min(sizeBytes, HEADER_SEARCH_BYTES)
    const prefix = await readText(fileStore, downloadPath, 0, searchLength)
    if (WORD_SIGNATURES.some(signature => prefix.startsWith(signature)))
      return { status: 'unsupported' }
    const headerOffset = prefix.search(PDF_HEADER_PATTERN)
    if (headerOffset === -1) return { status: 'failed', reason: 'notDocument' }

    // A response without Content-Length can end early, and must not replace a readable copy.
    const localPath = `${LEAFLET_DIRECTORY}/${productId}-${kind}.pdf`
    if ((await fileStore.getFileSize(localPath)) !== null) {
      const suffix = await readText(fileStore, downloadPath, sizeBytes - searchLength, sizeBytes)
      if (!suffix.includes('%%EOF')) return { status: 'failed', reason: 'damaged' }
    }

    await fileStore.sliceFile(downloadPath, pdfPath, headerOffset)
    const file = {
      productId,
      kind,
      localPath,
      sizeBytes: sizeBytes - headerOffset,
      downloadedAt: toIsoDateTime(clock.getTimestamp()),
    }
    const saveRow = (isOutdated: 0 | 1) =>
      database.runTransaction(transaction =>
        upsertLeafletFile(transaction, { ...file, isOutdated }),
      )
    // The row comes first: one without a file is downloaded again, while a file would be orphaned.
    await saveRow(1)
    await fileStore.moveFile(pdfPath, localPath)
    await saveRow(0).catch(services.logError)
    return { status: 'ready', path: localPath }
  } finally {
    for (const path of [downloadPath, pdfPath])
      await fileStore.deletePath(path).catch(services.logError)
  }
}

async function fetchDocument(
  services: AppServices,
  reference: DocumentReference,
  options: DownloadOptions,
): Promise<DocumentResult> {
  const product = await loadProduct(services, reference, options.signal)
  if (!product) return { status: 'unknownProduct' }
  const url = createCatalogApi(services).getDocumentUrl(product, reference.kind)
  if (!url) return { status: 'missing', isCentrallyAuthorised: product.procedureType === 'CEN' }
  return downloadDocument(services, reference, url, options)
}

/** An outdated copy is returned whenever the current document cannot be had. */
async function loadDocument(
  services: AppServices,
  reference: DocumentReference,
  options: DownloadOptions,
): Promise<DocumentResult> {
  const file = await findLeafletFile(services.database, reference.productId, reference.kind)
  const sizeBytes = file && (await services.fileStore.getFileSize(file.localPath))
  if (!sizeBytes) return fetchDocument(services, reference, options)
  if ((file.isOutdated || sizeBytes !== file.sizeBytes) && isDeviceOnline(services)) {
    await fetchDocument(services, reference, options).catch((error: unknown) => {
      if (!isConnectionError(error)) services.logError(error)
    })
  }
  return { status: 'ready', path: file.localPath }
}

function isConnectionError(error: unknown): boolean {
  return error instanceof DownloadError || error instanceof RegisterError
}

/** Returns the cached PDF, or downloads it. Never rejects. */
export async function openDocument(
  services: AppServices,
  reference: DocumentReference,
  options: DownloadOptions = {},
): Promise<DocumentResult> {
  const result = loadDocument(services, reference, options)
  services.stores
    .getStore(completionStore)
    .setState(completion => Promise.allSettled([completion, result]), true)
  try {
    return await result
  } catch (error) {
    if (error instanceof DownloadError && error.reason === 'too-large')
      return { status: 'failed', reason: 'tooLarge' }
    if (isConnectionError(error)) {
      return { status: 'failed', reason: isDeviceOnline(services) ? 'noAnswer' : 'offline' }
    }
    services.logError(error)
    return { status: 'failed', reason: 'storage' }
  }
}

/** An aborted download can still write its file and its row until this resolves. */
export async function waitForDocuments({ stores }: AppServices): Promise<void> {
  await stores.getStore(completionStore).getState()
}

/** Deletes a file that the viewer refused, so that the next attempt downloads it again. */
export async function discardDamagedDocument(
  { fileStore, logError }: AppServices,
  path: string,
): Promise<DocumentResult> {
  await fileStore.deletePath(path).catch(logError)
  return { status: 'failed', reason: 'damaged' }
}

export function deletePartialDocuments({ fileStore }: AppServices): Promise<void> {
  return fileStore.deletePath(TEMPORARY_DIRECTORY)
}
