import { useTranslation } from 'react-i18next'
import type { CabinetItem } from '@/entities/cabinet-item'
import { PropertyCard, SectionHeader } from '@/shared/ui'

const FIELDS = ['dosageNote', 'activeSubstances', 'batch', 'gtin'] as const

export function ItemProperties({ item }: { item: CabinetItem }) {
  const { t } = useTranslation()
  const values = { ...item, activeSubstances: item.activeSubstances.join(', ') }
  const properties = FIELDS.flatMap(field =>
    values[field] ? { label: t(`cabinet.fields.${field}`), text: values[field] } : [],
  )
  if (properties.length === 0) return null
  return (
    <>
      <SectionHeader title={t('cabinet.detail.about')} />
      <PropertyCard properties={properties} />
    </>
  )
}
