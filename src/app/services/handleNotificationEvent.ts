import type { NotificationEvent } from '@/shared/ports'
import type { AppServices } from '@/shared/services'

export async function handleNotificationEvent(
  services: AppServices,
  _event: NotificationEvent,
): Promise<void> {
  await services.reconcileDevice()
}
