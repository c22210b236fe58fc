import { valibotResolver } from '@hookform/resolvers/valibot'
import { useEffect } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import * as v from 'valibot'
import { MAX_PURCHASE_NAME_LENGTH, PurchaseNameSchema } from '@/entities/purchase-entry'
import { useServices } from '@/shared/services'
import { FormTextField, IconButton, useAction, useDiscardGuard } from '@/shared/ui'
import { addBuyLine } from '../model/buyListActions'

const LineFormSchema = v.object({ name: PurchaseNameSchema })

export function AddLineForm() {
  const { t } = useTranslation()
  const services = useServices()
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: valibotResolver(LineFormSchema),
    defaultValues: { name: '' },
  })
  useDiscardGuard(formState.isDirty)
  const [submitLine] = useAction(
    handleSubmit(({ name }) => addBuyLine(services, { name, medicineKey: null })),
  )
  useEffect(() => {
    if (formState.isSubmitSuccessful) reset()
  }, [formState.isSubmitSuccessful, reset])

  return (
    <FormTextField
      control={control}
      name="name"
      label={t('stock.buyList.nameLabel')}
      errorValues={{ maxLength: MAX_PURCHASE_NAME_LENGTH }}
      enterKeyHint="done"
      onSubmitEditing={() => submitLine()}
      trailing={
        <IconButton
          label={t('stock.buyList.add')}
          icon="plus"
          color="primary"
          onPress={() => submitLine()}
        />
      }
    />
  )
}
