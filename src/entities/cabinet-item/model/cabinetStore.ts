import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { indexBy } from '@/shared/lib/indexBy'
import { useStoreState } from '@/shared/services'
import type { TableStoreDefinition } from '@/shared/store'
import { listCabinetItems, listCabinetItemsByIds } from '../api/cabinetItemRepository'
import type { CabinetItem } from './cabinetItem'
import { compareByExpiry } from './expiry'
import { createSearchEntry, searchItems, type SearchEntry } from './search'

/** Every list is ordered by `compareByExpiry`. An unchanged item keeps its object identity. */
export interface Cabinet {
  items: readonly CabinetItem[]
  itemsById: ReadonlyMap<string, CabinetItem>
  itemsByMedicineKey: ReadonlyMap<string, readonly CabinetItem[]>
  itemsByGtin: ReadonlyMap<string, readonly CabinetItem[]>
  searchEntries: readonly SearchEntry[]
}

export function createCabinet(items: readonly CabinetItem[]): Cabinet {
  return indexEntries(items.map(createSearchEntry))
}

function indexEntries(searchEntries: SearchEntry[]): Cabinet {
  searchEntries.sort((first, second) => compareByExpiry(first.item, second.item))
  const items = searchEntries.map(entry => entry.item)
  return {
    items,
    searchEntries,
    itemsById: new Map(items.map(item => [item.id, item])),
    itemsByMedicineKey: indexBy(items, item => [item.medicineKey]),
    itemsByGtin: indexBy(items, item => (item.gtin ? [item.gtin] : [])),
  }
}

export const cabinetStore: TableStoreDefinition<Cabinet> = {
  initialState: createCabinet([]),
  topics: ['cabinetItems'],
  load: async executor => createCabinet(await listCabinetItems(executor)),
  async update(executor, { searchEntries }, changes) {
    const changedIds = changes.get('cabinetItems') ?? 'all'
    if (changedIds === 'all') return cabinetStore.load(executor)
    const changedItems = await listCabinetItemsByIds(executor, [...changedIds])
    return indexEntries([
      ...searchEntries.filter(entry => !changedIds.has(entry.item.id)),
      ...changedItems.map(createSearchEntry),
    ])
  },
}

export function useCabinet(): Cabinet {
  return useStoreState(cabinetStore)
}

export function useCabinetItem(id: string | undefined): CabinetItem | undefined {
  return useStoreState(cabinetStore, ({ itemsById }) => (id ? itemsById.get(id) : undefined))
}

/** An empty query returns every item. */
export function useCabinetSearch(query: string): readonly CabinetItem[] {
  const { t } = useTranslation()
  const { searchEntries } = useCabinet()
  return useMemo(() => searchItems(searchEntries, query, t), [searchEntries, query, t])
}
