import { valibotResolver } from '@hookform/resolvers/valibot'
import { useController, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import * as v from 'valibot'
import { getEffectiveExpiryDate, type CabinetItem } from '@/entities/cabinet-item'
import { useFormatter } from '@/shared/i18n'
import { useServices, useToday } from '@/shared/services'
import {
  Button,
  DateField,
  FormTextField,
  Text,
  useAction,
  useDialogDiscardGuard,
} from '@/shared/ui'
import { OpeningFormSchema } from '../model/amountForms'
import { setOpening, type Opening } from '../model/editItem'
import { DialogActions } from './DialogActions'

export function OpeningForm({ item, onClose }: { item: CabinetItem; onClose: () => void }) {
  const { t } = useTranslation()
  const services = useServices()
  const today = useToday()
  const { formatDate } = useFormatter()
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      openedDate: item.openedDate ?? today,
      daysAfterOpening: String(item.daysAfterOpening ?? ''),
    },
    resolver: valibotResolver(OpeningFormSchema),
  })
  useDialogDiscardGuard(formState)
  const { field: dateField } = useController({ control, name: 'openedDate' })
  const parsedOpening = v.safeParse(OpeningFormSchema, useWatch({ control }))

  async function saveOpening(opening: Opening) {
    await setOpening(services, item.id, opening)
    onClose()
  }
  const [clearOpening] = useAction(() =>
    saveOpening({ openedDate: null, daysAfterOpening: item.daysAfterOpening }),
  )

  return (
    <>
      {item.packCount > 1 && <Text color="secondary">{t('cabinet.opening.splitNotice')}</Text>}
      <DateField
        label={t('cabinet.opening.date')}
        value={dateField.value}
        maxDate={today}
        onChange={dateField.onChange}
      />
      <FormTextField
        control={control}
        name="daysAfterOpening"
        label={t('cabinet.opening.period')}
        hint={
          parsedOpening.success
            ? t('cabinet.expiry.useBy', {
                date: formatDate(getEffectiveExpiryDate({ ...item, ...parsedOpening.output })),
              })
            : t('cabinet.opening.periodHint')
        }
        inputMode="numeric"
      />
      <DialogActions onSubmit={handleSubmit(saveOpening)} onCancel={onClose} />
      {item.openedDate !== null && (
        <Button label={t('cabinet.opening.clear')} variant="text" onPress={clearOpening} />
      )}
    </>
  )
}
