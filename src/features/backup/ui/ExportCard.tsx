import { useTranslation } from 'react-i18next'
import { useServices } from '@/shared/services'
import { Button, Card, Column, ListRow, Text, useAction, useDialog } from '@/shared/ui'
import type { BackupError } from '../model/backupError'
import { exportBackup } from '../model/exportBackup'
import { describeBackupError } from './describeBackupError'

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
    <Card>
      <Column gap="card">
        <Text role="heading" variant="heading">
          {t('settings.backup.export.title')}
        </Text>
        <Text variant="detail" color="secondary">
          {t('settings.backup.export.message')}
        </Text>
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
      </Column>
    </Card>
  )
}
