import { useTranslation } from 'react-i18next'
import type { SystemSettingsPage } from '@/shared/ports'
import { requestNotificationPermission, useServices } from '@/shared/services'
import { ListCard, ListRow, ScrollContent, SectionHeader, useAction, useToast } from '@/shared/ui'
import { displayTestNotice } from '../model/statusNotices'
import { AlertBanner } from './AlertBanner'
import { useAlertSummary } from './useAlertSummary'

export function AlertSettings() {
  const { t } = useTranslation()
  const { platform, systemUi } = useServices()
  const summary = useAlertSummary()
  const [openSettings] = useAction(
    (page: SystemSettingsPage) => systemUi.openSettings(page),
    t('sync.openSettingsFailed'),
  )
  return (
    <ScrollContent>
      <AlertBanner />
      <ListCard>
        <ListRow
          icon="calendar-clock-outline"
          title={summary}
          detail={t(`sync.alerts.renewal.${platform}`)}
        />
      </ListCard>
      <SectionHeader title={t('sync.alerts.troubleshooting')} />
      <ListCard>
        <TestNotificationRow />
        <ListRow
          icon="bell-cog-outline"
          {...t('sync.alerts.systemSettings', { returnObjects: true })}
          onPress={() => openSettings('notifications')}
        />
        {platform === 'android' && (
          <ListRow
            icon="battery-outline"
            {...t('sync.alerts.battery', { returnObjects: true })}
            onPress={() => openSettings('battery')}
          />
        )}
      </ListCard>
    </ScrollContent>
  )
}

function TestNotificationRow() {
  const { t } = useTranslation()
  const services = useServices()
  const showToast = useToast()
  const [sendTestNotification] = useAction(async () => {
    await requestNotificationPermission(services)
    if ((await services.notifier.getPermission()) !== 'granted') {
      return showToast({ title: t('sync.alerts.test.noPermission'), isError: true })
    }
    await displayTestNotice(services)
    showToast({ title: t('sync.alerts.test.sent') })
  }, t('sync.alerts.test.failed'))

  return (
    <ListRow
      icon="bell-ring-outline"
      title={t('sync.alerts.test.title')}
      detail={t('sync.alerts.test.detail')}
      trailing={null}
      onPress={sendTestNotification}
    />
  )
}
