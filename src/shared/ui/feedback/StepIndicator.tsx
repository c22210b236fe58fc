import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { createStyles } from '@/shared/theme'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { Column, Row } from '../primitives/Flex'
import { Text } from '../primitives/Text'

interface StepIndicatorProps {
  labels: readonly string[]
  currentIndex: number
}

export function StepIndicator({ labels, currentIndex }: StepIndicatorProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const stepText = t('common.step', {
    number: currentIndex + 1,
    total: labels.length,
    label: labels[currentIndex]!,
  })
  useAnnouncement(stepText)
  return (
    <Column>
      <Row gap="xs">
        {labels.map((label, index) => (
          <View key={label} style={[styles.step, index <= currentIndex && styles.reached]} />
        ))}
      </Row>
      <Text variant="detailStrong" color="secondary">
        {stepText}
      </Text>
    </Column>
  )
}

const useStyles = createStyles(({ colors, radius }) => ({
  step: { flex: 1, height: 4, borderRadius: radius.round, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
}))
