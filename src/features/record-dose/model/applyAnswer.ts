import { pick, sumBy } from 'es-toolkit'
import {
  deductStock,
  returnStock,
  type CabinetItem,
  type StockDeduction,
} from '@/entities/cabinet-item'
import type { DoseEntry, DoseRecord, DoseRecordStatus } from '@/entities/dose-record'
import { toIsoDateTime, type IsoDateTime } from '@/shared/lib/date'
import type { Hundredths } from '@/shared/lib/quantity'
import { createUuid } from '@/shared/lib/uuid'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import { getDefaultTakenTime } from './doseTiming'

export interface DoseAnswer {
  status: DoseRecordStatus | 'cleared'
  /** When a `taken` dose was taken; by default `getDefaultTakenTime`. */
  takenTime?: ZonedTime
}

const SNAPSHOT_FIELDS = [
  'reminderId',
  'doseTimeId',
  'itemId',
  'medicineKey',
  'medicineName',
  'personName',
  'doseText',
  'quantity',
  'unit',
] as const

/** Computes the records and the stock after `answer`. `items` are all items of the medicines. */
export function applyAnswer(
  entries: readonly DoseEntry[],
  { status, takenTime }: DoseAnswer,
  items: readonly CabinetItem[],
  now: ZonedTime,
): { records: DoseRecord[]; changedItems: CabinetItem[] } {
  const records: DoseRecord[] = []
  let currentItems = items

  for (const entry of entries) {
    const time = status === 'taken' ? (takenTime ?? getDefaultTakenTime(entry, now)) : null
    const medicineItems = currentItems.filter(item => item.medicineKey === entry.medicineKey)
    const stock = updateStock(medicineItems, entry, time, toIsoDateTime(now.timestamp))
    currentItems = replaceItems(currentItems, stock.items)
    if (status === 'cleared') continue

    const isScheduled = entry.reminderId !== null
    records.push({
      ...pick(entry, SNAPSHOT_FIELDS),
      ...pick(time && !isScheduled ? time : entry, ['date', 'time']),
      id: entry.record?.id ?? (isScheduled ? createUuid() : entry.key),
      status,
      takenAt: time && toIsoDateTime(time.timestamp),
      timeZone: (time ?? now).timeZone,
      deductions: stock.deductions,
    })
  }
  return { records, changedItems: currentItems.filter((item, index) => item !== items[index]) }
}

/** The quantity that a new dose would deduct from `items`, the items of its medicine. */
export function previewDeduction(
  items: readonly CabinetItem[],
  dose: Pick<DoseEntry, 'quantity' | 'unit'>,
  takenTime: ZonedTime,
  now: ZonedTime,
): Hundredths {
  const entry = { ...dose, record: null }
  const { deductions } = updateStock(items, entry, takenTime, toIsoDateTime(now.timestamp))
  return sumBy(deductions, ({ quantity }) => quantity)
}

/** Reverses what the entry's record deducted, then deducts the dose unless `takenTime` is null. */
function updateStock(
  items: readonly CabinetItem[],
  { record, quantity, unit }: Pick<DoseEntry, 'record' | 'quantity' | 'unit'>,
  takenTime: ZonedTime | null,
  now: IsoDateTime,
): { items: readonly CabinetItem[]; deductions: StockDeduction[] } {
  const restoredItems = replaceItems(items, returnStock(items, record?.deductions ?? [], now))
  if (takenTime === null || quantity === null || unit === null) {
    return { items: restoredItems, deductions: [] }
  }

  const takenAt = toIsoDateTime(takenTime.timestamp)
  // The pack that supplied a retimed dose may be gone, and another must not supply it again.
  if (record?.takenAt && !hasRecountBetween(items, record.takenAt, takenAt)) {
    return { items, deductions: record.deductions }
  }

  const dose = { quantity, unit, takenAt, date: takenTime.date }
  const { changedItems, deductions } = deductStock(restoredItems, dose, now)
  return { items: replaceItems(restoredItems, changedItems), deductions }
}

function hasRecountBetween(items: readonly CabinetItem[], first: IsoDateTime, second: IsoDateTime) {
  const [start, end] = first < second ? [first, second] : [second, first]
  return items.some(({ countedAt }) => start < countedAt && countedAt <= end)
}

function replaceItems(items: readonly CabinetItem[], replacements: readonly CabinetItem[]) {
  return items.map(item => replacements.find(({ id }) => id === item.id) ?? item)
}
