import {
  TEXT_CHUNK_BYTES,
  type AppDependencies,
  type DownloadRequest,
  type FileStore,
} from '@/shared/ports'
import { downloadBytes } from './downloadBytes'

/** Whole files by relative path: a directory in Node, IndexedDB in the browser. */
export interface FileBackend {
  getUri(path: string): string
  /** Every file, at any depth. */
  listPaths(): string[]
  getSize(path: string): number | null
  /** Rejects when the file is absent. */
  readFile(path: string): Promise<Uint8Array<ArrayBuffer>>
  writeFile(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>
  deleteFile(path: string): Promise<void>
}

export class FakeFileStore implements FileStore {
  cacheClearCount = 0
  private readonly backend: FileBackend
  private readonly fetch: AppDependencies['fetch']

  constructor(backend: FileBackend, fetch: AppDependencies['fetch']) {
    this.backend = backend
    this.fetch = fetch
  }

  getUri(path: string) {
    return this.backend.getUri(path)
  }

  async getFileSize(path: string) {
    return this.backend.getSize(path)
  }

  async listFiles(directory: string) {
    return this.backend
      .listPaths()
      .filter(path => path.split('/').slice(0, -1).join('/') === directory)
  }

  async readBytes(path: string, offset: number, length: number) {
    return (await this.backend.readFile(path)).slice(offset, offset + length)
  }

  async readTextChunks(path: string, onChunk: (text: string, readBytes: number) => Promise<void>) {
    const bytes = await this.backend.readFile(path)
    const decoder = new TextDecoder('utf-8', { ignoreBOM: true })
    for (let offset = 0; offset < bytes.length; offset += TEXT_CHUNK_BYTES) {
      const endOffset = Math.min(offset + TEXT_CHUNK_BYTES, bytes.length)
      const stream = endOffset < bytes.length
      await onChunk(decoder.decode(bytes.subarray(offset, endOffset), { stream }), endOffset)
    }
  }

  async downloadFile(request: DownloadRequest) {
    const { bytes, headers } = await downloadBytes(this.fetch, request)
    await this.backend.writeFile(request.path, bytes)
    return { sizeBytes: bytes.length, headers }
  }

  async sliceFile(sourcePath: string, destinationPath: string, startOffset: number) {
    const bytes = await this.backend.readFile(sourcePath)
    await this.backend.writeFile(destinationPath, bytes.subarray(startOffset))
  }

  async moveFile(sourcePath: string, destinationPath: string) {
    await this.sliceFile(sourcePath, destinationPath, 0)
    await this.backend.deleteFile(sourcePath)
  }

  async deletePath(path: string) {
    const filePaths = this.backend
      .listPaths()
      .filter(filePath => `${filePath}/`.startsWith(`${path}/`))
    await Promise.all(filePaths.map(filePath => this.backend.deleteFile(filePath)))
  }

  /** No fake writes outside the data directory, so there is only the call to record. */
  async clearCache() {
    this.cacheClearCount += 1
  }
}
