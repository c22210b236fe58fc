import { clearTables, type Transaction } from '@/shared/database'
import type { SqlExecutor } from '@/shared/ports'

/** Keeps the calendar links, which the reconciler deletes together with their events. */
export async function wipeTables(transaction: Transaction): Promise<void> {
  const tables = await transaction.execute<{ name: string }>(
    `SELECT name FROM sqlite_master
     WHERE type = 'table' AND name NOT GLOB 'sqlite_*' AND name <> 'calendarEventLinks'`,
  )
  await transaction.execute('PRAGMA defer_foreign_keys = ON')
  await clearTables(
    transaction,
    tables.map(table => table.name),
  )
  await transaction.execute('INSERT INTO pendingWipe (id) VALUES (1)')
}

export async function isWipePending(executor: SqlExecutor): Promise<boolean> {
  return (await executor.execute('SELECT id FROM pendingWipe')).length > 0
}

export async function markWipeFinished(transaction: Transaction): Promise<void> {
  // The reconciler logs the notifications that were still displayed after the tables were emptied.
  await transaction.execute('DELETE FROM alertLog WHERE NOT EXISTS (SELECT 1 FROM cabinetItems)')
  await transaction.execute('DELETE FROM pendingWipe')
}

/** Rewrites the file without its free pages. Call it outside a transaction. */
export async function vacuumDatabase(executor: SqlExecutor): Promise<void> {
  await executor.execute('VACUUM')
  // In WAL mode, the old pages stay in the file and in its log until a checkpoint.
  await executor.execute('PRAGMA wal_checkpoint(TRUNCATE)')
}
