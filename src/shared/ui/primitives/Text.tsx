import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { createStyles, TYPOGRAPHY, type ForegroundColor, type TextVariant } from '@/shared/theme'

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ForegroundColor
  isCentered?: boolean
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const styles = useStyles()
  return (
    <NativeText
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
