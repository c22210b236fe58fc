import { loadDoseEntries, upsertDoseSnoozes } from '@/entities/dose-record'
import { getOccurrenceKey, type OccurrenceRef } from '@/entities/dose-reminder'
import { MINUTE_MS, toIsoDateTime, type IsoDateTime } from '@/shared/lib/date'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import type { AppServices } from '@/shared/services'

const SNOOZE_DURATION_MS = 15 * MINUTE_MS

/**
 * Postpones the alert for the unanswered doses among `occurrences`. `notifiedAt` is the `fireAt` of
 * the notification that was snoozed: a snooze that ends after it shows that this action was already
 * handled, so a repeated delivery changes nothing.
 */
export function snoozeDoses(
  { database, clock }: AppServices,
  occurrences: readonly OccurrenceRef[],
  notifiedAt: IsoDateTime,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const now = getCurrentTime(clock)
    const notifiedTimestamp = Math.min(Date.parse(notifiedAt), now.timestamp)
    const openKeys = (await loadDoseEntries(transaction, occurrences, now))
      .filter(({ record }) => record === null)
      .filter(({ snooze }) => snooze === null || Date.parse(snooze.fireAt) <= notifiedTimestamp)
      .map(({ key }) => key)
    const fireAt = toIsoDateTime(now.timestamp + SNOOZE_DURATION_MS)
    await upsertDoseSnoozes(
      transaction,
      occurrences
        .filter(occurrence => openKeys.includes(getOccurrenceKey(occurrence)))
        .map(occurrence => ({ ...occurrence, fireAt })),
    )
  })
}
