import { normalizeText } from '@/shared/lib/text'

const LETTER_REPLACEMENTS: Record<string, string> = {
  ae: 'e',
  oe: 'e',
  ch: 'k',
  ph: 'f',
  qu: 'kv',
  rh: 'r',
  th: 't',
  c: 'k',
  j: 'i',
  w: 'v',
  x: 'ks',
  y: 'i',
  z: 's',
}
const LETTER_PATTERN = new RegExp(Object.keys(LETTER_REPLACEMENTS).join('|'), 'g')

/** An adjective or salt suffix (`-icum`, `-ate`, `-owy`), then a Latin or Polish case ending. */
const ENDING_PATTERN = /^(.{3,}?)[aeiou]*(?:at|ik|ov(?:eg)?)?(?:um|us|is|as|[aeiou]*)$/

/** Shorter stems occur inside too many unrelated names. */
const MIN_SEARCH_STEM_LENGTH = 5

/**
 * Maps the Latin, Polish and English spellings of a substance to one: `Xylometazolinum` and
 * `ksylometazolina` then differ only in their endings. The result is not for display.
 */
export function foldSpelling(text: string): string {
  return (
    normalizeText(text)
      .replace(LETTER_PATTERN, letters => LETTER_REPLACEMENTS[letters]!)
      .replace(/([a-z])\1+/g, '$1')
      // Polish joins a radical with `o`: `acetylocysteina`, `metyloprednizolon`.
      .replace(/ilo(?!v)/g, 'il')
  )
}

/** Folds `word` and removes its ending. */
export function getWordStem(word: string): string {
  return foldSpelling(word).replace(ENDING_PATTERN, '$1')
}

/** The text to look for in `foldSpelling(substance)` for one word of a search query. */
export function getSearchStem(word: string): string {
  const foldedWord = foldSpelling(word)
  const stem = getWordStem(word)
  return /(ov[aei]|ik)$/.test(foldedWord)
    ? stem
    : foldedWord.slice(0, Math.max(stem.length, MIN_SEARCH_STEM_LENGTH))
}
