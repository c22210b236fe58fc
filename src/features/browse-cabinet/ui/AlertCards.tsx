import { countBy } from 'es-toolkit'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import {
  getItemStatus,
  STATUS_TONES,
  useCabinet,
  useExpiryThresholds,
  type ItemStatus,
} from '@/entities/cabinet-item'
import { createStyles, type Tone } from '@/shared/theme'
import { Card, Row, Text, type LabelledAction } from '@/shared/ui'

const ALERT_STATUSES = ['expired', 'soon'] as const
/** Below this `relativeWidth`, each card takes a line of its own. */
const MIN_WIDTH_FOR_COLUMNS = 280

export interface AlertCardsProps {
  buyListLength: number
  onToggleStatus: (status: ItemStatus) => void
  onOpenBuyList: () => void
}

export function AlertCards({ buyListLength, onToggleStatus, onOpenBuyList }: AlertCardsProps) {
  const { t } = useTranslation()
  const { items } = useCabinet()
  const thresholds = useExpiryThresholds()
  const counts = useMemo(
    () => countBy(items, item => getItemStatus(item, thresholds)),
    [items, thresholds],
  )
  return (
    <Row isWrapping align="stretch">
      {ALERT_STATUSES.map(status => (
        <AlertCard
          key={status}
          label={t(`cabinet.filters.statuses.${status}`)}
          count={counts[status] ?? 0}
          tone={STATUS_TONES[status]}
          onPress={() => onToggleStatus(status)}
        />
      ))}
      <AlertCard
        label={t('cabinet.toBuy')}
        count={buyListLength}
        tone="primary"
        onPress={onOpenBuyList}
      />
    </Row>
  )
}

function AlertCard({
  label,
  count,
  tone,
  onPress,
}: LabelledAction & { count: number; tone: Tone }) {
  const activeTone = count > 0 ? tone : undefined
  return (
    <Card
      aria-label={`${count} ${label}`}
      tone={activeTone}
      onPress={onPress}
      style={useStyles().card}
    >
      <Text variant="heading" color={activeTone ?? 'secondary'}>
        {count}
      </Text>
      <Text variant="detail" color={activeTone ?? 'secondary'}>
        {label}
      </Text>
    </Card>
  )
}

const useStyles = createStyles(({ spacing, relativeWidth }) => ({
  card: {
    paddingVertical: spacing.sm,
    ...(relativeWidth >= MIN_WIDTH_FOR_COLUMNS
      ? { flex: 1, paddingRight: spacing.xs }
      : { width: '100%', flexDirection: 'row', alignItems: 'baseline', gap: spacing.card }),
  },
}))
