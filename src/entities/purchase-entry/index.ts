export * from './api/purchaseEntryRepository'
export * from './model/clearFulfilledEntries'
export * from './model/purchaseEntry'
export * from './model/purchaseEntryStore'
