import { useEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import type { CabinetItem } from './cabinetItem'
import { useCabinet } from './cabinetStore'
import { getSearchEntry, searchItems } from './search'

const ENTRY_BATCH_SIZE = 100

/** An empty query returns `items`. */
export function useItemSearch(items: readonly CabinetItem[], query: string) {
  const { t } = useTranslation()
  // Entries are built in short tasks, so that neither the first paint nor a keystroke waits for them.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>
    function buildEntries(startIndex: number) {
      const endIndex = startIndex + ENTRY_BATCH_SIZE
      for (const item of items.slice(startIndex, endIndex)) getSearchEntry(item)
      if (endIndex < items.length) timer = setTimeout(() => buildEntries(endIndex), 0)
    }
    timer = setTimeout(() => buildEntries(0), 0)
    return () => clearTimeout(timer)
  }, [items])
  return useMemo(() => searchItems(items, query, t), [items, query, t])
}

export function useCabinetSearch(query: string): readonly CabinetItem[] {
  return useItemSearch(useCabinet().items, query)
}
