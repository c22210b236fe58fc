import { AsyncLocalStorage } from 'node:async_hooks'
import type { Database } from '@/shared/ports'

const transactionScope = new AsyncLocalStorage<{ lockedDatabase: Database | null }>()

/** Rejects a use of the connection from inside its own transaction, which deadlocks on a phone. */
export function rejectNestedCalls(database: Database): Database {
  function assertOutsideTransaction(methodName: string) {
    if (transactionScope.getStore()?.lockedDatabase === database) {
      throw new Error(`database.${methodName} inside a transaction deadlocks; use the transaction`)
    }
  }

  return {
    open: () => database.open(),
    async execute(sql, parameters) {
      assertOutsideTransaction('execute')
      return database.execute(sql, parameters)
    },
    async runTransaction(operation) {
      assertOutsideTransaction('runTransaction')
      const scope: { lockedDatabase: Database | null } = { lockedDatabase: database }
      return database
        .runTransaction(transaction => transactionScope.run(scope, operation, transaction))
        .finally(() => (scope.lockedDatabase = null))
    },
  }
}
