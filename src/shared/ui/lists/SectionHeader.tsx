import { StyleSheet } from 'react-native'
import { SPACING } from '@/shared/theme'
import { Text } from '../primitives/Text'

export function SectionHeader({ title }: { title: string }) {
  return (
    <Text role="heading" variant="detailStrong" color="secondary" style={styles.header}>
      {title}
    </Text>
  )
}

const styles = StyleSheet.create({ header: { flexShrink: 0, paddingTop: SPACING.sm } })
