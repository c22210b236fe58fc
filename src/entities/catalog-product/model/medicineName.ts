import { memoize } from 'es-toolkit'
import { normalizeText } from '@/shared/lib/text'

/** An amount, a unit or a form that follows the name proper. */
const DETAIL_PATTERN = / (\d\S*|mg\S*|mcg|g|ml|iu|j m|[%+]|tabl\S*|kaps\S*|capsules?)(?= |$)/g

export function normalizeWords(text: string): string {
  return normalizeText(text.replace(/[-,.;|®™]/g, ' '))
}

/** `Metformax 500` and `metformax 850 mg tabletki` both give `metformax`. */
export const getBaseName: (name: string) => string = memoize((name: string) =>
  normalizeWords(name).replace(DETAIL_PATTERN, ''),
)

/** True when one base name begins with the other, as `Nurofen Forte` does with `Nurofen`. */
export function isSimilarName(name: string, otherName: string): boolean {
  const words = `${getBaseName(name)} `
  const otherWords = `${getBaseName(otherName)} `
  return (
    isSameBaseName(name, otherName) || words.startsWith(otherWords) || otherWords.startsWith(words)
  )
}

/** Ignores word boundaries too: `No-Spa` equals `nospa`. */
export function isSameBaseName(name: string, otherName: string): boolean {
  return getBaseName(name).replace(/ /g, '') === getBaseName(otherName).replace(/ /g, '')
}
