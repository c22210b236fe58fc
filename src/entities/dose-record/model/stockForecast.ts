import { groupBy, sumBy } from 'es-toolkit'
import {
  getAmountLeft,
  getEffectiveExpiryDate,
  listUsableItems,
  type Cabinet,
  type CabinetItem,
} from '@/entities/cabinet-item'
import {
  isOccurrenceFixed,
  iterateOccurrencesByDate,
  type DoseReminder,
  type Occurrence,
} from '@/entities/dose-reminder'
import { addDays, type IsoDate } from '@/shared/lib/date'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import { filterReminders } from './doseEntry'
import { getDoseKey, type DoseRecord } from './doseRecord'
import { getDuePeriod } from './doseStatus'

export type StockForecast =
  /** An amount is unknown, or the doses and the packs have different units. */
  | { kind: 'untracked' }
  /** The stock covers every remaining dose. */
  | { kind: 'coversCourse' }
  /** The stock covers every dose within `horizonDays`; later doses were not examined. */
  | { kind: 'coversHorizon' }
  | {
      kind: 'runsOut'
      /** The last date of which every dose is covered. Null when there is none. */
      lastsThroughDate: IsoDate | null
      /** The date of the first dose that is not covered. */
      shortageDate: IsoDate
      /** Some of the stock expires before it would be used. */
      hasExpiringStock: boolean
    }

export interface ForecastSources {
  cabinet: Pick<Cabinet, 'itemsById' | 'itemsByMedicineKey'>
  reminders: readonly DoseReminder[]
  /** Must include every record from the start date of the due period on. */
  records: readonly DoseRecord[]
  now: ZonedTime
}

export interface ForecastOptions {
  medicineKey?: string
  /** Doses more than this many days after today are ignored. Without it, expiry is the bound. */
  horizonDays?: number
}

/** Returns a forecast for each medicine key that has a due or upcoming unanswered dose. */
export function forecastStock(
  { cabinet: { itemsById, itemsByMedicineKey }, reminders, records, now }: ForecastSources,
  { medicineKey, horizonDays }: ForecastOptions = {},
): Map<string, StockForecast> {
  const { start } = getDuePeriod(now)
  const horizonDate = horizonDays === undefined ? null : addDays(now.date, horizonDays)
  const context = { now: start, answeredKeys: new Set(records.map(getDoseKey)) }
  const fixedDates = new Set([start.date, ...records.map(({ date }) => date)])
  const isPending = (dose: Occurrence) =>
    !fixedDates.has(dose.date) || !isOccurrenceFixed(dose, context)
  const remindersByKey = groupBy(
    filterReminders({ reminders, itemsById }, { medicineKey }),
    ({ itemId }) => itemsById.get(itemId)!.medicineKey,
  )

  const forecasts = new Map<string, StockForecast>()
  for (const [key, keyReminders] of Object.entries(remindersByKey)) {
    const items = listUsableItems(itemsByMedicineKey.get(key)!, now.date)
    const days = iterateOccurrencesByDate(keyReminders, start.date)
    const forecast = simulateConsumption(items, days, isPending, horizonDate)
    if (forecast) forecasts.set(key, forecast)
  }
  return forecasts
}

/** `items` are usable and in order of use. Returns null when no dose is pending. */
function simulateConsumption(
  items: readonly CabinetItem[],
  days: Iterable<Occurrence[]>,
  isPending: (dose: Occurrence) => boolean,
  horizonDate: IsoDate | null,
): StockForecast | null {
  const stockUnit = getStockAmount(items)?.unit
  const batches = items.map(item => ({
    amount: getAmountLeft(item) ?? 0,
    expiryDate: getEffectiveExpiryDate(item),
  }))
  let lastsThroughDate: IsoDate | null = null
  let hasExpiringStock = false

  for (const doses of days) {
    const { date } = doses[0]!
    let demand = 0
    for (const dose of doses) {
      if (!isPending(dose)) continue
      if (horizonDate !== null && date > horizonDate) return { kind: 'coversHorizon' }
      if (items.length > 0 && dose.unit !== stockUnit) return { kind: 'untracked' }
      // Only without any item can `quantity` be null here, and then no quantity is covered.
      demand += dose.quantity ?? Infinity
    }
    if (demand === 0) continue

    while (demand > 0) {
      const batch = batches[0]
      if (!batch) return { kind: 'runsOut', lastsThroughDate, shortageDate: date, hasExpiringStock }
      const isExpired = batch.expiryDate < date
      const usedAmount = isExpired ? 0 : Math.min(batch.amount, demand)
      demand -= usedAmount
      batch.amount -= usedAmount
      hasExpiringStock ||= isExpired
      if (isExpired || batch.amount === 0) batches.shift()
    }
    lastsThroughDate = date
  }
  return lastsThroughDate === null ? null : { kind: 'coversCourse' }
}

/** The total over `items`. Null when there is none, an amount is unknown or the units differ. */
export function getStockAmount(items: readonly CabinetItem[]) {
  const unit = items[0]?.unit
  if (!unit || items.some(item => item.unit !== unit || item.unitsPerPack === null)) return null
  return { quantity: sumBy(items, item => getAmountLeft(item)!), unit }
}
