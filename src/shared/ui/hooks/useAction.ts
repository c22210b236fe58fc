import { useCallback, useLayoutEffect, useRef, useState } from 'react'
import { useServices } from '@/shared/services'
import { useToast } from '../overlays/toastStore'

/**
 * Runs a write for a control. A call made while one is in flight is ignored. A failure is logged
 * and shown as a toast, so the returned function never rejects; its identity is stable.
 */
export function useAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  /** Replaces the text about a failed save. */
  errorTitle?: string,
): [runAction: (...parameters: Parameters) => Promise<void>, isPending: boolean] {
  const { i18n, logError } = useServices()
  const showToast = useToast()
  const [isPending, setIsPending] = useState(false)
  // State alone would let through a second tap that arrives before the next render.
  const isPendingRef = useRef(false)
  const actionRef = useRef(action)
  useLayoutEffect(() => {
    actionRef.current = action
  })

  const runAction = useCallback(
    async (...parameters: Parameters) => {
      if (isPendingRef.current) return
      isPendingRef.current = true
      setIsPending(true)
      try {
        await actionRef.current(...parameters)
      } catch (error) {
        logError(error)
        const texts = errorTitle
          ? { title: errorTitle }
          : i18n.t('common.saveFailed', { returnObjects: true })
        showToast({ ...texts, isError: true })
      } finally {
        isPendingRef.current = false
        setIsPending(false)
      }
    },
    [errorTitle, i18n, logError, showToast],
  )
  return [runAction, isPending]
}
