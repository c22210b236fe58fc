import type { Transaction } from './appDatabase'
import { CHANGE_TOPICS } from './changes'

/** Deletes every row of the tables, and marks every topic as changed. */
export async function clearTables(
  transaction: Transaction,
  tableNames: readonly string[],
): Promise<void> {
  for (const name of tableNames) await transaction.execute(`DELETE FROM "${name}"`)
  for (const topic of CHANGE_TOPICS) transaction.markChanged(topic)
}
