import type { LocalNotification } from '@/shared/ports'
import type { AppServices } from '@/shared/services'
import type { StoreDefinition } from '@/shared/store'

/** Holds the notification that opened the app until navigation is ready to show its subject. */
export const openedNotificationStore: StoreDefinition<LocalNotification | null> = {
  initialState: null,
}

export function setOpenedNotification(
  { stores }: AppServices,
  notification: LocalNotification | null,
): void {
  stores.getStore(openedNotificationStore).setState(notification, true)
}
