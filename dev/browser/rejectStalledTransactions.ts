import { debounce } from 'es-toolkit'
import type { Database, SqlExecutor, SqlValue } from '@/shared/ports'

const STALL_TIMEOUT_MS = 5000

function runWithStallTimeout<Result>(
  operation: (transaction: SqlExecutor) => Promise<Result>,
  transaction: SqlExecutor,
) {
  return new Promise<Result>((resolve, reject) => {
    const restartTimer = debounce(
      () =>
        reject(new Error(`Deadlock: a transaction ran no statement for ${STALL_TIMEOUT_MS} ms`)),
      STALL_TIMEOUT_MS,
    )
    function execute<Row>(sql: string, parameters?: readonly SqlValue[]) {
      restartTimer.cancel()
      return transaction.execute<Row>(sql, parameters).finally(restartTimer)
    }
    restartTimer()
    operation({ execute }).then(resolve, reject).finally(restartTimer.cancel)
  })
}

/**
 * Fails a transaction that awaits its own connection. A browser has no async context to tell such a
 * call from a concurrent one, so a timeout detects it.
 */
export function rejectStalledTransactions(database: Database): Database {
  return {
    open: () => database.open(),
    execute: (sql, parameters) => database.execute(sql, parameters),
    runTransaction: operation =>
      database.runTransaction(transaction => runWithStallTimeout(operation, transaction)),
  }
}
