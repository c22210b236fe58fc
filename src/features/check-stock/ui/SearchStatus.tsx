import { useTranslation } from 'react-i18next'
import { useOfflineCatalog, type useProductSearch } from '@/entities/catalog-product'
import { useIsOnline } from '@/shared/services'
import { Banner, EmptyState, LoadingState, Text } from '@/shared/ui'

interface SearchStatusProps {
  search: ReturnType<typeof useProductSearch>
  hasCabinetMatch: boolean
}

export function SearchStatus({ search, hasCabinetMatch }: SearchStatusProps) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const hasOfflineCatalog = !!useOfflineCatalog().data

  if (!search.isActive) {
    return (
      <Text variant="detail" color="secondary" isCentered>
        {t('stock.check.typeMore')}
      </Text>
    )
  }
  if (search.isSearching) return <LoadingState label={t('catalog.search.searching')} />
  if (search.isError) {
    return (
      <Banner
        tone="danger"
        title={t('common.loadFailed.title')}
        action={{ label: t('common.actions.retry'), onPress: search.retrySearch }}
      />
    )
  }
  if (!hasOfflineCatalog && (!isOnline || search.hasRegisterFailed)) {
    return (
      <Banner
        icon="cloud-off-outline"
        title={t(isOnline ? 'catalog.search.noAnswerTitle' : 'catalog.search.offlineTitle')}
        message={t('catalog.search.cachedOnly')}
      />
    )
  }
  if (hasCabinetMatch || search.products.length > 0) return null
  return (
    <EmptyState
      icon="magnify"
      title={t('catalog.search.emptyTitle')}
      message={t('catalog.search.emptyMessage')}
    />
  )
}
