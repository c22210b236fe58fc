export type SqlValue = string | number | null

export interface SqlExecutor {
  /** Runs exactly one statement with positional `?` parameters and returns its rows. */
  execute<Row = Record<string, SqlValue>>(
    sql: string,
    parameters?: readonly SqlValue[],
  ): Promise<Row[]>
}

/** One SQLite connection. Statements and transactions run one at a time, in call order. */
export interface Database extends SqlExecutor {
  /** Opens the file, creating it when it is absent. Does nothing when it is already open. */
  open(): Promise<void>
  /**
   * Commits when `operation` resolves; rolls back and rethrows its error when it rejects.
   * `operation` must use only `transaction`: awaiting the connection inside it deadlocks.
   */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>
}
