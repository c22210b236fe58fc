import { groupBy } from 'es-toolkit'
import {
  addPacks,
  compareByExpiry,
  deleteCabinetItems,
  deleteUnusedPhotos,
  listCabinetItemsByIds,
  listCabinetItemsByMedicineKeys,
  listUsableItems,
  upsertCabinetItems,
  type CabinetItem,
} from '@/entities/cabinet-item'
import {
  deleteReminders,
  listRemindersByItemIds,
  moveReminders,
  type DoseReminder,
} from '@/entities/dose-reminder'
import { deleteOrphanDismissals } from '@/entities/purchase-entry'
import { toIsoDateTime, type IsoDate } from '@/shared/lib/date'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import type { SqlExecutor } from '@/shared/ports'
import type { AppServices } from '@/shared/services'

export type ReminderHandling = 'keep' | 'delete'

/** The reminders of one medicine that belong to removed items. */
export interface ReminderTransfer {
  reminders: DoseReminder[]
  /** The item that holds the reminders if they are kept. */
  targetItem: CabinetItem
  /** True when the medicine has no other item, so that a removed one has to stay at 0 packs. */
  isTargetEmptied: boolean
}

export async function planReminderTransfers(
  executor: SqlExecutor,
  removedItems: readonly CabinetItem[],
  today: IsoDate,
): Promise<ReminderTransfer[]> {
  const removedItemsById = new Map(removedItems.map(item => [item.id, item]))
  const getItem = (reminder: DoseReminder) => removedItemsById.get(reminder.itemId)!
  const remindersByKey = groupBy(
    await listRemindersByItemIds(executor, [...removedItemsById.keys()]),
    reminder => getItem(reminder).medicineKey,
  )
  const relatedItems = await listCabinetItemsByMedicineKeys(executor, Object.keys(remindersByKey))
  const remainingItems = relatedItems
    .filter(item => !removedItemsById.has(item.id))
    .sort(compareByExpiry)

  return Object.entries(remindersByKey).map(([medicineKey, reminders]) => {
    const candidates = remainingItems.filter(item => item.medicineKey === medicineKey)
    const otherItem = listUsableItems(candidates, today)[0] ?? candidates.at(-1)
    return {
      reminders,
      targetItem: otherItem ?? getItem(reminders[0]!),
      isTargetEmptied: !otherItem,
    }
  })
}

/** Dose records are not touched, so the history outlives the items. */
export async function removeItems(
  services: AppServices,
  itemIds: readonly string[],
  reminderHandling: ReminderHandling,
): Promise<void> {
  const items = await services.database.runTransaction(async transaction => {
    const { timestamp, date } = getCurrentTime(services.clock)
    const now = toIsoDateTime(timestamp)
    const removedItems = await listCabinetItemsByIds(transaction, itemIds)
    const transfers = await planReminderTransfers(transaction, removedItems, date)
    const deletedIds = new Set(itemIds)

    for (const { reminders, targetItem, isTargetEmptied } of transfers) {
      const reminderIds = reminders.map(reminder => reminder.id)
      if (reminderHandling === 'delete') {
        await deleteReminders(transaction, reminderIds)
        continue
      }
      await moveReminders(transaction, reminderIds, targetItem.id)
      if (isTargetEmptied) {
        deletedIds.delete(targetItem.id)
        await upsertCabinetItems(transaction, [
          { ...addPacks(targetItem, -targetItem.packCount, now), updatedAt: now },
        ])
      }
    }
    await deleteCabinetItems(transaction, [...deletedIds])
    await deleteOrphanDismissals(transaction)
    return removedItems
  })
  await deleteUnusedPhotos(
    services,
    items.map(item => item.photoPath),
  )
}

/** Reverses the removal of an item that had no reminders and no photo. */
export function restoreItem({ database }: AppServices, item: CabinetItem): Promise<void> {
  return database.runTransaction(transaction => upsertCabinetItems(transaction, [item]))
}
