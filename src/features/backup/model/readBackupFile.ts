import type { PickedFile } from '@/shared/ports'
import type { Backup } from './backupData'
import { BackupError } from './backupError'
import { MAX_BACKUP_BYTES } from './backupFormat'
import { parseBackup } from './parseBackup'

/** Rejects only when the file cannot be read. */
export async function readBackupFile(file: PickedFile): Promise<Backup | BackupError> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) return new BackupError('tooLarge')
  try {
    return parseBackup(await file.readText())
  } catch (error) {
    if (error instanceof BackupError) return error
    throw error
  }
}
