import type { FlashListRef } from '@shopify/flash-list'
import { useMemo, useRef, type ComponentType } from 'react'
import {
  useDoseEntries,
  useStockForecasts,
  type DoseGroup,
  type StockForecast,
} from '@/entities/dose-record'
import { addDays, type IsoDate } from '@/shared/lib/date'
import { useCurrentTime } from '@/shared/services'
import { Column, ErrorState, FixedContent, ListContent, LoadingState } from '@/shared/ui'
import { listDayGroups, listWeekDates } from '../model/dayGroups'
import { useAcknowledgedTimeZone } from '../model/timeZoneChange'
import { useSelectedDay, type DayTarget } from '../model/useSelectedDay'
import { EmptyDay } from './EmptyDay'
import { TimeZoneNotice } from './TimeZoneNotice'
import { WeekPager } from './WeekPager'
import { WeekStrip } from './WeekStrip'

/** A dose mentions its stock when that runs out within this many days. */
const LOW_STOCK_DAYS = 7

interface TodayDosesProps {
  /** The day to open, and the doses to scroll to and highlight. */
  target: DayTarget | undefined
  GroupCard: ComponentType<{
    group: DoseGroup
    listDate: IsoDate
    forecasts: ReadonlyMap<string, StockForecast>
    isHighlighted: boolean
  }>
}

const hasDueDose = ({ entries }: DoseGroup) => entries.some(({ status }) => status === 'due')

export function TodayDoses({ target, GroupCard }: TodayDosesProps) {
  const now = useCurrentTime()
  const { date, doseTimeIds, selectDay } = useSelectedDay(target)
  const listRef = useRef<FlashListRef<DoseGroup>>(null)
  const weekDates = listWeekDates(date)
  const { entries, isError, refetch } = useDoseEntries({
    fromDate: addDays(weekDates[0]!, -1),
    toDate: weekDates.at(-1)!,
  })
  const forecasts = useStockForecasts({ horizonDays: LOW_STOCK_DAYS })
  const hasZoneChanged = (useAcknowledgedTimeZone() ?? now.timeZone) !== now.timeZone
  const groups = useMemo(() => listDayGroups(entries ?? [], date, now), [entries, date, now])

  const isTargetGroup = (group: DoseGroup) =>
    group.date === date &&
    group.entries.some(({ doseTimeId }) => doseTimeId && doseTimeIds?.includes(doseTimeId))
  // Selecting today stores no date, so that the list follows midnight.
  const selectDate = (day: IsoDate) => selectDay(day === now.date ? undefined : { date: day })

  /** Scrolls to the target, or else to the first due dose, unless that would hide the notice. */
  function revealCurrentGroup() {
    const list = listRef.current
    const index = groups.findIndex(doseTimeIds ? isTargetGroup : hasDueDose)
    if (list && !hasZoneChanged && index > 0 && index >= list.computeVisibleIndices().endIndex) {
      list.scrollToIndex({ index })
    }
  }

  return (
    <>
      <FixedContent>
        <Column gap="none">
          <WeekPager selectedDate={date} onSelect={selectDate} />
          <WeekStrip selectedDate={date} entries={entries ?? []} onSelect={selectDate} />
        </Column>
      </FixedContent>
      {isError && <ErrorState onRetry={refetch} />}
      {!isError && !entries && <LoadingState />}
      {!isError && entries && (
        <ListContent
          key={[date, doseTimeIds].join()}
          ref={listRef}
          data={groups}
          keyExtractor={group => group.key}
          onLoad={revealCurrentGroup}
          ListHeaderComponent={hasZoneChanged ? TimeZoneNotice : null}
          ListEmptyComponent={<EmptyDay date={date} />}
          renderItem={({ item: group }) => (
            <GroupCard
              group={group}
              listDate={date}
              forecasts={forecasts}
              isHighlighted={isTargetGroup(group)}
            />
          )}
        />
      )}
    </>
  )
}
