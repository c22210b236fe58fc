import { addDays, type IsoDate } from '@/shared/lib/date'
import { listDayDoses } from './dayDoses'
import {
  getCurrentRevision,
  getRevisionAtTime,
  getRevisionOnDate,
  hasDoseTime,
  listScheduledDoses,
  type DoseReminder,
  type Revision,
} from './doseReminder'
import { isSameDose, type Occurrence, type ScheduledDose } from './occurrence'
import { indexRevisions } from './timeline'

/**
 * True when the reminder was stopped, or no longer has this dose, since `occurrence` fell due. Such
 * an occurrence stays in the history, but no notification may ask for it.
 */
export function isOccurrenceSuperseded(
  reminder: DoseReminder,
  occurrence: Occurrence,
  today: IsoDate,
): boolean {
  const revision = getRevisionOnDate(reminder, today)
  if (revision.state !== 'enabled') return true
  if (revision === getRevisionAtTime(reminder, occurrence)) return false
  return !listCounterparts(reminder, revision, occurrence).some(dose =>
    isEquivalentDose(dose, occurrence),
  )
}

/** Gives a past `occurrence` the text, amount and person of the current revision, at its own time. */
export function applyCurrentDose(reminder: DoseReminder, occurrence: Occurrence): DoseReminder {
  const { date, doseTimeId, time } = occurrence
  const [currentDose, ambiguousDose] = listCounterparts(
    reminder,
    getCurrentRevision(reminder),
    occurrence,
  )
  if (!currentDose || ambiguousDose || isEquivalentDose(currentDose, occurrence)) return reminder

  const effectiveDateDoses = listDayDoses(reminder, date).map(dose =>
    dose.doseTimeId === doseTimeId ? { ...currentDose, doseTimeId, time } : dose,
  )
  const dayRevision = getRevisionOnDate(reminder, date)
  const revisions = reminder.revisions.flatMap(revision => {
    if (revision !== dayRevision) return revision
    // Only the effective date of a revision can differ from its schedule.
    return revision.effectiveDate === date
      ? { ...revision, effectiveDateDoses }
      : [revision, { ...revision, effectiveDate: date, effectiveTime: null, effectiveDateDoses }]
  })
  return { ...reminder, revisions: indexRevisions(revisions) }
}

/** The doses of `revision` that can have replaced `occurrence`. */
function listCounterparts(reminder: DoseReminder, revision: Revision, occurrence: Occurrence) {
  // A time that moved across midnight, or was replaced in two edits, has a new id.
  // A dose that kept its old time for one night can have been replaced on the day before.
  const isRetained = !hasDoseTime(getRevisionAtTime(reminder, occurrence), occurrence)
  const earlierRevision = getRevisionOnDate(
    reminder,
    addDays(occurrence.date, isRetained ? -2 : -1),
  )
  return listScheduledDoses(revision).filter(dose =>
    hasDoseTime(revision, occurrence)
      ? dose.doseTimeId === occurrence.doseTimeId
      : !hasDoseTime(earlierRevision, dose),
  )
}

function isEquivalentDose(first: ScheduledDose, second: ScheduledDose): boolean {
  return first.personName === second.personName && isSameDose(first, second)
}
