import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSettings } from '@/entities/settings'
import { useFormatter } from '@/shared/i18n'
import { ListRow } from '@/shared/ui'

export function ExpirySettingsRow() {
  const { t } = useTranslation()
  const { formatList } = useFormatter()
  const navigation = useNavigation()
  const { expiryRules, notifyTime } = useSettings()

  function getDetail() {
    const dayCounts = expiryRules.filter(rule => rule.enabled).map(rule => rule.daysBefore)
    const [largestDayCount] = dayCounts
    if (largestDayCount === undefined) return t('settings.expiry.off')
    if (largestDayCount === 0) return t('settings.expiry.onExpiryDate')
    return t('settings.expiry.summary', {
      count: dayCounts.at(-1)!,
      days: formatList(dayCounts.map(String)),
      time: notifyTime,
    })
  }

  return (
    <ListRow
      icon="clock-alert-outline"
      title={t('settings.expiry.title')}
      detail={getDetail()}
      onPress={() => navigation.navigate('ExpirySettings')}
    />
  )
}
