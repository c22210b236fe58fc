import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import type { ProductReference } from '@/entities/catalog-product'
import { Button, ButtonRow } from '@/shared/ui'

export function ProductDocumentButtons(reference: ProductReference) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <ButtonRow>
      <Button
        variant="outline"
        icon="file-document-outline"
        label={t('catalog.documents.leaflet.title')}
        onPress={() => navigation.navigate('ProductDocument', { ...reference, kind: 'leaflet' })}
      />
      <Button
        variant="outline"
        icon="information-outline"
        label={t('catalog.description')}
        onPress={() => navigation.navigate('ProductDescription', { ...reference })}
      />
    </ButtonRow>
  )
}
