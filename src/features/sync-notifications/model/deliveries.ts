import { isUpcoming } from '@/entities/dose-reminder'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import type { LocalNotification, SqlExecutor } from '@/shared/ports'
import type { AppServices } from '@/shared/services'
import type { StoreDefinition } from '@/shared/store'
import { listAlertLog, upsertAlertLog } from '../api/alertLogRepository'
import { parseDoseAlertTime } from './alert'
import { CLOCK_TOLERANCE_MS, createLogEntries, type AlertLogEntry } from './alertLog'

const unloggedDeliveryStore: StoreDefinition<readonly AlertLogEntry[]> = { initialState: [] }

/** Call it for each notification event, which proves that the notification was displayed. */
export async function logDelivery(
  { database, clock, stores }: AppServices,
  notification: LocalNotification,
): Promise<void> {
  const entries = createLogEntries(notification, 'delivered', clock.getTimestamp())
  try {
    await database.runTransaction(transaction => upsertAlertLog(transaction, entries))
  } catch (error) {
    stores.getStore(unloggedDeliveryStore).setState(state => [...state, ...entries], true)
    throw error
  }
}

/** The deliveries that this process could not log, as on a full disk. */
export function listUnloggedDeliveries({ stores }: AppServices, now: ZonedTime): AlertLogEntry[] {
  return stores
    .getStore(unloggedDeliveryStore)
    .getState()
    .filter(({ timestamp }) => timestamp <= now.timestamp + CLOCK_TOLERANCE_MS)
}

/** True when a zone change has put the time of an already delivered dose after `now`. */
export async function hasDeliveredUpcomingDose(
  executor: SqlExecutor,
  now: ZonedTime,
): Promise<boolean> {
  return (await listAlertLog(executor, now.timestamp))
    .filter(({ status, timestamp }) => status === 'delivered' && timestamp <= now.timestamp)
    .flatMap(({ key }) => parseDoseAlertTime(key) ?? [])
    .some(dose => isUpcoming(dose, now))
}
