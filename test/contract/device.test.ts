import { setImmediate as flushMicrotasks } from 'node:timers/promises'
import { DeviceEventEmitter, Linking } from 'react-native'
import { readProjectFile } from '../native-projects/projectFiles'
import { describePlatform, getAdapters, IMPLEMENTATIONS } from './implementations'
import { RNCNetInfo } from './nativeModules/device'
import { phone, runHeadlessTask, setAppState } from './nativeModules/phone'

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'))

describe.each(IMPLEMENTATIONS)('the $name', ({ getPorts, isFake }) => {
  const getSystemUiState = () => phone.device.systemUi.store.getState()

  test('Clock and DeviceLocale follow the system settings', async () => {
    const { clock, locale } = getPorts()
    expect([clock.getTimeZone(), locale.listLanguageCodes()]).toEqual(['Europe/Warsaw', ['en']])

    await phone.device.setTimeZone('Europe/London')
    await phone.device.setLanguage('pl')

    expect([clock.getTimeZone(), locale.listLanguageCodes()]).toEqual(['Europe/London', ['pl']])
    expect(clock.getTimestamp()).toBeGreaterThanOrEqual(phone.device.clock.getTimestamp())
  })

  test('AppLifecycle calls a listener on each return to the app while subscribed', () => {
    const reopenApp = isFake
      ? () => phone.device.lifecycle.enterForeground()
      : () => ['inactive', 'background', 'active'].forEach(setAppState)
    const listener = jest.fn(async () => {})
    const unsubscribe = getPorts().lifecycle.subscribeToForeground(listener)
    reopenApp()
    unsubscribe()
    reopenApp()

    expect(listener).toHaveBeenCalledTimes(1)
  })

  describePlatform('android', 'AppLifecycle', () => {
    test('keeps the time change task running until the listener settles', async () => {
      const [, taskName] = /TASK_NAME = "(\w+)"/.exec(
        readProjectFile('android/app/src/main/java/app/doseshelf/TimeChangeReceiver.kt'),
      )
      const onHandled = jest.fn()
      getPorts().lifecycle.subscribeToTimeChange(() => flushMicrotasks().then(onHandled))

      await (isFake ? phone.device.lifecycle.broadcastTimeChange() : runHeadlessTask(taskName))

      expect(onHandled).toHaveBeenCalledTimes(1)
    })
  })

  test('Connectivity reports the state and each change without a probe request', async () => {
    const listener = jest.fn()
    const unsubscribe = getPorts().connectivity.subscribe(listener)
    await flushMicrotasks()
    expect(listener).toHaveBeenLastCalledWith(true)

    phone.device.network.setOnline(false)
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', await RNCNetInfo.getCurrentState())
    unsubscribe()

    expect(listener).toHaveBeenLastCalledWith(false)
    expect(fetchSpy).not.toHaveBeenCalled()
  })

  test('FlagStore keeps a flag until clearFlags', async () => {
    const { flagStore } = getPorts()
    await flagStore.setFlag('sortOrder', 'name')
    expect(await flagStore.getFlag('sortOrder')).toBe('name')

    await flagStore.clearFlags()
    expect(await flagStore.getFlag('sortOrder')).toBeNull()
  })

  test('SystemUi shares text and hides the splash screen', async () => {
    await getPorts().systemUi.shareText('Apap 500 mg')
    await getPorts().systemUi.hideSplashScreen()

    expect(getSystemUiState()).toMatchObject({
      sharedTexts: ['Apap 500 mg'],
      isSplashScreenVisible: false,
    })
  })

  describePlatform('android', 'SystemUi', () => {
    test.each(['notifications', 'exactAlarms', 'battery'])('opens the %s settings', async page => {
      await getPorts().systemUi.openSettings(page)

      expect(getSystemUiState().openedSettingsPages).toEqual([page])
    })
  })
})

describePlatform('ios', 'the SystemUi adapter', () => {
  test("opens the app's own page for the notification settings", async () => {
    await getAdapters().systemUi.openSettings('notifications')

    expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  })
})
