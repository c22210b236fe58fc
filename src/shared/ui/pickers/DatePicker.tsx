import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useFormatter } from '@/shared/i18n'
import { getMonth, type IsoDate } from '@/shared/lib/date'
import { useToday } from '@/shared/services'
import { Column } from '../primitives/Flex'
import { GridCell } from './GridCell'
import { MonthGrid } from './MonthGrid'
import { MonthPager } from './Pager'

export interface DateRange {
  minDate?: IsoDate
  maxDate?: IsoDate
}

export interface DatePickerProps extends DateRange {
  value: IsoDate | null
  onSelect: (date: IsoDate) => void
}

export function DatePicker({ value, minDate, maxDate, onSelect }: DatePickerProps) {
  const { formatFullDate } = useFormatter()
  const today = useToday()
  const [month, setMonth] = useState(getMonth(clampDate(value ?? today)))

  function clampDate(date: IsoDate) {
    if (minDate && date < minDate) return minDate
    return maxDate && date > maxDate ? maxDate : date
  }

  return (
    <Column style={styles.picker}>
      <MonthPager
        month={month}
        minMonth={minDate && getMonth(minDate)}
        maxMonth={maxDate && getMonth(maxDate)}
        onChange={setMonth}
      />
      <MonthGrid
        month={month}
        renderDay={(date, dayText) => (
          <GridCell
            role="radio"
            text={dayText}
            label={formatFullDate(date)}
            tone={date === today ? 'primary' : undefined}
            isSelected={date === value}
            isDisabled={clampDate(date) !== date}
            onPress={() => onSelect(date)}
          />
        )}
      />
    </Column>
  )
}

// The height of a six-week month, so that the arrows do not move while the user pages.
const styles = StyleSheet.create({ picker: { minHeight: 364 } })
