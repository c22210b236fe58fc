import { useDoseEntries, useStockForecasts } from '@/entities/dose-record'
import { addDays } from '@/shared/lib/date'
import { useCurrentTime } from '@/shared/services'
import { Column, ErrorState, FixedContent, LoadingState } from '@/shared/ui'
import { listWeekDates } from '../model/dayGroups'
import { useSelectedDay, type DayTarget } from '../model/useSelectedDay'
import { DoseGroupList, type DoseGroupListProps } from './DoseGroupList'
import { WeekPager } from './WeekPager'
import { WeekStrip } from './WeekStrip'

/** A dose mentions its stock when that runs out within this many days. */
const LOW_STOCK_DAYS = 7

interface TodayDosesProps extends Pick<DoseGroupListProps, 'header' | 'GroupCard'> {
  /** The day to open, and the doses to scroll to and highlight. */
  target: DayTarget | undefined
}

export function TodayDoses({ target, ...listProps }: TodayDosesProps) {
  const { timeZone } = useCurrentTime()
  const { date, doseTimeIds, selectDate } = useSelectedDay(target)
  const weekDates = listWeekDates(date)
  const { entries, isError, refetch } = useDoseEntries({
    fromDate: addDays(weekDates[0]!, -1),
    toDate: weekDates.at(-1)!,
  })
  const forecasts = useStockForecasts({ horizonDays: LOW_STOCK_DAYS })

  function renderDoses() {
    if (isError) return <ErrorState onRetry={refetch} />
    if (!entries) return <LoadingState />
    return (
      <DoseGroupList
        // A new key resets the scroll position.
        key={[date, doseTimeIds, timeZone].join()}
        date={date}
        entries={entries}
        forecasts={forecasts}
        highlightedDoseTimeIds={doseTimeIds}
        {...listProps}
      />
    )
  }

  return (
    <>
      <FixedContent>
        <Column gap="none">
          <WeekPager selectedDate={date} onSelect={selectDate} />
          <WeekStrip selectedDate={date} entries={entries ?? []} onSelect={selectDate} />
        </Column>
      </FixedContent>
      {renderDoses()}
    </>
  )
}
