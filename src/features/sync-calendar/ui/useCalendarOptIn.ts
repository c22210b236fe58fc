import { useTranslation } from 'react-i18next'
import { useServices, useStoreState } from '@/shared/services'
import { describeCalendar } from '../model/calendarOptions'
import { calendarStatusStore, type CalendarProblem } from '../model/calendarStatus'
import { useCalendarSetup } from './useCalendarSetup'

/** The calendar's part in the reminder editor. No failure here may prevent saving a reminder. */
export function useCalendarOptIn() {
  const { t } = useTranslation()
  const { logError } = useServices()
  const { permission, chosenCalendar } = useStoreState(calendarStatusStore)
  const { prepareCalendar } = useCalendarSetup()

  const findProblem = () =>
    prepareCalendar().catch((error: unknown): CalendarProblem => {
      logError(error)
      return 'failed'
    })

  return {
    detail:
      permission === 'denied'
        ? t('sync.calendar.problems.noPermission.title')
        : chosenCalendar && describeCalendar(chosenCalendar, t),
    confirmOptIn: async () => (await findProblem()) !== 'noCalendar',
    async getSaveWarning() {
      const problem = await findProblem()
      if (problem === 'noPermission') return t('sync.calendar.notificationsOnly')
      return problem && t(`sync.calendar.problems.${problem}.title`)
    },
  }
}
