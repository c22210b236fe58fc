import type { Transaction } from '@/shared/database'
import type { IsoDate } from '@/shared/lib/date'
import type { SqlExecutor } from '@/shared/ports'

export interface FutureChange {
  kind: 'revision' | 'cutoff'
  reminderId: string
  date: IsoDate
}

/** The changes dated after `maxDate`, of the reminders that existed by then. */
export function listFutureChanges(
  executor: SqlExecutor,
  maxDate: IsoDate,
): Promise<FutureChange[]> {
  return executor.execute<FutureChange>(
    `SELECT change.* FROM (
       SELECT 'revision' AS kind, id AS reminderId, revisions ->> '$[#-1].effectiveDate' AS date
       FROM doseReminders
       UNION ALL SELECT 'cutoff', reminderId, date FROM historyCutoffs
     ) AS change JOIN doseReminders ON id = reminderId
     WHERE date > ? AND revisions ->> '$[0].effectiveDate' <= ?`,
    [maxDate, maxDate],
  )
}

export async function setHistoryCutoff(
  transaction: Transaction,
  reminderId: string,
  date: IsoDate,
): Promise<void> {
  await transaction.execute('UPDATE historyCutoffs SET date = ? WHERE reminderId = ?', [
    date,
    reminderId,
  ])
  transaction.markChanged('doseRecords')
}
