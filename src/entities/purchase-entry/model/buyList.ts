import { partition } from 'es-toolkit'
import { countDaysBetween } from '@/shared/lib/date'
import type { PurchaseEntry } from './purchaseEntry'
import {
  listShortages,
  SHORTAGE_HORIZON_DAYS,
  type Shortage,
  type ShortageSources,
} from './shortage'

/** Has an entry, a shortage, or both when the user added a medicine that is also short. */
export type BuyLine = Pick<PurchaseEntry, 'id' | 'medicineKey'> &
  ({ entry: PurchaseEntry; shortage: Shortage | null } | { entry: null; shortage: Shortage })

/** The user's lines in the order of `entries`, then the shortages that are not dismissed. */
export function listBuyLines(
  entries: readonly PurchaseEntry[],
  sources: ShortageSources,
): BuyLine[] {
  const [addedEntries, dismissals] = partition(entries, entry => !entry.dismissedShortageId)
  const dismissalsByKey = new Map(dismissals.map(entry => [entry.medicineKey, entry]))
  const addedKeys = new Set(addedEntries.map(entry => entry.medicineKey))
  const shortages = listShortages(sources)

  function isDismissed({ id, item, affectsDoses }: Shortage): boolean {
    const dismissal = dismissalsByKey.get(item.medicineKey)
    if (dismissal?.dismissedShortageId !== id) return false
    // A treatment that still lacks stock is listed again.
    const dayCount = countDaysBetween(dismissal.createdAt.slice(0, 10), sources.today)
    return !affectsDoses || dayCount <= SHORTAGE_HORIZON_DAYS
  }

  const addedLines = addedEntries.map(entry => {
    const { id, medicineKey } = entry
    const shortage = shortages.find(({ item }) => item.medicineKey === medicineKey) ?? null
    return { id, medicineKey, entry, shortage }
  })
  const derivedLines = shortages
    .filter(shortage => !addedKeys.has(shortage.item.medicineKey) && !isDismissed(shortage))
    .map(shortage => {
      const { medicineKey } = shortage.item
      return { id: medicineKey, medicineKey, entry: null, shortage }
    })
  return [...addedLines, ...derivedLines]
}
