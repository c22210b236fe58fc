import { useQuery } from '@tanstack/react-query'
import { compact } from 'es-toolkit'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { MissingProductState, useProduct } from '@/entities/catalog-product'
import { useFormatter } from '@/shared/i18n'
import type { DownloadProgress } from '@/shared/ports'
import { useServices } from '@/shared/services'
import { EmptyState, ErrorState, LoadingState, ProgressBar, Spinner, Text } from '@/shared/ui'
import { SPACING } from '@/shared/theme'
import { openDocument, type DocumentReference } from '../model/openDocument'

interface DocumentAttemptProps {
  reference: DocumentReference
  attemptIndex: number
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

function DocumentAttempt({ reference, attemptIndex, onRetry }: DocumentAttemptProps) {
  const { t } = useTranslation()
  const services = useServices()
  const { PdfView, fileStore, logError } = services
  const [progress, setProgress] = useState<DownloadProgress | null>(null)
  const [pageCount, setPageCount] = useState(0)
  const [isDamaged, setIsDamaged] = useState(false)
  const { data: result } = useQuery({
    queryKey: ['document', reference, attemptIndex],
    queryFn: ({ signal }) => openDocument(services, reference, { signal, onProgress: setProgress }),
  })
  const { data: product } = useProduct(reference.productId)
  const failureTitle = t(`catalog.documents.${reference.kind}.failed`)

  /** Without the file, the next attempt downloads it again. */
  async function discardDamagedFile(path: string) {
    await fileStore.deletePath(path).catch(logError)
    setIsDamaged(true)
  }

  if (isDamaged) {
    return (
      <ErrorState title={failureTitle} message={t('catalog.documents.damaged')} onRetry={onRetry} />
    )
  }
  switch (result?.status) {
    case undefined:
      return progress ? <DownloadState {...progress} /> : <LoadingState />
    case 'ready':
      return (
        <>
          <Text variant="caption" color="secondary" style={styles.caption}>
            {compact([
              product?.name,
              pageCount > 0 && t('catalog.documents.saved', { count: pageCount }),
            ]).join(' · ')}
          </Text>
          <PdfView
            uri={fileStore.getUri(result.path)}
            style={styles.document}
            onLoad={setPageCount}
            onError={() => discardDamagedFile(result.path)}
          />
        </>
      )
    case 'failed':
      return (
        <ErrorState
          title={failureTitle}
          message={t(`catalog.documents.failures.${result.reason}`)}
          onRetry={onRetry}
        />
      )
    case 'missing':
      return (
        <EmptyState
          icon="file-hidden"
          tone="secondary"
          title={t(`catalog.documents.${reference.kind}.missing`)}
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

export function DocumentViewer({ reference }: { reference: DocumentReference }) {
  const [attemptIndex, setAttemptIndex] = useState(0)
  return (
    <DocumentAttempt
      key={attemptIndex}
      reference={reference}
      attemptIndex={attemptIndex}
      onRetry={() => setAttemptIndex(attemptIndex + 1)}
    />
  )
}

const styles = StyleSheet.create({
  caption: { flexShrink: 0, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  document: { flex: 1 },
})
