import { round } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { useServices, useStoreState } from '@/shared/services'
import { TaskProgress } from '@/shared/ui'
import { cancelCatalogDownload, catalogDownloadStore } from '../model/downloadCatalog'

/** Each of the two phases fills half of the bar. */
export function DownloadProgress() {
  const { t } = useTranslation()
  const services = useServices()
  const phase = useStoreState(catalogDownloadStore, task => task?.progress.phase ?? 'importing')
  const fraction = useStoreState(catalogDownloadStore, task =>
    round(task?.progress.fraction ?? 1, 2),
  )
  return (
    <TaskProgress
      icon="cloud-download-outline"
      title={t(`catalog.download.${phase}`)}
      detail={t('catalog.download.runningHint')}
      fraction={(phase === 'downloading' ? fraction : 1 + fraction) / 2}
      onCancel={() => cancelCatalogDownload(services)}
    />
  )
}
