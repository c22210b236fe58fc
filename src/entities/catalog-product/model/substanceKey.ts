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
  SINGLE_DRUG_PLANT_STEMS,
  STABLE_ESTER_STEMS,
  SUPPLEMENT_STEMS,
  VITAMIN_NAMES,
} from './substanceVocabulary'

type SubstanceRelation = 'same' | 'shared' | 'unrelated'

/** Letters, numbers and Roman numerals, which folding would merge: factors VII and VIII. */
const DESIGNATOR_PATTERN = /^.$|\d|^[ivx]+a?$/
const ISOTOPE_OR_DILUTION_PATTERN = /^(\d+[a-z]+|[cd]\d+)$/
/** An extract ratio, such as `(4-8:1)`, or a second name of the substance. */
const REMARK_PATTERN = /\(([\d,. -]+:|=|[vw]itamin)[^()]*\)/g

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
  const stems = listWords(name)
    .map(getCanonicalStem)
    .filter(stem => !QUALIFIER_PATTERN.test(stem))
  if (!stems.some(stem => /[a-z\u0400-\u04ff]{3}/.test(stem))) return ''
  return uniq(selectActiveStems(stems)).sort().join(' ')
})

function listWords(name: string): string[] {
  const text = normalizeText(removeAmount(name))
    .replace(REMARK_PATTERN, '')
    .replace(
      /^[vw]itamin[a-z]* (\w+)$/,
      (match, designator: string) => VITAMIN_NAMES.get(designator) ?? match,
    )
  return text.match(/[a-z\d\u0370-\u04ff]+/g) ?? []
}

function isIon(stem: string): boolean {
  return ANION_PATTERN.test(stem) || COUNTER_ION_PATTERN.test(stem)
}

/** Leaves out the words that name a salt, an ester or a plant part, where they are incidental. */
function selectActiveStems(stems: string[]): string[] {
  if (stems.some(stem => ISOTOPE_OR_DILUTION_PATTERN.test(stem))) return stems

  const [firstStem = '', ...otherStems] = stems.filter(stem => !CARRIER_PATTERN.test(stem))
  if (SUPPLEMENT_STEMS.has(firstStem) && otherStems.length === 0) return [firstStem]
  if (SINGLE_DRUG_PLANT_STEMS.has(firstStem) && otherStems.length <= 2) return [firstStem]

  const baseStems = stems.filter(stem => !isIon(stem))
  // Without an organic base the salt itself is the substance, as in sodium chloride.
  const isMineralSalt =
    stems.slice(0, 2).every(isIon) ||
    stems.some(stem => ELEMENT_STEMS.has(stem)) ||
    baseStems.every(stem => DESIGNATOR_PATTERN.test(stem))
  return isMineralSalt || stems.some(stem => STABLE_ESTER_STEMS.has(stem)) ? stems : baseStems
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
