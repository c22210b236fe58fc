import { StyleSheet, View } from 'react-native'
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme, type Tone } from '@/shared/theme'
import { Icon, type IconName } from '../primitives/Icon'
import { Text } from '../primitives/Text'
import { Touchable } from '../primitives/Touchable'

/** Seven columns on a narrow phone have no room for larger text. */
export const MAX_GRID_FONT_SCALE = 1.6

interface GridCellProps {
  text: string
  /** The accessible name. */
  label: string
  icon?: IconName
  tone?: Tone
  /** Fills the cell. Screen readers report it for `radio` and `checkbox`. */
  isSelected?: boolean
  isOutlined?: boolean
  isDisabled?: boolean
  role?: 'button' | 'radio' | 'checkbox'
  onPress?: () => void
}

export function GridCell({
  text,
  label,
  icon,
  tone,
  isSelected = false,
  isOutlined,
  isDisabled,
  role = 'button',
  onPress,
}: GridCellProps) {
  const { colors } = useTheme()
  const backgroundColor = isSelected ? colors.primary : tone && colors[`${tone}Tint`]
  const color = isSelected ? 'onPrimary' : tone
  const content = (
    <View
      style={[
        styles.cell,
        isOutlined && styles.outlined,
        { backgroundColor, borderColor: backgroundColor ?? colors.border },
      ]}
    >
      <Text
        variant={role === 'radio' ? 'body' : 'detail'}
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {text}
      </Text>
      {icon && <Icon name={icon} size={14} color={color} />}
    </View>
  )
  return onPress ? (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.touchTarget}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.touchTarget}>
      {content}
    </View>
  )
}

const styles = StyleSheet.create({
  touchTarget: { flexGrow: 1, padding: 2 },
  outlined: { paddingVertical: SPACING.xs, borderWidth: 1 },
  cell: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
})
