import { normalizeText } from '@/shared/lib/text'

const LETTER_REPLACEMENTS: Record<string, string> = {
  kwas: 'akid',
  ae: 'e',
  oe: 'e',
  cou: 'ku',
  ch: 'k',
  ph: 'f',
  quin: 'kin',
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

/** A root, the suffix of an acid or its salt (`-icum`, `-as`, `-ate`, `-owy`), and a case ending. */
const WORD_PATTERN = /^(.{3,}?)[aeiou]{0,2}?(at|as$|ik|ov(?:eg)?)?(?:i?um|i?us|is|[aeiou]{0,3})$/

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
      // Polish joins a radical with `o`: `acetylocysteina`, `bromoheksyna`.
      .replace(/(il(?=o(?!v))|brom(?=oh))o/g, '$1')
  )
}

/** Folds `word` and removes its case ending. An acid and its salts get the same stem. */
export function getWordStem(word: string): string {
  const foldedWord = foldSpelling(word)
  const [, root = foldedWord, acidSuffix] = WORD_PATTERN.exec(foldedWord) ?? []
  return acidSuffix ? `${root}ik` : root
}

/** The text to look for in `foldSpelling(substance)` for one word of a search query. */
export function getSearchStem(word: string): string {
  const foldedWord = foldSpelling(word)
  const [, root] = WORD_PATTERN.exec(foldedWord) ?? []
  // Folding can shorten a word to a letter or two, which every name contains.
  if (!root) return normalizeText(word)
  // These adjective endings show that the word is complete, so a short root is no truncation.
  return /(ov[aei]|ik)$/.test(foldedWord)
    ? root
    : foldedWord.slice(0, Math.max(root.length, MIN_SEARCH_STEM_LENGTH))
}
