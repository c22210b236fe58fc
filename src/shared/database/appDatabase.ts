import type { Database, SqlExecutor } from '@/shared/ports'
import type { ChangeSet, ChangeTopic } from './changes'

export interface Transaction extends SqlExecutor {
  /** Repositories call this with each write. Omit `ids` when any row may have changed. */
  markChanged(topic: ChangeTopic, ids?: readonly string[]): void
}

export interface AppDatabase extends SqlExecutor {
  /**
   * Resolves after the commit has reached the stores. `operation` must pass `transaction` to every
   * repository that it calls: using the database itself inside it deadlocks.
   */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>
}

/** `onCommit` runs after each transaction that changed something, and must not reject. */
export function createAppDatabase(
  connection: Database,
  onCommit: (changes: ChangeSet) => Promise<void>,
): AppDatabase {
  return {
    execute: (sql, parameters) => connection.execute(sql, parameters),

    async runTransaction(operation) {
      const changes = new Map<ChangeTopic, Set<string> | 'all'>()

      function markChanged(topic: ChangeTopic, ids?: readonly string[]) {
        const changedIds = ids ? (changes.get(topic) ?? new Set<string>()) : 'all'
        if (changedIds !== 'all') ids?.forEach(id => changedIds.add(id))
        changes.set(topic, changedIds)
      }

      const result = await connection.runTransaction(executor =>
        operation({ execute: (sql, parameters) => executor.execute(sql, parameters), markChanged }),
      )
      if (changes.size > 0) await onCommit(changes)
      return result
    },
  }
}
