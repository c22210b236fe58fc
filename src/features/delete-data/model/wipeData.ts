import { deleteOrphanPhotos } from '@/entities/cabinet-item'
import { DOWNLOAD_DIRECTORY, LEAFLET_DIRECTORY } from '@/shared/lib/directories'
import type { AppServices } from '@/shared/services'
import { isWipePending, markWipeFinished, vacuumDatabase, wipeTables } from '../api/wipeRepository'

async function clearNotificationsAndEvents(services: AppServices) {
  // A reconciliation that began before the commit could otherwise add a notification afterwards.
  await services.reconcileDevice()
  await services.notifier.cancelAll()
  await services.reconcileDevice()
}

/** After a failure they run again at the next start, so none may harm data entered since. */
const FINISHING_STEPS: ((services: AppServices) => Promise<void>)[] = [
  clearNotificationsAndEvents,
  deleteOrphanPhotos,
  ({ fileStore }) => fileStore.deletePath(DOWNLOAD_DIRECTORY),
  ({ fileStore }) => fileStore.deletePath(LEAFLET_DIRECTORY),
  ({ fileStore }) => fileStore.clearCache(),
  ({ flagStore }) => flagStore.clearFlags(),
  ({ database }) => vacuumDatabase(database),
]

/** Runs every step, also after one has failed. Resolves whether all succeeded. */
async function finishWipe(services: AppServices): Promise<boolean> {
  let isComplete = true
  function recordFailure(error: unknown) {
    isComplete = false
    services.logError(error)
  }

  for (const runStep of FINISHING_STEPS) await runStep(services).catch(recordFailure)
  if (isComplete) await services.database.runTransaction(markWipeFinished).catch(recordFailure)
  return isComplete
}

/**
 * Deletes nothing when it rejects. Once the tables are empty, whatever else fails or is interrupted
 * is finished at the next start.
 */
export async function wipeData(services: AppServices): Promise<{ isComplete: boolean }> {
  const { database, queryClient } = services
  await database.runTransaction(wipeTables)
  const isComplete = await finishWipe(services)
  queryClient.clear()
  return { isComplete }
}

export async function finishInterruptedWipe(services: AppServices): Promise<void> {
  if (await isWipePending(services.database)) await finishWipe(services)
}
