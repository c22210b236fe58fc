import notifee from '@notifee/react-native'
import { Linking, Platform, Share } from 'react-native'
import BootSplash from 'react-native-bootsplash'
import type { SystemSettingsPage, SystemUi } from '@/shared/ports'

const ANDROID_SETTINGS_OPENERS: Record<SystemSettingsPage, () => Promise<void>> = {
  app: () => Linking.openSettings(),
  notifications: () => notifee.openNotificationSettings(),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
}

export const systemUi: SystemUi = {
  // Notifee's settings methods do nothing on iOS, where the app's page holds every setting.
  openSettings: page =>
    Platform.OS === 'ios' ? Linking.openSettings() : ANDROID_SETTINGS_OPENERS[page](),

  async shareText(text) {
    await Share.share({ message: text })
  },

  hideSplashScreen: () => BootSplash.hide({ fade: true }),
}
