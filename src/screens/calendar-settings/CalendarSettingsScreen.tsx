import { useTranslation } from 'react-i18next'
import { CalendarSettings } from '@/features/sync-calendar'
import { StackLayout } from '@/shared/ui'

export function CalendarSettingsScreen() {
  const { t } = useTranslation()
  return (
    <StackLayout title={t('sync.calendar.title')}>
      <CalendarSettings />
    </StackLayout>
  )
}
