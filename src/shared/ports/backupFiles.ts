export interface PickedFile {
  name: string
  sizeBytes: number
  /** Decodes the file as UTF-8. Each invalid byte sequence becomes U+FFFD. */
  readText(): Promise<string>
}

export interface BackupFiles {
  /** Offers `content` as a UTF-8 CSV file in the share sheet. Cancelling is not an error. */
  shareFile(fileName: string, content: string): Promise<void>
  /** Null when the user cancels. */
  pickFile(): Promise<PickedFile | null>
}
