import { union } from 'es-toolkit'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { MAX_DOSE_TIME_COUNT } from '@/entities/dose-reminder'
import { useFormatter } from '@/shared/i18n'
import type { TimeOfDay } from '@/shared/lib/date'
import { createStyles } from '@/shared/theme'
import {
  Button,
  Chip,
  FieldError,
  FormTextField,
  IconButton,
  Row,
  SectionHeader,
  TimeField,
  usePickers,
} from '@/shared/ui'
import { replaceTimes, TIME_PRESETS } from '../model/doseTimeValues'
import type { DoseTimeValues } from '../model/reminderForm'
import { useReminderField, useReminderForm } from './formHooks'

export function TimeFields() {
  const { t } = useTranslation()
  const styles = useStyles()
  const { formatUnit } = useFormatter()
  const { pickTime } = usePickers()
  const { control, setValue, trigger, formState } = useReminderForm()
  const [doseTimes, unit] = useWatch({ control, name: ['doseTimes', 'unit'] })
  const { error } = useReminderField('doseTimes')
  const { isSubmitted } = formState
  const times = doseTimes.map(({ time }) => time)
  const presetLabels = t('reminders.editor.presets', { returnObjects: true })

  function setDoseTimes(newDoseTimes: DoseTimeValues[]) {
    setValue('doseTimes', newDoseTimes, { shouldDirty: true })
    if (isSubmitted) trigger()
  }

  function selectPreset(preset: readonly TimeOfDay[]) {
    if (preset.length !== times.length) setDoseTimes(replaceTimes(doseTimes, preset))
  }

  async function addTime() {
    const time = await pickTime({ title: t('reminders.editor.addTime'), value: null })
    if (time) setDoseTimes(replaceTimes(doseTimes, union(times, [time])))
  }

  return (
    <>
      <SectionHeader title={t('reminders.editor.timesSection')} />
      <Row isWrapping style={styles.presets}>
        {TIME_PRESETS.map((preset, index) => (
          <Chip
            key={preset.length}
            label={presetLabels[index]!}
            isSelected={preset.length === times.length}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </Row>
      {doseTimes.map((doseTime, index) => (
        <Row key={index} align="flex-start" isWrapping>
          <TimeField
            label={t('reminders.editor.time', { number: index + 1 })}
            value={doseTime.time}
            onChange={time =>
              setDoseTimes(
                doseTimes.map(other => (other === doseTime ? { ...other, time } : other)),
              )
            }
            style={styles.field}
          />
          <FormTextField
            control={control}
            name={`doseTimes.${index}.quantity`}
            label={t('reminders.editor.quantity', { unit: formatUnit(unit) })}
            inputMode="decimal"
            selectTextOnFocus
            style={styles.field}
          />
          {doseTimes.length > 1 && (
            <Row style={styles.removeButton}>
              <IconButton
                label={t('reminders.editor.removeTime', { time: doseTime.time })}
                icon="close"
                color="secondary"
                onPress={() => setDoseTimes(doseTimes.filter(other => other !== doseTime))}
              />
            </Row>
          )}
        </Row>
      ))}
      <FieldError message={error} />
      {doseTimes.length < MAX_DOSE_TIME_COUNT && (
        <Button
          label={t('reminders.editor.addTime')}
          icon="plus"
          variant="text"
          onPress={addTime}
          style={styles.addButton}
        />
      )}
    </>
  )
}

const useStyles = createStyles(({ spacing, fontScale }) => ({
  presets: { rowGap: 0 },
  field: { flexGrow: 1, flexBasis: 100 * fontScale },
  removeButton: { height: 56 },
  addButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
}))
