import { compact } from 'es-toolkit'
import { deleteUnusedPhotos, listCabinetItems, type CabinetItem } from '@/entities/cabinet-item'
import { requestNotificationPermission, type AppServices } from '@/shared/services'
import { countStoredCollections, replaceStoredData } from '../api/backupRepository'
import type { Backup, CollectionCounts } from './backupData'

export interface RestorePreview {
  storedCounts: CollectionCounts
  keptPhotoCount: number
  deletedPhotoCount: number
}

function countPhotos(items: readonly CabinetItem[]): number {
  return new Set(compact(items.map(item => item.photoPath))).size
}

export async function previewRestore(
  { database }: AppServices,
  { data }: Backup,
): Promise<RestorePreview> {
  const restoredIds = new Set(data.items.map(item => item.id))
  const storedItems = await listCabinetItems(database)
  const keptPhotoCount = countPhotos(storedItems.filter(item => restoredIds.has(item.id)))
  return {
    storedCounts: await countStoredCollections(database),
    keptPhotoCount,
    deletedPhotoCount: countPhotos(storedItems) - keptPhotoCount,
  }
}

/** Changes nothing when it rejects. */
export async function restoreBackup(services: AppServices, { data }: Backup): Promise<void> {
  const { database, calendar } = services
  const previousPhotoPaths = await database.runTransaction(transaction =>
    replaceStoredData(transaction, data),
  )
  await deleteUnusedPhotos(services, previousPhotoPaths)

  // On a new phone, no other screen has asked for the permissions that the restored data needs.
  if (data.items.length > 0) await requestNotificationPermission(services)
  if (data.reminders.some(reminder => reminder.useCalendar)) await calendar.requestPermission()
  await services.reconcileDevice()
}
