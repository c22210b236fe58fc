import { useIsFocused } from '@react-navigation/native'
import { useCurrentToast } from '../overlays/toastStore'
import { ToastView } from '../overlays/ToastView'

/** Each layout positions the toast clear of its own buttons. Only the focused one shows it. */
export function ScreenToast() {
  const isFocused = useIsFocused()
  const { isAboveOverlay } = useCurrentToast()
  return isFocused && !isAboveOverlay ? <ToastView /> : null
}
