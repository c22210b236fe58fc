import { memoize } from 'es-toolkit'
import moment from 'moment'

/** `YYYY-MM-DD`. Values compare correctly as strings. */
export type IsoDate = string
/** `YYYY-MM`. */
export type IsoMonth = string
/** `HH:mm` on a 24-hour clock. */
export type TimeOfDay = string
/** A UTC instant in the form of `Date.prototype.toISOString`. */
export type IsoDateTime = string
/** 1 is Monday. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7

/** A local date and time without a zone. */
export interface WallClockTime {
  date: IsoDate
  time: TimeOfDay
}

export const WEEKDAYS: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 7]

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

// Day arithmetic runs once per occurrence, where moment is about 30 times slower on Hermes.

/** Days since 1970-01-01. */
export function toEpochDay(date: IsoDate): number {
  return Date.parse(date) / DAY_MS
}

export const fromEpochDay: (epochDay: number) => IsoDate = memoize((epochDay: number) =>
  toIsoDateTime(epochDay * DAY_MS).slice(0, 10),
)

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromEpochDay(toEpochDay(date) + dayCount)
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate)
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second
}

export function getWeekday(date: IsoDate): Weekday {
  return (new Date(date).getUTCDay() || 7) as Weekday
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7)
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  return moment.utc(month, 'YYYY-MM').add(monthCount, 'months').format('YYYY-MM')
}

export function getLastDayOfMonth(month: IsoMonth): IsoDate {
  return moment.utc(month, 'YYYY-MM').endOf('month').format('YYYY-MM-DD')
}

/** False for a well-formed date that does not exist, such as `2027-02-30`. */
export function isIsoDate(text: string): boolean {
  const epochDay = /^\d{4}-\d\d-\d\d$/.test(text) ? toEpochDay(text) : NaN
  return Number.isInteger(epochDay) && fromEpochDay(epochDay) === text
}

/** `month` and `day` may have one digit. Undefined when no such date exists. */
export function buildIsoDate(year: string, month: string, day: string): IsoDate | undefined {
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
  return isIsoDate(date) ? date : undefined
}

export function toMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5))
}

/** Wraps around midnight in both directions. */
export function fromMinuteOfDay(minuteOfDay: number): TimeOfDay {
  return toIsoDateTime(minuteOfDay * MINUTE_MS).slice(11, 16)
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0')
}

export function toIsoDateTime(timestamp: number): IsoDateTime {
  return new Date(timestamp).toISOString()
}
