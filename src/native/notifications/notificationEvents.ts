import notifee, { EventType, type Event, type EventDetail } from '@notifee/react-native'
import type { NotificationEvent, Unsubscribe } from '@/shared/ports'
import { logError } from '../logError'
import { DOSE_ACTION_IDS, fromNotifeeNotification } from './notificationContent'

/** Scheduling emits an event too; passing it on would make each reconciliation start another. */
const EVENT_TYPES: Partial<Record<EventType, Exclude<NotificationEvent['type'], 'action'>>> = {
  [EventType.DELIVERED]: 'delivered',
  [EventType.DISMISSED]: 'dismissed',
  [EventType.PRESS]: 'pressed',
}

function toNotificationEvent(eventType: EventType, detail: EventDetail): NotificationEvent | null {
  const notification = fromNotifeeNotification(detail.notification)
  if (!notification) return null
  const actionId = DOSE_ACTION_IDS.find(id => id === detail.pressAction?.id)
  if (actionId) return { type: 'action', actionId, notification }
  const type = EVENT_TYPES[eventType]
  return type ? { type, notification } : null
}

export function subscribeToNotificationEvents(
  listener: (event: NotificationEvent) => Promise<void>,
): Unsubscribe {
  // Notifee cannot remove a background handler.
  let isSubscribed = true

  async function handleEvent({ type, detail }: Event) {
    const event = toNotificationEvent(type, detail)
    if (event && isSubscribed) await listener(event).catch(logError)
  }

  notifee.onBackgroundEvent(handleEvent)
  const removeForegroundHandler = notifee.onForegroundEvent(handleEvent)
  notifee
    .getInitialNotification()
    .then(detail => detail && handleEvent({ type: EventType.PRESS, detail }))
    .catch(logError)

  return () => {
    isSubscribed = false
    removeForegroundHandler()
  }
}
