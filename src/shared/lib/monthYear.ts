import type { IsoMonth } from './date'

const MONTH_FIRST_PATTERNS = [
  /^(\d{1,2})[\s./,-]+(?:20)?(\d\d)$/,
  /^(\d\d)(?:20)?(\d\d)$/,
  /^(\d)20(\d\d)$/,
]
const YEAR_FIRST_PATTERN = /^20(\d\d)[\s./,-]+(\d{1,2})$/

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
