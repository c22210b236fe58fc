import { memoize } from 'es-toolkit'
import type { TFunction } from 'i18next'
import type { Unit } from '@/shared/lib/quantity'
import { normalizeText } from '@/shared/lib/text'

const FORM_GROUP_PROPERTIES = {
  tablet: { icon: 'pill', unit: 'tablet' },
  capsule: { icon: 'pill-multiple', unit: 'capsule' },
  liquid: { icon: 'bottle-tonic-plus-outline', unit: 'ml' },
  drops: { icon: 'eyedropper', unit: 'ml' },
  spray: { icon: 'spray', unit: 'dose' },
  inhaler: { icon: 'lungs', unit: 'dose' },
  topical: { icon: 'lotion-outline', unit: 'g' },
  injection: { icon: 'needle', unit: 'piece' },
  powder: { icon: 'grain', unit: 'sachet' },
  suppository: { icon: 'bullet', unit: 'suppository' },
  patch: { icon: 'bandage', unit: 'patch' },
  other: { icon: 'medical-bag', unit: 'piece' },
} as const satisfies Record<string, { icon: string; unit: Unit }>

export type FormGroup = keyof typeof FORM_GROUP_PROPERTIES

export const FORM_GROUPS = Object.keys(FORM_GROUP_PROPERTIES) as readonly FormGroup[]

/** The first match applies, so the route of administration precedes the physical form. */
const FORM_PATTERNS: readonly [FormGroup, RegExp][] = [
  ['other', /^gaz|radio|implant|dializ|hemofiltr|do tkanek|pecherz|prob |^zel.*dojelit/],
  ['injection', /wstrzyk|infuzj|strzykaw|dozyln|parenteraln/],
  ['inhaler', /inhalac(?!ji parowej)|nebuliz|wziewn/],
  ['drops', /^krople|kropli do oczu/],
  ['tablet', /^(tablet|drazet|pastyl|lamelk|liofilizat)/],
  ['capsule', /^kapsul/],
  ['suppository', /^(czop|globul)/],
  ['patch', /plaster|transdermaln/],
  ['spray', /aerozol/],
  ['topical', /^(masc|krem|zel|pasta(?! doustna)|pian|szampon|lakier|puder|sztyft)|zelu$/],
  ['topical', /^(?!.*doustn).*(na skore|do kapieli)/],
  ['powder', /^(proszek|granul|ziol)/],
  ['liquid', /^(syrop|roztwor|zawiesina|plyn|emulsja|koncentrat|mikrowlewka)/],
]

export function isFormGroup(form: string): form is FormGroup {
  return FORM_GROUPS.includes(form as FormGroup)
}

/** `form` is the register's text, or the id of a group. */
export const getFormGroup: (form: string) => FormGroup = memoize((form: string) => {
  if (isFormGroup(form)) return form
  const text = normalizeText(form)
  return FORM_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other'
})

export function getFormIcon(form: string) {
  return FORM_GROUP_PROPERTIES[getFormGroup(form)].icon
}

/** The unit in which the contents of a pack are usually counted. */
export function getDefaultUnit(form: string): Unit {
  return FORM_GROUP_PROPERTIES[getFormGroup(form)].unit
}

/** Translates the id of a group, and returns the register's text unchanged. */
export function getFormLabel(form: string, t: TFunction): string {
  return isFormGroup(form) ? t(`stock.formGroups.${form}`) : form
}

export function getFormOption(group: FormGroup, t: TFunction) {
  return { value: group, label: getFormLabel(group, t), icon: getFormIcon(group) }
}
