import { DAY_MS, toIsoDateTime } from '@/shared/lib/date'
import { createUuid } from '@/shared/lib/uuid'
import type { CalendarEvent } from '@/shared/ports'
import type { AppServices } from '@/shared/services'
import { deleteLinks, insertLink, setLinkEventId } from '../api/calendarEventLinkRepository'
import { findWritableCalendar } from './calendarChoice'
import type { CalendarEventLink } from './calendarEventLink'
import type { PlannedEvent } from './plannedEvent'

/**
 * Finds the event that carries the link's marker. The stored id is only a hint: it is absent after
 * a crash, and a platform can change it or give it to another event.
 */
async function findLinkedEvent(
  { calendar }: AppServices,
  { eventId, marker, firstStart }: CalendarEventLink,
): Promise<CalendarEvent | null> {
  const hasMarker = ({ notes }: CalendarEvent) => notes.includes(marker)
  const event = eventId === null ? null : await calendar.findEvent(eventId)
  if (event && hasMarker(event)) return event
  const timestamp = Date.parse(firstStart)
  const nearbyEvents = await calendar.listEvents(
    toIsoDateTime(timestamp - DAY_MS),
    toIsoDateTime(timestamp + DAY_MS),
  )
  return nearbyEvents.find(hasMarker) ?? null
}

/** Returns whether the link's event exists, and stores its id if the link lacks it. */
export async function verifyLink(services: AppServices, link: CalendarEventLink): Promise<boolean> {
  const event = await findLinkedEvent(services, link)
  if (event && event.id !== link.eventId) {
    await services.database.runTransaction(transaction =>
      setLinkEventId(transaction, link.marker, event.id),
    )
  }
  return event !== null
}

export async function createLinkedEvent(
  { database, calendar, i18n }: AppServices,
  { link, request }: PlannedEvent,
): Promise<void> {
  const marker = `doseshelf-${createUuid()}`
  await database.runTransaction(transaction =>
    insertLink(transaction, { ...link, marker, eventId: null }),
  )
  // With an unknown id, the platform would write to its default calendar, which may be shared.
  if (!findWritableCalendar(await calendar.listCalendars(), request.calendarId)) {
    throw new Error(`calendarId must name a writable calendar, received ${request.calendarId}`)
  }
  const notes = `${i18n.t('sync.calendar.eventNotes')}\n${marker}`
  const eventId = await calendar.createRecurring({ ...request, notes })
  await database.runTransaction(transaction => setLinkEventId(transaction, marker, eventId))
}

/** Keeps the link unless the event is absent afterwards, so that a failure is retried. */
export async function deleteLinkedEvent(
  services: AppServices,
  link: CalendarEventLink,
): Promise<void> {
  const event = await findLinkedEvent(services, link)
  if (event) await services.calendar.deleteEvent(event.id)
  await services.database.runTransaction(transaction => deleteLinks(transaction, [link.marker]))
}
