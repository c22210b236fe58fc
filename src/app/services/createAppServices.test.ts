import { settingsStore, updateSettings } from '@/entities/settings'
import { NewerDatabaseError } from '@/shared/database'
import { deviceStore } from '@/shared/store'
import { createTestApp } from '../../../test/helpers'
import { createDoseFixture } from '../../../test/helpers/doseFixture'

const NOTIFICATION = {
  id: 'status',
  kind: 'status',
  fireAt: '2027-01-11T05:00:00.000Z',
  title: '',
  body: '',
  data: {},
}

describe('start', () => {
  test.each([/database.open/, /CREATE TABLE cabinetItems/, /FROM settings/])(
    'succeeds on a second call after a failure at %s',
    async pattern => {
      const app = await createTestApp({ isHeadless: true })
      app.process.injectFault({ effect: 'fail', pattern })

      await expect(app.services.start()).rejects.toThrow('Injected fault')
      await app.services.start()
      await app.runTransaction(updateSettings, { notifyTime: '10:00' })

      expect(app.getState(settingsStore).notifyTime).toBe('10:00')
    },
  )

  test('refuses a newer database without changing its file', async () => {
    const app = await createTestApp()
    await app.database.execute('PRAGMA user_version = 999')
    const expectedBytes = app.exportDatabaseBytes()

    await expect(app.restart()).rejects.toThrow(NewerDatabaseError)
    await app.device.lifecycle.enterForeground()
    await app.device.notifier.dismissNotification(NOTIFICATION)

    expect(app.exportDatabaseBytes().equals(expectedBytes)).toBe(true)
    expect(app.takeLoggedErrors()).toEqual([expect.any(NewerDatabaseError)])
  })

  test('does not reset a corrupt database or touch the device', async () => {
    const app = await createTestApp({ isHeadless: true, databaseBytes: Buffer.alloc(4096, 'x') })

    await expect(app.restart()).rejects.toThrow('not a database')
    await expect(app.restart()).rejects.toThrow('not a database')

    expect(app.process.portCalls.filter(call => !call.startsWith('database.'))).toEqual([])
  })

  test('cleans up storage only once per process', async () => {
    const app = await createTestApp()

    await app.services.start()
    await app.waitUntilIdle()

    expect(app.device.fileStore.cacheClearCount).toBe(1)
  })

  test('succeeds when cleaning up storage fails', async () => {
    const app = await createTestApp({ isHeadless: true })
    app.process.injectFault({ effect: 'fail', pattern: /clearCache/ })

    await app.services.start()
    await app.waitUntilIdle()

    expect(app.takeLoggedErrors()).toHaveLength(1)
  })
})

describe('a commit', () => {
  test.each([
    ['doseRecords', 1],
    ['purchaseEntries', 0],
  ])('to %s starts %i reconciliations', async (topic, expectedCount) => {
    const { services } = await createTestApp()
    const reconcileDevice = jest.spyOn(services, 'reconcileDevice')

    await services.database.runTransaction(async ({ markChanged }) => markChanged(topic))

    expect(reconcileDevice).toHaveBeenCalledTimes(expectedCount)
  })

  test('resolves when the store refresh fails, and the next foreground repairs the store', async () => {
    const app = await createTestApp()

    await app.services.database.runTransaction(async transaction => {
      await updateSettings(transaction, { notifyTime: '10:00' })
      app.process.injectFault({ effect: 'fail', pattern: /FROM settings/ })
    })
    expect(app.getState(settingsStore).notifyTime).toBe('09:00')

    await app.device.lifecycle.enterForeground()
    expect(app.getState(settingsStore).notifyTime).toBe('10:00')
  })
})

test('a changed zone, language and connectivity reach the running app', async () => {
  const app = await createTestApp()

  await app.device.setTimeZone('America/Los_Angeles')
  await app.device.setLanguage('pl')
  app.device.network.setOnline(false)

  expect(app.getState(deviceStore)).toMatchObject({
    isOnline: false,
    now: { date: '2027-01-10', time: '22:00' },
  })
  expect(app.services.i18n.language).toBe('pl')
})

test('a zone change moves the pending doses while the app is closed', async () => {
  const { app } = await createDoseFixture({ now: '2027-01-11T05:00' })
  await app.restart({ isHeadless: true })

  app.device.clock.setTimeZone('Europe/Athens')
  await app.device.lifecycle.broadcastTimeChange()

  const notifications = await app.device.notifier.listPendingNotifications()
  expect(notifications.map(({ fireAt }) => fireAt).sort()[0]).toBe('2027-01-11T06:00:00.000Z')
})

test('a notification event that races start shares its migration', async () => {
  const app = await createTestApp({ isHeadless: true })

  await Promise.all([app.device.notifier.dismissNotification(NOTIFICATION), app.services.start()])

  expect(app.process.portCalls.filter(call => call === 'database.open')).toHaveLength(1)
})
