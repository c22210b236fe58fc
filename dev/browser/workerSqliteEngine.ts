import type { SqliteEngine } from '../fakes/fakeDatabase'
import type { StatementRequest, StatementResponse } from './sqliteWorker'

/** SQLite on the origin private file system, which only a worker can access synchronously. */
export function createWorkerSqliteEngine(): SqliteEngine {
  const worker = new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' })
  // The worker answers in request order.
  const responseListeners: ((response: StatementResponse) => void)[] = []
  worker.addEventListener('message', ({ data }) => responseListeners.shift()?.(data))

  const execute: SqliteEngine['execute'] = async (sql, parameters) => {
    worker.postMessage({ sql, parameters } satisfies StatementRequest)
    const response = await new Promise<StatementResponse>(resolve =>
      responseListeners.push(resolve),
    )
    if ('errorMessage' in response) throw new Error(response.errorMessage)
    return response.result
  }

  return {
    execute,
    async open() {
      await execute('SELECT 1', [])
    },
  }
}
