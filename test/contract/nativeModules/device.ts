import { eventEmitterMethods, getSystemSettings, isAndroid, phone } from './phone'

export const PlatformConstants = {
  getConstants: () => ({
    isTesting: true,
    Version: 36,
    osVersion: '26.0',
    reactNativeVersion: { major: 0, minor: 86, patch: 3 },
  }),
}

export const AppState = {
  ...eventEmitterMethods,
  getConstants: () => ({ initialAppState: 'active' }),
  getCurrentAppState() {},
}

export const RNLocalize = {
  getTimeZone: () => getSystemSettings().timeZone,
  getLocales: () => [{ languageCode: getSystemSettings().languageCode, countryCode: 'PL' }],
}

export const RNAsyncStorage = {
  getValues: async (_name, keys) =>
    keys.map(key => ({ key, value: getSystemSettings().flags[key] ?? null })),
  setValues: async (_name, [{ key, value }]) => phone.device.flagStore.setFlag(key, value),
  clearStorage: () => phone.device.flagStore.clearFlags(),
}

export const RNCNetInfo = {
  ...eventEmitterMethods,
  configure() {},
  // iOS reports no reachability, which is what starts the library's probe.
  async getCurrentState() {
    const { isOnline } = getSystemSettings()
    return {
      type: isOnline ? 'wifi' : 'none',
      isConnected: isOnline,
      ...(isAndroid && { isInternetReachable: isOnline }),
    }
  },
}

export const RNBootSplash = {
  getConstants: () => ({}),
  hide: () => phone.device.systemUi.hideSplashScreen(),
}

export const ShareModule = {
  share: ({ message }) => phone.device.systemUi.shareText(message),
}

export const ActionSheetManager = {
  showShareActionSheetWithOptions({ message }, _onFailure, onSuccess) {
    phone.device.systemUi.shareText(message).then(() => onSuccess(true))
  },
}
