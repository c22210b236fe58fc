import type { FlashListRef } from '@shopify/flash-list'
import { useMemo, useRef, type ComponentType, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { type DoseEntry, type DoseGroup, type DoseGroupCardProps } from '@/entities/dose-record'
import type { IsoDate } from '@/shared/lib/date'
import { useCurrentTime } from '@/shared/services'
import { ListContent, useDebouncedValue } from '@/shared/ui'
import { listDayGroups } from '../model/dayGroups'
import { useAcknowledgedTimeZone } from '../model/timeZoneChange'
import { EmptyDay } from './EmptyDay'
import { TimeZoneNotice } from './TimeZoneNotice'

const DOUBLE_TAP_INTERVAL_MS = 400

export interface DoseGroupListProps extends Pick<DoseGroupCardProps, 'forecasts'> {
  date: IsoDate
  /** The doses of at least `date` and the day before it. */
  entries: readonly DoseEntry[]
  highlightedDoseTimeIds: readonly string[] | undefined
  header: ReactElement | null
  GroupCard: ComponentType<DoseGroupCardProps>
}

const hasDueDose = ({ entries }: DoseGroup) => entries.some(({ status }) => status === 'due')

export function DoseGroupList({
  date,
  entries,
  forecasts,
  highlightedDoseTimeIds,
  header,
  GroupCard,
}: DoseGroupListProps) {
  const now = useCurrentTime()
  const listRef = useRef<FlashListRef<DoseGroup>>(null)
  const hasZoneChanged = (useAcknowledgedTimeZone() ?? now.timeZone) !== now.timeZone
  const groups = useMemo(() => listDayGroups(entries, date, now), [entries, date, now])
  // An answer moves the rows, and the second half of a double tap must not reach another dose.
  const answerCount = entries.filter(({ record }) => record).length
  const isSettled = useDebouncedValue(answerCount, DOUBLE_TAP_INTERVAL_MS) === answerCount

  const isHighlighted = (group: DoseGroup) =>
    group.date === date &&
    group.entries.some(
      ({ doseTimeId }) => doseTimeId && highlightedDoseTimeIds?.includes(doseTimeId),
    )

  /** Scrolls to the highlighted or else the first due dose, unless that would hide the notice. */
  function revealCurrentGroup() {
    const list = listRef.current
    const index = groups.findIndex(highlightedDoseTimeIds ? isHighlighted : hasDueDose)
    if (list && !hasZoneChanged && index > 0 && index >= list.computeVisibleIndices().endIndex) {
      // During `onLoad`, the offsets of later cards are still estimates.
      requestAnimationFrame(() => listRef.current?.scrollToIndex({ index }))
    }
  }

  return (
    <View style={[styles.container, !isSettled && styles.inert]}>
      <ListContent
        ref={listRef}
        data={groups}
        keyExtractor={group => group.key}
        onLoad={revealCurrentGroup}
        ListHeaderComponent={
          <>
            {header}
            {hasZoneChanged && <TimeZoneNotice />}
          </>
        }
        ListHeaderComponentStyle={null}
        ListEmptyComponent={<EmptyDay date={date} />}
        renderItem={({ item: group }) => (
          <GroupCard
            group={group}
            listDate={date}
            forecasts={forecasts}
            isHighlighted={isHighlighted(group)}
          />
        )}
      />
    </View>
  )
}

const styles = StyleSheet.create({ container: { flex: 1 }, inert: { pointerEvents: 'none' } })
