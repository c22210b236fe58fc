import { compact } from 'es-toolkit'
import type { i18n as I18n } from 'i18next'
import {
  describeDateTime,
  describeSchedule,
  findFirstOccurrence,
  findLastOccurrence,
  findNextUnansweredOccurrence,
  getCurrentRevision,
  getTotalDoseCount,
  type DayContext,
  type DoseReminder,
  type Occurrence,
} from '@/entities/dose-reminder'
import type { ReminderPlan } from './reminderPlan'

/** `Every day at 08:00. First dose today at 08:00. Last dose 17 Jan at 08:00. 7 doses in total.` */
export function describePlan({ reminder }: ReminderPlan, context: DayContext, i18n: I18n): string {
  const schedule = describeSchedule(getCurrentRevision(reminder), i18n)
  return `${[schedule, ...listDoseSentences(reminder, context, i18n)].join('. ')}.`
}

function listDoseSentences(reminder: DoseReminder, context: DayContext, i18n: I18n): string[] {
  const { state } = getCurrentRevision(reminder)
  if (state === 'waiting') return [i18n.t('reminders.status.waiting')]
  if (state === 'paused') return [i18n.t('reminders.summary.paused')]

  function describeOccurrence(
    key: 'summary.first' | 'status.next' | 'summary.last',
    occurrence: Occurrence,
  ) {
    const dateTime = describeDateTime(occurrence, context.now.date, i18n)
    return i18n.t(`reminders.${key}`, { dateTime })
  }

  const first = findFirstOccurrence(reminder)
  const next = findNextUnansweredOccurrence(reminder, context)
  const last = findLastOccurrence(reminder)
  const count = getTotalDoseCount(reminder)
  return compact([
    first && describeOccurrence('summary.first', first),
    next && next.doseNumber > 1 && describeOccurrence('status.next', next),
    last && describeOccurrence('summary.last', last),
    count === null
      ? i18n.t('reminders.summary.noEnd')
      : i18n.t('reminders.summary.total', { count }),
  ])
}
