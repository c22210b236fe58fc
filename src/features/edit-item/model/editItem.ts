import { isEqual, pickBy, sumBy } from 'es-toolkit'
import {
  addPacks,
  applyItemDetails,
  deleteUnusedPhotos,
  divideIntoPacks,
  getCabinetItem,
  markRecounted,
  upsertCabinetItems,
  type CabinetItem,
  type ItemDetails,
} from '@/entities/cabinet-item'
import { clearFulfilledEntries, mergeMedicineKeys } from '@/entities/purchase-entry'
import { toIsoDateTime, type IsoDateTime } from '@/shared/lib/date'
import type { Hundredths } from '@/shared/lib/quantity'
import { createUuid } from '@/shared/lib/uuid'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import type { AppServices } from '@/shared/services'

type EditedFields = ItemDetails & Pick<CabinetItem, 'photoPath'>

/** Receives the stored item, and returns it changed, followed by any items split from it. */
type ItemUpdate = (item: CabinetItem, now: IsoDateTime) => [CabinetItem, ...CabinetItem[]]

export type Opening = Pick<CabinetItem, 'openedDate' | 'daysAfterOpening'>

/**
 * Applies the difference between `editedFields` and `initialItem`, which is the item as the form
 * opened it. A dose that was deducted since then therefore stays deducted. `stockKey` is the key
 * of the medicine in the cabinet that the edited item is stock of.
 */
export async function editItem(
  services: AppServices,
  initialItem: CabinetItem,
  editedFields: EditedFields,
  stockKey?: string,
): Promise<void> {
  const { packCount, unit, unitsPerPack, ...otherFields } = editedFields
  const changes = pickBy(otherFields, (value, field) => !isEqual(value, initialItem[field]))
  const applyChanges: ItemUpdate = (item, now) => {
    const resizedItem = applyPackSize(item, { unit, unitsPerPack }, now)
    const countedItem = addPacks(resizedItem, packCount - initialItem.packCount, now)
    return splitSealedPacks(applyItemDetails(countedItem, { ...countedItem, ...changes }))
  }
  await updateItem(services, initialItem.id, applyChanges, stockKey)
  await deleteUnusedPhotos(services, [initialItem.photoPath])
}

export function changePackCount(
  services: AppServices,
  itemId: string,
  addedCount: number,
): Promise<void> {
  return updateItem(services, itemId, (item, now) => [addPacks(item, addedCount, now)])
}

/** `amount` is what is left over all packs. */
export function recountItem(
  services: AppServices,
  itemId: string,
  amount: Hundredths,
): Promise<void> {
  return updateItem(services, itemId, (item, now) => {
    if (item.unitsPerPack === null) {
      throw new Error(`Item ${itemId} needs unitsPerPack for a recount`)
    }
    return [markRecounted({ ...item, ...divideIntoPacks(amount, item.unitsPerPack) }, now)]
  })
}

export function setOpening(services: AppServices, itemId: string, opening: Opening): Promise<void> {
  return updateItem(services, itemId, item => splitSealedPacks({ ...item, ...opening }))
}

/**
 * The opened pack keeps the item's id, because the deductions from it refer to that id. Any other
 * packs are still sealed and become a new item.
 */
function splitSealedPacks(item: CabinetItem): ReturnType<ItemUpdate> {
  if (item.openedDate === null || item.packCount <= 1) return [item]
  const packCount = item.packCount - 1
  return [
    { ...item, packCount: 1 },
    { ...item, id: createUuid(), packCount, usedUnitCount: 0, openedDate: null },
  ]
}

/** Keeps the used amount if it fits the new size, and otherwise counts the packs as full. */
function applyPackSize(
  item: CabinetItem,
  size: Pick<CabinetItem, 'unit' | 'unitsPerPack'>,
  now: IsoDateTime,
): CabinetItem {
  const isUsedAmountValid =
    size.unit === item.unit && item.usedUnitCount < (size.unitsPerPack ?? Infinity)
  return isUsedAmountValid
    ? { ...item, ...size }
    : markRecounted({ ...item, ...size, usedUnitCount: 0 }, now)
}

function updateItem(
  { database, clock }: AppServices,
  itemId: string,
  update: ItemUpdate,
  stockKey?: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const { timestamp, date } = getCurrentTime(clock)
    const updatedAt = toIsoDateTime(timestamp)
    const storedItem = await getCabinetItem(transaction, itemId)
    const items = update(storedItem, updatedAt)
    await upsertCabinetItems(
      transaction,
      items.map(item => ({ ...item, updatedAt })),
    )
    if (stockKey) await mergeMedicineKeys(transaction, stockKey, items[0].medicineKey)
    if (sumBy(items, item => item.packCount) > storedItem.packCount) {
      await clearFulfilledEntries(transaction, items[0], date)
    }
  })
}
