import { settingsStore, updateSettings } from '@/entities/settings'
import { createTestApp } from '.'

test('a restart keeps committed data and detaches the previous services', async () => {
  const app = await createTestApp()
  await app.runTransaction(updateSettings, { notifyTime: '10:00' })
  const previousProcess = app.process
  await app.restart()
  const callCount = previousProcess.portCalls.length

  await app.device.lifecycle.enterForeground()

  expect(app.getState(settingsStore).notifyTime).toBe('10:00')
  expect(previousProcess.portCalls).toHaveLength(callCount)
})

test.each([
  { pattern: /INSERT INTO expiryRules/, expectedTime: '09:00' },
  { pattern: /runTransaction/, expectedTime: '10:00' },
])(
  'a kill after $pattern leaves notifyTime at $expectedTime',
  async ({ pattern, expectedTime }) => {
    const app = await createTestApp()
    const fault = app.process.injectFault({ effect: 'kill-after', pattern })

    await app.process.runUntilKilled(app.runTransaction(updateSettings, { notifyTime: '10:00' }))
    await app.restart()

    expect(fault.isTriggered).toBe(true)
    expect(app.getState(settingsStore).notifyTime).toBe(expectedTime)
  },
)

test('an injected failure rejects only the selected call', async () => {
  const app = await createTestApp()
  app.process.injectFault({ effect: 'fail', pattern: /INSERT/, callNumber: 2 })

  await expect(app.runTransaction(updateSettings, { notifyTime: '10:00' })).rejects.toThrow(
    'INSERT INTO expiryRules',
  )
  await app.runTransaction(updateSettings, { notifyTime: '11:00' })

  expect(app.getState(settingsStore).notifyTime).toBe('11:00')
})

test('an exported database file opens in another app', async () => {
  const app = await createTestApp()
  await app.runTransaction(updateSettings, { notifyTime: '10:00' })
  await app.waitUntilIdle()

  const otherApp = await createTestApp({ databaseBytes: app.exportDatabaseBytes() })

  expect(otherApp.getState(settingsStore).notifyTime).toBe('10:00')
})
