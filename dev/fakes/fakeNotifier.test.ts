import { range } from 'es-toolkit'
import { MINUTE_MS } from '@/shared/lib/date'
import { createTestDevice } from '../../test/helpers/testDevice'

function buildNotification(id, utcTime = '07:00') {
  const fireAt = `2027-01-11T${utcTime}:00.000Z`
  return { id, kind: 'dose', fireAt, title: id, body: '', data: {} }
}

async function createConfiguredDevice(options = {}) {
  const device = createTestDevice(options)
  await device.notifier.configure({ channels: {}, actions: {} })
  return device
}

test('schedule refuses a 65th notification but replaces one of the 64', async () => {
  const { notifier } = await createConfiguredDevice()
  for (const index of range(64)) await notifier.schedule(buildNotification(`dose-${index}`))

  await expect(notifier.schedule(buildNotification('dose-64'))).rejects.toThrow('64 are already')
  await notifier.schedule(buildNotification('dose-0'))

  expect(await notifier.listPendingNotifications()).toHaveLength(64)
})

test('advanceTo fires alarms in time order, including those set on delivery', async () => {
  const { notifier, advanceTo } = await createConfiguredDevice()
  await notifier.schedule(buildNotification('third', '09:00'))
  await notifier.schedule(buildNotification('fourth', '09:01'))
  await notifier.schedule(buildNotification('first', '07:00'))
  notifier.subscribe(async ({ notification }) => {
    if (notification.id === 'first') await notifier.schedule(buildNotification('second', '08:00'))
  })

  await advanceTo('2027-01-11T09:00Z')

  expect(notifier.alerts.map(({ id, shownAt }) => `${id} ${shownAt.slice(11, 16)}`)).toEqual([
    'first 07:00',
    'second 08:00',
    'third 09:00',
  ])
  expect(await notifier.listPendingNotifications()).toMatchObject([{ id: 'fourth' }])
})

test.each([
  ['android', 1],
  ['ios', 0],
])(
  'in the background on %s, the app receives %i delivered events',
  async (platform, eventCount) => {
    const { notifier, lifecycle, advanceTo } = await createConfiguredDevice({ platform })
    const listener = jest.fn()
    notifier.subscribe(listener)
    await notifier.schedule(buildNotification('dose'))
    lifecycle.enterBackground()

    await advanceTo('2027-01-11T12:00')

    expect(listener).toHaveBeenCalledTimes(eventCount)
    expect(await notifier.listDisplayedNotifications()).toHaveLength(1)
  },
)

test('an alarm that was set without the exact alarm permission can fire late', async () => {
  const { notifier, advanceTo } = await createConfiguredDevice({
    permissions: { exactAlarms: 'denied' },
  })
  notifier.inexactAlarmDelayMs = 20 * MINUTE_MS
  await notifier.schedule(buildNotification('dose'))

  await advanceTo('2027-01-11T12:00')

  expect(notifier.alerts).toMatchObject([{ shownAt: '2027-01-11T07:20:00.000Z' }])
})

test('a dropped alarm stays listed and never fires', async () => {
  const { notifier, advanceTo } = await createConfiguredDevice()
  await notifier.schedule(buildNotification('dose'))

  notifier.dropAlarms()
  await advanceTo('2027-01-11T12:00')

  expect(notifier.alerts).toEqual([])
  expect(await notifier.listPendingNotifications()).toHaveLength(1)
})
