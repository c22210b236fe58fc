import { sortBy } from 'es-toolkit'
import { deductStock, type CabinetItem } from '@/entities/cabinet-item'
import { getDoseKey, getTakenTime, type DoseRecord } from '@/entities/dose-record'
import { getOccurrenceKey, listOccurrences } from '@/entities/dose-reminder'
import type { IsoDateTime } from '@/shared/lib/date'
import { indexBy } from '@/shared/lib/indexBy'
import type { RestoredData } from './backupData'

/** A reminder that was deleted and created again has other ids for the same doses. */
function reassignOccurrences(records: readonly DoseRecord[], { items, reminders }: RestoredData) {
  const medicineKeys = new Map(items.map(item => [item.id, item.medicineKey]))
  const remindersByMedicine = indexBy(reminders, ({ itemId }) => [medicineKeys.get(itemId)!])
  const answeredKeys = new Set(records.map(getDoseKey))

  return records.map(record => {
    if (record.reminderId === null) return record
    const occurrences = (remindersByMedicine.get(record.medicineKey) ?? []).flatMap(reminder =>
      listOccurrences(reminder, record.date, record.date),
    )
    if (occurrences.map(getOccurrenceKey).includes(getDoseKey(record))) return record
    const match = occurrences.find(
      occurrence =>
        occurrence.time === record.time &&
        occurrence.personName === record.personName &&
        !answeredKeys.has(getOccurrenceKey(occurrence)),
    )
    if (!match) return record
    answeredKeys.add(getOccurrenceKey(match))
    return { ...record, reminderId: match.reminderId, doseTimeId: match.doseTimeId }
  })
}

/** Replaces the deductions of `records` with ones from `items`, whose amounts predate them. */
function deductRecords(
  records: readonly DoseRecord[],
  items: readonly CabinetItem[],
  now: IsoDateTime,
) {
  const itemsById = new Map(items.map(item => [item.id, item]))
  const itemsByMedicine = indexBy(items, item => [item.medicineKey])

  const deductedRecords = sortBy(records, ['date', 'time']).map(record => {
    const { quantity, unit, takenAt } = record
    if (quantity === null || unit === null || takenAt === null) return record
    const { changedItems, deductions } = deductStock(
      (itemsByMedicine.get(record.medicineKey) ?? []).map(({ id }) => itemsById.get(id)!),
      { quantity, unit, takenAt, date: getTakenTime(record)!.date },
      now,
    )
    for (const item of changedItems) itemsById.set(item.id, item)
    return { ...record, deductions }
  })
  return { items: [...itemsById.values()], records: deductedRecords }
}

/**
 * Adds those of `storedRecords` that `data` lacks, because a dose that lost its record would be
 * asked for again. Of two records of one dose, the restored one applies unless only the other is
 * `taken`.
 */
export function mergeDoseRecords(
  data: RestoredData,
  storedRecords: readonly DoseRecord[],
  now: IsoDateTime,
): { data: RestoredData; keptDoseCount: number } {
  const recordsByKey = new Map(data.doseRecords.map(record => [getDoseKey(record), record]))
  const keysById = new Map([...recordsByKey].map(([key, record]) => [record.id, key]))

  const keptRecords: DoseRecord[] = []
  for (const record of reassignOccurrences(storedRecords, data)) {
    const key = keysById.get(record.id) ?? getDoseKey(record)
    const restoredStatus = recordsByKey.get(key)?.status
    if (restoredStatus === 'taken' || restoredStatus === record.status) continue
    recordsByKey.delete(key)
    keptRecords.push(record)
  }

  const { items, records } = deductRecords(keptRecords, data.items, now)
  return {
    data: { ...data, items, doseRecords: [...recordsByKey.values(), ...records] },
    keptDoseCount: records.length,
  }
}
