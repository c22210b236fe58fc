import { isUsableItem, type CabinetItem } from '@/entities/cabinet-item'
import type { Transaction } from '@/shared/database'
import type { IsoDate } from '@/shared/lib/date'
import { deletePurchaseEntries, listPurchaseEntries } from '../api/purchaseEntryRepository'
import { isFulfilledBy } from './purchaseEntry'

/** Call it in the transaction that adds packs to `item`. Expired packs fulfil nothing. */
export async function clearFulfilledEntries(
  transaction: Transaction,
  item: CabinetItem,
  today: IsoDate,
): Promise<void> {
  if (!isUsableItem(item, today)) return
  const entries = await listPurchaseEntries(transaction)
  await deletePurchaseEntries(
    transaction,
    entries.filter(entry => isFulfilledBy(entry, item)),
  )
}
