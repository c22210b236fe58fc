import { deleteOrphanPhotos } from '@/entities/cabinet-item'
import { finishInterruptedWipe } from '@/features/delete-data'
import { deleteInterruptedImport } from '@/features/download-catalog'
import { deletePartialDocuments } from '@/features/open-leaflet'
import type { AppServices } from '@/shared/services'

/** Each step removes what an interrupted operation of an earlier run left behind. */
const CLEANUP_STEPS: ((services: AppServices) => Promise<void>)[] = [
  ({ fileStore }) => fileStore.clearCache(),
  deleteOrphanPhotos,
  deleteInterruptedImport,
  deletePartialDocuments,
  finishInterruptedWipe,
]

export async function cleanUpStorage(services: AppServices): Promise<void> {
  await Promise.all(CLEANUP_STEPS.map(runStep => runStep(services).catch(services.logError)))
}
