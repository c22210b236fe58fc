import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  TriggerType,
  type Notification,
} from '@notifee/react-native'
import { compact } from 'es-toolkit'
import type { LocalNotification, NotificationLabels, Notifier } from '@/shared/ports'
import {
  createAndroidChannels,
  createIosCategories,
  fromNotifeeNotification,
  toNotifeeNotification,
} from './notificationContent'
import { subscribeToNotificationEvents } from './notificationEvents'
import { notificationPermission } from './notificationPermission'

let configuredLabels: NotificationLabels | null = null

function getLabels(): NotificationLabels {
  if (!configuredLabels) throw new Error('configure must be called before schedule or display')
  return configuredLabels
}

async function hasExactAlarmPermission(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings()
  return android.alarm !== AndroidNotificationSetting.DISABLED
}

function toLocalNotifications(entries: { notification: Notification }[]): LocalNotification[] {
  return compact(entries.map(({ notification }) => fromNotifeeNotification(notification)))
}

export const notifier: Notifier = {
  ...notificationPermission,
  hasExactAlarmPermission,
  subscribe: subscribeToNotificationEvents,

  async configure(labels) {
    await notifee.createChannels(createAndroidChannels(labels))
    await notifee.setNotificationCategories(createIosCategories(labels))
    configuredLabels = labels
  },

  async schedule(notification) {
    // Without the permission, Notifee accepts an exact alarm and never sets it.
    const alarmType = (await hasExactAlarmPermission())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE
    await notifee.createTriggerNotification(toNotifeeNotification(notification, getLabels()), {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.parse(notification.fireAt),
      alarmManager: { type: alarmType },
    })
  },

  async display(notification, { isSilent }) {
    await notifee.displayNotification(toNotifeeNotification(notification, getLabels(), isSilent))
  },

  cancelPending: ids => notifee.cancelTriggerNotifications([...ids]),
  cancelDisplayed: ids => notifee.cancelDisplayedNotifications([...ids]),
  cancelAll: () => notifee.cancelAllNotifications(),
  listPendingNotifications: () => notifee.getTriggerNotifications().then(toLocalNotifications),
  listDisplayedNotifications: () => notifee.getDisplayedNotifications().then(toLocalNotifications),
}
