import { useEffect, type PropsWithChildren } from 'react'
import { BackHandler, Platform, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStoreState } from '@/shared/services'
import { SPACING } from '@/shared/theme'
import { OverlayLayer } from './OverlayLayer'
import { overlayStore, useTopOverlay } from './overlayStore'
import { useCurrentToast, useToastTimeout } from './toastStore'
import { ToastView } from './ToastView'

/** Draws sheets and dialogs over `children`, which screen readers then cannot reach. */
export function OverlayHost({ children }: PropsWithChildren) {
  const { overlays } = useStoreState(overlayStore)
  const topOverlay = useTopOverlay()
  const { top } = useSafeAreaInsets()
  const { isAboveOverlay } = useCurrentToast()
  useToastTimeout()

  useEffect(() => {
    if (!topOverlay || Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      topOverlay.dismiss()
      return true
    })
    return () => subscription.remove()
  }, [topOverlay])

  return (
    <View style={styles.container}>
      {/* A flattened view would re-parent the native screens each time `aria-hidden` changes. */}
      <View collapsable={false} aria-hidden={!!topOverlay} style={styles.container}>
        {children}
      </View>
      {overlays.map(overlay => (
        <OverlayLayer key={overlay.id} overlay={overlay} isTop={overlay === topOverlay} />
      ))}
      {isAboveOverlay && (
        <View style={[styles.toast, { top }]}>
          <ToastView />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  toast: { position: 'absolute', left: 0, right: 0, margin: SPACING.md },
})
