import { useTranslation } from 'react-i18next'
import { createStyles } from '@/shared/theme'
import { Column, Decoration, Icon, Row, Text, Touchable } from '@/shared/ui'

export function StockCheckButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation()
  const { title, hint } = t('cabinet.stockCheck', { returnObjects: true })
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={hint}
      onPress={onPress}
      style={useStyles().button}
    >
      <Row gap="card">
        <Decoration>
          <Icon name="barcode-scan" size={30} color="onPrimary" />
        </Decoration>
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong" color="onPrimary">
            {title}
          </Text>
          <Text variant="detail" color="onPrimary">
            {hint}
          </Text>
        </Column>
        <Icon name="chevron-right" color="onPrimary" />
      </Row>
    </Touchable>
  )
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  button: { padding: spacing.card, borderRadius: radius.card, backgroundColor: colors.primary },
}))
