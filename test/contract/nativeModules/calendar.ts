import { mapValues } from 'es-toolkit'
import { RRule } from 'rrule'
import { CALENDAR_IDS } from '../../../dev/fakes/deviceState'
import { getSystemSettings, isAndroid, phone } from './phone'

const STATUSES = {
  granted: 'authorized',
  undetermined: 'undetermined',
  denied: isAndroid ? 'restricted' : 'denied',
}

let lastEventId = 0

function findCalendar(calendarId) {
  return getSystemSettings().calendars.find(({ id }) => id === calendarId)
}

function serializeEvent({ id, title, calendarId, description, notes }) {
  const text = isAndroid ? { description: description ?? null } : { notes: notes ?? '' }
  return { id, title, calendar: { id: calendarId }, ...text }
}

function findEvent(id) {
  return phone.calendarEvents.has(id) ? serializeEvent(phone.calendarEvents.get(id)) : null
}

function listOccurrences(start, end) {
  return [...phone.calendarEvents.values()].flatMap(event => {
    const { frequency, interval = 1, occurrence, daysOfWeek } = event.recurrenceRule
    const rule = new RRule({
      dtstart: new Date(event.startDate),
      freq: RRule[frequency.toUpperCase()],
      interval,
      count: occurrence || null,
      byweekday: daysOfWeek?.map(code => RRule[code]) ?? null,
    })
    return rule.between(new Date(start), new Date(end), true).map(() => serializeEvent(event))
  })
}

const dataMethods = {
  [isAndroid ? 'findById' : 'findEventById']: findEvent,
  [isAndroid ? 'findAllEvents' : 'fetchAllEvents']: listOccurrences,
  findCalendars: () =>
    getSystemSettings().calendars.map(({ id, title, sourceName, isLocal, isWritable }) => ({
      id,
      title,
      source: sourceName,
      type: isLocal ? 'LOCAL' : 'com.example',
      allowsModifications: isWritable,
    })),
  saveCalendar({ title, name, color, accessLevel, ownerAccount, source }) {
    const isLocal = isAndroid && source.isLocalAccount
    if (!isLocal || !name || !color || !ownerAccount || accessLevel !== 'owner') {
      throw new Error('options do not describe a writable local calendar')
    }
    return phone.device.calendar.createLocalCalendar(title)
  },
  saveEvent(title, details) {
    if (isAndroid && 'endDate' in details) throw new Error('Cannot have both DTEND and DURATION')
    if (!isAndroid && !details.endDate) throw new Error('No end date has been set')
    const calendar = findCalendar(details.calendarId) ?? findCalendar(CALENDAR_IDS.synced)
    if (!calendar.isWritable) throw new Error('The calendar is read only')
    const id = String(++lastEventId)
    phone.calendarEvents.set(id, { ...details, id, title, calendarId: calendar.id })
    return id
  },
  removeEvent(id, { futureEvents }) {
    const event = phone.calendarEvents.get(id)
    if (!event || !findCalendar(event.calendarId).isWritable) return false
    // Without `futureEvents`, iOS removes the first occurrence only.
    if (isAndroid || futureEvents) phone.calendarEvents.delete(id)
    return true
  },
}

async function checkPermissions() {
  return STATUSES[getSystemSettings().permissions.calendar]
}

export const RNCalendarEvents = {
  checkPermissions,
  requestPermissions: () => phone.device.calendar.requestPermission().then(checkPermissions),
  ...mapValues(dataMethods, method => async (...parameters) => {
    if ((await checkPermissions()) !== 'authorized') throw new Error('unauthorized')
    return method(...parameters)
  }),
}
