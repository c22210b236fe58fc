import { compact, uniq, upperFirst } from 'es-toolkit'
import type { i18n as I18n } from 'i18next'
import { getFormatter, type Formatter } from '@/shared/i18n'
import type { IsoDate, WallClockTime } from '@/shared/lib/date'
import type { ReminderSchedule } from './doseReminder'
import { describeDose } from './doseText'

/** `Every day at 08:00 and 20:00`. */
export function describeSchedule(
  { scheduleKind, weekdays, intervalDays, doseTimes }: ReminderSchedule,
  i18n: I18n,
): string {
  const { formatList } = getFormatter(i18n)
  const weekdayNames = i18n.t('reminders.schedule.weekdayNames', { returnObjects: true })
  const sentence = i18n.t(`reminders.schedule.${scheduleKind}`, {
    count: intervalDays,
    weekdays: formatList(weekdays.map(weekday => weekdayNames[weekday - 1]!)),
    times: formatList(doseTimes.map(({ time }) => time)),
  })
  return upperFirst(sentence)
}

/** `1 tablet, with food · Mum`, or `1 tablet (08:00); ½ tablet (20:00) · Mum`. */
export function describeDosage(
  { doseText, unit, doseTimes, personName }: ReminderSchedule,
  formatter: Formatter,
): string {
  const texts = doseTimes.map(({ quantity }) =>
    describeDose({ doseText, quantity, unit }, formatter),
  )
  const distinctTexts = uniq(texts)
  const dosage = distinctTexts.map(text => {
    const times = doseTimes.flatMap(({ time }, index) => (texts[index] === text ? time : []))
    return distinctTexts.length === 1 ? text : `${text} (${times.join(', ')})`
  })
  return compact([dosage.join('; '), personName]).join(' · ')
}

/** `today at 20:00`, `18 Jan at 06:00`. */
export function describeDateTime(
  { date, time }: WallClockTime,
  today: IsoDate,
  i18n: I18n,
): string {
  const dateText = getFormatter(i18n).formatRelativeDate(date, today)
  return i18n.t('reminders.dateTime', { date: dateText, time })
}
