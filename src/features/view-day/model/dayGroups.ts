import { getTakenTime, groupDoses, type DoseEntry, type DoseGroup } from '@/entities/dose-record'
import { isUpcoming } from '@/entities/dose-reminder'
import { addDays, getWeekday, HOUR_MS, WEEKDAYS, type IsoDate } from '@/shared/lib/date'
import { toZonedTime, type ZonedTime } from '@/shared/lib/zonedTime'

/** How long after its time a dose of yesterday is still listed under today. */
const CARRY_OVER_MS = 6 * HOUR_MS

/** Monday to Sunday. */
export function listWeekDates(date: IsoDate): IsoDate[] {
  return WEEKDAYS.map(weekday => addDays(date, weekday - getWeekday(date)))
}

/**
 * The groups of `date`. Today also lists yesterday's late doses, answered or not, so that just
 * after midnight tonight's dose is not mistaken for the one that is due.
 */
export function listDayGroups(
  entries: readonly DoseEntry[],
  date: IsoDate,
  now: ZonedTime,
): DoseGroup[] {
  const fromDate = date === now.date ? addDays(date, -1) : date
  const carryOverStart = toZonedTime(now.timestamp - CARRY_OVER_MS, now.timeZone)
  const isCarriedOver = (entry: DoseEntry) =>
    isUpcoming(entry, carryOverStart) ||
    (entry.record ? getTakenTime(entry.record)?.date === date : entry.status !== 'unconfirmed')

  return groupDoses(entries.filter(entry => entry.date >= fromDate && entry.date <= date)).filter(
    group => group.date === date || group.entries.some(isCarriedOver),
  )
}
