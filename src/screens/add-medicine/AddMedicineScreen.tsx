import { AddItemFlow } from '@/features/add-item'
import { deleteBuyLine } from '@/features/edit-buy-list'
import type { StackScreenProps } from '@/shared/navigation'
import { useServices } from '@/shared/services'
import { useAction } from '@/shared/ui'

export function AddMedicineScreen({ navigation, route }: StackScreenProps<'AddMedicine'>) {
  const { params } = route
  const services = useServices()
  const [clearBoughtLine] = useAction(async () => {
    if (params.step === 'scan' && params.purchaseEntryId) {
      await deleteBuyLine(services, params.purchaseEntryId)
    }
  })
  return (
    <AddItemFlow
      params={params}
      onSaved={clearBoughtLine}
      onFinish={() => navigation.popTo('Tabs', { screen: 'Cabinet' })}
    />
  )
}
