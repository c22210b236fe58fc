import { isPlainObject } from 'es-toolkit'
import * as v from 'valibot'
import { BackupError } from './backupError'
import { COLUMN_CODECS, type Column, type ParsedRow } from './backupFormat'

/** The column to report for an entity field that has no column of its own name. */
const COLUMNS_BY_FIELD: Record<string, Column> = {
  medicineName: 'name',
  revisions: 'effectiveDate',
  doseTimes: 'time',
  effectiveDateDoses: 'time',
}

export function locateCell(row: ParsedRow, column: Column) {
  const value = row[column] ?? null
  return {
    rowNumber: row.rowNumber,
    column,
    value: value === null ? undefined : COLUMN_CODECS[column].encode(value),
  }
}

/** Follows the path of `issue` to the innermost row that it enters. */
function findInvalidCell(rootRow: ParsedRow, issue: v.BaseIssue<unknown>) {
  let cell = { row: rootRow, column: 'id' as Column }
  let value: unknown = rootRow
  for (const field of v.getDotPath(issue)?.split('.') ?? []) {
    if (isPlainObject(value)) {
      cell = { row: value as ParsedRow, column: COLUMNS_BY_FIELD[field] ?? (field as Column) }
    }
    value = (value as Record<string, unknown>)[field]
  }
  return cell
}

/**
 * Returns the entity that `row` and its nested rows describe. `groupRow` is the row that some of
 * its values were copied from.
 */
export function parseEntity<Entity>(
  schema: v.GenericSchema<unknown, Entity>,
  row: ParsedRow & Record<string, unknown>,
  groupRow?: ParsedRow,
): Entity {
  const result = v.safeParse(schema, row, { abortEarly: true })
  if (result.success) return result.output

  const { row: invalidRow, column } = findInvalidCell(row, result.issues[0])
  const sourceRow = groupRow && invalidRow === row && column in groupRow ? groupRow : invalidRow
  const reason = sourceRow[column] === null ? 'missingValue' : 'invalidValue'
  throw new BackupError(
    column in sourceRow ? reason : 'invalidSchedule',
    locateCell(sourceRow, column),
  )
}

/** Reports a duplicate in the first of `columns`. As in SQL, a key that holds null is distinct. */
export function assertUnique(rows: readonly ParsedRow[], ...columns: [Column, ...Column[]]): void {
  const keys = new Set<string>()
  for (const row of rows) {
    const values = columns.map(column => row[column])
    if (values.includes(null)) continue
    const key = values.join('\n')
    if (keys.has(key)) throw new BackupError('duplicateValue', locateCell(row, columns[0]))
    keys.add(key)
  }
}

/** Returns a function that gives the row whose `keyColumn` a cell of another row refers to. */
export function createParentLookup(parentRows: readonly ParsedRow[], keyColumn: Column) {
  assertUnique(parentRows, keyColumn)
  const rowsByKey = new Map(parentRows.map(row => [row[keyColumn], row]))
  const rowWithoutKey = rowsByKey.get(null)
  if (rowWithoutKey) throw new BackupError('missingValue', locateCell(rowWithoutKey, keyColumn))

  return (row: ParsedRow, column: Column): ParsedRow => {
    const parentRow = rowsByKey.get(row[column])
    if (!parentRow) throw new BackupError('unknownReference', locateCell(row, column))
    return parentRow
  }
}

/** Returns a function that lists the children of a row. Each child must have a parent. */
export function createChildLookup(
  parentRows: readonly ParsedRow[],
  childRows: readonly ParsedRow[],
  keyColumn: Column = 'groupNumber',
  referenceColumn = keyColumn,
) {
  const getParentRow = createParentLookup(parentRows, keyColumn)
  const childrenByRow = new Map(parentRows.map(row => [row, [] as ParsedRow[]]))
  for (const row of childRows) childrenByRow.get(getParentRow(row, referenceColumn))!.push(row)
  return (parentRow: ParsedRow) => childrenByRow.get(parentRow)!
}
