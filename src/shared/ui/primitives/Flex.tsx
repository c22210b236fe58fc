import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native'
import { SPACING, type SpacingName } from '@/shared/theme'

interface FlexProps extends ViewProps {
  gap?: SpacingName
  align?: FlexStyle['alignItems']
  justify?: FlexStyle['justifyContent']
  /** Takes the free space of its parent. */
  isFlexible?: boolean
}

export function Column({ gap = 'sm', align, justify, isFlexible, style, ...props }: FlexProps) {
  const layout = { gap: SPACING[gap], alignItems: align, justifyContent: justify }
  return <View {...props} style={[layout, isFlexible && styles.flexible, style]} />
}

export function Row({ isWrapping, style, ...props }: FlexProps & { isWrapping?: boolean }) {
  return (
    <Column align="center" {...props} style={[styles.row, isWrapping && styles.wrapping, style]} />
  )
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
})
