import type { TFunction } from 'i18next'
import { describeMedicine } from '@/entities/cabinet-item'
import type { BuyLine } from '@/entities/purchase-entry'

export function getLineName(line: BuyLine, t: TFunction): string {
  return line.entry ? line.entry.name : describeMedicine(line.shortage.item, t)
}

/** Holds the names only: the recipient learns nothing about people or doses. */
export function formatBuyList(lines: readonly BuyLine[], t: TFunction): string {
  const lineTexts = lines.map(line => `- ${getLineName(line, t)}`)
  return [`${t('stock.buyList.title')}:`, ...lineTexts].join('\n')
}
