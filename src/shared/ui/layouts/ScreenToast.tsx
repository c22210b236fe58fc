import { useIsFocused } from '@react-navigation/native'
import { useTopOverlay } from '../overlays/overlayStore'
import { ToastView } from '../overlays/ToastView'

/** Each layout positions the toast itself, clear of its own buttons. Only the front one shows it. */
export function ScreenToast() {
  const isFocused = useIsFocused()
  const topOverlay = useTopOverlay()
  return isFocused && !topOverlay ? <ToastView /> : null
}
