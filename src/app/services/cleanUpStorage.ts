import { deleteOrphanPhotos } from '@/entities/cabinet-item'
import { deleteInterruptedImport } from '@/features/download-catalog'
import { deletePartialDocuments } from '@/features/open-leaflet'
import type { AppServices } from '@/shared/services'

/** Each step removes what an interrupted operation of an earlier run left behind. */
const CLEANUP_STEPS: ((services: AppServices) => Promise<void>)[] = [
  ({ fileStore }) => fileStore.clearCache(),
  deleteOrphanPhotos,
  deleteInterruptedImport,
  deletePartialDocuments,
]

export async function cleanUpStorage(services: AppServices): Promise<void> {
  await Promise.all(CLEANUP_STEPS.map(runStep => runStep(services).catch(services.logError)))
}
