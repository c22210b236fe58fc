import { isUpcoming } from '@/entities/dose-reminder'
import type { Transaction } from '@/shared/database'
import type { IsoDate, TimeOfDay } from '@/shared/lib/date'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import type { SqlExecutor } from '@/shared/ports'

export interface FutureChange {
  kind: 'revision' | 'cutoff' | 'expiredSnapshot'
  reminderId: string
  date: IsoDate
  time: TimeOfDay
}

/**
 * The changes dated after `now`, of the reminders that existed by today, and the snapshots of
 * redated ones that have expired. An edit can append a revision without a time for the next day;
 * the revision before that one dates the edit.
 */
export async function listFutureChanges(
  executor: SqlExecutor,
  now: ZonedTime,
): Promise<FutureChange[]> {
  const changes = await executor.execute<FutureChange>(
    `SELECT kind, reminderId, date, time FROM (
       SELECT 'revision' AS kind, id AS reminderId,
         revision ->> 'effectiveDate' AS date, revision ->> 'effectiveTime' AS time
       FROM (
         SELECT id, revisions -> iif(revisions ->> '$[#-1].effectiveTime' IS NULL, '$[#-2]', '$[#-1]')
           AS revision
         FROM doseReminders
       )
       UNION ALL SELECT 'cutoff', reminderId, date, '00:00' FROM historyCutoffs
     ) JOIN doseReminders ON id = reminderId
     WHERE (date, time) > (?, ?) AND revisions ->> '$[0].effectiveDate' <= ?
     UNION ALL SELECT 'expiredSnapshot', reminderId, changeDate, '00:00' FROM revisionSnapshots
     WHERE expiryTimestamp < ?`,
    [now.date, now.time, now.date, now.timestamp],
  )
  // In a repeated DST hour, a wall-clock time after `now.time` has already passed once.
  return changes.filter(change => change.kind === 'expiredSnapshot' || isUpcoming(change, now))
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
