import type { Cabinet } from '@/entities/cabinet-item'
import type { BuyLine } from '@/entities/purchase-entry'
import type { IsoDate } from '@/shared/lib/date'
import { listStockMatches, type StockMatch } from './stockMatches'

/** The closest usable item that may make buying `line` unnecessary. */
export function findMatchAtHome(
  cabinet: Cabinet,
  { entry, shortage, medicineKey }: BuyLine,
  today: IsoDate,
): StockMatch | undefined {
  const name = entry?.name ?? ''
  const subject = { name, medicineKey: medicineKey ?? '', gtin: null, catalogProductId: null }
  // Typed text may name a substance or a product.
  const subjects = shortage
    ? [shortage.item]
    : [[], name.split('+')].map(activeSubstances => ({ ...subject, activeSubstances }))
  const kinds = shortage
    ? ['same-substances']
    : ['same-medicine', ...(medicineKey ? [] : ['same-substances', 'similar-name'])]
  return subjects
    .flatMap(candidate => listStockMatches(cabinet, candidate, today))
    .find(match => match.isUsable && kinds.includes(match.kind))
}
