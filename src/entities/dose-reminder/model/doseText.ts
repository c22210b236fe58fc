import { isEqual, partition } from 'es-toolkit'
import type { Formatter } from '@/shared/i18n'
import { parseQuantity, type Hundredths, type Unit } from '@/shared/lib/quantity'
import { listTextAmounts } from './doseTextAmounts'
import type { Dose } from './occurrence'

// A dose has free text and an optional quantity, and only the quantity changes the stock. The two
// cannot contradict each other: the quantity replaces the one amount in the text or precedes a
// text without any, and `isDoseTextConsistent` refuses every other difference.

/** Units of which a dose is a small count. A `piece` can be a pen that holds many doses. */
export const COUNTED_UNITS: readonly Unit[] = [
  'tablet',
  'capsule',
  'sachet',
  'suppository',
  'patch',
  'dose',
]

/** `ownAmounts` can count `unit`; `otherAmounts` state the dose in another measure. */
function classifyAmounts(doseText: string, unit: Unit) {
  const amounts = listTextAmounts(doseText)
  const [ownAmounts, otherAmounts] = partition(
    amounts,
    amount => amount.unit === unit || amount.unit === null,
  )
  const isOnlyAmount = amounts.length === 1 && amounts[0]!.unit === unit
  const isBareNumber = parseQuantity(doseText) !== null
  return { ownAmounts, otherAmounts, isBareNumber, isReplaceable: isOnlyAmount || isBareNumber }
}

/** The dose as the user reads it: `½ tablet, with food`. */
export function describeDose(
  { doseText, quantity, unit }: Dose,
  { formatQuantity }: Pick<Formatter, 'formatQuantity'>,
): string {
  if (quantity === null || unit === null) return doseText
  const amountText = formatQuantity(quantity, unit)
  const { ownAmounts, isBareNumber, isReplaceable } = classifyAmounts(doseText, unit)
  const [amount] = ownAmounts
  if (isBareNumber || doseText === '') return amountText
  if (!amount) return `${amountText}, ${doseText}`
  if (ownAmounts.every(ownAmount => ownAmount.quantity === quantity)) return doseText
  if (!isReplaceable) return amountText
  return doseText.slice(0, amount.startIndex) + amountText + doseText.slice(amount.endIndex)
}

/** False when `doseText` states amounts that would be wrong beside one of `quantities`. */
export function isDoseTextConsistent(
  doseText: string,
  quantities: readonly Hundredths[],
  unit: Unit,
): boolean {
  const { ownAmounts, otherAmounts, isReplaceable } = classifyAmounts(doseText, unit)
  const hasAmount = ownAmounts.length + otherAmounts.length > 0
  if (quantities.length === 0 || !hasAmount || isReplaceable) return true
  return new Set([...quantities, ...ownAmounts.map(amount => amount.quantity)]).size === 1
}

/**
 * Reads the amount of one dose from `doseText`, preferably in `packUnit`. Returns `none` for a text
 * without an amount ("with food") and `unclear` for a range, a strength or several amounts.
 */
export function parseDoseAmount(
  doseText: string,
  packUnit: Unit,
): { quantity: Hundredths; unit: Unit } | 'none' | 'unclear' {
  const bareQuantity = parseQuantity(doseText)
  if (bareQuantity && COUNTED_UNITS.includes(packUnit)) {
    return { quantity: bareQuantity, unit: packUnit }
  }

  const amounts = listTextAmounts(doseText)
  if (amounts.length === 0) return 'none'
  const { quantity, unit } = amounts.find(amount => amount.unit === packUnit) ?? amounts[0]!
  if (!quantity || unit === null || unit === 'other') return 'unclear'
  return isDoseTextConsistent(doseText, [quantity], unit) ? { quantity, unit } : 'unclear'
}

export function hasSameAmounts(doseText: string, otherDoseText: string): boolean {
  const listAmounts = (text: string) =>
    listTextAmounts(text).map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex))
  return isEqual(listAmounts(doseText), listAmounts(otherDoseText))
}
