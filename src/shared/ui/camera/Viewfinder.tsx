import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { CameraViewProps } from '@/shared/ports'
import { useServices } from '@/shared/services'
import { createStyles, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/shared/theme'
import { IconButton } from '../controls/IconButton'
import { useTopOverlay } from '../overlays/overlayStore'
import { Text } from '../primitives/Text'
import { useDistinctScans } from './useDistinctScans'

const SCAN_HINT_TIMEOUT_MS = 8000
const TORCH_AREA_SIZE = MIN_TOUCH_SIZE + 2 * SPACING.sm

export interface ViewfinderProps extends Omit<CameraViewProps, 'isActive' | 'isTorchOn'> {
  hasPermission: boolean
  /** A strip without the frame, which keeps scanning while the keyboard takes the space. */
  isCompact?: boolean
}

export function Viewfinder({
  hasPermission,
  isCompact,
  onCodeScanned,
  style,
  ...cameraProps
}: ViewfinderProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { CameraView } = useServices().camera
  const [isTorchOn, setIsTorchOn] = useState(false)
  const [scanState, setScanState] = useState<'waiting' | 'timedOut' | 'scanned'>('waiting')
  const isFocused = useIsFocused()
  const topOverlay = useTopOverlay()
  const isActive = hasPermission && isFocused && !topOverlay
  const handleCodeScanned = useDistinctScans(payload => {
    setScanState('scanned')
    onCodeScanned?.(payload)
  })

  useEffect(() => {
    if (!isActive || scanState !== 'waiting') return
    const timer = setTimeout(() => setScanState('timedOut'), SCAN_HINT_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [isActive, scanState])

  return (
    <View style={[styles.viewfinder, !isCompact && styles[cameraProps.mode], style]}>
      {hasPermission && (
        <CameraView
          {...cameraProps}
          isActive={isActive}
          isTorchOn={isActive && isTorchOn}
          onCodeScanned={handleCodeScanned}
          style={StyleSheet.absoluteFill}
        />
      )}
      {cameraProps.mode === 'scan' && (
        <View style={[styles.guide, isCompact && styles.compactGuide]}>
          {!isCompact && <View style={styles.frame} />}
          <Text
            variant="detail"
            color="onInverse"
            isCentered
            aria-live="polite"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.hint}
          >
            {t(
              scanState === 'timedOut' && !isCompact
                ? 'common.camera.scanTimeoutHint'
                : 'common.camera.scanHint',
            )}
          </Text>
        </View>
      )}
      {hasPermission && (
        <View style={styles.torch}>
          <IconButton
            label={t(isTorchOn ? 'common.camera.torchOff' : 'common.camera.torchOn')}
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            variant="scrim"
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      )}
    </View>
  )
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  viewfinder: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
  },
  scan: { minHeight: 190 },
  photo: { aspectRatio: 1 },
  guide: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.card,
    pointerEvents: 'none',
  },
  compactGuide: {
    minHeight: TORCH_AREA_SIZE,
    alignItems: 'flex-start',
    paddingRight: TORCH_AREA_SIZE,
  },
  frame: {
    width: '50%',
    aspectRatio: 18 / 11,
    borderWidth: 3,
    borderRadius: radius.card,
    borderColor: colors.onInverse,
  },
  hint: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
    backgroundColor: colors.inverseSurface,
  },
  torch: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}))
