import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSettings } from '@/entities/settings'
import { useServices, useStoreState } from '@/shared/services'
import {
  Banner,
  Button,
  EmptyState,
  ListCard,
  RadioRow,
  ScrollContent,
  SectionHeader,
  Text,
  useAction,
} from '@/shared/ui'
import { chooseCalendar, findWritableCalendar } from '../model/calendarChoice'
import { listCalendarOptions } from '../model/calendarOptions'
import { calendarStatusStore } from '../model/calendarStatus'
import { LeftoverEventsBanner } from './LeftoverEventsBanner'
import { useCalendarSetup } from './useCalendarSetup'

export function CalendarSettings() {
  const { t } = useTranslation()
  const { permission } = useStoreState(calendarStatusStore)
  const [grantAccess] = useAction(useCalendarSetup().grantAccess, t('sync.openSettingsFailed'))
  return (
    <ScrollContent>
      <LeftoverEventsBanner />
      {permission === 'granted' ? (
        <CalendarList />
      ) : (
        <EmptyState icon="calendar-outline" {...t('sync.calendar.access', { returnObjects: true })}>
          <Button label={t('sync.calendar.problems.noPermission.action')} onPress={grantAccess} />
        </EmptyState>
      )}
    </ScrollContent>
  )
}

function CalendarList() {
  const { t } = useTranslation()
  const services = useServices()
  const { calendarId } = useSettings()
  const { calendars } = useStoreState(calendarStatusStore)
  const [selectCalendar] = useAction((id: string | null) => chooseCalendar(services, id))
  const options = listCalendarOptions(calendars, services.platform, t)

  if (options.length === 0) {
    const texts = t('sync.calendar.noCalendars', { returnObjects: true })
    return <EmptyState icon="calendar-remove-outline" {...texts} />
  }
  return (
    <>
      {calendarId !== null && !findWritableCalendar(calendars, calendarId) && (
        <Banner
          icon="calendar-alert"
          {...t('sync.calendar.unavailable', { returnObjects: true })}
        />
      )}
      <SectionHeader title={t('sync.calendar.choose')} />
      <View role="radiogroup" aria-label={t('sync.calendar.choose')}>
        <ListCard>
          {options.map(({ value, ...option }) => (
            <RadioRow
              key={value}
              {...option}
              isSelected={value === calendarId}
              onPress={() => selectCalendar(value)}
            />
          ))}
        </ListCard>
      </View>
      <Text variant="detail" color="secondary">
        {t('sync.calendar.note')}
      </Text>
    </>
  )
}
