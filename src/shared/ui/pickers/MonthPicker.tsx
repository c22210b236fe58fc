import { clamp, range } from 'es-toolkit'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormatter } from '@/shared/i18n'
import { padTwoDigits, type IsoMonth } from '@/shared/lib/date'
import { useToday } from '@/shared/services'
import { Grid } from './Grid'
import { GridCell } from './GridCell'
import { Pager } from './Pager'

export interface YearRange {
  minYear: number
  maxYear: number
}

export interface MonthPickerProps extends YearRange {
  value: IsoMonth | null
  onSelect: (month: IsoMonth) => void
}

/** Shows each month's number as well as its name, because packs print the number. */
export function MonthPicker({ value, minYear, maxYear, onSelect }: MonthPickerProps) {
  const { t } = useTranslation()
  const { formatMonthName, formatMonthTitle } = useFormatter()
  const today = useToday()
  const [year, setYear] = useState(clamp(Number((value ?? today).slice(0, 4)), minYear, maxYear))
  return (
    <>
      <Pager
        title={String(year)}
        previous={{
          label: t('common.picker.previousYear'),
          isDisabled: year <= minYear,
          onPress: () => setYear(year - 1),
        }}
        next={{
          label: t('common.picker.nextYear'),
          isDisabled: year >= maxYear,
          onPress: () => setYear(year + 1),
        }}
      />
      <Grid
        role="radiogroup"
        aria-label={t('common.picker.month')}
        columnCount={4}
        cells={range(1, 13)
          .map(padTwoDigits)
          .map(monthNumber => {
            const month = `${year}-${monthNumber}`
            return (
              <GridCell
                role="radio"
                text={`${monthNumber}\n${formatMonthName(month).slice(0, 3)}`}
                label={formatMonthTitle(month)}
                isOutlined
                isSelected={month === value}
                onPress={() => onSelect(month)}
              />
            )
          })}
      />
    </>
  )
}
