import Papa from 'papaparse'
import { cabinetStore } from '@/entities/cabinet-item'
import { getCurrentRevision, reminderStore } from '@/entities/dose-reminder'
import { settingsStore, updateSettings } from '@/entities/settings'
import { seedDatabase } from '../../../../dev/seedDatabase'
import { CALENDAR_IDS, createTestApp } from '../../../../test/helpers'
import { seedHousehold } from '../../../../test/helpers/householdFixture'
import { loadBackupData } from '../api/backupRepository'
import { describeBackupError } from './backupErrorText'
import { MAX_BACKUP_BYTES } from './backupFormat'
import { exportBackup } from './exportBackup'
import { readBackupFile } from './readBackupFile'
import { previewRestore, restoreBackup } from './restoreBackup'

let app, sharedFile, backup

async function readContent(content) {
  app.device.backupFiles.selectFile(content)
  return readBackupFile(await app.services.backupFiles.pickFile())
}

beforeEach(async () => {
  app = await createTestApp()
  await app.runTransaction(updateSettings, { calendarId: CALENDAR_IDS.synced })
  await seedHousehold(app)
  await exportBackup(app.services, async () => false)
  sharedFile = app.device.backupFiles.sharedFiles.pop()
  backup = await readContent(sharedFile.content)
})

test('an empty install restores identical data, keeps a pause and reuses no calendar id', async () => {
  const newApp = await createTestApp({
    permissions: { notifications: 'undetermined', calendar: 'undetermined' },
  })

  await restoreBackup(newApp.services, backup)

  expect(await loadBackupData(newApp.database)).toEqual(await loadBackupData(app.database))
  const states = newApp.getState(reminderStore).map(reminder => getCurrentRevision(reminder).state)
  expect(states).toEqual(['enabled', 'paused', 'enabled'])
  const listFireTimes = async ({ device }) =>
    (await device.notifier.listPendingNotifications()).map(({ fireAt }) => fireAt).sort()
  expect(await listFireTimes(newApp)).toEqual(await listFireTimes(app))
  const calendarIds = newApp.device.calendar.listSeries().map(series => series.calendarId)
  expect(calendarIds).toHaveLength(2)
  expect(calendarIds).not.toContain(CALENDAR_IDS.synced)
})

test('the file has readable columns, a byte order mark and no formula', () => {
  const { data: rows } = Papa.parse(sharedFile.content, { header: true, skipEmptyLines: true })

  expect(sharedFile.fileName).toBe('doseshelf-backup-2027-01-11.csv')
  expect(sharedFile.content).toMatch(/^\ufefftype,name,/)
  expect(rows.filter(row => row.type === 'item')).toMatchObject([
    { name: 'Żółcień', strength: '500 mg', batch: "'007", unitsPerPack: '30' },
    { expiryDate: '2027-05-31', batch: "'12E3", packCount: '2' },
    { name: "'=SUM(A1)", dosageNote: 'Say "ah", swallow;\nthen rest', unitsPerPack: '120,5' },
  ])
  expect(rows.flatMap(Object.values).filter(cell => /^[-=+@]/.test(cell))).toEqual([])
})

test('a Polish phone exports semicolons', async () => {
  await app.device.setLanguage('pl')

  await exportBackup(app.services, async () => false)

  expect(app.device.backupFiles.sharedFiles[0].content).toMatch(/^\ufefftype;name;/)
})

test.each([true, false])(
  'sharing an unrestorable file follows the answer %s',
  async isConfirmed => {
    await seedDatabase(app.services, { items: [{ name: 'x'.repeat(121) }] })
    const confirmUnrestorable = jest.fn(async () => isConfirmed)

    await exportBackup(app.services, confirmUnrestorable)

    expect(confirmUnrestorable).toHaveBeenCalledWith(
      expect.objectContaining({ reason: 'invalidValue' }),
    )
    expect(app.device.backupFiles.sharedFiles).toHaveLength(Number(isConfirmed))
  },
)

test('a malformed third record is refused with its row and column', async () => {
  const error = await readContent(sharedFile.content.replace('2027-05-31,2,', '2027-05-31,two,'))

  expect(describeBackupError(error, app.services.i18n.t)).toBe(
    "Row 4, column packCount: “two” isn't a valid value here.",
  )
})

test('a file that is not UTF-8 is refused', async () => {
  const bytes = Buffer.from(sharedFile.content.slice(1), 'latin1')

  expect(await readContent(bytes)).toMatchObject({ reason: 'notUtf8' })
})

test('a file over the size limit is refused without being read', async () => {
  const file = { name: 'large.csv', sizeBytes: MAX_BACKUP_BYTES + 1, readText: jest.fn() }

  expect(await readBackupFile(file)).toMatchObject({ reason: 'tooLarge' })
  expect(file.readText).not.toHaveBeenCalled()
})

test('a restore removes later data and keeps the calendar choice and remaining photos', async () => {
  await seedDatabase(app.services, {
    items: [{ id: 'later', name: 'Dolvira', photoPath: 'photos/later.jpg' }],
    reminders: [{ itemId: 'later', useCalendar: true, endDate: '2027-01-12' }],
    doseRecords: [{ itemId: 'later', date: '2027-01-03' }],
  })
  await app.device.files.writeFile('photos/later.jpg', new Uint8Array([1]))
  await app.waitUntilIdle()

  expect(await previewRestore(app.services, backup)).toMatchObject({
    storedCounts: { items: 4, reminders: 4, doseRecords: 6 },
    keptPhotoCount: 1,
    keptDoseCount: 0,
    deletedPhotoPaths: ['photos/later.jpg'],
    changedReminderTitles: ['Dolvira 500 mg'],
  })
  await restoreBackup(app.services, backup)

  expect(await loadBackupData(app.database)).toEqual(backup.data)
  expect(app.device.files.listPaths()).toEqual(['photos/openPack.jpg'])
  expect(app.getState(cabinetStore).itemsById.get('openPack').photoPath).toBe('photos/openPack.jpg')
  expect(app.getState(settingsStore).calendarId).toBe(CALENDAR_IDS.synced)
  expect(JSON.stringify(app.device.store.getState())).not.toContain('Dolvira')
})
