import { Image } from 'react-native'
import { getFormIcon } from '@/entities/catalog-product'
import { useServices } from '@/shared/services'
import { RADIUS } from '@/shared/theme'
import { IconTile } from '@/shared/ui'
import type { CabinetItem } from '../model/cabinetItem'

interface ItemThumbnailProps {
  item: Pick<CabinetItem, 'photoPath' | 'form'>
  size?: number
}

export function ItemThumbnail({ item: { photoPath, form }, size = 50 }: ItemThumbnailProps) {
  const { fileStore } = useServices()
  if (!photoPath) return <IconTile icon={getFormIcon(form)} size={size} />
  return (
    <Image
      aria-hidden
      source={{ uri: fileStore.getUri(photoPath) }}
      style={{ width: size, height: size, borderRadius: RADIUS.control }}
    />
  )
}
