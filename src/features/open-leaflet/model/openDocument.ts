import {
  createCatalogApi,
  findLeafletFile,
  isDeviceOnline,
  loadProduct,
  RegisterError,
} from '@/entities/catalog-product'
import { DownloadError } from '@/shared/ports'
import type { AppServices } from '@/shared/services'
import type { StoreDefinition } from '@/shared/store'
import type { DocumentReference, DocumentResult, DownloadOptions } from './document'
import { downloadDocument } from './downloadDocument'

/** Resolves once every `loadDocument` call so far has ended. */
const completionStore: StoreDefinition<Promise<unknown>> = { initialState: Promise.resolve() }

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

/** An outdated copy is returned whenever the current document cannot be downloaded. */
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
    if (error instanceof DownloadError && error.reason === 'too-large') {
      return { status: 'failed', reason: 'tooLarge' }
    }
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
