import { useTranslation } from 'react-i18next'
import {
  requestNotificationPermission,
  useServices,
  useStoreState,
  type AppServices,
} from '@/shared/services'
import { Banner, useAction, type IconName } from '@/shared/ui'
import { alertStatusStore, getAlertProblem, type AlertProblem } from '../model/alertStatus'

const ICONS: Record<AlertProblem, IconName> = {
  undetermined: 'bell-outline',
  denied: 'bell-off-outline',
  failed: 'bell-alert-outline',
  inexact: 'clock-alert-outline',
}

const FIXES: Record<AlertProblem, (services: AppServices) => Promise<void>> = {
  undetermined: requestNotificationPermission,
  denied: ({ systemUi }) => systemUi.openSettings('notifications'),
  failed: services => services.reconcileDevice(),
  inexact: ({ systemUi }) => systemUi.openSettings('exactAlarms'),
}

/** Renders nothing while alerts arrive on time. */
export function AlertBanner() {
  const { t } = useTranslation()
  const services = useServices()
  const problem = useStoreState(alertStatusStore, getAlertProblem)
  const [fixProblem] = useAction(
    (name: AlertProblem) => FIXES[name](services),
    t('sync.openSettingsFailed'),
  )
  if (!problem) return null
  return (
    <Banner
      icon={ICONS[problem]}
      title={t(`sync.alerts.problems.${problem}.title`)}
      message={t(`sync.alerts.problems.${problem}.message`)}
      action={{
        label: t(`sync.alerts.problems.${problem}.action`),
        onPress: () => fixProblem(problem),
      }}
    />
  )
}
