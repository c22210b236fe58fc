import { useStoreState } from '@/shared/services'
import type { TableStoreDefinition } from '@/shared/store'
import { listCabinetItems, listCabinetItemsByIds } from '../api/cabinetItemRepository'
import type { CabinetItem } from './cabinetItem'
import { compareByExpiry } from './expiry'

/** Every list is ordered by `compareByExpiry`. An unchanged item keeps its object identity. */
export interface Cabinet {
  items: readonly CabinetItem[]
  itemsById: ReadonlyMap<string, CabinetItem>
  itemsByMedicineKey: ReadonlyMap<string, readonly CabinetItem[]>
  itemsByGtin: ReadonlyMap<string, readonly CabinetItem[]>
}

export function createCabinet(unorderedItems: readonly CabinetItem[]): Cabinet {
  const items = [...unorderedItems].sort(compareByExpiry)
  return {
    items,
    itemsById: new Map(items.map(item => [item.id, item])),
    itemsByMedicineKey: indexItems(items, 'medicineKey'),
    itemsByGtin: indexItems(items, 'gtin'),
  }
}

function indexItems(items: readonly CabinetItem[], field: 'medicineKey' | 'gtin') {
  const index = new Map<string, CabinetItem[]>()
  for (const item of items) {
    const key = item[field]
    if (key === null) continue
    const group = index.get(key)
    if (group) group.push(item)
    else index.set(key, [item])
  }
  return index
}

export const cabinetStore: TableStoreDefinition<Cabinet> = {
  initialState: createCabinet([]),
  topics: ['cabinetItems'],
  load: async executor => createCabinet(await listCabinetItems(executor)),
  async update(executor, { items }, changes) {
    const changedIds = changes.get('cabinetItems') ?? 'all'
    if (changedIds === 'all') return cabinetStore.load(executor)
    return createCabinet([
      ...items.filter(item => !changedIds.has(item.id)),
      ...(await listCabinetItemsByIds(executor, [...changedIds])),
    ])
  },
}

export function useCabinet(): Cabinet {
  return useStoreState(cabinetStore)
}

export function useCabinetItem(id: string | undefined): CabinetItem | undefined {
  return useStoreState(cabinetStore, ({ itemsById }) => (id ? itemsById.get(id) : undefined))
}
