import { SQL_LIST, upsertRows, type Table, type Transaction } from '@/shared/database'
import type { IsoDate } from '@/shared/lib/date'
import type { SqlExecutor, SqlValue } from '@/shared/ports'
import type { DoseQuery, DoseRecord } from '../model/doseRecord'

type DoseRecordRow = Omit<DoseRecord, 'deductions'> & { deductions: string }

const DOSE_RECORDS_TABLE: Table<DoseRecordRow> = {
  name: 'doseRecords',
  columns: [
    'id',
    'reminderId',
    'doseTimeId',
    'date',
    'time',
    'status',
    'takenAt',
    'timeZone',
    'itemId',
    'medicineKey',
    'medicineName',
    'personName',
    'doseText',
    'quantity',
    'unit',
    'deductions',
  ],
}

const QUERY_CONDITIONS: [keyof DoseQuery, string][] = [
  ['fromDate', 'date >= ?'],
  ['toDate', 'date <= ?'],
  ['reminderId', 'reminderId = ?'],
  ['medicineKey', 'medicineKey = ?'],
  ['personName', 'personName = ?'],
]

function buildCondition(query: Partial<DoseQuery>) {
  const terms = QUERY_CONDITIONS.filter(([field]) => query[field] !== undefined)
  return {
    condition: terms.map(([, sql]) => sql).join(' AND ') || 'TRUE',
    parameters: terms.map(([field]) => query[field]!),
  }
}

async function selectRecords(
  executor: SqlExecutor,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<DoseRecord[]> {
  const rows = await executor.execute<DoseRecordRow>(sql, parameters)
  return rows.map(row => ({ ...row, deductions: JSON.parse(row.deductions) }))
}

/** Ordered by date and time. */
export function listDoseRecords(
  executor: SqlExecutor,
  query: Partial<DoseQuery> = {},
): Promise<DoseRecord[]> {
  const { condition, parameters } = buildCondition(query)
  return selectRecords(
    executor,
    `SELECT * FROM doseRecords WHERE ${condition} ORDER BY date, time`,
    parameters,
  )
}

export function listDoseRecordsByIds(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<DoseRecord[]> {
  return selectRecords(executor, `SELECT * FROM doseRecords WHERE id IN ${SQL_LIST}`, [
    JSON.stringify(ids),
  ])
}

/** Returns up to `limit` taken doses of each medicine, the most recent first. */
export function listLastTakenRecords(
  executor: SqlExecutor,
  medicineKeys: readonly string[],
  limit: number,
): Promise<DoseRecord[]> {
  return selectRecords(
    executor,
    `SELECT record.* FROM json_each(?) AS medicine CROSS JOIN doseRecords AS record
     WHERE record.rowid IN (
       SELECT rowid FROM doseRecords WHERE medicineKey = medicine.value AND takenAt IS NOT NULL
       ORDER BY takenAt DESC LIMIT ?
     )
     ORDER BY record.takenAt DESC`,
    [JSON.stringify(medicineKeys), limit],
  )
}

/** Returns the latest record for each value of `column`, with one index seek per value. */
export function listLatestRecordsBy(
  executor: SqlExecutor,
  column: 'medicineKey' | 'personName',
): Promise<DoseRecord[]> {
  return selectRecords(
    executor,
    `WITH RECURSIVE distinctValues(value) AS (
       SELECT min(${column}) FROM doseRecords
       UNION ALL
       SELECT (SELECT min(${column}) FROM doseRecords WHERE ${column} > value)
       FROM distinctValues WHERE value IS NOT NULL
     )
     SELECT * FROM doseRecords WHERE rowid IN (
       SELECT (SELECT rowid FROM doseRecords WHERE ${column} = value ORDER BY date DESC LIMIT 1)
       FROM distinctValues
     )`,
  )
}

export async function findLatestRecordDate(
  executor: SqlExecutor,
  query: Partial<DoseQuery>,
): Promise<IsoDate | null> {
  const { condition, parameters } = buildCondition(query)
  const [row] = await executor.execute<{ date: IsoDate | null }>(
    `SELECT max(date) AS date FROM doseRecords WHERE ${condition}`,
    parameters,
  )
  return row!.date
}

export async function listRecordedReminderIds(
  executor: SqlExecutor,
  query: Partial<DoseQuery>,
): Promise<string[]> {
  const { condition, parameters } = buildCondition(query)
  const rows = await executor.execute<{ reminderId: string }>(
    `SELECT DISTINCT reminderId FROM doseRecords WHERE reminderId IS NOT NULL AND ${condition}`,
    parameters,
  )
  return rows.map(({ reminderId }) => reminderId)
}

/** Writes only the records; `recordDose` keeps the stock consistent with them. */
export async function upsertDoseRecords(
  transaction: Transaction,
  records: readonly DoseRecord[],
): Promise<void> {
  if (records.length === 0) return
  await upsertRows(
    transaction,
    DOSE_RECORDS_TABLE,
    records.map(record => ({ ...record, deductions: JSON.stringify(record.deductions) })),
  )
  transaction.markChanged('doseRecords')
}

export async function deleteDoseRecordsByIds(
  transaction: Transaction,
  ids: readonly string[],
): Promise<void> {
  await transaction.execute(`DELETE FROM doseRecords WHERE id IN ${SQL_LIST}`, [
    JSON.stringify(ids),
  ])
  transaction.markChanged('doseRecords')
}

export async function deleteDoseRecords(
  transaction: Transaction,
  query: Partial<DoseQuery>,
): Promise<void> {
  const { condition, parameters } = buildCondition(query)
  await transaction.execute(`DELETE FROM doseRecords WHERE ${condition}`, parameters)
  transaction.markChanged('doseRecords')
}

/** Includes the records of items that were removed. */
export async function moveDoseRecords(
  transaction: Transaction,
  previousKey: string,
  medicineKey: string,
): Promise<void> {
  await transaction.execute('UPDATE doseRecords SET medicineKey = ? WHERE medicineKey = ?', [
    medicineKey,
    previousKey,
  ])
  transaction.markChanged('doseRecords')
}
