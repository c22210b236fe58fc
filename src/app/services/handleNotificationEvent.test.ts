import { openedNotificationStore } from '@/features/sync-notifications/model/openedNotification'
import { createSyncFixture } from '../../../test/helpers/syncFixture'

describe.each(['android', 'ios'])('on %s', platform => {
  /** The app is closed, and a notification for items `a` and `b` has just been displayed. */
  async function createFixture(time = '08:00') {
    const fixture = await createSyncFixture({ platform })
    const reminder = await fixture.addReminder({ times: [time] })
    await fixture.addReminder({ times: [time], itemId: 'b' })
    await fixture.app.advanceTo(`2027-01-11T${time}`)
    await fixture.app.restart({ isHeadless: true })
    return { ...fixture, reminder }
  }

  test.each([
    ['take', 'taken'],
    ['skip', 'skipped'],
  ])('%s records each dose once and keeps the other notifications', async (actionId, status) => {
    const { notifier, listDisplayed, listRecords } = await createFixture()
    const expectedNotifications = await notifier.listPendingNotifications()
    const [notification] = await listDisplayed()

    await Promise.all([
      notifier.pressAction(notification, actionId),
      notifier.pressAction(notification, actionId),
    ])

    expect(await listRecords()).toMatchObject([{ status }, { status }])
    expect(await notifier.listPendingNotifications()).toEqual(expectedNotifications)
    expect(await listDisplayed()).toEqual([])
  })

  test.each(['skip', 'snooze'])('a stale %s changes nothing', async actionId => {
    const { notifier, listPendingTimes, listRecords, pressAction } = await createFixture()
    const notification = await pressAction('take')
    const expectedRecords = await listRecords()
    await notifier.pressAction(notification, actionId)
    expect(await listRecords()).toEqual(expectedRecords)
    expect((await listPendingTimes())[0]).toBe('01-12 08:00')
  })

  test('a snooze is scheduled before the handler resolves, and can be repeated', async () => {
    const { app, notifier, listAlertTimes, listDisplayed, pressAction } = await createFixture()
    const [notification] = await listDisplayed()
    await notifier.pressAction(notification, 'snooze')
    await app.restart({ isHeadless: true })
    await app.advanceTo('2027-01-11T08:15')
    await pressAction('snooze')
    await app.advanceTo('2027-01-11T08:20')
    await notifier.pressAction(notification, 'snooze')
    await app.advanceTo('2027-01-11T12:00')
    expect(listAlertTimes()).toEqual(['01-11 08:00', '01-11 08:15', '01-11 08:30'])
  })

  test('a snoozed notification leaves out a dose that was taken meanwhile', async () => {
    const { app, reminder, listDisplayed, pressAction, takeFirstDoses } = await createFixture()
    await pressAction('snooze')
    await takeFirstDoses(reminder)
    await app.advanceTo('2027-01-11T08:15')
    expect(await listDisplayed()).toMatchObject([
      { title: 'Medicine at 08:00', body: 'Beta 5 mg: 1 tablet' },
    ])
  })

  test('a dose that is snoozed past midnight belongs to the previous day', async () => {
    const { app, listAlertTimes, listRecords, pressAction } = await createFixture('23:55')
    await pressAction('snooze')
    await app.advanceTo('2027-01-12T00:12')
    await pressAction('take')
    expect(listAlertTimes()).toEqual(['01-11 23:55', '01-12 00:10'])
    expect(await listRecords()).toMatchObject([{ date: '2027-01-11' }, { date: '2027-01-11' }])
  })

  test.each([/INSERT INTO doseRecords/, /database.open/])(
    'a failure at %s is reported until the doses are answered',
    async pattern => {
      const { app, notifier, listDisplayed, listRecords, pressAction } = await createFixture()
      app.process.injectFault({ effect: 'fail-always', pattern })
      const notification = await pressAction('take')
      await app.restart()

      expect(await listRecords()).toEqual([])
      expect(await listDisplayed()).toMatchObject([
        { title: "Your answer wasn't saved", body: expect.stringContaining('Beta 5 mg') },
      ])

      await notifier.pressAction(notification, 'take')
      expect(await listDisplayed()).toEqual([])
    },
  )

  test('a press before the start is kept for navigation', async () => {
    const { app, notifier, listDisplayed, listRecords } = await createFixture()
    const [notification] = await listDisplayed()
    await notifier.pressNotification(notification)
    await app.services.start()
    expect(app.getState(openedNotificationStore)).toEqual(notification)
    expect(await listRecords()).toEqual([])
  })
})
