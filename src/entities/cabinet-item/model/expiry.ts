import { addDays, type IsoDate } from '@/shared/lib/date'
import { compareText } from '@/shared/lib/text'
import type { CabinetItem } from './cabinetItem'

export const ITEM_STATUSES = ['ok', 'soon', 'expired', 'outOfStock'] as const

export type ItemStatus = (typeof ITEM_STATUSES)[number]

/** Computed once per list, so that each item costs only string comparisons. */
export interface ExpiryThresholds {
  today: IsoDate
  /** The latest expiry that counts as soon. Null when no expiry rule is enabled. */
  lastSoonDate: IsoDate | null
}

type ExpiryFields = Pick<CabinetItem, 'expiryDate' | 'openedDate' | 'daysAfterOpening'>

export function getExpiryThresholds(
  today: IsoDate,
  warningDayCount: number | null,
): ExpiryThresholds {
  return { today, lastSoonDate: warningDayCount === null ? null : addDays(today, warningDayCount) }
}

/** The last day of use: the date on the pack, or the end of the period after opening if earlier. */
export function getEffectiveExpiryDate({
  expiryDate,
  openedDate,
  daysAfterOpening,
}: ExpiryFields): IsoDate {
  if (openedDate === null || daysAfterOpening === null) return expiryDate
  const periodEndDate = addDays(openedDate, daysAfterOpening)
  return periodEndDate < expiryDate ? periodEndDate : expiryDate
}

/** An item without packs is never `expired` or `soon`: nothing is left to discard. */
export function getItemStatus(
  item: CabinetItem,
  { today, lastSoonDate }: ExpiryThresholds,
): ItemStatus {
  if (item.packCount === 0) return 'outOfStock'
  const expiryDate = getEffectiveExpiryDate(item)
  if (expiryDate < today) return 'expired'
  return lastSoonDate !== null && expiryDate <= lastSoonDate ? 'soon' : 'ok'
}

export function isUsableItem(item: CabinetItem, date: IsoDate): boolean {
  return item.packCount > 0 && getEffectiveExpiryDate(item) >= date
}

/**
 * The order in which stock is used: earliest expiry, then a started pack, then the oldest item.
 * Different medicines with one expiry are ordered by name, which is the start of their key.
 */
export function compareByExpiry(first: CabinetItem, second: CabinetItem): number {
  return (
    compareText(getEffectiveExpiryDate(first), getEffectiveExpiryDate(second)) ||
    compareText(first.medicineKey, second.medicineKey) ||
    Number(hasStartedPack(second)) - Number(hasStartedPack(first)) ||
    compareText(first.createdAt, second.createdAt) ||
    compareText(first.id, second.id)
  )
}

/** Returns the items in the order in which they are used. */
export function listUsableItems(items: readonly CabinetItem[], date: IsoDate): CabinetItem[] {
  return items.filter(item => isUsableItem(item, date)).sort(compareByExpiry)
}

function hasStartedPack(item: CabinetItem): boolean {
  return item.usedUnitCount > 0 || item.openedDate !== null
}
