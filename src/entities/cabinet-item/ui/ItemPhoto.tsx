import { useTranslation } from 'react-i18next'
import { Image, StyleSheet } from 'react-native'
import { useServices } from '@/shared/services'
import { RADIUS } from '@/shared/theme'

export function ItemPhoto({ path }: { path: string }) {
  const { t } = useTranslation()
  const { fileStore } = useServices()
  return (
    <Image
      accessible
      aria-label={t('cabinet.photo.label')}
      source={{ uri: fileStore.getUri(path) }}
      style={styles.photo}
    />
  )
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.card },
})
