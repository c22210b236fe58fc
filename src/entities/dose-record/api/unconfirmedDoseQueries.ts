import { listUsableItems } from '@/entities/cabinet-item'
import { isUpcoming, iterateOccurrences } from '@/entities/dose-reminder'
import { DAY_MS } from '@/shared/lib/date'
import { toZonedTime } from '@/shared/lib/zonedTime'
import type { SqlExecutor } from '@/shared/ports'
import { filterReminders, listDoseEntries } from '../model/doseEntry'
import type { ForecastSources } from '../model/stockForecast'
import { loadDoseLog } from './doseLogQueries'

const MAX_LOOKBACK_MS = 365 * DAY_MS

/** Counts the unconfirmed doses since the last recount. Each may or may not have used up stock. */
export async function countUnconfirmedDoses(
  executor: SqlExecutor,
  { cabinet: { itemsById, itemsByMedicineKey }, reminders, now }: Omit<ForecastSources, 'records'>,
  medicineKey: string,
): Promise<number> {
  const [itemInUse] = listUsableItems(itemsByMedicineKey.get(medicineKey) ?? [], now.date)
  if (!itemInUse) return 0
  const startTimestamp = Math.max(Date.parse(itemInUse.countedAt), now.timestamp - MAX_LOOKBACK_MS)
  const start = toZonedTime(startTimestamp, now.timeZone)
  const sources = { reminders, itemsById }

  let count = 0
  for (const reminder of filterReminders(sources, { medicineKey })) {
    if (iterateOccurrences(reminder, start.date).next().done) continue
    const query = { reminderId: reminder.id, fromDate: start.date, toDate: now.date }
    count += listDoseEntries(sources, await loadDoseLog(executor, query), now).filter(
      entry => entry.status === 'unconfirmed' && isUpcoming(entry, start),
    ).length
  }
  return count
}
