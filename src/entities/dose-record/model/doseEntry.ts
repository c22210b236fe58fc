import { getItemTitle, type CabinetItem } from '@/entities/cabinet-item'
import {
  getOccurrenceKey,
  listOccurrences,
  type DoseReminder,
  type Occurrence,
} from '@/entities/dose-reminder'
import { compareText } from '@/shared/lib/text'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import {
  DOSE_FILTER_FIELDS,
  getDoseKey,
  type DoseFilter,
  type DoseQuery,
  type DoseRecord,
  type DoseSnapshot,
  type DoseSnooze,
  type HistoryCutoff,
} from './doseRecord'
import { getDuePeriod, getOccurrenceStatus, type DoseStatus } from './doseStatus'

/** A dose as it is listed: a record, or an occurrence that has none. */
export interface DoseEntry extends DoseSnapshot {
  /** Stays the same when the dose is answered or cleared. */
  key: string
  status: DoseStatus
  record: DoseRecord | null
  snooze: DoseSnooze | null
  /** Null for an unscheduled dose, and for a record whose occurrence no longer exists. */
  occurrence: Occurrence | null
}

/** What is stored about the doses of one query. */
export interface DoseLog {
  query: DoseQuery
  records: readonly DoseRecord[]
  snoozes: readonly DoseSnooze[]
  cutoffs: readonly HistoryCutoff[]
}

export interface DoseSources {
  reminders: readonly DoseReminder[]
  itemsById: ReadonlyMap<string, CabinetItem>
}

export function getMedicineSnapshot(item: CabinetItem) {
  return { itemId: item.id, medicineKey: item.medicineKey, medicineName: getItemTitle(item) }
}

/** Returns the reminders that have, or once had, doses that match `filter`. */
export function filterReminders(
  { reminders, itemsById }: DoseSources,
  filter: DoseFilter,
): DoseReminder[] {
  return reminders.filter(({ id, itemId, revisions }) => {
    const medicineKey = itemsById.get(itemId)?.medicineKey
    return (
      medicineKey !== undefined &&
      revisions.some(({ personName }) =>
        isMatchingDose({ reminderId: id, medicineKey, personName }, filter),
      )
    )
  })
}

/**
 * Merges the occurrences and records of `log.query`, ordered by date, time and person. A record is
 * listed with its own snapshot, whether or not its occurrence still exists.
 */
export function listDoseEntries(sources: DoseSources, log: DoseLog, now: ZonedTime): DoseEntry[] {
  const { query } = log
  const duePeriod = getDuePeriod(now)
  const snoozesByKey = new Map(log.snoozes.map(snooze => [getOccurrenceKey(snooze), snooze]))
  const cutoffDates = new Map(log.cutoffs.map(({ reminderId, date }) => [reminderId, date]))
  const entries = log.records.map(toDoseEntry)
  const answeredEntries = new Map(entries.map(entry => [entry.key, entry]))

  for (const reminder of filterReminders(sources, query)) {
    const medicine = getMedicineSnapshot(sources.itemsById.get(reminder.itemId)!)
    const isDeleted = ({ date }: Occurrence) => date < (cutoffDates.get(reminder.id) ?? date)

    for (const occurrence of listOccurrences(reminder, query.fromDate, query.toDate)) {
      const key = getOccurrenceKey(occurrence)
      const answeredEntry = answeredEntries.get(key)
      if (answeredEntry) {
        answeredEntry.occurrence = occurrence
        continue
      }
      const snooze = snoozesByKey.get(key) ?? null
      const status = getOccurrenceStatus(reminder, occurrence, snooze, duePeriod)
      if (status === 'unconfirmed' && isDeleted(occurrence)) continue
      entries.push({ ...occurrence, ...medicine, key, status, record: null, snooze, occurrence })
    }
  }
  return entries.filter(entry => isMatchingDose(entry, query)).sort(compareEntries)
}

export function toDoseEntry(record: DoseRecord): DoseEntry {
  return { ...record, key: getDoseKey(record), record, snooze: null, occurrence: null }
}

function isMatchingDose(dose: Pick<DoseSnapshot, keyof DoseFilter>, filter: DoseFilter): boolean {
  return DOSE_FILTER_FIELDS.every(
    field => filter[field] === undefined || filter[field] === dose[field],
  )
}

function compareEntries(first: DoseEntry, second: DoseEntry): number {
  return (
    compareText(first.date, second.date) ||
    compareText(first.time, second.time) ||
    compareText(first.personName ?? '', second.personName ?? '') ||
    compareText(first.medicineKey, second.medicineKey) ||
    compareText(first.key, second.key)
  )
}
