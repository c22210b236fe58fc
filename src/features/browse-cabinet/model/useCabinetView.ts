import { useMemo, useState } from 'react'
import {
  getItemStatus,
  useCabinet,
  useExpiryThresholds,
  useItemSearch,
  type ItemStatus,
} from '@/entities/cabinet-item'
import { getFormGroup, type FormGroup } from '@/entities/catalog-product'
import { useFormatter } from '@/shared/i18n'

export const SORT_ORDERS = ['expiry', 'name'] as const

export interface ViewOptions {
  formGroup: FormGroup | null
  status: ItemStatus | null
  sortOrder: (typeof SORT_ORDERS)[number]
}

const NO_FILTERS = { formGroup: null, status: null }

export function useCabinetView() {
  const { compareNames } = useFormatter()
  const { items } = useCabinet()
  const thresholds = useExpiryThresholds()
  const [query, setQuery] = useState('')
  const [options, setOptions] = useState<ViewOptions>({ ...NO_FILTERS, sortOrder: 'expiry' })

  // Filtering and sorting precede the search, so that a keystroke repeats neither.
  const sortedItems = useMemo(() => {
    const { formGroup, status, sortOrder } = options
    const filteredItems = items.filter(
      item =>
        (formGroup === null || getFormGroup(item.form) === formGroup) &&
        (status === null || getItemStatus(item, thresholds) === status),
    )
    return sortOrder === 'name'
      ? filteredItems.sort((first, second) => compareNames(first.name, second.name))
      : filteredItems
  }, [items, options, thresholds, compareNames])

  const actions = useMemo(
    () => ({
      changeOptions: (changes: Partial<ViewOptions>) =>
        setOptions(current => ({ ...current, ...changes })),
      /** Clears the query and all filters. */
      resetFilters() {
        setQuery('')
        setOptions(current => ({ ...current, ...NO_FILTERS }))
      },
      /** Makes `status` the only filter, or clears all filters when it was selected. */
      toggleStatus(status: ItemStatus) {
        setQuery('')
        setOptions(current => ({
          ...current,
          ...NO_FILTERS,
          status: current.status === status ? null : status,
        }))
      },
    }),
    [],
  )
  return { ...actions, query, setQuery, options, items: useItemSearch(sortedItems, query) }
}
