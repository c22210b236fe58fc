import { SQL_LIST, type Transaction } from '@/shared/database'
import type { SqlExecutor } from '@/shared/ports'
import type { CatalogProduct } from '../model/catalogProduct'

/** Values that a product has or had. They tell an item's catalog data from the user's own. */
export type ProductVersion = Pick<CatalogProduct, 'id' | 'holder' | 'activeSubstances'>

const CACHED_VERSIONS_SQL = `SELECT id, holder, activeSubstances FROM catalogProducts WHERE id IN ${SQL_LIST}`

/** Call it before an import replaces the products that items are linked to. */
export async function archiveProductVersions(
  transaction: Transaction,
  ids: readonly string[],
): Promise<void> {
  await transaction.execute(`INSERT OR IGNORE INTO productVersions ${CACHED_VERSIONS_SQL}`, [
    JSON.stringify(ids),
  ])
}

export async function listProductVersions(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<ProductVersion[]> {
  const rows = await executor.execute<Record<keyof ProductVersion, string>>(
    `${CACHED_VERSIONS_SQL} UNION SELECT * FROM productVersions WHERE id IN ${SQL_LIST}`,
    [JSON.stringify(ids), JSON.stringify(ids)],
  )
  return rows.map(row => ({
    ...row,
    activeSubstances: JSON.parse(row.activeSubstances) as string[],
  }))
}
