import ImageCropPicker from 'react-native-image-crop-picker'
import { launchImageLibrary } from 'react-native-image-picker'
import { createI18n, selectLanguage } from '@/shared/i18n'
import type { PhotoPicker } from '@/shared/ports'
import { catchCancellation } from './catchCancellation'
import { locale } from './device'
import { CROP_DIRECTORIES, resolveStorePath } from './files/directories'
import { clearDirectory, copyFile, deletePath, toFilePath } from './files/fileSystem'
import { logError } from './logError'

const PHOTO_SIZE_PIXELS = 1024
const JPEG_QUALITY = 0.8

function openCropper(uri: string) {
  const { t } = createI18n(selectLanguage(locale))
  return ImageCropPicker.openCropper({
    path: uri,
    mediaType: 'photo',
    // Resizing encodes the image again, which is what removes its location tags.
    width: PHOTO_SIZE_PIXELS,
    height: PHOTO_SIZE_PIXELS,
    compressImageQuality: JPEG_QUALITY,
    cropperToolbarTitle: t('common.cropPhoto'),
    cropperChooseText: t('common.actions.done'),
    cropperCancelText: t('common.actions.cancel'),
  })
}

export const photoPicker: PhotoPicker = {
  // The system picker needs no permission, unlike the crop library's own gallery.
  async pickFromGallery() {
    const { assets, errorCode, errorMessage } = await launchImageLibrary({ mediaType: 'photo' })
    if (errorCode) throw new Error(`launchImageLibrary failed with ${errorCode}: ${errorMessage}`)
    return assets?.[0]?.uri ?? null
  },

  async cropToSquare(temporaryUri, destinationPath) {
    try {
      const image = await catchCancellation(openCropper(temporaryUri), 'E_PICKER_CANCELLED')
      // A move would fail on Android, where the result is on another volume.
      if (image) await copyFile(toFilePath(image.path), resolveStorePath(destinationPath))
      return image !== null
    } finally {
      await Promise.all([
        deletePath(toFilePath(temporaryUri)),
        ...CROP_DIRECTORIES.map(clearDirectory),
      ]).catch(logError)
    }
  },
}
