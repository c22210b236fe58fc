import { listCabinetItemsByMedicineKeys, upsertCabinetItems } from '@/entities/cabinet-item'
import { isMoreSpecificKey } from '@/entities/catalog-product'
import { moveDoseRecords } from '@/entities/dose-record'
import type { Transaction } from '@/shared/database'
import { movePurchaseEntries } from '../api/purchaseEntryRepository'

/**
 * Gives the items, dose records and purchase entries of two keys the more specific one, and returns
 * it. A later pack of another strength is then known to differ.
 */
export async function mergeMedicineKeys(
  transaction: Transaction,
  stockKey: string,
  refillKey: string,
): Promise<string> {
  if (stockKey === refillKey) return stockKey
  const [previousKey, medicineKey] = isMoreSpecificKey(refillKey, stockKey)
    ? [stockKey, refillKey]
    : [refillKey, stockKey]
  const items = await listCabinetItemsByMedicineKeys(transaction, [previousKey])
  await upsertCabinetItems(
    transaction,
    items.map(item => ({ ...item, medicineKey })),
  )
  await moveDoseRecords(transaction, previousKey, medicineKey)
  await movePurchaseEntries(transaction, new Map([[previousKey, medicineKey]]))
  return medicineKey
}
