import { uniqBy } from 'es-toolkit'
import {
  areKeysCompatible,
  isManualKey,
  isSameBaseName,
  isSimilarName,
  parseMedicineKey,
} from '@/entities/catalog-product'
import type { Cabinet } from './cabinetStore'
import type { CabinetItem } from './cabinetItem'

/** An item that is about to be added or updated. */
export type RefillFields = Pick<CabinetItem, 'name' | 'medicineKey'> &
  Partial<Pick<CabinetItem, 'id' | 'gtin'>>

/**
 * Finds the medicines that `refill` may be more stock of although its key differs, because one side
 * was entered manually. `previousKey` is the key of the fields that the form opened with. A key that
 * is in the cabinet already has no matches: it was compared when it was saved.
 */
export function findRefillMatches(
  { items, itemsByMedicineKey }: Cabinet,
  refill: RefillFields,
  previousKey?: string,
): { matches: CabinetItem[]; isCertain: boolean } {
  const { medicineKey } = refill
  const hasSameGtin = (item: CabinetItem) => item.gtin !== null && item.gtin === refill.gtin
  const isMatch = (item: CabinetItem) =>
    item.id !== refill.id &&
    areKeysCompatible(item.medicineKey, medicineKey) &&
    (item.medicineKey === previousKey || hasSameGtin(item) || hasMatchingName(item, refill))
  // Typed fields prove nothing: plain and prolonged-release tablets can share a name and strength.
  // The register gives a few GTINs to two medicines, so the name must agree as well.
  const isCertainMatch = (item: CabinetItem) => hasSameGtin(item) && hasMatchingName(item, refill)

  const matchingItems = itemsByMedicineKey.has(medicineKey) ? [] : items.filter(isMatch)
  const matches = uniqBy(matchingItems, item => item.medicineKey)
  return { matches, isCertain: matches.length === 1 && matchingItems.some(isCertainMatch) }
}

function hasMatchingName(item: RefillFields, refill: RefillFields): boolean {
  // People shorten a catalog name, but two typed names differ on purpose.
  const compareNames = [item, refill].every(({ medicineKey }) => isManualKey(medicineKey))
    ? isSameBaseName
    : isSimilarName
  return (
    isSameBaseName(item.name, refill.name) ||
    compareNames(parseMedicineKey(item.medicineKey).name, refill.name)
  )
}
