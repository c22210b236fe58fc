import { buildIsoDate, type IsoDate, type IsoMonth } from './date'

const MONTH_FIRST_PATTERNS = [
  /^(\d{1,2})[\s./,-]+(?:20)?(\d\d)$/,
  /^(\d\d)(?:20)?(\d\d)$/,
  /^(\d)20(\d\d)$/,
]
const YEAR_FIRST_PATTERN = /^20(\d\d)[\s./,-]+(\d{1,2})$/
const DAY_FIRST_PATTERN = /^(\d{1,2})[\s./,-]+(\d{1,2})[\s./,-]+(20\d\d)$/
const DAY_LAST_PATTERN = /^(20\d\d)[\s./,-]+(\d{1,2})[\s./,-]+(\d{1,2})$/

/**
 * Parses `05/2027`, `5.2027`, `05 27`, `0527`, `052027` and `2027-05`, for the years 2000 to 2099.
 * Returns null for anything else, including a year alone.
 */
export function parseMonthYear(text: string): IsoMonth | null {
  const monthFirstText = text.trim().replace(YEAR_FIRST_PATTERN, '$2/$1')
  const [, month = '', year] =
    MONTH_FIRST_PATTERNS.map(pattern => pattern.exec(monthFirstText)).find(Boolean) ?? []
  return Number(month) >= 1 && Number(month) <= 12 ? `20${year}-${month.padStart(2, '0')}` : null
}

/**
 * Parses `15.05.2027`, `15/5/2027` and `2027-05-15`. Returns null for anything else, including
 * `27.05.28`, in which either end can be the year.
 */
export function parseFullDate(text: string): IsoDate | null {
  const dayFirstText = text.trim().replace(DAY_LAST_PATTERN, '$3/$2/$1')
  const [, day = '', month = '', year = ''] = DAY_FIRST_PATTERN.exec(dayFirstText) ?? []
  return buildIsoDate(year, month, day) ?? null
}
