import type { Transaction } from '@/shared/database'
import type { SqlExecutor } from '@/shared/ports'
import type { OfflineCatalog } from '../model/catalogProduct'

export async function getOfflineCatalog(executor: SqlExecutor): Promise<OfflineCatalog | null> {
  const [row] = await executor.execute<OfflineCatalog>(
    'SELECT reportDate, productCount FROM offlineCatalog',
  )
  return row ?? null
}

export async function saveOfflineCatalog(
  transaction: Transaction,
  { reportDate, productCount }: OfflineCatalog,
): Promise<void> {
  await transaction.execute('INSERT OR REPLACE INTO offlineCatalog VALUES (1, ?, ?)', [
    reportDate,
    productCount,
  ])
  await transaction.execute('DELETE FROM refusedReports')
}

/** The reports that were refused as incomplete since the last import. */
export function listRefusedReports(executor: SqlExecutor): Promise<OfflineCatalog[]> {
  return executor.execute<OfflineCatalog>('SELECT * FROM refusedReports')
}

export async function insertRefusedReport(
  transaction: Transaction,
  { reportDate, productCount }: OfflineCatalog,
): Promise<void> {
  await transaction.execute('INSERT OR REPLACE INTO refusedReports VALUES (?, ?)', [
    reportDate,
    productCount,
  ])
}
