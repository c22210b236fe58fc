import { DeviceEventEmitter } from 'react-native'
import { eventEmitterMethods, getSystemSettings, isAndroid, phone, runHeadlessTask } from './phone'

const EVENT_NAME = 'app.notifee.notification-event'
const DISPLAYED_TYPE = 1
const FIRST_EXACT_ALARM_TYPE = 2
const AUTHORIZATION_STATUSES = { granted: 1, denied: 0, undetermined: isAndroid ? 0 : -1 }

export function emitForegroundEvent(event) {
  DeviceEventEmitter.emit(EVENT_NAME, event)
}

/** On Android it resolves when the headless task ends, after which the process may be killed. */
export async function emitBackgroundEvent(event) {
  if (!isAndroid) return DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event)
  await runHeadlessTask(EVENT_NAME, event)
}

function canScheduleExactAlarms() {
  return getSystemSettings().permissions.exactAlarms === 'granted'
}

async function getNotificationSettings() {
  return {
    authorizationStatus: AUTHORIZATION_STATUSES[getSystemSettings().permissions.notifications],
    android: { alarm: Number(canScheduleExactAlarms()) },
  }
}

async function deleteEntries(entries, ids) {
  ids.forEach(id => entries.delete(id))
}

const androidMethods = {
  ANDROID_API_LEVEL: 36,
  createChannels: async channels => (phone.channels = channels),
  isChannelBlocked: async id => phone.blockedChannelIds.includes(id),
  cancelAllNotificationsWithIds: (ids, type) =>
    deleteEntries(type === DISPLAYED_TYPE ? phone.displayedNotifications : phone.triggers, ids),
  openNotificationSettings: () => phone.device.systemUi.openSettings('notifications'),
  openAlarmPermissionSettings: () => phone.device.systemUi.openSettings('exactAlarms'),
  openBatteryOptimizationSettings: () => phone.device.systemUi.openSettings('battery'),
}

const iosMethods = {
  setNotificationCategories: async categories => (phone.categories = categories),
  cancelDisplayedNotificationsWithIds: ids => deleteEntries(phone.displayedNotifications, ids),
  cancelTriggerNotificationsWithIds: ids => deleteEntries(phone.triggers, ids),
}

export const NotifeeApiModule = {
  ...eventEmitterMethods,
  ...(isAndroid ? androidMethods : iosMethods),
  getNotificationSettings,
  requestPermission: () => phone.device.notifier.requestPermission().then(getNotificationSettings),
  getInitialNotification: async () => phone.initialNotification,
  getTriggerNotifications: async () => [...phone.triggers.values()],
  getDisplayedNotifications: async () => [...phone.displayedNotifications.values()],
  async createTriggerNotification(notification, trigger) {
    const isExact = trigger.alarmManager.type >= FIRST_EXACT_ALARM_TYPE
    const hasAlarm = !isAndroid || !isExact || canScheduleExactAlarms()
    phone.triggers.set(notification.id, { notification, trigger, hasAlarm })
  },
  async displayNotification(notification) {
    phone.displayedNotifications.set(notification.id, { notification })
  },
  async cancelAllNotifications() {
    phone.triggers.clear()
    phone.displayedNotifications.clear()
  },
}
