import { difference } from 'es-toolkit'
import { listDoseRecords, loadDayContext, reviseDueDoses } from '@/entities/dose-record'
import {
  alignSteps,
  getReminderById,
  listReminders,
  listSteps,
  reviseReminder,
  upsertReminders,
} from '@/entities/dose-reminder'
import type { Transaction } from '@/shared/database'
import { addDays, countDaysBetween } from '@/shared/lib/date'
import { getCurrentTime, type ZonedTime } from '@/shared/lib/zonedTime'
import type { SqlExecutor } from '@/shared/ports'
import type { AppServices } from '@/shared/services'
import {
  listFutureChanges,
  setHistoryCutoff,
  type FutureChange,
} from '../api/futureChangeRepository'
import { insertRevisionSnapshot, releaseExpiredSnapshots } from '../api/revisionSnapshotRepository'

/** A nearer date can be reached between two reconciliations without the clock being set. */
const MIN_CLOCK_JUMP_DAYS = 3

/**
 * Moves to today the edits and history deletions that were made while the clock was ahead. They
 * would otherwise silence their reminder until the date that the clock showed. If the clock then
 * jumps back to the date of an edit, it was behind instead, and the edit gets its date back.
 *
 * A westward zone change also dates recent changes in the future. They stay as they are while
 * `hasDeliveredUpcomingDose` is true, because redating would apply them to that dose.
 */
export async function redateFutureChanges(
  { database, clock }: AppServices,
  hasDeliveredUpcomingDose: (executor: SqlExecutor, now: ZonedTime) => Promise<boolean>,
): Promise<void> {
  const now = getCurrentTime(clock)
  let changes = await listFutureChanges(database, now)
  if (changes.some(({ kind }) => kind === 'expiredSnapshot')) {
    await database.runTransaction(transaction => releaseExpiredSnapshots(transaction, now))
    changes = await listFutureChanges(database, now)
  }
  if (changes.length === 0 || (await hasDeliveredUpcomingDose(database, now))) return
  for (const change of changes) {
    await database.runTransaction(transaction =>
      change.kind === 'cutoff'
        ? setHistoryCutoff(transaction, change.reminderId, now.date)
        : redateRevision(transaction, change, now),
    )
  }
}

async function redateRevision(transaction: Transaction, change: FutureChange, now: ZonedTime) {
  // Records that are nearer to today than to the revision show that the clock is behind now.
  const laterRecords = await listDoseRecords(transaction, {
    fromDate: addDays(now.date, MIN_CLOCK_JUMP_DAYS),
    toDate: addDays(now.date, Math.ceil(countDaysBetween(now.date, change.date) / 2)),
  })
  if (laterRecords.length > 0) return

  const reminders = await listReminders(transaction)
  const reminder = getReminderById(reminders, change.reminderId)
  const context = await loadDayContext(transaction, now)
  const revised = await reviseDueDoses(transaction, reviseReminder(reminder, {}, context), now)
  const steps = listSteps(reminders, reminder).map(step => (step === reminder ? revised : step))
  const redatedSteps = difference(alignSteps(steps, context), reminders)
  await upsertReminders(transaction, redatedSteps)

  if (countDaysBetween(now.date, change.date) < MIN_CLOCK_JUMP_DAYS) return
  for (const redated of redatedSteps) {
    const original = getReminderById(reminders, redated.id)
    await insertRevisionSnapshot(transaction, { original, redated, changeDate: change.date }, now)
  }
}
