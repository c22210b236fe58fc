import { compact, uniq } from 'es-toolkit'
import * as v from 'valibot'
import {
  addPacks,
  BatchSchema,
  deleteUnusedPhotos,
  getCabinetItem,
  listCabinetItemsByGtin,
  MAX_PACK_COUNT,
  upsertCabinetItems,
  type CabinetItem,
  type ItemDetails,
} from '@/entities/cabinet-item'
import { clearFulfilledEntries, mergeMedicineKeys } from '@/entities/purchase-entry'
import type { Transaction } from '@/shared/database'
import { getMonth, toIsoDateTime } from '@/shared/lib/date'
import { createUuid } from '@/shared/lib/uuid'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import type { Clock } from '@/shared/ports'
import type { AppServices } from '@/shared/services'
import type { ItemDraft } from './itemDraft'

export type NewItem = ItemDraft & ItemDetails & Pick<CabinetItem, 'medicineKey'>

/** Packs that disagree on one of these cannot be counted together. */
const PACK_FIELDS = ['catalogProductId', 'unit', 'unitsPerPack'] as const

/** `stockKey` is the key of the medicine in the cabinet that the item is more stock of. */
export function addItem(
  { database, clock }: AppServices,
  newItem: NewItem,
  stockKey = newItem.medicineKey,
): Promise<CabinetItem> {
  const now = toIsoDateTime(clock.getTimestamp())
  const {
    catalogProductId = null,
    gtin = null,
    photoPath = null,
    daysAfterOpening = null,
  } = newItem
  return database.runTransaction(async transaction =>
    savePurchase(transaction, clock, {
      ...newItem,
      medicineKey: await mergeMedicineKeys(transaction, stockKey, newItem.medicineKey),
      id: createUuid(),
      catalogProductId,
      gtin,
      photoPath,
      usedUnitCount: 0,
      countedAt: now,
      countVersion: 0,
      openedDate: null,
      daysAfterOpening,
      createdAt: now,
      updatedAt: now,
    }),
  )
}

/** An opened item is no duplicate: sealed packs must not take on its shortened expiry. */
export async function findDuplicateItem(
  { database }: AppServices,
  newItem: NewItem,
): Promise<CabinetItem | undefined> {
  const items = newItem.gtin ? await listCabinetItemsByGtin(database, newItem.gtin) : []
  return items.find(
    item =>
      item.openedDate === null &&
      getMonth(item.expiryDate) === getMonth(newItem.expiryDate) &&
      PACK_FIELDS.every(field => !item[field] || !newItem[field] || item[field] === newItem[field]),
  )
}

/** Adds the packs to the duplicate. Resolves null, changing nothing, if they exceed the limit. */
export async function mergeIntoItem(
  services: AppServices,
  duplicate: CabinetItem,
  newItem: NewItem,
): Promise<CabinetItem | null> {
  const { database, clock } = services
  const now = toIsoDateTime(clock.getTimestamp())
  const mergedItem = await database.runTransaction(async transaction => {
    const item = await getCabinetItem(transaction, duplicate.id)
    if (item.packCount + newItem.packCount > MAX_PACK_COUNT) return null
    const { unit, unitsPerPack } = item.unitsPerPack === null ? newItem : item
    return savePurchase(transaction, clock, {
      ...addPacks(item, newItem.packCount, now),
      expiryDate: newItem.expiryDate < item.expiryDate ? newItem.expiryDate : item.expiryDate,
      batch: joinBatches(item.batch, newItem.batch),
      dosageNote: newItem.dosageNote ?? item.dosageNote,
      photoPath: newItem.photoPath ?? item.photoPath,
      unit,
      unitsPerPack,
      updatedAt: now,
    })
  })
  await deleteUnusedPhotos(services, [duplicate.photoPath])
  return mergedItem
}

/** A recall names a batch, so each one is kept for as long as they fit in the field. */
function joinBatches(storedText: string | null, addedBatch: string | null): string | null {
  const text = uniq(compact([...(storedText?.split(', ') ?? []), addedBatch])).join(', ')
  return text && v.is(BatchSchema, text) ? text : storedText
}

async function savePurchase(transaction: Transaction, clock: Clock, item: CabinetItem) {
  await upsertCabinetItems(transaction, [item])
  await clearFulfilledEntries(transaction, item, getCurrentTime(clock).date)
  return item
}
