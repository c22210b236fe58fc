export const PURCHASE_SCHEMA = [
  `CREATE TABLE purchaseEntries (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    medicineKey TEXT,
    dismissedShortageId TEXT,
    createdAt TEXT NOT NULL
  ) STRICT`,
]
