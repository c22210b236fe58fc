import { upsertHistoryCutoffs } from '@/entities/dose-record'
import { listOccurrences } from '@/entities/dose-reminder'
import { insertPurchaseEntries } from '@/entities/purchase-entry'
import { updateSettings } from '@/entities/settings'
import { pauseReminder } from '@/features/manage-reminder'
import { recordDose } from '@/features/record-dose'
import { seedDatabase } from '../../dev/seedDatabase'
import { FIXTURE_GTINS } from '../register'
import type { TestApp } from './testApp'

const CREATED_AT = '2027-01-02T10:00:00.000Z'

/** Stores every kind of user data, with values that spreadsheets tend to damage. */
export async function seedHousehold(app: TestApp): Promise<void> {
  const { services } = app
  const { reminders } = await seedDatabase(services, {
    items: [
      {
        id: 'openPack',
        name: 'Żółcień',
        gtin: FIXTURE_GTINS.paracetamol,
        catalogProductId: '100123',
        manufacturer: 'Zakłady Łódź',
        activeSubstances: ['Paracetamolum', 'Coffeinum'],
        batch: '007',
        expiryDate: '2027-02-01',
        usedUnitCount: 2900,
        photoPath: 'photos/openPack.jpg',
      },
      { id: 'sealedPack', name: 'Żółcień', batch: '12E3', expiryDate: '2027-05-31', packCount: 2 },
      {
        id: 'syrup',
        name: '=SUM(A1)',
        strength: '1/2',
        dosageNote: 'Say "ah", swallow;\nthen rest',
        unit: 'ml',
        unitsPerPack: 12_050,
        openedDate: '2027-01-03',
        daysAfterOpening: 90,
      },
    ],
    reminders: [
      {
        itemId: 'openPack',
        personName: 'Teściowa',
        doseText: '1,5',
        quantity: 150,
        times: ['08:00', '20:00'],
        endDate: '2027-01-31',
        useCalendar: true,
      },
      {
        itemId: 'syrup',
        doseText: '2,5 ml',
        quantity: 250,
        unit: 'ml',
        scheduleKind: 'weekdays',
        weekdays: [1, 4],
        doseCount: 20,
      },
    ],
    doseRecords: [{ itemId: 'sealedPack', time: '13:15' }],
  })
  const [course, pausedReminder] = reminders
  await seedDatabase(services, {
    reminders: [
      {
        itemId: 'openPack',
        previousReminderId: course!.id,
        scheduleKind: 'interval',
        intervalDays: 2,
        startDate: '2027-02-01',
      },
    ],
  })
  const [skippedDose, ...takenDoses] = listOccurrences(course!, '2027-01-09', '2027-01-10')
  await recordDose(services, { occurrences: [skippedDose!], status: 'skipped' })
  await recordDose(services, { occurrences: takenDoses, status: 'taken' })
  await pauseReminder(services, pausedReminder!.id)

  await app.runTransaction(upsertHistoryCutoffs, [{ reminderId: course!.id, date: '2027-01-05' }])
  await app.runTransaction(insertPurchaseEntries, [
    {
      id: 'line',
      name: "'Plastry'",
      medicineKey: null,
      dismissedShortageId: null,
      createdAt: CREATED_AT,
    },
    {
      id: 'dismissal',
      name: 'Żółcień',
      medicineKey: 'key',
      dismissedShortageId: 'expired/false',
      createdAt: CREATED_AT,
    },
  ])
  await app.runTransaction(updateSettings, {
    notifyTime: '18:30',
    expiryRules: [
      { id: 'early', daysBefore: 14, enabled: true },
      { id: 'sameDay', daysBefore: 0, enabled: false },
    ],
  })
  await app.device.files.writeFile('photos/openPack.jpg', new Uint8Array([1]))
  await app.waitUntilIdle()
}
