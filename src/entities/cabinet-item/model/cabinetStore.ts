import { useShallow } from 'zustand/react/shallow'
import { indexBy } from '@/shared/lib/indexBy'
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

export function createCabinet(unsortedItems: readonly CabinetItem[]): Cabinet {
  const items = [...unsortedItems].sort(compareByExpiry)
  return {
    items,
    itemsById: new Map(items.map(item => [item.id, item])),
    itemsByMedicineKey: indexBy(items, item => [item.medicineKey]),
    itemsByGtin: indexBy(items, item => (item.gtin ? [item.gtin] : [])),
  }
}

export const cabinetStore: TableStoreDefinition<Cabinet> = {
  initialState: createCabinet([]),
  topics: ['cabinetItems'],
  load: async executor => createCabinet(await listCabinetItems(executor)),
  async update(executor, { items }, changes) {
    const changedIds = changes.get('cabinetItems') ?? 'all'
    if (changedIds === 'all') return cabinetStore.load(executor)
    const changedItems = await listCabinetItemsByIds(executor, [...changedIds])
    return createCabinet([...items.filter(item => !changedIds.has(item.id)), ...changedItems])
  },
}

export function useCabinet(): Cabinet {
  return useStoreState(cabinetStore)
}

export function useCabinetItem(id: string | undefined): CabinetItem | undefined {
  return useStoreState(cabinetStore, ({ itemsById }) => (id ? itemsById.get(id) : undefined))
}

/** Renders again only when an item of this medicine changes. */
export function useMedicineItems(medicineKey: string): readonly CabinetItem[] {
  return useStoreState(
    cabinetStore,
    useShallow(cabinet => cabinet.itemsByMedicineKey.get(medicineKey) ?? []),
  )
}
