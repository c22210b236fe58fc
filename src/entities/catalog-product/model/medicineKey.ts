import { normalizeText } from '@/shared/lib/text'
import { getFormGroup } from './formGroup'
import { normalizeStrength } from './strength'

interface MedicineIdentity {
  name: string
  strength: string | null
  form: string
  packDescription?: string | null
}

const SINGLE_DOSE_CONTAINER_PATTERN = /amp|strzyk|sasz|jednodawk|wlew|minims/
const CONTENT_PATTERN = /\d[\d ]{0,8}([.,]\d+)? ?(ml|mg|mcg|g|j\.m)\b/
const DILUTION_PATTERN = /\b\d+ ?(ch|dh|m?k)$/

/** Equal for all packs that are stock of one medicine, whatever their size. */
export function getMedicineKey(medicine: MedicineIdentity): string {
  return [
    normalizeWords(medicine.name),
    normalizeStrength(medicine.strength ?? '').replace(/\|/g, '/'),
    normalizeWords(medicine.form),
    normalizeStrength(getDoseVariant(medicine)),
  ].join('|')
}

/**
 * What sets the dose of a pack when the product's strength does not: the content of a single-dose
 * container of a solution (syringes of 7.5 mg and 30 mg are both `50 mg/ml`), or a homeopathic
 * dilution. Empty for other packs.
 */
export function getDoseVariant({ strength, form, packDescription }: MedicineIdentity): string {
  const [container = ''] = normalizeText(packDescription ?? '').split('¦')
  const strengthText = normalizeText(strength ?? '')
  const isSingleDose =
    getFormGroup(form) === 'injection' ||
    SINGLE_DOSE_CONTAINER_PATTERN.test(container) ||
    /jednodawk|saszet|nebuliz/.test(form)
  if (!isSingleDose || !/\/[\d., ]*(ml|g)\b|%/.test(strengthText)) {
    return DILUTION_PATTERN.exec(container)?.[0] ?? ''
  }
  const [, divisor = ''] = strengthText.split('/')
  return (CONTENT_PATTERN.exec(container) ?? CONTENT_PATTERN.exec(divisor))?.[0] ?? ''
}

function normalizeWords(text: string): string {
  return normalizeText(text.replace(/[-,.;|®™]/g, ' '))
}
