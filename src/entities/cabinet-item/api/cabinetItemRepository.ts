import { SQL_LIST, upsertRows, type Table, type Transaction } from '@/shared/database'
import type { SqlExecutor, SqlValue } from '@/shared/ports'
import type { CabinetItem } from '../model/cabinetItem'

type CabinetItemRow = Omit<CabinetItem, 'activeSubstances'> & { activeSubstances: string }

const CABINET_ITEMS_TABLE: Table<CabinetItemRow> = {
  name: 'cabinetItems',
  columns: [
    'id',
    'catalogProductId',
    'gtin',
    'name',
    'strength',
    'form',
    'manufacturer',
    'activeSubstances',
    'medicineKey',
    'expiryDate',
    'packCount',
    'batch',
    'dosageNote',
    'photoPath',
    'unit',
    'unitsPerPack',
    'usedUnitCount',
    'countedAt',
    'countVersion',
    'openedDate',
    'daysAfterOpening',
    'createdAt',
    'updatedAt',
  ],
}

const JSON_PROPERTIES = CABINET_ITEMS_TABLE.columns
  .map(column => `'${column}', ${column === 'activeSubstances' ? `json(${column})` : column}`)
  .join(',')

/** Returns the rows as one JSON text, which avoids a call from JavaScript into SQLite per value. */
async function selectItems(
  executor: SqlExecutor,
  condition: string,
  parameters: readonly SqlValue[] = [],
): Promise<CabinetItem[]> {
  const [row] = await executor.execute<{ items: string }>(
    `SELECT json_group_array(json_object(${JSON_PROPERTIES})) AS items
     FROM cabinetItems WHERE ${condition}`,
    parameters,
  )
  return JSON.parse(row!.items)
}

export function listCabinetItems(executor: SqlExecutor): Promise<CabinetItem[]> {
  return selectItems(executor, 'TRUE')
}

export function listCabinetItemsByIds(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<CabinetItem[]> {
  return selectItems(executor, `id IN ${SQL_LIST}`, [JSON.stringify(ids)])
}

export function listCabinetItemsByMedicineKeys(
  executor: SqlExecutor,
  medicineKeys: readonly string[],
): Promise<CabinetItem[]> {
  return selectItems(executor, `medicineKey IN ${SQL_LIST}`, [JSON.stringify(medicineKeys)])
}

/** The items with `ids`, and every other item of their medicines. */
export function listRelatedCabinetItems(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<CabinetItem[]> {
  const medicineKeys = `(SELECT medicineKey FROM cabinetItems WHERE id IN ${SQL_LIST})`
  return selectItems(executor, `medicineKey IN ${medicineKeys}`, [JSON.stringify(ids)])
}

export function listCabinetItemsByGtin(
  executor: SqlExecutor,
  gtin: string,
): Promise<CabinetItem[]> {
  return selectItems(executor, 'gtin = ?', [gtin])
}

/** Rejects when the item does not exist. */
export async function getCabinetItem(executor: SqlExecutor, id: string): Promise<CabinetItem> {
  const [item] = await listCabinetItemsByIds(executor, [id])
  if (!item) throw new Error(`No cabinet item has id ${id}`)
  return item
}

export async function upsertCabinetItems(
  transaction: Transaction,
  items: readonly CabinetItem[],
): Promise<void> {
  if (items.length === 0) return
  await upsertRows(
    transaction,
    CABINET_ITEMS_TABLE,
    items.map(item => ({ ...item, activeSubstances: JSON.stringify(item.activeSubstances) })),
  )
  transaction.markChanged(
    'cabinetItems',
    items.map(item => item.id),
  )
}

export async function deleteCabinetItems(
  transaction: Transaction,
  ids: readonly string[],
): Promise<void> {
  await transaction.execute(`DELETE FROM cabinetItems WHERE id IN ${SQL_LIST}`, [
    JSON.stringify(ids),
  ])
  transaction.markChanged('cabinetItems', ids)
}
