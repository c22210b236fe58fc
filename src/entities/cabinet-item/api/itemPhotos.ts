import { compact } from 'es-toolkit'
import { createUuid } from '@/shared/lib/uuid'
import type { AppServices } from '@/shared/services'

export const PHOTO_DIRECTORY = 'photos'

/** Returns the path of the cropped photo, or null when the user cancels. */
export async function storePhoto(
  { photoPicker }: AppServices,
  temporaryUri: string,
): Promise<string | null> {
  const path = `${PHOTO_DIRECTORY}/${createUuid()}.jpg`
  return (await photoPicker.cropToSquare(temporaryUri, path)) ? path : null
}

/**
 * Deletes those of `paths` that no item refers to. Call it outside a transaction. It never rejects:
 * a file that it misses is deleted at the next start.
 */
export async function deleteUnusedPhotos(
  { database, fileStore, logError }: AppServices,
  paths: readonly (string | null)[],
): Promise<void> {
  const candidatePaths = compact(paths)
  if (candidatePaths.length === 0) return
  try {
    const rows = await database.execute<{ value: string }>(
      'SELECT value FROM json_each(?) EXCEPT SELECT photoPath FROM cabinetItems',
      [JSON.stringify(candidatePaths)],
    )
    await Promise.all(rows.map(row => fileStore.deletePath(row.value)))
  } catch (error) {
    logError(error)
  }
}

/** Call it only at start: the photo of an open form has no item yet. */
export async function deleteOrphanPhotos(services: AppServices): Promise<void> {
  await deleteUnusedPhotos(services, await services.fileStore.listFiles(PHOTO_DIRECTORY))
}
