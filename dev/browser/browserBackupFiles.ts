import type { BackupFiles } from '@/shared/ports'
import { toPickedFile } from '../fakes/fakeBackupFiles'
import { chooseFile } from './chooseFile'

export const browserBackupFiles: BackupFiles = {
  async shareFile(fileName, content) {
    const href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }))
    Object.assign(document.createElement('a'), { href, download: fileName }).click()
    URL.revokeObjectURL(href)
  },
  async pickFile() {
    const file = await chooseFile('.csv,text/*')
    return file && toPickedFile(file)
  },
}
