import type { IsoDateTime } from '@/shared/lib/date'
import type { Unsubscribe } from './device'
import type { PermissionGate } from './permission'

/** iOS keeps only this many pending notifications and drops the others without an error. */
export const MAX_PENDING_NOTIFICATIONS = 64

/** Selects the Android channel. Only `dose` notifications carry action buttons. */
export type NotificationKind = 'dose' | 'expiry' | 'status'

export type DoseActionId = 'take' | 'snooze' | 'skip'

export interface LocalNotification {
  id: string
  kind: NotificationKind
  fireAt: IsoDateTime
  /** Plain text; the adapter escapes it where the platform parses HTML. */
  title: string
  body: string
  /** Returned unchanged by the list methods and in events. */
  data: Record<string, string>
}

export type NotificationEvent =
  | { type: 'delivered' | 'pressed' | 'dismissed'; notification: LocalNotification }
  | { type: 'action'; actionId: DoseActionId; notification: LocalNotification }

export interface NotificationLabels {
  channels: Record<NotificationKind, string>
  actions: Record<DoseActionId, string>
}

export interface Notifier extends PermissionGate {
  /** Registers the channels and action buttons. Call it before `schedule` or `display`. */
  configure(labels: NotificationLabels): Promise<void>
  /** Always true on iOS. */
  hasExactAlarmPermission(): Promise<boolean>
  /** Schedules a one-shot, replacing a pending one with the same id. Rejects a past `fireAt`. */
  schedule(notification: LocalNotification): Promise<void>
  /** Shows a notification now, replacing a displayed one with the same id. */
  display(notification: LocalNotification, options: { isSilent: boolean }): Promise<void>
  cancelPending(ids: readonly string[]): Promise<void>
  cancelDisplayed(ids: readonly string[]): Promise<void>
  /** Removes every pending and displayed notification. */
  cancelAll(): Promise<void>
  /** On Android this reads stored rows, which can outlive their alarms. */
  listPendingNotifications(): Promise<LocalNotification[]>
  listDisplayedNotifications(): Promise<LocalNotification[]>
  /**
   * Receives foreground, background and launch events; one event can arrive more than once.
   * A background task stays alive until the listener's promise settles.
   */
  subscribe(listener: (event: NotificationEvent) => Promise<void>): Unsubscribe
}
