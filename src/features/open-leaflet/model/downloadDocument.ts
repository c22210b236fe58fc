import { createCatalogApi, upsertLeafletFile } from '@/entities/catalog-product'
import { toIsoDateTime } from '@/shared/lib/date'
import { DOWNLOAD_DIRECTORY, LEAFLET_DIRECTORY } from '@/shared/lib/directories'
import { createUuid } from '@/shared/lib/uuid'
import type { FileStore } from '@/shared/ports'
import type { AppServices } from '@/shared/services'
import type { DocumentReference, DocumentResult, DownloadOptions } from './document'

const TEMPORARY_DIRECTORY = `${DOWNLOAD_DIRECTORY}/leaflets`

/** Some documents have an XMP block before the PDF header, which viewers refuse. */
const HEADER_SEARCH_BYTES = 8192
const PDF_HEADER_PATTERN = /%PDF-\d/
/** DOC, DOCX and RTF. */
const WORD_SIGNATURES = ['\xD0\xCF\x11\xE0', 'PK\x03\x04', '{\\rtf']

/** Reads the bytes from `start` to `end` as Latin-1. */
async function readText(fileStore: FileStore, path: string, start: number, end: number) {
  return String.fromCharCode(...(await fileStore.readBytes(path, start, end - start)))
}

/** Stores the document only when it is a PDF. */
export async function downloadDocument(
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
    if (WORD_SIGNATURES.some(signature => prefix.startsWith(signature))) {
      return { status: 'unsupported' }
    }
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
    for (const path of [downloadPath, pdfPath]) {
      await fileStore.deletePath(path).catch(services.logError)
    }
  }
}

export function deletePartialDocuments({ fileStore }: AppServices): Promise<void> {
  return fileStore.deletePath(TEMPORARY_DIRECTORY)
}
