import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/shared/ui'

export function MissingProductState() {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="database-off-outline"
      tone="secondary"
      title={t('catalog.product.missing')}
      message={t('catalog.product.missingMessage')}
    />
  )
}
