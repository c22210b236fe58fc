import type { Cabinet, CabinetItem } from '@/entities/cabinet-item'
import { getBaseName, getSubstanceKey } from '@/entities/catalog-product'
import { indexBy } from '@/shared/lib/indexBy'

/** Similar names begin alike, so this many letters select the items whose names are compared. */
const NAME_PREFIX_LENGTH = 3

interface StockIndex {
  itemsBySubstanceKey: ReadonlyMap<string, readonly CabinetItem[]>
  itemsByNamePrefix: ReadonlyMap<string, readonly CabinetItem[]>
  itemsWithoutSubstance: readonly CabinetItem[]
}

const indexes = new WeakMap<Cabinet, StockIndex>()

export function getNamePrefix(name: string): string {
  return getBaseName(name).replace(/ /g, '').slice(0, NAME_PREFIX_LENGTH)
}

export function hasSubstance({ activeSubstances }: Pick<CabinetItem, 'activeSubstances'>) {
  return activeSubstances.some(name => getSubstanceKey(name) !== '')
}

/** Built once per cabinet state, so that a verdict visits only the items that can match. */
export function getStockIndex(cabinet: Cabinet): StockIndex {
  const index = indexes.get(cabinet) ?? {
    // A manual item without substances may be named after one.
    itemsBySubstanceKey: indexBy(cabinet.items, item =>
      (item.catalogProductId || hasSubstance(item) ? item.activeSubstances : [item.name]).map(
        getSubstanceKey,
      ),
    ),
    itemsByNamePrefix: indexBy(cabinet.items, item => [getNamePrefix(item.name)]),
    itemsWithoutSubstance: cabinet.items.filter(item => !hasSubstance(item)),
  }
  indexes.set(cabinet, index)
  return index
}
