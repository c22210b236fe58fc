import { sumBy } from 'es-toolkit'
import { HUNDREDTHS_PER_UNIT, type Hundredths, type Unit } from '@/shared/lib/quantity'
import { normalizeText } from '@/shared/lib/text'
import { getDefaultUnit, getFormGroup, type FormGroup } from './formGroup'

export interface PackAmount {
  unitsPerPack: Hundredths
  unit: Unit
}

interface Amount {
  count: number
  unit: Unit
}

/** The longest description in the register has 648 characters. */
const MAX_DESCRIPTION_LENGTH = 1000

/** A number with the word after it. */
const TERM_PATTERN = /(\d+(?:[.,]\d+)?) ?([a-z]*)/g

const UNIT_PATTERNS: readonly [Unit, RegExp][] = [
  ['tablet', /^(tab|draz|pastyl|lamel|liofilizat)/],
  ['capsule', /^kaps(?!l)/],
  ['sachet', /^(sasz|toreb(ek|ki))/],
  ['suppository', /^(czop|glob)/],
  ['patch', /^plast(er|r)/],
  ['piece', /^(szt|amp|w?strzyk|autostrzyk|wklad|system|implant|gum|minims|gab)/],
  ['dose', /^daw(k|ek)/],
  ['ml', /^ml$/],
  ['g', /^g$/],
]

const COUNTABLE_GROUPS: readonly FormGroup[] = ['tablet', 'capsule', 'suppository', 'patch']

/**
 * Reads the contents of a pack from the register's description, such as `30 tabl.` or
 * `3 butelki 5 ml`. Returns null when the description gives no amount.
 */
export function parsePackAmount(description: string, form: string): PackAmount | null {
  if (description.length > MAX_DESCRIPTION_LENGTH) return null
  const [amount, ...kitAmounts] = normalizeText(description)
    .replace(/\((?!\d+ dawek\))[^()]*\)/g, '')
    .split(/[¦+]/)
    .map(part => parseKitPart(part.trim(), form))
  if (!amount) return null
  // Further tablets are more of the medicine; further vials or millilitres are its solvent.
  const furtherAmounts = COUNTABLE_GROUPS.includes(getFormGroup(form)) ? kitAmounts : []
  const count =
    amount.count + sumBy(furtherAmounts, other => (other?.unit === amount.unit ? other.count : 0))
  const unitsPerPack = Math.round(count * HUNDREDTHS_PER_UNIT)
  return unitsPerPack > 0 && Number.isSafeInteger(unitsPerPack)
    ? { unitsPerPack, unit: amount.unit }
    : null
}

function parseKitPart(text: string, form: string): Amount | null {
  const [outerTerm, ...innerTerms] = Array.from(text.matchAll(TERM_PATTERN), match => ({
    count: Number(match[1]!.replace(',', '.')),
    unit: UNIT_PATTERNS.find(([, pattern]) => pattern.test(match[2]!))?.[0],
  }))
  if (!outerTerm || !/^\d/.test(text)) return null
  const { count, unit } = outerTerm
  const group = getFormGroup(form)

  if (COUNTABLE_GROUPS.includes(group)) {
    const content = unit ? { count: 1, unit } : innerTerms.find(term => term.unit)
    if (!content?.unit || content.unit === 'ml' || content.unit === 'g') return null
    const isGenericUnit = content.unit === 'piece' || content.unit === 'sachet'
    return {
      count: count * content.count,
      unit: isGenericUnit ? getDefaultUnit(form) : content.unit,
    }
  }

  if (unit) return { count, unit }
  if (group === 'injection' || /jednodawk|nebuliz/.test(text + form)) {
    return { count, unit: 'piece' }
  }
  const content =
    innerTerms.find(term => term.unit === 'dose') ?? innerTerms.find(term => term.unit)
  return content?.unit ? { count: count * content.count, unit: content.unit } : null
}
