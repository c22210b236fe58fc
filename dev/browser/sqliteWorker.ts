import initializeSqlite from '@sqlite.org/sqlite-wasm'
import type { SqlValue } from '@/shared/ports'
import { executeStatement, type StatementResult } from '../fakes/executeStatement'
import { holdLock } from './holdLock'

export interface StatementRequest {
  sql: string
  parameters: readonly SqlValue[]
}

export type StatementResponse = { result: StatementResult } | { errorMessage: string }

async function openConnection() {
  // The pool needs exclusive file handles, and the worker of a closed page can outlive that page.
  const [sqlite] = await Promise.all([initializeSqlite(), holdLock('preview-database')])
  const pool = await sqlite.installOpfsSAHPoolVfs({})
  return { sqlite, connection: new pool.OpfsSAHPoolDb('/doseshelf.sqlite') }
}

const connectionOpening = openConnection()

function sendResponse(response: StatementResponse) {
  postMessage(response)
}

addEventListener('message', async ({ data }: MessageEvent<StatementRequest>) => {
  try {
    const { sqlite, connection } = await connectionOpening
    sendResponse({ result: executeStatement(sqlite, connection, data.sql, data.parameters) })
  } catch (error) {
    sendResponse({ errorMessage: (error as Error).message })
  }
})
