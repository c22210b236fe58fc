import { delay, mapKeys } from 'es-toolkit'
import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util'
import {
  assertSuccessStatus,
  DownloadError,
  type DownloadRequest,
  type DownloadResult,
} from '@/shared/ports'
import { CONSTANT_HEADERS } from '../http'
import { resolveStorePath, runWithStagingFile } from './directories'
import { getFileSize, moveFile } from './fileSystem'

const POLL_INTERVAL_MS = 200

type DownloadTask = StatefulPromise<FetchBlobResponse>

/**
 * Enforces the limits by polling the file. The library has no size limit, has no read timeout on
 * Android, and reports 0 received bytes for a response without Content-Length.
 */
async function monitorDownload(task: DownloadTask, stagingPath: string, request: DownloadRequest) {
  const { maxBytes, idleTimeoutMs, signal, onProgress } = request
  let totalBytes: number | null = null
  let previousBytes = 0
  // Counted in polls, so that the time for which the app is suspended is not idle time.
  let idleMs = 0

  task.progress({ interval: POLL_INTERVAL_MS }, (_receivedBytes, contentLength) => {
    if (contentLength > 0) totalBytes = contentLength
  })
  const completion = task.catch((error: Error) => {
    throw new DownloadError('network', error.message)
  })

  for (;;) {
    const response = await Promise.race([completion, delay(POLL_INTERVAL_MS)])
    if (signal?.aborted) throw new DownloadError('cancelled', 'signal was aborted')

    const receivedBytes = (await getFileSize(stagingPath)) ?? 0
    if (Math.max(receivedBytes, totalBytes ?? 0) > maxBytes) {
      throw new DownloadError('too-large', `The body exceeds maxBytes of ${maxBytes}`)
    }
    onProgress?.({ receivedBytes, totalBytes })
    if (response) return { ...response.info(), receivedBytes, totalBytes }

    idleMs = receivedBytes > previousBytes ? 0 : idleMs + POLL_INTERVAL_MS
    previousBytes = receivedBytes
    if (idleMs >= idleTimeoutMs) {
      throw new DownloadError('timeout', `No data within idleTimeoutMs of ${idleTimeoutMs}`)
    }
  }
}

export function downloadFile(request: DownloadRequest): Promise<DownloadResult> {
  return runWithStagingFile(async stagingPath => {
    const client = BlobUtil.config({ path: stagingPath, followRedirect: false })
    const task = client.fetch('GET', request.url, { ...request.headers, ...CONSTANT_HEADERS })
    const result = await monitorDownload(task, stagingPath, request).catch((error: unknown) => {
      task.cancel()
      throw error
    })

    const { status, receivedBytes, totalBytes } = result
    const headers = mapKeys<Record<string, string>, string>(result.headers ?? {}, (_value, name) =>
      name.toLowerCase(),
    )
    assertSuccessStatus(status, headers)
    if (receivedBytes < (totalBytes ?? 0)) {
      throw new DownloadError('network', `Wrote ${receivedBytes} of ${totalBytes} bytes`)
    }
    await moveFile(stagingPath, resolveStorePath(request.path))
    return { sizeBytes: receivedBytes, headers }
  })
}
