import { useTranslation } from 'react-i18next'
import { MissingProductState } from '@/entities/catalog-product'
import { useFormatter } from '@/shared/i18n'
import type { DownloadProgress } from '@/shared/ports'
import { EmptyState, ErrorState, LoadingState, ProgressBar, Spinner } from '@/shared/ui'
import type { DocumentReference, DocumentResult } from '../model/document'

interface DocumentStatusProps extends Pick<DocumentReference, 'kind'> {
  result: Exclude<DocumentResult, { status: 'ready' }> | undefined
  progress: DownloadProgress | null
  onRetry: () => void
}

function DownloadState({ receivedBytes, totalBytes }: DownloadProgress) {
  const { t } = useTranslation()
  const { formatFileSize } = useFormatter()
  const title = t('catalog.documents.downloading')
  return (
    <EmptyState icon="file-download-outline" title={title} message={formatFileSize(receivedBytes)}>
      {totalBytes ? (
        <ProgressBar label={title} fraction={receivedBytes / totalBytes} />
      ) : (
        <Spinner />
      )}
    </EmptyState>
  )
}

/** Explains why a document is not on screen. */
export function DocumentStatus({ kind, result, progress, onRetry }: DocumentStatusProps) {
  const { t } = useTranslation()
  switch (result?.status) {
    case undefined:
      return progress ? <DownloadState {...progress} /> : <LoadingState />
    case 'failed':
      return (
        <ErrorState
          title={t(`catalog.documents.${kind}.failed`)}
          message={t(`catalog.documents.failures.${result.reason}`)}
          onRetry={onRetry}
        />
      )
    case 'missing':
      return (
        <EmptyState
          icon="file-hidden"
          tone="secondary"
          title={t(`catalog.documents.${kind}.missing`)}
          message={t(
            result.isCentrallyAuthorised
              ? 'catalog.documents.missingCentralMessage'
              : 'catalog.documents.missingMessage',
          )}
        />
      )
    case 'unsupported':
      return (
        <EmptyState
          icon="file-alert-outline"
          tone="secondary"
          title={t('catalog.documents.unsupported')}
          message={t('catalog.documents.unsupportedMessage')}
        />
      )
    case 'unknownProduct':
      return <MissingProductState />
  }
}
