import { View } from 'react-native'
import { createStyles, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE } from '@/shared/theme'
import { Text } from '../primitives/Text'
import { Touchable } from '../primitives/Touchable'

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles()
  return (
    <View role="tablist" style={styles.control}>
      {options.map(option => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="detailStrong"
                color={isSelected ? 'onPrimary' : 'text'}
                isCentered
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStyles(({ colors, spacing, radius, fontScale }) => ({
  control: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  touchTarget: {
    flexGrow: 1,
    // Enlarged labels fit only when each segment starts from the width of its own.
    flexBasis: fontScale > 1 ? 'auto' : 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.primary },
}))
