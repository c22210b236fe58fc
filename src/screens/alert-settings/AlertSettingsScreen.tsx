import { useTranslation } from 'react-i18next'
import { AlertSettings } from '@/features/sync-notifications'
import { StackLayout } from '@/shared/ui'

export function AlertSettingsScreen() {
  const { t } = useTranslation()
  return (
    <StackLayout title={t('sync.alerts.title')}>
      <AlertSettings />
    </StackLayout>
  )
}
