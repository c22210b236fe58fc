import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import {
  createStyles,
  MAX_FONT_SCALE,
  TYPOGRAPHY,
  type ForegroundColor,
  type TextVariant,
} from '@/shared/theme'

/** Text that is already large grows less, as it does in the system's own apps. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { title: 1.5, heading: 1.8 }

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ForegroundColor
  isCentered?: boolean
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const styles = useStyles()
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...props}
      // React Native translates `aria-live` for views only.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[styles.base, styles[variant], styles[color], isCentered && styles.centered, style]}
    />
  )
}

const useStyles = createStyles(({ colors }) => ({
  ...TYPOGRAPHY,
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  text: { color: colors.text },
  secondary: { color: colors.secondary },
  primary: { color: colors.primary },
  warning: { color: colors.warning },
  danger: { color: colors.danger },
  onPrimary: { color: colors.onPrimary },
  onInverse: { color: colors.onInverse },
  inversePrimary: { color: colors.inversePrimary },
}))
