export const CABINET_SCHEMA = [
  // catalogProductId has no foreign key: a restored item can name a product that is not cached.
  `CREATE TABLE cabinetItems (
    id TEXT PRIMARY KEY,
    catalogProductId TEXT,
    gtin TEXT,
    name TEXT NOT NULL,
    strength TEXT,
    form TEXT NOT NULL,
    manufacturer TEXT,
    activeSubstances TEXT NOT NULL,
    medicineKey TEXT NOT NULL,
    expiryDate TEXT NOT NULL,
    packCount INTEGER NOT NULL CHECK (packCount BETWEEN 0 AND 99),
    batch TEXT,
    dosageNote TEXT,
    photoPath TEXT,
    unit TEXT,
    unitsPerPack INTEGER CHECK (unitsPerPack > 0),
    usedUnitCount INTEGER NOT NULL CHECK (usedUnitCount >= 0),
    countedAt TEXT NOT NULL,
    countVersion INTEGER NOT NULL,
    openedDate TEXT,
    daysAfterOpening INTEGER,
    effectiveExpiryDate TEXT AS (
      min(expiryDate, coalesce(date(openedDate, daysAfterOpening || ' days'), expiryDate))
    ) STORED,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX cabinetItemsByMedicineKey ON cabinetItems (medicineKey)',
  'CREATE INDEX cabinetItemsByGtin ON cabinetItems (gtin)',
  'CREATE INDEX cabinetItemsByExpiry ON cabinetItems (effectiveExpiryDate, name) WHERE packCount > 0',
]
