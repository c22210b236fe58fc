import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SourceNote, useOfflineCatalog, useProductSearch } from '@/entities/catalog-product'
import { CatalogDownloadCard } from '@/features/download-catalog'
import { useIsOnline } from '@/shared/services'
import {
  Banner,
  EmptyState,
  FixedContent,
  ScrollContent,
  SearchField,
  TabLayout,
} from '@/shared/ui'
import { SearchResults } from './SearchResults'

export function CatalogScreen() {
  const { t } = useTranslation()
  const [text, setText] = useState('')
  const search = useProductSearch(text)
  const { data: offlineCatalog } = useOfflineCatalog()
  const offlineBanner = useIsOnline() ? null : (
    <Banner
      icon="wifi-off"
      title={t('catalog.search.offlineTitle')}
      message={t(offlineCatalog ? 'catalog.search.downloadedOnly' : 'catalog.search.cachedOnly')}
    />
  )

  return (
    <TabLayout title={t('common.tabs.catalog')}>
      <FixedContent>
        <SearchField label={t('catalog.search.label')} value={text} onChangeText={setText} />
      </FixedContent>
      {search.isActive ? (
        <SearchResults
          search={search}
          offlineBanner={offlineBanner}
          hasOfflineCatalog={!!offlineCatalog}
        />
      ) : (
        <ScrollContent>
          {offlineBanner}
          <EmptyState
            icon="book-search-outline"
            title={t('catalog.search.promptTitle')}
            message={t('catalog.search.promptMessage')}
          />
          <CatalogDownloadCard />
          {offlineCatalog && <SourceNote date={offlineCatalog.reportDate} />}
        </ScrollContent>
      )}
    </TabLayout>
  )
}
