import { clamp } from 'es-toolkit'
import type { IsoDateTime } from '@/shared/lib/date'
import type { Hundredths } from '@/shared/lib/quantity'
import type { CabinetItem } from './cabinetItem'
import { MAX_PACK_COUNT } from './itemSchemas'

/** The amount in `item.unit` over all packs. Null when only packs are counted. */
export function getAmountLeft({
  packCount,
  unitsPerPack,
  usedUnitCount,
}: CabinetItem): Hundredths | null {
  return unitsPerPack === null ? null : packCount * unitsPerPack - usedUnitCount
}

/** Expresses `amount` as packs of which at most one is started, up to the limit of packs. */
export function divideIntoPacks(
  amount: Hundredths,
  unitsPerPack: Hundredths,
): Pick<CabinetItem, 'packCount' | 'usedUnitCount'> {
  const packCount = Math.min(Math.ceil(amount / unitsPerPack), MAX_PACK_COUNT)
  return { packCount, usedUnitCount: Math.max(packCount * unitsPerPack - amount, 0) }
}

/** Makes the item's amount authoritative: no earlier dose is deducted from it or returned to it. */
export function markRecounted(item: CabinetItem, now: IsoDateTime): CabinetItem {
  return { ...item, countedAt: now, countVersion: item.countVersion + 1 }
}

/**
 * Adds sealed packs, or removes them when `addedCount` is negative. That says nothing about the
 * started pack, so it is a recount only when no pack remains.
 */
export function addPacks(item: CabinetItem, addedCount: number, now: IsoDateTime): CabinetItem {
  const packCount = clamp(item.packCount + addedCount, 0, MAX_PACK_COUNT)
  if (packCount === item.packCount) return item
  if (packCount === 0) return markRecounted({ ...item, packCount, usedUnitCount: 0 }, now)
  // A dose from the time when the item was empty cannot have come from the new packs.
  return { ...item, packCount, countedAt: item.packCount === 0 ? now : item.countedAt }
}
