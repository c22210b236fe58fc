import { keepPreviousData } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useCabinet } from '@/entities/cabinet-item'
import { useReminders, type Occurrence } from '@/entities/dose-reminder'
import { addDays } from '@/shared/lib/date'
import { useCurrentTime, useDatabaseQuery } from '@/shared/services'
import { loadDoseLog } from '../api/doseLogQueries'
import { listDoseRecords } from '../api/doseRecordRepository'
import { listDoseEntries, type DoseSources } from './doseEntry'
import type { DoseQuery } from './doseRecord'
import { getDuePeriod, isRequested } from './doseStatus'
import { forecastStock, type ForecastOptions, type StockForecast } from './stockForecast'

export function useDoseSources(): DoseSources {
  const reminders = useReminders()
  const { itemsById } = useCabinet()
  return useMemo(() => ({ reminders, itemsById }), [reminders, itemsById])
}

/** `entries` is undefined until the records are read, so an answered dose never shows as open. */
export function useDoseEntries(query: DoseQuery) {
  const sources = useDoseSources()
  const now = useCurrentTime()
  const { data, isError, refetch } = useDatabaseQuery({
    queryKey: ['doseLog', query],
    topics: ['doseRecords', 'doseSnoozes'],
    load: executor => loadDoseLog(executor, query),
  })
  const entries = useMemo(() => data && listDoseEntries(sources, data, now), [sources, data, now])
  return { entries, isError, refetch }
}

/** The occurrences that are due or snoozed, in time order. Empty until the records are read. */
export function useDueDoses(): Occurrence[] {
  const { date } = useCurrentTime()
  const { entries } = useDoseEntries({ fromDate: addDays(date, -1), toDate: date })
  return useMemo(
    () =>
      (entries ?? [])
        .filter(({ status }) => isRequested(status))
        .map(({ occurrence }) => occurrence!),
    [entries],
  )
}

/** Empty until today's records are read. */
export function useStockForecasts({
  medicineKey,
  horizonDays,
}: ForecastOptions): ReadonlyMap<string, StockForecast> {
  const cabinet = useCabinet()
  const reminders = useReminders()
  const now = useCurrentTime()
  const fromDate = getDuePeriod(now).start.date
  const { data: records } = useDatabaseQuery({
    queryKey: ['doseRecords', fromDate],
    topics: ['doseRecords'],
    load: executor => listDoseRecords(executor, { fromDate }),
    placeholderData: keepPreviousData,
  })
  return useMemo(
    () =>
      records
        ? forecastStock({ cabinet, reminders, records, now }, { medicineKey, horizonDays })
        : new Map(),
    [cabinet, reminders, records, now, medicineKey, horizonDays],
  )
}
