import { getFormGroup, isFormGroup } from './formGroup'
import { isManualKey, parseMedicineKey } from './medicineKey'
import { normalizeStrength } from './strength'
import { listSubstanceKeys } from './substanceKey'

interface Medicine {
  medicineKey: string
  activeSubstances: readonly string[]
}

/** Routes and kinds of release that set two forms of one group apart: eye drops from oral drops. */
const FORM_TRAIT_PATTERNS = [
  /oczu/,
  /uszu/,
  /nosa/,
  /dopochw|globul/,
  /doodbyt|czop/,
  /przedluz|zmodyfik/,
  /^(aerozol|zel|roztwor|plyn).*(ustnej|dziasl)/,
]

/** The name in a key has a space for a decimal separator: `bisocard 2 5 mg`. */
const NAME_STRENGTH_PATTERN = /^\D+ (\d+(?: \d\d?)?) ?(?:mg|mcg)?$/

/** True when either key is manual, and nothing but the name is known to differ. */
export function areKeysCompatible(medicineKey: string, otherMedicineKey: string): boolean {
  const first = parseMedicineKey(medicineKey)
  const second = parseMedicineKey(otherMedicineKey)
  return (
    (isManualKey(medicineKey) || isManualKey(otherMedicineKey)) &&
    !hasDifferentGroup(first.form, second.form) &&
    !isKnownToDiffer(first.strength, second.strength) &&
    !isKnownToDiffer(first.doseVariant, second.doseVariant) &&
    !isKnownToDiffer(getSingleStrength(medicineKey), getSingleStrength(otherMedicineKey))
  )
}

/**
 * Extends key equality to a manual item, whose form is only a group. `possible` means that nothing
 * differs, but the strength or the form of one side is unknown.
 */
export function compareMedicineKeys(
  medicineKey: string,
  otherMedicineKey: string,
): 'same' | 'possible' | 'different' {
  if (medicineKey === otherMedicineKey) return 'same'
  const first = parseMedicineKey(medicineKey)
  const second = parseMedicineKey(otherMedicineKey)
  if (first.name !== second.name || !areKeysCompatible(medicineKey, otherMedicineKey)) {
    return 'different'
  }
  return first.strength === second.strength &&
    first.doseVariant === second.doseVariant &&
    getFormGroup(first.form) === getFormGroup(second.form)
    ? 'same'
    : 'possible'
}

/** A catalog key is the most specific, then a manual one with a strength, then one with a form. */
export function isMoreSpecificKey(medicineKey: string, otherMedicineKey: string): boolean {
  function getRank(key: string) {
    if (!isManualKey(key)) return 4
    const { strength, form } = parseMedicineKey(key)
    return (strength || getSingleStrength(key) ? 2 : 0) + (form === 'other' ? 0 : 1)
  }
  return getRank(medicineKey) > getRank(otherMedicineKey)
}

/** False for forms that differ only in detail, such as plain and film-coated tablets. */
export function hasDifferentForm(medicine: Medicine, otherMedicine: Medicine): boolean {
  const { form } = parseMedicineKey(medicine.medicineKey)
  const { form: otherForm } = parseMedicineKey(otherMedicine.medicineKey)
  if (hasDifferentGroup(form, otherForm)) return true
  if (isFormGroup(form) || isFormGroup(otherForm)) return false
  return FORM_TRAIT_PATTERNS.some(pattern => pattern.test(form) !== pattern.test(otherForm))
}

/** For two medicines with the same substances. False when either strength is unknown. */
export function hasDifferentStrength(medicine: Medicine, otherMedicine: Medicine): boolean {
  const first = parseMedicineKey(medicine.medicineKey)
  const second = parseMedicineKey(otherMedicine.medicineKey)
  const strength = reorderAmounts(first.strength, medicine, otherMedicine)
  return (
    isKnownToDiffer(strength, second.strength) ||
    isKnownToDiffer(first.doseVariant, second.doseVariant)
  )
}

/** Brands list the substances of a combination, and so their amounts, in different orders. */
function reorderAmounts(strength: string, source: Medicine, target: Medicine): string {
  const amounts = strength.split('+')
  const sourceKeys = listSubstanceKeys(source.activeSubstances)
  const targetKeys = listSubstanceKeys(target.activeSubstances)
  const hasAmountPerSubstance = [sourceKeys, targetKeys].every(
    keys => keys.length === amounts.length,
  )
  if (!hasAmountPerSubstance || strength.includes('/')) return strength
  return targetKeys
    .map((key, index) => amounts[sourceKeys.indexOf(key)] ?? amounts[index])
    .join('+')
}

/** A manual item whose form was left blank has the group `other`. */
function hasDifferentGroup(form: string, otherForm: string): boolean {
  return form !== 'other' && otherForm !== 'other' && getFormGroup(form) !== getFormGroup(otherForm)
}

/** Includes a strength that was typed in the name. Empty for a concentration or a combination. */
function getSingleStrength(medicineKey: string): string {
  const { name, strength } = parseMedicineKey(medicineKey)
  if (strength) return /^[\d.]+(mg|iu)?$/.test(strength) ? strength : ''
  return NAME_STRENGTH_PATTERN.exec(name)?.[1]!.replace(' ', '.') ?? ''
}

function isKnownToDiffer(value: string, otherValue: string): boolean {
  return (
    value !== '' &&
    otherValue !== '' &&
    value !== otherValue &&
    !canAbbreviate(value, otherValue) &&
    !canAbbreviate(otherValue, value)
  )
}

/** True when `typedValue` is `strength` without its unit: `500` for 500 mg, 500 mcg or 500 IU. */
function canAbbreviate(typedValue: string, strength: string): boolean {
  return (
    /^[\d.]+$/.test(typedValue) &&
    ['mg', 'mcg', 'g', 'iu'].some(unit => normalizeStrength(typedValue + unit) === strength)
  )
}
