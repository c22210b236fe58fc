import { memoize } from 'es-toolkit'
import { getCabinetItem, upsertCabinetItems, type CabinetItem } from '@/entities/cabinet-item'
import { upsertDoseRecords, type DoseRecord } from '@/entities/dose-record'
import { getCurrentRevision, listOccurrences, upsertReminders } from '@/entities/dose-reminder'
import type { IsoDate } from '@/shared/lib/date'
import type { AppServices } from '@/shared/services'
import { buildCabinetItem } from '../test/helpers/buildCabinetItem'
import { buildDoseRecord } from '../test/helpers/buildDoseRecord'
import { buildReminder } from '../test/helpers/buildReminder'

/** Options for the test builders, which run in the page because Node cannot load the app's slices. */
export interface SeedData {
  items?: Partial<CabinetItem>[]
  reminders?: Parameters<typeof buildReminder>[0][]
  doseRecords?: (Partial<DoseRecord> & Pick<DoseRecord, 'itemId'>)[]
  /** Records each dose of `reminders` up to this date as taken. */
  takenThroughDate?: IsoDate
}

/** Writes through the app's repositories, so stores, notifications and the calendar follow. */
export function seedDatabase({ database }: AppServices, data: SeedData) {
  const items = data.items?.map(buildCabinetItem) ?? []
  const reminders = data.reminders?.map(buildReminder) ?? []
  const takenDoses = reminders.flatMap(reminder =>
    data.takenThroughDate
      ? listOccurrences(
          reminder,
          getCurrentRevision(reminder).startDate,
          data.takenThroughDate,
        ).map(occurrence => ({ ...occurrence, itemId: reminder.itemId }))
      : [],
  )

  return database.runTransaction(async transaction => {
    await upsertCabinetItems(transaction, items)
    await upsertReminders(transaction, reminders)
    const getItem = memoize((itemId: string) => getCabinetItem(transaction, itemId))
    const doseRecords = []
    for (const options of [...takenDoses, ...(data.doseRecords ?? [])]) {
      doseRecords.push(buildDoseRecord(await getItem(options.itemId), options))
    }
    await upsertDoseRecords(transaction, doseRecords)
    return { items, reminders }
  })
}
