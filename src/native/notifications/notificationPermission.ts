import notifee, { AuthorizationStatus } from '@notifee/react-native'
import { Platform } from 'react-native'
import type { PermissionGate, PermissionStatus } from '@/shared/ports'
import { flagStore } from '../device'
import { logError } from '../logError'
import { DOSE_KIND } from './notificationContent'

const FIRST_API_LEVEL_WITH_PROMPT = 33
const PROMPT_SHOWN_FLAG = 'notificationPromptShown'

/** On Android, Notifee reports a permission that was never requested as denied. */
async function isAndroidPromptPending(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < FIRST_API_LEVEL_WITH_PROMPT) return false
  return (await flagStore.getFlag(PROMPT_SHOWN_FLAG)) === null
}

async function getPermission(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings()
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined'
    case AuthorizationStatus.DENIED:
      return (await isAndroidPromptPending()) ? 'undetermined' : 'denied'
    default:
      return (await notifee.isChannelBlocked(DOSE_KIND)) ? 'denied' : 'granted'
  }
}

export const notificationPermission: PermissionGate = {
  getPermission,

  async requestPermission() {
    try {
      await notifee.requestPermission({ badge: false, carPlay: false })
      await flagStore.setFlag(PROMPT_SHOWN_FLAG, 'true')
      return await getPermission()
    } catch (error) {
      logError(error)
      return 'denied'
    }
  },
}
