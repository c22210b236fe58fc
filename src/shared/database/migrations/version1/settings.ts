export const SETTINGS_SCHEMA = [
  // Without a row here, the defaults apply to both tables.
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    notifyTime TEXT NOT NULL,
    calendarId TEXT,
    lastCatalogRefresh TEXT
  ) STRICT`,
  `CREATE TABLE expiryRules (
    id TEXT PRIMARY KEY,
    daysBefore INTEGER NOT NULL UNIQUE CHECK (daysBefore BETWEEN 0 AND 365),
    enabled INTEGER NOT NULL
  ) STRICT`,
  // Has a row from the commit that deletes all data until the files and notifications are gone too.
  'CREATE TABLE pendingWipe (id INTEGER PRIMARY KEY CHECK (id = 1)) STRICT',
]
