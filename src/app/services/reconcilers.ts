import { redateFutureChanges } from '@/features/correct-clock'
import { reconcileCalendarEvents } from '@/features/sync-calendar'
import {
  createNotificationReconciler,
  hasDeliveredUpcomingDose,
} from '@/features/sync-notifications'
import type { ChangeTopic } from '@/shared/database'
import type { AppServices } from '@/shared/services'

/** A commit to one of these topics can change a notification or a calendar event. */
export const RECONCILED_TOPICS: readonly ChangeTopic[] = [
  'settings',
  'cabinetItems',
  'doseReminders',
  'doseRecords',
  'doseSnoozes',
]

/** Returns the reconcilers in the order in which they run. */
export function createReconcilers(services: AppServices): (() => Promise<void>)[] {
  return [
    () => redateFutureChanges(services, hasDeliveredUpcomingDose),
    createNotificationReconciler(services),
    () => reconcileCalendarEvents(services),
  ]
}
