import { useIsFocused } from '@react-navigation/native'
import { useReducer } from 'react'
import { View } from 'react-native'
import { SPACING } from '@/shared/theme'
import { useCurrentToast } from '../overlays/toastStore'
import { ToastView } from '../overlays/ToastView'

/** Each layout positions the toast clear of its own buttons. Only the focused one shows it. */
export function ScreenToast({ onHeightChange }: { onHeightChange: (height: number) => void }) {
  const isFocused = useIsFocused()
  const { isAboveOverlay } = useCurrentToast()
  if (!isFocused || isAboveOverlay) return null
  return (
    <View onLayout={event => onHeightChange(event.nativeEvent.layout.height)}>
      <ToastView />
    </View>
  )
}

/**
 * The bottom inset that lets content scroll clear of a `ScreenToast`, and its `onHeightChange`. The
 * inset never decreases, because content at the end of a list would move when a toast times out.
 */
export function useToastInset() {
  return useReducer(
    (inset: number, height: number) => (height > 0 ? Math.max(inset, height + SPACING.md) : inset),
    0,
  )
}
