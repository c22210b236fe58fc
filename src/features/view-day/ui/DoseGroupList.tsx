import type { FlashListRef } from '@shopify/flash-list'
import { useMemo, useRef, type ComponentType, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { DoseEntry, DoseGroup, DoseGroupCardProps } from '@/entities/dose-record'
import type { IsoDate } from '@/shared/lib/date'
import { useCurrentTime } from '@/shared/services'
import { DoubleTapGuard, ListContent } from '@/shared/ui'
import { listDayGroups } from '../model/dayGroups'
import { useAcknowledgedTimeZone } from '../model/acknowledgedTimeZone'
import { EmptyDay } from './EmptyDay'
import { TimeZoneNotice } from './TimeZoneNotice'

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

  const isHighlighted = (group: DoseGroup) =>
    group.date === date &&
    group.entries.some(
      ({ doseTimeId }) => doseTimeId && highlightedDoseTimeIds?.includes(doseTimeId),
    )

  /** Scrolls to the highlighted or else the first due dose, unless that would hide the notice. */
  function scrollToCurrentGroup() {
    const list = listRef.current
    const index = groups.findIndex(highlightedDoseTimeIds ? isHighlighted : hasDueDose)
    if (list && !hasZoneChanged && index > 0 && index >= list.computeVisibleIndices().endIndex) {
      // During `onLoad`, the offsets of later cards are still estimates.
      requestAnimationFrame(() => listRef.current?.scrollToIndex({ index }))
    }
  }

  return (
    <View style={styles.container}>
      <ListContent
        ref={listRef}
        data={groups}
        keyExtractor={group => group.key}
        onLoad={scrollToCurrentGroup}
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
      {/* An answer moves the rows. */}
      <DoubleTapGuard key={entries.filter(({ record }) => record).length} />
    </View>
  )
}

const styles = StyleSheet.create({ container: { flex: 1 } })
