import { useTranslation } from 'react-i18next'
import * as v from 'valibot'
import { MAX_PURCHASE_NAME_LENGTH, PurchaseNameSchema } from '@/entities/purchase-entry'
import { useServices } from '@/shared/services'
import { FormTextField, IconButton, useInlineForm } from '@/shared/ui'
import { addBuyLine } from '../model/buyListActions'

const LineFormSchema = v.object({ name: PurchaseNameSchema })

export function AddLineForm() {
  const { t } = useTranslation()
  const services = useServices()
  const { control, submitForm } = useInlineForm(LineFormSchema, { name: '' }, ({ name }) =>
    addBuyLine(services, { name, medicineKey: null }),
  )

  return (
    <FormTextField
      control={control}
      name="name"
      label={t('stock.buyList.nameLabel')}
      errorValues={{ maxLength: MAX_PURCHASE_NAME_LENGTH }}
      enterKeyHint="done"
      onSubmitEditing={submitForm}
      trailing={
        <IconButton
          label={t('stock.buyList.add')}
          icon="plus"
          color="primary"
          onPress={submitForm}
        />
      }
    />
  )
}
