import { useCabinetItem } from '@/entities/cabinet-item'
import { ItemEditor } from '@/features/edit-item'
import type { StackScreenProps } from '@/shared/navigation'

export function ItemEditorScreen({ navigation, route }: StackScreenProps<'ItemEditor'>) {
  const item = useCabinetItem(route.params.itemId)
  return item && <ItemEditor item={item} onSaved={navigation.goBack} />
}
