import { useTranslation } from 'react-i18next'
import { useSettings } from '@/entities/settings'
import { useServices } from '@/shared/services'
import { useDialog, usePickers } from '@/shared/ui'
import { chooseCalendar, findWritableCalendar } from '../model/calendarChoice'
import { listCalendarOptions } from '../model/calendarOptions'
import type { CalendarProblem } from '../model/calendarStatus'

export function useCalendarSetup() {
  const { t } = useTranslation()
  const services = useServices()
  const { calendarId } = useSettings()
  const { pickOption } = usePickers()
  const { showNotice } = useDialog()
  const { calendar, platform, systemUi } = services

  async function requestAccess(): Promise<boolean> {
    if ((await calendar.getPermission()) === 'undetermined') {
      await calendar.requestPermission()
      await services.reconcileDevice()
    }
    return (await calendar.getPermission()) === 'granted'
  }

  async function ensureCalendarChosen(): Promise<boolean> {
    if (platform === 'android' && calendarId === null) return true
    const calendars = await calendar.listCalendars()
    if (findWritableCalendar(calendars, calendarId)) return true

    const options = listCalendarOptions(calendars, platform, t)
    if (options.length === 0) {
      await showNotice(t('sync.calendar.noCalendars', { returnObjects: true }))
      return false
    }
    const option = await pickOption({ title: t('sync.calendar.choose'), options, value: '' })
    if (option) await chooseCalendar(services, option.value)
    return option !== null
  }

  return {
    /** Asks for whichever of access and a calendar is missing. Returns what is still missing. */
    async prepareCalendar(): Promise<CalendarProblem | null> {
      if (!(await requestAccess())) return 'noPermission'
      return (await ensureCalendarChosen()) ? null : 'noCalendar'
    },
    /** After a refusal, only the system settings can grant access. */
    async grantAccess(): Promise<void> {
      if ((await calendar.getPermission()) === 'denied') await systemUi.openSettings('app')
      else await requestAccess()
    },
  }
}
