import { addDays, type IsoDate } from '@/shared/lib/date'
import { isDoseDate } from './dayPattern'
import {
  getRevisionOnDate,
  hasDoseTime,
  listScheduledDoses,
  type DoseReminder,
  type Revision,
} from './doseReminder'
import { isCloseAcrossMidnight } from './doseTimePairing'
import { isOccurrenceFixed, type DayContext, type ScheduledDose } from './occurrence'
import { findOccurrence } from './occurrenceQueries'

// A daily time that moves across midnight gets a new id, and that night's dose changes its date.
// Both functions are about the effective date of `revision`, which is being added to `reminder`.

/** True when `dose` replaces a dose across a midnight, and that one is due or answered. */
export function isRepeatedAcrossMidnight(
  dose: ScheduledDose,
  reminder: DoseReminder,
  revision: Revision,
  context: DayContext,
): boolean {
  return [-1, 1].some(dayOffset => {
    const date = addDays(revision.effectiveDate, dayOffset)
    return listMoves(reminder, revision, date, revision.effectiveDate).some(
      ({ oldDose, newDose }) => {
        const occurrence = findOccurrence(reminder, { ...oldDose, reminderId: reminder.id, date })
        return (
          newDose.doseTimeId === dose.doseTimeId &&
          occurrence &&
          isOccurrenceFixed(occurrence, context)
        )
      },
    )
  })
}

/** The dose that moved to the evening before, at its old time, unless `previousDayDoses` has it. */
export function findDoseLostAcrossMidnight(
  reminder: DoseReminder,
  revision: Revision,
  previousDayDoses: readonly ScheduledDose[],
): ScheduledDose | null {
  const eveningDate = addDays(revision.effectiveDate, -1)
  const move = listMoves(reminder, revision, revision.effectiveDate, eveningDate).at(-1)
  if (!move || !isDoseDate(revision, eveningDate)) return null
  const { oldDose, newDose } = move
  const isEveningDose = (dose: ScheduledDose) =>
    dose.doseTimeId === newDose.doseTimeId ||
    (!hasDoseTime(revision, dose) && isCloseAcrossMidnight(dose.time, oldDose.time, revision))
  return previousDayDoses.some(isEveningDose)
    ? null
    : { ...newDose, doseTimeId: oldDose.doseTimeId, time: oldDose.time }
}

/** Compares `revision` with each revision that has applied since the earlier date began. */
function listMoves(reminder: DoseReminder, revision: Revision, oldDate: IsoDate, newDate: IsoDate) {
  const { revisions } = reminder
  const isForward = oldDate < newDate
  const firstRevision = getRevisionOnDate(reminder, addDays(isForward ? oldDate : newDate, -1))
  return revisions.slice(revisions.indexOf(firstRevision)).flatMap(earlier => {
    const oldDose = listExclusiveDoses(earlier, revision).at(isForward ? -1 : 0)
    const newDose = listExclusiveDoses(revision, earlier).at(isForward ? 0 : -1)
    if (!oldDose || !newDose) return []
    const [evening, morning] = isForward ? [oldDose, newDose] : [newDose, oldDose]
    return isCloseAcrossMidnight(evening.time, morning.time, revision) ? { oldDose, newDose } : []
  })
}

function listExclusiveDoses(revision: Revision, otherRevision: Revision) {
  return listScheduledDoses(revision).filter(dose => !hasDoseTime(otherRevision, dose))
}
