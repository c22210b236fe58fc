import { Mutex } from 'es-toolkit'
import { open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite'
import { executeTransaction } from '@/shared/database'
import type { Database, SqlValue } from '@/shared/ports'
import { DATA_DIRECTORY_NAME, prepareDataDirectory } from './files/directories'

const DATABASE_FILE_NAME = 'doseshelf.sqlite'

/**
 * Does not use the library's `transaction`, which commits on the JavaScript thread, replaces the
 * error of the operation, and leaves the transaction open after a failed COMMIT.
 */
export function createDatabase(): Database {
  const mutex = new Mutex()
  let connection: NitroSQLiteConnection | null = null

  async function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    await mutex.acquire()
    return operation().finally(() => mutex.release())
  }

  async function openConnection() {
    if (connection) return
    await prepareDataDirectory()
    connection = open({ name: DATABASE_FILE_NAME, location: DATA_DIRECTORY_NAME })
    // Android has no directory for SQLite's temporary files, so VACUUM and large sorts would fail.
    await executeStatement('PRAGMA temp_store = MEMORY')
  }

  async function executeStatement<Row>(sql: string, parameters: readonly SqlValue[] = []) {
    if (!connection) throw new Error('open must resolve before a statement is executed')
    const { rows } = await connection.executeAsync(sql, [...parameters])
    return rows._array as Row[]
  }

  return {
    open: () => runExclusively(openConnection),
    execute: (sql, parameters) => runExclusively(() => executeStatement(sql, parameters)),
    runTransaction: operation =>
      runExclusively(() => executeTransaction({ execute: executeStatement }, operation)),
  }
}
