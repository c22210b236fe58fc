import moment from 'moment-timezone'
import { RRule } from 'rrule'
import type { IsoDateTime } from '@/shared/lib/date'
import type { EventSeries } from './deviceState'

/**
 * Lists the starts of a series within an inclusive range. It shares no code with the app's
 * scheduling, so tests can use it as an oracle.
 */
export function expandSeries(
  { start, rule, timeZone }: EventSeries,
  rangeStart: IsoDateTime,
  rangeEnd: IsoDateTime,
): IsoDateTime[] {
  // rrule's `tzid` depends on the host's zone, so it is given wall-clock times labelled as UTC.
  const recurrence = new RRule({
    dtstart: moment.tz(start, timeZone).utc(true).toDate(),
    count: rule.count,
    ...(rule.frequency === 'daily'
      ? { freq: RRule.DAILY, interval: rule.intervalDays }
      : { freq: RRule.WEEKLY, byweekday: rule.weekdays.map(weekday => weekday - 1) }),
  })
  return recurrence
    .between(
      moment.utc(rangeStart).subtract(1, 'day').toDate(),
      moment.utc(rangeEnd).add(1, 'day').toDate(),
    )
    .map(wallClock => moment.tz(wallClock.toISOString().slice(0, -1), timeZone))
    .filter(instant => instant.isBetween(rangeStart, rangeEnd, undefined, '[]'))
    .map(instant => instant.toISOString())
}
