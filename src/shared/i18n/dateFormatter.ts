import {
  countDaysBetween,
  getWeekday,
  type IsoDate,
  type IsoMonth,
  type Weekday,
} from '@/shared/lib/date'
import { RESOURCES, type Language } from './createI18n'

const getYearText = (date: IsoDate | IsoMonth) => date.slice(0, 4)
const getMonthIndex = (date: IsoDate | IsoMonth) => Number(date.slice(5, 7)) - 1

function appendYear(text: string, date: IsoDate | IsoMonth, today?: IsoDate): string {
  return today?.startsWith(getYearText(date)) ? text : `${text} ${getYearText(date)}`
}

/** A method that takes `today` leaves out the year when it is the current one. */
export function createDateFormatter(language: Language) {
  const { months, weekdays, relativeDays } = RESOURCES[language].translation.common

  function formatDayAndMonth(date: IsoDate, width: 'short' | 'long') {
    return `${Number(date.slice(8))} ${months[width][getMonthIndex(date)]}`
  }

  /** `31 May 2027`, `17 Jan`. */
  function formatDate(date: IsoDate, today?: IsoDate): string {
    return appendYear(formatDayAndMonth(date, 'short'), date, today)
  }

  /** `Monday`, `Mon` or `M`. Polish long and short names are lower case. */
  function formatWeekday(weekday: Weekday, width: 'long' | 'short' | 'narrow'): string {
    return weekdays[width][weekday - 1]!
  }

  /** `January`. */
  function formatMonthName(month: IsoMonth): string {
    return months.standalone[getMonthIndex(month)]!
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
      relativeDays[countDaysBetween(today, date) + 1] ?? formatDate(date, today),
    /** `05/2027`. */
    formatMonthYear: (date: IsoDate | IsoMonth): string =>
      `${date.slice(5, 7)}/${getYearText(date)}`,
    /** `January 2027`. */
    formatMonthTitle: (month: IsoMonth, today?: IsoDate): string =>
      appendYear(formatMonthName(month), month, today),
  }
}
