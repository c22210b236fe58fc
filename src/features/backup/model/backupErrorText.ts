import type { TFunction } from 'i18next'
import type { BackupError } from './backupError'
import { MAX_BACKUP_MEGABYTES } from './backupFormat'

const MAX_QUOTED_LENGTH = 40

export function describeBackupError({ reason, location }: BackupError, t: TFunction): string {
  const { rowNumber, column, value = '' } = location
  const cause = t(`settings.backup.errors.${reason}`, {
    column,
    value: value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value,
    maxMegabytes: MAX_BACKUP_MEGABYTES,
  })
  return rowNumber ? t('settings.backup.errorAtCell', { rowNumber, column, cause }) : cause
}
