/** Small enough that parsing one chunk of `readTextChunks` does not hold up the UI. */
export const TEXT_CHUNK_BYTES = 64 * 1024

export interface DownloadProgress {
  receivedBytes: number
  /** Null when the response has no Content-Length. */
  totalBytes: number | null
}

export interface DownloadRequest {
  url: string
  path: string
  headers: Record<string, string>
  maxBytes: number
  /** Longest interval without data, connecting included. */
  idleTimeoutMs: number
  signal?: AbortSignal
  onProgress?: (progress: DownloadProgress) => void
}

export interface DownloadResult {
  sizeBytes: number
  /** Header names are lower case. */
  headers: Record<string, string>
}

type DownloadFailure = 'network' | 'timeout' | 'too-large' | 'http-status' | 'cancelled'

export class DownloadError extends Error {
  override readonly name = 'DownloadError'
  readonly reason: DownloadFailure

  constructor(reason: DownloadFailure, message: string) {
    super(message)
    this.reason = reason
  }
}

export class RedirectError extends DownloadError {
  /** The value of the Location header. */
  readonly location: string

  constructor(location: string) {
    super('http-status', `The response redirects to ${location}`)
    this.location = location
  }
}

export function assertSuccessStatus(status: number, { location }: DownloadResult['headers']): void {
  if (status >= 300 && status <= 399 && location) throw new RedirectError(location)
  if (status < 200 || status > 299) {
    throw new DownloadError('http-status', `status must be 2xx, received ${status}`)
  }
}

/**
 * Files in the app's private data directory. Paths are relative to it, because the iOS container
 * moves on update. Methods that write create parent directories and replace an existing file.
 */
export interface FileStore {
  /** URI for `Image` and `PdfView`. */
  getUri(path: string): string
  /** Null when the file is absent. */
  getFileSize(path: string): Promise<number | null>
  /** Paths of the files directly in `directory`; empty when it is absent. */
  listFiles(directory: string): Promise<string[]>
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>
  /** Decodes the file as UTF-8, and awaits `onChunk` before reading the next chunk. */
  readTextChunks(
    path: string,
    onChunk: (text: string, readBytes: number) => Promise<void>,
  ): Promise<void>
  /**
   * Rejects with `DownloadError`, leaving `path` unchanged, unless a whole 2xx body was written.
   * It follows no redirect: the caller decides from the `RedirectError`.
   */
  downloadFile(request: DownloadRequest): Promise<DownloadResult>
  /** Copies the bytes from `startOffset` to the end of the source. */
  sliceFile(sourcePath: string, destinationPath: string, startOffset: number): Promise<void>
  moveFile(sourcePath: string, destinationPath: string): Promise<void>
  /** Deletes a file, or a directory with its content. Does nothing when it is absent. */
  deletePath(path: string): Promise<void>
  /** Deletes what libraries leave outside the data directory: exports, crops, the HTTP cache. */
  clearCache(): Promise<void>
}
