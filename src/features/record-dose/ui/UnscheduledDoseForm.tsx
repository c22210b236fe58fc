import { valibotResolver } from '@hookform/resolvers/valibot'
import { useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useMedicineItems, type CabinetItem } from '@/entities/cabinet-item'
import {
  describeDose,
  getDefaultDose,
  getDoseUnit,
  PersonField,
  resolvePersonName,
  useReminders,
} from '@/entities/dose-reminder'
import { useFormatter } from '@/shared/i18n'
import { createUuid } from '@/shared/lib/uuid'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import { useCurrentTime } from '@/shared/services'
import { Button, ButtonRow, Column, FormTextField, useDialogDiscardGuard } from '@/shared/ui'
import { previewDeduction } from '../model/applyAnswer'
import { createUnscheduledDoseSchema, parseDose } from '../model/unscheduledDoseForm'
import { TakenTimeFields } from './TakenTimeFields'
import { useAnswerToast } from './useAnswerToast'
import { useSubmitDose } from './useSubmitDose'

interface UnscheduledDoseFormProps {
  item: CabinetItem
  onDone: () => void
}

export function UnscheduledDoseForm({ item, onDone }: UnscheduledDoseFormProps) {
  const { t, i18n } = useTranslation()
  const formatter = useFormatter()
  const now = useCurrentTime()
  const reminders = useReminders()
  const items = useMedicineItems(item.medicineKey)
  const showAnswerToast = useAnswerToast()
  const [id] = useState(createUuid)
  const [takenTime, setTakenTime] = useState<ZonedTime>()
  const defaultUnit = getDoseUnit(item)
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(createUnscheduledDoseSchema(defaultUnit)),
    defaultValues: {
      doseText: describeDose(getDefaultDose(item, i18n), formatter),
      personName: '',
    },
  })
  useDialogDiscardGuard({
    isDirty: formState.isDirty || takenTime !== undefined,
    isSubmitting: formState.isSubmitting,
  })
  const { submitDose, isSaving, refusedTime } = useSubmitDose(records => {
    onDone()
    showAnswerToast(records)
  })

  const saveDose = handleSubmit(values =>
    submitDose({
      unscheduledDose: {
        ...parseDose(values.doseText, defaultUnit),
        id,
        itemId: item.id,
        personName: resolvePersonName(reminders, values.personName),
      },
      status: 'taken',
      takenTime,
    }),
  )

  const { quantity, unit } = parseDose(useWatch({ control, name: 'doseText' }), defaultUnit)
  const deductedQuantity = previewDeduction(items, { quantity, unit }, takenTime ?? now, now)
  const stockHint =
    unit && deductedQuantity > 0
      ? t('doses.unscheduled.deducts', { amount: formatter.formatQuantity(deductedQuantity, unit) })
      : t('doses.unscheduled.keepsStock')

  return (
    <Column gap="card">
      <FormTextField
        control={control}
        name="doseText"
        label={t('doses.unscheduled.dose')}
        hint={stockHint}
      />
      <PersonField control={control} name="personName" />
      <TakenTimeFields
        value={takenTime ?? now}
        refusedValue={refusedTime}
        onChange={setTakenTime}
      />
      <ButtonRow>
        <Button variant="outline" label={t('common.actions.cancel')} onPress={onDone} />
        <Button label={t('common.actions.save')} isLoading={isSaving} onPress={saveDose} />
      </ButtonRow>
    </Column>
  )
}
