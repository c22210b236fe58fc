import { useTranslation } from 'react-i18next'
import { Card, Column, Decoration, Row, Text } from '@/shared/ui'
import type { CabinetItem } from '../model/cabinetItem'
import { describeStrengthAndForm } from '../model/itemText'
import { ItemThumbnail } from './ItemThumbnail'

interface MedicineCardProps {
  item: Pick<CabinetItem, 'name' | 'strength' | 'form' | 'manufacturer' | 'photoPath'>
}

export function MedicineCard({ item }: MedicineCardProps) {
  const { t } = useTranslation()
  return (
    <Card>
      <Row gap="card" align="flex-start">
        <Decoration>
          <ItemThumbnail item={item} size={64} />
        </Decoration>
        <Column gap="none" isFlexible>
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
