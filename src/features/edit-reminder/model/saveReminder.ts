import { difference } from 'es-toolkit'
import * as v from 'valibot'
import { loadDayContext, reviseDueDoses } from '@/entities/dose-record'
import { listReminders, upsertReminders, type DoseReminder } from '@/entities/dose-reminder'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import type { ReminderEditorParams } from '@/shared/navigation'
import type { AppServices } from '@/shared/services'
import { planReminder, ReminderInputSchema, type ReminderInput } from './reminderPlan'

export class ReminderPlanError extends Error {
  override readonly name = 'ReminderPlanError'
}

/**
 * Creates or edits a reminder, and moves the steps that follow it. An edit keeps the reminder's
 * item and state. Rejects with a `ValiError` or a `ReminderPlanError` without writing.
 */
export function saveReminder(
  { database, clock }: AppServices,
  target: ReminderEditorParams,
  input: ReminderInput,
): Promise<DoseReminder> {
  return database.runTransaction(async transaction => {
    const validInput = v.parse(ReminderInputSchema, input)
    const reminders = await listReminders(transaction)
    const context = await loadDayContext(transaction, getCurrentTime(clock))
    const { reminder, steps, issue } = planReminder(reminders, target, validInput, context)
    if (issue) throw new ReminderPlanError(`plan.issue must be null, received ${issue}`)
    const savedReminder = await reviseDueDoses(transaction, reminder, context.now)
    const savedSteps = steps.map(step => (step === reminder ? savedReminder : step))
    await upsertReminders(transaction, difference(savedSteps, reminders))
    return savedReminder
  })
}
