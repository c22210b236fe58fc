import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/shared/theme'
import type { LabelledAction } from '../controls/Button'
import { FLOATING_BUTTON_SIZE, IconButton } from '../controls/IconButton'
import { Text } from '../primitives/Text'
import { BottomInsetContext } from './contentInsets'
import { ScreenToast, useToastInset } from './ScreenToast'
import { useScreenStyle } from './useScreenStyle'

interface TabLayoutProps {
  title: string
  /** The floating "+" button. */
  addAction?: LabelledAction
  children: ReactNode
}

export function TabLayout({ title, addAction, children }: TabLayoutProps) {
  const [toastInset, setToastHeight] = useToastInset()
  const buttonInset = addAction ? FLOATING_BUTTON_SIZE + SPACING.md : 0
  return (
    <View style={useScreenStyle()}>
      <View style={styles.header}>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      <View style={styles.flexible}>
        <BottomInsetContext value={Math.max(buttonInset, toastInset)}>
          {children}
        </BottomInsetContext>
        <View style={styles.floatingRow}>
          <View style={styles.flexible}>
            <ScreenToast onHeightChange={setToastHeight} />
          </View>
          {addAction && <IconButton {...addAction} icon="plus" variant="floating" />}
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
  },
  flexible: { flex: 1 },
  floatingRow: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
})
