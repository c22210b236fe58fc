import { keyBy, uniqBy } from 'es-toolkit'
import { SQL_LIST, upsertRows, type Table, type Transaction } from '@/shared/database'
import type { SqlExecutor, SqlValue } from '@/shared/ports'
import { findPack, type CatalogPack, type CatalogProduct } from '../model/catalogProduct'
import { toSearchText } from '../model/searchTerms'
import { foldSpelling } from '../model/spelling'
import { getStemText } from '../model/substanceKey'

type ProductRow = ReturnType<typeof toProductRow>

/** Property names would double the size of the table that a search scans. */
type StoredPack = [
  gtin: string,
  description: string,
  prescriptionCategory: CatalogPack['prescriptionCategory'],
  isDeregistered: boolean,
]

export const PRODUCTS_TABLE: Table<ProductRow> = {
  name: 'catalogProducts',
  columns: [
    'id',
    'searchText',
    'foldedText',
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
    'packs',
  ],
}

export function toProductRow({ packs, ...product }: CatalogProduct) {
  const substances = product.activeSubstances.join(' ')
  const searchName = toSearchText(product.name)
  // Without its own hyphens, so that `nospa` finds `No-Spa`.
  const joinedName = toSearchText(product.name.replace(/-/g, '')).replace(/ /g, '-')
  return {
    ...product,
    activeSubstances: JSON.stringify(product.activeSubstances),
    packs: JSON.stringify(packs.map(encodePack)),
    hasCharacteristics: Number(product.hasCharacteristics),
    hasDetails: Number(product.hasDetails),
    searchName,
    // Each word follows a space, so that a query can ask for the start of a word.
    searchText: ` ${searchName} ${toSearchText(`${substances} ${product.strength} ${product.form}`)}`,
    // Only the words of substances follow a space here.
    foldedText:
      foldSpelling(`${joinedName} ${substances}`) +
      product.activeSubstances.map(getStemText).join(''),
  }
}

function encodePack(pack: CatalogPack): StoredPack {
  return [pack.gtin, pack.description, pack.prescriptionCategory, pack.isDeregistered]
}

function decodePack([
  gtin,
  description,
  prescriptionCategory,
  isDeregistered,
]: StoredPack): CatalogPack {
  return { gtin, description, prescriptionCategory, isDeregistered }
}

/** Adds to `gtinTable` the codes of the product rows that `source` selects. */
export async function insertGtins(
  transaction: Transaction,
  gtinTable: string,
  source: string,
  parameters: readonly SqlValue[],
): Promise<void> {
  await transaction.execute(
    `INSERT OR IGNORE INTO ${gtinTable} (gtin, productId)
     SELECT pack.value ->> 0, product.id
     FROM (SELECT id, packs FROM ${source}) AS product, json_each(packs) AS pack`,
    parameters,
  )
}

/** `clauses` follows `FROM catalogProducts`. */
export async function selectProducts(
  executor: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[],
): Promise<CatalogProduct[]> {
  const rows = await executor.execute<ProductRow>(
    `SELECT * FROM catalogProducts ${clauses}`,
    parameters,
  )
  return rows.map(({ searchName, searchText, foldedText, ...row }) => ({
    ...row,
    activeSubstances: JSON.parse(row.activeSubstances) as string[],
    packs: (JSON.parse(row.packs) as StoredPack[]).map(decodePack),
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
    'WHERE id IN (SELECT productId FROM catalogGtins WHERE gtin = ?) ORDER BY searchName',
    [gtin],
  )
}

/** True when no product outside the local catalog can have `gtin` too. */
export async function isGtinVerified(executor: SqlExecutor, gtin: string): Promise<boolean> {
  const rows = await executor.execute(
    'SELECT 1 FROM offlineCatalog UNION SELECT 1 FROM catalogGtins WHERE gtin = ? AND isVerified',
    [gtin],
  )
  return rows.length > 0
}

export async function markGtinVerified(transaction: Transaction, gtin: string): Promise<void> {
  await transaction.execute('UPDATE catalogGtins SET isVerified = 1 WHERE gtin = ?', [gtin])
}

/** Only the report is known to mark deregistered packs and to list foreign ones. */
function mergePacks(packs: CatalogPack[], cachedProduct: CatalogProduct): CatalogPack[] {
  const currentPacks = packs.map(pack => ({
    ...pack,
    isDeregistered: (findPack(cachedProduct, pack.gtin) ?? pack).isDeregistered,
  }))
  return uniqBy([...currentPacks, ...cachedProduct.packs], pack => pack.gtin)
}

/** A search result never replaces a product with details, and no cached pack is discarded. */
export async function saveProducts(
  transaction: Transaction,
  products: readonly CatalogProduct[],
): Promise<void> {
  const ids = products.map(product => product.id)
  const cachedProducts = keyBy(await listProductsByIds(transaction, ids), product => product.id)
  const changedProducts = products.flatMap(product => {
    const cachedProduct = cachedProducts[product.id]
    if (!cachedProduct?.hasDetails) return product
    return product.hasDetails ? { ...product, packs: mergePacks(product.packs, cachedProduct) } : []
  })
  if (changedProducts.length === 0) return
  await upsertRows(transaction, PRODUCTS_TABLE, changedProducts.map(toProductRow))
  await insertGtins(transaction, 'catalogGtins', `catalogProducts WHERE id IN ${SQL_LIST}`, [
    JSON.stringify(ids),
  ])
  transaction.markChanged('catalog', ids)
}
