import { useTranslation } from 'react-i18next'
import { ProductContent, ProductRow, useProductWithDetails } from '@/entities/catalog-product'
import type { StackScreenProps } from '@/shared/navigation'
import { ListCard, ListRow, PropertyCard, StackLayout } from '@/shared/ui'
import { describeProduct } from './describeProduct'

export function ProductDescriptionScreen({
  navigation,
  route,
}: StackScreenProps<'ProductDescription'>) {
  const { t } = useTranslation()
  const query = useProductWithDetails(route.params)
  const openCharacteristics = () =>
    navigation.navigate('ProductDocument', { ...route.params, kind: 'characteristics' })

  return (
    <StackLayout title={t('catalog.description')}>
      <ProductContent query={query}>
        {product => (
          <>
            <ProductRow product={product} />
            <PropertyCard properties={describeProduct(product, t)} />
            <ListCard>
              <ListRow
                icon="file-document-outline"
                tone={product.hasCharacteristics ? 'primary' : 'secondary'}
                title={t('catalog.documents.characteristics.title')}
                detail={t(
                  `catalog.documents.characteristics.${product.hasCharacteristics ? 'detail' : 'missing'}`,
                )}
                onPress={product.hasCharacteristics ? openCharacteristics : undefined}
              />
            </ListCard>
          </>
        )}
      </ProductContent>
    </StackLayout>
  )
}
