import { fromBase64 } from '@exodus/bytes/base64.js'
import BlobUtil from 'react-native-blob-util'
import { TEXT_CHUNK_BYTES, type FileStore } from '@/shared/ports'
import {
  CROP_DIRECTORIES,
  resolveStorePath,
  runWithStagingFile,
  STAGING_DIRECTORY,
  TEMPORARY_DIRECTORY,
} from './directories'
import { downloadFile } from './downloadFile'
import { clearDirectory, deletePath, getFileSize, moveFile, toFileUri } from './fileSystem'
import { createUtf8Decoder } from './utf8Decoder'

const { fs } = BlobUtil

/** Copies a byte range, clamped to the file, to a staging file and passes that to `operation`. */
function runWithSlice<Result>(
  path: string,
  startOffset: number,
  endOffset: number,
  operation: (slicePath: string) => Promise<Result>,
): Promise<Result> {
  return runWithStagingFile(async slicePath => {
    const { size } = await fs.stat(resolveStorePath(path))
    const start = Math.min(startOffset, size)
    const end = Math.min(endOffset, size)
    await fs.slice(resolveStorePath(path), slicePath, start, end)

    // On iOS the library ignores write errors, such as a full disk.
    const sliceSize = await getFileSize(slicePath)
    if (sliceSize !== end - start) {
      throw new Error(`The slice of ${path} must have ${end - start} bytes, has ${sliceSize}`)
    }
    return operation(slicePath)
  })
}

/** The library has no positional read, and its read stream cannot be paused. */
function readBytes(path: string, offset: number, length: number): Promise<Uint8Array> {
  return runWithSlice(path, offset, offset + length, async slicePath =>
    fromBase64(await fs.readFile(slicePath, 'base64')),
  )
}

export const fileStore: FileStore = {
  getUri: path => toFileUri(resolveStorePath(path)),
  getFileSize: path => getFileSize(resolveStorePath(path)),
  deletePath: path => deletePath(resolveStorePath(path)),
  readBytes,
  downloadFile,

  async listFiles(directory) {
    const absolutePath = resolveStorePath(directory)
    const entries = (await fs.isDir(absolutePath)) ? await fs.lstat(absolutePath) : []
    return entries
      .filter(({ type }) => type === 'file')
      .map(({ filename }) => `${directory}/${filename}`)
  },

  async readTextChunks(path, onChunk) {
    const { size } = await fs.stat(resolveStorePath(path))
    const decoder = createUtf8Decoder()
    for (let offset = 0; offset < size; offset += TEXT_CHUNK_BYTES) {
      const bytes = await readBytes(path, offset, TEXT_CHUNK_BYTES)
      const endOffset = offset + bytes.length
      await onChunk(decoder.decode(bytes, { stream: endOffset < size }), endOffset)
    }
  },

  sliceFile: (sourcePath, destinationPath, startOffset) =>
    runWithSlice(sourcePath, startOffset, Infinity, slicePath =>
      moveFile(slicePath, resolveStorePath(destinationPath)),
    ),

  moveFile: (sourcePath, destinationPath) =>
    moveFile(resolveStorePath(sourcePath), resolveStorePath(destinationPath)),

  async clearCache() {
    for (const directory of [STAGING_DIRECTORY, ...CROP_DIRECTORIES, TEMPORARY_DIRECTORY]) {
      await clearDirectory(directory)
    }
  },
}
