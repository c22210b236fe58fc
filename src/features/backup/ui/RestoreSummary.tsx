import { compact } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { useFormatter } from '@/shared/i18n'
import { toZonedTime } from '@/shared/lib/zonedTime'
import { useCurrentTime } from '@/shared/services'
import { Banner, Card, Column, Text } from '@/shared/ui'
import { COUNTED_COLLECTIONS, type Backup } from '../model/backupData'
import type { RestorePlan } from '../model/restorePlan'

export function RestoreSummary({ backup, plan }: { backup: Backup; plan: RestorePlan }) {
  const { t } = useTranslation()
  const { formatDate, formatList } = useFormatter()
  const { date, time } = toZonedTime(Date.parse(backup.createdAt), useCurrentTime().timeZone)
  const { data, storedCounts, keptDoseCount, keptPhotoCount, changedReminderTitles } = plan
  const deletedPhotoCount = plan.deletedPhotoPaths.length
  const consequences = compact([
    t('settings.backup.restore.alsoReplaced'),
    keptDoseCount > 0 && t('settings.backup.restore.keptDoses', { count: keptDoseCount }),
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
      {plan.hasStoredData && changedReminderTitles.length > 0 && (
        <Banner
          icon="alert-outline"
          {...t('settings.backup.restore.changedReminders', {
            names: formatList(changedReminderTitles),
            returnObjects: true,
          })}
        />
      )}
      {plan.hasAddedReminders && (
        <Banner
          icon="alert-outline"
          {...t('settings.backup.restore.unknownDoses', { returnObjects: true })}
        />
      )}
      <Card>
        <Column>
          {COUNTED_COLLECTIONS.map(collection => (
            <Column key={collection} gap="none">
              <Text variant="detailStrong">{t(`settings.backup.collections.${collection}`)}</Text>
              <Text variant="detail" color="secondary">
                {t('settings.backup.restore.counts', {
                  storedCount: storedCounts[collection],
                  restoredCount: data[collection].length,
                })}
              </Text>
            </Column>
          ))}
        </Column>
      </Card>
      <Text variant="detail" color="secondary">
        {consequences.join(' ')}
      </Text>
    </>
  )
}
