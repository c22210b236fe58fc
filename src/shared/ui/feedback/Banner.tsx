import { StyleSheet } from 'react-native'
import { MIN_TOUCH_SIZE, SPACING, type Tone } from '@/shared/theme'
import type { LabelledAction } from '../controls/Button'
import { Card } from '../primitives/Card'
import { Decoration } from '../primitives/Decoration'
import { Column, Row } from '../primitives/Flex'
import { Icon, type IconName } from '../primitives/Icon'
import { Text } from '../primitives/Text'
import { Touchable } from '../primitives/Touchable'

interface BannerProps {
  title: string
  message?: string
  tone?: Tone
  icon?: IconName
  action?: LabelledAction
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon = 'information-outline',
  action,
}: BannerProps) {
  return (
    <Card tone={tone}>
      <Row gap="card" align="flex-start">
        <Decoration>
          <Icon name={icon} size={22} color={tone} />
        </Decoration>
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong" color={tone}>
            {title}
          </Text>
          {!!message && <Text variant="detail">{message}</Text>}
          {action && (
            <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
              <Text variant="detailStrong" color={tone}>
                {action.label}
              </Text>
              <Icon name="chevron-right" size={18} color={tone} />
            </Touchable>
          )}
        </Column>
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -SPACING.sm,
  },
})
