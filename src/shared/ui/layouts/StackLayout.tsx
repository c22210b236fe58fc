import { useIsFocused } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStyles, MAX_BAR_FONT_SCALE } from '@/shared/theme'
import { ButtonRow, MaxLabelFontScaleContext } from '../controls/Button'
import { DoubleTapGuard } from '../primitives/DoubleTapGuard'
import { ActionBarHeightContext, BottomInsetContext } from './contentInsets'
import { ScreenToast, useToastInset } from './ScreenToast'
import { StackHeader, type StackHeaderProps } from './StackHeader'
import { useScreenStyle } from './useScreenStyle'

interface StackLayoutProps extends StackHeaderProps {
  /** Buttons of the bottom bar, which stays above the keyboard. */
  actions?: ReactNode
  children: ReactNode
}

export function StackLayout({ actions, children, ...headerProps }: StackLayoutProps) {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const [actionBarHeight, setActionBarHeight] = useState(0)
  const [toastInset, setToastHeight] = useToastInset()
  const keyboardOffset = { opened: bottom }
  return (
    <View style={useScreenStyle()}>
      <StackHeader {...headerProps} />
      <View style={styles.body}>
        <BottomInsetContext value={(actions ? 0 : bottom) + toastInset}>
          <ActionBarHeightContext value={actions ? actionBarHeight : 0}>
            {children}
          </ActionBarHeightContext>
        </BottomInsetContext>
        <KeyboardStickyView offset={keyboardOffset} style={[styles.toast, !actions && { bottom }]}>
          <ScreenToast onHeightChange={setToastHeight} />
        </KeyboardStickyView>
      </View>
      {actions && (
        <KeyboardStickyView
          offset={keyboardOffset}
          style={[styles.actionBar, { paddingBottom: bottom }]}
        >
          <View
            onLayout={event => setActionBarHeight(event.nativeEvent.layout.height)}
            style={styles.actions}
          >
            <MaxLabelFontScaleContext value={MAX_BAR_FONT_SCALE}>
              <ButtonRow>{actions}</ButtonRow>
            </MaxLabelFontScaleContext>
            <NavigationTapGuard />
          </View>
        </KeyboardStickyView>
      )}
    </View>
  )
}

/** Every screen has its main action at the same position. */
function NavigationTapGuard() {
  return useIsFocused() && <DoubleTapGuard />
}

const useStyles = createStyles(({ colors, spacing }) => ({
  body: { flex: 1 },
  toast: { position: 'absolute', left: 0, right: 0, bottom: 0, margin: spacing.md },
  actionBar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  actions: { paddingHorizontal: spacing.md, paddingVertical: spacing.card },
}))
