import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useStoreState } from '@/shared/services'
import { ListRow } from '@/shared/ui'
import { alertStatusStore, getAlertProblem } from '../model/alertStatus'
import { useAlertSummary } from './useAlertSummary'

export function AlertSettingsRow() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const problem = useStoreState(alertStatusStore, getAlertProblem)
  const summary = useAlertSummary()
  return (
    <ListRow
      icon={problem ? 'bell-alert-outline' : 'bell-outline'}
      tone={problem ? 'warning' : 'primary'}
      title={t('sync.alerts.title')}
      detail={problem ? t(`sync.alerts.problems.${problem}.title`) : summary}
      onPress={() => navigation.navigate('AlertSettings')}
    />
  )
}
