import { difference } from 'es-toolkit'
import { loadDayContext } from '@/entities/dose-record'
import {
  alignSteps,
  deleteReminders,
  findFirstOccurrence,
  getCurrentRevision,
  getReminderById,
  getReminderStatus,
  listReminders,
  listSteps,
  reviseReminder,
  upsertReminders,
  type DoseReminder,
  type ReminderStatus,
} from '@/entities/dose-reminder'
import type { Transaction } from '@/shared/database'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import type { Clock } from '@/shared/ports'
import type { AppServices } from '@/shared/services'

type TargetState = 'paused' | 'enabled' | 'finished'

/** From any other status a change of state does nothing, so a repeated call is harmless. */
const SOURCE_STATUSES: Record<TargetState, readonly ReminderStatus[]> = {
  paused: ['active', 'upcoming'],
  enabled: ['paused'],
  finished: ['active', 'upcoming', 'paused'],
}

export async function pauseReminder({ database, clock }: AppServices, id: string): Promise<void> {
  await database.runTransaction(transaction => changeState(transaction, clock, id, 'paused'))
}

export async function resumeReminder({ database, clock }: AppServices, id: string): Promise<void> {
  await database.runTransaction(transaction => changeState(transaction, clock, id, 'enabled'))
}

export async function finishReminder({ database, clock }: AppServices, id: string): Promise<void> {
  await database.runTransaction(transaction => changeState(transaction, clock, id, 'finished'))
}

/** Keeps the reminder's dose records. */
export function deleteReminder({ database, clock }: AppServices, id: string): Promise<void> {
  return database.runTransaction(async transaction => {
    // Finishing first moves the next step forward, but not onto a day that already had a dose.
    const steps = await changeState(transaction, clock, id, 'finished')
    const reminder = getReminderById(steps, id)
    const nextStep = steps[steps.indexOf(reminder) + 1]
    // Once the reminder has had doses, the steps before it are over and the link is dropped.
    if (nextStep && !findFirstOccurrence(reminder)) {
      const { previousReminderId } = reminder
      await upsertReminders(transaction, [{ ...nextStep, previousReminderId }])
    }
    await deleteReminders(transaction, [id])
  })
}

/** Also moves the later steps. Returns all steps as they are stored afterwards. */
async function changeState(transaction: Transaction, clock: Clock, id: string, state: TargetState) {
  const reminders = await listReminders(transaction)
  const context = await loadDayContext(transaction, getCurrentTime(clock))
  const reminder = getReminderById(reminders, id)
  const storedSteps = listSteps(reminders, reminder)
  if (!SOURCE_STATUSES[state].includes(getReminderStatus(reminder, context.now))) return storedSteps

  const reviseSteps = (allSteps: DoseReminder[], selectedSteps: DoseReminder[]) =>
    alignSteps(
      allSteps.map(step =>
        selectedSteps.includes(step) ? reviseReminder(step, { state }, context) : step,
      ),
      context,
    )
  const alignedSteps = reviseSteps(storedSteps, [reminder])
  const linkedSteps = alignedSteps
    .slice(storedSteps.indexOf(reminder) + 1)
    .filter(step => isLinkedStep(step, reminder, state))
  const steps = reviseSteps(alignedSteps, linkedSteps)
  await upsertReminders(transaction, difference(steps, storedSteps))
  return steps
}

/**
 * True when `laterStep` takes on `state` together with `reminder`. A step that follows an end date
 * does not wait for a paused step, so it is paused and resumed with it.
 */
function isLinkedStep(laterStep: DoseReminder, reminder: DoseReminder, state: TargetState) {
  if (state === 'paused') {
    const hasEndDate = getCurrentRevision(reminder).endDate !== null
    return hasEndDate && getCurrentRevision(laterStep).state === 'enabled'
  }
  const pauseTime = getPauseTime(laterStep)
  return state === 'enabled' && pauseTime !== null && pauseTime === getPauseTime(reminder)
}

/** When the current pause began. Null when `reminder` is not paused. */
function getPauseTime({ revisions }: DoseReminder): string | null {
  const revision = revisions[revisions.findLastIndex(({ state }) => state !== 'paused') + 1]
  return revision ? `${revision.effectiveDate}T${revision.effectiveTime}` : null
}
