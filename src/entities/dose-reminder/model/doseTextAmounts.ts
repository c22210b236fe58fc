import { findKey } from 'es-toolkit'
import {
  HUNDREDTHS_PER_UNIT,
  parseQuantity,
  type Hundredths,
  type Unit,
} from '@/shared/lib/quantity'
import { normalizeText } from '@/shared/lib/text'

/** A number in a dose text that states, or may state, how much to take. */
interface TextAmount {
  quantity: Hundredths | null
  /** `other` is a measure in which no stock is kept, such as mg. Null when it is unclear. */
  unit: Unit | 'other' | null
  /** The range of the number and its unit in the text. */
  startIndex: number
  endIndex: number
}

const NUMBER_PATTERN = /\d+ \d\/\d+|(?:\d+ ?)?[¼½¾]|\d+(?:[.,:/]\d+)*|\B[.,]\d+/
/** Digits belong to the word in `B12`, but not in `2x1`. */
const WORD_PATTERN = /[x×](?![a-z])|j\. ?m\.|j\.m\b|[a-ząćęłńóśźżµ]+\d*/
const TOKEN_PATTERN = new RegExp(`(${NUMBER_PATTERN.source})|${WORD_PATTERN.source}`, 'gi')

// The tables below hold normalized English and Polish words.

const NUMBER_WORD_PATTERNS: Record<string, RegExp> = {
  '0.25': /^(quarter|cwierc|cwiartk.)$/,
  '0.5': /^(half|pol|polow.|polowk.)$/,
  '1': /^(one|jeden|jedn[aoe]j?)$/,
  '1.5': /^poltor(a|ej)$/,
  '2': /^(two|dwa|dwie)$/,
  '3': /^(three|trzy)$/,
  '4': /^(four|cztery)$/,
  '5': /^(five|piec)$/,
  '6': /^(six|szesc)$/,
  '7': /^(seven|siedem)$/,
  '8': /^(eight|osiem)$/,
  '9': /^(nine|dziewiec)$/,
  '10': /^(ten|dziesiec)$/,
}

const UNIT_PATTERNS: Record<Unit | 'other', RegExp> = {
  tablet: /^(tabs?|tabl\w*|tbl|pills?)$/,
  capsule: /^(caps?|[ck]aps\w*)$/,
  sachet: /^(sachets?|sasz\w*)$/,
  suppository: /^(supp\w*|czop\w*)$/,
  patch: /^(patch(es)?|plast\w*)$/,
  piece: /^(pieces?|szt\w*|amp\w*|syringes?|injections?|zastrzyk\w*)$/,
  dose: /^(doses?|daw[ek]\w+|puffs?|sprays?|wdech\w*|wziew\w*|psik\w*|inhala[ct]\w+)$/,
  drop: /^(drops?|krop\w*)$/,
  ml: /^(ml|mill?ilit\w+)$/,
  g: /^(g|gram\w*)$/,
  iu: /^(iu|jm?|j\. ?m\.?|units?|jednost\w+)$/,
  other: /^(mg|mcg|[uµ]g|(tea|table)?spoon\w*|tb?sp|lyz\w+|miar\w+)$/,
}

/** The number before such a word is a frequency, a duration or a drink. */
const NON_DOSE_UNIT_PATTERN =
  /^([x×]|times?|razy?|h|hrs?|hours?|godz\w*|min\w*|days?|dni\w*|dzien|dob\w*|weeks?|ty[gd]\w*|months?|mies\w*|[ap]m|glass(es)?|szklan\w+)$/
/** The number after such a word is a limit or a time of day. */
const NON_DOSE_PREFIX_PATTERN = /^(ma(x|ks)\w*|than|niz|at|o|godz)$/
const PER_DAY_PATTERN = /^(daily|day|per|dziennie|dobe|na (dobe|dzien))\b/
const ARTICLE_PATTERN = /^(an?|of)$/i

export function listTextAmounts(text: string): TextAmount[] {
  const tokens = [...text.matchAll(TOKEN_PATTERN)].filter(([word]) => !ARTICLE_PATTERN.test(word))
  const words = tokens.map(([word]) => normalizeText(word))

  return tokens.flatMap((token, index) => {
    const getWord = (offset: number) => words[index + offset] ?? ''
    const numeral = token[1] ?? findKey(NUMBER_WORD_PATTERNS, pattern => pattern.test(getWord(0)))
    if (numeral === undefined) return []
    if (NON_DOSE_UNIT_PATTERN.test(getWord(1))) return []
    if (NON_DOSE_PREFIX_PATTERN.test(getWord(-1))) return []

    const quantity = parseQuantity(numeral)
    const unit = findKey(UNIT_PATTERNS, pattern => pattern.test(getWord(1)))
    // "2 tablets daily" can be one dose or the sum of two.
    const isDailyTotal =
      (quantity ?? 0) > HUNDREDTHS_PER_UNIT && PER_DAY_PATTERN.test(`${getWord(2)} ${getWord(3)}`)
    const lastToken = unit ? tokens[index + 1]! : token
    return {
      quantity,
      unit: unit && !isDailyTotal ? unit : null,
      startIndex: token.index,
      endIndex: lastToken.index + lastToken[0].length,
    }
  })
}
