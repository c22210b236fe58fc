import { compact } from 'es-toolkit'
import { useCallback, useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useServices, useStoreState } from '@/shared/services'
import type { StoreDefinition } from '@/shared/store'
import type { LabelledAction } from '../controls/Button'
import { overlayStore, selectTopOverlay, useTopOverlay } from './overlayStore'

const SHORT_DURATION_MS = 4000
const LONG_DURATION_MS = 8000

interface Toast {
  title: string
  message?: string
  action?: LabelledAction
  isError?: boolean
}

interface ToastState {
  toast: Toast | null
  /** The overlay that was on top when the toast was shown. */
  overlayId?: string
}

export const toastStore: StoreDefinition<ToastState> = { initialState: { toast: null } }

/** Returns `showToast`. A toast replaces the previous one and stays across navigation. */
export function useToast() {
  const { stores } = useServices()
  return useCallback(
    (toast: Toast) => {
      const overlayId = selectTopOverlay(stores.getStore(overlayStore).getState())?.id
      stores.getStore(toastStore).setState({ toast, overlayId })
      AccessibilityInfo.announceForAccessibility(compact([toast.title, toast.message]).join('. '))
    },
    [stores],
  )
}

export function useCurrentToast() {
  const store = useServices().stores.getStore(toastStore)
  const { toast, overlayId } = useStoreState(toastStore)
  const topOverlay = useTopOverlay()
  const hideToast = useCallback(() => store.setState({ toast: null }), [store])
  return { toast, isAboveOverlay: !!topOverlay && topOverlay.id === overlayId, hideToast }
}

export function useToastTimeout() {
  const { toast, hideToast } = useCurrentToast()
  useEffect(() => {
    if (!toast) return
    const isLong = toast.action || toast.message || toast.isError
    const timer = setTimeout(hideToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS)
    return () => clearTimeout(timer)
  }, [toast, hideToast])
}
