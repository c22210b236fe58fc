import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { CatalogProductRow } from '@/entities/cabinet-item'
import type { useProductSearch } from '@/entities/catalog-product'
import {
  Banner,
  EmptyState,
  ErrorState,
  ListContent,
  LoadingState,
  ScrollContent,
} from '@/shared/ui'

interface SearchResultsProps {
  search: ReturnType<typeof useProductSearch>
  offlineBanner: ReactElement | null
  hasOfflineCatalog: boolean
}

export function SearchResults({ search, offlineBanner, hasOfflineCatalog }: SearchResultsProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const loadingState = search.isSearching ? (
    <LoadingState label={t('catalog.search.searching')} />
  ) : null
  const banner = search.hasRegisterFailed ? (
    <Banner
      icon="cloud-off-outline"
      title={t('catalog.search.noAnswerTitle')}
      message={t('catalog.search.cachedOnly')}
      action={{ label: t('common.actions.retry'), onPress: search.retrySearch }}
    />
  ) : (
    offlineBanner
  )

  if (search.products.length > 0) {
    return (
      <ListContent
        data={search.products}
        keyExtractor={product => product.id}
        renderItem={({ item: product }) => (
          <CatalogProductRow
            product={product}
            onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
          />
        )}
        ListHeaderComponent={banner}
        ListFooterComponent={loadingState}
        onEndReached={search.loadNextPage}
      />
    )
  }
  if (loadingState) return loadingState
  if (search.isError) return <ErrorState onRetry={search.retrySearch} />
  return (
    <ScrollContent>
      {banner}
      <EmptyState
        icon="magnify"
        tone="secondary"
        title={t('catalog.search.emptyTitle')}
        message={t(
          banner && !hasOfflineCatalog
            ? 'catalog.search.emptyCacheMessage'
            : 'catalog.search.emptyMessage',
        )}
      />
    </ScrollContent>
  )
}
