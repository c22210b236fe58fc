import { setImmediate as flushMicrotasks } from 'node:timers/promises'
import { AlarmType, AndroidImportance, AndroidVisibility, EventType } from '@notifee/react-native'
import { HOUR_MS, toIsoDateTime } from '@/shared/lib/date'
import { describePlatform, getAdapters, IMPLEMENTATIONS } from './implementations'
import { emitBackgroundEvent, emitForegroundEvent } from './nativeModules/notifee'
import { isAndroid, phone } from './nativeModules/phone'

const LABELS = {
  channels: { dose: 'Doses', expiry: 'Expiry dates', status: 'Status' },
  actions: { take: 'Taken', snooze: 'Snooze', skip: 'Skip' },
}

const dose = {
  id: 'dose-1',
  kind: 'dose',
  fireAt: toIsoDateTime(Date.now() + HOUR_MS),
  title: 'Calcium & D3 <forte>',
  body: '1 tablet\nafter food',
  data: { date: '2027-01-11' },
}
const expiry = { ...dose, id: 'expiry-1', kind: 'expiry', body: '', data: {} }

let notifier
let listener
let unsubscribe

async function connectNotifier(ports) {
  notifier = ports.notifier
  listener = jest.fn(async () => {})
  unsubscribe = notifier.subscribe(listener)
  await notifier.configure(LABELS)
}

async function createEventDetail(pressActionId) {
  await notifier.display(dose, { isSilent: false })
  const { notification } = phone.displayedNotifications.get(dose.id)
  return { notification, ...(pressActionId && { pressAction: { id: pressActionId } }) }
}

afterEach(() => unsubscribe())

describe.each(IMPLEMENTATIONS)('Notifier $name', ({ getPorts, isFake }) => {
  async function pressAction(actionId) {
    if (isFake) return notifier.pressAction(dose, actionId)
    const detail = await createEventDetail(actionId)
    await emitBackgroundEvent({ type: EventType.ACTION_PRESS, detail })
  }

  beforeEach(() => connectNotifier(getPorts()))

  test('schedule stores a notification unchanged and replaces one with the same id', async () => {
    await notifier.schedule({ ...dose, body: '2 tablets' })
    await notifier.schedule(dose)
    await notifier.schedule(expiry)

    expect(await notifier.listPendingNotifications()).toEqual([dose, expiry])
  })

  test('schedule rejects a past fireAt without throwing synchronously', async () => {
    const result = notifier.schedule({ ...dose, fireAt: toIsoDateTime(Date.now() - HOUR_MS) })

    await expect(result).rejects.toThrow('must be in the future')
  })

  test('display replaces a displayed notification with the same id', async () => {
    await notifier.display({ ...dose, body: '2 tablets' }, { isSilent: false })
    await notifier.display(dose, { isSilent: true })

    expect(await notifier.listDisplayedNotifications()).toEqual([dose])
  })

  test.each([
    ['cancelPending', [dose.id], [expiry], [dose, expiry]],
    ['cancelDisplayed', [dose.id], [dose, expiry], [expiry]],
    ['cancelPending', [], [dose, expiry], [dose, expiry]],
    ['cancelDisplayed', [], [dose, expiry], [dose, expiry]],
    ['cancelAll', undefined, [], []],
  ])('%s(%j) removes only what it names', async (method, ids, pending, displayed) => {
    for (const notification of [dose, expiry]) {
      await notifier.schedule(notification)
      await notifier.display(notification, { isSilent: false })
    }
    await notifier[method](ids)

    expect(await notifier.listPendingNotifications()).toEqual(pending)
    expect(await notifier.listDisplayedNotifications()).toEqual(displayed)
  })

  test('hasExactAlarmPermission follows the setting on Android only', async () => {
    expect(await notifier.hasExactAlarmPermission()).toBe(true)
    await phone.device.setPermission('exactAlarms', false)

    expect(await notifier.hasExactAlarmPermission()).toBe(!isAndroid)
  })

  test.each(['take', 'snooze', 'skip'])(
    '%s reaches a listener while subscribed',
    async actionId => {
      await pressAction(actionId)
      unsubscribe()
      await pressAction(actionId)

      expect(listener.mock.calls).toEqual([[{ type: 'action', actionId, notification: dose }]])
    },
  )
})

