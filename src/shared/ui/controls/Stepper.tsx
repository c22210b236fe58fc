import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { MIN_TOUCH_SIZE } from '@/shared/theme'
import { Row } from '../primitives/Flex'
import { Text } from '../primitives/Text'
import { IconButton } from './IconButton'

interface StepperProps {
  label: string
  value: number
  min: number
  max: number
  /** `step` lets a write add to the stored value instead of replacing it. */
  onChange: (value: number, step: 1 | -1) => void
}

export function Stepper({ label, value, min, max, onChange }: StepperProps) {
  const { t } = useTranslation()
  return (
    <Row isWrapping justify="space-between">
      <Text>{label}</Text>
      <Row gap="xs">
        <IconButton
          label={t('common.stepper.decrease', { label })}
          icon="minus"
          variant="tinted"
          isDisabled={value <= min}
          onPress={() => onChange(value - 1, -1)}
        />
        <Text variant="heading" isCentered aria-live="polite" style={styles.value}>
          {value}
        </Text>
        <IconButton
          label={t('common.stepper.increase', { label })}
          icon="plus"
          variant="tinted"
          isDisabled={value >= max}
          onPress={() => onChange(value + 1, 1)}
        />
      </Row>
    </Row>
  )
}

const styles = StyleSheet.create({ value: { minWidth: MIN_TOUCH_SIZE } })
