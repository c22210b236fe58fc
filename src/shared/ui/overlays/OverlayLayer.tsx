import { useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { createStyles, TRANSITION_MS } from '@/shared/theme'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { DoubleTapGuard } from '../primitives/DoubleTapGuard'
import { DialogFrame } from './DialogFrame'
import type { Overlay } from './overlayStore'
import { SheetFrame } from './SheetFrame'

interface OverlayLayerProps {
  overlay: Overlay
  isTop: boolean
}

/** The scrim outlasts a closed overlay, so the second half of a double tap reaches no control. */
export function OverlayLayer({ overlay, isTop }: OverlayLayerProps) {
  const { kind, title, isOpen, dismiss } = overlay
  const styles = useStyles()
  const frameRef = useRef<View>(null)
  const opacity = useSharedValue(0)
  const scrimOpacity = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(withTiming(isOpen ? 1 : 0, { duration: TRANSITION_MS }))
  }, [opacity, isOpen])

  useEffect(() => {
    if (isTop) frameRef.current?.focus()
  }, [isTop])
  useAnnouncement(isTop && title)

  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View style={[styles.scrim, scrimOpacity]} />
      <View
        ref={frameRef}
        role="dialog"
        aria-label={title}
        aria-modal={isTop}
        aria-hidden={!isTop}
        tabIndex={-1}
        onAccessibilityEscape={dismiss}
        style={[StyleSheet.absoluteFill, !isOpen && styles.closed]}
      >
        {kind === 'sheet' ? <SheetFrame {...overlay} /> : isOpen && <DialogFrame {...overlay} />}
      </View>
      <DoubleTapGuard />
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  closed: { pointerEvents: 'none' },
}))
