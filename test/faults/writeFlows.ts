import { storePhoto } from '@/entities/cabinet-item/api/itemPhotos'
import { lookUpGtin } from '@/entities/catalog-product'
import { addItem, mergeIntoItem } from '@/features/add-item/model/addItem'
import { BackupError } from '@/features/backup/model/backupError'
import { exportBackup } from '@/features/backup/model/exportBackup'
import { readBackupFile } from '@/features/backup/model/readBackupFile'
import { restoreBackup } from '@/features/backup/model/restoreBackup'
import { downloadCatalog } from '@/features/download-catalog'
import { editItem, recountItem, setOpening } from '@/features/edit-item/model/editItem'
import { saveReminder } from '@/features/edit-reminder'
import { deleteReminder, pauseReminder } from '@/features/manage-reminder'
import { openDocument } from '@/features/open-leaflet/model/openDocument'
import { recordDose } from '@/features/record-dose'
import { refreshCatalog } from '@/features/refresh-catalog/model/refreshCatalog'
import { removeItems, restoreItem } from '@/features/remove-item/model/removeItems'
import { chooseCalendar } from '@/features/sync-calendar/model/calendarChoice'
import { deleteAllData } from '@/screens/delete-data/deleteAllData'
import type { DoseActionId } from '@/shared/ports'
import { CALENDAR_IDS, type TestApp } from '../helpers'
import { InjectedFaultError } from '../helpers/appProcess'
import { buildCabinetItem } from '../helpers/buildCabinetItem'
import { buildSchedule } from '../helpers/buildReminder'
import { buildReport, FIXTURE_GTINS } from '../register'
import { isUnsavedNotice } from './deviceInspection'
import type { FaultFixture } from './faultFixture'

interface WriteFlow {
  /** Runs without faults. */
  prepare?(fixture: FaultFixture): Promise<unknown>
  /** Rejects or resolves false when the user is told that the action failed. */
  run(fixture: FaultFixture): Promise<unknown>
  isHeadless?: boolean
  /** `countRemainingAndTakenTablets` after a flow that changes it. */
  expectedTabletCount?: number
}

const takePhoto = (app: TestApp) => storePhoto(app.services, 'file:///cache/photo.jpg')

const exportData = ({ app }: FaultFixture) => exportBackup(app.services, async () => false)

function buildReminderInput(options: Parameters<typeof buildSchedule>[0]) {
  const dates = { startDate: '2027-01-10', endDate: '2027-01-12' }
  return { ...buildSchedule({ ...dates, ...options }), itemId: 'alfa', useCalendar: true }
}

function createActionFlow(actionId: DoseActionId): WriteFlow {
  return {
    isHeadless: true,
    // The system removes the notification before it starts the app.
    prepare: ({ app, notification }) => app.device.notifier.cancelDisplayed([notification.id]),
    async run({ app, notification }) {
      await app.device.notifier.pressAction(notification, actionId)
      return !(await app.device.notifier.listDisplayedNotifications()).some(isUnsavedNotice)
    },
  }
}

