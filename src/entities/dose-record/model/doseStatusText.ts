import type { i18n as I18n } from 'i18next'
import { describeDateTime } from '@/entities/dose-reminder'
import { getFormatter } from '@/shared/i18n'
import { DAY_MS, HOUR_MS, MINUTE_MS, type IsoDateTime } from '@/shared/lib/date'
import { toZonedTime, type ZonedTime } from '@/shared/lib/zonedTime'
import type { DoseEntry } from './doseEntry'
import { getTakenTime } from './doseRecord'

const MAX_STATED_ELAPSED_MS = 2 * DAY_MS

/** `Taken 08:04`, with the date when the dose was taken on another day than its own. */
export function describeDoseStatus(entry: DoseEntry, now: ZonedTime, i18n: I18n): string {
  const { status, record, snooze } = entry
  const takenTime = record && getTakenTime(record)
  if (takenTime && takenTime.date !== entry.date) {
    const date = getFormatter(i18n).formatDate(takenTime.date, takenTime.date)
    return i18n.t('doses.status.taken', { time: `${date}, ${takenTime.time}` })
  }
  const snoozeTime = snooze && toZonedTime(Date.parse(snooze.fireAt), now.timeZone)
  return i18n.t(`doses.status.${status}`, { time: (takenTime ?? snoozeTime)?.time })
}

/** `today at 08:04, 3 h 20 min ago`, in the zone of `now`. */
export function describeTakenAt(takenAt: IsoDateTime, now: ZonedTime, i18n: I18n): string {
  const takenTime = toZonedTime(Date.parse(takenAt), now.timeZone)
  const text = describeDateTime(takenTime, now.date, i18n)
  const elapsedMs = now.timestamp - takenTime.timestamp
  if (elapsedMs < MINUTE_MS || elapsedMs >= MAX_STATED_ELAPSED_MS) return text
  const hours = Math.floor(elapsedMs / HOUR_MS)
  const minutes = Math.floor((elapsedMs % HOUR_MS) / MINUTE_MS)
  const unit = hours === 0 ? 'minutes' : minutes === 0 ? 'hours' : 'hoursAndMinutes'
  return `${text}, ${i18n.t(`doses.elapsed.${unit}`, { hours, minutes })}`
}
