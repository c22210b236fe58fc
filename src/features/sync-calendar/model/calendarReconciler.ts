import { difference, filterAsync, partition } from 'es-toolkit'
import { loadDoseSources } from '@/entities/dose-record'
import { listReminders } from '@/entities/dose-reminder'
import { getSettings } from '@/entities/settings'
import { getFormatter } from '@/shared/i18n'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import type { SqlExecutor } from '@/shared/ports'
import type { AppServices } from '@/shared/services'
import { listLinks, markLinksObsolete } from '../api/calendarEventLinkRepository'
import { chooseAppCalendar, findWritableCalendar } from './calendarChoice'
import { isLinkObsolete, type CalendarEventLink } from './calendarEventLink'
import { planCalendarEvents, type ReminderEventPlan } from './calendarPlan'
import {
  calendarStatusStore,
  type CalendarProblem,
  type ReminderCalendarStatus,
} from './calendarStatus'
import { createLinkedEvent, deleteLinkedEvent, verifyLink } from './linkedEvents'

type CalendarSources = Awaited<ReturnType<typeof loadCalendarSources>>

const getMarker = ({ marker }: CalendarEventLink) => marker

/** Makes the device's calendar match the database. */
export async function reconcileCalendarEvents(services: AppServices): Promise<void> {
  const statusStore = services.stores.getStore(calendarStatusStore)
  const sources = await services.database.runTransaction(loadCalendarSources)
  try {
    statusStore.setState(await updateCalendar(services, sources))
  } catch (error) {
    statusStore.setState({ statusesByReminderId: assignProblem(sources, 'failed') })
    throw error
  }
}

async function loadCalendarSources(executor: SqlExecutor) {
  const reminders = (await listReminders(executor)).filter(({ useCalendar }) => useCalendar)
  return {
    ...(await loadDoseSources(executor, reminders)),
    calendarId: (await getSettings(executor)).calendarId,
    links: await listLinks(executor),
  }
}

async function updateCalendar(services: AppServices, sources: CalendarSources) {
  const { calendar, notifier, clock, i18n, platform } = services
  const permission = await calendar.getPermission()
  const hasPermission = permission === 'granted'
  const isAppCalendarDefault =
    hasPermission && platform === 'android' && sources.reminders.length > 0
  const calendarId =
    sources.calendarId ?? (isAppCalendarDefault ? await chooseAppCalendar(services) : null)
  const calendars = hasPermission ? await calendar.listCalendars() : []
  const chosenCalendar = findWritableCalendar(calendars, calendarId)

  const absentLinks = chosenCalendar
    ? await filterAsync(sources.links, async link => !(await verifyLink(services, link)))
    : []
  const [uncreatedLinks, missingLinks] = partition(absentLinks, ({ eventId }) => eventId === null)
  const planInput = {
    ...sources,
    links: difference(sources.links, uncreatedLinks),
    missingMarkers: new Set(missingLinks.map(getMarker)),
    // While notifications work, an alarm would alert the user twice for one dose.
    hasAlarm: (await notifier.getPermission()) === 'denied',
    formatter: getFormatter(i18n),
    now: getCurrentTime(clock),
  }
  const plans = calendarId === null ? [] : planCalendarEvents({ ...planInput, calendarId })

  const keptLinks = plans.flatMap(plan => plan.keptLinks)
  const obsoleteLinks = difference(sources.links, keptLinks)
  const leftoverMarkers = await deleteObsoleteEvents(services, obsoleteLinks, hasPermission)
  const statusesByReminderId = chosenCalendar
    ? await createNewEvents(services, plans)
    : assignProblem(sources, hasPermission ? 'noCalendar' : 'noPermission')
  return { permission, calendars, chosenCalendar, statusesByReminderId, leftoverMarkers }
}

/** Returns the markers of the events that remain. */
async function deleteObsoleteEvents(
  services: AppServices,
  links: readonly CalendarEventLink[],
  hasPermission: boolean,
): Promise<string[]> {
  const markers = links.map(getMarker)
  // Stored first, so that after a crash the app's own deletion is not attributed to the user.
  if (!links.every(isLinkObsolete)) {
    await services.database.runTransaction(transaction => markLinksObsolete(transaction, markers))
  }
  if (!hasPermission) return markers

  const leftoverMarkers: string[] = []
  for (const link of links) {
    await deleteLinkedEvent(services, link).catch((error: unknown) => {
      services.logError(error)
      leftoverMarkers.push(link.marker)
    })
  }
  return leftoverMarkers
}

async function createNewEvents(services: AppServices, plans: readonly ReminderEventPlan[]) {
  const statuses: Record<string, ReminderCalendarStatus> = {}
  for (const { reminderId, newEvents, userDeletedMarkers } of plans) {
    let problem: CalendarProblem | null = userDeletedMarkers.length > 0 ? 'userDeleted' : null
    for (const event of newEvents) {
      await createLinkedEvent(services, event).catch((error: unknown) => {
        services.logError(error)
        problem = 'failed'
      })
    }
    statuses[reminderId] = { problem, userDeletedMarkers }
  }
  return statuses
}

function assignProblem({ reminders }: CalendarSources, problem: CalendarProblem) {
  return Object.fromEntries(reminders.map(({ id }) => [id, { problem, userDeletedMarkers: [] }]))
}
