import { insertRows, type Table, type Transaction } from '@/shared/database'
import type { SqlExecutor } from '@/shared/ports'
import type { HistoryCutoff } from '../model/doseRecord'

const HISTORY_CUTOFFS_TABLE: Table<HistoryCutoff> = {
  name: 'historyCutoffs',
  columns: ['reminderId', 'date'],
}

/** Leaves out the cutoffs of deleted reminders. */
export function listHistoryCutoffs(executor: SqlExecutor): Promise<HistoryCutoff[]> {
  return executor.execute<HistoryCutoff>(
    'SELECT * FROM historyCutoffs WHERE reminderId IN (SELECT id FROM doseReminders)',
  )
}

/** A cutoff never moves to an earlier date. */
export async function upsertHistoryCutoffs(
  transaction: Transaction,
  cutoffs: readonly HistoryCutoff[],
): Promise<void> {
  await insertRows(
    transaction,
    HISTORY_CUTOFFS_TABLE,
    cutoffs,
    'ON CONFLICT DO UPDATE SET date = max(date, excluded.date)',
  )
  transaction.markChanged('doseRecords')
}
