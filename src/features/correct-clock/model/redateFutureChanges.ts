import { difference } from 'es-toolkit'
import { listDoseRecords, loadDayContext } from '@/entities/dose-record'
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
import type { AppServices } from '@/shared/services'
import {
  listFutureChanges,
  setHistoryCutoff,
  type FutureChange,
} from '../api/futureChangeRepository'

/** An edit can add a revision for tomorrow, and a zone change can move the date back by a day. */
const TOLERANCE_DAYS = 2

/**
 * Moves to today the edits and history deletions that were made while the clock was ahead. They
 * would otherwise silence their reminder until the date that the clock showed.
 */
export async function redateFutureChanges({ database, clock }: AppServices): Promise<void> {
  const now = getCurrentTime(clock)
  for (const change of await listFutureChanges(database, addDays(now.date, TOLERANCE_DAYS))) {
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
    fromDate: addDays(now.date, TOLERANCE_DAYS + 1),
    toDate: addDays(now.date, Math.ceil(countDaysBetween(now.date, change.date) / 2)),
  })
  if (laterRecords.length > 0) return

  const reminders = await listReminders(transaction)
  const reminder = getReminderById(reminders, change.reminderId)
  const context = await loadDayContext(transaction, now)
  const steps = listSteps(reminders, reminder).map(step =>
    step === reminder ? reviseReminder(step, {}, context) : step,
  )
  await upsertReminders(transaction, difference(alignSteps(steps, context), reminders))
}
