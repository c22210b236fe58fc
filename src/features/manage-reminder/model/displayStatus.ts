import type { i18n as I18n } from 'i18next'
import { useMemo } from 'react'
import { useDayContext, useDueDoses } from '@/entities/dose-record'
import {
  describeReminderStatus,
  getReminderStatus,
  type DayContext,
  type DoseReminder,
  type Occurrence,
  type ReminderStatus,
} from '@/entities/dose-reminder'

/** `due` also applies to a course whose last dose is due. */
export type DisplayStatus = ReminderStatus | 'due'

export interface StatusContext extends DayContext {
  /** The latest dose of each reminder that is due or snoozed. */
  dueDosesByReminderId: ReadonlyMap<string, Occurrence>
}

export function useStatusContext(): StatusContext {
  const context = useDayContext()
  const dueDoses = useDueDoses()
  return useMemo(
    () => ({
      ...context,
      dueDosesByReminderId: new Map(dueDoses.map(dose => [dose.reminderId, dose])),
    }),
    [context, dueDoses],
  )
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
  i18n: I18n,
): string {
  const dueDose = context.dueDosesByReminderId.get(reminder.id)
  if (!dueDose) return describeReminderStatus(reminder, context, i18n)
  return i18n.t('reminders.status.due', { time: dueDose.time })
}
