import { fromBase64 } from '@exodus/bytes/base64.js'
import { errorCodes, pick } from '@react-native-documents/picker'
import { Platform } from 'react-native'
import { readFile, writeFile } from 'react-native-fs'
import Share from 'react-native-share'
import type { BackupFiles } from '@/shared/ports'
import { catchCancellation } from './catchCancellation'
import { TEMPORARY_DIRECTORY } from './files/directories'
import { prepareDestination, toFilePath, toFileUri } from './files/fileSystem'
import { createUtf8Decoder } from './files/utf8Decoder'

/** Android returns a content URI, which must stay percent-encoded. */
async function readPickedBytes(uri: string): Promise<Uint8Array> {
  return fromBase64(await readFile(Platform.OS === 'ios' ? toFilePath(uri) : uri, 'base64'))
}

export const backupFiles: BackupFiles = {
  // `clearCache` deletes the file later: Android resolves before the target has read it.
  async shareFile(fileName, content) {
    const path = `${TEMPORARY_DIRECTORY}/${fileName}`
    await prepareDestination(path)
    await writeFile(path, content, 'utf8')
    await Share.open({ url: toFileUri(path), type: 'text/csv', failOnCancel: false })
  },

  // No type filter: mail and storage providers report CSV files under many MIME types.
  async pickFile() {
    const files = await catchCancellation(pick(), errorCodes.OPERATION_CANCELED)
    if (!files) return null
    const [{ uri, name, size }] = files
    return {
      name: name ?? '',
      sizeBytes: size ?? (await readPickedBytes(uri)).length,
      readText: async () => createUtf8Decoder().decode(await readPickedBytes(uri)),
    }
  },
}
