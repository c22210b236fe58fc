import type { TFunction } from 'i18next'
import type { CabinetItem } from '@/entities/cabinet-item'
import type { CatalogProduct } from '@/entities/catalog-product'
import { MATCH_KINDS, type StockMatch } from '../model/stockMatches'
import { listProductChoices, type StockSubject } from '../model/stockSubject'
import type { StockVerdict } from '../model/stockVerdict'

export type StockRow = { key: string } & (
  | { type: 'header'; title: string }
  | { type: 'match'; match: StockMatch; subject: StockSubject }
  | { type: 'item'; item: CabinetItem }
  | { type: 'product'; product: CatalogProduct; subject: StockSubject }
)

function createSection(title: string, rows: StockRow[]): StockRow[] {
  return rows.length > 0 ? [{ type: 'header', key: title, title }, ...rows] : []
}

export function listMatchRows({ matches, subject }: StockVerdict, t: TFunction): StockRow[] {
  return MATCH_KINDS.flatMap(kind =>
    createSection(
      t(`stock.sections.${kind}`),
      matches
        .filter(match => match.kind === kind)
        .map(match => ({ type: 'match', key: match.item.id, match, subject })),
    ),
  )
}

export function listSearchRows(
  items: readonly CabinetItem[],
  products: readonly CatalogProduct[],
  t: TFunction,
): StockRow[] {
  return [
    ...createSection(
      t('stock.sections.same-medicine'),
      items.map(item => ({ type: 'item', key: item.id, item })),
    ),
    ...createSection(
      t('stock.sections.catalog'),
      listProductChoices(products).map(choice => ({
        type: 'product',
        key: choice.subject.medicineKey,
        ...choice,
      })),
    ),
  ]
}
