import { range } from 'es-toolkit'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { fromMinuteOfDay, padTwoDigits, toMinuteOfDay, type TimeOfDay } from '@/shared/lib/date'
import { Button } from '../controls/Button'
import { IconButton } from '../controls/IconButton'
import { Column, Row } from '../primitives/Flex'
import { Text } from '../primitives/Text'
import { Grid } from './Grid'
import { GridCell } from './GridCell'

const DEFAULT_TIME = '08:00'
const HOURS = range(24).map(padTwoDigits)
const MINUTES = range(0, 60, 5).map(padTwoDigits)

export interface TimePickerProps {
  value: TimeOfDay | null
  onSelect: (time: TimeOfDay) => void
}

/** One tap each for the hour and the minute; the two buttons reach the minutes in between. */
export function TimePicker({ value, onSelect }: TimePickerProps) {
  const { t } = useTranslation()
  const [time, setTime] = useState(value ?? DEFAULT_TIME)
  const [hour, minute] = time.split(':')
  const shiftTime = (minuteCount: number) =>
    setTime(fromMinuteOfDay(toMinuteOfDay(time) + minuteCount))

  function renderGrid(label: string, numbers: string[], toTime: (number: string) => TimeOfDay) {
    return (
      <Column gap="xs">
        <Text variant="detailStrong" color="secondary">
          {label}
        </Text>
        <Grid
          role="radiogroup"
          aria-label={label}
          columnCount={6}
          cells={numbers.map(number => (
            <GridCell
              role="radio"
              text={number}
              label={`${label} ${number}`}
              isOutlined
              isSelected={toTime(number) === time}
              onPress={() => setTime(toTime(number))}
            />
          ))}
        />
      </Column>
    )
  }

  return (
    <Column gap="card">
      <Row gap="lg" justify="center">
        <IconButton
          label={t('common.picker.minuteEarlier')}
          icon="minus"
          variant="tinted"
          onPress={() => shiftTime(-1)}
        />
        <Text variant="title" aria-live="polite">
          {time}
        </Text>
        <IconButton
          label={t('common.picker.minuteLater')}
          icon="plus"
          variant="tinted"
          onPress={() => shiftTime(1)}
        />
      </Row>
      {renderGrid(t('common.picker.hour'), HOURS, number => `${number}:${minute}`)}
      {renderGrid(t('common.picker.minute'), MINUTES, number => `${hour}:${number}`)}
      <Button label={t('common.actions.done')} onPress={() => onSelect(time)} />
    </Column>
  )
}
