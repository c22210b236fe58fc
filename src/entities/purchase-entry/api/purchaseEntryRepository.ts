import { SQL_LIST, insertRows, type Table, type Transaction } from '@/shared/database'
import type { SqlExecutor } from '@/shared/ports'
import type { PurchaseEntry } from '../model/purchaseEntry'

const PURCHASE_ENTRIES_TABLE: Table<PurchaseEntry> = {
  name: 'purchaseEntries',
  columns: ['id', 'name', 'medicineKey', 'dismissedShortageId', 'createdAt'],
}

/** Newest first. */
export function listPurchaseEntries(executor: SqlExecutor): Promise<PurchaseEntry[]> {
  return executor.execute<PurchaseEntry>(
    'SELECT * FROM purchaseEntries ORDER BY createdAt DESC, name, id',
  )
}

export async function insertPurchaseEntries(
  transaction: Transaction,
  entries: readonly PurchaseEntry[],
): Promise<void> {
  await insertRows(transaction, PURCHASE_ENTRIES_TABLE, entries)
  transaction.markChanged('purchaseEntries')
}

export async function deletePurchaseEntries(
  transaction: Transaction,
  entries: readonly Pick<PurchaseEntry, 'id'>[],
): Promise<void> {
  if (entries.length === 0) return
  await transaction.execute(`DELETE FROM purchaseEntries WHERE id IN ${SQL_LIST}`, [
    JSON.stringify(entries.map(entry => entry.id)),
  ])
  transaction.markChanged('purchaseEntries')
}

/** `newKeys` maps a medicine key to the one that replaces it. */
export async function movePurchaseEntries(
  transaction: Transaction,
  newKeys: ReadonlyMap<string | null, string>,
): Promise<void> {
  const movedEntries = (await listPurchaseEntries(transaction)).flatMap(entry => {
    const medicineKey = newKeys.get(entry.medicineKey)
    return medicineKey && medicineKey !== entry.medicineKey ? { ...entry, medicineKey } : []
  })
  await deletePurchaseEntries(transaction, movedEntries)
  await insertPurchaseEntries(transaction, movedEntries)
}

/** Call it after deleting items: a dismissal holds the name of its medicine. */
export async function deleteOrphanDismissals(transaction: Transaction): Promise<void> {
  await transaction.execute(
    `DELETE FROM purchaseEntries WHERE dismissedShortageId IS NOT NULL
     AND medicineKey NOT IN (SELECT medicineKey FROM cabinetItems)`,
  )
  transaction.markChanged('purchaseEntries')
}
