import { useFormatter } from '@/shared/i18n'
import type { IsoDate, TimeOfDay } from '@/shared/lib/date'
import type { DateRange } from '../pickers/DatePicker'
import { usePickers } from '../pickers/usePickers'
import type { FieldProps } from './FieldFrame'
import { PickerField } from './PickerField'

interface ValueFieldProps<Value> extends FieldProps {
  value: Value | null
  onChange: (value: Value) => void
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: ValueFieldProps<IsoDate> & DateRange) {
  const { formatDate } = useFormatter()
  const { pickDate } = usePickers()

  async function openPicker() {
    const date = await pickDate({ title: fieldProps.label, value, minDate, maxDate })
    if (date) onChange(date)
  }

  return (
    <PickerField
      {...fieldProps}
      icon="calendar-blank-outline"
      valueText={value && formatDate(value)}
      onPress={openPicker}
    />
  )
}

export function TimeField({ value, onChange, ...fieldProps }: ValueFieldProps<TimeOfDay>) {
  const { pickTime } = usePickers()

  async function openPicker() {
    const time = await pickTime({ title: fieldProps.label, value })
    if (time) onChange(time)
  }

  return <PickerField {...fieldProps} icon="clock-outline" valueText={value} onPress={openPicker} />
}
