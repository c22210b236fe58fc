import { isUsableItem, type Cabinet } from '@/entities/cabinet-item'
import { isSameBaseName } from '@/entities/catalog-product'
import type { IsoDate } from '@/shared/lib/date'
import { getStockIndex } from './stockIndex'
import { listStockMatches, type StockMatch } from './stockMatches'
import type { StockSubject } from './stockSubject'

export type VerdictKind =
  'in-stock' | 'unusable' | 'same-substances' | 'similar-name' | 'shared-substance' | 'not-owned'

export interface StockVerdict {
  kind: VerdictKind
  subject: StockSubject
  /** Matches of every kind, including expired and empty items. */
  matches: StockMatch[]
  /** The matches that `kind` rests on, closest first. */
  decisiveMatches: StockMatch[]
  /** For `not-owned`: the usable items that have no substance to compare. */
  uncomparedItemCount: number
}

export function getStockVerdict(
  cabinet: Cabinet,
  subject: StockSubject,
  today: IsoDate,
): StockVerdict {
  const matches = listStockMatches(cabinet, subject, today)
  const selectMatches = (kind: StockMatch['kind'], isUsable: boolean) =>
    matches.filter(match => match.kind === kind && match.isUsable === isUsable)
  const hasSubjectName = ({ item }: StockMatch) => isSameBaseName(item.name, subject.name)

  const candidates: [VerdictKind, StockMatch[]][] = [
    ['in-stock', selectMatches('same-medicine', true)],
    ['unusable', selectMatches('same-medicine', false)],
    ['same-substances', selectMatches('same-substances', true)],
    ['similar-name', selectMatches('similar-name', true)],
    ['shared-substance', selectMatches('shared-substance', true)],
    ['unusable', selectMatches('similar-name', false).filter(hasSubjectName)],
  ]
  const [kind, decisiveMatches] = candidates.find(([, list]) => list.length > 0) ?? [
    'not-owned',
    [],
  ]
  const uncomparedItems = kind === 'not-owned' ? getStockIndex(cabinet).itemsWithoutSubstance : []
  const uncomparedItemCount = uncomparedItems.filter(item => isUsableItem(item, today)).length
  return { kind, subject, matches, decisiveMatches, uncomparedItemCount }
}
