import { compact } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { useFormatter } from '@/shared/i18n'
import { toZonedTime } from '@/shared/lib/zonedTime'
import { useCurrentTime } from '@/shared/services'
import { Button, ButtonRow, Card, Column, Text } from '@/shared/ui'
import { COUNTED_COLLECTIONS, type Backup } from '../model/backupData'
import type { RestorePreview } from '../model/restoreBackup'

interface RestoreConfirmationProps {
  backup: Backup
  preview: RestorePreview
  onClose: (isConfirmed: boolean) => void
}

export function RestoreConfirmation({ backup, preview, onClose }: RestoreConfirmationProps) {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const { date, time } = toZonedTime(Date.parse(backup.createdAt), useCurrentTime().timeZone)
  const { storedCounts, keptPhotoCount, deletedPhotoCount } = preview
  const hasStoredData = Object.values(storedCounts).some(count => count > 0)
  const consequences = compact([
    t('settings.backup.restore.alsoReplaced'),
    t('settings.backup.restore.noPhotos'),
    keptPhotoCount > 0 && t('settings.backup.restore.keptPhotos'),
    deletedPhotoCount > 0 &&
      t('settings.backup.restore.deletedPhotos', { count: deletedPhotoCount }),
  ])

  return (
    <>
      <Text color="secondary">
        {t('settings.backup.restore.confirmMessage', { date: formatDate(date), time })}
      </Text>
      <Card>
        <Column>
          {COUNTED_COLLECTIONS.map(collection => (
            <Column key={collection} gap="none">
              <Text variant="detailStrong">{t(`settings.backup.collections.${collection}`)}</Text>
              <Text variant="detail" color="secondary">
                {t('settings.backup.restore.counts', {
                  storedCount: storedCounts[collection],
                  restoredCount: backup.data[collection].length,
                })}
              </Text>
            </Column>
          ))}
        </Column>
      </Card>
      <Text variant="detail" color="secondary">
        {consequences.join(' ')}
      </Text>
      <Column>
        <Button
          label={t('settings.backup.restore.confirm')}
          variant={hasStoredData ? 'danger' : 'primary'}
          onPress={() => onClose(true)}
        />
        <ButtonRow>
          <Button
            label={t('common.actions.cancel')}
            variant="text"
            onPress={() => onClose(false)}
          />
        </ButtonRow>
      </Column>
    </>
  )
}
