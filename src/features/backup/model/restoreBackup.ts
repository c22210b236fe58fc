import { deleteUnusedPhotos } from '@/entities/cabinet-item'
import { deleteObsoleteSnoozes } from '@/entities/dose-record'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import { requestNotificationPermission, type AppServices } from '@/shared/services'
import { replaceStoredData } from '../api/backupRepository'
import type { Backup } from './backupData'
import { planRestore, type RestorePlan } from './restorePlan'

export function previewRestore(
  { database, clock }: AppServices,
  backup: Backup,
): Promise<RestorePlan> {
  return database.runTransaction(transaction =>
    planRestore(transaction, backup, getCurrentTime(clock)),
  )
}

/** Changes nothing when it rejects. */
export async function restoreBackup(services: AppServices, backup: Backup): Promise<void> {
  const { database, calendar, clock } = services
  const { data, deletedPhotoPaths } = await database.runTransaction(async transaction => {
    const now = getCurrentTime(clock)
    // Planned again, because a notification action can record a dose while the preview is shown.
    const plan = await planRestore(transaction, backup, now)
    await replaceStoredData(transaction, plan.data)
    await deleteObsoleteSnoozes(transaction, now.timestamp)
    return plan
  })
  await deleteUnusedPhotos(services, deletedPhotoPaths)

  // On a new phone, no other screen has asked for the permissions that the restored data needs.
  if (data.items.length > 0) await requestNotificationPermission(services)
  if (data.reminders.some(reminder => reminder.useCalendar)) await calendar.requestPermission()
  await services.reconcileDevice()
}
