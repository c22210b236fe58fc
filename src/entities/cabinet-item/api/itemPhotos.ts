import { compact } from 'es-toolkit'
import { PHOTO_DIRECTORY } from '@/shared/lib/directories'
import { createUuid } from '@/shared/lib/uuid'
import type { AppServices } from '@/shared/services'

/** Returns the path of the cropped photo, or null when the user cancels. */
export async function storePhoto(
  { photoPicker }: AppServices,
  temporaryUri: string,
): Promise<string | null> {
  const path = `${PHOTO_DIRECTORY}/${createUuid()}.jpg`
  return (await photoPicker.cropToSquare(temporaryUri, path)) ? path : null
}

async function deleteUnreferencedFiles(
  { database, fileStore }: AppServices,
  paths: readonly string[],
) {
  if (paths.length === 0) return
  const rows = await database.execute<{ value: string }>(
    'SELECT value FROM json_each(?) EXCEPT SELECT photoPath FROM cabinetItems',
    [JSON.stringify(paths)],
  )
  await Promise.all(rows.map(row => fileStore.deletePath(row.value)))
}

/**
 * Deletes those of `paths` that no item refers to. Call it outside a transaction. It never rejects:
 * a file that it misses is deleted at the next start.
 */
export function deleteUnusedPhotos(
  services: AppServices,
  paths: readonly (string | null)[],
): Promise<void> {
  return deleteUnreferencedFiles(services, compact(paths)).catch(services.logError)
}

/** Call it only while no item form is open: the photo of such a form has no item yet. */
export async function deleteOrphanPhotos(services: AppServices): Promise<void> {
  await deleteUnreferencedFiles(services, await services.fileStore.listFiles(PHOTO_DIRECTORY))
}
