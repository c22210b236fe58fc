import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACING, useTheme, type Tone } from '@/shared/theme'
import { Text } from './Text'

interface BadgeProps {
  label: string
  tone?: Tone
  isFilled?: boolean
  isLarge?: boolean
}

export function Badge({ label, tone = 'primary', isFilled, isLarge }: BadgeProps) {
  const { colors } = useTheme()
  const backgroundColor = isFilled ? colors[tone] : colors[`${tone}Tint`]
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text
        variant={isLarge ? 'bodyStrong' : 'captionStrong'}
        color={isFilled ? 'onPrimary' : tone}
      >
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
})
