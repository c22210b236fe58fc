import { differenceBy, isEqual } from 'es-toolkit'
import type { LocalNotification } from '@/shared/ports'
import type { AppServices } from '@/shared/services'
import { listAlertKeys } from './alert'
import { createLogEntries, type AlertLogEntry, type DeviceNotifications } from './alertLog'
import type { AlertPermissions } from './alertStatus'
import type { NotificationPlan } from './notificationPlan'

/** A trigger whose time passes before the platform has stored it never fires. */
const MIN_LEAD_TIME_MS = 2000

interface ApplyContext {
  device: DeviceNotifications
  permissions: AlertPermissions
  /** The ids that this process has scheduled. `applyPlan` adds to it. */
  scheduledIds: Set<string>
}

const getId = ({ id }: LocalNotification) => id

function hasSameContent(first: LocalNotification, second: LocalNotification): boolean {
  return (
    first.title === second.title &&
    first.body === second.body &&
    first.data.alertKeys === second.data.alertKeys
  )
}

/** Writes the differences between `plan` and the device. A failed write stops no other. */
export async function applyPlan(
  { notifier, clock, platform, logError }: AppServices,
  plan: NotificationPlan,
  { device, permissions, scheduledIds }: ApplyContext,
) {
  const logEntries: AlertLogEntry[] = []
  const unscheduledKeys: string[] = []
  let hasFailure = false

  async function attemptWrite(write: Promise<void>): Promise<boolean> {
    try {
      await write
      return true
    } catch (error) {
      logError(error)
      hasFailure = true
      return false
    }
  }

  function logAlerts(notification: LocalNotification, status: AlertLogEntry['status']) {
    logEntries.push(...createLogEntries(notification, status, clock.getTimestamp()))
  }

  async function cancelPending(notifications: readonly LocalNotification[]) {
    if (notifications.length === 0) return
    unscheduledKeys.push(...notifications.flatMap(listAlertKeys))
    await attemptWrite(notifier.cancelPending(notifications.map(getId)))
  }

  async function displayNow(notification: LocalNotification) {
    // Android applies `isSilent` only if the alarm has displayed this id in the meantime.
    const isDisplayed =
      permissions.notifications === 'granted' &&
      (await attemptWrite(notifier.display(notification, { isSilent: platform === 'android' })))
    logAlerts(notification, isDisplayed ? 'delivered' : 'failed')
    await cancelPending(device.pending.filter(({ id }) => id === notification.id))
  }

  async function updateDisplayed(notification: LocalNotification) {
    const current = device.displayed.find(({ id }) => id === notification.id)
    if (current && hasSameContent(current, notification)) return
    const replacement = { ...notification, fireAt: (current ?? notification).fireAt }
    await attemptWrite(notifier.display(replacement, { isSilent: true }))
  }

  async function updatePending(planned: LocalNotification) {
    // A trigger records the permissions that it was created with, so a change recreates it.
    const data = { ...planned.data, permissions: Object.values(permissions).join() }
    const notification = { ...planned, data }
    const current = device.pending.find(({ id }) => id === notification.id)
    const isUnchanged = isEqual(current, notification)
    // Android keeps listing a trigger after a force stop has cancelled its alarm.
    if (isUnchanged && (platform === 'ios' || scheduledIds.has(notification.id))) return
    if (Date.parse(notification.fireAt) < clock.getTimestamp() + MIN_LEAD_TIME_MS) {
      return displayNow(notification)
    }

    const isScheduled = await attemptWrite(notifier.schedule(notification))
    if (!isUnchanged) {
      if (current) unscheduledKeys.push(...listAlertKeys(current))
      logAlerts(notification, isScheduled ? 'scheduled' : 'failed')
    }
    if (isScheduled) scheduledIds.add(notification.id)
    // The outdated trigger could ask for a dose that was since changed or taken.
    else if (current && !hasSameContent(current, notification)) await cancelPending([current])
  }

  const staleDisplayed = differenceBy(device.displayed, [...plan.displayed, ...plan.overdue], getId)
  if (staleDisplayed.length > 0) {
    await attemptWrite(notifier.cancelDisplayed(staleDisplayed.map(getId)))
  }
  for (const notification of plan.displayed) await updateDisplayed(notification)
  for (const notification of plan.overdue) await displayNow(notification)
  // iOS drops triggers above its limit, so cancelling comes before scheduling.
  await cancelPending(differenceBy(device.pending, [...plan.pending, ...plan.overdue], getId))
  for (const notification of plan.pending) await updatePending(notification)

  return { logEntries, unscheduledKeys, hasFailure }
}
