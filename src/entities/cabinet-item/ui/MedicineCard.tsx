import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { Card, Column, Row, Text } from '@/shared/ui'
import type { CabinetItem } from '../model/cabinetItem'
import { describeStrengthAndForm } from '../model/itemText'
import { ItemThumbnail } from './ItemThumbnail'

/** At font scale 1. With less room than this, the text moves below the thumbnail. */
const MIN_TEXT_WIDTH = 125

interface MedicineCardProps {
  item: Pick<CabinetItem, 'name' | 'strength' | 'form' | 'manufacturer' | 'photoPath'>
}

export function MedicineCard({ item }: MedicineCardProps) {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  return (
    <Card>
      <Row isWrapping gap="card">
        <ItemThumbnail item={item} size={64} />
        <Column gap="none" isFlexible style={{ minWidth: MIN_TEXT_WIDTH * Math.min(fontScale, 2) }}>
          <Text variant="heading">{item.name}</Text>
          <Text variant="detail">{describeStrengthAndForm(item, t)}</Text>
          {!!item.manufacturer && (
            <Text variant="detail" color="secondary">
              {item.manufacturer}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  )
}
