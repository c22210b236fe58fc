import { compact } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import type { CatalogPack } from '@/entities/catalog-product'
import { Card, IconButton, ListCard, ListRow, Text } from '@/shared/ui'
import { getPackLabel } from './packs'

interface PackListProps {
  packs: readonly CatalogPack[]
  onAdd: (gtin: string) => void
}

export function PackList({ packs, onAdd }: PackListProps) {
  const { t } = useTranslation()

  function describePack({ gtin, prescriptionCategory, isDeregistered }: CatalogPack) {
    const category = prescriptionCategory && t(`catalog.categories.${prescriptionCategory}`)
    const status = isDeregistered ? t('catalog.product.deregistered') : category
    return compact([t('catalog.product.gtin', { gtin }), status]).join(' · ')
  }

  if (packs.length === 0) {
    return (
      <Card>
        <Text color="secondary">{t('catalog.product.noPacks')}</Text>
      </Card>
    )
  }
  return (
    <ListCard>
      {packs.map(pack => (
        <ListRow
          key={pack.gtin}
          title={getPackLabel(pack)}
          detail={describePack(pack)}
          trailing={
            <IconButton
              icon="plus"
              variant="tinted"
              label={t('catalog.product.addPack', { pack: getPackLabel(pack) })}
              onPress={() => onAdd(pack.gtin)}
            />
          }
        />
      ))}
    </ListCard>
  )
}
