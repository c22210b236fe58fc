import { useTranslation } from 'react-i18next'
import { CatalogProductRow } from '@/entities/cabinet-item'
import { ProductContent, useProductWithDetails } from '@/entities/catalog-product'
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

const OTHER_PACK = ''

export function ProductDetailScreen({ navigation, route }: StackScreenProps<'ProductDetail'>) {
  const { productId } = route.params
  const { t } = useTranslation()
  const { pickOption } = usePickers()
  const query = useProductWithDetails({ productId })
  const packs = sortPacks(query.product?.packs ?? [])

  /** The pack sets the amount, and for a single-dose container also the dose. */
  async function pickGtin() {
    if (packs.length <= 1) return packs[0]?.gtin ?? OTHER_PACK
    const options = packs.map(pack => ({
      value: pack.gtin,
      label: getPackLabel(pack),
      detail: t('catalog.product.gtin', { gtin: pack.gtin }),
    }))
    const option = await pickOption({
      title: t('catalog.product.choosePack'),
      options: [...options, { value: OTHER_PACK, label: t('catalog.product.otherPack') }],
      value: null,
    })
    return option?.value ?? null
  }

  async function addToCabinet() {
    const gtin = await pickGtin()
    if (gtin === null) return
    navigation.navigate('AddMedicine', { step: 'details', productId, gtin: gtin || undefined })
  }

  return (
    <StackLayout
      title={t('catalog.product.title')}
      actions={
        query.product && (
          <Button
            label={t('catalog.product.addToCabinet')}
            isDisabled={query.isLoading}
            onPress={addToCabinet}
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
            {product.hasDetails && <PackList packs={packs} />}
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
