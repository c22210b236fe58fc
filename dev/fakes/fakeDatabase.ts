import { delay, noop, zipObject } from 'es-toolkit'
import { executeTransaction } from '@/shared/database'
import type { Database, SqlExecutor, SqlValue } from '@/shared/ports'
import type { StatementResult } from './executeStatement'

/** One sqlite-wasm database file, in this thread or in a worker. */
export interface SqliteEngine {
  open(): Promise<void>
  execute(sql: string, parameters: readonly SqlValue[]): Promise<StatementResult>
}

/** Real SQLite behind a serial queue like that of react-native-nitro-sqlite. */
export class FakeDatabase implements Database {
  /** Includes BEGIN, COMMIT and ROLLBACK. */
  statementCount = 0
  private queueTail = Promise.resolve()
  private readonly engine: SqliteEngine

  constructor(engine: SqliteEngine) {
    this.engine = engine
  }

  open() {
    return this.enqueue(() => this.engine.open())
  }

  execute<Row>(sql: string, parameters?: readonly SqlValue[]) {
    return this.enqueue(() => this.runStatement<Row>(sql, parameters))
  }

  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>) {
    const executor: SqlExecutor = { execute: this.runStatement.bind(this) }
    return this.enqueue(() => executeTransaction(executor, operation))
  }

  /**
   * Resolves once the queue has stayed empty for a whole macrotask. The other fakes answer within
   * microtasks, so commits, store refreshes and reconciliation have then finished.
   */
  async waitUntilIdle(): Promise<void> {
    let observedTail
    do {
      observedTail = this.queueTail
      await observedTail
      await delay(0)
    } while (observedTail !== this.queueTail)
  }

  private enqueue<Result>(task: () => Promise<Result>) {
    const result = this.queueTail.then(task)
    this.queueTail = result.then(noop, noop)
    return result
  }

  private async runStatement<Row>(sql: string, parameters: readonly SqlValue[] = []) {
    this.statementCount += 1
    const { columnNames, rows } = await this.engine.execute(sql, parameters)
    return rows.map(values => zipObject(columnNames, values) as Row)
  }
}
