import { sortBy, uniq } from 'es-toolkit'
import { DAY_MS, HOUR_MS } from '@/shared/lib/date'
import type { LocalNotification } from '@/shared/ports'
import { listAlertKeys } from './alert'

// A dismissed notification leaves no trace on the device. The log remembers it, so that its alerts
// do not sound again when a zone change or a clock correction puts their time in the future.

/**
 * A delivery that lies further ahead than this happened while the clock was wrong. It is ignored,
 * because otherwise setting the clock forward and back would silence every dose in between.
 */
export const CLOCK_TOLERANCE_MS = 2 * HOUR_MS

/** Covers the largest zone difference (26 hours) and the period in which an alert is overdue. */
export const LOG_RETENTION_MS = 3 * DAY_MS

const DISPLAY_RETENTION_MS = 7 * DAY_MS

/** Android drops an app's new notifications, without an error, while 25 or more are displayed. */
const MAX_DISPLAYED_COUNT = 20

export interface AlertLogEntry {
  key: string
  /** `failed` means that the alert could not be scheduled or displayed. */
  status: 'scheduled' | 'failed' | 'delivered'
  /** When the alert fires; for a delivered one, when the delivery was noticed. */
  timestamp: number
}

export interface DeviceNotifications {
  pending: readonly LocalNotification[]
  displayed: readonly LocalNotification[]
}

export function createLogEntries(
  notification: LocalNotification,
  status: AlertLogEntry['status'],
  currentTimestamp: number,
): AlertLogEntry[] {
  const timestamp = Math.max(Date.parse(notification.fireAt), currentTimestamp)
  return listAlertKeys(notification).map(key => ({ key, status, timestamp }))
}

/** The displayed notifications that are recent enough to stay. */
export function selectRecentNotifications(
  displayed: readonly LocalNotification[],
  timestamp: number,
): LocalNotification[] {
  const recentNotifications = displayed.filter(({ fireAt }) => {
    const ageMs = timestamp - Date.parse(fireAt)
    return ageMs >= -CLOCK_TOLERANCE_MS && ageMs < DISPLAY_RETENTION_MS
  })
  return sortBy(recentNotifications, ['fireAt']).slice(-MAX_DISPLAYED_COUNT)
}

export function getLoggedKeys(log: readonly AlertLogEntry[], status: AlertLogEntry['status']) {
  return new Set(log.filter(entry => entry.status === status).map(({ key }) => key))
}

/** Infers the deliveries that `log` lacks. iOS reports none while the app is in the background. */
export function inferDeliveries(
  log: readonly AlertLogEntry[],
  { pending, displayed }: DeviceNotifications,
  timestamp: number,
): AlertLogEntry[] {
  const deliveredKeys = getLoggedKeys(log, 'delivered')
  const pendingKeys = new Set(pending.flatMap(listAlertKeys))
  const firedKeys = log
    .filter(entry => entry.status === 'scheduled' && entry.timestamp <= timestamp)
    .map(({ key }) => key)
    .filter(key => !pendingKeys.has(key))
  return uniq([...firedKeys, ...displayed.flatMap(listAlertKeys)])
    .filter(key => !deliveredKeys.has(key))
    .map(key => ({ key, status: 'delivered', timestamp }))
}
