import { useTranslation } from 'react-i18next'
import { Banner, Button, Column } from '@/shared/ui'
import type { CatalogProduct } from '../model/catalogProduct'
import { ProductRow } from './ProductRow'

interface ProductChooserProps {
  products: readonly CatalogProduct[]
  onChoose: (product: CatalogProduct) => void
  onReject: () => void
}

export function ProductChooser({ products, onChoose, onReject }: ProductChooserProps) {
  const { t } = useTranslation()
  const variant = products.length === 1 ? 'confirm' : 'choose'
  return (
    <Column>
      <Banner
        icon="help-circle-outline"
        title={t(`catalog.chooser.${variant}.title`)}
        message={t(`catalog.chooser.${variant}.message`)}
      />
      {products.map(product => (
        <ProductRow key={product.id} product={product} onPress={() => onChoose(product)} />
      ))}
      <Button variant="outline" label={t(`catalog.chooser.${variant}.reject`)} onPress={onReject} />
    </Column>
  )
}
