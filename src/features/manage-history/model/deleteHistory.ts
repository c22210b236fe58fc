import { union } from 'es-toolkit'
import {
  deleteDoseRecords,
  filterReminders,
  getDuePeriod,
  listRecordedReminderIds,
  loadDoseSources,
  upsertHistoryCutoffs,
  type DoseFilter,
} from '@/entities/dose-record'
import { listReminders } from '@/entities/dose-reminder'
import { addDays } from '@/shared/lib/date'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import type { AppServices } from '@/shared/services'

/**
 * Deletes the doses of earlier days that match `filter`, without changing the stock. A day on which
 * a dose can still be due is kept: without its records, answered doses would be asked for again.
 */
export function deleteHistory({ database, clock }: AppServices, filter: DoseFilter): Promise<void> {
  return database.runTransaction(async transaction => {
    const cutoffDate = getDuePeriod(getCurrentTime(clock)).start.date
    const query = { ...filter, toDate: addDays(cutoffDate, -1) }
    const sources = await loadDoseSources(transaction, await listReminders(transaction))
    const reminderIds = union(
      filterReminders(sources, filter).map(({ id }) => id),
      await listRecordedReminderIds(transaction, query),
    )
    await deleteDoseRecords(transaction, query)
    await upsertHistoryCutoffs(
      transaction,
      reminderIds.map(reminderId => ({ reminderId, date: cutoffDate })),
    )
  })
}
