import { del, entries, set } from 'idb-keyval'
import type { FileBackend } from '../fakes/fakeFileStore'

/** Fails to load, as the URI of an absent file does on a phone. */
const ABSENT_FILE_URI = 'data:,'

/** Files in IndexedDB, indexed in memory because `getUri` is synchronous. */
export function createBrowserFileBackend(): FileBackend & { loadFiles(): Promise<void> } {
  const files = new Map<string, { blob: Blob; uri: string }>()

  function removeFromIndex(path: string) {
    URL.revokeObjectURL(files.get(path)?.uri ?? ABSENT_FILE_URI)
    files.delete(path)
  }

  function addToIndex(path: string, blob: Blob) {
    removeFromIndex(path)
    files.set(path, { blob, uri: URL.createObjectURL(blob) })
  }

  return {
    async loadFiles() {
      for (const [path, blob] of await entries<string, Blob>()) addToIndex(path, blob)
    },
    getUri: path => files.get(path)?.uri ?? ABSENT_FILE_URI,
    listPaths: () => [...files.keys()],
    getSize: path => files.get(path)?.blob.size ?? null,
    async readFile(path) {
      const file = files.get(path)
      if (!file) throw new Error(`path must name an existing file, received ${path}`)
      return new Uint8Array(await file.blob.arrayBuffer())
    },
    async writeFile(path, bytes) {
      const blob = new Blob([bytes])
      await set(path, blob)
      addToIndex(path, blob)
    },
    async deleteFile(path) {
      await del(path)
      removeFromIndex(path)
    },
  }
}
