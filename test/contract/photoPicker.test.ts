import { getAdapters, IMPLEMENTATIONS } from './implementations'
import { listSandboxFiles } from './nativeModules/fileSystem'
import { phone } from './nativeModules/phone'
import { RNCImageCropPicker } from './nativeModules/pickers'

const PHOTO_PATH = 'photos/1.jpg'

async function pickAndCrop({ photoPicker }) {
  return photoPicker.cropToSquare(await photoPicker.pickFromGallery(), PHOTO_PATH)
}

describe.each(IMPLEMENTATIONS)('PhotoPicker $name', ({ getPorts }) => {
  test('cropToSquare writes to destinationPath, also over an existing photo', async () => {
    expect(await pickAndCrop(getPorts())).toBe(true)
    expect(await pickAndCrop(getPorts())).toBe(true)

    expect(await getPorts().fileStore.listFiles('photos')).toEqual([PHOTO_PATH])
  })

  test('pickFromGallery returns null when the user cancels', async () => {
    phone.device.photoPicker.cancelledStep = 'pick'

    expect(await getPorts().photoPicker.pickFromGallery()).toBeNull()
  })

  test('cropToSquare returns false and leaves no file when the user cancels', async () => {
    phone.device.photoPicker.cancelledStep = 'crop'

    expect(await pickAndCrop(getPorts())).toBe(false)
    expect(await getPorts().fileStore.getFileSize(PHOTO_PATH)).toBeNull()
    expect(listSandboxFiles()).toEqual([])
  })
})

describe('the PhotoPicker adapter', () => {
  test('leaves no copy of the photo outside the data directory', async () => {
    await pickAndCrop(getAdapters())

    expect(listSandboxFiles()).toEqual([`documents/data/files/${PHOTO_PATH}`])
  })

  test('deletes the temporary image when the cropper fails', async () => {
    const error = Object.assign(new Error('Permission missing'), {
      code: 'E_NO_LIBRARY_PERMISSION',
    })
    RNCImageCropPicker.openCropper.mockRejectedValueOnce(error)

    await expect(pickAndCrop(getAdapters())).rejects.toBe(error)
    expect(listSandboxFiles()).toEqual([])
  })

  test("requests a resized square, with buttons in the phone's language", async () => {
    await phone.device.setLanguage('pl')
    await pickAndCrop(getAdapters())

    expect(RNCImageCropPicker.openCropper).toHaveBeenLastCalledWith(
      expect.objectContaining({ width: 1024, height: 1024, cropperCancelText: 'Anuluj' }),
    )
  })
})
