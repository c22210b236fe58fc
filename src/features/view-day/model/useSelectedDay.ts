import { useCallback, useLayoutEffect, useState } from 'react'
import { MINUTE_MS, type IsoDate } from '@/shared/lib/date'
import { useCurrentTime, useServices } from '@/shared/services'

/** Someone who returns to the app later expects today, and could answer a dose of the wrong day. */
const SELECTION_TIMEOUT_MS = 30 * MINUTE_MS

export interface DayTarget {
  date?: IsoDate
  doseTimeIds?: readonly string[]
}

/** The day to show: today, unless the user or a new `target` has recently selected another. */
export function useSelectedDay(target: DayTarget | undefined) {
  const { clock } = useServices()
  const now = useCurrentTime()
  const [selection, setSelection] = useState<DayTarget & { selectedAt: number }>()
  const selectDay = useCallback(
    (day: DayTarget | undefined) => setSelection({ ...day, selectedAt: clock.getTimestamp() }),
    [clock],
  )
  useLayoutEffect(() => selectDay(target), [selectDay, target])

  const isRecent = selection && now.timestamp - selection.selectedAt < SELECTION_TIMEOUT_MS
  const { date = now.date, doseTimeIds }: DayTarget = isRecent ? selection : {}
  // Selecting today stores no date, so that the selection follows midnight.
  const selectDate = (day: IsoDate) => selectDay(day === now.date ? undefined : { date: day })
  return { date, doseTimeIds, selectDate }
}
