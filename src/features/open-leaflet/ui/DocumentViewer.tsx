import { useQuery } from '@tanstack/react-query'
import { compact } from 'es-toolkit'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useProduct } from '@/entities/catalog-product'
import type { DownloadProgress } from '@/shared/ports'
import { useServices } from '@/shared/services'
import { MAX_BAR_FONT_SCALE } from '@/shared/theme'
import { FixedContent, ScrollContent, Text } from '@/shared/ui'
import type { DocumentReference } from '../model/document'
import { discardDamagedDocument, openDocument } from '../model/openDocument'
import { DocumentStatus } from './DocumentStatus'

export function DocumentViewer({ reference }: { reference: DocumentReference }) {
  const { t } = useTranslation()
  const services = useServices()
  const { PdfView, fileStore, queryClient } = services
  const [progress, setProgress] = useState<DownloadProgress | null>(null)
  const [pageCount, setPageCount] = useState(0)
  const { data: product } = useProduct(reference.productId)
  const queryKey = ['document', reference]
  const { data: result } = useQuery({
    queryKey,
    queryFn: ({ signal }) => openDocument(services, reference, { signal, onProgress: setProgress }),
  })

  function retryOpening() {
    setProgress(null)
    queryClient.resetQueries({ queryKey })
  }

  async function handleViewerError(path: string) {
    queryClient.setQueryData(queryKey, await discardDamagedDocument(services, path))
  }

  if (result?.status !== 'ready') {
    return (
      <ScrollContent>
        <DocumentStatus
          kind={reference.kind}
          result={result}
          progress={progress}
          onRetry={retryOpening}
        />
      </ScrollContent>
    )
  }
  const pageText = pageCount > 0 && t('catalog.documents.saved', { count: pageCount })
  return (
    <>
      <FixedContent>
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {compact([product?.name, pageText]).join(' · ')}
        </Text>
      </FixedContent>
      <PdfView
        uri={fileStore.getUri(result.path)}
        style={styles.document}
        onLoad={setPageCount}
        onError={() => handleViewerError(result.path)}
      />
    </>
  )
}

const styles = StyleSheet.create({ document: { flex: 1 } })
