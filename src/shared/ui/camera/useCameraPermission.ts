import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import type { PermissionStatus } from '@/shared/ports'
import { useServices } from '@/shared/services'

/** `status` is null until it is known. It is read again on screen focus and on foreground. */
export function useCameraPermission() {
  const { camera, lifecycle, logError } = useServices()
  const [status, setStatus] = useState<PermissionStatus | null>(null)

  useFocusEffect(
    useCallback(() => {
      const refreshStatus = () => camera.getPermission().then(setStatus, logError)
      refreshStatus()
      return lifecycle.subscribeToForeground(refreshStatus)
    }, [camera, lifecycle, logError]),
  )

  const requestPermission = useCallback(() => camera.requestPermission().then(setStatus), [camera])

  return { status, requestPermission }
}
