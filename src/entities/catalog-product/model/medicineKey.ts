import { compact, memoize, uniqBy } from 'es-toolkit'
import { normalizeText } from '@/shared/lib/text'
import { getFormGroup, isFormGroup } from './formGroup'
import { normalizeWords } from './medicineName'
import { normalizeStrength } from './strength'

interface MedicineIdentity {
  name: string
  strength: string | null
  form: string
  packDescription?: string | null
}

const SINGLE_DOSE_PATTERN = /^\d+ (amp|strzyk|sasz|minims)|jednodawk|saszet|nebuliz/
const CONCENTRATION_PATTERN = /\/[\d., ]*(m?l|g)\b|%/
const CONTENT_PATTERN = /\d[\d ]{0,8}([.,]\d+)? ?(ml|mg|mcg|g|j\.m)\b/
const DILUTION_PATTERN = /\b\d+ ?(ch|dh|m?k)$/

/** Importers word one form differently. Routes and kinds of release are never merged. */
const FORM_REPLACEMENTS: readonly [RegExp, string][] = [
  [/\b(tabletk|kapsulk|pastylk|globulk)a\b/, '$1i'],
  [/ (powlekan|drazowan)[ae]\b/, ' powlekane'],
  [/ dopochwowa\b/, ' dopochwowe'],
  [/ (tward[ae]|miekk(a|ie)|elastyczne|do stosowania|w saszetce)\b/g, ''],
  [/^plyn na skore/, 'roztwor na skore'],
  [
    /^((?:krople|aerozol) .*) roztwor$|^(czopki) doodbytnicze|^(system transdermalny) plaster/,
    '$1$2$3',
  ],
  [/ (i|lub|\/ do) infuzji/, ' / do infuzji'],
]

const normalizeForm = memoize((form: string) =>
  FORM_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    normalizeWords(form),
  ),
)

/** Equal for all packs that are stock of one medicine, whatever their size. */
export function getMedicineKey(medicine: MedicineIdentity): string {
  return [
    normalizeWords(medicine.name),
    normalizeStrength(medicine.strength ?? '').replace(/\|/g, '/'),
    normalizeForm(medicine.form),
    normalizeStrength(getDoseVariant(medicine)),
  ].join('|')
}

/** The normalized parts of `medicineKey`. `strength` and `doseVariant` may be empty. */
export const parseMedicineKey = memoize((medicineKey: string) => {
  const [name = '', strength = '', form = '', doseVariant = ''] = medicineKey.split('|')
  return { name, strength, form, doseVariant } as const
})

/** True for a key that was built from typed fields, whose form is only a group. */
export function isManualKey(medicineKey: string): boolean {
  return isFormGroup(parseMedicineKey(medicineKey).form)
}

/**
 * What sets the dose of a pack when the product's strength does not: the content of a single-dose
 * container of a solution (syringes of 7.5 mg and 30 mg are both `50 mg/ml`), or a homeopathic
 * dilution. Empty for other packs.
 */
export function getDoseVariant({ strength, form, packDescription }: MedicineIdentity): string {
  const [container = ''] = normalizeText(packDescription ?? '').split('¦')
  const dilution = DILUTION_PATTERN.exec(container)
  if (dilution) return dilution[0].toUpperCase()

  const strengthText = normalizeText(strength ?? '')
  const isInjection = getFormGroup(form) === 'injection'
  const isDoseSetByContent = CONCENTRATION_PATTERN.test(strengthText)
    ? isInjection || SINGLE_DOSE_PATTERN.test(`${container} ${form}`)
    : isInjection && !/\d/.test(strengthText) && / \d+ ml/.test(container)
  if (!isDoseSetByContent) return ''
  // `40 mg/0,4 ml` states the content too, and some pack descriptions omit or contradict it.
  const [, divisor = ''] = strengthText.split('/')
  const contents = [container, divisor.replace(/\(.*|^ ?1 ?ml/, '')].map(
    text => CONTENT_PATTERN.exec(text)?.[0],
  )
  return uniqBy(compact(contents), normalizeStrength).join('; ')
}

/** The dose variant of `medicineKey` in the register's notation, such as `0,15 ml`. May be empty. */
export function describeDoseVariant(medicineKey: string): string {
  return parseMedicineKey(medicineKey)
    .doseVariant.replace(/\./g, ',')
    .replace(/ch|dh|m?k|iu/g, unit => unit.toUpperCase())
    .replace(/ml|mg|IU/g, ' $&')
}
