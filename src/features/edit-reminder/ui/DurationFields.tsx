import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useToday } from '@/shared/services'
import { DateField, FormTextField, Row, SelectField } from '@/shared/ui'
import { END_KINDS, hasCourseLength } from '../model/reminderForm'
import { useReminderField, useReminderForm } from './formHooks'

/** A step has a length but no dates of its own: it starts when the step before it ends. */
export function DurationFields({ isStep }: { isStep: boolean }) {
  const { t } = useTranslation()
  const today = useToday()
  const { control } = useReminderForm()
  const startDateField = useReminderField('startDate')
  const endKindField = useReminderField('endKind')
  const endDateField = useReminderField('endDate')
  const startDate = startDateField.value ?? today
  const endKind = endKindField.value
  const endKinds = END_KINDS.filter(kind => !isStep || kind !== 'endDate')

  return (
    <>
      <Row isWrapping align="flex-start">
        {!isStep && (
          <DateField
            {...startDateField}
            label={t('reminders.editor.startDate')}
            value={startDate}
            style={styles.field}
          />
        )}
        <SelectField
          {...endKindField}
          label={t('reminders.editor.end')}
          options={endKinds.map(value => ({
            value,
            label: t(`reminders.editor.endKinds.${value}`),
          }))}
          style={styles.field}
        />
      </Row>
      {endKind === 'endDate' && (
        <DateField {...endDateField} label={t('reminders.editor.endDate')} minDate={startDate} />
      )}
      {hasCourseLength(endKind) && (
        <FormTextField
          control={control}
          name="courseLength"
          label={t(`reminders.editor.${endKind}`)}
          hint={startDate < today ? t('reminders.editor.courseLengthHint') : undefined}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ field: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' } })
