import {
  getAmountLeft,
  getCabinetItem,
  markRecounted,
  upsertCabinetItems,
  type CabinetItem,
} from '@/entities/cabinet-item'
import {
  listDoseEntries,
  listDoseRecords,
  loadDayContext,
  loadDoseLog,
  loadDoseSources,
  type DoseFilter,
} from '@/entities/dose-record'
import {
  listOccurrences,
  listReminders,
  reviseReminder,
  upsertReminders,
  type RevisionChanges,
} from '@/entities/dose-reminder'
import { recordDose } from '@/features/record-dose'
import { toIsoDateTime, type IsoDate } from '@/shared/lib/date'
import type { Hundredths } from '@/shared/lib/quantity'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import { seedDatabase, type SeedData } from '../../dev/seedDatabase'
import { createTestApp } from './testApp'

const ITEM_ID = 'item'

/** By default: 30 tablets, one a day at 08:00 since 1 January, and the clock at 08:04 on the 11th. */
export async function createDoseFixture({
  now = '2027-01-11T08:04',
  items: [firstItem, ...otherItems] = [],
  reminders: reminderOptions = [{}],
}: SeedData & { now?: string } = {}) {
  const app = await createTestApp({ now })
  const { services } = app
  const { database, clock } = services
  const { reminders } = await seedDatabase(services, {
    items: [{ id: ITEM_ID, ...firstItem }, ...otherItems],
    reminders: reminderOptions.map(options => ({ itemId: ITEM_ID, ...options })),
  })

  const getItem = (id = ITEM_ID) => getCabinetItem(database, id)
  const listDoses = (fromDate = '2027-01-11', toDate = fromDate) =>
    reminders.flatMap(reminder => listOccurrences(reminder, fromDate, toDate))

  async function updateItem(getChanges: (item: CabinetItem) => Partial<CabinetItem>, id = ITEM_ID) {
    const item = await getItem(id)
    await database.runTransaction(transaction =>
      upsertCabinetItems(transaction, [{ ...item, ...getChanges(item) }]),
    )
  }

  return {
    app,
    services,
    reminders,
    getItem,
    updateItem,
    /** The occurrences of the reminders as they were seeded. */
    listDoses,
    getAmount: async (id?: string) => getAmountLeft(await getItem(id)),
    listRecords: () => listDoseRecords(database),
    takeDoses: (fromDate?: IsoDate, toDate?: IsoDate) =>
      recordDose(services, { occurrences: listDoses(fromDate, toDate), status: 'taken' }),
    recountItem: (amount: Hundredths, id?: string) =>
      updateItem(
        item => ({
          ...markRecounted(item, toIsoDateTime(clock.getTimestamp())),
          packCount: 1,
          usedUnitCount: item.unitsPerPack! - amount,
        }),
        id,
      ),
    async listEntries(fromDate = '2027-01-11', toDate = fromDate, filter: DoseFilter = {}) {
      const sources = await loadDoseSources(database, await listReminders(database))
      const log = await loadDoseLog(database, { ...filter, fromDate, toDate })
      return listDoseEntries(sources, log, getCurrentTime(clock))
    },
    reviseFirstReminder: (changes: RevisionChanges) =>
      database.runTransaction(async transaction => {
        const [reminder] = await listReminders(transaction)
        const context = await loadDayContext(transaction, getCurrentTime(clock))
        await upsertReminders(transaction, [reviseReminder(reminder!, changes, context)])
      }),
  }
}
