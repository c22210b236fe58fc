import type { PhotoPicker } from '@/shared/ports'
import type { FileBackend } from './fakeFileStore'

/** The start-of-image and end-of-image markers. */
const EMPTY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9)

export class FakePhotoPicker implements PhotoPicker {
  /** The step that the user cancels. */
  cancelledStep: 'pick' | 'crop' | null = null
  private readonly files: FileBackend

  constructor(files: FileBackend) {
    this.files = files
  }

  async pickFromGallery() {
    return this.cancelledStep === 'pick' ? null : 'file:///cache/gallery.jpg'
  }

  async cropToSquare(_temporaryUri: string, destinationPath: string) {
    if (this.cancelledStep === 'crop') return false
    await this.files.writeFile(destinationPath, EMPTY_JPEG)
    return true
  }
}
