import {
  applyCurrentDose,
  getOccurrenceKey,
  listOccurrences,
  type DoseReminder,
} from '@/entities/dose-reminder'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import type { SqlExecutor } from '@/shared/ports'
import { listDoseRecords } from '../api/doseRecordRepository'
import { listDoseSnoozes } from '../api/doseSnoozeRepository'
import { getDoseKey } from './doseRecord'
import { getDuePeriod, getUnansweredStatus, isRequested } from './doseStatus'

/** Returns `reminder` with its current dose in each occurrence that is still due or snoozed. */
export async function reviseDueDoses(
  executor: SqlExecutor,
  reminder: DoseReminder,
  now: ZonedTime,
): Promise<DoseReminder> {
  const duePeriod = getDuePeriod(now)
  const snoozes = await listDoseSnoozes(executor)
  const fromDate = [duePeriod.start, ...snoozes].map(({ date }) => date).sort()[0]!
  const records = await listDoseRecords(executor, { reminderId: reminder.id, fromDate })
  const answeredKeys = new Set(records.map(getDoseKey))
  return listOccurrences(reminder, fromDate, now.date)
    .filter(occurrence => {
      const key = getOccurrenceKey(occurrence)
      const snooze = snoozes.find(candidate => getOccurrenceKey(candidate) === key) ?? null
      return (
        !answeredKeys.has(key) && isRequested(getUnansweredStatus(occurrence, snooze, duePeriod))
      )
    })
    .reduce(applyCurrentDose, reminder)
}
