import type { TFunction } from 'i18next'
import {
  countDaysBetween,
  getWeekday,
  type IsoDate,
  type IsoMonth,
  type Weekday,
} from '@/shared/lib/date'

const getYearText = (date: IsoDate | IsoMonth) => date.slice(0, 4)
const getMonthIndex = (date: IsoDate | IsoMonth) => Number(date.slice(5, 7)) - 1

function appendYear(text: string, date: IsoDate | IsoMonth, today?: IsoDate): string {
  return today?.startsWith(getYearText(date)) ? text : `${text} ${getYearText(date)}`
}

/** A method that takes `today` leaves out the year when it is the current one. */
export function createDateFormatter(t: TFunction) {
  const monthNames = t('common.months', { returnObjects: true })
  const weekdayNames = t('common.weekdays', { returnObjects: true })
  const relativeDayNames = t('common.relativeDays', { returnObjects: true })

  function formatDayAndMonth(date: IsoDate, width: 'short' | 'long') {
    return `${Number(date.slice(8))} ${monthNames[width][getMonthIndex(date)]}`
  }

  /** `31 May 2027`, `17 Jan`. */
  function formatDate(date: IsoDate, today?: IsoDate): string {
    return appendYear(formatDayAndMonth(date, 'short'), date, today)
  }

  /** `Monday`, `Mon` or `M`. Polish long and short names are lower case. */
  function formatWeekday(weekday: Weekday, width: 'long' | 'short' | 'narrow'): string {
    return weekdayNames[width][weekday - 1]!
  }

  /** `January`. */
  function formatMonthName(month: IsoMonth): string {
    return monthNames.standalone[getMonthIndex(month)]!
  }

  return {
    formatDate,
    formatWeekday,
    formatMonthName,
    /** `Thursday, 14 January 2027`. */
    formatFullDate: (date: IsoDate, today?: IsoDate): string =>
      appendYear(
        `${formatWeekday(getWeekday(date), 'long')}, ${formatDayAndMonth(date, 'long')}`,
        date,
        today,
      ),
    /** `yesterday`, `today` or `tomorrow` in lower case; otherwise as `formatDate`. */
    formatRelativeDate: (date: IsoDate, today: IsoDate): string =>
      relativeDayNames[countDaysBetween(today, date) + 1] ?? formatDate(date, today),
    /** `05/2027`. */
    formatMonthYear: (date: IsoDate | IsoMonth): string =>
      `${date.slice(5, 7)}/${getYearText(date)}`,
    /** `January 2027`. */
    formatMonthTitle: (month: IsoMonth, today?: IsoDate): string =>
      appendYear(formatMonthName(month), month, today),
  }
}
