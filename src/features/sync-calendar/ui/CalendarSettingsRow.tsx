import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useStoreState } from '@/shared/services'
import { ListRow } from '@/shared/ui'
import { describeCalendar } from '../model/calendarOptions'
import { calendarStatusStore } from '../model/calendarStatus'

export function CalendarSettingsRow() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { permission, chosenCalendar } = useStoreState(calendarStatusStore)
  const fallbackText =
    permission === 'denied'
      ? t('sync.calendar.problems.noPermission.title')
      : t('sync.calendar.rowHint')
  return (
    <ListRow
      icon="calendar-outline"
      title={t('sync.calendar.title')}
      detail={chosenCalendar ? describeCalendar(chosenCalendar, t) : fallbackText}
      onPress={() => navigation.navigate('CalendarSettings')}
    />
  )
}
