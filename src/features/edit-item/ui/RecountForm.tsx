import { valibotResolver } from '@hookform/resolvers/valibot'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { getAmountLeft, type CabinetItem } from '@/entities/cabinet-item'
import { useFormatter } from '@/shared/i18n'
import { useServices } from '@/shared/services'
import { FormTextField, useDialogDiscardGuard } from '@/shared/ui'
import { createRecountFormSchema, getMaxPackCount } from '../model/amountForms'
import { recountItem } from '../model/editItem'
import { DialogActions } from './DialogActions'

/** `item` must have a unit and a pack size. */
export function RecountForm({ item, onClose }: { item: CabinetItem; onClose: () => void }) {
  const { t } = useTranslation()
  const services = useServices()
  const { formatQuantity, formatQuantityInput, formatUnit } = useFormatter()
  const maxAmount = getMaxPackCount(item) * item.unitsPerPack!
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { amount: formatQuantityInput(getAmountLeft(item)) },
    resolver: valibotResolver(createRecountFormSchema(maxAmount)),
  })
  useDialogDiscardGuard(formState)
  const submitForm = handleSubmit(async ({ amount }) => {
    await recountItem(services, item.id, amount)
    onClose()
  })

  return (
    <>
      <FormTextField
        control={control}
        name="amount"
        label={t('cabinet.recount.label', { unit: formatUnit(item.unit!) })}
        hint={t('cabinet.recount.hint')}
        errorValues={{ limit: formatQuantity(maxAmount, item.unit!) }}
        inputMode="decimal"
        selectTextOnFocus
      />
      <DialogActions onSubmit={submitForm} onCancel={onClose} />
    </>
  )
}
