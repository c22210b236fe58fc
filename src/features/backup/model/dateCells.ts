import {
  buildIsoDate,
  isIsoDate,
  padTwoDigits,
  toIsoDateTime,
  type IsoDate,
  type IsoDateTime,
  type TimeOfDay,
} from '@/shared/lib/date'
import { BackupError } from './backupError'

/** How the file writes `01/02/2027`. */
export type DateOrder = 'dayFirst' | 'monthFirst' | 'unknown'

/** Each backup holds this date, whose form after a spreadsheet saved it reveals the `DateOrder`. */
export const SAMPLE_DATE = '1999-12-31'

const DATE_PATTERN = /^(\d{1,4})([-./])(\d\d?)\2(\d{1,4})(?:[ T]0?0:00(?::00)?)?$/
const TIME_PATTERN = /^(\d\d?):(\d\d)(?::00)?\s?([ap]m)?$/i
const INSTANT_PATTERN = /^(.{10})[T ](\d\d:\d\d:\d\d(?:\.\d{1,9})?) ?(?:Z|([-+]\d\d):?(\d\d))$/

export function detectDateOrder(sampleDateCell: string): DateOrder {
  if (/^31[-/]12/.test(sampleDateCell)) return 'dayFirst'
  return /^12[-/]31/.test(sampleDateCell) ? 'monthFirst' : 'unknown'
}

export function decodeDate(cell: string, dateOrder: DateOrder): IsoDate | undefined {
  const [, first = '', separator, second = '', third = ''] = DATE_PATTERN.exec(cell) ?? []
  if (first.length === 4) return buildIsoDate(first, second, third)
  if (third.length === 2) throw new BackupError('ambiguousDate')

  const dayFirstDate = buildIsoDate(third, second, first)
  if (separator === '.' || dateOrder === 'dayFirst') return dayFirstDate
  const monthFirstDate = buildIsoDate(third, first, second)
  if (dateOrder === 'monthFirst') return monthFirstDate
  if (dayFirstDate && monthFirstDate && dayFirstDate !== monthFirstDate) {
    throw new BackupError('ambiguousDate')
  }
  return dayFirstDate ?? monthFirstDate
}

export function decodeTime(cell: string): TimeOfDay | undefined {
  const [, hourText, minute, period] = TIME_PATTERN.exec(cell) ?? []
  const hour = Number(hourText)
  if (!minute || (period && hour > 12)) return undefined
  const hourOfDay = period ? (hour % 12) + (period.toLowerCase() === 'pm' ? 12 : 0) : hour
  return `${padTwoDigits(hourOfDay)}:${minute}`
}

/** Returns the canonical form, because instants are compared as strings. */
export function decodeInstant(cell: string): IsoDateTime | undefined {
  const [, date = '', time, hours = '+00', minutes = '00'] = INSTANT_PATTERN.exec(cell) ?? []
  const timestamp = isIsoDate(date) ? Date.parse(`${date}T${time}${hours}:${minutes}`) : NaN
  return Number.isNaN(timestamp) ? undefined : toIsoDateTime(timestamp)
}
