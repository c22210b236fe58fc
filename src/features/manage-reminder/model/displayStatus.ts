import type { i18n } from 'i18next'
import { useMemo } from 'react'
import { useDayContext, useDoseEntries } from '@/entities/dose-record'
import {
  describeReminderStatus,
  getReminderStatus,
  type DayContext,
  type DoseReminder,
  type Occurrence,
  type ReminderStatus,
} from '@/entities/dose-reminder'
import { addDays } from '@/shared/lib/date'

/** `due` also applies to a course whose last dose is due. */
export type DisplayStatus = ReminderStatus | 'due'

export interface StatusContext extends DayContext {
  /** The latest dose of each reminder that is due or snoozed. */
  dueDosesByReminderId: ReadonlyMap<string, Occurrence>
}

export function useStatusContext(): StatusContext {
  const context = useDayContext()
  const today = context.now.date
  const { entries } = useDoseEntries({ fromDate: addDays(today, -1), toDate: today })
  return useMemo(() => {
    const dueDoses = (entries ?? [])
      .filter(({ status }) => status === 'due' || status === 'snoozed')
      .map(({ occurrence }) => occurrence!)
    return {
      ...context,
      dueDosesByReminderId: new Map(dueDoses.map(dose => [dose.reminderId, dose])),
    }
  }, [context, entries])
}

export function getDisplayStatus(reminder: DoseReminder, context: StatusContext): DisplayStatus {
  return context.dueDosesByReminderId.has(reminder.id)
    ? 'due'
    : getReminderStatus(reminder, context.now)
}

/** `The 14:00 dose is due`, or the text of `describeReminderStatus`. */
export function describeDisplayStatus(
  reminder: DoseReminder,
  context: StatusContext,
  instance: i18n,
): string {
  const dueDose = context.dueDosesByReminderId.get(reminder.id)
  if (!dueDose) return describeReminderStatus(reminder, context, instance)
  return instance.t('reminders.status.due', { time: dueDose.time })
}
