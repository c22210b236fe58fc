import { cabinetStore, getAmountLeft } from '@/entities/cabinet-item'
import { listOccurrences } from '@/entities/dose-reminder'
import { deleteReminder, pauseReminder } from '@/features/manage-reminder'
import { recordDose } from '@/features/record-dose'
import { createSyncFixture } from '../../../../test/helpers/syncFixture'
import { loadBackupData } from '../api/backupRepository'
import { previewRestore, restoreBackup } from './restoreBackup'

let fixture, app, reminder, backup

async function createBackup() {
  const createdAt = new Date(app.device.clock.getTimestamp()).toISOString()
  return { createdAt, data: await loadBackupData(app.database) }
}

const applyBackup = () => fixture.runAction(restoreBackup(app.services, backup))
const getTabletCount = () => getAmountLeft(app.getState(cabinetStore).itemsById.get('a')) / 100

function answerFirstDose(status) {
  const occurrences = listOccurrences(reminder, '2027-01-11', '2027-01-11').slice(0, 1)
  return fixture.runAction(recordDose(app.services, { occurrences, status, isCorrection: true }))
}

const SCHEDULE = { times: ['08:00', '20:00'], endDate: '2027-01-11' }

beforeEach(async () => {
  fixture = await createSyncFixture()
  app = fixture.app
  reminder = await fixture.addReminder(SCHEDULE)
  backup = await createBackup()
  await app.advanceTo('2027-01-11T07:50')
})

test('a dose taken after the backup is not requested again and is deducted once', async () => {
  const records = await answerFirstDose('taken')
  expect(await previewRestore(app.services, backup)).toMatchObject({
    keptDoseCount: 1,
    changedReminderTitles: [],
  })

  await applyBackup()
  await applyBackup()

  expect(await fixture.listRecords()).toEqual(records)
  expect(await fixture.listPendingTimes()).toEqual(['01-11 20:00'])
  expect(getTabletCount()).toBe(29)
  await answerFirstDose('cleared')
  expect(getTabletCount()).toBe(30)
})

test('a dose from a pack that the backup lacks is deducted from a restored pack', async () => {
  await fixture.addItems({ id: 'later', name: 'Alfa', strength: '5 mg', expiryDate: '2027-01-31' })
  expect(await answerFirstDose('taken')).toMatchObject([{ deductions: [{ itemId: 'later' }] }])

  await applyBackup()

  expect(await fixture.listRecords()).toMatchObject([{ deductions: [{ itemId: 'a' }] }])
  expect(getTabletCount()).toBe(29)
})

test('a dose of a recreated reminder answers the same dose of the restored one', async () => {
  await deleteReminder(app.services, reminder.id)
  await fixture.takeFirstDoses(await fixture.addReminder(SCHEDULE))

  await applyBackup()

  expect(await fixture.listRecords()).toMatchObject([{ reminderId: reminder.id }])
  expect(await fixture.listPendingTimes()).toEqual(['01-11 20:00'])
})

test("another person's dose answers no restored dose", async () => {
  await fixture.takeFirstDoses(await fixture.addReminder({ ...SCHEDULE, personName: 'Child' }))

  await applyBackup()

  expect(await fixture.listRecords()).toMatchObject([{ personName: 'Child' }])
  expect(await fixture.listPendingTimes()).toEqual(['01-11 08:00', '01-11 20:00'])
})

test.each([
  ['skipped', 'taken'],
  ['taken', 'skipped'],
  ['taken', 'taken'],
])('a dose %s in the backup and %s on the phone is taken once', async (restored, stored) => {
  await answerFirstDose(restored)
  backup = await createBackup()
  await answerFirstDose('cleared')
  await answerFirstDose(stored)

  await applyBackup()

  expect(await fixture.listRecords()).toMatchObject([{ status: 'taken' }])
  expect(getTabletCount()).toBe(29)
})

test('a snoozed dose alerts again unless the restore deletes its reminder', async () => {
  await fixture.addReminder({ ...SCHEDULE, itemId: 'b' })
  await app.advanceTo('2027-01-11T08:00')
  await fixture.pressAction('snooze')

  await applyBackup()

  expect(await fixture.listPendingTimes()).toEqual(['01-11 08:15', '01-11 20:00'])
  expect(JSON.stringify(await fixture.listPending())).not.toContain('Beta')
})

test.each([
  ['paused', () => pauseReminder(app.services, reminder.id)],
  ['deleted', () => deleteReminder(app.services, reminder.id)],
  ['edited', () => fixture.editReminder(reminder.id, { times: ['08:00'] })],
])(
  'previewRestore names a reminder that was %s after the backup',
  async (_name, changeReminder) => {
    await changeReminder()

    expect((await previewRestore(app.services, backup)).changedReminderTitles).toEqual([
      'Alfa 5 mg',
    ])
  },
)
