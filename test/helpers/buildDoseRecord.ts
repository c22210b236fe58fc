import type { CabinetItem } from '@/entities/cabinet-item'
import { getMedicineSnapshot, type DoseRecord } from '@/entities/dose-record'
import type { Occurrence } from '@/entities/dose-reminder'
import { toIsoDateTime } from '@/shared/lib/date'
import { createUuid } from '@/shared/lib/uuid'
import { toTimestamp } from '@/shared/lib/zonedTime'

/**
 * One tablet of `item`, taken on time without a deduction. The dose is unscheduled unless
 * `overrides` holds an occurrence.
 */
export function buildDoseRecord(
  item: CabinetItem,
  { doseNumber, ...overrides }: Partial<DoseRecord & Pick<Occurrence, 'doseNumber'>> = {},
): DoseRecord {
  const {
    date = '2027-01-10',
    time = '08:00',
    timeZone = 'Europe/Warsaw',
    status = 'taken',
  } = overrides
  return {
    ...getMedicineSnapshot(item),
    id: createUuid(),
    reminderId: null,
    doseTimeId: null,
    date,
    time,
    status,
    takenAt: status === 'taken' ? toIsoDateTime(toTimestamp(date, time, timeZone)) : null,
    timeZone,
    personName: null,
    doseText: '1 tablet',
    quantity: 100,
    unit: 'tablet',
    deductions: [],
    ...overrides,
  }
}
