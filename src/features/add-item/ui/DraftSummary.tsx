import { useTranslation } from 'react-i18next'
import { MedicineCard } from '@/entities/cabinet-item'
import { Banner } from '@/shared/ui'
import type { ItemDraft } from '../model/itemDraft'

/** The catalog product of the draft, or else its scanned code. */
export function DraftSummary({ draft }: { draft: ItemDraft }) {
  const { t } = useTranslation()
  const {
    catalogProductId,
    gtin,
    name,
    form,
    strength = null,
    manufacturer = null,
    photoPath = null,
  } = draft
  if (catalogProductId && name && form) {
    return <MedicineCard item={{ name, form, strength, manufacturer, photoPath }} />
  }
  if (!gtin) return null
  return (
    <Banner
      tone="secondary"
      icon="barcode"
      title={t('cabinet.add.code.title', { gtin })}
      message={
        draft.medicineKey ? t('cabinet.add.code.known', { name }) : t('cabinet.add.code.unknown')
      }
    />
  )
}
