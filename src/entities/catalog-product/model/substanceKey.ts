import { compact, memoize, uniq } from 'es-toolkit'
import { normalizeText } from '@/shared/lib/text'
import { getWordStem } from './spelling'
import { isPlaceholderName, removeAmount } from './substanceNames'
import {
  ANION_PATTERN,
  CANONICAL_STEMS,
  CARRIER_PATTERN,
  COUNTER_ION_PATTERN,
  ELEMENT_STEMS,
  QUALIFIER_PATTERN,
  STABLE_ESTER_STEMS,
  SUPPLEMENT_STEMS,
} from './substanceVocabulary'

export type SubstanceRelation = 'same' | 'shared' | 'unrelated'

/** Letters, numbers and Roman numerals, which folding would merge: factors VII and VIII. */
const DESIGNATOR_PATTERN = /^.$|\d|^[ivx]+a?$/

const getCanonicalStem = memoize((word: string) => {
  const stem = DESIGNATOR_PATTERN.test(word) ? word : getWordStem(word)
  return CANONICAL_STEMS.get(stem) ?? stem
})

/**
 * Equal for all names of one active substance, in any salt, hydrate, inflection or word order.
 * Empty when `name` identifies no substance.
 */
export const getSubstanceKey: (name: string) => string = memoize((name: string) => {
  if (isPlaceholderName(name)) return ''
  const words = normalizeText(removeAmount(name)).match(/[a-z\d\u0370-\u04ff]+/g) ?? []
  const stems = words.map(getCanonicalStem).filter(stem => !QUALIFIER_PATTERN.test(stem))
  return uniq(selectActiveStems(stems)).sort().join(' ')
})

function selectActiveStems(stems: string[]): string[] {
  const nonCarrierStems = stems.filter(stem => !CARRIER_PATTERN.test(stem))
  if (nonCarrierStems.length === 1 && SUPPLEMENT_STEMS.has(nonCarrierStems[0]!)) {
    return nonCarrierStems
  }
  if (stems.some(stem => ELEMENT_STEMS.has(stem) || STABLE_ESTER_STEMS.has(stem))) return stems
  const baseStems = stems.filter(
    stem => !ANION_PATTERN.test(stem) && !COUNTER_ION_PATTERN.test(stem),
  )
  // Without an organic base the salt itself is the substance, as in sodium chloride.
  return baseStems.some(stem => !DESIGNATOR_PATTERN.test(stem)) ? baseStems : stems
}

export function listSubstanceKeys(names: readonly string[]): string[] {
  return uniq(compact(names.map(getSubstanceKey)))
}

export function compareSubstances(
  names: readonly string[],
  otherNames: readonly string[],
): SubstanceRelation {
  const otherKeys = listSubstanceKeys(otherNames)
  const sharedKeys = listSubstanceKeys(names).filter(key => otherKeys.includes(key))
  if (sharedKeys.length === 0) return 'unrelated'
  const isShared = (name: string) => sharedKeys.includes(getSubstanceKey(name))
  return names.every(isShared) && otherNames.every(isShared) ? 'same' : 'shared'
}
