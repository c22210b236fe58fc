import { compact, difference, mapValues, omit, sumBy, uniq } from 'es-toolkit'
import { TABLE_STORES } from '@/app/services/tableStores'
import { getAmountLeft, listCabinetItems } from '@/entities/cabinet-item'
import { getDoseKey, listDoseRecords, listDoseSnoozes } from '@/entities/dose-record'
import {
  getOccurrenceKey,
  isUpcoming,
  listOccurrences,
  listReminders,
  type DoseReminder,
} from '@/entities/dose-reminder'
import { getSettings } from '@/entities/settings'
import { listNotifiedOccurrences } from '@/features/sync-notifications'
import { toIsoDateTime } from '@/shared/lib/date'
import { HUNDREDTHS_PER_UNIT } from '@/shared/lib/quantity'
import { getCurrentTime, toTimestamp } from '@/shared/lib/zonedTime'
import type { LocalNotification } from '@/shared/ports'
import type { TestApp } from '../helpers'

/** They describe notifications, events and files, which are compared directly. */
const DEVICE_TABLES = ['alertLog', 'calendarEventLinks', 'leafletFiles']

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g

export const isUnsavedNotice = ({ id }: LocalNotification) => id.startsWith('unsaved/')

/** Sorts each collection and masks the random ids, so that two runs can be compared. */
function normalizeCollections(collections: Record<string, readonly unknown[]>) {
  return mapValues(collections, entries =>
    entries.map(entry => JSON.stringify(entry).replace(UUID_PATTERN, 'uuid')).sort(),
  )
}

export function readNotificationsAndEvents({ device }: TestApp) {
  const { pendingNotifications, displayedNotifications, eventSeries } = device.store.getState()
  return normalizeCollections({
    pendingNotifications,
    displayedNotifications: displayedNotifications.filter(entry => !isUnsavedNotice(entry)),
    alerts: device.notifier.alerts.filter(entry => !isUnsavedNotice(entry)),
    eventSeries: eventSeries.map(series => omit(series, ['id'])),
  })
}

/** Everything that outlives the process: tables, files, notifications and calendar events. */
export async function readPersistentState(app: TestApp) {
  const { database, device } = app
  const collections: Record<string, unknown[]> = {
    files: device.files.listPaths().map(path => [path, device.files.getSize(path)]),
    sharedFiles: device.backupFiles.sharedFiles,
  }
  const tables = await database.execute<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  )
  for (const { name } of tables.filter(table => !DEVICE_TABLES.includes(table.name))) {
    collections[name] = await database.execute(`SELECT * FROM ${name}`)
  }
  return { ...normalizeCollections(collections), ...readNotificationsAndEvents(app) }
}

export async function expectStoresToMatchTables(app: TestApp): Promise<void> {
  for (const definition of TABLE_STORES) {
    expect(app.getState(definition)).toEqual(await definition.load(app.database))
  }
}

/**
 * Each file and calendar event has a row that refers to it, and each such row has its target. A
 * leaflet row may lack its file: that is a cache miss.
 */
export async function expectNoOrphans({ database, device }: TestApp): Promise<void> {
  const listValues = async (sql: string) =>
    compact((await database.execute<{ value: string }>(sql)).map(row => row.value)).sort()
  const leafletPaths = await listValues('SELECT localPath AS value FROM leafletFiles')

  expect({
    paths: difference(device.files.listPaths(), leafletPaths).sort(),
    eventIds: device.calendar
      .listSeries()
      .map(({ id }) => id)
      .sort(),
  }).toEqual({
    paths: await listValues('SELECT DISTINCT photoPath AS value FROM cabinetItems'),
    eventIds: await listValues('SELECT coalesce(eventId, marker) AS value FROM calendarEventLinks'),
  })
}

/** The tablets of the medicine that are left, plus those that its records list as taken. */
export async function countRemainingAndTakenTablets({ database }: TestApp, medicineKey: string) {
  const hasKey = (entry: { medicineKey: string }) => entry.medicineKey === medicineKey
  const items = (await listCabinetItems(database)).filter(hasKey)
  const records = (await listDoseRecords(database)).filter(hasKey)
  const amountLeft = sumBy(items, item => getAmountLeft(item)!)
  const amountTaken = sumBy(records, ({ status, quantity }) => (status === 'taken' ? quantity! : 0))
  return (amountLeft + amountTaken) / HUNDREDTHS_PER_UNIT
}

/** Derives what the device must hold from the tables, without the app's planners. */
export async function expectDeviceToMatchReminders({ database, device }: TestApp): Promise<void> {
  const now = getCurrentTime(device.clock)
  const reminders = await listReminders(database)
  const listDoses = (reminder: DoseReminder) =>
    listOccurrences(reminder, '2027-01-01', '2027-01-31')
  const listKeys = (notifications: LocalNotification[]) =>
    notifications.flatMap(listNotifiedOccurrences).map(getOccurrenceKey).sort()

  const answeredKeys = (await listDoseRecords(database)).map(getDoseKey)
  const snoozedKeys = (await listDoseSnoozes(database)).map(getOccurrenceKey)
  const openDoses = reminders
    .flatMap(listDoses)
    .filter(dose => !answeredKeys.includes(getOccurrenceKey(dose)))
  const awaitedDoses = openDoses.filter(
    dose => isUpcoming(dose, now) || snoozedKeys.includes(getOccurrenceKey(dose)),
  )
  const displayedKeys = listKeys(await device.notifier.listDisplayedNotifications())
  expect(listKeys(await device.notifier.listPendingNotifications())).toEqual(
    awaitedDoses.map(getOccurrenceKey).sort(),
  )
  expect(openDoses.map(getOccurrenceKey)).toEqual(expect.arrayContaining(displayedKeys))
  expect(displayedKeys).toEqual(uniq(displayedKeys))

  const { calendarId } = await getSettings(database)
  const expectedEvents = reminders
    .filter(({ useCalendar }) => useCalendar)
    .flatMap(listDoses)
    .filter(dose => isUpcoming(dose, now))
    .map(
      ({ date, time }) => `${calendarId} ${toIsoDateTime(toTimestamp(date, time, now.timeZone))}`,
    )
  const events = device.calendar.listOccurrences(toIsoDateTime(now.timestamp), '2027-02-01T00:00Z')
  expect(events.map(event => `${event.calendarId} ${event.start}`)).toEqual(expectedEvents.sort())
}
