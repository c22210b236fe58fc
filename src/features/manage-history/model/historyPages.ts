import { compact } from 'es-toolkit'
import {
  filterReminders,
  findLatestRecordDate,
  loadDoseLog,
  type DoseFilter,
  type DoseLog,
  type DoseSources,
} from '@/entities/dose-record'
import { findOccurrenceBefore } from '@/entities/dose-reminder'
import { addDays, type IsoDate } from '@/shared/lib/date'
import type { SqlExecutor } from '@/shared/ports'

const PAGE_DAY_COUNT = 14

interface HistoryPage extends DoseLog {
  /** The date of the latest matching record before this page. */
  previousRecordDate: IsoDate | null
}

export async function loadHistoryPage(
  executor: SqlExecutor,
  filter: DoseFilter,
  toDate: IsoDate,
): Promise<HistoryPage> {
  const fromDate = addDays(toDate, 1 - PAGE_DAY_COUNT)
  const earlierQuery = { ...filter, toDate: addDays(fromDate, -1) }
  return {
    ...(await loadDoseLog(executor, { ...filter, fromDate, toDate })),
    previousRecordDate: await findLatestRecordDate(executor, earlierQuery),
  }
}

/** The last date before `page` that has a record or an occurrence, so that paging skips gaps. */
export function findPreviousPageDate(
  sources: DoseSources,
  { query, cutoffs, previousRecordDate }: HistoryPage,
): IsoDate | undefined {
  const occurrenceDates = filterReminders(sources, query).map(reminder => {
    const date = findOccurrenceBefore(reminder, query.fromDate)?.date
    const cutoff = cutoffs.find(({ reminderId }) => reminderId === reminder.id)
    return date && cutoff && date < cutoff.date ? null : date
  })
  return compact([previousRecordDate, ...occurrenceDates])
    .sort()
    .at(-1)
}
