import fs from 'node:fs'
import path from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'
import { DIRECTORIES, writeSandboxFile } from './fileSystem'
import { isAndroid, phone } from './phone'

function createCodedError(code) {
  return Object.assign(new Error(code), { code })
}

function createFileUri(filePath, content) {
  return pathToFileURL(writeSandboxFile(filePath, content)).href
}

export const ImagePicker = {
  launchImageLibrary(_options, callback) {
    if (phone.device.photoPicker.cancelledStep === 'pick') return callback({ didCancel: true })
    callback({ assets: [{ uri: createFileUri(`${DIRECTORIES.temporary}/my pack.jpg`, 'photo') }] })
  },
}

export const RNCImageCropPicker = {
  openCropper: jest.fn(async ({ path: uri }) => {
    if (!fs.existsSync(fileURLToPath(uri))) throw createCodedError('E_CROPPER_IMAGE_NOT_FOUND')
    if (phone.device.photoPicker.cancelledStep === 'crop') {
      throw createCodedError('E_PICKER_CANCELLED')
    }
    const cropPath = `${DIRECTORIES.temporary}/react-native-image-crop-picker/crop.jpg`
    writeSandboxFile(cropPath, 'crop')
    if (!isAndroid) return { path: cropPath }
    writeSandboxFile(`${DIRECTORIES.pictures}/resized.jpg`, 'crop')
    return { path: createFileUri(`${DIRECTORIES.pictures}/compressed.jpg`, 'crop') }
  }),
}

export const RNDocumentPicker = {
  async pick() {
    const document = phone.pickedDocument
    if (!document) throw createCodedError('OPERATION_CANCELED')
    const { name, bytes, size = bytes.length } = document
    document.uri = isAndroid
      ? `content://documents/${encodeURIComponent(`primary:${name}`)}`
      : createFileUri(`${DIRECTORIES.temporary}/app.doseshelf-Inbox/${name}`, bytes)
    return [{ uri: document.uri, name, size, type: 'text/csv' }]
  },
}

export const RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  // Reports that the user dismissed the sheet, which the library by default turns into an error.
  async open({ url, urls }) {
    const filePath = fileURLToPath(isAndroid ? url : urls[0])
    if (!filePath.startsWith(DIRECTORIES.temporary)) throw new Error(`Cannot share ${filePath}`)
    const content = fs.readFileSync(filePath, 'utf8')
    phone.sharedFiles.push({ fileName: path.basename(filePath), content })
    return { success: false, message: 'CANCELED' }
  },
}
