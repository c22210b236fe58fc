import { chunk } from 'es-toolkit'
import type { SqlExecutor, SqlValue } from '@/shared/ports'

/** Keeps statements small; SQLite's own limit is 32,766. */
const MAX_PARAMETER_COUNT = 4000

export interface Table<Row> {
  name: string
  /** Column names equal the property names of `Row`. */
  columns: readonly (keyof Row & string)[]
}

type SqlRow<Row> = { [Column in keyof Row]: SqlValue }

/** Right-hand side of `IN` for a list of any length, bound as one `JSON.stringify` parameter. */
export const SQL_LIST = '(SELECT value FROM json_each(?))'

export async function insertRows<Row extends SqlRow<Row>>(
  executor: SqlExecutor,
  { name, columns }: Table<Row>,
  rows: readonly Row[],
  conflictClause = '',
): Promise<void> {
  const rowPlaceholders = `(${columns.map(() => '?').join(',')})`
  for (const batch of chunk(rows, Math.floor(MAX_PARAMETER_COUNT / columns.length))) {
    await executor.execute(
      `INSERT INTO ${name} (${columns.join(',')})
       VALUES ${batch.map(() => rowPlaceholders).join(',')} ${conflictClause}`,
      batch.flatMap(row => columns.map(column => row[column])),
    )
  }
}

/** Updates a conflicting row in place; `INSERT OR REPLACE` would cascade-delete its children. */
export function upsertRows<Row extends SqlRow<Row>>(
  executor: SqlExecutor,
  table: Table<Row>,
  rows: readonly Row[],
): Promise<void> {
  const assignments = table.columns.map(column => `${column} = excluded.${column}`).join(',')
  return insertRows(executor, table, rows, `ON CONFLICT DO UPDATE SET ${assignments}`)
}
