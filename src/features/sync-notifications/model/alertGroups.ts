import { groupBy, sortBy } from 'es-toolkit'
import { getDoseKey } from '@/entities/dose-record'
import {
  findOccurrence,
  getCurrentRevision,
  getOccurrenceKey,
  isOccurrenceSuperseded,
  iterateOccurrencesByDate,
  type DoseReminder,
  type Occurrence,
} from '@/entities/dose-reminder'
import { addDays, getLaterDate } from '@/shared/lib/date'
import { toTimestamp } from '@/shared/lib/zonedTime'
import type { AlertGroup, AlertSources } from './alert'

// Each function gives its groups in time order.

/** One group per person and time. Lazy, and infinite while a reminder has no end. */
export function* iterateDoseGroups(sources: AlertSources, timeZone: string): Generator<AlertGroup> {
  const { reminders, records, snoozes, cutoffs, fromDate } = sources
  const handledKeys = new Set([...records.map(getDoseKey), ...snoozes.map(getOccurrenceKey)])
  const cutoffDates = new Map(cutoffs.map(({ reminderId, date }) => [reminderId, date]))
  const remindersById = new Map(reminders.map(reminder => [reminder.id, reminder]))
  const isRequested = (dose: Occurrence) =>
    !handledKeys.has(getOccurrenceKey(dose)) &&
    dose.date >= (cutoffDates.get(dose.reminderId) ?? dose.date) &&
    !isSuperseded(remindersById.get(dose.reminderId)!, dose)
  // Every dose after this date is requested.
  const lastChangeDate = [
    ...[...records, ...snoozes, ...cutoffs].map(({ date }) => date),
    ...reminders.map(reminder => getCurrentRevision(reminder).effectiveDate),
  ].reduce(getLaterDate, fromDate)

  for (const dayDoses of iterateOccurrencesByDate(reminders, fromDate)) {
    const { date } = dayDoses[0]!
    const groupsBySlotKey = new Map<string, AlertGroup & { kind: 'dose' }>()
    for (const occurrence of date > lastChangeDate ? dayDoses : dayDoses.filter(isRequested)) {
      const { reminderId, time } = occurrence
      const slotKey = getSlotKey(occurrence)
      let group = groupsBySlotKey.get(slotKey)
      if (!group) {
        const timestamp = toTimestamp(date, time, timeZone)
        group = { kind: 'dose', id: `dose/${date}/${slotKey}`, timestamp, alerts: [] }
        groupsBySlotKey.set(slotKey, group)
      }
      const { itemId } = remindersById.get(reminderId)!
      group.alerts.push({ key: `${getOccurrenceKey(occurrence)}/${time}`, occurrence, itemId })
    }
    yield* sortBy([...groupsBySlotKey.values()], ['timestamp'])
  }
}

/** Answering a dose deletes its snooze, so every snoozed dose is unanswered. */
export function listSnoozeGroups({ reminders, snoozes }: AlertSources): AlertGroup[] {
  const alerts = reminders.flatMap(reminder =>
    snoozes.flatMap(({ fireAt, ...snooze }) => {
      const occurrence = snooze.reminderId === reminder.id && findOccurrence(reminder, snooze)
      if (!occurrence || isSuperseded(reminder, occurrence)) return []
      const key = `${getOccurrenceKey(occurrence)}/${fireAt}`
      return { key, occurrence, itemId: reminder.itemId, fireAt }
    }),
  )
  const alertsById = groupBy(
    sortBy(alerts, ['fireAt']),
    ({ fireAt, occurrence }) => `snooze/${fireAt}/${occurrence.date}/${getSlotKey(occurrence)}`,
  )
  return Object.entries(alertsById).map(([id, groupAlerts]) => ({
    kind: 'dose',
    id,
    timestamp: Date.parse(groupAlerts[0]!.fireAt),
    alerts: groupAlerts,
  }))
}

export function listExpiryGroups(
  { expiryNotices, notifyTime }: AlertSources,
  timeZone: string,
): AlertGroup[] {
  const noticesByDate = groupBy(expiryNotices, notice =>
    addDays(notice.expiryDate, -notice.daysBefore),
  )
  const groups = Object.entries(noticesByDate).map(([date, notices]): AlertGroup => ({
    kind: 'expiry',
    id: `expiry/${date}`,
    timestamp: toTimestamp(date, notifyTime, timeZone),
    alerts: notices.map(notice => ({
      ...notice,
      key: `${notice.expiryDate}/${notice.daysBefore}`,
    })),
  }))
  return sortBy(groups, ['timestamp'])
}

function getSlotKey({ time, personName }: Occurrence): string {
  return personName === null ? time : `${time}/${personName}`
}

function isSuperseded(reminder: DoseReminder, occurrence: Occurrence): boolean {
  return isOccurrenceSuperseded(reminder, occurrence, getCurrentRevision(reminder).effectiveDate)
}
