import type { PhotoPicker } from '@/shared/ports'
import type { FileBackend } from '../fakes/fakeFileStore'
import { createCanvasContext } from './canvas'
import { chooseFile } from './chooseFile'

const PHOTO_SIZE_PX = 800

async function cropCenter(uri: string) {
  const image = Object.assign(new Image(), { src: uri })
  await image.decode()
  const side = Math.min(image.width, image.height)
  const [left, top] = [(image.width - side) / 2, (image.height - side) / 2]
  const context = createCanvasContext(PHOTO_SIZE_PX, PHOTO_SIZE_PX)
  context.drawImage(image, left, top, side, side, 0, 0, PHOTO_SIZE_PX, PHOTO_SIZE_PX)
  return context.canvas.convertToBlob({ type: 'image/jpeg' })
}

/** Has no crop screen: it keeps the largest centered square. */
export function createBrowserPhotoPicker(files: FileBackend): PhotoPicker {
  return {
    async pickFromGallery() {
      const file = await chooseFile('image/*')
      return file && URL.createObjectURL(file)
    },
    async cropToSquare(temporaryUri, destinationPath) {
      const photo = await cropCenter(temporaryUri).finally(() => URL.revokeObjectURL(temporaryUri))
      await files.writeFile(destinationPath, new Uint8Array(await photo.arrayBuffer()))
      return true
    },
  }
}
