import type { TableStoreDefinition } from '@/shared/store'
import { listPurchaseEntries } from '../api/purchaseEntryRepository'
import type { PurchaseEntry } from './purchaseEntry'

export const purchaseEntryStore: TableStoreDefinition<readonly PurchaseEntry[]> = {
  initialState: [],
  topics: ['purchaseEntries'],
  load: listPurchaseEntries,
}
