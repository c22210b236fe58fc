import { uniq } from 'es-toolkit'
import { DAY_MS } from '@/shared/lib/date'
import { getCurrentTime, toZonedTime } from '@/shared/lib/zonedTime'
import type { AppServices } from '@/shared/services'
import { listAlertLog, pruneAlertLog, upsertAlertLog } from '../api/alertLogRepository'
import { loadAlertSources } from '../api/alertSourceQueries'
import { inferDeliveries, selectRecentNotifications } from './alertLog'
import { alertStatusStore } from './alertStatus'
import { applyPlan } from './applyPlan'
import { listUnloggedDeliveries } from './deliveries'
import { planNotifications } from './notificationPlan'
import { configureNotifier } from './statusNotices'

/** Returns a function that makes the device's notifications match the database. */
export function createNotificationReconciler(services: AppServices): () => Promise<void> {
  const { database, notifier, clock, i18n } = services
  const statusStore = services.stores.getStore(alertStatusStore)
  const scheduledIds = new Set<string>()
  let configuredLanguage: string | null = null

  async function reconcileNotifications() {
    const { language } = i18n
    if (language !== configuredLanguage) await configureNotifier(services)
    configuredLanguage = language

    const permissions = {
      notifications: await notifier.getPermission(),
      hasExactAlarms: await notifier.hasExactAlarmPermission(),
    }
    // In this order, a notification that fires meanwhile is neither missed nor taken for overdue.
    const now = getCurrentTime(clock)
    const pending = await notifier.listPendingNotifications()
    const displayed = await notifier.listDisplayedNotifications()

    const device = { pending, displayed: selectRecentNotifications(displayed, now.timestamp) }
    const fireTimestamps = device.displayed.map(({ fireAt }) => Date.parse(fireAt))
    const fromTime = toZonedTime(Math.min(now.timestamp, ...fireTimestamps) - DAY_MS, now.timeZone)
    const { sources, log } = await database.runTransaction(async transaction => ({
      sources: await loadAlertSources(transaction, fromTime.date),
      log: await listAlertLog(transaction, now.timestamp),
    }))
    const deliveries = inferDeliveries(log, device, now.timestamp)
    const knownEntries = [...log, ...deliveries, ...listUnloggedDeliveries(services, now)]
    const plan = planNotifications({ sources, device, log: knownEntries, now }, i18n)

    const { logEntries, unscheduledKeys, hasFailure } = await applyPlan(services, plan, {
      device: { pending, displayed },
      permissions,
      scheduledIds,
    })
    statusStore.setState({
      permissions,
      plannedKinds: uniq(plan.pending.map(({ kind }) => kind)),
      firstOmittedTimestamp: plan.firstOmittedTimestamp,
      hasFailure,
    })

    const newEntries = [...deliveries, ...logEntries]
    if (newEntries.length + unscheduledKeys.length === 0) return
    await database.runTransaction(async transaction => {
      await pruneAlertLog(transaction, unscheduledKeys, now.timestamp)
      await upsertAlertLog(transaction, newEntries)
    })
  }

  return () =>
    reconcileNotifications().catch((error: unknown) => {
      statusStore.setState({ hasFailure: true })
      throw error
    })
}
