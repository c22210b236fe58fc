import { useTranslation } from 'react-i18next'
import { useFormatter } from '@/shared/i18n'
import { parseMonthYear } from '@/shared/lib/monthYear'
import { IconButton } from '../controls/IconButton'
import type { YearRange } from '../pickers/MonthPicker'
import { usePickers } from '../pickers/usePickers'
import { TextField, type TextFieldProps } from './TextField'

export type MonthYearFieldProps = TextFieldProps & YearRange

/** The numeric keypad has no slash. */
function insertSeparators(text: string): string {
  return text
    .replace(/^(\d\d)\/?(\d\d)(20\d\d)$/, '$1/$2/$3')
    .replace(/^(0[1-9]|1[0-2])(\d+)$/, '$1/$2')
}

/** Its value is the text as typed or picked; read it with `parseMonthYear` or `parseFullDate`. */
export function MonthYearField({
  minYear,
  maxYear,
  onChangeText,
  onBlur,
  ...props
}: MonthYearFieldProps) {
  const { t } = useTranslation()
  const { formatMonthYear } = useFormatter()
  const { pickMonth } = usePickers()
  const month = parseMonthYear(props.value)

  async function openPicker() {
    const pickedMonth = await pickMonth({ title: props.label, value: month, minYear, maxYear })
    if (pickedMonth) onChangeText(formatMonthYear(pickedMonth))
  }

  return (
    <TextField
      inputMode="decimal"
      placeholder={t('common.picker.monthYearFormat')}
      {...props}
      onChangeText={text => onChangeText(insertSeparators(text))}
      onBlur={event => {
        if (month && formatMonthYear(month) !== props.value) onChangeText(formatMonthYear(month))
        onBlur?.(event)
      }}
      trailing={
        <IconButton
          label={t('common.picker.chooseMonth')}
          icon="calendar-month-outline"
          color="primary"
          onPress={openPicker}
        />
      }
    />
  )
}
