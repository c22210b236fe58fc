import { useTranslation } from 'react-i18next'
import { useServices } from '@/shared/services'
import { Button, Column, ListRow, useAction, useDialog } from '@/shared/ui'
import type { BackupError } from '../model/backupError'
import { describeBackupError } from '../model/backupErrorText'
import { exportBackup } from '../model/exportBackup'
import { BackupCard } from './BackupCard'

export function ExportCard() {
  const { t } = useTranslation()
  const services = useServices()
  const { confirmAction } = useDialog()
  const confirmUnrestorable = (error: BackupError) =>
    confirmAction({
      title: t('settings.backup.export.unrestorable'),
      message: describeBackupError(error, t),
      confirmLabel: t('settings.backup.export.confirmUnrestorable'),
    })
  const [startExport, isExporting] = useAction(
    () => exportBackup(services, confirmUnrestorable),
    t('settings.backup.export.failed'),
  )

  return (
    <BackupCard kind="export">
      <Column gap="none">
        <ListRow
          icon="image-off-outline"
          tone="secondary"
          {...t('settings.backup.export.photos', { returnObjects: true })}
        />
        <ListRow
          icon="lock-open-variant-outline"
          tone="secondary"
          {...t('settings.backup.export.encryption', { returnObjects: true })}
        />
      </Column>
      <Button
        label={t('settings.backup.export.action')}
        icon="export-variant"
        isLoading={isExporting}
        onPress={startExport}
      />
    </BackupCard>
  )
}
