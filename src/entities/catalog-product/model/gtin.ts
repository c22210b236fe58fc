const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/

/**
 * Converts a GTIN-8, -12, -13 or -14 to 13 digits, or to 14 when the first of 14 is not zero.
 * Returns null for any other length and for an invalid check digit.
 */
export function normalizeGtin(digits: string): string | null {
  if (!GTIN_PATTERN.test(digits)) return null
  const paddedDigits = digits.padStart(14, '0')
  let checksum = 0
  for (let index = 0; index < paddedDigits.length; index++) {
    checksum += Number(paddedDigits[index]) * (index % 2 === 0 ? 3 : 1)
  }
  return checksum % 10 === 0 ? paddedDigits.replace(/^0/, '') : null
}
