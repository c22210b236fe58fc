import { pick, uniq } from 'es-toolkit'
import { createCabinet, listCabinetItemsByIds } from '@/entities/cabinet-item'
import {
  getOccurrenceKey,
  listRemindersByIds,
  type DoseReminder,
  type OccurrenceRef,
} from '@/entities/dose-reminder'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import type { SqlExecutor } from '@/shared/ports'
import { listDoseEntries, type DoseEntry, type DoseLog, type DoseSources } from '../model/doseEntry'
import type { DoseQuery } from '../model/doseRecord'
import { listDoseRecords } from './doseRecordRepository'
import { listDoseSnoozes } from './doseSnoozeRepository'
import { listHistoryCutoffs } from './historyCutoffRepository'

export async function loadDoseLog(executor: SqlExecutor, query: DoseQuery): Promise<DoseLog> {
  return {
    query,
    // A record can name another medicine or person than its occurrence does now. Filtering by
    // those here would make that occurrence look unanswered.
    records: await listDoseRecords(executor, pick(query, ['fromDate', 'toDate', 'reminderId'])),
    snoozes: await listDoseSnoozes(executor),
    cutoffs: await listHistoryCutoffs(executor),
  }
}

export async function loadDoseSources(
  executor: SqlExecutor,
  reminders: readonly DoseReminder[],
): Promise<DoseSources> {
  const itemIds = reminders.map(({ itemId }) => itemId)
  const { itemsById } = createCabinet(await listCabinetItemsByIds(executor, itemIds))
  return { reminders, itemsById }
}

/** Leaves out each of `occurrences` that no longer exists and has no record. */
export async function loadDoseEntries(
  executor: SqlExecutor,
  occurrences: readonly OccurrenceRef[],
  now: ZonedTime,
): Promise<DoseEntry[]> {
  if (occurrences.length === 0) return []
  const dates = occurrences.map(({ date }) => date).sort()
  const log = await loadDoseLog(executor, { fromDate: dates[0]!, toDate: dates.at(-1)! })
  const reminderIds = uniq(occurrences.map(({ reminderId }) => reminderId))
  const sources = await loadDoseSources(executor, await listRemindersByIds(executor, reminderIds))
  const keys = new Set(occurrences.map(getOccurrenceKey))
  return listDoseEntries(sources, log, now).filter(({ key }) => keys.has(key))
}
