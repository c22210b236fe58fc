import hashText from '@emotion/hash'
import { compact } from 'es-toolkit'
import { getItemTitle, type CabinetItem } from '@/entities/cabinet-item'
import {
  describeDose,
  getNextMatchingDate,
  isUpcoming,
  type OccurrenceSeries,
} from '@/entities/dose-reminder'
import type { Formatter } from '@/shared/i18n'
import { addDays, toIsoDateTime, type IsoDate } from '@/shared/lib/date'
import { toTimestamp, toZonedTime, type ZonedTime } from '@/shared/lib/zonedTime'
import type { RecurrenceRule, RecurringEventRequest } from '@/shared/ports'
import type { CalendarEventLink } from './calendarEventLink'

export interface EventOptions {
  calendarId: string
  hasAlarm: boolean
  timeZone: string
  formatter: Formatter
}

export interface PlannedEvent {
  series: OccurrenceSeries
  request: Omit<RecurringEventRequest, 'notes'>
  link: Omit<CalendarEventLink, 'marker' | 'eventId'>
}

export function createPlannedEvent(
  series: OccurrenceSeries,
  item: CabinetItem,
  { calendarId, hasAlarm, timeZone, formatter }: EventOptions,
): PlannedEvent {
  const { first, recurrence, lastDate } = series
  const { reminderId, doseTimeId, time, personName } = first
  const getStart = (date: IsoDate) => toIsoDateTime(toTimestamp(date, time, timeZone))
  const doseText = `${getItemTitle(item)}: ${describeDose(first, formatter)}`
  const title = compact([doseText, personName]).join(' · ')
  const start = getStart(first.date)
  // The first date and the count change daily, so they are left out. `reminderId` is random and is
  // not stored in the link: without the reminder, a guessed title cannot be tested against the hash.
  const content = [reminderId, title, time, recurrence, lastDate, calendarId, timeZone, hasAlarm]

  return {
    series,
    request: { calendarId, title, start, rule: getRecurrenceRule(series), hasAlarm },
    link: {
      calendarId,
      firstStart: start,
      lastStart: lastDate && getStart(lastDate),
      timeZone,
      doseTimeId,
      contentHash: hashText(JSON.stringify(content)),
    },
  }
}

/** True when the occurrences that the linked event has left are exactly those of `event`. */
export function isLinkCurrent(link: CalendarEventLink, event: PlannedEvent, now: ZonedTime) {
  if (link.contentHash !== event.link.contentHash) return false
  const { first, recurrence } = event.series
  const startDate = toZonedTime(Date.parse(link.firstStart), link.timeZone).date
  const isUpcomingToday = isUpcoming({ date: now.date, time: first.time }, now)
  const fromDate = isUpcomingToday ? now.date : addDays(now.date, 1)
  return getNextMatchingDate(recurrence, startDate, fromDate) === first.date
}

/**
 * An event repeats at the wall-clock time of its start. A first occurrence that DST moves forward
 * therefore needs an event of its own.
 */
export function splitAtDstGap(series: OccurrenceSeries, timeZone: string): OccurrenceSeries[] {
  const { first, recurrence, count } = series
  const start = toZonedTime(toTimestamp(first.date, first.time, timeZone), timeZone)
  if (start.time === first.time || count === 1) return [series]
  const date = getNextMatchingDate(recurrence, first.date, addDays(first.date, 1))
  return [
    { ...series, count: 1, lastDate: first.date },
    { ...series, first: { ...first, date }, count: count === null ? null : count - 1 },
  ]
}

function getRecurrenceRule({ recurrence, count }: OccurrenceSeries): RecurrenceRule {
  return recurrence.scheduleKind === 'weekdays'
    ? { frequency: 'weekly', weekdays: recurrence.weekdays, count }
    : { frequency: 'daily', intervalDays: recurrence.intervalDays, count }
}
