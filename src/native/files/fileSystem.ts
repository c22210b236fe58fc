import BlobUtil from 'react-native-blob-util'

// Every path in this module is absolute.

const { fs } = BlobUtil
const FILE_SCHEME = 'file://'

export function toFileUri(path: string): string {
  return FILE_SCHEME + encodeURI(path)
}

/** Libraries return a file URI on one platform and a plain path on the other. */
export function toFilePath(uriOrPath: string): string {
  return uriOrPath.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uriOrPath.slice(FILE_SCHEME.length))
    : uriOrPath
}

export async function getFileSize(path: string): Promise<number | null> {
  return (await fs.exists(path)) ? (await fs.stat(path)).size : null
}

export async function createDirectory(path: string): Promise<void> {
  try {
    await fs.mkdir(path)
  } catch (error) {
    if (!(await fs.isDir(path))) throw error
  }
}

export async function deletePath(path: string): Promise<void> {
  try {
    await fs.unlink(path)
  } catch (error) {
    if (await fs.exists(path)) throw error
  }
}

export async function clearDirectory(path: string): Promise<void> {
  const names = (await fs.isDir(path)) ? await fs.ls(path) : []
  await Promise.all(names.map(name => deletePath(`${path}/${name}`)))
}

/** The library creates no parent directories, and on iOS it does not replace a file. */
export async function prepareDestination(path: string): Promise<void> {
  await createDirectory(path.slice(0, path.lastIndexOf('/')))
  await deletePath(path)
}

export async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  // Rejects for a missing source before the destination is deleted.
  await fs.stat(sourcePath)
  await prepareDestination(destinationPath)
  await fs.mv(sourcePath, destinationPath)
}

export async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
  await prepareDestination(destinationPath)
  await fs.cp(sourcePath, destinationPath)
}
