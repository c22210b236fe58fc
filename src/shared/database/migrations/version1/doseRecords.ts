// These tables have no foreign keys: the history outlives its item and its reminder.
export const DOSE_RECORD_SCHEMA = [
  `CREATE TABLE doseRecords (
    id TEXT PRIMARY KEY,
    reminderId TEXT,
    doseTimeId TEXT,
    date TEXT NOT NULL,
    time TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('taken', 'skipped')),
    takenAt TEXT,
    timeZone TEXT NOT NULL,
    itemId TEXT NOT NULL,
    medicineKey TEXT NOT NULL,
    medicineName TEXT NOT NULL,
    personName TEXT,
    doseText TEXT NOT NULL,
    quantity INTEGER,
    unit TEXT,
    deductions TEXT NOT NULL,
    UNIQUE (reminderId, date, doseTimeId),
    CHECK ((reminderId IS NULL) = (doseTimeId IS NULL)),
    CHECK ((status = 'taken') = (takenAt IS NOT NULL))
  ) STRICT`,
  'CREATE INDEX doseRecordsByDate ON doseRecords (date)',
  'CREATE INDEX doseRecordsByMedicine ON doseRecords (medicineKey, date)',
  'CREATE INDEX doseRecordsByPerson ON doseRecords (personName, date)',
  'CREATE INDEX doseRecordsByTakenAt ON doseRecords (medicineKey, takenAt)',
  // Correcting the name of an item changes its key, which must not hide when it was last taken.
  `CREATE TRIGGER updateDoseRecordMedicineKeys AFTER UPDATE OF medicineKey ON cabinetItems
   WHEN new.medicineKey <> old.medicineKey
   BEGIN
     UPDATE doseRecords SET medicineKey = new.medicineKey
     WHERE medicineKey = old.medicineKey AND itemId = new.id;
   END`,
  `CREATE TABLE doseSnoozes (
    reminderId TEXT NOT NULL,
    doseTimeId TEXT NOT NULL,
    date TEXT NOT NULL,
    fireAt TEXT NOT NULL,
    PRIMARY KEY (reminderId, doseTimeId, date)
  ) STRICT`,
  `CREATE TABLE historyCutoffs (
    reminderId TEXT PRIMARY KEY,
    date TEXT NOT NULL
  ) STRICT`,
]
