import { useTranslation } from 'react-i18next'
import type { ProductFields } from '@/entities/cabinet-item'
import { useIsOnBuyList } from '@/entities/purchase-entry'
import { useServices } from '@/shared/services'
import { Button, useAction, useToast } from '@/shared/ui'
import { addBuyLine } from '../model/buyListActions'
import { describeMedicine } from '../model/buyListText'

interface AddToBuyListButtonProps {
  medicine: ProductFields
  onOpenList: () => void
}

export function AddToBuyListButton({ medicine, onOpenList }: AddToBuyListButtonProps) {
  const { t } = useTranslation()
  const services = useServices()
  const showToast = useToast()
  const { medicineKey } = medicine
  const [addLine] = useAction(async () => {
    await addBuyLine(services, { name: describeMedicine(medicine, t), medicineKey })
    showToast({ title: t('stock.buyList.added') })
  })
  return useIsOnBuyList(medicineKey) ? (
    <Button variant="outline" label={t('stock.buyList.isListed')} onPress={onOpenList} />
  ) : (
    <Button variant="outline" label={t('stock.buyList.add')} onPress={addLine} />
  )
}
