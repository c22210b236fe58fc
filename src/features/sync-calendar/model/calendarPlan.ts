import { partition, uniq } from 'es-toolkit'
import type { DoseSources } from '@/entities/dose-record'
import {
  getCurrentRevision,
  listUpcomingSeries,
  type DoseReminder,
  type OccurrenceSeries,
} from '@/entities/dose-reminder'
import { indexBy } from '@/shared/lib/indexBy'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import type { CalendarEventLink } from './calendarEventLink'
import {
  createPlannedEvent,
  isLinkCurrent,
  splitAtDstGap,
  type EventOptions,
  type PlannedEvent,
} from './plannedEvent'

interface PlanInput extends DoseSources, Omit<EventOptions, 'timeZone'> {
  links: readonly CalendarEventLink[]
  /** The markers of the links whose events are no longer in the calendar. */
  missingMarkers: ReadonlySet<string>
  now: ZonedTime
}

export interface ReminderEventPlan {
  reminderId: string
  /** Every link that no plan keeps is obsolete. */
  keptLinks: CalendarEventLink[]
  newEvents: PlannedEvent[]
  /** The markers of the series that the user deleted. Their dose times get no new event. */
  userDeletedMarkers: string[]
}

/** Plans the events of each of `input.reminders`. */
export function planCalendarEvents(input: PlanInput): ReminderEventPlan[] {
  const linksByDoseTimeId = indexBy(input.links, ({ doseTimeId, calendarId }) =>
    doseTimeId !== null && calendarId === input.calendarId ? [doseTimeId] : [],
  )
  return input.reminders.map(reminder => {
    const doseTimes = reminder.revisions.flatMap(revision => revision.doseTimes)
    const links = uniq(doseTimes.flatMap(({ id }) => linksByDoseTimeId.get(id) ?? []))
    return planReminderEvents(reminder, { ...input, links })
  })
}

function planReminderEvents(reminder: DoseReminder, input: PlanInput): ReminderEventPlan {
  const { itemsById, links, missingMarkers, now } = input
  const { timeZone } = now
  const isMissing = ({ marker }: CalendarEventLink) => missingMarkers.has(marker)
  const [endedLinks, openLinks] = partition(
    links,
    ({ lastStart }) => lastStart !== null && Date.parse(lastStart) <= now.timestamp,
  )
  const [userDeletedLinks, presentLinks] = partition(openLinks, isMissing)

  const createEvent = (series: OccurrenceSeries) =>
    createPlannedEvent(series, itemsById.get(reminder.itemId)!, { ...input, timeZone })
  const findLink = (event: PlannedEvent) =>
    presentLinks.find(
      link => link.doseTimeId === event.link.doseTimeId && isLinkCurrent(link, event, now),
    )

  // A stopped reminder keeps the doses that were answered early, and none of them is still to take.
  const isEnabled = getCurrentRevision(reminder).state === 'enabled'
  const allSeries = isEnabled ? listUpcomingSeries(reminder, now) : []
  const hasSameDoseTime = (link: CalendarEventLink, { first }: OccurrenceSeries) =>
    link.doseTimeId === first.doseTimeId
  const events = allSeries
    .filter(series => !userDeletedLinks.some(link => hasSameDoseTime(link, series)))
    .map(createEvent)
    .flatMap(event =>
      findLink(event) ? event : splitAtDstGap(event.series, timeZone).map(createEvent),
    )

  return {
    reminderId: reminder.id,
    keptLinks: [
      // An ended series is kept, so that the passing of time causes no write.
      ...endedLinks.filter(link => !isMissing(link) && link.timeZone === timeZone),
      ...userDeletedLinks,
      ...events.flatMap(event => findLink(event) ?? []),
    ],
    newEvents: events.filter(event => !findLink(event)),
    userDeletedMarkers: userDeletedLinks
      .filter(link => allSeries.some(series => hasSameDoseTime(link, series)))
      .map(({ marker }) => marker),
  }
}
