import { insertRows, SQL_LIST, type Transaction } from '@/shared/database'
import type { IsoDateTime } from '@/shared/lib/date'
import type { SqlExecutor } from '@/shared/ports'
import type { CatalogProduct, OfflineCatalog } from '../model/catalogProduct'
import { PACKS_TABLE, PRODUCTS_TABLE, toPackRows, toProductRow } from './productRepository'

const STAGING_PRODUCTS_TABLE = { ...PRODUCTS_TABLE, name: 'stagingProducts' }
const STAGING_PACKS_TABLE = { ...PACKS_TABLE, name: 'stagingPacks' }

const TABLE_PAIRS = [
  { catalog: PACKS_TABLE.name, staging: STAGING_PACKS_TABLE.name, idColumn: 'productId' },
  { catalog: PRODUCTS_TABLE.name, staging: STAGING_PRODUCTS_TABLE.name, idColumn: 'id' },
]

export async function getOfflineCatalog(executor: SqlExecutor): Promise<OfflineCatalog | null> {
  const [row] = await executor.execute<OfflineCatalog>(
    'SELECT reportDate, productCount FROM offlineCatalog',
  )
  return row ?? null
}

export async function insertStagedProducts(
  transaction: Transaction,
  products: readonly CatalogProduct[],
): Promise<void> {
  const conflictClause = 'ON CONFLICT DO NOTHING'
  await insertRows(transaction, STAGING_PRODUCTS_TABLE, products.map(toProductRow), conflictClause)
  await insertRows(transaction, STAGING_PACKS_TABLE, products.flatMap(toPackRows), conflictClause)
}

export async function hasStagedProducts(executor: SqlExecutor): Promise<boolean> {
  return (await executor.execute('SELECT 1 FROM stagingProducts LIMIT 1')).length > 0
}

export async function deleteStagedProducts(transaction: Transaction, limit: number): Promise<void> {
  for (const { staging, idColumn } of TABLE_PAIRS) {
    await transaction.execute(
      `DELETE FROM ${staging} WHERE ${idColumn} IN (SELECT id FROM stagingProducts ORDER BY rowid LIMIT ?)`,
      [limit],
    )
  }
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
  { reportDate, productCount }: OfflineCatalog,
): Promise<void> {
  for (const { catalog, staging } of TABLE_PAIRS) {
    await transaction.execute(`ALTER TABLE ${catalog} RENAME TO previousTable`)
    await transaction.execute(`ALTER TABLE ${staging} RENAME TO ${catalog}`)
    await transaction.execute(`ALTER TABLE previousTable RENAME TO ${staging}`)
  }
  await transaction.execute('INSERT OR REPLACE INTO offlineCatalog VALUES (1, ?, ?)', [
    reportDate,
    productCount,
  ])
  transaction.markChanged('catalog')
}
