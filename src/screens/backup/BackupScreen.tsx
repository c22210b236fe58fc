import { useTranslation } from 'react-i18next'
import { ExportCard, RestoreCard } from '@/features/backup'
import { ScrollContent, StackLayout } from '@/shared/ui'

export function BackupScreen() {
  const { t } = useTranslation()
  return (
    <StackLayout title={t('settings.backup.title')}>
      <ScrollContent gap="card">
        <ExportCard />
        <RestoreCard />
      </ScrollContent>
    </StackLayout>
  )
}
