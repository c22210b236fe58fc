import type { IsoDateTime, Weekday } from '@/shared/lib/date'
import type { PermissionGate } from './permission'

export interface DeviceCalendar {
  id: string
  title: string
  /** Name of the account that holds the calendar. */
  sourceName: string
  /** True only when the calendar is known to stay on the device. */
  isLocal: boolean
  isWritable: boolean
}

/** `count` is the number of occurrences, at least 1, or null for a series without an end. */
export type RecurrenceRule =
  | { frequency: 'daily'; intervalDays: number; count: number | null }
  | { frequency: 'weekly'; weekdays: readonly Weekday[]; count: number | null }

export interface RecurringEventRequest {
  /** An unknown id makes the platform write to its default calendar, so check it first. */
  calendarId: string
  title: string
  notes: string
  /** First occurrence. The series repeats at this wall-clock time in the device's current zone. */
  start: IsoDateTime
  rule: RecurrenceRule
  hasAlarm: boolean
}

export interface CalendarEvent {
  id: string
  calendarId: string
  title: string
  notes: string
}

/** Every method except the permission methods rejects without calendar permission. */
export interface CalendarGateway extends PermissionGate {
  listCalendars(): Promise<DeviceCalendar[]>
  /** Returns the id of a new on-device calendar. Android only: iOS would place it in iCloud. */
  createLocalCalendar(title: string): Promise<string>
  /** Returns the id of the series. */
  createRecurring(request: RecurringEventRequest): Promise<string>
  findEvent(id: string): Promise<CalendarEvent | null>
  /** Lists each series once that has an occurrence in the range. */
  listEvents(start: IsoDateTime, end: IsoDateTime): Promise<CalendarEvent[]>
  /** Deletes the whole series. Resolves when it is absent afterwards, and rejects otherwise. */
  deleteEvent(id: string): Promise<void>
}
