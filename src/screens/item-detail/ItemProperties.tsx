import { useTranslation } from 'react-i18next'
import type { CabinetItem } from '@/entities/cabinet-item'
import { Card, Column, SectionHeader, Text } from '@/shared/ui'

const FIELDS = ['dosageNote', 'activeSubstances', 'batch', 'gtin'] as const

export function ItemProperties({ item }: { item: CabinetItem }) {
  const { t } = useTranslation()
  const values = { ...item, activeSubstances: item.activeSubstances.join(', ') }
  const filledFields = FIELDS.filter(field => values[field])
  if (filledFields.length === 0) return null
  return (
    <>
      <SectionHeader title={t('cabinet.detail.about')} />
      <Card>
        <Column gap="card">
          {filledFields.map(field => (
            <Column key={field} gap="none" accessible>
              <Text variant="detail" color="secondary">
                {t(`cabinet.fields.${field}`)}
              </Text>
              <Text selectable>{values[field]}</Text>
            </Column>
          ))}
        </Column>
      </Card>
    </>
  )
}
