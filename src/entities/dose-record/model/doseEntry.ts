import { getItemTitle, type CabinetItem } from '@/entities/cabinet-item'
import {
  getOccurrenceKey,
  listOccurrences,
  type DoseReminder,
  type Occurrence,
} from '@/entities/dose-reminder'
import { compareText } from '@/shared/lib/text'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import { groupDoses } from './doseGroup'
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

type MedicineSnapshot = Pick<DoseSnapshot, 'itemId' | 'medicineKey' | 'medicineName'>

export function getMedicineSnapshot(item: CabinetItem): MedicineSnapshot {
  return { itemId: item.id, medicineKey: item.medicineKey, medicineName: getItemTitle(item) }
}

/** Returns the reminders that have, or once had, doses that match `filter`. */
export function filterReminders(
  { reminders, itemsById }: DoseSources,
  filter: DoseFilter,
): DoseReminder[] {
  const isMatchingDose = createDoseMatcher(filter)
  return reminders.filter(({ id, itemId, revisions }) => {
    const medicineKey = itemsById.get(itemId)?.medicineKey
    return (
      medicineKey !== undefined &&
      revisions.some(({ personName }) =>
        isMatchingDose({ reminderId: id, medicineKey, personName }),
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
    const cutoffDate = cutoffDates.get(reminder.id) ?? query.fromDate

    for (const occurrence of listOccurrences(reminder, query.fromDate, query.toDate)) {
      const key = getOccurrenceKey(occurrence)
      const answeredEntry = answeredEntries.get(key)
      if (answeredEntry) {
        answeredEntry.occurrence = occurrence
        continue
      }
      const snooze = snoozesByKey.get(key) ?? null
      const status = getOccurrenceStatus(reminder, occurrence, snooze, duePeriod)
      if (status === 'unconfirmed' && occurrence.date < cutoffDate) continue
      entries.push(
        createEntry(occurrence, medicine, { key, status, record: null, snooze, occurrence }),
      )
    }
  }
  return sortEntries(entries.filter(createDoseMatcher(query)))
}

export function toDoseEntry(record: DoseRecord): DoseEntry {
  const key = getDoseKey(record)
  return createEntry(record, record, {
    key,
    status: record.status,
    record,
    snooze: null,
    occurrence: null,
  })
}

/** Listing the fields is several times faster than spreading on an engine without a JIT. */
function createEntry(
  dose: Omit<DoseSnapshot, keyof MedicineSnapshot>,
  medicine: MedicineSnapshot,
  state: Omit<DoseEntry, keyof DoseSnapshot>,
): DoseEntry {
  return {
    reminderId: dose.reminderId,
    doseTimeId: dose.doseTimeId,
    date: dose.date,
    time: dose.time,
    personName: dose.personName,
    doseText: dose.doseText,
    quantity: dose.quantity,
    unit: dose.unit,
    itemId: medicine.itemId,
    medicineKey: medicine.medicineKey,
    medicineName: medicine.medicineName,
    key: state.key,
    status: state.status,
    record: state.record,
    snooze: state.snooze,
    occurrence: state.occurrence,
  }
}

function createDoseMatcher(filter: DoseFilter) {
  const fields = DOSE_FILTER_FIELDS.filter(field => filter[field] !== undefined)
  return (dose: Pick<DoseSnapshot, keyof DoseFilter>) =>
    fields.every(field => filter[field] === dose[field])
}

/** Sorting the groups and then their members takes far fewer comparisons than one sort. */
function sortEntries(entries: readonly DoseEntry[]): DoseEntry[] {
  return groupDoses(entries)
    .sort((first, second) => compareText(first.key, second.key))
    .flatMap(group =>
      group.entries.sort(
        (first, second) =>
          compareText(first.medicineKey, second.medicineKey) || compareText(first.key, second.key),
      ),
    )
}
