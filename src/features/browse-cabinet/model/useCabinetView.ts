import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  getItemStatus,
  searchItems,
  useCabinet,
  useExpiryThresholds,
  type ItemStatus,
} from '@/entities/cabinet-item'
import { getFormGroup, type FormGroup } from '@/entities/catalog-product'
import { useFormatter } from '@/shared/i18n'

export const SORT_ORDERS = ['expiry', 'name'] as const

interface ViewOptions {
  query: string
  formGroup: FormGroup | null
  status: ItemStatus | null
  sortOrder: (typeof SORT_ORDERS)[number]
}

export type CabinetView = ReturnType<typeof useCabinetView>

const NO_FILTERS = { query: '', formGroup: null, status: null }

export function useCabinetView() {
  const { t } = useTranslation()
  const { compareNames } = useFormatter()
  const { searchEntries } = useCabinet()
  const thresholds = useExpiryThresholds()
  const [options, setOptions] = useState<ViewOptions>({ ...NO_FILTERS, sortOrder: 'expiry' })
  const { query, formGroup, status, sortOrder } = options

  // Filtering and sorting precede the search, so that a keystroke repeats neither.
  const entries = useMemo(() => {
    const filteredEntries = searchEntries.filter(
      ({ item }) =>
        (formGroup === null || getFormGroup(item.form) === formGroup) &&
        (status === null || getItemStatus(item, thresholds) === status),
    )
    return sortOrder === 'name'
      ? filteredEntries.sort((first, second) => compareNames(first.item.name, second.item.name))
      : filteredEntries
  }, [searchEntries, formGroup, status, sortOrder, thresholds, compareNames])

  const changeOptions = (changes: Partial<ViewOptions>) =>
    setOptions(current => ({ ...current, ...changes }))
  return {
    options,
    items: useMemo(() => searchItems(entries, query, t), [entries, query, t]),
    changeOptions,
    /** Replaces all filters and the query. */
    resetFilters: (filters?: Partial<ViewOptions>) => changeOptions({ ...NO_FILTERS, ...filters }),
  }
}
