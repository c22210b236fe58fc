import { compact, memoize, uniq } from 'es-toolkit'
import { normalizeText } from '@/shared/lib/text'
import { getWordStem } from './spelling'
import { isPlaceholderName, removeAmount } from './substanceNames'
import {
  ANION_PATTERN,
  CANONICAL_STEMS,
  CARRIER_PATTERN,
  COUNTER_ION_PATTERN,
  DISTINCT_SALTS,
  ELEMENT_STEMS,
  QUALIFIER_PATTERN,
  SINGLE_DRUG_PLANT_STEMS,
  STABLE_COMPOUND_STEMS,
  SUPPLEMENT_STEMS,
  TRIVIAL_NAMES,
  VITAMIN_NAMES,
} from './substanceVocabulary'

type SubstanceRelation = 'same' | 'shared' | 'unrelated'

/** Letters, numbers and Roman numerals, which folding would merge: factors VII and VIII. */
const DESIGNATOR_PATTERN = /^.$|\d|^[ivx]+a?$/
const ISOTOPE_OR_DILUTION_PATTERN = /^(\d+[a-z]+|[cd]\d+)$/
const VITAMIN_PATTERN = /^[vw]it(?:amin[a-z]* |\. ?| )([a-z]+) ?(\d{0,2})(?: \d{3,})?$/
/** The prefix of an acid salt, as in `hydrogenocarbonas`, `hydrocarbonas` and `wodorowęglan`. */
const ACID_SALT_PATTERN = /^(di)?(?:hidrogeno?|vodoro)(.{4,})/

/** Parts of a normalized name that do not identify the substance. */
const REMARK_PATTERNS = [
  // An extract ratio, such as `(4-8:1)`, or a second name of the substance.
  /\(([\d,. -]+:|=|[vw]itamin)[^()]*\)|\.? (czynnik [ivx]+ krzep|immunoglobulina ludzka).*/g,
  // The usual isomer or origin.
  /\((s|rdna|igg|scig)\)|\b(d-)?al(f|ph)a-(?=to[ck]o)|\b\d,\d-/g,
  // The part of the pack that holds it, its solvent or its route.
  /[ (]+(komora|saszetka|skladnik|roztwor|ekstrahent|der|q\.?s\.?p?|ad usum intravenosum)\b.*/,
  // An amount without a unit.
  / do$|\(?\d+ per centum\)?|(?<=[a-z]{7}) [\d.,]+$/,
]

const getCanonicalStem: (word: string) => string = memoize((word: string) => {
  const stem = DESIGNATOR_PATTERN.test(word) ? word : getWordStem(word)
  return (
    CANONICAL_STEMS.get(stem) ??
    stem.replace(
      ACID_SALT_PATTERN,
      (_match, multiplier = '', anion: string) =>
        `${multiplier}hidro${CANONICAL_STEMS.get(anion) ?? anion}`,
    )
  )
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
  const text = REMARK_PATTERNS.reduce(
    (remainder, pattern) => remainder.replace(pattern, ''),
    normalizeText(removeAmount(name)),
  )
    // An isotope or a dilution is written with and without a space: `(123 I)`, `6 CH`.
    .replace(/(\d) (?=[a-z]{1,2}(\)|$))/g, '$1')
    .trim()
  const latinName = findVitaminName(text) ?? TRIVIAL_NAMES.get(text) ?? text
  return latinName.match(/[a-z\d\u0370-\u04ff]+/g) ?? []
}

function findVitaminName(text: string): string | undefined {
  return VITAMIN_NAMES.get(VITAMIN_PATTERN.exec(text)?.slice(1).join('') ?? '')
}

function toStemToken(word: string): string {
  return `|${getCanonicalStem(word)}|`
}

/** The text of a substance in which a search looks for the results of `listStemTokens`. */
export const getStemText: (name: string) => string = memoize((name: string) =>
  listWords(name).map(toStemToken).join(''),
)

/**
 * One token for each normalized word of a query, through which `cynk` finds `Zinci gluconas`. Both
 * words of `witamina C` get the token of ascorbic acid.
 */
export function listStemTokens(words: readonly string[]): string[] {
  return words.map((word, index) =>
    toStemToken(
      findVitaminName(`${word} ${words[index + 1] ?? ''}`) ??
        findVitaminName(`${words[index - 1] ?? ''} ${word}`) ??
        word,
    ),
  )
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

  const distinctSalt = DISTINCT_SALTS.find(salt => salt.every(stem => stems.includes(stem)))
  if (distinctSalt) return distinctSalt

  const baseStems = stems.filter(stem => !isIon(stem))
  // Without an organic base the salt itself is the substance, as in sodium chloride.
  const isMineralSalt =
    stems.slice(0, 2).every(isIon) ||
    stems.some(stem => ELEMENT_STEMS.has(stem)) ||
    baseStems.every(stem => DESIGNATOR_PATTERN.test(stem))
  return isMineralSalt || stems.some(stem => STABLE_COMPOUND_STEMS.has(stem)) ? stems : baseStems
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
