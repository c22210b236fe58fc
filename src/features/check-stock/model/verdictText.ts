import { compact, sumBy } from 'es-toolkit'
import type { TFunction } from 'i18next'
import { getEffectiveExpiryDate, type CabinetItem } from '@/entities/cabinet-item'
import { describeDoseVariant } from '@/entities/catalog-product'
import { getStockAmount } from '@/entities/dose-record'
import type { Formatter } from '@/shared/i18n'
import { hasSubstance } from './stockIndex'
import { listSharedSubstances, type StockMatch } from './stockMatches'
import type { StockSubject } from './stockSubject'
import type { StockVerdict } from './stockVerdict'

export function getHeadline({ kind, decisiveMatches }: StockVerdict, t: TFunction): string {
  if (kind === 'unusable') {
    const hasExpiredPack = decisiveMatches.some(match => match.item.packCount > 0)
    return t(hasExpiredPack ? 'stock.headlines.expired' : 'stock.headlines.outOfStock')
  }
  if (kind === 'same-substances') {
    const [closestMatch] = decisiveMatches
    if (closestMatch?.hasOtherForm) return t('stock.headlines.otherForm')
    if (closestMatch?.hasOtherStrength) return t('stock.headlines.otherStrength')
  }
  return t(`stock.headlines.${kind}`)
}

/** The sentences that qualify the headline. */
export function listVerdictDetails(
  { kind, subject, decisiveMatches, uncomparedItemCount }: StockVerdict,
  t: TFunction,
  formatter: Formatter,
): string[] {
  switch (kind) {
    case 'in-stock':
      return [
        describeStock(
          decisiveMatches.map(match => match.item),
          t,
          formatter,
        ),
      ]
    case 'similar-name':
      return [t('stock.verdict.compareBoxes')]
    case 'shared-substance': {
      const names = listSharedSubstances(subject, decisiveMatches)
      return [t('stock.verdict.sharedSubstances', { count: names.length, names: names.join(', ') })]
    }
    case 'not-owned':
      return compact([
        !hasSubstance(subject) && t('stock.verdict.unknownSubstance'),
        uncomparedItemCount > 0 && t('stock.verdict.uncompared', { count: uncomparedItemCount }),
      ])
    default:
      return []
  }
}

function describeStock(items: CabinetItem[], t: TFunction, formatter: Formatter): string {
  const stockAmount = getStockAmount(items)
  const expiryDates = items.map(getEffectiveExpiryDate)
  return t(new Set(expiryDates).size > 1 ? 'stock.verdict.mixedStock' : 'stock.verdict.stock', {
    amount: stockAmount
      ? formatter.formatQuantity(stockAmount.quantity, stockAmount.unit)
      : t('cabinet.packCount', { count: sumBy(items, item => item.packCount) }),
    date: formatter.formatDate(expiryDates[0]!),
  })
}

/** What sets the item apart from `subject`. */
export function getMatchNote(match: StockMatch, subject: StockSubject, t: TFunction): string {
  return compact([
    match.kind === 'shared-substance' &&
      t('stock.match.contains', { names: listSharedSubstances(subject, [match]).join(', ') }),
    match.hasOtherForm && t('stock.match.otherForm'),
    match.hasOtherStrength && t('stock.match.otherStrength'),
    match.hasOtherStrength && describeDoseVariant(match.item.medicineKey),
  ]).join(' · ')
}
