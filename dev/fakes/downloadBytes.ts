import { debounce } from 'es-toolkit'
import {
  assertSuccessStatus,
  DownloadError,
  type AppDependencies,
  type DownloadRequest,
} from '@/shared/ports'

/** Reads a whole 2xx body within the request's limits, or rejects with `DownloadError`. */
export async function downloadBytes(
  fetch: AppDependencies['fetch'],
  { url, headers, maxBytes, idleTimeoutMs, signal, onProgress }: DownloadRequest,
): Promise<{ bytes: Uint8Array<ArrayBuffer>; headers: Record<string, string> }> {
  const controller = new AbortController()
  const cancelDownload = () =>
    controller.abort(new DownloadError('cancelled', `Download of ${url} was cancelled`))
  const restartIdleTimer = debounce(
    () =>
      controller.abort(new DownloadError('timeout', `No data for ${idleTimeoutMs} ms from ${url}`)),
    idleTimeoutMs,
  )

  function assertWithinLimit(sizeBytes: number) {
    if (sizeBytes <= maxBytes) return
    throw new DownloadError('too-large', `maxBytes is ${maxBytes}, received ${sizeBytes}`)
  }

  if (signal?.aborted) cancelDownload()
  signal?.addEventListener('abort', cancelDownload)
  try {
    restartIdleTimer()
    // A browser hides the status and Location of a redirect, so the preview cannot follow one.
    const response = await fetch(url, {
      headers,
      credentials: 'omit',
      redirect: 'manual',
      signal: controller.signal,
    })
    const responseHeaders = Object.fromEntries(response.headers)
    assertSuccessStatus(response.status, responseHeaders)
    const totalBytes = Number(response.headers.get('content-length')) || null
    assertWithinLimit(totalBytes ?? 0)

    const reader = response.body!.getReader()
    const chunks = []
    let receivedBytes = 0
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      restartIdleTimer()
      receivedBytes += chunk.value.length
      assertWithinLimit(receivedBytes)
      chunks.push(chunk.value)
      onProgress?.({ receivedBytes, totalBytes })
      // In Node, a read that follows an abort during the last chunk never settles.
      controller.signal.throwIfAborted()
    }
    const bytes = new Uint8Array(await new Blob(chunks).arrayBuffer())
    return { bytes, headers: responseHeaders }
  } catch (error) {
    const cause: unknown = controller.signal.reason ?? error
    controller.abort()
    throw cause instanceof DownloadError ? cause : new DownloadError('network', String(cause))
  } finally {
    restartIdleTimer.cancel()
    signal?.removeEventListener('abort', cancelDownload)
  }
}
