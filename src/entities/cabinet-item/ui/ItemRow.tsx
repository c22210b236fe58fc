import { useTranslation } from 'react-i18next'
import { useFormatter } from '@/shared/i18n'
import { SPACING, useTheme } from '@/shared/theme'
import { Card, Column, Decoration, Row, Text } from '@/shared/ui'
import type { CabinetItem } from '../model/cabinetItem'
import { getEffectiveExpiryDate, getItemStatus } from '../model/expiry'
import { describeAmountLeft, describeStrengthAndForm } from '../model/itemText'
import { useExpiryThresholds } from '../model/useExpiryThresholds'
import { ItemThumbnail } from './ItemThumbnail'
import { StatusBadge } from './StatusBadge'

/** Below this `relativeWidth`, a badge beside the text would break words. */
const MIN_WIDTH_FOR_TRAILING_BADGE = 340

interface ItemSummaryProps {
  item: CabinetItem
  /** A further line that points something out. */
  note?: string | null
  /** States the amount in the item's unit instead of in packs, when it is known. */
  isAmountInUnits?: boolean
}

export function ItemSummary({ item, note, isAmountInUnits }: ItemSummaryProps) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const hasTrailingBadge = useTheme().relativeWidth >= MIN_WIDTH_FOR_TRAILING_BADGE
  const badge = <StatusBadge status={getItemStatus(item, useExpiryThresholds())} />

  function describeStock() {
    const amountText = describeAmountLeft(item, formatter)
    if (amountText && isAmountInUnits) return amountText
    const count = item.packCount
    return amountText && item.usedUnitCount > 0
      ? t('cabinet.packCountWithAmount', { count, amount: amountText })
      : t('cabinet.packCount', { count })
  }

  return (
    <Row gap="card">
      <Decoration>
        <ItemThumbnail item={item} />
      </Decoration>
      <Column gap="none" align="flex-start" isFlexible>
        <Text variant="bodyStrong">{item.name}</Text>
        <Text variant="detail" color="secondary">
          {describeStrengthAndForm(item, t)}
        </Text>
        <Row isWrapping gap="none">
          <Text variant="detail">{describeStock()} · </Text>
          <Text variant="detail">{formatter.formatDate(getEffectiveExpiryDate(item))}</Text>
        </Row>
        {!!note && (
          <Text variant="detailStrong" color="warning">
            {note}
          </Text>
        )}
        {!hasTrailingBadge && <Row style={{ marginTop: SPACING.xs }}>{badge}</Row>}
      </Column>
      {hasTrailingBadge && badge}
    </Row>
  )
}

export function ItemRow({ onPress, ...props }: ItemSummaryProps & { onPress: () => void }) {
  return (
    <Card onPress={onPress}>
      <ItemSummary {...props} />
    </Card>
  )
}
