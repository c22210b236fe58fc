import type { NotificationKind, PermissionStatus } from '@/shared/ports'
import type { StoreDefinition } from '@/shared/store'

export interface AlertPermissions {
  notifications: PermissionStatus
  hasExactAlarms: boolean
}

/** The outcome of the latest reconciliation. */
export interface AlertStatus {
  permissions: AlertPermissions
  plannedKinds: readonly NotificationKind[]
  firstOmittedTimestamp: number | null
  hasFailure: boolean
}

export type AlertProblem = 'undetermined' | 'denied' | 'failed' | 'inexact'

export const alertStatusStore: StoreDefinition<AlertStatus> = {
  initialState: {
    permissions: { notifications: 'granted', hasExactAlarms: true },
    plannedKinds: [],
    firstOmittedTimestamp: null,
    hasFailure: false,
  },
}

/** The most serious reason why an alert may not arrive on time. */
export function getAlertProblem(status: AlertStatus): AlertProblem | null {
  const { permissions, plannedKinds, hasFailure } = status
  if (permissions.notifications === 'denied') return 'denied'
  if (permissions.notifications === 'undetermined' && plannedKinds.length > 0) return 'undetermined'
  if (hasFailure) return 'failed'
  return !permissions.hasExactAlarms && plannedKinds.includes('dose') ? 'inexact' : null
}
