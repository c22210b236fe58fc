import { AddItemFlow } from '@/features/add-item'
import type { StackScreenProps } from '@/shared/navigation'

export function AddMedicineScreen({ navigation, route }: StackScreenProps<'AddMedicine'>) {
  return (
    <AddItemFlow
      params={route.params}
      onFinish={() => navigation.popTo('Tabs', { screen: 'Cabinet' })}
    />
  )
}
