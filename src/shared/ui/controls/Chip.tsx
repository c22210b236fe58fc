import { createStyles, MIN_TOUCH_SIZE } from '@/shared/theme'
import { Row } from '../primitives/Flex'
import { Icon, type IconName } from '../primitives/Icon'
import { Text } from '../primitives/Text'
import { Touchable } from '../primitives/Touchable'
import type { LabelledAction } from './Button'

interface ChipProps extends LabelledAction {
  icon?: IconName
  trailingIcon?: IconName
  isSelected?: boolean
  'aria-label'?: string
}

export function Chip({ label, icon, trailingIcon, isSelected = false, ...props }: ChipProps) {
  const styles = useStyles()
  const color = isSelected ? 'onPrimary' : 'text'
  return (
    <Touchable
      {...props}
      aria-label={props['aria-label'] ?? label}
      accessibilityState={{ selected: isSelected }}
      style={styles.touchTarget}
    >
      <Row
        gap="xs"
        justify="center"
        style={[
          styles.chip,
          trailingIcon && styles.withTrailingIcon,
          isSelected && styles.selected,
        ]}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="detail" color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </Row>
    </Touchable>
  )
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 38,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  withTrailingIcon: { paddingRight: spacing.sm },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}))
