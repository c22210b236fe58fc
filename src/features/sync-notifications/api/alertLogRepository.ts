import { SQL_LIST, upsertRows, type Table, type Transaction } from '@/shared/database'
import type { SqlExecutor } from '@/shared/ports'
import { CLOCK_TOLERANCE_MS, LOG_RETENTION_MS, type AlertLogEntry } from '../model/alertLog'

// No store or query mirrors this table, so its writes mark no topic as changed.
const ALERT_LOG_TABLE: Table<AlertLogEntry> = {
  name: 'alertLog',
  columns: ['key', 'status', 'timestamp'],
}

export function listAlertLog(executor: SqlExecutor, timestamp: number): Promise<AlertLogEntry[]> {
  return executor.execute<AlertLogEntry>('SELECT * FROM alertLog WHERE timestamp BETWEEN ? AND ?', [
    timestamp - LOG_RETENTION_MS,
    timestamp + CLOCK_TOLERANCE_MS,
  ])
}

export function upsertAlertLog(
  transaction: Transaction,
  entries: readonly AlertLogEntry[],
): Promise<void> {
  return upsertRows(transaction, ALERT_LOG_TABLE, entries)
}

/** Deletes the entries that have expired, and the scheduled ones among `unscheduledKeys`. */
export async function pruneAlertLog(
  transaction: Transaction,
  unscheduledKeys: readonly string[],
  timestamp: number,
): Promise<void> {
  await transaction.execute(
    `DELETE FROM alertLog WHERE timestamp < ? OR (status = 'scheduled' AND key IN ${SQL_LIST})`,
    [timestamp - LOG_RETENTION_MS, JSON.stringify(unscheduledKeys)],
  )
}
