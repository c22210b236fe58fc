import type { CabinetItem } from '@/entities/cabinet-item'
import type { DoseLog } from '@/entities/dose-record'
import type { DoseReminder, Occurrence, OccurrenceRef } from '@/entities/dose-reminder'
import type { IsoDate, TimeOfDay, WallClockTime } from '@/shared/lib/date'
import type { LocalNotification } from '@/shared/ports'

const KEY_SEPARATOR = '\n'

/** A dose or expiry notice that is delivered once. Its key is independent of zone and language. */
interface Alert {
  key: string
}

export interface DoseAlert extends Alert {
  occurrence: Occurrence
  itemId: string
}

/** The notice that one expiry rule gives for all items with one expiry date. */
export interface ExpiryNotice {
  daysBefore: number
  expiryDate: IsoDate
  itemCount: number
  /** Only as many as a notification names. */
  items: Pick<CabinetItem, 'id' | 'name' | 'strength'>[]
}

/** The alerts that share the notification `id`. */
export type AlertGroup = { id: string; timestamp: number } & (
  { kind: 'dose'; alerts: DoseAlert[] } | { kind: 'expiry'; alerts: (Alert & ExpiryNotice)[] }
)

export interface AlertSources extends Omit<DoseLog, 'query'> {
  /** Nothing before this date is pending or displayed. */
  fromDate: IsoDate
  reminders: readonly DoseReminder[]
  /** The items of the reminders, and the other stock of their medicines. */
  items: readonly CabinetItem[]
  expiryNotices: readonly ExpiryNotice[]
  notifyTime: TimeOfDay
}

/** Null when no alert is left. */
export function filterAlerts(
  group: AlertGroup,
  isIncluded: (key: string) => boolean,
): AlertGroup | null {
  const alerts = group.alerts.filter(({ key }) => isIncluded(key))
  return alerts.length > 0 ? ({ ...group, alerts } as AlertGroup) : null
}

export function joinAlertKeys(alerts: readonly Alert[]): string {
  return alerts.map(({ key }) => key).join(KEY_SEPARATOR)
}

export function listAlertKeys({ data }: LocalNotification): string[] {
  return data.alertKeys?.split(KEY_SEPARATOR) ?? []
}

/** The key of a dose alert starts with the key of its occurrence. */
export function listNotifiedOccurrences(notification: LocalNotification): OccurrenceRef[] {
  if (notification.kind === 'expiry') return []
  return listAlertKeys(notification).map(key => {
    const [reminderId, doseTimeId, date] = key.split('/') as [string, string, IsoDate]
    return { reminderId, doseTimeId, date }
  })
}

/** Null for the key of a snooze or an expiry notice. */
export function parseDoseAlertTime(key: string): WallClockTime | null {
  const [, date, time] = /\/([\d-]+)\/(\d\d:\d\d)$/.exec(key) ?? []
  return date && time ? { date, time } : null
}
