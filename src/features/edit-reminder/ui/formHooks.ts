import { useController, useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { ReminderFormValues } from '../model/reminderForm'
import type { ReminderInput } from '../model/reminderPlan'

export function useReminderForm() {
  return useFormContext<ReminderFormValues, unknown, ReminderInput>()
}

/** Returns the props that bind a control to the field `name`. */
export function useReminderField<Name extends keyof ReminderFormValues>(name: Name) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control: useReminderForm().control, name })
  const message = fieldState.error?.message ?? fieldState.error?.root?.message
  return {
    value: field.value as ReminderFormValues[Name],
    onChange: (value: ReminderFormValues[Name]) => field.onChange(value),
    error: message && t(message, { defaultValue: message }),
  }
}
