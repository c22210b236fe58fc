// These tables describe this phone's notifications and calendar, so no backup holds them.
export const DEVICE_SCHEMA = [
  `CREATE TABLE alertLog (
    key TEXT PRIMARY KEY,
    status TEXT NOT NULL CHECK (status IN ('scheduled', 'failed', 'delivered')),
    timestamp INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
  // No foreign key: an event must stay removable after its reminder is deleted.
  `CREATE TABLE calendarEventLinks (
    marker TEXT PRIMARY KEY,
    eventId TEXT,
    calendarId TEXT NOT NULL,
    firstStart TEXT NOT NULL,
    lastStart TEXT,
    timeZone TEXT NOT NULL,
    doseTimeId TEXT,
    contentHash TEXT,
    CHECK ((doseTimeId IS NULL) = (contentHash IS NULL))
  ) STRICT`,
]
