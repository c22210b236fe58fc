/** An amount multiplied by 100, so that halves and quarters are integers. */
export type Hundredths = number

export const HUNDREDTHS_PER_UNIT = 100

/** `piece` covers syringes and ampoules; `dose` covers metered puffs and sprays. */
export const UNITS = [
  'tablet',
  'capsule',
  'sachet',
  'suppository',
  'patch',
  'piece',
  'dose',
  'drop',
  'ml',
  'g',
  'iu',
] as const

export type Unit = (typeof UNITS)[number]

const FRACTION_CHARACTERS: Record<string, string> = { '¼': ' 1/4 ', '½': ' 1/2 ', '¾': ' 3/4 ' }
const DECIMAL_PATTERN = /^(\d{1,6}|\d{0,6}[.,]\d{1,2})$/
const FRACTION_PATTERN = /^(?:(\d{1,6})\s+)?(\d)\s*\/\s*([1-9]\d?)$/

/**
 * Parses `2`, `.5`, `0,5`, `1 000`, `1/2`, `1 1/2` and `1½`. Returns null for anything else,
 * including `1,000` and `11/2` (ambiguous) and `1/3` (not a whole number of hundredths).
 */
export function parseQuantity(text: string): Hundredths | null {
  const expandedText = text
    .replace(/[¼½¾]/, character => FRACTION_CHARACTERS[character]!)
    .trim()
    .replace(/^([1-9]\d{0,2})\s(\d{3})$/, '$1$2')
  if (DECIMAL_PATTERN.test(expandedText)) {
    return Math.round(Number(expandedText.replace(',', '.')) * HUNDREDTHS_PER_UNIT)
  }
  const match = FRACTION_PATTERN.exec(expandedText)
  if (!match) return null
  const [, wholePart = '0', numerator, denominator] = match
  const fraction = (Number(numerator) * HUNDREDTHS_PER_UNIT) / Number(denominator)
  return Number.isInteger(fraction) ? Number(wholePart) * HUNDREDTHS_PER_UNIT + fraction : null
}
