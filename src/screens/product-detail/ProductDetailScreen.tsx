import { useTranslation } from 'react-i18next'
import { CatalogProductRow } from '@/entities/cabinet-item'
import { isDoseSetByPack, ProductContent, useProductWithDetails } from '@/entities/catalog-product'
import { ProductDocumentButtons } from '@/features/open-leaflet'
import type { StackScreenProps } from '@/shared/navigation'
import {
  Banner,
  Button,
  Card,
  LoadingState,
  SectionHeader,
  StackLayout,
  Text,
  usePickers,
} from '@/shared/ui'
import { PackList } from './PackList'
import { getPackLabel, sortPacks } from './packs'

export function ProductDetailScreen({ navigation, route }: StackScreenProps<'ProductDetail'>) {
  const { productId } = route.params
  const { t } = useTranslation()
  const { pickOption } = usePickers()
  const query = useProductWithDetails({ productId })
  const packs = sortPacks(query.product?.packs ?? [])

  const addPack = (gtin?: string) =>
    navigation.navigate('AddMedicine', { step: 'details', productId, gtin })

  async function addProduct() {
    if (packs.length <= 1) return addPack(packs[0]?.gtin)
    if (query.product && !isDoseSetByPack(query.product)) return addPack()
    const options = packs.map(pack => ({
      value: pack.gtin,
      label: getPackLabel(pack),
      detail: t('catalog.product.gtin', { gtin: pack.gtin }),
    }))
    const option = await pickOption({
      title: t('catalog.product.choosePack'),
      options,
      value: null,
    })
    if (option) addPack(option.value)
  }

  return (
    <StackLayout
      title={t('catalog.product.title')}
      actions={
        query.product && (
          <Button
            label={t('catalog.product.addToCabinet')}
            isDisabled={query.isLoading}
            onPress={addProduct}
          />
        )
      }
    >
      <ProductContent query={query}>
        {product => (
          <>
            <CatalogProductRow product={product} />
            <ProductDocumentButtons productId={productId} />
            {product.activeSubstances.length > 0 && (
              <>
                <SectionHeader title={t('catalog.fields.activeSubstances')} />
                <Card>
                  <Text>{product.activeSubstances.join('\n')}</Text>
                </Card>
              </>
            )}
            <SectionHeader title={t('catalog.product.packs')} />
            {product.hasDetails && <PackList packs={packs} onAdd={addPack} />}
            {!product.hasDetails && query.isLoading && <LoadingState />}
            {!product.hasDetails && !query.isLoading && (
              <Banner
                icon="cloud-off-outline"
                title={t('catalog.product.packsUnavailable')}
                message={t(`catalog.notFound.${query.failureReason}`)}
                action={{ label: t('common.actions.retry'), onPress: query.retryLoading }}
              />
            )}
          </>
        )}
      </ProductContent>
    </StackLayout>
  )
}
