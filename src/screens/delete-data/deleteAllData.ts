import { wipeData } from '@/features/delete-data'
import { cancelCatalogDownload } from '@/features/download-catalog'
import { waitForDocuments } from '@/features/open-leaflet'
import { cancelCatalogRefresh } from '@/features/refresh-catalog'
import { hasCalendarEvents } from '@/features/sync-calendar'
import type { AppServices } from '@/shared/services'

export async function deleteAllData(services: AppServices) {
  await Promise.all([
    cancelCatalogDownload(services),
    cancelCatalogRefresh(services),
    // Lookups and leaflet downloads are queries, and they write to the cache tables.
    services.queryClient.cancelQueries(),
    waitForDocuments(services),
  ])
  const { isComplete } = await wipeData(services)
  // A rejection would tell the user that nothing was deleted.
  const hasEvents = await hasCalendarEvents(services.database).catch(services.logError)
  return { isComplete, hasRemainingEvents: hasEvents !== false }
}
