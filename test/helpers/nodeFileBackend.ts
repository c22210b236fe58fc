import { mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { dirname, join, sep } from 'node:path'
import { pathToFileURL } from 'node:url'
import type { FileBackend } from '../../dev/fakes/fakeFileStore'

/** Uses synchronous calls, so that the order of port calls is the same in every run. */
export function createNodeFileBackend(directory: string): FileBackend {
  function getSize(path: string) {
    const stats = statSync(join(directory, path), { throwIfNoEntry: false })
    return stats?.isFile() ? stats.size : null
  }

  return {
    getUri: path => pathToFileURL(join(directory, path)).href,
    listPaths: () =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter(path => getSize(path) !== null)
        .map(path => path.replaceAll(sep, '/')),
    getSize,
    readFile: async path => new Uint8Array(readFileSync(join(directory, path))),
    async writeFile(path, bytes) {
      mkdirSync(dirname(join(directory, path)), { recursive: true })
      writeFileSync(join(directory, path), bytes)
    },
    deleteFile: async path => rmSync(join(directory, path)),
  }
}
