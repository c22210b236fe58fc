import { insertRows, SQL_LIST, type Transaction } from '@/shared/database'
import type { IsoDateTime } from '@/shared/lib/date'
import type { SqlExecutor } from '@/shared/ports'
import type { CatalogProduct, OfflineCatalog } from '../model/catalogProduct'
import { insertGtins, PRODUCTS_TABLE, toProductRow } from './productRepository'
import { saveOfflineCatalog } from './reportRepository'

const STAGING_PRODUCTS_TABLE = { ...PRODUCTS_TABLE, name: 'stagingProducts' }

const TABLE_PAIRS = [
  { catalog: 'catalogGtins', staging: 'stagingGtins', idColumn: 'productId' },
  { catalog: 'catalogProducts', staging: 'stagingProducts', idColumn: 'id' },
]

export async function insertStagedProducts(
  transaction: Transaction,
  products: readonly CatalogProduct[],
): Promise<void> {
  await insertRows(
    transaction,
    STAGING_PRODUCTS_TABLE,
    products.map(toProductRow),
    'ON CONFLICT DO NOTHING',
  )
}

export function insertStagedGtins(
  transaction: Transaction,
  { limit, offset }: { limit: number; offset: number },
): Promise<void> {
  return insertGtins(
    transaction,
    'stagingGtins',
    'stagingProducts ORDER BY rowid LIMIT ? OFFSET ?',
    [limit, offset],
  )
}

export async function hasStagedRows(executor: SqlExecutor): Promise<boolean> {
  const rows = await executor.execute(
    'SELECT 1 FROM stagingProducts UNION ALL SELECT 1 FROM stagingGtins LIMIT 1',
  )
  return rows.length > 0
}

/** Deletes one batch, which keeps the transaction short. */
export async function deleteStagedRows(transaction: Transaction): Promise<void> {
  await transaction.execute(
    'DELETE FROM stagingProducts WHERE rowid IN (SELECT rowid FROM stagingProducts ORDER BY rowid LIMIT 1000)',
  )
  await transaction.execute(
    'DELETE FROM stagingGtins WHERE gtin IN (SELECT gtin FROM stagingGtins LIMIT 4000)',
  )
}

/** Copies the cached products that are in `ids` or were fetched since `fetchedSince`, unless staged. */
export async function stageCachedProducts(
  transaction: Transaction,
  ids: readonly string[],
  fetchedSince: IsoDateTime,
): Promise<void> {
  for (const { catalog, staging, idColumn } of TABLE_PAIRS) {
    await transaction.execute(
      `INSERT OR IGNORE INTO ${staging} SELECT * FROM ${catalog} WHERE ${idColumn} IN (
         SELECT id FROM catalogProducts WHERE id IN ${SQL_LIST} OR fetchedAt > ?
       )`,
      [JSON.stringify(ids), fetchedSince],
    )
  }
}

/** Exchanges the tables by name, in constant time. The previous catalog is left in staging. */
export async function activateStagedCatalog(
  transaction: Transaction,
  offlineCatalog: OfflineCatalog,
): Promise<void> {
  for (const { catalog, staging } of TABLE_PAIRS) {
    await transaction.execute(`ALTER TABLE ${catalog} RENAME TO previousTable`)
    await transaction.execute(`ALTER TABLE ${staging} RENAME TO ${catalog}`)
    await transaction.execute(`ALTER TABLE previousTable RENAME TO ${staging}`)
  }
  await saveOfflineCatalog(transaction, offlineCatalog)
  transaction.markChanged('catalog')
}
