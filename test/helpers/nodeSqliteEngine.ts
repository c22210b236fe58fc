import { randomUUID } from 'node:crypto'
import type { Database as SqliteConnection, Sqlite3Static } from '@sqlite.org/sqlite-wasm'
import type { SqlValue } from '@/shared/ports'
import { executeStatement } from '../../dev/fakes/executeStatement'
import type { SqliteEngine } from '../../dev/fakes/fakeDatabase'

/** Defined by test/jest/sqliteEnvironment.js. */
declare function loadSqlite(): Promise<Sqlite3Static>

export interface NodeSqliteEngine extends SqliteEngine {
  /** Rolls back an open transaction. The file remains for the next `open`. */
  close(): void
  /** Every page of the file, free pages included. */
  exportBytes(): Buffer
  /** Replaces the content of the file, which must be closed. */
  importBytes(bytes: Uint8Array): void
}

/** A database file in sqlite-wasm's in-memory file system. */
export async function createNodeSqliteEngine(): Promise<NodeSqliteEngine> {
  const sqlite = await loadSqlite()
  const fileName = `/${randomUUID()}.sqlite`
  let connection: SqliteConnection | null = null

  function getConnection() {
    if (!connection) throw new Error('The database is not open')
    return connection
  }

  return {
    async open() {
      connection ??= new sqlite.oo1.DB(fileName, 'c')
    },
    async execute(sql: string, parameters: readonly SqlValue[]) {
      try {
        return executeStatement(sqlite, getConnection(), sql, parameters)
      } catch (error) {
        // sqlite-wasm runs outside Jest's realm, so its errors fail `instanceof Error`.
        throw error instanceof sqlite.SQLite3Error ? new Error(error.message) : error
      }
    },
    close() {
      connection?.close()
      connection = null
    },
    exportBytes: () => Buffer.from(sqlite.capi.sqlite3_js_db_export(getConnection())),
    importBytes: bytes => sqlite.capi.sqlite3_js_posix_create_file(fileName, new Uint8Array(bytes)),
  }
}
