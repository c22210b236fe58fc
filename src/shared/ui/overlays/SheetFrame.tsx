import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStyles, SPACING, TRANSITION_MS } from '@/shared/theme'
import { IconButton } from '../controls/IconButton'
import { Row } from '../primitives/Flex'
import { Text } from '../primitives/Text'
import type { Overlay } from './overlayStore'

const ANIMATION_CONFIG = { duration: TRANSITION_MS }

// The library's own container, background and handle are announced as sliders, in English.

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />
}

function SheetHandle() {
  return <View style={useStyles().handle} />
}

export function SheetFrame({ title, content, isOpen, dismiss }: Overlay) {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const sheetRef = useRef<BottomSheet>(null)
  // Until then a press outside is the second half of a double tap on the opening control.
  const [hasOpened, setHasOpened] = useState(false)

  useEffect(() => {
    if (!isOpen) sheetRef.current?.close()
  }, [isOpen])

  return (
    <>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => hasOpened && dismiss()}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose
        overDragResistanceFactor={0}
        topInset={insets.top + SPACING.lg}
        onChange={() => setHasOpened(true)}
        onClose={dismiss}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}>
            <Row justify="space-between" style={styles.header}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              <IconButton
                label={t('common.actions.close')}
                icon="close"
                color="secondary"
                onPress={dismiss}
              />
            </Row>
            {content}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  )
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.secondaryBorder,
  },
  header: { marginRight: -10 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
}))
