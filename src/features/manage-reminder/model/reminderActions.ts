import { difference } from 'es-toolkit'
import { loadDayContext } from '@/entities/dose-record'
import {
  alignSteps,
  deleteReminders,
  getReminderById,
  getReminderStatus,
  listReminders,
  listSteps,
  reviseReminder,
  upsertReminders,
  type DayContext,
  type DoseReminder,
  type ReminderStatus,
  type RevisionState,
} from '@/entities/dose-reminder'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import type { AppServices } from '@/shared/services'

export function pauseReminder(services: AppServices, id: string): Promise<void> {
  return changeState(services, id, ['active', 'upcoming'], 'paused')
}

export function resumeReminder(services: AppServices, id: string): Promise<void> {
  return changeState(services, id, ['paused'], 'enabled')
}

export function finishReminder(services: AppServices, id: string): Promise<void> {
  return changeState(services, id, ['active', 'upcoming', 'paused'], 'finished')
}

/** Keeps the reminder's dose records. */
export function deleteReminder(services: AppServices, id: string): Promise<void> {
  return replaceStep(services, id, () => null)
}

/** Does nothing unless the reminder has one of `fromStatuses`, so a repeated call is harmless. */
function changeState(
  services: AppServices,
  id: string,
  fromStatuses: readonly ReminderStatus[],
  state: RevisionState,
) {
  return replaceStep(services, id, (reminder, context) =>
    fromStatuses.includes(getReminderStatus(reminder, context.now))
      ? reviseReminder(reminder, { state }, context)
      : reminder,
  )
}

/** Stores the result of `transform`, or deletes the reminder for null, and moves later steps. */
function replaceStep(
  { database, clock }: AppServices,
  id: string,
  transform: (reminder: DoseReminder, context: DayContext) => DoseReminder | null,
) {
  return database.runTransaction(async transaction => {
    const reminders = await listReminders(transaction)
    const context = await loadDayContext(transaction, getCurrentTime(clock))
    const reminder = getReminderById(reminders, id)
    const replacement = transform(reminder, context)

    const steps = listSteps(reminders, reminder).flatMap(step => {
      if (step === reminder) return replacement ?? []
      const isOrphaned = !replacement && step.previousReminderId === id
      return isOrphaned ? { ...step, previousReminderId: reminder.previousReminderId } : step
    })
    if (!replacement) await deleteReminders(transaction, [id])
    await upsertReminders(transaction, difference(alignSteps(steps, context), reminders))
  })
}
