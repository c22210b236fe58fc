import { listDoseRecords } from '@/entities/dose-record'
import { createSyncFixture } from '../helpers/syncFixture'
import {
  expectDeviceToMatchReminders,
  expectStoresToMatchTables,
  isUnsavedNotice,
  readPersistentState,
} from './deviceInspection'
import { createFaultFixture } from './faultFixture'
import { runFlow, WRITE_FLOWS } from './writeFlows'

/** Every call that needs space. A SQL deletion does too, for its journal. */
const FULL_DISK = {
  effect: 'fail-always',
  pattern:
    /\b(INSERT|UPDATE|DELETE|ALTER|CREATE|VACUUM)\b|downloadFile|sliceFile|cropToSquare|shareFile|setFlag|calendar\.(create|delete)/,
}

test.each(Object.entries(WRITE_FLOWS))(
  '%s: fails on a full disk without a change, and succeeds when space returns',
  async (_name, flow) => {
    const fixture = await createFaultFixture()
    const { app } = fixture
    await flow.prepare?.(fixture)
    await app.restart()
    const initialState = await readPersistentState(app)

    await app.restart({ isHeadless: flow.isHeadless, fault: FULL_DISK })
    expect(await runFlow(flow, fixture)).toBe('failure')
    await app.restart({ fault: FULL_DISK })
    expect(await readPersistentState(app)).toEqual(initialState)
    await expectStoresToMatchTables(app)

    app.process.clearFault()
    expect(await runFlow(flow, fixture)).toBe('success')
    await expectStoresToMatchTables(app)
    await expectDeviceToMatchReminders(app)
  },
)

test('SQLITE_FULL during a catalog import leaves the data intact and the connection usable', async () => {
  const fixture = await createFaultFixture()
  const { app } = fixture
  const initialState = await readPersistentState(app)
  // SQLite raises the limit to the current size of the file.
  await app.database.execute('PRAGMA max_page_count = 1')

  expect(await runFlow(WRITE_FLOWS['import the catalog'], fixture)).toBe('failure')
  expect(app.takeLoggedErrors().map(String)).toEqual([expect.stringContaining('SQLITE_FULL')])
  expect(await readPersistentState(app)).toEqual(initialState)

  await app.database.execute('PRAGMA max_page_count = 10000')
  expect(await runFlow(WRITE_FLOWS['import the catalog'], fixture)).toBe('success')
})

describe.each(['android', 'ios'])('alerts on a full disk, %s', platform => {
  test('each dose sounds once, also beyond the notifications that were pending', async () => {
    const { app, notifier, addReminder, listAlertTimes, listDisplayed } = await createSyncFixture({
      platform,
    })
    const times = ['08:00', '10:00', '12:00', '14:00', '16:00', '18:00']
    await addReminder({ times })
    await app.restart({ fault: FULL_DISK })

    const expectedTimes = []
    for (let day = 11; day <= 22; day++) {
      for (const time of times) {
        expectedTimes.push(`01-${day} ${time}`)
        await app.advanceTo(`2027-01-${day}T${time}:10`)
        for (const entry of await listDisplayed()) await notifier.pressNotification(entry)
      }
    }

    expect(listAlertTimes()).toEqual(expectedTimes)
  })

  test('pending alerts survive a start at which the notifier cannot store any either', async () => {
    const { app, addReminder, listAlertTimes } = await createSyncFixture({ platform })
    await addReminder({ endDate: '2027-01-13' })
    const pattern = new RegExp(`${FULL_DISK.pattern.source}|notifier.schedule`)

    await app.restart({ fault: { ...FULL_DISK, pattern } })
    await app.advanceTo('2027-01-14T12:00')

    expect(listAlertTimes()).toEqual(['01-11 08:00', '01-12 08:00', '01-13 08:00'])
  })

  test('an answer that was not saved stays on screen until it is given again', async () => {
    const { app, addReminder, pressAction, takeFirstDoses, listDisplayed } =
      await createSyncFixture({ platform })
    const reminder = await addReminder({ endDate: '2027-01-13' })
    app.process.injectFault(FULL_DISK)
    await app.advanceTo('2027-01-11T08:00')

    await pressAction('take')
    await app.restart()
    expect((await listDisplayed()).map(isUnsavedNotice)).toEqual([true])

    await takeFirstDoses(reminder)
    expect(await listDisplayed()).toEqual([])
    expect(await listDoseRecords(app.database)).toHaveLength(1)
  })
})
