import { ListRow } from '@/shared/ui'
import { DownloadProgress } from './DownloadProgress'
import { useCatalogDownload } from './useCatalogDownload'

export function CatalogDownloadRow() {
  const download = useCatalogDownload()
  if (!download) return null
  if (download.isRunning) return <DownloadProgress />
  return (
    <ListRow
      icon={
        download.hasCatalog && !download.isOutdated
          ? 'cloud-check-outline'
          : 'cloud-download-outline'
      }
      tone={download.isOutdated ? 'warning' : 'primary'}
      title={download.actionLabel}
      detail={download.summary}
      isDisabled={!download.isOnline}
      onPress={download.startDownload}
    />
  )
}
