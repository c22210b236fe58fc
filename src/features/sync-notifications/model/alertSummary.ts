import { compact } from 'es-toolkit'
import type { i18n as I18n } from 'i18next'
import { getFormatter } from '@/shared/i18n'
import { addDays, type IsoDate } from '@/shared/lib/date'
import { toZonedTime, type ZonedTime } from '@/shared/lib/zonedTime'
import { getAlertProblem, type AlertStatus } from './alertStatus'

/** Says how far ahead alerts are scheduled, up to `lastDoseDate`, or why they will not arrive. */
export function describeAlertStatus(
  status: AlertStatus,
  { now, lastDoseDate }: { now: ZonedTime; lastDoseDate?: IsoDate },
  i18n: I18n,
): string {
  const { plannedKinds, firstOmittedTimestamp } = status
  const problem = getAlertProblem(status)
  if (problem && problem !== 'inexact') return i18n.t(`sync.alerts.problems.${problem}.title`)
  if (plannedKinds.length === 0) return i18n.t('sync.alerts.summary.none')

  const limit =
    firstOmittedTimestamp === null ? null : toZonedTime(firstOmittedTimestamp, now.timeZone)
  if (limit?.date === now.date) return i18n.t('sync.alerts.summary.until', { time: limit.time })
  const [lastDate] = compact([limit && addDays(limit.date, -1), lastDoseDate]).sort()
  if (!lastDate) return i18n.t('sync.alerts.summary.all')
  const date = getFormatter(i18n).formatDate(lastDate, now.date)
  return i18n.t('sync.alerts.summary.through', { date })
}
