import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import type { PermissionGate, PermissionStatus } from '@/shared/ports'
import { useServices } from '@/shared/services'

/** `status` is null until it is known. It is read again on screen focus and on foreground. */
export function usePermission(gate: PermissionGate) {
  const { lifecycle, logError } = useServices()
  const [status, setStatus] = useState<PermissionStatus | null>(null)

  useFocusEffect(
    useCallback(() => {
      const refreshStatus = () => gate.getPermission().then(setStatus, logError)
      refreshStatus()
      return lifecycle.subscribeToForeground(refreshStatus)
    }, [gate, lifecycle, logError]),
  )

  const requestPermission = useCallback(async () => {
    const newStatus = await gate.requestPermission()
    setStatus(newStatus)
    return newStatus
  }, [gate])

  return { status, requestPermission }
}
