import { compact } from 'es-toolkit'
import type { TFunction } from 'i18next'
import { describeDoseVariant, getFormLabel } from '@/entities/catalog-product'
import type { Formatter } from '@/shared/i18n'
import { getAmountLeft } from './amount'
import type { CabinetItem } from './cabinetItem'
import { getItemTitle } from './itemTitle'

/** Identifies a box: `Metex 50 mg/ml, 0,15 ml, roztwór do wstrzykiwań`. */
export function describeMedicine(
  medicine: Pick<CabinetItem, 'name' | 'strength' | 'form' | 'medicineKey'>,
  t: TFunction,
): string {
  return compact([
    getItemTitle(medicine),
    describeDoseVariant(medicine.medicineKey),
    medicine.form !== 'other' && getFormLabel(medicine.form, t).toLowerCase(),
  ]).join(', ')
}

/** `500 mg · Tabletki powlekane`. */
export function describeStrengthAndForm(
  { strength, form }: Pick<CabinetItem, 'strength' | 'form'>,
  t: TFunction,
): string {
  return compact([strength, getFormLabel(form, t)]).join(' · ')
}

/** `38 tablets`. Null when only packs are counted. */
export function describeAmountLeft(
  item: CabinetItem,
  { formatQuantity }: Formatter,
): string | null {
  const amount = getAmountLeft(item)
  return amount === null || item.unit === null ? null : formatQuantity(amount, item.unit)
}
