import { compact, uniq } from 'es-toolkit'
import {
  compareByExpiry,
  isUsableItem,
  type Cabinet,
  type CabinetItem,
} from '@/entities/cabinet-item'
import {
  compareMedicineKeys,
  compareSubstances,
  getSubstanceKey,
  hasDifferentForm,
  hasDifferentStrength,
  isSameBaseName,
  isSimilarName,
  listSubstanceKeys,
} from '@/entities/catalog-product'
import type { IsoDate } from '@/shared/lib/date'
import { getNamePrefix, getStockIndex, hasSubstance } from './stockIndex'
import type { StockSubject } from './stockSubject'

/** Closest first. */
export const MATCH_KINDS = [
  'same-medicine',
  'same-substances',
  'similar-name',
  'shared-substance',
] as const

type MatchKind = (typeof MATCH_KINDS)[number]

export interface StockMatch {
  kind: MatchKind
  item: CabinetItem
  isUsable: boolean
  hasOtherForm: boolean
  hasOtherStrength: boolean
}

export type MatchSubject = Pick<
  StockSubject,
  'name' | 'medicineKey' | 'activeSubstances' | 'gtin' | 'catalogProductId'
>

/** Ordered by kind; within a kind, usable items and those most like `subject` come first. */
export function listStockMatches(
  cabinet: Cabinet,
  subject: MatchSubject,
  today: IsoDate,
): StockMatch[] {
  return listCandidates(cabinet, subject)
    .flatMap(item => {
      const kind = getMatchKind(item, subject)
      if (!kind) return []
      const isComparable = kind === 'same-substances' || kind === 'similar-name'
      return {
        kind,
        item,
        isUsable: isUsableItem(item, today),
        hasOtherForm: kind !== 'same-medicine' && hasDifferentForm(item, subject),
        hasOtherStrength: isComparable && hasDifferentStrength(item, subject),
      }
    })
    .sort(compareMatches)
}

/** The substances of `subject` that any of `matches` contains. */
export function listSharedSubstances(subject: MatchSubject, matches: readonly StockMatch[]) {
  const ownedKeys = listSubstanceKeys(matches.flatMap(match => match.item.activeSubstances))
  return subject.activeSubstances.filter(name => ownedKeys.includes(getSubstanceKey(name)))
}

function listCandidates(cabinet: Cabinet, subject: MatchSubject): CabinetItem[] {
  const { itemsBySubstanceKey, itemsByNamePrefix } = getStockIndex(cabinet)
  const groups = [
    cabinet.itemsByGtin.get(subject.gtin ?? ''),
    cabinet.itemsByMedicineKey.get(subject.medicineKey),
    itemsByNamePrefix.get(getNamePrefix(subject.name)),
    ...listSubstanceKeys(subject.activeSubstances).map(key => itemsBySubstanceKey.get(key)),
  ]
  return uniq(compact(groups).flat())
}

function getMatchKind(item: CabinetItem, subject: MatchSubject): MatchKind | null {
  const areBothLinked = item.catalogProductId !== null && subject.catalogProductId !== null
  // The register gives a few GTINs to two different medicines.
  const isSamePack =
    item.gtin !== null &&
    item.gtin === subject.gtin &&
    (!areBothLinked || item.catalogProductId === subject.catalogProductId)
  if (isSamePack || compareMedicineKeys(item.medicineKey, subject.medicineKey) === 'same') {
    return 'same-medicine'
  }

  const relation = compareSubstances(item.activeSubstances, subject.activeSubstances)
  if (relation === 'same') return 'same-substances'
  // Typed substances may be misspelt or incomplete, so they do not rule out an equal name.
  if (!areBothLinked && isSameBaseName(item.name, subject.name)) return 'similar-name'
  if (relation === 'shared') return 'shared-substance'
  if (hasSubstance(item) && hasSubstance(subject)) return null
  const isNamedAfterSubstance = compareSubstances([item.name], subject.activeSubstances) === 'same'
  return isNamedAfterSubstance || isSimilarName(item.name, subject.name) ? 'similar-name' : null
}

function compareMatches(first: StockMatch, second: StockMatch): number {
  return (
    MATCH_KINDS.indexOf(first.kind) - MATCH_KINDS.indexOf(second.kind) ||
    Number(second.isUsable) - Number(first.isUsable) ||
    Number(first.hasOtherForm) - Number(second.hasOtherForm) ||
    Number(first.hasOtherStrength) - Number(second.hasOtherStrength) ||
    compareByExpiry(first.item, second.item)
  )
}
