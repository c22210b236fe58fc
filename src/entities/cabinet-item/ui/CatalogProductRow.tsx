import { useTranslation } from 'react-i18next'
import { getMedicineKey, ProductRow, type CatalogProduct } from '@/entities/catalog-product'
import { useToday } from '@/shared/services'
import { useCabinet } from '../model/cabinetStore'
import { isUsableItem } from '../model/expiry'

interface CatalogProductRowProps {
  product: CatalogProduct
  onPress?: () => void
}

/** A product of the catalog, with a badge when the cabinet holds it. */
export function CatalogProductRow({ product, onPress }: CatalogProductRowProps) {
  const { t } = useTranslation()
  const today = useToday()
  const medicineKey = getMedicineKey(product)
  const items = useCabinet().items.filter(
    item => item.catalogProductId === product.id || item.medicineKey === medicineKey,
  )

  function getBadge() {
    if (items.length === 0) return undefined
    if (items.some(item => isUsableItem(item, today))) return { label: t('catalog.inCabinet') }
    const isExpired = items.some(item => item.packCount > 0)
    return {
      label: t(isExpired ? 'catalog.inCabinetExpired' : 'catalog.inCabinetOutOfStock'),
      tone: 'warning' as const,
    }
  }

  return <ProductRow product={product} badge={getBadge()} onPress={onPress} />
}
