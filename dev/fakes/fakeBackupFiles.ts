import type { BackupFiles, PickedFile } from '@/shared/ports'

export function toPickedFile(file: File): PickedFile {
  // `File.text` would drop the byte order mark, which the phone keeps.
  const decoder = new TextDecoder('utf-8', { ignoreBOM: true })
  return {
    name: file.name,
    sizeBytes: file.size,
    readText: async () => decoder.decode(await file.arrayBuffer()),
  }
}

export class FakeBackupFiles implements BackupFiles {
  readonly sharedFiles: { fileName: string; content: string }[] = []
  private selectedFile: PickedFile | null = null

  async shareFile(fileName: string, content: string) {
    this.sharedFiles.push({ fileName, content })
  }

  async pickFile() {
    return this.selectedFile
  }

  /** Sets what `pickFile` returns. Until then, the user cancels the picker. */
  selectFile(content: string | Uint8Array<ArrayBuffer>, fileName = 'backup.csv'): void {
    this.selectedFile = toPickedFile(new File([content], fileName))
  }
}
