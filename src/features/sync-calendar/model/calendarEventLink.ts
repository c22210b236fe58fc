import type { IsoDateTime } from '@/shared/lib/date'

/** Records one recurring event. It is stored before the event is created and outlives its data. */
export interface CalendarEventLink {
  /** A random token in the event's notes. An event without it is not the app's own. */
  marker: string
  /** Null until the event is known to have been created. */
  eventId: string | null
  calendarId: string
  firstStart: IsoDateTime
  /** Null for a series without an end. */
  lastStart: IsoDateTime | null
  timeZone: string
  /** Null, as is `contentHash`, once the link is obsolete and its event awaits deletion. */
  doseTimeId: string | null
  contentHash: string | null
}

export function isLinkObsolete({ doseTimeId }: CalendarEventLink): boolean {
  return doseTimeId === null
}
