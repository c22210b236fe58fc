import { View } from 'react-native'
import { createStyles, MIN_TOUCH_SIZE } from '@/shared/theme'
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
  // Segments have equal widths until a label needs more, and then they wrap.
  const minWidth = `${Math.floor(90 / options.length)}%` as const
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
            style={[styles.touchTarget, { minWidth }]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="detailStrong" color={isSelected ? 'onPrimary' : 'text'} isCentered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  touchTarget: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.primary },
}))
