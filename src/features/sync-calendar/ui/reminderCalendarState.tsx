import { useTranslation } from 'react-i18next'
import { findNextOccurrence, type DoseReminder } from '@/entities/dose-reminder'
import { useCurrentTime, useServices, useStoreState } from '@/shared/services'
import { Button, ListRow, Text, useAction } from '@/shared/ui'
import { enableCalendar, restoreDeletedEvents } from '../model/calendarActions'
import { describeCalendar } from '../model/calendarOptions'
import { calendarStatusStore } from '../model/calendarStatus'
import { useCalendarSetup } from './useCalendarSetup'

interface ReminderProps {
  reminder: DoseReminder
}

/** Null while the reminder has no dose to come, or has not been reconciled yet. */
function useCalendarState(reminder: DoseReminder) {
  const now = useCurrentTime()
  const status = useStoreState(
    calendarStatusStore,
    state => state.statusesByReminderId[reminder.id],
  )
  if (!findNextOccurrence(reminder, now)) return null
  if (!reminder.useCalendar) return 'disabled'
  return status ? (status.problem ?? 'synced') : null
}

/** The reminder's calendar state, with the one action that puts its doses in the calendar. */
export function CalendarStatusRow({ reminder }: ReminderProps) {
  const { t } = useTranslation()
  const services = useServices()
  const state = useCalendarState(reminder)
  const { chosenCalendar } = useStoreState(calendarStatusStore)
  const { prepareCalendar, grantAccess } = useCalendarSetup()
  const fixes = {
    async disabled() {
      if ((await prepareCalendar()) !== 'noCalendar') await enableCalendar(services, reminder.id)
    },
    noPermission: grantAccess,
    noCalendar: prepareCalendar,
    userDeleted: () => restoreDeletedEvents(services, reminder.id),
    failed: () => services.reconcileDevice(),
  }
  const [fixProblem, isFixing] = useAction(
    (problem: keyof typeof fixes) => fixes[problem](),
    t('sync.calendar.problems.failed.title'),
  )

  if (state === null) return null
  if (state === 'synced') {
    return (
      <ListRow
        icon="calendar-check-outline"
        title={t('sync.calendar.synced')}
        detail={chosenCalendar && describeCalendar(chosenCalendar, t)}
      />
    )
  }
  return (
    <ListRow
      icon={state === 'disabled' ? 'calendar-blank-outline' : 'calendar-alert'}
      tone={state === 'disabled' ? 'secondary' : 'warning'}
      title={t(`sync.calendar.problems.${state}.title`)}
      detail={t(`sync.calendar.problems.${state}.detail`)}
      trailing={
        <Button
          label={t(`sync.calendar.problems.${state}.action`)}
          variant="text"
          isLoading={isFixing}
          onPress={() => fixProblem(state)}
        />
      }
    />
  )
}

/** One line for a list row. Renders nothing unless the user has something to fix. */
export function CalendarWarning({ reminder }: ReminderProps) {
  const { t } = useTranslation()
  const state = useCalendarState(reminder)
  if (state === null || state === 'disabled' || state === 'synced') return null
  return (
    <Text variant="detail" color="warning">
      {t(`sync.calendar.problems.${state}.title`)}
    </Text>
  )
}
