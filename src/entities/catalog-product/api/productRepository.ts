import { partition } from 'es-toolkit'
import { insertRows, SQL_LIST, upsertRows, type Table, type Transaction } from '@/shared/database'
import type { SqlExecutor, SqlValue } from '@/shared/ports'
import type { CatalogPack, CatalogProduct } from '../model/catalogProduct'
import { toSearchText } from '../model/searchTerms'
import { foldSpelling } from '../model/spelling'

type ProductRow = ReturnType<typeof toProductRow>
type PackRow = ReturnType<typeof toPackRows>[number]

export const PRODUCTS_TABLE: Table<ProductRow> = {
  name: 'catalogProducts',
  columns: [
    'id',
    'searchText',
    'searchSubstances',
    'searchName',
    'name',
    'commonName',
    'strength',
    'form',
    'holder',
    'activeSubstances',
    'atcCode',
    'procedureType',
    'leafletKind',
    'hasCharacteristics',
    'hasDetails',
    'fetchedAt',
  ],
}

export const PACKS_TABLE: Table<PackRow> = {
  name: 'catalogPacks',
  columns: ['productId', 'gtin', 'description', 'prescriptionCategory', 'isDeregistered'],
}

export function toProductRow({ packs, ...product }: CatalogProduct) {
  const substances = product.activeSubstances.join(' ')
  const searchName = toSearchText(product.name)
  return {
    ...product,
    activeSubstances: JSON.stringify(product.activeSubstances),
    hasCharacteristics: Number(product.hasCharacteristics),
    hasDetails: Number(product.hasDetails),
    searchName,
    // Each word follows a space, so that a query can ask for the start of a word.
    searchText: ` ${searchName} ${toSearchText(`${substances} ${product.strength} ${product.form}`)}`,
    searchSubstances: ` ${foldSpelling(substances)}`,
  }
}

export function toPackRows({ id, packs }: CatalogProduct) {
  return packs.map(pack => ({
    ...pack,
    productId: id,
    isDeregistered: Number(pack.isDeregistered),
  }))
}

/** `clauses` follows `FROM catalogProducts`. */
export async function selectProducts(
  executor: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[],
): Promise<CatalogProduct[]> {
  const rows = await executor.execute<ProductRow & { packs: string }>(
    `SELECT *, (
       SELECT json_group_array(json_object(
         'gtin', gtin,
         'description', description,
         'prescriptionCategory', prescriptionCategory,
         'isDeregistered', json(iif(isDeregistered, 'true', 'false'))
       )) FROM catalogPacks WHERE productId = catalogProducts.id
     ) AS packs
     FROM catalogProducts ${clauses}`,
    parameters,
  )
  return rows.map(({ searchName, searchText, searchSubstances, ...row }) => ({
    ...row,
    activeSubstances: JSON.parse(row.activeSubstances) as string[],
    packs: JSON.parse(row.packs) as CatalogPack[],
    hasCharacteristics: row.hasCharacteristics === 1,
    hasDetails: row.hasDetails === 1,
  }))
}

export function listProductsByIds(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<CatalogProduct[]> {
  return selectProducts(executor, `WHERE id IN ${SQL_LIST}`, [JSON.stringify(ids)])
}

export async function getProduct(
  executor: SqlExecutor,
  id: string,
): Promise<CatalogProduct | null> {
  const [product] = await listProductsByIds(executor, [id])
  return product ?? null
}

export function listProductsByGtin(executor: SqlExecutor, gtin: string): Promise<CatalogProduct[]> {
  return selectProducts(
    executor,
    'WHERE id IN (SELECT productId FROM catalogPacks WHERE gtin = ?) ORDER BY searchName',
    [gtin],
  )
}

/**
 * Never discards what is cached: a search result does not replace a product with details, and
 * packs are merged, because only the report is known to list deregistered and foreign ones.
 */
export async function saveProducts(
  transaction: Transaction,
  products: readonly CatalogProduct[],
): Promise<void> {
  const [detailedProducts, searchResults] = partition(products, product => product.hasDetails)
  await insertRows(
    transaction,
    PRODUCTS_TABLE,
    searchResults.map(toProductRow),
    'ON CONFLICT DO NOTHING',
  )
  await upsertRows(transaction, PRODUCTS_TABLE, detailedProducts.map(toProductRow))
  await insertRows(
    transaction,
    PACKS_TABLE,
    products.flatMap(toPackRows),
    `ON CONFLICT DO UPDATE SET
       description = excluded.description, prescriptionCategory = excluded.prescriptionCategory`,
  )
  transaction.markChanged(
    'catalog',
    products.map(product => product.id),
  )
}
