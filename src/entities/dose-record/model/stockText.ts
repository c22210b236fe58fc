import type { i18n as I18n, TFunction } from 'i18next'
import { isUsableItem, type CabinetItem } from '@/entities/cabinet-item'
import { getFormatter } from '@/shared/i18n'
import type { IsoDate } from '@/shared/lib/date'
import type { StockForecast } from './stockForecast'

/** `lasts through 17 Jan`. */
export function describeForecast(forecast: StockForecast, today: IsoDate, i18n: I18n) {
  const { t } = i18n
  if (forecast.kind === 'coversHorizon') return null
  if (forecast.kind !== 'runsOut') return t(`doses.stock.${forecast.kind}`)
  const { formatDate, formatRelativeDate } = getFormatter(i18n)
  const { lastsThroughDate, shortageDate } = forecast
  return lastsThroughDate !== null && lastsThroughDate >= today
    ? t('doses.stock.lastsThrough', { date: formatDate(lastsThroughDate, today) })
    : t('doses.stock.notEnough', { date: formatRelativeDate(shortageDate, today) })
}

/** States why none of a medicine's `items` can be taken. Null when one is usable. */
export function describeUnusableStock(items: readonly CabinetItem[], date: IsoDate, t: TFunction) {
  if (items.some(item => isUsableItem(item, date))) return null
  return t(items.some(item => item.packCount > 0) ? 'doses.stock.expired' : 'doses.stock.empty')
}
