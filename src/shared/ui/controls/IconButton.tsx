import { createStyles, FLOATING_SHADOW, MIN_TOUCH_SIZE, type ForegroundColor } from '@/shared/theme'
import { Icon, type IconName } from '../primitives/Icon'
import { Touchable } from '../primitives/Touchable'
import type { LabelledAction } from './Button'

const ICON_COLORS = {
  plain: 'text',
  tinted: 'primary',
  outline: 'primary',
  floating: 'onPrimary',
  scrim: 'onInverse',
} satisfies Record<string, ForegroundColor>

interface IconButtonProps extends LabelledAction {
  icon: IconName
  variant?: keyof typeof ICON_COLORS
  color?: ForegroundColor
  isDisabled?: boolean
}

export function IconButton({ label, icon, variant = 'plain', color, ...props }: IconButtonProps) {
  const styles = useStyles()
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, styles[variant]]}>
      <Icon
        name={icon}
        size={variant === 'floating' ? 28 : 24}
        color={color ?? ICON_COLORS[variant]}
      />
    </Touchable>
  )
}

export const FLOATING_BUTTON_SIZE = 56

const useStyles = createStyles(({ colors, radius }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  plain: {},
  tinted: { backgroundColor: colors.primaryTint },
  outline: { borderWidth: 2, borderColor: colors.primary },
  floating: {
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    backgroundColor: colors.primary,
    boxShadow: FLOATING_SHADOW,
  },
  scrim: { backgroundColor: colors.scrim },
}))
