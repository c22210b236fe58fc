import type { Database as SqliteConnection, Sqlite3Static } from '@sqlite.org/sqlite-wasm'
import type { SqlValue } from '@/shared/ports'

export interface StatementResult {
  columnNames: string[]
  rows: SqlValue[][]
}

/** Compiled into sqlite-wasm, but not into the SQLite of react-native-nitro-sqlite. */
const UNAVAILABLE_FEATURE_PATTERN =
  /\b(fts\d|rtree|a?(?:sin|cos|tan)h?|atan2|ceil(?:ing)?|degrees|exp|floor|ln|log(?:2|10)?|mod|pi|pow(?:er)?|radians|sqrt|trunc)\s*\(/i

function assertValidParameters(parameters: readonly unknown[], expectedCount: number) {
  if (parameters.length !== expectedCount) {
    throw new Error(`sql expects ${expectedCount} parameters, received ${parameters.length}`)
  }
  parameters.forEach((value, index) => {
    if (value === null || typeof value === 'string' || Number.isFinite(value)) return
    throw new Error(
      `parameters[${index}] must be a string, a finite number or null, received ${value}`,
    )
  })
}

/** Runs one statement. Throws for whatever the phone's library would refuse or silently ignore. */
export function executeStatement(
  { capi }: Sqlite3Static,
  connection: SqliteConnection,
  sql: string,
  parameters: readonly SqlValue[],
): StatementResult {
  const featureName = UNAVAILABLE_FEATURE_PATTERN.exec(sql)?.[1]
  if (featureName) throw new Error(`sql uses ${featureName}, which the phone's SQLite lacks`)

  const statement = connection.prepare(sql)
  try {
    const remainingSql = sql.slice(capi.sqlite3_sql(statement).length).trim()
    if (remainingSql) throw new Error(`sql must be one statement, but continues: ${remainingSql}`)
    assertValidParameters(parameters, statement.parameterCount)
    if (parameters.length > 0) statement.bind(parameters)

    const rows: SqlValue[][] = []
    while (statement.step()) rows.push(statement.get([]) as SqlValue[])
    return { columnNames: rows.length > 0 ? statement.getColumnNames() : [], rows }
  } finally {
    statement.finalize()
  }
}
