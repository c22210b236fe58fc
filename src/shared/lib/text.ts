/** Lower case without diacritics or redundant white space. NFD does not decompose `ł`. */
export function normalizeText(text: string): string {
  const lowerCaseText = text.toLowerCase().replace(/\s+/g, ' ').trim()
  // `normalize` is a call into the platform on Hermes, so ASCII text skips it.
  return /^[ -~]*$/.test(lowerCaseText)
    ? lowerCaseText
    : lowerCaseText
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/ł/g, 'l')
}

/** Orders by code unit, for ISO dates and normalized text. `localeCompare` is slow on Hermes. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0
  return first < second ? -1 : 1
}
