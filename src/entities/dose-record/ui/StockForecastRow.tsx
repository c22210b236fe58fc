import { keepPreviousData } from '@tanstack/react-query'
import { compact, sumBy, upperFirst } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { listUsableItems, useCabinet } from '@/entities/cabinet-item'
import { useReminders } from '@/entities/dose-reminder'
import { useFormatter } from '@/shared/i18n'
import { useCurrentTime, useDatabaseQuery } from '@/shared/services'
import { ListRow } from '@/shared/ui'
import { countUnconfirmedDoses } from '../api/unconfirmedDoseQueries'
import { useStockForecasts } from '../model/doseHooks'
import { getStockAmount } from '../model/stockForecast'
import { describeForecast, describeUnusableStock } from '../model/stockText'

interface StockForecastRowProps {
  medicineKey: string
  isOnBuyList?: boolean
}

/** Renders nothing when the medicine has no dose to come. */
export function StockForecastRow({ medicineKey, isOnBuyList }: StockForecastRowProps) {
  const { t, i18n } = useTranslation()
  const { formatQuantity } = useFormatter()
  const cabinet = useCabinet()
  const reminders = useReminders()
  const now = useCurrentTime()
  const forecast = useStockForecasts({ medicineKey }).get(medicineKey)
  const items = cabinet.itemsByMedicineKey.get(medicineKey) ?? []
  const usableItems = listUsableItems(items, now.date)
  const isTracked = forecast !== undefined && forecast.kind !== 'untracked'
  const { data: unconfirmedCount = 0 } = useDatabaseQuery({
    queryKey: ['unconfirmedDoseCount', medicineKey, usableItems[0]?.countedAt, now.timestamp],
    topics: ['doseRecords'],
    load: executor => countUnconfirmedDoses(executor, { cabinet, reminders, now }, medicineKey),
    enabled: isTracked,
    placeholderData: keepPreviousData,
  })
  if (!forecast) return null

  const amount = getStockAmount(usableItems)
  const unusableText = describeUnusableStock(items, now.date, t)
  const amountText = amount
    ? t('doses.stock.amountLeft', { amount: formatQuantity(amount.quantity, amount.unit) })
    : t('doses.stock.packsLeft', { count: sumBy(usableItems, item => item.packCount) })
  const summary = compact([
    !unusableText && describeForecast(forecast, now.date, i18n),
    isOnBuyList && t('doses.stock.onBuyList'),
  ]).join(' · ')
  const lines = compact([
    upperFirst(summary),
    forecast.kind === 'runsOut' && forecast.hasExpiringStock && t('doses.stock.expiresFirst'),
    isTracked && unconfirmedCount > 0 && t('doses.stock.uncertain', { count: unconfirmedCount }),
  ])

  return (
    <ListRow
      icon="package-variant"
      tone={unusableText ? 'danger' : 'primary'}
      title={unusableText ?? amountText}
      detail={lines.join('\n')}
    />
  )
}
