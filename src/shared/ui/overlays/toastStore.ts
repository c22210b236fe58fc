import { useCallback } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useServices } from '@/shared/services'
import type { StoreDefinition } from '@/shared/store'
import type { LabelledAction } from '../controls/Button'

interface Toast {
  title: string
  message?: string
  action?: LabelledAction
  isError?: boolean
}

export const toastStore: StoreDefinition<{ toast: Toast | null }> = {
  initialState: { toast: null },
}

/** Returns `showToast`. A toast replaces the previous one and stays across navigation. */
export function useToast() {
  const store = useServices().stores.getStore(toastStore)
  return useCallback(
    (toast: Toast) => {
      store.setState({ toast })
      AccessibilityInfo.announceForAccessibility(
        [toast.title, toast.message].filter(Boolean).join('. '),
      )
    },
    [store],
  )
}
