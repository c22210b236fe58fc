import { getSettings, updateSettings } from '@/entities/settings'
import type { DeviceCalendar } from '@/shared/ports'
import type { AppServices } from '@/shared/services'

/** Not translated: the app finds its own calendar by this title. */
export const APP_CALENDAR_TITLE = 'Doseshelf'

export function findWritableCalendar(calendars: readonly DeviceCalendar[], id: string | null) {
  return calendars.find(calendar => calendar.id === id && calendar.isWritable) ?? null
}

export function isAppCalendar({ title, isLocal, isWritable }: DeviceCalendar): boolean {
  return title === APP_CALENDAR_TITLE && isLocal && isWritable
}

/** On Android, a null `calendarId` selects the app's own calendar. Resolves once events moved. */
export async function chooseCalendar(services: AppServices, calendarId: string | null) {
  await services.database.runTransaction(transaction => updateSettings(transaction, { calendarId }))
  await services.reconcileDevice()
}

/**
 * Finds or creates the app's on-device calendar and stores it as the choice, unless the user has
 * made one meanwhile. Returns the id of the chosen calendar. Android only.
 */
export async function chooseAppCalendar({ calendar, database }: AppServices): Promise<string> {
  const appCalendarId =
    (await calendar.listCalendars()).find(isAppCalendar)?.id ??
    (await calendar.createLocalCalendar(APP_CALENDAR_TITLE))
  return database.runTransaction(async transaction => {
    const calendarId = (await getSettings(transaction)).calendarId ?? appCalendarId
    await updateSettings(transaction, { calendarId })
    return calendarId
  })
}
