export const REMINDER_SCHEMA = [
  // revisions is a JSON array: it is always read and written whole.
  `CREATE TABLE doseReminders (
    id TEXT PRIMARY KEY,
    itemId TEXT NOT NULL REFERENCES cabinetItems (id) ON DELETE CASCADE,
    previousReminderId TEXT
      REFERENCES doseReminders (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    useCalendar INTEGER NOT NULL,
    revisions TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX doseRemindersByItem ON doseReminders (itemId)',
  'CREATE INDEX doseRemindersByPreviousReminder ON doseReminders (previousReminderId)',
  // Allows a correction to be undone when the clock turns out to have been behind.
  `CREATE TABLE revisionSnapshots (
    reminderId TEXT NOT NULL REFERENCES doseReminders (id) ON DELETE CASCADE,
    originalRevisions TEXT NOT NULL,
    redatedRevisions TEXT NOT NULL,
    changeDate TEXT NOT NULL,
    expiryTimestamp INTEGER NOT NULL
  ) STRICT`,
]
