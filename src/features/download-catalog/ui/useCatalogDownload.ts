import { useTranslation } from 'react-i18next'
import { useOfflineCatalog } from '@/entities/catalog-product'
import { useFormatter } from '@/shared/i18n'
import { useIsOnline, useServices, useStoreState, useToday } from '@/shared/services'
import { useToast } from '@/shared/ui'
import { catalogDownloadStore, downloadCatalog } from '../model/downloadCatalog'
import { isCatalogOutdated } from '../model/isCatalogOutdated'

/** Null until the state of the offline catalog is known. */
export function useCatalogDownload() {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const services = useServices()
  const showToast = useToast()
  const today = useToday()
  const isOnline = useIsOnline()
  const isRunning = useStoreState(catalogDownloadStore, task => task !== null)
  const { data: catalog } = useOfflineCatalog()
  if (catalog === undefined) return null

  async function startDownload() {
    const outcome = await downloadCatalog(services)
    if (outcome === 'ready') showToast({ title: t('catalog.download.ready') })
    else if (outcome) {
      const message = t(`catalog.download.failures.${outcome}`)
      showToast({ title: t('catalog.download.failed'), message, isError: true })
    }
  }

  const summary = catalog
    ? t('catalog.download.status', { date: formatDate(catalog.reportDate) })
    : t('catalog.download.offer')
  return {
    hasCatalog: catalog !== null,
    isOutdated: catalog !== null && isCatalogOutdated(catalog, today),
    isRunning,
    isOnline,
    actionLabel: t(catalog ? 'catalog.download.update' : 'catalog.download.start'),
    summary: isOnline ? summary : `${summary} ${t('catalog.needsConnection')}.`,
    startDownload,
  }
}
