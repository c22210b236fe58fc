import { compact } from 'es-toolkit'
import type { TFunction } from 'i18next'
import { getItemTitle, type ProductFields } from '@/entities/cabinet-item'
import { describeDoseVariant, getFormLabel } from '@/entities/catalog-product'
import { MAX_PURCHASE_NAME_LENGTH, type BuyLine } from '@/entities/purchase-entry'

/** Identifies the box to buy: `Metex 50 mg/ml, 0,15 ml, roztwór do wstrzykiwań`. */
export function describeMedicine(medicine: ProductFields, t: TFunction): string {
  return compact([
    getItemTitle(medicine),
    describeDoseVariant(medicine.medicineKey),
    medicine.form !== 'other' && getFormLabel(medicine.form, t).toLowerCase(),
  ])
    .join(', ')
    .slice(0, MAX_PURCHASE_NAME_LENGTH)
}

export function getLineName(line: BuyLine, t: TFunction): string {
  return line.entry ? line.entry.name : describeMedicine(line.shortage.item, t)
}

/** Holds the names only: the recipient learns nothing about people or doses. */
export function formatBuyList(lines: readonly BuyLine[], t: TFunction): string {
  return [`${t('stock.buyList.title')}:`, ...lines.map(line => `- ${getLineName(line, t)}`)].join(
    '\n',
  )
}
