import { useEffect, useState } from 'react'
import { useServices } from '@/shared/services'
import { deleteUnusedPhotos } from '../api/itemPhotos'

/** Holds a form's photo path. A photo that is replaced or abandoned before it is saved is deleted. */
export function usePhotoDraft(initialPath: string | null) {
  const services = useServices()
  const [photoPath, setPhotoPath] = useState(initialPath)
  useEffect(
    () => () => {
      deleteUnusedPhotos(services, [photoPath])
    },
    [services, photoPath],
  )
  return [photoPath, setPhotoPath] as const
}
