import { useMemo } from 'react'
import type { DayContext } from '@/entities/dose-reminder'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import type { SqlExecutor } from '@/shared/ports'
import { useCurrentTime, useDatabaseQuery } from '@/shared/services'
import { listDoseRecords } from '../api/doseRecordRepository'
import { getDoseKey } from './doseRecord'

export async function loadDayContext(executor: SqlExecutor, now: ZonedTime): Promise<DayContext> {
  const records = await listDoseRecords(executor, { fromDate: now.date })
  return { now, answeredKeys: new Set(records.map(getDoseKey)) }
}

/** Has no answered keys until the records are read. */
export function useDayContext(): DayContext {
  const now = useCurrentTime()
  const { data } = useDatabaseQuery({
    queryKey: ['dayContext', now.date],
    topics: ['doseRecords'],
    load: executor => loadDayContext(executor, now),
  })
  return useMemo(() => ({ answeredKeys: new Set(), ...data, now }), [data, now])
}
