import { cloneDeep, isEqual } from 'es-toolkit'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import {
  describeStrengthAndForm,
  ItemPickerField,
  ItemThumbnail,
  useCabinetItem,
  type CabinetItem,
} from '@/entities/cabinet-item'
import { describeDosage, getDoseUnit, getSchedule, PersonField } from '@/entities/dose-reminder'
import { useFormatter } from '@/shared/i18n'
import { Column, Row, Text, TextField } from '@/shared/ui'
import { applyDoseText, type DoseValues } from '../model/doseTimeValues'
import { applyDefaultDose } from '../model/initialFormValues'
import type { ReminderPlan } from '../model/reminderPlan'
import { useReminderField, useReminderForm } from './formHooks'

interface DoseFieldsProps {
  /** True for a stored reminder, whose history belongs to its medicine. */
  isMedicineFixed: boolean
  plan: ReminderPlan | null
}

export function DoseFields({ isMedicineFixed, plan }: DoseFieldsProps) {
  const { t, i18n } = useTranslation()
  const formatter = useFormatter()
  const { control, getValues, setValue } = useReminderForm()
  const itemField = useReminderField('itemId')
  const doseTextField = useReminderField('doseText')
  const item = useCabinetItem(itemField.value ?? undefined)
  const dosage =
    plan && describeDosage({ ...getSchedule(plan.reminder), personName: null }, formatter)
  const isDosageDifferent = dosage !== null && dosage !== doseTextField.value.trim()
  // Each keystroke applies to the values from before the typing began. Otherwise the half-typed
  // "1 tablet 3" of "1 tablet 30 min before food" would discard quantities that differ by time.
  const typingRef = useRef<{ base: DoseValues; result: DoseValues }>(null)

  function setDoseValues({ doseText, unit, doseTimes }: DoseValues) {
    setValue('unit', unit)
    setValue('doseTimes', doseTimes)
    doseTextField.onChange(doseText)
  }

  function changeDoseText(text: string) {
    const { doseText, unit, doseTimes } = cloneDeep(getValues())
    const values = { doseText, unit, doseTimes }
    const typing = typingRef.current
    const base = typing && isEqual(typing.result, values) ? typing.base : values
    const result = applyDoseText(base, text, item ? getDoseUnit(item) : base.unit, formatter)
    typingRef.current = { base, result }
    setDoseValues(result)
  }

  function changeItem(newItem: CabinetItem) {
    // A dose that was typed before any medicine was chosen is meant for this one.
    const keepsDose = item ? item.medicineKey === newItem.medicineKey : doseTextField.value !== ''
    if (!keepsDose) setDoseValues(applyDefaultDose(getValues(), newItem, i18n))
    itemField.onChange(newItem.id)
  }

  return (
    <>
      {isMedicineFixed && item ? (
        <Row gap="card">
          <ItemThumbnail item={item} />
          <Column gap="none" isFlexible>
            <Text variant="bodyStrong">{item.name}</Text>
            <Text variant="detail" color="secondary">
              {describeStrengthAndForm(item, t)}
            </Text>
          </Column>
        </Row>
      ) : (
        <ItemPickerField
          {...itemField}
          label={t('reminders.editor.medicine')}
          onChange={changeItem}
        />
      )}
      <TextField
        value={doseTextField.value}
        error={doseTextField.error}
        label={t('reminders.editor.dose')}
        placeholder={t('reminders.editor.dosePlaceholder')}
        hint={isDosageDifferent ? t('reminders.editor.doseHint', { dosage }) : undefined}
        onChangeText={changeDoseText}
      />
      <PersonField control={control} name="personName" />
    </>
  )
}
