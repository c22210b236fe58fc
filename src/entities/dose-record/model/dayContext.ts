import { useMemo } from 'react'
import type { DayContext } from '@/entities/dose-reminder'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import type { SqlExecutor } from '@/shared/ports'
import { useCurrentTime, useDatabaseQuery } from '@/shared/services'
import { listDoseRecords } from '../api/doseRecordRepository'

export async function loadDayContext(executor: SqlExecutor, now: ZonedTime): Promise<DayContext> {
  const records = await listDoseRecords(executor, { fromDate: now.date, toDate: now.date })
  return { now, answeredDoseTimeIds: new Set(records.flatMap(record => record.doseTimeId ?? [])) }
}

/** Has no answered dose times until today's records are read. */
export function useDayContext(): DayContext {
  const now = useCurrentTime()
  const { data } = useDatabaseQuery({
    queryKey: ['dayContext', now.date],
    topics: ['doseRecords'],
    load: executor => loadDayContext(executor, now),
  })
  return useMemo(() => ({ answeredDoseTimeIds: new Set(), ...data, now }), [data, now])
}
