import { noop } from 'es-toolkit'
import type { SqlExecutor } from '@/shared/ports'

/** Implements `Database.runTransaction`. The caller must keep other statements off `connection`. */
export async function executeTransaction<Result>(
  connection: SqlExecutor,
  operation: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  let isActive = true
  await connection.execute('BEGIN')
  try {
    const result = await operation({
      async execute(sql, parameters) {
        if (!isActive) throw new Error(`The transaction ended before this statement: ${sql}`)
        return connection.execute(sql, parameters)
      },
    }).finally(() => (isActive = false))
    await connection.execute('COMMIT')
    return result
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it may after SQLITE_FULL.
    await connection.execute('ROLLBACK').catch(noop)
    throw error
  }
}
