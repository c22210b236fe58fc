import { compact, sumBy } from 'es-toolkit'
import { HUNDREDTHS_PER_UNIT, type Hundredths, type Unit } from '@/shared/lib/quantity'
import { normalizeText } from '@/shared/lib/text'
import { getDefaultUnit, getFormGroup, type FormGroup } from './formGroup'

interface PackAmount {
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

/** Parts of a kit that have an amount but are not the medicine. */
const ACCESSORY_PATTERN = /^\d+ strzykaw|mocujac|\brozp\b|rozpuszczalnik/

const COUNTABLE_GROUPS: readonly FormGroup[] = ['tablet', 'capsule', 'suppository', 'patch']

/**
 * Reads the contents of a pack from the register's description, such as `30 tabl.` or
 * `3 butelki 5 ml`. Returns null when the description gives no amount.
 */
export function parsePackAmount(description: string, form: string): PackAmount | null {
  if (description.length > MAX_DESCRIPTION_LENGTH) return null
  const isCountable = COUNTABLE_GROUPS.includes(getFormGroup(form))
  const parsePart = isCountable ? parseCountedPart : parseMeasuredPart
  const amounts = compact(splitKit(description).map(part => parsePart(part, form)))
  const [firstAmount] = amounts
  if (!firstAmount) return null
  const { unit } = firstAmount
  // Further tablets are more of the medicine; further vials are used together with the first.
  const count = isCountable
    ? sumBy(amounts, amount => (amount.unit === unit ? amount.count : 0))
    : firstAmount.count
  const unitsPerPack = Math.round(count * HUNDREDTHS_PER_UNIT)
  return unitsPerPack > 0 && Number.isSafeInteger(unitsPerPack) ? { unitsPerPack, unit } : null
}

/** Parentheses restate the amount, unless they give the number of doses. */
function splitKit(description: string): string[] {
  const parts = normalizeText(description)
    .replace(/\((?!\d+ dawek\))[^()]*\)|^1 zestaw (?=\d)/g, '')
    .split(/[¦+]/)
    .map(part => part.trim())
    .filter(part => /^\d/.test(part))
  const medicineParts = parts.filter(part => !ACCESSORY_PATTERN.test(part))
  return medicineParts.length > 0 ? medicineParts : parts
}

/** Each way to state the contents: `2 amp. 5 ml` is 2 pieces, and 10 ml. */
function listAmounts(part: string): Amount[] {
  return Array.from(part.matchAll(TERM_PATTERN)).flatMap(([, digits = '', word = ''], index) => {
    const unit = UNIT_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0]
    const containerCount = index === 0 ? 1 : parseInt(part, 10)
    return unit ? { count: containerCount * Number(digits.replace(',', '.')), unit } : []
  })
}

function isCount({ unit }: Amount): boolean {
  return unit !== 'ml' && unit !== 'g'
}

function parseCountedPart(part: string, form: string): Amount | undefined {
  const amount = listAmounts(part).find(isCount)
  // The form decides the unit: descriptions also say "pieces", or "tablets" for capsules.
  return amount && { count: amount.count, unit: getDefaultUnit(form) }
}

function parseMeasuredPart(part: string, form: string): Amount | undefined {
  const containers: Amount = { count: parseInt(part, 10), unit: 'piece' }
  const group = getFormGroup(form)
  if (group === 'injection') return containers

  const amounts = listAmounts(part)
  const findAmount = (unit: Unit) => amounts.find(amount => amount.unit === unit)
  const doses = findAmount('dose')
  if (doses && (group === 'inhaler' || group === 'spray')) return doses
  if (amounts[0] && isCount(amounts[0])) return amounts[0]

  const isSingleDose = /jedno?dawk|nebuliz| 0,\d+ ml/.test(`${part} ${form}`)
  const content = findAmount('ml') ?? findAmount('g')
  const isCounted = isSingleDose || (!content && /^\d+ (poj|fiol)/.test(part))
  return isCounted && containers.count > 1 ? containers : content
}
