import { range } from 'es-toolkit'
import type { ReactNode } from 'react'
import { useFormatter } from '@/shared/i18n'
import {
  addDays,
  getLastDayOfMonth,
  getWeekday,
  WEEKDAYS,
  type IsoDate,
  type IsoMonth,
} from '@/shared/lib/date'
import { Column } from '../primitives/Flex'
import { Text } from '../primitives/Text'
import { Grid } from './Grid'
import { MAX_GRID_FONT_SCALE } from './GridCell'

interface MonthGridProps {
  month: IsoMonth
  renderDay: (date: IsoDate, dayText: string) => ReactNode
}

/** Weeks start on Monday. */
export function MonthGrid({ month, renderDay }: MonthGridProps) {
  const { formatWeekday } = useFormatter()
  const firstDate = `${month}-01`
  const dayCount = Number(getLastDayOfMonth(month).slice(8))
  return (
    <Column gap="xs">
      <Grid
        columnCount={WEEKDAYS.length}
        cells={WEEKDAYS.map(weekday => (
          <Text
            aria-hidden
            variant="detail"
            color="secondary"
            isCentered
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          >
            {formatWeekday(weekday, 'narrow')}
          </Text>
        ))}
      />
      <Grid
        columnCount={WEEKDAYS.length}
        cells={range(1 - getWeekday(firstDate), dayCount).map(
          dayIndex =>
            dayIndex >= 0 && renderDay(addDays(firstDate, dayIndex), String(dayIndex + 1)),
        )}
      />
    </Column>
  )
}