export const WRITE_FLOWS: Record<string, WriteFlow> = {
  'add an item with a photo': {
    run: async ({ app }) =>
      addItem(app.services, buildCabinetItem({ photoPath: await takePhoto(app) })),
  },
  'add a typed refill of a stored medicine': {
    run: ({ app, item }) =>
      addItem(app.services, buildCabinetItem({ form: 'tablet' }), item.medicineKey),
    expectedTabletCount: 90,
  },
  'merge a duplicate': {
    run: async ({ app, item }) =>
      mergeIntoItem(app.services, item, { ...item, packCount: 1, photoPath: await takePhoto(app) }),
    expectedTabletCount: 90,
  },
  'edit an item and replace its photo': {
    async run({ app, item }) {
      const changes = { packCount: 3, expiryDate: '2029-06-30', photoPath: await takePhoto(app) }
      await editItem(app.services, item, { ...item, ...changes })
    },
    expectedTabletCount: 90,
  },
  'recount an item': {
    run: ({ app, item }) => recountItem(app.services, item.id, 1000),
    expectedTabletCount: 11,
  },
  'mark one of two packs as opened': {
    run: ({ app, item }) =>
      setOpening(app.services, item.id, { openedDate: '2027-01-11', daysAfterOpening: 28 }),
  },
  'delete an item and its reminders': {
    run: ({ app, item }) => removeItems(app.services, [item.id], 'delete'),
    expectedTabletCount: 1,
  },
  'delete an item and keep its reminders': {
    run: ({ app, item }) => removeItems(app.services, [item.id], 'keep'),
    expectedTabletCount: 1,
  },
  'delete an item and move its reminders to a refill': {
    prepare: ({ app, item }) => addItem(app.services, { ...item, packCount: 1, photoPath: null }),
    run: ({ app, item }) => removeItems(app.services, [item.id], 'keep'),
    expectedTabletCount: 31,
  },
  'undo a removal': {
    prepare: ({ app, otherItem }) => removeItems(app.services, [otherItem.id], 'delete'),
    run: ({ app, otherItem }) => restoreItem(app.services, otherItem),
  },
  'save a reminder': {
    run: ({ app }) =>
      saveReminder(
        app.services,
        { mode: 'create' },
        buildReminderInput({ times: ['14:00', '20:00'] }),
      ),
  },
  'edit a reminder': {
    run: ({ app, reminder }) =>
      saveReminder(
        app.services,
        { mode: 'edit', reminderId: reminder.id },
        buildReminderInput({ times: ['09:00'] }),
      ),
  },
  'pause a reminder': { run: ({ app, reminder }) => pauseReminder(app.services, reminder.id) },
  'delete a reminder': { run: ({ app, reminder }) => deleteReminder(app.services, reminder.id) },
  'record a dose': {
    run: ({ app, dueDose }) =>
      recordDose(app.services, { occurrences: [dueDose], status: 'taken' }),
  },
  'undo a dose': {
    run: ({ app, takenDose }) =>
      recordDose(app.services, { occurrences: [takenDose], status: 'cleared' }),
  },
  'press Taken with the app closed': createActionFlow('take'),
  'press Snooze with the app closed': createActionFlow('snooze'),
  'choose another calendar': {
    run: ({ app }) => chooseCalendar(app.services, CALENDAR_IDS.synced),
  },
  'download a leaflet': {
    prepare: ({ app }) => lookUpGtin(app.services, FIXTURE_GTINS.paracetamol),
    run: async ({ app }) =>
      (await openDocument(app.services, { productId: '100123', kind: 'leaflet' })).status ===
      'ready',
  },
  'import the catalog': {
    async prepare({ app, register }) {
      await downloadCatalog(app.services)
      register.setFault({ kind: 'body', body: buildReport(rows => rows.slice(1)) }, 'report')
    },
    run: async ({ app }) => (await downloadCatalog(app.services)) === 'ready',
  },
  'refresh catalog data': {
    async prepare({ app, register }) {
      await refreshCatalog(app.services)
      register.updateProduct('100123', { medicinalProductName: 'Paracetamol Y' })
    },
    run: async ({ app }) =>
      (await refreshCatalog(app.services))!.every(({ outcome }) => outcome !== 'failed'),
  },
  'export a backup': { run: exportData },
  'restore a backup': {
    async prepare(fixture) {
      await exportData(fixture)
      for (const name of ['add an item with a photo', 'edit a reminder', 'undo a dose']) {
        await WRITE_FLOWS[name]!.run(fixture)
      }
      const { backupFiles } = fixture.app.device
      backupFiles.selectFile(backupFiles.sharedFiles[0]!.content)
    },
    async run({ app: { services } }) {
      const backup = await readBackupFile((await services.backupFiles.pickFile())!)
      if (backup instanceof BackupError) throw backup
      await restoreBackup(services, backup)
    },
  },
  'delete all data': {
    async prepare(fixture) {
      await WRITE_FLOWS['download a leaflet']!.prepare!(fixture)
      await WRITE_FLOWS['download a leaflet']!.run(fixture)
    },
    run: ({ app }) => deleteAllData(app.services),
    expectedTabletCount: 0,
  },
}

/** Runs the flow and the reconciliation after it. Rejects with any error that was not injected. */
export async function runFlow(flow: WriteFlow, fixture: FaultFixture) {
  const { app } = fixture
  const outcome = await app.process.runUntilKilled(
    flow.run(fixture).then(
      result => (result === false ? 'failure' : 'success'),
      (error: unknown) => (error instanceof InjectedFaultError ? 'failure' : Promise.reject(error)),
    ),
  )
  await app.waitUntilIdle()
  return outcome ?? 'killed'
}
