import { useTranslation } from 'react-i18next'
import { describeMedicine, type ProductFields } from '@/entities/cabinet-item'
import { MAX_PURCHASE_NAME_LENGTH, useIsOnBuyList } from '@/entities/purchase-entry'
import { useServices } from '@/shared/services'
import { Button, useAction, useToast } from '@/shared/ui'
import { addBuyLine } from '../model/buyListActions'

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
    const name = describeMedicine(medicine, t).slice(0, MAX_PURCHASE_NAME_LENGTH)
    await addBuyLine(services, { name, medicineKey })
    showToast({ title: t('stock.buyList.added') })
  })
  return useIsOnBuyList(medicineKey) ? (
    <Button variant="outline" label={t('stock.buyList.isListed')} onPress={onOpenList} />
  ) : (
    <Button variant="outline" label={t('stock.buyList.add')} onPress={addLine} />
  )
}
