import { compact, partition, pick, sortBy, uniqBy } from 'es-toolkit'
import { addDays, type IsoDate, type TimeOfDay } from '@/shared/lib/date'
import { isDoseDate } from './dayPattern'
import {
  getRevisionOnDate,
  hasDoseTime,
  listScheduledDoses,
  type DoseReminder,
  type Revision,
} from './doseReminder'
import { pairDoseTimes } from './doseTimePairing'
import { findDoseLostAcrossMidnight, isRepeatedAcrossMidnight } from './midnightMoves'
import { isOccurrenceFixed, isUpcoming, type DayContext, type ScheduledDose } from './occurrence'
import { listOccurrences } from './occurrenceQueries'

interface DayHistory {
  currentDoses: ScheduledDose[]
  /** The latest version of each dose that the day has had, including those since removed. */
  knownDoses: ScheduledDose[]
  /** The revisions that have applied at some time during the day. */
  revisions: Revision[]
}

const toScheduledDose = (dose: ScheduledDose): ScheduledDose =>
  pick(dose, ['doseTimeId', 'time', 'personName', 'doseText', 'quantity', 'unit'])

export function listDayDoses(reminder: DoseReminder, date: IsoDate): ScheduledDose[] {
  return listOccurrences(reminder, date, date).map(toScheduledDose)
}

/** The doses that the schedule alone gives for the effective date of `revision`. */
export function listDosesByRule(revision: Revision): ScheduledDose[] {
  return isDoseDate(revision, revision.effectiveDate) ? listScheduledDoses(revision) : []
}

export function getDayHistory(reminder: DoseReminder, date: IsoDate): DayHistory {
  const getIndex = (day: IsoDate) => reminder.revisions.indexOf(getRevisionOnDate(reminder, day))
  const firstIndex = getIndex(addDays(date, -1))
  const revisions = reminder.revisions.slice(firstIndex, getIndex(date) + 1)
  const doseLists = revisions.map((_revision, offset) => {
    const version = { ...reminder, revisions: reminder.revisions.slice(0, firstIndex + offset + 1) }
    return listDayDoses(version, date)
  })
  return {
    currentDoses: doseLists.at(-1)!,
    knownDoses: uniqBy(doseLists.flat().reverse(), dose => dose.doseTimeId),
    revisions,
  }
}

/**
 * The doses of the effective date of `revision`: those of `reminder` that are due or answered, and
 * those that `revision` still asks for.
 */
export function mergeDayDoses(
  reminder: DoseReminder,
  revision: Revision,
  previousDayDoses: readonly ScheduledDose[],
  context: DayContext,
): ScheduledDose[] {
  const date = revision.effectiveDate
  const day = getDayHistory(reminder, date)
  const isLater = ({ time }: ScheduledDose) => isUpcoming({ date, time }, context.now)
  const [fixedDoses, nextDayFixedDoses] = partition(
    listOccurrences(reminder, date, addDays(context.now.date, 1)).filter(dose =>
      isOccurrenceFixed(dose, context),
    ),
    dose => dose.date === date,
  )

  const ruleDoses = compact([
    findDoseLostAcrossMidnight(reminder, revision, previousDayDoses),
    ...listDosesByRule(revision),
  ])
  /** An open dose whose time is occupied by a fixed one takes the time which that one moved to. */
  function getUnoccupiedTime({ time }: ScheduledDose): TimeOfDay {
    const fixedDose = fixedDoses.find(dose => dose.time === time)
    const movedDose = fixedDose && findDose(ruleDoses, fixedDose)
    return movedDose ? getUnoccupiedTime(movedDose) : time
  }

  const openDoses = ruleDoses.flatMap(ruleDose => {
    if (findDose(fixedDoses, ruleDose)) return []
    const dose = { ...ruleDose, time: getUnoccupiedTime(ruleDose) }
    if (isLater(dose)) return dose
    // A dose that moved into the past keeps its old time today.
    const knownDose = findDose(day.knownDoses, dose)
    return knownDose && isLater(knownDose) ? { ...dose, time: knownDose.time } : []
  })

  // Adding a time and removing a due one in a later edit also moves a dose.
  const movedTimes = pairDoseTimes(
    openDoses
      .filter(dose => day.revisions.some(earlier => !hasDoseTime(earlier, dose)))
      .map(({ time }) => time),
    [fixedDoses.filter(dose => !hasDoseTime(revision, dose))],
    revision,
  )
  const remainingDoses = openDoses.filter(
    dose =>
      !movedTimes.has(dose.time) && !isRepeatedAcrossMidnight(dose, reminder, revision, context),
  )

  const maxCount = (revision.doseCount ?? Infinity) - revision.firstIndex - nextDayFixedDoses.length
  const doses = uniqBy([...fixedDoses, ...sortBy(remainingDoses, ['time'])], ({ time }) => time)
  return sortBy(doses.slice(0, Math.max(maxCount, fixedDoses.length)), ['time']).map(
    toScheduledDose,
  )
}

function findDose(doses: readonly ScheduledDose[], { doseTimeId }: ScheduledDose) {
  return doses.find(dose => dose.doseTimeId === doseTimeId)
}
