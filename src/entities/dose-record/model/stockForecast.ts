import { groupBy, sumBy } from 'es-toolkit'
import {
  getAmountLeft,
  getEffectiveExpiryDate,
  listUsableItems,
  type Cabinet,
  type CabinetItem,
} from '@/entities/cabinet-item'
import {
  getOccurrenceKey,
  isUpcoming,
  iterateOccurrences,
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
  const answeredKeys = new Set(records.map(getDoseKey))
  const isPending = (dose: Occurrence) =>
    isUpcoming(dose, start) && !answeredKeys.has(getOccurrenceKey(dose))
  const remindersByKey = groupBy(
    filterReminders({ reminders, itemsById }, { medicineKey }),
    ({ itemId }) => itemsById.get(itemId)!.medicineKey,
  )

  const forecasts = new Map<string, StockForecast>()
  for (const [key, keyReminders] of Object.entries(remindersByKey)) {
    const items = listUsableItems(itemsByMedicineKey.get(key)!, now.date)
    const doses = mergeOccurrences(keyReminders, start.date, isPending)
    const forecast = simulateConsumption(items, doses, horizonDate)
    if (forecast) forecasts.set(key, forecast)
  }
  return forecasts
}

/** Yields the occurrences of all `reminders` that pass `predicate`, ordered by date. */
function* mergeOccurrences(
  reminders: readonly DoseReminder[],
  fromDate: IsoDate,
  predicate: (occurrence: Occurrence) => boolean,
): Generator<Occurrence> {
  const iterators = reminders.map(reminder => iterateOccurrences(reminder, fromDate))
  const heads = iterators.map(iterator => iterator.next().value)
  for (;;) {
    let earliest: Occurrence | undefined
    for (const head of heads) {
      if (head && (!earliest || head.date < earliest.date)) earliest = head
    }
    if (!earliest) return
    if (predicate(earliest)) yield earliest
    const index = heads.indexOf(earliest)
    heads[index] = iterators[index]!.next().value
  }
}

/** `items` are usable and in order of use. Returns null when `doses` is empty. */
function simulateConsumption(
  items: readonly CabinetItem[],
  doses: Iterable<Occurrence>,
  horizonDate: IsoDate | null,
): StockForecast | null {
  const stockUnit = getStockAmount(items)?.unit
  const batches = items.map(item => ({
    amount: getAmountLeft(item) ?? 0,
    expiryDate: getEffectiveExpiryDate(item),
  }))
  let currentDate: IsoDate | null = null
  let lastsThroughDate: IsoDate | null = null
  let hasExpiringStock = false

  for (const { date, quantity, unit } of doses) {
    if (horizonDate !== null && date > horizonDate) return { kind: 'coversHorizon' }
    if (items.length > 0 && unit !== stockUnit) return { kind: 'untracked' }
    if (date !== currentDate) lastsThroughDate = currentDate
    currentDate = date

    // Only without any item can `quantity` be null here, and then no quantity is covered.
    for (let demand = quantity ?? Infinity; demand > 0;) {
      const batch = batches[0]
      if (!batch) return { kind: 'runsOut', lastsThroughDate, shortageDate: date, hasExpiringStock }
      const isExpired = batch.expiryDate < date
      const usedAmount = isExpired ? 0 : Math.min(batch.amount, demand)
      demand -= usedAmount
      batch.amount -= usedAmount
      hasExpiringStock ||= isExpired
      if (isExpired || batch.amount === 0) batches.shift()
    }
  }
  return currentDate === null ? null : { kind: 'coversCourse' }
}

/** The total over `items`. Null when there is none, an amount is unknown or the units differ. */
export function getStockAmount(items: readonly CabinetItem[]) {
  const unit = items[0]?.unit
  if (!unit || items.some(item => item.unit !== unit || item.unitsPerPack === null)) return null
  return { quantity: sumBy(items, item => getAmountLeft(item)!), unit }
}
