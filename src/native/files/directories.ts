import { compact, trimEnd } from 'es-toolkit'
import { Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'
import { TemporaryDirectoryPath } from 'react-native-fs'
import { createUuid } from '@/shared/lib/uuid'
import { createDirectory, deletePath } from './fileSystem'

const { dirs } = BlobUtil.fs

/** Relative to the documents directory, which is also where nitro-sqlite resolves `location`. */
export const DATA_DIRECTORY_NAME = 'data'

const DATA_DIRECTORY = `${dirs.DocumentDir}/${DATA_DIRECTORY_NAME}`

/** Holds incomplete files. It is inside the data directory so that a move is a rename. */
export const STAGING_DIRECTORY = `${DATA_DIRECTORY}/staging`

/** The camera and the pickers write here, and the share sheet can read from here. */
export const TEMPORARY_DIRECTORY = trimEnd(TemporaryDirectoryPath, '/')

/** On Android the cropper also writes to the app's directory on external storage. */
export const CROP_DIRECTORIES = compact([
  `${TEMPORARY_DIRECTORY}/react-native-image-crop-picker`,
  Platform.OS === 'android' && dirs.PictureDir,
])

/** Converts a `FileStore` path to an absolute path. */
export function resolveStorePath(path: string): string {
  return `${DATA_DIRECTORY}/files/${path}`
}

/** Android's backup exclusion is declared in the manifest. */
export async function prepareDataDirectory(): Promise<void> {
  await createDirectory(DATA_DIRECTORY)
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(DATA_DIRECTORY)
}

/** Passes a unique path to `operation`, and deletes whatever it leaves there. */
export async function runWithStagingFile<Result>(
  operation: (stagingPath: string) => Promise<Result>,
): Promise<Result> {
  const stagingPath = `${STAGING_DIRECTORY}/${createUuid()}`
  await createDirectory(STAGING_DIRECTORY)
  return operation(stagingPath).finally(() => deletePath(stagingPath))
}
