import { upsertRows, type Table, type Transaction } from '@/shared/database'
import { DAY_MS, toIsoDateTime } from '@/shared/lib/date'
import type { SqlExecutor } from '@/shared/ports'
import type { DoseSnooze } from '../model/doseRecord'

/** A snooze is kept after it fires, while its notification can still be on screen. */
const RETENTION_MS = 7 * DAY_MS

const DOSE_SNOOZES_TABLE: Table<DoseSnooze> = {
  name: 'doseSnoozes',
  columns: ['reminderId', 'doseTimeId', 'date', 'fireAt'],
}

export function listDoseSnoozes(executor: SqlExecutor): Promise<DoseSnooze[]> {
  return executor.execute<DoseSnooze>('SELECT * FROM doseSnoozes')
}

export async function upsertDoseSnoozes(
  transaction: Transaction,
  snoozes: readonly DoseSnooze[],
): Promise<void> {
  if (snoozes.length === 0) return
  await upsertRows(transaction, DOSE_SNOOZES_TABLE, snoozes)
  transaction.markChanged('doseSnoozes')
}

/** Deletes the snoozes of answered doses and those that fired `RETENTION_MS` before `timestamp`. */
export async function deleteObsoleteSnoozes(
  transaction: Transaction,
  timestamp: number,
): Promise<void> {
  await transaction.execute(
    `DELETE FROM doseSnoozes AS snooze WHERE fireAt < ? OR EXISTS (
       SELECT 1 FROM doseRecords
       WHERE (reminderId, date, doseTimeId) = (snooze.reminderId, snooze.date, snooze.doseTimeId)
     )`,
    [toIsoDateTime(timestamp - RETENTION_MS)],
  )
  transaction.markChanged('doseSnoozes')
}
