import { wipeData } from '@/features/delete-data'
import { cancelCatalogDownload } from '@/features/download-catalog'
import { cancelCatalogRefresh } from '@/features/refresh-catalog'
import { hasCalendarEvents } from '@/features/sync-calendar'
import type { AppServices } from '@/shared/services'

export async function deleteAllData(services: AppServices) {
  await Promise.all([cancelCatalogDownload(services), cancelCatalogRefresh(services)])
  const { isComplete } = await wipeData(services)
  return { isComplete, hasRemainingEvents: await hasCalendarEvents(services.database) }
}
