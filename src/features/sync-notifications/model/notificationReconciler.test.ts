import { range } from 'es-toolkit'
import { pauseReminder } from '@/features/manage-reminder'
import { addDays } from '@/shared/lib/date'
import { createSyncFixture } from '../../../../test/helpers/syncFixture'
import { listAlertKeys } from './alert'
import { alertStatusStore, getAlertProblem } from './alertStatus'
import { displayTestNotice } from './statusNotices'

const getProblem = app => getAlertProblem(app.getState(alertStatusStore))

/** Clears the notification list without an event, as iOS does. */
const clearDisplayed = app => app.device.store.setState({ displayedNotifications: [] })

describe.each(['android', 'ios'])('on %s', platform => {
  const createFixture = (options = {}) => createSyncFixture({ platform, ...options })

  test('reconciling again, or after an unrelated change, writes nothing', async () => {
    const { app, notifier, addReminder, editItem } = await createFixture()
    await addReminder({ times: ['08:00', '14:00'] })
    await app.advanceTo('2027-01-11T09:00')
    await editItem('a', { batch: 'AB12' })
    const writeCount = notifier.writes.length
    await editItem('a', { packCount: 2 })
    app.process.portCalls.length = 0

    for (let count = 0; count < 3; count++) await app.services.reconcileDevice()

    expect(notifier.writes).toHaveLength(writeCount)
    expect(
      app.process.portCalls.filter(call => /INSERT|UPDATE|DELETE|configure/.test(call)),
    ).toEqual([])
  })

  test('an ignored dose and the later ones each keep one notification with one id', async () => {
    const { app, addReminder, listAlertTimes, listDisplayed, listPending } = await createFixture()
    await addReminder({ times: ['08:00', '14:00'], doseCount: 4 })
    const listIds = async () =>
      [...(await listDisplayed()), ...(await listPending())].map(({ id }) => id)
    const expectedIds = await listIds()
    await app.advanceTo('2027-01-11T09:00')

    for (let count = 0; count < 3; count++) await app.services.reconcileDevice()

    expect([new Set(expectedIds).size, await listIds()]).toEqual([4, expectedIds])
    await app.advanceTo('2027-01-11T15:00')
    expect(listAlertTimes()).toEqual(['01-11 08:00', '01-11 14:00'])
  })

  test('a restart schedules lost notifications again, within 30 statements', async () => {
    const { app, notifier, addCalendarReminder } = await createFixture()
    await addCalendarReminder()
    const expectedNotifications = await notifier.listPendingNotifications()
    notifier.dropPendingNotifications()
    await app.restart()
    expect(await notifier.listPendingNotifications()).toEqual(expectedNotifications)
    expect(app.database.statementCount).toBeLessThanOrEqual(30)
  })

  test('a large household misses nothing before it is asked to open the app', async () => {
    const fixture = await createFixture({ now: '2027-01-11T05:00' })
    await fixture.addItems(
      ...range(60).map(index => ({
        id: `item${index}`,
        name: `Item ${index}`,
        expiryDate: addDays('2027-01-20', index * 30),
      })),
    )
    for (const index of range(8)) {
      await fixture.addReminder({
        itemId: `item${index}`,
        personName: 'Mum',
        times: ['08:00', '14:00', '20:00'],
      })
    }
    await fixture.addReminder({
      personName: 'Child',
      times: ['06:00', '14:00', '22:00'],
      doseCount: 21,
    })

    // 21 for the child, 39 for 13 whole days, 2 expiry notices and 2 requests to open the app.
    expect(await fixture.notifier.listPendingNotifications()).toHaveLength(64)
    expect((await fixture.listPending()).flatMap(listAlertKeys)).toHaveLength(21 + 39 * 8)
    expect(await fixture.listPendingTimes('expiry')).toEqual(['01-13 09:00', '01-20 09:00'])
    expect(await fixture.listPendingTimes('status')).toEqual(['01-23 08:00', '01-24 08:00'])
  })

  test.each([
    [62, 0],
    [63, 2],
  ])(
    '%i doses and 2 expiry notices need %i requests to open the app',
    async (doseCount, expectedCount) => {
      const { notifier, addReminder, listPending } = await createFixture()
      await addReminder({ doseCount })
      expect(await notifier.listPendingNotifications()).toHaveLength(64)
      expect(await listPending('status')).toHaveLength(expectedCount)
    },
  )

  test('ignored notifications never fill the notification list', async () => {
    const { app, addReminder, listDisplayed } = await createFixture()
    await addReminder({ times: ['08:00', '10:00', '12:00', '14:00', '16:00', '18:00'] })
    await app.advanceTo('2027-01-15T19:00')
    const displayed = await listDisplayed()
    expect([displayed.length, displayed.at(-1).fireAt]).toEqual([20, '2027-01-15T17:00:00.000Z'])
  })

  test('a test notification survives reconciliation', async () => {
    const { app, listDisplayed } = await createFixture()
    await displayTestNotice(app.services)
    await app.services.reconcileDevice()
    expect(await listDisplayed()).toMatchObject([{ title: 'Test notification' }])
  })

  describe('a daily dose at 21:00', () => {
    test.each([
      ['19:00', 'Europe/London', ['01-11T21:00', '01-12T21:00']],
      ['21:30', 'Europe/London', ['01-11T20:00', '01-12T21:00']],
      ['20:30', 'Europe/Helsinki', ['01-11T19:30', '01-12T19:00']],
      ['21:30', 'America/New_York', ['01-11T20:00', '01-13T02:00']],
      ['19:00', 'Asia/Tokyo', ['01-11T18:00', '01-12T12:00']],
    ])('sounds once when the zone changes at %s to %s', async (time, timeZone, expectedTimes) => {
      const { app, notifier, addCalendarReminder, listEventTimes } = await createFixture()
      await addCalendarReminder({ times: ['21:00'] })
      app.device.lifecycle.enterBackground()
      await app.advanceTo(`2027-01-11T${time}`)
      clearDisplayed(app)

      await app.device.setTimeZone(timeZone)
      await app.advanceTo('2027-01-13T03:00Z')

      expect(notifier.alerts.map(alert => alert.shownAt.slice(5, 16))).toEqual(expectedTimes)
      expect(listEventTimes('2027-01-15')[0]).toBe('01-13 21:00')
    })
  })

  describe('the clock', () => {
    test('set back an hour does not repeat a dismissed alert', async () => {
      const { app, addReminder, listAlertTimes } = await createFixture()
      await addReminder()
      await app.advanceTo('2027-01-11T08:30')
      clearDisplayed(app)
      app.device.clock.setTime('2027-01-11T07:30')
      await app.restart()
      await app.advanceTo('2027-01-12T09:00')
      expect(listAlertTimes()).toEqual(['01-11 08:00', '01-12 08:00'])
    })

    test('set back a day asks for no dose that was taken or since paused', async () => {
      const fixture = await createFixture()
      const takenReminder = await fixture.addReminder()
      const pausedReminder = await fixture.addReminder({ itemId: 'b', times: ['09:00'] })
      await fixture.takeFirstDoses(takenReminder)
      await fixture.app.advanceTo('2027-01-12T07:00')
      await fixture.runAction(pauseReminder(fixture.app.services, pausedReminder.id))

      fixture.app.device.clock.setTime('2027-01-11T07:00')
      await fixture.app.restart()

      expect((await fixture.listPendingTimes()).slice(0, 2)).toEqual(['01-12 08:00', '01-13 08:00'])
    })

    test.each(['2027-01-12T07:00', '2028-01-11T07:00'])(
      'set to %s and back loses no alert',
      async time => {
        const { app, notifier, addReminder, listDisplayed } = await createFixture()
        await addReminder({ times: ['10:00', '20:00'] })
        const expectedNotifications = await notifier.listPendingNotifications()

        app.device.clock.setTime(time)
        await app.advanceTo(time)
        app.device.clock.setTime('2027-01-11T07:00')
        await app.restart()

        expect(await notifier.listPendingNotifications()).toEqual(expectedNotifications)
        expect(await listDisplayed()).toEqual([])
        notifier.alerts.length = 0
        await app.advanceTo('2027-01-12T21:00')
        expect(notifier.alerts).toHaveLength(4)
      },
    )
  })

  describe('a dose that is saved just before its time', () => {
    test.each(['07:59:59.500', '08:00:05'])('sounds once when reconciled at %s', async time => {
      const { app, notifier, addReminder } = await createFixture({ now: '2027-01-11T07:59:59' })
      jest.spyOn(notifier, 'getPermission').mockImplementationOnce(async () => {
        app.device.clock.setTime(`2027-01-11T${time}`)
        return 'granted'
      })
      await addReminder()
      clearDisplayed(app)
      await app.restart()
      await app.advanceTo('2027-01-11T09:00')
      expect(notifier.alerts).toMatchObject([{ title: 'Medicine at 08:00' }])
    })
  })

  describe('a failure', () => {
    test('to schedule one notification spares the others, and that dose sounds late', async () => {
      const { app, addReminder, listAlertTimes, listPendingTimes } = await createFixture()
      app.process.injectFault({ effect: 'fail', pattern: /notifier.schedule/ })
      await addReminder({ doseCount: 3 })
      expect(await listPendingTimes()).toEqual(['01-12 08:00', '01-13 08:00'])
      expect(getProblem(app)).toBe('failed')

      await app.advanceTo('2027-01-11T10:00')
      await app.restart()
      expect([listAlertTimes(), getProblem(app)]).toEqual([['01-11 10:00'], null])
    })

    test('to replace a notification does not leave the old dose pending', async () => {
      const { app, addReminder, editReminder, listPending } = await createFixture()
      const { id } = await addReminder({ doseCount: 2 })
      app.process.injectFault({ effect: 'fail', pattern: /notifier.schedule/ })
      await editReminder(id, { times: ['08:00'], quantity: 50 })
      expect(await listPending()).toMatchObject([{ body: 'Alfa 5 mg: ½ tablet' }])
    })

    test('to write the alert log does not stop scheduling', async () => {
      const { app, addReminder, listAlertTimes } = await createFixture()
      app.process.injectFault({ effect: 'fail-always', pattern: /INSERT INTO alertLog/ })
      await addReminder()
      await app.advanceTo('2027-01-12T09:00')
      expect([listAlertTimes(), getProblem(app)]).toEqual([
        ['01-11 08:00', '01-12 08:00'],
        'failed',
      ])
    })
  })

  test('a change of permission creates every trigger again', async () => {
    const { app, notifier, addReminder } = await createFixture({
      permissions: { notifications: 'undetermined' },
    })
    await addReminder()
    expect(getProblem(app)).toBe('undetermined')
    notifier.writes.length = 0
    await app.device.setPermission('notifications', true)
    expect(notifier.writes.map(({ method }) => method)).toEqual(Array(64).fill('schedule'))
  })
})

