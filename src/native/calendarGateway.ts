import { uniqBy } from 'es-toolkit'
import { Platform } from 'react-native'
import CalendarEvents, {
  type AuthorizationStatus,
  type CalendarEventReadable,
} from 'react-native-calendar-events'
import { MINUTE_MS, toIsoDateTime } from '@/shared/lib/date'
import type {
  CalendarEvent,
  CalendarGateway,
  PermissionStatus,
  RecurrenceRule,
  RecurringEventRequest,
} from '@/shared/ports'

const EVENT_DURATION_MINUTES = 15
const LOCAL_ACCOUNT_TYPE = 'LOCAL'
const LOCAL_CALENDAR_COLOR = '#2B7A3E'
const WEEKDAY_CODES = { 1: 'MO', 2: 'TU', 3: 'WE', 4: 'TH', 5: 'FR', 6: 'SA', 7: 'SU' }

const PERMISSION_STATUSES: Record<AuthorizationStatus, PermissionStatus> = {
  authorized: 'granted',
  undetermined: 'undetermined',
  denied: 'denied',
  restricted: 'denied',
}

/** Ends a series by count: on Android the library writes an end date in the wrong time zone. */
function toLibraryRule(rule: RecurrenceRule) {
  // iOS would read either value as "no limit".
  if (rule.count !== null && rule.count < 1) {
    throw new RangeError(`rule.count must be at least 1, received ${rule.count}`)
  }
  if (rule.frequency === 'weekly' && rule.weekdays.length === 0) {
    throw new RangeError('rule.weekdays must not be empty')
  }
  return {
    frequency: rule.frequency,
    ...(rule.frequency === 'daily'
      ? { interval: rule.intervalDays }
      : { daysOfWeek: rule.weekdays.map(weekday => WEEKDAY_CODES[weekday]) }),
    ...(rule.count !== null && { occurrence: rule.count }),
  }
}

function toEventDetails({ calendarId, notes, start, rule, hasAlarm }: RecurringEventRequest) {
  const details = {
    calendarId,
    startDate: start,
    availability: 'free',
    recurrenceRule: toLibraryRule(rule),
    ...(hasAlarm && { alarms: [{ date: 0 }] }),
  }
  if (Platform.OS === 'ios') {
    const endDate = toIsoDateTime(Date.parse(start) + EVENT_DURATION_MINUTES * MINUTE_MS)
    return { ...details, notes, endDate }
  }
  // Android's provider refuses a recurring event that has an end date besides its duration.
  const recurrenceRule = { ...details.recurrenceRule, duration: `PT${EVENT_DURATION_MINUTES}M` }
  return { ...details, description: notes, recurrenceRule }
}

function toCalendarEvent(event: CalendarEventReadable): CalendarEvent {
  return {
    id: event.id,
    calendarId: event.calendar?.id ?? '',
    title: event.title ?? '',
    notes: event.notes ?? event.description ?? '',
  }
}

async function findEvent(id: string): Promise<CalendarEvent | null> {
  const event = await CalendarEvents.findEventById(id)
  return event ? toCalendarEvent(event) : null
}

export const calendarGateway: CalendarGateway = {
  getPermission: async () => PERMISSION_STATUSES[await CalendarEvents.checkPermissions()],

  // The library rejects when the prompt is interrupted.
  requestPermission: () =>
    CalendarEvents.requestPermissions().then(
      status => PERMISSION_STATUSES[status],
      () => 'denied',
    ),

  async listCalendars() {
    const calendars = await CalendarEvents.findCalendars()
    return calendars.map(({ id, title, source, type, allowsModifications }) => ({
      id,
      title: title ?? source,
      sourceName: source,
      isLocal: type === LOCAL_ACCOUNT_TYPE,
      isWritable: allowsModifications,
    }))
  },

  async createLocalCalendar(title) {
    if (Platform.OS === 'ios') throw new Error('createLocalCalendar is not supported on iOS')
    return CalendarEvents.saveCalendar({
      title,
      name: title,
      color: LOCAL_CALENDAR_COLOR,
      entityType: 'event',
      accessLevel: 'owner',
      ownerAccount: title,
      source: { name: title, isLocalAccount: true },
    })
  },

  createRecurring: async request =>
    CalendarEvents.saveEvent(request.title, toEventDetails(request)),

  findEvent,

  async listEvents(start, end) {
    const occurrences = await CalendarEvents.fetchAllEvents(start, end)
    return uniqBy(occurrences, ({ id }) => id).map(toCalendarEvent)
  },

  // The result of `removeEvent` does not distinguish a missing event from a failure.
  async deleteEvent(id) {
    if (!(await findEvent(id))) return
    await CalendarEvents.removeEvent(id, { futureEvents: true })
    if (await findEvent(id)) throw new Error(`Event ${id} still exists after removeEvent`)
  },
}
