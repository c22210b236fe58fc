import { difference, unionBy } from 'es-toolkit'
import {
  getCabinetItem,
  listCabinetItemsByMedicineKeys,
  upsertCabinetItems,
} from '@/entities/cabinet-item'
import {
  deleteDoseRecordsByIds,
  deleteObsoleteSnoozes,
  getMedicineSnapshot,
  listDoseRecordsByIds,
  loadDayContext,
  loadDoseEntries,
  reviseDueDoses,
  toDoseEntry,
  upsertDoseRecords,
  type DoseEntry,
  type DoseRecord,
} from '@/entities/dose-record'
import {
  listReminders,
  reapplyRevisions,
  upsertReminders,
  type Dose,
  type OccurrenceRef,
} from '@/entities/dose-reminder'
import type { Transaction } from '@/shared/database'
import { toIsoDateTime } from '@/shared/lib/date'
import { getCurrentTime, type ZonedTime } from '@/shared/lib/zonedTime'
import type { SqlExecutor } from '@/shared/ports'
import type { AppServices } from '@/shared/services'
import { applyAnswer, type DoseAnswer } from './applyAnswer'

interface UnscheduledDose extends Dose {
  /** The id of the new record, chosen by the caller so that a repeated call adds nothing. */
  id: string
  itemId: string
  personName: string | null
}

type DoseTarget =
  | { occurrences: readonly OccurrenceRef[] }
  | { recordIds: readonly string[] }
  | { unscheduledDose: UnscheduledDose }

export type DoseRequest = DoseTarget &
  DoseAnswer & {
    /** Allows `taken` and `skipped` to replace an existing record. */
    isCorrection?: boolean
  }

export class FutureDoseTimeError extends Error {
  override readonly name = 'FutureDoseTimeError'
}

/**
 * The only route by which a dose is answered, corrected or cleared. Records, stock and snoozes
 * change in one transaction. A dose that no longer exists is ignored, and so is one that is already
 * answered, unless the request is a correction. Returns the records that it wrote.
 */
export function recordDose(
  { database, clock }: AppServices,
  request: DoseRequest,
): Promise<DoseRecord[]> {
  const { status, takenTime, isCorrection = false } = request

  return database.runTransaction(async transaction => {
    const now = getCurrentTime(clock)
    if (takenTime && takenTime.timestamp > now.timestamp) {
      throw new FutureDoseTimeError(
        `takenTime must not be after ${toIsoDateTime(now.timestamp)}, ` +
          `received ${toIsoDateTime(takenTime.timestamp)}`,
      )
    }

    const entries = (await loadTargetEntries(transaction, request, now)).filter(({ record }) =>
      status === 'cleared' ? record !== null : record === null || isCorrection,
    )
    if (entries.length === 0) return []

    const medicineKeys = entries.map(({ medicineKey }) => medicineKey)
    const items = await listCabinetItemsByMedicineKeys(transaction, medicineKeys)
    const { records, changedItems } = applyAnswer(entries, request, items, now)

    if (status === 'cleared') {
      await clearRecords(transaction, entries, now)
    } else {
      await upsertDoseRecords(transaction, records)
      await deleteObsoleteSnoozes(transaction, now.timestamp)
    }
    await upsertCabinetItems(transaction, changedItems)
    return records
  })
}

async function clearRecords(transaction: Transaction, entries: DoseEntry[], now: ZonedTime) {
  const recordIds = entries.map(({ record }) => record!.id)
  await deleteDoseRecordsByIds(transaction, recordIds)
  const doses = entries.flatMap(({ reminderId, doseTimeId, date }) =>
    reminderId && doseTimeId ? { reminderId, doseTimeId, date } : [],
  )
  const reminders = await listReminders(transaction)
  const context = await loadDayContext(transaction, now)
  const reappliedReminders = reapplyRevisions(reminders, doses, context)

  const revisedReminders = []
  for (const reminder of unionBy(reappliedReminders, reminders, ({ id }) => id)) {
    const hasClearedDose = doses.some(({ reminderId }) => reminderId === reminder.id)
    revisedReminders.push(
      hasClearedDose ? await reviseDueDoses(transaction, reminder, now) : reminder,
    )
  }
  await upsertReminders(transaction, difference(revisedReminders, reminders))
}

async function loadTargetEntries(
  executor: SqlExecutor,
  target: DoseTarget,
  now: ZonedTime,
): Promise<DoseEntry[]> {
  if ('occurrences' in target) return loadDoseEntries(executor, target.occurrences, now)
  if ('recordIds' in target) {
    return (await listDoseRecordsByIds(executor, target.recordIds)).map(toDoseEntry)
  }

  const { id, itemId, ...dose } = target.unscheduledDose
  const [record = null] = await listDoseRecordsByIds(executor, [id])
  return [
    {
      ...dose,
      ...getMedicineSnapshot(await getCabinetItem(executor, itemId)),
      key: id,
      reminderId: null,
      doseTimeId: null,
      date: now.date,
      time: now.time,
      status: 'due',
      record,
      snooze: null,
      occurrence: null,
    },
  ]
}