describe('the Notifier adapter', () => {
  beforeEach(() => connectNotifier(getAdapters()))

  test('maps foreground events and ignores the event for a created trigger', async () => {
    const detail = await createEventDetail()
    for (const type of ['TRIGGER_NOTIFICATION_CREATED', 'DELIVERED', 'PRESS', 'DISMISSED']) {
      emitForegroundEvent({ type: EventType[type], detail })
    }

    const types = listener.mock.calls.map(([{ type }]) => type)
    expect(types).toEqual(['delivered', 'pressed', 'dismissed'])
  })

  test.each([
    ['default', { type: 'pressed' }],
    ['take', { type: 'action', actionId: 'take' }],
  ])('delivers the %s press that launched the app', async (pressActionId, expectedEvent) => {
    unsubscribe()
    phone.initialNotification = await createEventDetail(pressActionId)
    await connectNotifier(getAdapters())
    await flushMicrotasks()

    expect(listener.mock.calls).toEqual([[{ ...expectedEvent, notification: dose }]])
  })

  test('lists no notification that the system created', async () => {
    phone.displayedNotifications.set('0', { notification: { id: '0', title: 'Group summary' } })

    expect(await notifier.listDisplayedNotifications()).toEqual([])
  })

  test('schedules a one-shot at fireAt', async () => {
    await notifier.schedule(dose)

    expect(phone.triggers.get(dose.id).trigger).toMatchObject({
      timestamp: Date.parse(dose.fireAt),
      repeatFrequency: -1,
    })
  })

  describePlatform('android', 'notifications', () => {
    test.each([
      [true, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
      [false, 'SET_AND_ALLOW_WHILE_IDLE'],
    ])('get an alarm when exact alarms are granted: %s', async (isGranted, alarmType) => {
      await phone.device.setPermission('exactAlarms', isGranted)
      await notifier.schedule(dose)

      expect(phone.triggers.get(dose.id)).toMatchObject({
        hasAlarm: true,
        trigger: { alarmManager: { type: AlarmType[alarmType] } },
      })
    })

    test('are audible and private, with escaped text and headless actions', async () => {
      await notifier.schedule(dose)
      await notifier.schedule(expiry)

      const { title, body, android } = phone.triggers.get(dose.id).notification
      expect([title, body]).toEqual(['Calcium &amp; D3 &lt;forte&gt;', '1 tablet<br>after food'])
      expect(android.actions[0]).toEqual({ title: 'Taken', pressAction: { id: 'take' } })
      expect(phone.triggers.get(expiry.id).notification.android.actions).toBeUndefined()
      expect(phone.channels.find(({ id }) => id === android.channelId)).toMatchObject({
        name: 'Doses',
        sound: 'default',
        importance: AndroidImportance.HIGH,
        visibility: AndroidVisibility.PRIVATE,
      })
    })

    test('count as denied while the dose channel is blocked', async () => {
      phone.blockedChannelIds = ['dose']

      expect(await notifier.getPermission()).toBe('denied')
    })

    test('keep the headless task alive until the listener settles', async () => {
      let isHandled = false
      listener.mockImplementation(() => flushMicrotasks().then(() => (isHandled = true)))
      await emitBackgroundEvent({ type: EventType.DELIVERED, detail: await createEventDetail() })

      expect(isHandled).toBe(true)
    })
  })

  describePlatform('ios', 'notifications', () => {
    test('are audible and time-sensitive for doses, with actions that open the app', async () => {
      await notifier.schedule(dose)
      await notifier.schedule(expiry)

      const { title, ios } = phone.triggers.get(dose.id).notification
      expect(title).toBe(dose.title)
      expect(ios).toMatchObject({ sound: 'default', interruptionLevel: 'timeSensitive' })
      expect(phone.triggers.get(expiry.id).notification.ios.interruptionLevel).toBe('active')
      expect(phone.categories.find(({ id }) => id === ios.categoryId).actions).toEqual([
        { id: 'take', title: 'Taken', foreground: true },
        { id: 'snooze', title: 'Snooze', foreground: true },
        { id: 'skip', title: 'Skip', foreground: true },
      ])
    })

    test('make no sound or banner when displayed silently', async () => {
      await notifier.display(dose, { isSilent: true })

      const { ios } = phone.displayedNotifications.get(dose.id).notification
      expect(ios.sound).toBeUndefined()
      expect(ios.foregroundPresentationOptions).toMatchObject({ banner: false, list: true })
    })
  })
})
