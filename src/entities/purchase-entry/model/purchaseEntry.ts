import * as v from 'valibot'
import type { CabinetItem } from '@/entities/cabinet-item'
import { compareMedicineKeys, compareSubstances, isSameBaseName } from '@/entities/catalog-product'
import type { IsoDateTime } from '@/shared/lib/date'
import { IdSchema, IsoDateTimeSchema, RequiredTextSchema } from '@/shared/lib/schemas'

export const MAX_PURCHASE_NAME_LENGTH = 200

/** Each message is a translation key. */
export const PurchaseNameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('stock.validation.nameRequired'),
  v.maxLength(MAX_PURCHASE_NAME_LENGTH, 'stock.validation.nameLength'),
)

/** A line that the user added to the buy list, or the dismissal of a derived line. */
export interface PurchaseEntry {
  id: string
  name: string
  /** Null for a typed line. */
  medicineKey: string | null
  /** The `Shortage.id` that this entry hides. Null for an added line. */
  dismissedShortageId: string | null
  createdAt: IsoDateTime
}

export const PurchaseEntrySchema: v.GenericSchema<unknown, PurchaseEntry> = v.object({
  id: IdSchema,
  name: PurchaseNameSchema,
  medicineKey: v.nullable(RequiredTextSchema),
  dismissedShortageId: v.nullable(RequiredTextSchema),
  createdAt: IsoDateTimeSchema,
})

/** A typed line must give the item's name or its substances, and no number that it lacks. */
export function isFulfilledBy(
  { name, medicineKey }: Pick<PurchaseEntry, 'name' | 'medicineKey'>,
  item: CabinetItem,
): boolean {
  if (medicineKey) return compareMedicineKeys(medicineKey, item.medicineKey) !== 'different'
  const itemNumbers = listNumbers(`${item.name} ${item.strength ?? ''}`)
  return (
    (isSameBaseName(name, item.name) ||
      compareSubstances(name.split('+'), item.activeSubstances) === 'same') &&
    listNumbers(name).every(number => itemNumbers.includes(number))
  )
}

function listNumbers(text: string): string[] {
  return text.replace(/,/g, '.').match(/\d+(\.\d+)?/g) ?? []
}
