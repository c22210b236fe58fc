import { compact } from 'es-toolkit'
import type { i18n } from 'i18next'
import {
  describeOccurrenceTime,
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
export function describePlan(
  { reminder }: ReminderPlan,
  context: DayContext,
  instance: i18n,
): string {
  const schedule = describeSchedule(getCurrentRevision(reminder), instance)
  return `${[schedule, ...listDoseSentences(reminder, context, instance)].join('. ')}.`
}

function listDoseSentences(reminder: DoseReminder, context: DayContext, instance: i18n): string[] {
  const { state } = getCurrentRevision(reminder)
  if (state === 'waiting') return [instance.t('reminders.status.waiting')]
  if (state === 'paused') return [instance.t('reminders.summary.paused')]

  function describe(key: 'summary.first' | 'status.next' | 'summary.last', occurrence: Occurrence) {
    const dateTime = describeOccurrenceTime(occurrence, context.now.date, instance)
    return instance.t(`reminders.${key}`, { dateTime })
  }

  const first = findFirstOccurrence(reminder)
  const next = findNextUnansweredOccurrence(reminder, context)
  const last = findLastOccurrence(reminder)
  const count = getTotalDoseCount(reminder)
  return compact([
    first && describe('summary.first', first),
    next && next.doseNumber > 1 && describe('status.next', next),
    last && describe('summary.last', last),
    count === null
      ? instance.t('reminders.summary.noEnd')
      : instance.t('reminders.summary.total', { count }),
  ])
}
