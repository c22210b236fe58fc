import { upperFirst } from 'es-toolkit'
import type { i18n } from 'i18next'
import { getFormatter } from '@/shared/i18n'
import type { ReminderSchedule } from './doseReminder'

/** `Every day at 08:00 and 20:00`. */
export function describeSchedule(
  { scheduleKind, weekdays, intervalDays, doseTimes }: ReminderSchedule,
  instance: i18n,
): string {
  const { formatList } = getFormatter(instance)
  const weekdayNames = instance.t('reminders.schedule.weekdayNames', { returnObjects: true })
  const sentence = instance.t(`reminders.schedule.${scheduleKind}`, {
    count: intervalDays,
    weekdays: formatList(weekdays.map(weekday => weekdayNames[weekday - 1]!)),
    times: formatList(doseTimes.map(({ time }) => time)),
  })
  return upperFirst(sentence)
}
