import { recordDose, snoozeDoses } from '@/features/record-dose'
import {
  displayUnsavedNotice,
  listNotifiedOccurrences,
  logDelivery,
  setOpenedNotification,
} from '@/features/sync-notifications'
import type { DoseActionId, LocalNotification, NotificationEvent } from '@/shared/ports'
import type { AppServices } from '@/shared/services'

/** `preparation` opens the database. Resolves after reconciliation, which a headless task needs. */
export async function handleNotificationEvent(
  services: AppServices,
  event: NotificationEvent,
  preparation: Promise<unknown>,
): Promise<void> {
  const { type, notification } = event
  // An action opens the app on iOS only.
  if (type === 'pressed' || (type === 'action' && services.platform === 'ios')) {
    setOpenedNotification(services, notification)
  }

  if (type === 'action') {
    try {
      await preparation
      await runDoseAction(services, event.actionId, notification)
    } catch (error) {
      services.logError(error)
      await displayUnsavedNotice(services, notification).catch(services.logError)
    }
  }
  await preparation
  await logDelivery(services, notification).catch(services.logError)
  await services.reconcileDevice()
}

function runDoseAction(
  services: AppServices,
  actionId: DoseActionId,
  notification: LocalNotification,
): Promise<unknown> {
  const occurrences = listNotifiedOccurrences(notification)
  return actionId === 'snooze'
    ? snoozeDoses(services, occurrences, notification.fireAt)
    : recordDose(services, { occurrences, status: actionId === 'take' ? 'taken' : 'skipped' })
}
