import { partition } from 'es-toolkit'
import {
  getEffectiveExpiryDate,
  isUsableItem,
  type Cabinet,
  type CabinetItem,
} from '@/entities/cabinet-item'
import type { StockForecast } from '@/entities/dose-record'
import type { IsoDate } from '@/shared/lib/date'

export const SHORTAGE_HORIZON_DAYS = 7

type ShortageReason =
  | { kind: 'outOfStock' }
  | { kind: 'expired'; expiryDate: IsoDate }
  | { kind: 'runningLow'; lastsThroughDate: IsoDate | null }

export interface Shortage {
  /** Differs for each later shortage of the medicine, so that a dismissal hides only this one. */
  id: string
  /** The item of the medicine that expires last. */
  item: CabinetItem
  reason: ShortageReason
  /** A dose within the horizon is not covered. */
  affectsDoses: boolean
}

export interface ShortageSources extends Pick<Cabinet, 'itemsByMedicineKey'> {
  /** Computed with `SHORTAGE_HORIZON_DAYS`. */
  forecasts: ReadonlyMap<string, StockForecast>
  today: IsoDate
}

/** The shortages that affect doses come first. */
export function listShortages({
  itemsByMedicineKey,
  forecasts,
  today,
}: ShortageSources): Shortage[] {
  const shortages = [...itemsByMedicineKey].flatMap(
    ([medicineKey, items]) => findShortage(items, forecasts.get(medicineKey), today) ?? [],
  )
  return partition(shortages, shortage => shortage.affectsDoses).flat()
}

function findShortage(
  items: readonly CabinetItem[],
  forecast: StockForecast | undefined,
  today: IsoDate,
): Shortage | null {
  const reason = findReason(items, forecast, today)
  if (!reason) return null
  const item = items.at(-1)!
  const affectsDoses = forecast?.kind === 'runsOut'
  const lastCountedAt = items
    .map(({ countedAt }) => countedAt)
    .sort()
    .at(-1)
  const id = [reason.kind, affectsDoses, getEffectiveExpiryDate(item), lastCountedAt].join('/')
  return { id, item, reason, affectsDoses }
}

function findReason(
  items: readonly CabinetItem[],
  forecast: StockForecast | undefined,
  today: IsoDate,
): ShortageReason | null {
  if (items.some(item => isUsableItem(item, today))) {
    return forecast?.kind === 'runsOut'
      ? { kind: 'runningLow', lastsThroughDate: forecast.lastsThroughDate }
      : null
  }
  const expiredItem = items.filter(item => item.packCount > 0).pop()
  return expiredItem
    ? { kind: 'expired', expiryDate: getEffectiveExpiryDate(expiredItem) }
    : { kind: 'outOfStock' }
}
