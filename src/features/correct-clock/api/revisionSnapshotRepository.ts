import type { DoseReminder } from '@/entities/dose-reminder'
import type { Transaction } from '@/shared/database'
import { HOUR_MS, type IsoDate } from '@/shared/lib/date'
import type { ZonedTime } from '@/shared/lib/zonedTime'

/** A clock that runs on for this long after it was set back is taken as correct. */
const SNAPSHOT_LIFETIME_MS = HOUR_MS

/** `changeDate` is the date that the redated change had. */
export async function insertRevisionSnapshot(
  transaction: Transaction,
  {
    original,
    redated,
    changeDate,
  }: { original: DoseReminder; redated: DoseReminder; changeDate: IsoDate },
  now: ZonedTime,
): Promise<void> {
  await transaction.execute('INSERT INTO revisionSnapshots VALUES (?, ?, ?, ?, ?)', [
    original.id,
    JSON.stringify(original.revisions),
    JSON.stringify(redated.revisions),
    changeDate,
    now.timestamp + SNAPSHOT_LIFETIME_MS,
  ])
}

/** First restores each one whose date is reached and whose reminder has not changed since. */
export async function releaseExpiredSnapshots(
  transaction: Transaction,
  now: ZonedTime,
): Promise<void> {
  const snapshots = await transaction.execute<
    Record<'reminderId' | 'originalRevisions' | 'redatedRevisions', string>
  >(
    `SELECT * FROM revisionSnapshots WHERE expiryTimestamp < ? AND changeDate <= ?
     ORDER BY rowid DESC`,
    [now.timestamp, now.date],
  )
  for (const { reminderId, originalRevisions, redatedRevisions } of snapshots) {
    await transaction.execute(
      'UPDATE doseReminders SET revisions = ? WHERE id = ? AND revisions = ?',
      [originalRevisions, reminderId, redatedRevisions],
    )
    transaction.markChanged('doseReminders', [reminderId])
  }
  await transaction.execute('DELETE FROM revisionSnapshots WHERE expiryTimestamp < ?', [
    now.timestamp,
  ])
}
