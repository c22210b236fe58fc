import { sumBy } from 'es-toolkit'
import type { IsoDate, IsoDateTime } from '@/shared/lib/date'
import type { Hundredths, Unit } from '@/shared/lib/quantity'
import { divideIntoPacks, getAmountLeft } from './amount'
import type { CabinetItem } from './cabinetItem'
import { compareByExpiry, getEffectiveExpiryDate } from './expiry'

/** What one dose took from one item. */
export interface StockDeduction {
  itemId: string
  quantity: Hundredths
  /** The item's `countVersion` at the time of the deduction. */
  countVersion: number
}

interface TakenDose {
  quantity: Hundredths
  unit: Unit
  takenAt: IsoDateTime
  /** The local date of `takenAt`. */
  date: IsoDate
}

/**
 * Deducts `dose` from `items`, which are all the items of one medicine key, in order of use. The
 * deductions total less than `dose.quantity` when the stock does not cover it.
 */
export function deductStock(
  items: readonly CabinetItem[],
  dose: TakenDose,
  now: IsoDateTime,
): { changedItems: CabinetItem[]; deductions: StockDeduction[] } {
  // An instant after `now` was stored before the clock was set back, so it precedes the dose.
  const isAfterDose = (instant: IsoDateTime) => dose.takenAt < instant && instant <= now
  const sourceItems = items
    .filter(item => item.unit === dose.unit && !isAfterDose(item.createdAt))
    .filter(item => getEffectiveExpiryDate(item) >= dose.date)
    .sort(compareByExpiry)

  const changedItems: CabinetItem[] = []
  const deductions: StockDeduction[] = []
  let remainingQuantity = dose.quantity
  for (const item of sourceItems) {
    // The recount already reflects this dose, so the next item must not supply it either.
    if (isAfterDose(item.countedAt)) break
    const quantity = Math.min(remainingQuantity, getAmountLeft(item) ?? 0)
    if (quantity === 0) continue
    changedItems.push(addAmount(item, -quantity, now))
    deductions.push({ itemId: item.id, quantity, countVersion: item.countVersion })
    remainingQuantity -= quantity
  }
  return { changedItems, deductions }
}

/** Reverses `deductions` and returns the changed items. Skips an item that was recounted since. */
export function returnStock(
  items: readonly CabinetItem[],
  deductions: readonly StockDeduction[],
  now: IsoDateTime,
): CabinetItem[] {
  return items.flatMap(item => {
    const itemDeductions = deductions.filter(
      ({ itemId, countVersion }) => itemId === item.id && countVersion === item.countVersion,
    )
    const quantity = sumBy(itemDeductions, deduction => deduction.quantity)
    return quantity > 0 ? [addAmount(item, quantity, now)] : []
  })
}

function addAmount(item: CabinetItem, quantity: Hundredths, now: IsoDateTime): CabinetItem {
  if (item.unitsPerPack === null) return item
  const amount = getAmountLeft(item)! + quantity
  return { ...item, ...divideIntoPacks(amount, item.unitsPerPack), updatedAt: now }
}
