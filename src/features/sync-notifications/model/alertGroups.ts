import { compact, groupBy, sortBy } from 'es-toolkit'
import { getDoseKey } from '@/entities/dose-record'
import {
  findOccurrence,
  getCurrentRevision,
  getOccurrenceKey,
  isOccurrenceSuperseded,
  iterateOccurrences,
  type DoseReminder,
  type Occurrence,
} from '@/entities/dose-reminder'
import { addDays, type IsoDate } from '@/shared/lib/date'
import { toTimestamp, type ZonedTime } from '@/shared/lib/zonedTime'
import type { AlertGroup, AlertSources, DoseAlert } from './alert'

// Each function gives its groups in time order.

interface ReminderOccurrence {
  reminder: DoseReminder
  occurrence: Occurrence
}

/** One group per person and time. Lazy, and infinite while a reminder has no end. */
export function* iterateDoseGroups(sources: AlertSources, now: ZonedTime): Generator<AlertGroup> {
  const { reminders, records, snoozes, cutoffs, fromDate } = sources
  const handledKeys = new Set([...records.map(getDoseKey), ...snoozes.map(getOccurrenceKey)])
  const cutoffDates = new Map(cutoffs.map(({ reminderId, date }) => [reminderId, date]))

  for (const dayDoses of iterateDays(reminders, fromDate)) {
    const slots = groupBy(dayDoses, ({ occurrence }) => getSlotKey(occurrence))
    const groups = Object.entries(slots).flatMap(([slotKey, doses]): AlertGroup[] => {
      const { date, time } = doses[0]!.occurrence
      const timestamp = toTimestamp(date, time, now.timeZone)
      const alerts: DoseAlert[] = []
      for (const dose of doses) {
        const { reminder, occurrence } = dose
        const key = getOccurrenceKey(occurrence)
        if (handledKeys.has(key) || date < (cutoffDates.get(reminder.id) ?? date)) continue
        // A dose from before the latest revision is upcoming only if the clock was set back.
        const wasDue =
          timestamp <= now.timestamp || date < getCurrentRevision(reminder).effectiveDate
        if (wasDue && isSuperseded(dose)) continue
        alerts.push({ key: `${key}/${time}`, occurrence, itemId: reminder.itemId })
      }
      if (alerts.length === 0) return []
      return [{ kind: 'dose', id: `dose/${date}/${slotKey}`, timestamp, alerts }]
    })
    yield* sortBy(groups, ['timestamp'])
  }
}

/** Answering a dose deletes its snooze, so every snoozed dose is unanswered. */
export function listSnoozeGroups({ reminders, snoozes }: AlertSources): AlertGroup[] {
  const alerts = reminders.flatMap(reminder =>
    snoozes.flatMap(({ fireAt, ...snooze }) => {
      const occurrence = snooze.reminderId === reminder.id && findOccurrence(reminder, snooze)
      if (!occurrence || isSuperseded({ reminder, occurrence })) return []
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

function isSuperseded({ reminder, occurrence }: ReminderOccurrence): boolean {
  return isOccurrenceSuperseded(reminder, occurrence, getCurrentRevision(reminder).effectiveDate)
}

/** Merges the occurrences of all reminders, one date at a time, skipping dates without any. */
function* iterateDays(reminders: readonly DoseReminder[], fromDate: IsoDate) {
  const cursors = reminders.map(reminder => {
    const iterator = iterateOccurrences(reminder, fromDate)
    return { reminder, iterator, occurrence: iterator.next().value }
  })
  for (;;) {
    const [date] = compact(cursors.map(({ occurrence }) => occurrence?.date)).sort()
    if (!date) return
    const doses: ReminderOccurrence[] = []
    for (const cursor of cursors) {
      while (cursor.occurrence?.date === date) {
        doses.push({ reminder: cursor.reminder, occurrence: cursor.occurrence })
        cursor.occurrence = cursor.iterator.next().value
      }
    }
    yield doses
  }
}
