import type { Cabinet } from '@/entities/cabinet-item'
import type { BuyLine } from '@/entities/purchase-entry'
import type { IsoDate } from '@/shared/lib/date'
import { listStockMatches, type MatchSubject, type StockMatch } from './stockMatches'

/** The closest usable item that may make buying `line` unnecessary. */
export function findMatchAtHome(
  cabinet: Cabinet,
  line: BuyLine,
  today: IsoDate,
): StockMatch | undefined {
  const findMatch = (subject: MatchSubject, kind: StockMatch['kind']) =>
    listStockMatches(cabinet, subject, today).find(match => match.isUsable && match.kind === kind)
  if (line.shortage) return findMatch(line.shortage.item, 'same-substances')

  const { name, medicineKey } = line.entry!
  const subject = {
    name,
    medicineKey: medicineKey ?? '',
    activeSubstances: [],
    gtin: null,
    catalogProductId: null,
  }
  if (medicineKey) return findMatch(subject, 'same-medicine')
  // Typed text may name a product or its substances.
  return (
    findMatch(subject, 'similar-name') ??
    findMatch({ ...subject, activeSubstances: name.split('+') }, 'same-substances')
  )
}
