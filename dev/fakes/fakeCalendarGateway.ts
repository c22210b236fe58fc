import { pick, sortBy } from 'es-toolkit'
import type { IsoDateTime } from '@/shared/lib/date'
import type { CalendarEvent, CalendarGateway, RecurringEventRequest } from '@/shared/ports'
import { CALENDAR_IDS, type EventSeries, type FakeDeviceStore } from './deviceState'
import { expandSeries } from './expandSeries'
import { FakePermissionGate } from './fakePermissionGate'

interface CalendarWrite {
  method: 'createLocalCalendar' | 'createRecurring' | 'deleteEvent'
  id: string
}

function assertValidRequest({ start, rule }: RecurringEventRequest) {
  if (new Date(start).toJSON() !== start) {
    throw new Error(`start must be in the format of toISOString, received ${start}`)
  }
  if (rule.count !== null && rule.count < 1) {
    throw new Error(`rule.count must be null or at least 1, received ${rule.count}`)
  }
  if (rule.frequency === 'weekly' && rule.weekdays.length === 0) {
    throw new Error('rule.weekdays must not be empty')
  }
}

function toCalendarEvent(series: EventSeries): CalendarEvent {
  return pick(series, ['id', 'calendarId', 'title', 'notes'])
}

export class FakeCalendarGateway extends FakePermissionGate implements CalendarGateway {
  readonly writes: CalendarWrite[] = []

  constructor(store: FakeDeviceStore) {
    super(store, 'calendar')
  }

  async listCalendars() {
    this.assertPermission()
    return [...this.store.getState().calendars]
  }

  async createLocalCalendar(title: string) {
    this.assertPermission()
    const { platform, calendars } = this.store.getState()
    if (platform === 'ios') throw new Error('createLocalCalendar is not supported on ios')
    const id = this.allocateRowId()
    const calendar = { id, title, sourceName: title, isLocal: true, isWritable: true }
    this.store.setState({ calendars: [...calendars, calendar] })
    this.writes.push({ method: 'createLocalCalendar', id })
    return id
  }

  async createRecurring(request: RecurringEventRequest) {
    this.assertPermission()
    assertValidRequest(request)
    const calendar = this.store.getState().calendars.find(({ id }) => id === request.calendarId)
    if (calendar?.isWritable === false) throw new Error(`Calendar ${calendar.id} is read-only`)
    // Both platforms write to the default calendar, without an error, when the id is unknown.
    const id = this.addSeries({ ...request, calendarId: calendar?.id ?? CALENDAR_IDS.synced })
    this.writes.push({ method: 'createRecurring', id })
    return id
  }

  async findEvent(id: string) {
    this.assertPermission()
    const series = this.listSeries().find(candidate => candidate.id === id)
    return series ? toCalendarEvent(series) : null
  }

  async listEvents(start: IsoDateTime, end: IsoDateTime) {
    this.assertPermission()
    return this.listSeries()
      .filter(series => expandSeries(series, start, end).length > 0)
      .map(toCalendarEvent)
  }

  async deleteEvent(id: string) {
    this.assertPermission()
    const calendarId = this.listSeries().find(series => series.id === id)?.calendarId
    const calendar = this.store.getState().calendars.find(candidate => candidate.id === calendarId)
    if (calendar?.isWritable === false) throw new Error(`Calendar ${calendarId} is read-only`)
    this.removeSeries(id)
    this.writes.push({ method: 'deleteEvent', id })
  }

  // The methods below act as the user does in the calendar app: no permission, no entry in `writes`.

  listSeries(): EventSeries[] {
    return this.store.getState().eventSeries
  }

  /** One entry per occurrence in the inclusive range, in time order, with its own `start`. */
  listOccurrences(rangeStart: IsoDateTime, rangeEnd: IsoDateTime): EventSeries[] {
    const occurrences = this.listSeries().flatMap(series =>
      expandSeries(series, rangeStart, rangeEnd).map(start => ({ ...series, start })),
    )
    return sortBy(occurrences, ['start'])
  }

  addSeries(request: RecurringEventRequest): string {
    const id = this.allocateRowId()
    this.store.setState(({ eventSeries, timeZone }) => ({
      eventSeries: [...eventSeries, { ...request, id, timeZone }],
    }))
    return id
  }

  removeSeries(id: string): void {
    this.store.setState({ eventSeries: this.listSeries().filter(series => series.id !== id) })
  }

  removeCalendar(id: string): void {
    this.store.setState(({ calendars, eventSeries }) => ({
      calendars: calendars.filter(calendar => calendar.id !== id),
      eventSeries: eventSeries.filter(series => series.calendarId !== id),
    }))
  }

  setCalendarWritable(id: string, isWritable: boolean): void {
    this.store.setState(({ calendars }) => ({
      calendars: calendars.map(calendar =>
        calendar.id === id ? { ...calendar, isWritable } : calendar,
      ),
    }))
  }

  private allocateRowId() {
    const lastCalendarRowId = this.store.getState().lastCalendarRowId + 1
    this.store.setState({ lastCalendarRowId })
    return String(lastCalendarRowId)
  }

  private assertPermission() {
    if (this.permissionStatus !== 'granted') {
      throw new Error(`Calendar permission must be granted, but is ${this.permissionStatus}`)
    }
  }
}
