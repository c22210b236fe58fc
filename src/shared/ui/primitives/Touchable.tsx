import type { ReactNode } from 'react'
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'

interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'disabled' | 'onPress' | 'style'
> {
  children: ReactNode
  onPress: () => void
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({ onPress, isDisabled, style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
})
