import { useTranslation } from 'react-i18next'
import { Button, Card, Column, Decoration, Icon, Row, Text } from '@/shared/ui'
import { DownloadProgress } from './DownloadProgress'
import { useCatalogDownload } from './useCatalogDownload'

/** Renders nothing while the offline catalog is present and up to date. */
export function CatalogDownloadCard() {
  const { t } = useTranslation()
  const download = useCatalogDownload()
  if (download?.isRunning) {
    return (
      <Card>
        <DownloadProgress />
      </Card>
    )
  }
  if (!download || (download.hasCatalog && !download.isOutdated)) return null
  return (
    <Card>
      <Column gap="card">
        <Row gap="card" align="flex-start">
          <Decoration>
            <Icon name="cloud-download-outline" color="primary" />
          </Decoration>
          <Column gap="none" isFlexible>
            <Text variant="bodyStrong">
              {t(
                download.isOutdated
                  ? 'catalog.download.outdatedTitle'
                  : 'catalog.download.offerTitle',
              )}
            </Text>
            <Text variant="detail" color="secondary">
              {download.summary}
            </Text>
          </Column>
        </Row>
        <Button
          variant="outline"
          label={download.actionLabel}
          isDisabled={!download.isOnline}
          onPress={download.startDownload}
        />
      </Column>
    </Card>
  )
}
