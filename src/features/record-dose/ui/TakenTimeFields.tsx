import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import { useToday } from '@/shared/services'
import { Column, DateField, FieldError, Row, TimeField } from '@/shared/ui'
import { changeWallClock } from '../model/doseTiming'

interface TakenTimeFieldsProps {
  value: ZonedTime
  /** Shown as an error for as long as it is the `value`. */
  refusedValue: ZonedTime | undefined
  onChange: (value: ZonedTime) => void
}

export function TakenTimeFields({ value, refusedValue, onChange }: TakenTimeFieldsProps) {
  const { t } = useTranslation()
  return (
    <Column gap="xs">
      <Row isWrapping>
        <DateField
          label={t('doses.editor.date')}
          value={value.date}
          maxDate={useToday()}
          onChange={date => onChange(changeWallClock(value, { date }))}
          style={styles.field}
        />
        <TimeField
          label={t('doses.editor.time')}
          value={value.time}
          onChange={time => onChange(changeWallClock(value, { time }))}
          style={styles.field}
        />
      </Row>
      {value === refusedValue && <FieldError message={t('doses.editor.futureTime')} />}
    </Column>
  )
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, minWidth: 120 },
})
