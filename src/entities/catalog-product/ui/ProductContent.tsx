import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useCurrentTime } from '@/shared/services'
import { ErrorState, LoadingState, ScrollContent } from '@/shared/ui'
import { getSourceDate, type CatalogProduct } from '../model/catalogProduct'
import type { useProductWithDetails } from '../model/catalogQueries'
import { MissingProductState } from './MissingProductState'
import { SourceNote } from './SourceNote'

interface ProductContentProps {
  query: ReturnType<typeof useProductWithDetails>
  children: (product: CatalogProduct) => ReactNode
}

function ProductStatus({ query }: Pick<ProductContentProps, 'query'>) {
  const { t } = useTranslation()
  if (query.isLoading) return <LoadingState />
  if (!query.isError) return <MissingProductState />
  return (
    <ErrorState
      title={t('catalog.product.unavailable')}
      message={t(`catalog.notFound.${query.failureReason}`)}
      onRetry={query.retryLoading}
    />
  )
}

/** The scrolling part of a screen about one product. */
export function ProductContent({ query, children }: ProductContentProps) {
  const { timeZone } = useCurrentTime()
  const { product } = query
  return (
    <ScrollContent>
      {product ? children(product) : <ProductStatus query={query} />}
      {product && <SourceNote date={getSourceDate(product, timeZone)} />}
    </ScrollContent>
  )
}
