import type { i18n as I18n } from 'i18next'
import { getFormatter } from '@/shared/i18n'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import { getSchedule, type DoseReminder } from './doseReminder'
import type { DayContext } from './occurrence'
import {
  findFirstOccurrence,
  findLastOccurrence,
  findNextUnansweredOccurrence,
} from './occurrenceQueries'
import { getReminderStatus } from './reminderStatus'
import { describeDateTime, describeSchedule } from './scheduleText'

/** `Next dose today at 20:00`, `Paused`, `Finished 17 Jan`. */
export function describeReminderStatus(
  reminder: DoseReminder,
  context: DayContext,
  i18n: I18n,
): string {
  const today = context.now.date
  const status = getReminderStatus(reminder, context.now)
  if (status === 'paused') return i18n.t('reminders.status.paused')

  if (status === 'finished') {
    const lastOccurrence = findLastOccurrence(reminder)
    if (!lastOccurrence) return i18n.t('reminders.status.finished')
    const date = getFormatter(i18n).formatRelativeDate(lastOccurrence.date, today)
    return i18n.t('reminders.status.finishedOn', { date })
  }

  const isActive = status === 'active'
  const nextOccurrence = findNextUnansweredOccurrence(reminder, context)
  if (!nextOccurrence) return i18n.t(`reminders.status.${isActive ? 'allAnswered' : 'waiting'}`)
  return i18n.t(`reminders.status.${isActive ? 'next' : 'starts'}`, {
    dateTime: describeDateTime(nextOccurrence, today, i18n),
  })
}

/** `Every day at 08:00 and 20:00, since 1 Jan`. */
export function describeCourse(reminder: DoseReminder, now: ZonedTime, i18n: I18n): string {
  const { formatDate } = getFormatter(i18n)
  const schedule = describeSchedule(getSchedule(reminder), i18n)
  const firstDate = findFirstOccurrence(reminder)?.date
  if (!firstDate) return schedule

  const values = { schedule, date: formatDate(firstDate, now.date) }
  const isPaused = getReminderStatus(reminder, now) === 'paused'
  const lastDate = isPaused ? getSchedule(reminder).endDate : findLastOccurrence(reminder)?.date
  return lastDate
    ? i18n.t('reminders.detail.range', { ...values, endDate: formatDate(lastDate, now.date) })
    : i18n.t(`reminders.detail.${firstDate < now.date ? 'since' : 'from'}`, values)
}
