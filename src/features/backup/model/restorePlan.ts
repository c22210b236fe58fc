import { compact, difference, differenceBy, isEqual, uniq } from 'es-toolkit'
import { getItemTitle, listCabinetItems, type CabinetItem } from '@/entities/cabinet-item'
import { listDoseRecords } from '@/entities/dose-record'
import { listReminders } from '@/entities/dose-reminder'
import { addDays, toIsoDateTime } from '@/shared/lib/date'
import { toZonedTime, type ZonedTime } from '@/shared/lib/zonedTime'
import type { SqlExecutor } from '@/shared/ports'
import { countStoredCollections } from '../api/backupRepository'
import type { Backup, CollectionCounts, RestoredData } from './backupData'
import { mergeDoseRecords } from './mergeDoseRecords'

/** A dose that was due before the backup was made can have been recorded after it. */
const LOOKBACK_DAY_COUNT = 7

export interface RestorePlan {
  /** What is stored after the restore. */
  data: RestoredData
  storedCounts: CollectionCounts
  hasStoredData: boolean
  keptDoseCount: number
  keptPhotoCount: number
  deletedPhotoPaths: string[]
  /** The medicines of the reminders that the restore adds, changes or deletes. */
  changedReminderTitles: string[]
  /** Doses of a reminder that is not stored can have been recorded on another phone. */
  hasAddedReminders: boolean
}

type ReminderSet = Pick<RestoredData, 'items' | 'reminders'>

function indexReminders({ items, reminders }: ReminderSet) {
  const itemsById = new Map(items.map(item => [item.id, item]))
  return new Map(
    reminders.map(({ id, itemId, revisions }) => [
      id,
      { title: getItemTitle(itemsById.get(itemId)!), revisions },
    ]),
  )
}

function listChangedReminderTitles(stored: ReminderSet, restored: ReminderSet): string[] {
  const storedReminders = indexReminders(stored)
  const restoredReminders = indexReminders(restored)
  return uniq(
    [...storedReminders, ...restoredReminders]
      .filter(([id]) => !isEqual(storedReminders.get(id), restoredReminders.get(id)))
      .map(([, { title }]) => title),
  )
}

function listPhotoPaths(items: readonly CabinetItem[]): string[] {
  return uniq(compact(items.map(item => item.photoPath)))
}

/** Combines `backup` with the stored photos and recent dose records. It writes nothing. */
export async function planRestore(
  executor: SqlExecutor,
  backup: Backup,
  now: ZonedTime,
): Promise<RestorePlan> {
  const stored = {
    items: await listCabinetItems(executor),
    reminders: await listReminders(executor),
  }
  const photoPaths = new Map(stored.items.map(item => [item.id, item.photoPath]))
  const items = backup.data.items.map(item => ({
    ...item,
    photoPath: photoPaths.get(item.id) ?? null,
  }))
  const keptPhotoPaths = listPhotoPaths(items)

  const backupTime = toZonedTime(
    Math.min(Date.parse(backup.createdAt), now.timestamp),
    now.timeZone,
  )
  const recentRecords = await listDoseRecords(executor, {
    fromDate: addDays(backupTime.date, -LOOKBACK_DAY_COUNT),
  })
  const { data, keptDoseCount } = mergeDoseRecords(
    { ...backup.data, items },
    recentRecords,
    toIsoDateTime(now.timestamp),
  )

  const storedCounts = await countStoredCollections(executor)
  return {
    data,
    storedCounts,
    hasStoredData: Object.values(storedCounts).some(count => count > 0),
    keptDoseCount,
    keptPhotoCount: keptPhotoPaths.length,
    deletedPhotoPaths: difference(listPhotoPaths(stored.items), keptPhotoPaths),
    changedReminderTitles: listChangedReminderTitles(stored, data),
    hasAddedReminders: differenceBy(data.reminders, stored.reminders, ({ id }) => id).length > 0,
  }
}
