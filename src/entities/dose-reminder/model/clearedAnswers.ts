import { difference, isEqual } from 'es-toolkit'
import { addDays } from '@/shared/lib/date'
import { getCurrentRevision, getRevisionAtTime, type DoseReminder } from './doseReminder'
import { isUpcoming, type DayContext, type Occurrence, type OccurrenceRef } from './occurrence'
import { findOccurrence, listOccurrences } from './occurrenceQueries'
import { getReminderStatus } from './reminderStatus'
import { reviseReminder } from './revision'
import { alignSteps, hasBegun, listSteps } from './steps'
import { indexRevisions } from './timeline'

/**
 * A change leaves a dose that was answered early as it is. Once the answers to `clearedDoses` are
 * cleared, such changes apply to them too. Returns the reminders that differ as a result.
 */
export function reapplyRevisions(
  reminders: readonly DoseReminder[],
  clearedDoses: readonly OccurrenceRef[],
  context: DayContext,
): DoseReminder[] {
  const remindersById = new Map(reminders.map(reminder => [reminder.id, reminder]))
  for (const dose of clearedDoses) {
    const reminder = remindersById.get(dose.reminderId)
    const occurrence = reminder && findOccurrence(reminder, dose)
    if (!occurrence) continue
    const updated = isUpcoming(occurrence, context.now)
      ? reapplyCurrentRevision(reminder, context)
      : removeStoppedOccurrence(reminder, occurrence, context)
    if (updated === reminder) continue

    const steps = listSteps([...remindersById.values()], reminder)
    const index = steps.indexOf(reminder)
    if (steps.slice(index + 1).some(step => hasBegun(step, context))) continue
    steps[index] = updated
    for (const step of alignSteps(steps, context)) remindersById.set(step.id, step)
  }
  return difference([...remindersById.values()], reminders)
}

function reapplyCurrentRevision(reminder: DoseReminder, context: DayContext) {
  const today = context.now.date
  const listDoses = (version: DoseReminder) => listOccurrences(version, today, addDays(today, 1))
  const revised = reviseReminder(reminder, {}, context)
  return isEqual(listDoses(revised), listDoses(reminder)) ? reminder : revised
}

/** Removes a past `occurrence` if the reminder was paused or finished at its time. */
function removeStoppedOccurrence(
  reminder: DoseReminder,
  occurrence: Occurrence,
  { now }: DayContext,
): DoseReminder {
  const { state, doseCount } = getCurrentRevision(reminder)
  // A course that has reached its count would get another dose, which would be in the past.
  const isCountReached =
    state === 'enabled' && doseCount !== null && getReminderStatus(reminder, now) === 'finished'
  if (isCountReached || getRevisionAtTime(reminder, occurrence).state === 'enabled') return reminder

  const revisions = reminder.revisions.map(revision => ({
    ...revision,
    effectiveDateDoses: revision.effectiveDateDoses.filter(
      ({ doseTimeId }) =>
        revision.effectiveDate !== occurrence.date || doseTimeId !== occurrence.doseTimeId,
    ),
  }))
  return { ...reminder, revisions: indexRevisions(revisions) }
}
