import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { createStyles, useTheme, type Tone } from '@/shared/theme'
import { Touchable } from './Touchable'

interface CardProps extends ViewProps {
  children: ReactNode
  tone?: Tone
  /** Makes the whole card one button, so it must contain no other control. */
  onPress?: () => void
}

export function Card({ tone, onPress, style, ...props }: CardProps) {
  const styles = useStyles()
  const { colors } = useTheme()
  const cardStyle = [
    styles.card,
    tone && { backgroundColor: colors[`${tone}Tint`], borderColor: colors[`${tone}Border`] },
    style,
  ]
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  )
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  card: {
    padding: spacing.card,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}))
