import { useTranslation } from 'react-i18next'
import { DocumentViewer } from '@/features/open-leaflet'
import type { StackScreenProps } from '@/shared/navigation'
import { StackLayout } from '@/shared/ui'

export function ProductDocumentScreen({ route }: StackScreenProps<'ProductDocument'>) {
  const { t } = useTranslation()
  return (
    <StackLayout title={t(`catalog.documents.${route.params.kind}.title`)}>
      <DocumentViewer reference={route.params} />
    </StackLayout>
  )
}
