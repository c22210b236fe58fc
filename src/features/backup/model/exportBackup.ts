import { utf8fromStringLoose } from '@exodus/bytes/utf8.js'
import { toIsoDateTime } from '@/shared/lib/date'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import type { AppServices } from '@/shared/services'
import { loadBackupData } from '../api/backupRepository'
import { BackupError } from './backupError'
import { readBackupFile } from './readBackupFile'
import { serializeBackup } from './serializeBackup'

/**
 * Reads the file back before sharing it. If a restore would refuse it, it is shared only when
 * `confirmUnrestorable` resolves true.
 */
export async function exportBackup(
  { database, clock, i18n, backupFiles }: AppServices,
  confirmUnrestorable: (error: BackupError) => Promise<boolean>,
): Promise<void> {
  const now = getCurrentTime(clock)
  const data = await database.runTransaction(loadBackupData)
  // Excel splits columns at the list separator of its locale.
  const delimiter = i18n.language === 'pl' ? ';' : ','
  const content = serializeBackup({ createdAt: toIsoDateTime(now.timestamp), data }, delimiter)

  const name = `doseshelf-backup-${now.date}.csv`
  const sizeBytes = utf8fromStringLoose(content).length
  const result = await readBackupFile({ name, sizeBytes, readText: async () => content })
  if (result instanceof BackupError && !(await confirmUnrestorable(result))) return
  await backupFiles.shareFile(name, content)
}
