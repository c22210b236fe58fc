import { sortBy } from 'es-toolkit'
import type { i18n as I18n } from 'i18next'
import { DAY_MS, MINUTE_MS } from '@/shared/lib/date'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import { MAX_PENDING_NOTIFICATIONS, type LocalNotification } from '@/shared/ports'
import { filterAlerts, listAlertKeys, type AlertGroup, type AlertSources } from './alert'
import { iterateDoseGroups, listExpiryGroups, listSnoozeGroups } from './alertGroups'
import {
  getLoggedKeys,
  LOG_RETENTION_MS,
  type AlertLogEntry,
  type DeviceNotifications,
} from './alertLog'
import { createNotificationBuilder } from './notificationContent'
import { createRenewalNotices, isNoticeRelevant, RENEWAL_NOTICES } from './statusNotices'

const MAX_OVERDUE_MS = DAY_MS

/** A dose can fall due between the commit that creates it and the reconciliation that follows. */
const SCHEDULING_GRACE_MS = MINUTE_MS

interface PlanInput {
  sources: AlertSources
  device: DeviceNotifications
  log: readonly AlertLogEntry[]
  now: ZonedTime
}

export interface NotificationPlan {
  /** What must be pending, soonest first. */
  pending: LocalNotification[]
  /** What is late and must sound now. */
  overdue: LocalNotification[]
  /** What stays on screen, with its current content. */
  displayed: LocalNotification[]
  /** When the first alert that did not fit is due. Null when all fit. */
  firstOmittedTimestamp: number | null
}

export function planNotifications(input: PlanInput, i18n: I18n): NotificationPlan {
  const { sources, device, now } = input
  const { upcomingGroups, overdueGroups, displayedGroups, openKeys } = classifyGroups(input)
  const buildNotification = createNotificationBuilder(sources.items, i18n)

  const isTruncated = upcomingGroups.length > MAX_PENDING_NOTIFICATIONS
  const capacity = MAX_PENDING_NOTIFICATIONS - (isTruncated ? RENEWAL_NOTICES.length : 0)
  const firstOmittedGroup = upcomingGroups[capacity]
  const notices = firstOmittedGroup ? createRenewalNotices(firstOmittedGroup.timestamp, i18n) : []
  const pending = [
    ...upcomingGroups.slice(0, capacity).map(buildNotification),
    ...notices.filter(({ fireAt }) => Date.parse(fireAt) > now.timestamp),
  ]

  return {
    pending: sortBy(pending, ['fireAt']),
    overdue: overdueGroups.map(buildNotification),
    displayed: [
      ...displayedGroups.map(buildNotification),
      ...device.displayed.filter(
        notice => notice.kind === 'status' && isNoticeRelevant(notice, openKeys),
      ),
    ],
    firstOmittedTimestamp: firstOmittedGroup?.timestamp ?? null,
  }
}

/** A change of person moves a dose to a group with another id, so alert keys match too. */
function createGroupMatcher(notifications: readonly LocalNotification[]) {
  const ids = new Set(notifications.map(({ id }) => id))
  const keys = new Set(notifications.filter(({ kind }) => kind === 'dose').flatMap(listAlertKeys))
  return ({ id, alerts }: AlertGroup) => ids.has(id) || alerts.some(({ key }) => keys.has(key))
}

function classifyGroups({ sources, device, log, now }: PlanInput) {
  const deliveredKeys = getLoggedKeys(log, 'delivered')
  const failedKeys = getLoggedKeys(log, 'failed')
  const isGroupPending = createGroupMatcher(device.pending)
  const isGroupDisplayed = createGroupMatcher(device.displayed)
  const upcomingGroups: AlertGroup[] = []
  const overdueGroups: AlertGroup[] = []
  const displayedGroups: AlertGroup[] = []
  /** The alerts that were delivered and are still unanswered. */
  const openKeys = new Set<string>()

  /** Returns the part of `group` that is still to be scheduled. */
  function classifyGroup(group: AlertGroup): AlertGroup | null {
    const ageMs = now.timestamp - group.timestamp
    // No zone or clock change moves a delivered alert this far ahead.
    if (ageMs < -LOG_RETENTION_MS) return group
    for (const { key } of group.alerts) if (deliveredKeys.has(key)) openKeys.add(key)

    const isAwaited =
      isGroupPending(group) || (group.kind === 'dose' && ageMs < SCHEDULING_GRACE_MS)
    const isOverdue = (key: string) => !openKeys.has(key) && (isAwaited || failedKeys.has(key))
    const isDisplayed = (key: string) => isGroupDisplayed(group) && openKeys.has(key)

    if (ageMs >= 0 && ageMs < MAX_OVERDUE_MS && filterAlerts(group, isOverdue)) {
      overdueGroups.push(filterAlerts(group, key => isOverdue(key) || isDisplayed(key))!)
    } else if (isGroupDisplayed(group)) {
      const displayedGroup = filterAlerts(group, isDisplayed)
      if (displayedGroup) displayedGroups.push(displayedGroup)
    }
    return ageMs < 0 ? filterAlerts(group, key => !openKeys.has(key)) : null
  }

  for (const groups of [
    listSnoozeGroups(sources),
    iterateDoseGroups(sources, now.timeZone),
    listExpiryGroups(sources, now.timeZone),
  ]) {
    // One group beyond the limit shows that the plan is truncated.
    const maxLength = upcomingGroups.length + MAX_PENDING_NOTIFICATIONS + 1
    for (const group of groups) {
      const upcomingGroup = classifyGroup(group)
      if (upcomingGroup) upcomingGroups.push(upcomingGroup)
      if (upcomingGroups.length === maxLength) break
    }
  }

  return {
    upcomingGroups: sortBy(upcomingGroups, ['timestamp']),
    overdueGroups,
    displayedGroups,
    openKeys,
  }
}
