import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { MonthYearField, type MonthYearFieldProps } from './MonthYearField'
import { TextField, type TextFieldProps } from './TextField'

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: FieldPathByValue<Values, string>
  /** Interpolation values, for a validation message that is a translation key. */
  errorValues?: Record<string, string | number>
}

type UnboundProps<Props> = Omit<Props, 'ref' | 'value' | 'onChangeText' | 'onBlur'>

function useTextBinding<Values extends FieldValues, Output>({
  control,
  name,
  errorValues,
}: Binding<Values, Output>) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name })
  const message = fieldState.error?.message
  return {
    ref: field.ref,
    value: field.value as string,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: message && t(message, { defaultValue: message, replace: errorValues }),
  }
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  errorValues,
  ...props
}: Binding<Values, Output> & UnboundProps<TextFieldProps>) {
  return <TextField {...useTextBinding({ control, name, errorValues })} {...props} />
}

export function FormMonthYearField<Values extends FieldValues, Output>({
  control,
  name,
  errorValues,
  ...props
}: Binding<Values, Output> & UnboundProps<MonthYearFieldProps>) {
  return <MonthYearField {...useTextBinding({ control, name, errorValues })} {...props} />
}
