import { upperFirst, xor } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { SCHEDULE_KINDS } from '@/entities/dose-reminder'
import { useFormatter } from '@/shared/i18n'
import { WEEKDAYS } from '@/shared/lib/date'
import { useTheme } from '@/shared/theme'
import {
  Column,
  FieldError,
  FormTextField,
  Grid,
  GridCell,
  SectionHeader,
  SelectField,
} from '@/shared/ui'
import { useReminderField, useReminderForm } from './formHooks'

export function DayFields() {
  const { t } = useTranslation()
  const { formatWeekday } = useFormatter()
  const weekdayWidth = useTheme().fontScale > 1 ? 'narrow' : 'short'
  const { control } = useReminderForm()
  const kindField = useReminderField('scheduleKind')
  const weekdaysField = useReminderField('weekdays')

  return (
    <>
      <SectionHeader title={t('reminders.editor.daysSection')} />
      <SelectField
        {...kindField}
        label={t('reminders.editor.days')}
        options={SCHEDULE_KINDS.map(value => ({
          value,
          label: t(`reminders.editor.scheduleKinds.${value}`),
        }))}
      />
      {kindField.value === 'weekdays' && (
        <Column gap="xs">
          <Grid
            columnCount={WEEKDAYS.length}
            cells={WEEKDAYS.map(weekday => (
              <GridCell
                role="checkbox"
                text={upperFirst(formatWeekday(weekday, weekdayWidth))}
                label={formatWeekday(weekday, 'long')}
                isOutlined
                isSelected={weekdaysField.value.includes(weekday)}
                onPress={() => weekdaysField.onChange(xor(weekdaysField.value, [weekday]))}
              />
            ))}
          />
          <FieldError message={weekdaysField.error} />
        </Column>
      )}
      {kindField.value === 'interval' && (
        <FormTextField
          control={control}
          name="intervalDays"
          label={t('reminders.editor.intervalDays')}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
    </>
  )
}