describe('on android only', () => {
  test('a start after a force stop sets every alarm again and shows the overdue dose', async () => {
    const { app, notifier, addReminder, listAlertTimes } = await createSyncFixture()
    await addReminder()
    notifier.dropAlarms()
    await app.advanceTo('2027-01-12T10:00')
    await app.restart()
    await app.advanceTo('2027-01-13T10:00')
    expect(listAlertTimes()).toEqual(['01-12 10:00', '01-13 08:00'])
  })

  test('two late inexact alarms each sound once', async () => {
    const { app, notifier, addReminder, listAlertTimes } = await createSyncFixture({
      permissions: { exactAlarms: 'denied' },
    })
    notifier.inexactAlarmDelayMs = 20 * 60_000
    await addReminder({ personName: 'Mum' })
    await addReminder({ personName: 'Child' })
    expect(getProblem(app)).toBe('inexact')

    await app.advanceTo('2027-01-11T12:00')
    expect(notifier.alerts.map(({ title }) => title.split(' ')[0])).toEqual(['Mum', 'Child'])

    await app.device.setPermission('exactAlarms', true)
    await app.advanceTo('2027-01-12T12:00')
    expect(listAlertTimes()).toEqual(['01-11 08:20', '01-11 08:20', '01-12 08:00', '01-12 08:00'])
  })

  test('a dose that fired without permission sounds once permission is granted', async () => {
    const { app, addReminder, listAlertTimes } = await createSyncFixture({
      permissions: { notifications: 'denied' },
    })
    await addReminder()
    await app.advanceTo('2027-01-12T09:00')
    await app.restart()
    expect(getProblem(app)).toBe('denied')

    await app.device.setPermission('notifications', true)
    await app.restart()
    expect(listAlertTimes()).toEqual(['01-12 09:00'])
  })
})

test('on ios, opening the app removes the requests to open it', async () => {
  const { app, addReminder, listAlertTimes, listDisplayed } = await createSyncFixture({
    platform: 'ios',
  })
  await addReminder({ times: ['08:00', '20:00'] })
  app.device.lifecycle.enterBackground()
  await app.advanceTo('2027-02-11T09:00')
  expect(listAlertTimes('status')).toEqual(['02-10 08:00', '02-11 08:00'])

  await app.restart()
  expect((await listDisplayed()).filter(({ kind }) => kind === 'status')).toEqual([])
})
