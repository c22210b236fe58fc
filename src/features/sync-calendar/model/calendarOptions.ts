import { sortBy } from 'es-toolkit'
import type { TFunction } from 'i18next'
import type { DeviceCalendar, PlatformName } from '@/shared/ports'
import type { Option } from '@/shared/ui'
import { APP_CALENDAR_TITLE, isAppCalendar } from './calendarChoice'

type CalendarSummary = Pick<DeviceCalendar, 'title' | 'sourceName' | 'isLocal'>

const UNCREATED_APP_CALENDAR = {
  id: null,
  title: APP_CALENDAR_TITLE,
  sourceName: APP_CALENDAR_TITLE,
  isLocal: true,
}

const getStorageKind = ({ isLocal }: CalendarSummary) => (isLocal ? 'local' : 'synced')

/** `Doseshelf · on this phone only`. */
export function describeCalendar(calendar: CalendarSummary, t: TFunction): string {
  return t(`sync.calendar.summary.${getStorageKind(calendar)}`, { ...calendar })
}

/** The writable calendars, on-device ones first. Each value is an argument for `chooseCalendar`. */
export function listCalendarOptions(
  calendars: readonly DeviceCalendar[],
  platform: PlatformName,
  t: TFunction,
): Option<string | null>[] {
  const canCreateAppCalendar = platform === 'android' && !calendars.some(isAppCalendar)
  const writableCalendars = sortBy(
    calendars.filter(({ isWritable }) => isWritable),
    [calendar => !isAppCalendar(calendar), ({ isLocal }) => !isLocal],
  )
  return [...(canCreateAppCalendar ? [UNCREATED_APP_CALENDAR] : []), ...writableCalendars].map(
    calendar => ({
      value: calendar.id,
      label: calendar.title,
      detail: t(`sync.calendar.storage.${getStorageKind(calendar)}`, { ...calendar }),
      icon: calendar.isLocal ? 'cellphone' : 'cloud-outline',
    }),
  )
}
