// An import exchanges the names of the catalog and staging tables, so they must stay identical.
// Their indexes are constraints, which SQLite renames together with the table.
const PRODUCT_TABLE_DEFINITION = `(
    id TEXT PRIMARY KEY,
    searchText TEXT NOT NULL,
    foldedText TEXT NOT NULL,
    searchName TEXT NOT NULL,
    name TEXT NOT NULL,
    commonName TEXT NOT NULL,
    strength TEXT NOT NULL,
    form TEXT NOT NULL,
    holder TEXT NOT NULL,
    activeSubstances TEXT NOT NULL,
    atcCode TEXT,
    procedureType TEXT NOT NULL,
    leafletKind TEXT,
    hasCharacteristics INTEGER NOT NULL,
    hasDetails INTEGER NOT NULL,
    fetchedAt TEXT NOT NULL,
    packs TEXT NOT NULL,
    UNIQUE (id, searchText, foldedText)
  ) STRICT`

const GTIN_TABLE_DEFINITION = `(
    gtin TEXT NOT NULL,
    productId TEXT NOT NULL,
    isVerified INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (gtin, productId)
  ) STRICT, WITHOUT ROWID`

export const CATALOG_SCHEMA = [
  `CREATE TABLE catalogProducts ${PRODUCT_TABLE_DEFINITION}`,
  `CREATE TABLE catalogGtins ${GTIN_TABLE_DEFINITION}`,
  `CREATE TABLE stagingProducts ${PRODUCT_TABLE_DEFINITION}`,
  `CREATE TABLE stagingGtins ${GTIN_TABLE_DEFINITION}`,
  `CREATE TABLE productVersions (
    id TEXT NOT NULL,
    holder TEXT NOT NULL,
    activeSubstances TEXT NOT NULL,
    PRIMARY KEY (id, holder, activeSubstances)
  ) STRICT`,
  // Has a row once a report has been imported.
  `CREATE TABLE offlineCatalog (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    reportDate TEXT NOT NULL,
    productCount INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE refusedReports (
    reportDate TEXT PRIMARY KEY,
    productCount INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE leafletFiles (
    productId TEXT NOT NULL,
    kind TEXT NOT NULL,
    localPath TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    downloadedAt TEXT NOT NULL,
    isOutdated INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (productId, kind)
  ) STRICT`,
]
