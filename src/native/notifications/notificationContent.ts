import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type AndroidChannel,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native'
import { escape } from 'es-toolkit'
import { Platform } from 'react-native'
import type {
  DoseActionId,
  LocalNotification,
  NotificationKind,
  NotificationLabels,
} from '@/shared/ports'

export const DOSE_ACTION_IDS: readonly DoseActionId[] = ['take', 'snooze', 'skip']

/** A kind is also the id of its Android channel and of its iOS category. */
export const DOSE_KIND: NotificationKind = 'dose'

const ACCENT_COLOR = '#2B7A3E'

/** Android 7 reads these from the notification, and later versions from its channel. */
function getAlertSettings(kind: string) {
  return {
    sound: 'default',
    importance: kind === 'expiry' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
    visibility: AndroidVisibility.PRIVATE,
  }
}

export function createAndroidChannels({ channels }: NotificationLabels): AndroidChannel[] {
  return Object.entries(channels).map(([id, name]) => ({ id, name, ...getAlertSettings(id) }))
}

export function createIosCategories({ actions }: NotificationLabels): IOSNotificationCategory[] {
  return [
    {
      id: DOSE_KIND,
      // iOS can suspend the app before a background action has reached the database.
      actions: DOSE_ACTION_IDS.map(id => ({ id, title: actions[id], foreground: true })),
    },
  ]
}

function toHtml(text: string): string {
  return escape(text).replace(/\n/g, '<br>')
}

function createAndroidContent(
  { kind, title, body, fireAt }: LocalNotification,
  labels: NotificationLabels,
  isSilent: boolean,
): Notification {
  return {
    title: toHtml(title),
    body: toHtml(body),
    android: {
      ...getAlertSettings(kind),
      channelId: kind,
      smallIcon: 'ic_notification',
      color: ACCENT_COLOR,
      pressAction: { id: 'default' },
      onlyAlertOnce: isSilent,
      timestamp: Date.parse(fireAt),
      showTimestamp: true,
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: toHtml(body) } }),
      ...(kind === DOSE_KIND && {
        category: AndroidCategory.REMINDER,
        actions: DOSE_ACTION_IDS.map(id => ({ title: labels.actions[id], pressAction: { id } })),
      }),
    },
  }
}

function createIosContent(
  { kind, title, body }: LocalNotification,
  isSilent: boolean,
): Notification {
  const interruptionLevel = kind === DOSE_KIND ? 'timeSensitive' : 'active'
  return {
    title,
    body,
    ios: {
      categoryId: kind,
      ...(isSilent
        ? { interruptionLevel: 'passive', foregroundPresentationOptions: { banner: false } }
        : { interruptionLevel, sound: 'default' }),
    },
  }
}

export function toNotifeeNotification(
  notification: LocalNotification,
  labels: NotificationLabels,
  isSilent = false,
): Notification {
  return {
    id: notification.id,
    data: { source: JSON.stringify(notification) },
    ...(Platform.OS === 'ios'
      ? createIosContent(notification, isSilent)
      : createAndroidContent(notification, labels, isSilent)),
  }
}

/** Null for a notification that the app did not create, such as Android's group summary. */
export function fromNotifeeNotification(notification?: Notification): LocalNotification | null {
  const source = notification?.data?.source
  return typeof source === 'string' ? (JSON.parse(source) as LocalNotification) : null
}
