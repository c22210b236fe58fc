import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { AppRegistry, AppState } from 'react-native'
import { getLocales, getTimeZone } from 'react-native-localize'
import type { AppLifecycle, Clock, Connectivity, DeviceLocale, FlagStore } from '@/shared/ports'
import { logError } from './logError'

/** Started by TimeChangeReceiver.kt. */
const TIME_CHANGE_TASK_NAME = 'TimeChange'

export const clock: Clock = { getTimestamp: () => Date.now(), getTimeZone }

export const locale: DeviceLocale = {
  listLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
}

export const lifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') listener().catch(logError)
    })
    return () => subscription.remove()
  },

  subscribeToTimeChange(listener) {
    // A headless task cannot be unregistered.
    let isSubscribed = true
    AppRegistry.registerHeadlessTask(TIME_CHANGE_TASK_NAME, () => async () => {
      if (isSubscribed) await listener().catch(logError)
    })
    return () => (isSubscribed = false)
  },
}

const flagStorage = createAsyncStorage('flags')

export const flagStore: FlagStore = {
  getFlag: key => flagStorage.getItem(key),
  setFlag: (key, value) => flagStorage.setItem(key, value),
  clearFlags: () => flagStorage.clear(),
}

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google server to compute `isInternetReachable`.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected !== null) listener(isConnected)
      }),
  }
}
