import type { Database } from '@/shared/ports'
import { MIGRATIONS } from './migrations'

export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError'
}

/** Opens the connection and applies pending migrations. A failure leaves the file as it was. */
export async function openDatabase(connection: Database, migrations = MIGRATIONS): Promise<void> {
  await connection.open()
  await connection.execute('PRAGMA foreign_keys = ON')
  // Overwrites deleted rows, so that a removed medicine cannot be read from the file.
  await connection.execute('PRAGMA secure_delete = ON')

  const [row] = await connection.execute<{ user_version: number }>('PRAGMA user_version')
  const storedVersion = row?.user_version ?? 0
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(
      `user_version must be at most ${migrations.length}, received ${storedVersion}`,
    )
  }

  for (const [index, statements] of migrations.entries()) {
    if (index < storedVersion) continue
    await connection.runTransaction(async transaction => {
      for (const statement of statements) await transaction.execute(statement)
      await transaction.execute(`PRAGMA user_version = ${index + 1}`)
    })
  }
}
