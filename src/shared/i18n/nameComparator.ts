import { memoize } from 'es-toolkit'
import { compareText, normalizeText } from '@/shared/lib/text'
import type { Language } from './createI18n'

const POLISH_LETTER_PATTERN = /[ąćęłńóśźż]/gi
const PADDED_NUMBER_LENGTH = 8

/** Each of these letters follows every word with its base letter; `~` sorts after `z`. */
function markPolishLetters(name: string): string {
  return name.replace(POLISH_LETTER_PATTERN, letter => letter + (/ż/i.test(letter) ? '~~' : '~'))
}

/**
 * Orders names by the language's alphabet, ignoring case, and numbers by value. It compares cached
 * sort keys, because `Intl.Collator` calls into the platform for each comparison on Hermes.
 */
export function createNameComparator(language: Language) {
  const getSortKey = memoize((name: string) =>
    normalizeText(language === 'pl' ? markPolishLetters(name) : name).replace(
      /(\d+)(?:[.,](\d+))?/g,
      (_match, integerPart: string, decimalPart: string = '') =>
        `${integerPart.padStart(PADDED_NUMBER_LENGTH, '0')}${decimalPart} `,
    ),
  )

  return (firstName: string, secondName: string): number =>
    compareText(getSortKey(firstName), getSortKey(secondName))
}
