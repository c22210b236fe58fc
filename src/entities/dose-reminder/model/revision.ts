import { omit, sortBy, uniqBy } from 'es-toolkit'
import { addDays, toIsoDateTime, type IsoDate } from '@/shared/lib/date'
import { createUuid } from '@/shared/lib/uuid'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import { createDayPattern, isMatchingDate } from './dayPattern'
import {
  getCurrentRevision,
  getRevisionOnDate,
  listScheduledDoses,
  type DoseReminder,
  type ReminderSchedule,
  type Revision,
} from './doseReminder'
import { pairDoseTimes } from './doseTimePairing'
import { isUpcoming, type DayContext, type ScheduledDose } from './occurrence'
import { listOccurrences } from './occurrenceQueries'
import { countOccurrencesBefore, findOccurrenceAt } from './timeline'

export type ReminderDraft = Pick<DoseReminder, 'itemId' | 'previousReminderId' | 'useCalendar'> & {
  schedule: ReminderSchedule
}

export type RevisionChanges = Partial<ReminderSchedule & Pick<Revision, 'state'>>

/**
 * A reminder that starts today begins with the first dose after `now`. An earlier start date
 * states that the course is already under way, so its doses since then count.
 */
export function createDoseReminder(
  { schedule, ...fields }: ReminderDraft,
  now: ZonedTime,
): DoseReminder {
  const isBackdated = schedule.startDate < now.date
  const revision: Revision = {
    ...schedule,
    doseTimes: schedule.doseTimes.map(doseTime => ({ ...doseTime, id: createUuid() })),
    state: 'enabled',
    effectiveDate: isBackdated ? schedule.startDate : now.date,
    effectiveDateDoses: [],
    anchorDate: schedule.startDate,
  }
  const effectiveDateDoses = listDosesByRule(revision)
    .filter(({ time }) => isBackdated || isUpcoming({ date: now.date, time }, now))
    .slice(0, schedule.doseCount ?? Infinity)
  return {
    ...fields,
    id: createUuid(),
    revisions: [{ ...revision, effectiveDateDoses }],
    createdAt: toIsoDateTime(now.timestamp),
  }
}

/** Applies `changes` from `now` on. Occurrences that are due or answered stay as they are. */
export function reviseReminder(
  reminder: DoseReminder,
  changes: RevisionChanges,
  context: DayContext,
): DoseReminder {
  const today = context.now.date
  const currentRevision = getCurrentRevision(reminder)
  const schedule = { ...currentRevision, ...changes }
  const day = getDayHistory(reminder, today)
  const idsByTime = pairDoseTimes(
    schedule.doseTimes.map(({ time }) => time),
    [day.currentDoses, day.knownDoses, listScheduledDoses(currentRevision)],
  )
  const revision: Revision = {
    ...schedule,
    doseTimes: schedule.doseTimes.map(doseTime => ({
      ...doseTime,
      id: idsByTime.get(doseTime.time) ?? createUuid(),
    })),
    effectiveDate: today,
    anchorDate: selectAnchorDate(reminder, schedule, today),
  }
  return {
    ...reminder,
    revisions: [
      // A later revision exists only if the clock was set back. It would undo this change.
      ...reminder.revisions.filter(({ effectiveDate }) => effectiveDate <= today),
      { ...revision, effectiveDateDoses: mergeDoses(revision, day, context) },
    ],
  }
}

interface DayHistory {
  currentDoses: ScheduledDose[]
  /** The latest version of each dose that the day has had, including those since removed. */
  knownDoses: ScheduledDose[]
  /** The revisions that have applied at some time during the day. */
  revisions: Revision[]
  precedingDoseCount: number
}

function getDayHistory(reminder: DoseReminder, date: IsoDate): DayHistory {
  const getIndex = (day: IsoDate) => reminder.revisions.indexOf(getRevisionOnDate(reminder, day))
  const firstIndex = getIndex(addDays(date, -1))
  const revisions = reminder.revisions.slice(firstIndex, getIndex(date) + 1)
  const doseLists = revisions.map((_revision, offset) => {
    const version = { ...reminder, revisions: reminder.revisions.slice(0, firstIndex + offset + 1) }
    return listOccurrences(version, date, date).map(occurrence =>
      omit(occurrence, ['reminderId', 'date', 'doseNumber']),
    )
  })
  return {
    currentDoses: doseLists.at(-1)!,
    knownDoses: uniqBy(doseLists.flat().reverse(), dose => dose.doseTimeId),
    revisions,
    precedingDoseCount: countOccurrencesBefore(reminder, date),
  }
}

/** Combines today's due and answered doses with those that `revision` still asks for. */
function mergeDoses(revision: Revision, day: DayHistory, context: DayContext) {
  const { now, answeredDoseTimeIds } = context
  const isLater = ({ time }: ScheduledDose) => isUpcoming({ date: now.date, time }, now)
  const fixedDoses = day.currentDoses.filter(
    dose => !isLater(dose) || answeredDoseTimeIds.has(dose.doseTimeId),
  )

  const openDoses = listDosesByRule(revision).flatMap(dose => {
    if (findDose(fixedDoses, dose)) return []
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
  )
  const remainingDoses = openDoses.filter(({ time }) => !movedTimes.has(time))

  const maxCount = (revision.doseCount ?? Infinity) - day.precedingDoseCount
  const doses = uniqBy([...fixedDoses, ...sortBy(remainingDoses, ['time'])], ({ time }) => time)
  return sortBy(doses.slice(0, Math.max(maxCount, fixedDoses.length)), ['time'])
}

/** The doses that the schedule alone gives for the effective date of `revision`. */
function listDosesByRule(revision: Revision): ScheduledDose[] {
  const { state, effectiveDate, startDate, endDate, anchorDate } = revision
  const isDoseDay =
    state === 'enabled' &&
    startDate <= effectiveDate &&
    (endDate === null || effectiveDate <= endDate) &&
    isMatchingDate(createDayPattern(revision, anchorDate), effectiveDate)
  return isDoseDay ? listScheduledDoses(revision) : []
}

/** A new interval counts from the latest dose day, so that the next dose cannot come too soon. */
function selectAnchorDate(reminder: DoseReminder, schedule: ReminderSchedule, today: IsoDate) {
  const { startDate, intervalDays, anchorDate } = getCurrentRevision(reminder)
  if (schedule.startDate !== startDate) return schedule.startDate
  if (schedule.intervalDays === intervalDays || startDate > today) return anchorDate
  const latestIndex = countOccurrencesBefore(reminder, addDays(today, 1)) - 1
  return findOccurrenceAt(reminder, latestIndex)?.date ?? startDate
}

function findDose(doses: readonly ScheduledDose[], { doseTimeId }: ScheduledDose) {
  return doses.find(dose => dose.doseTimeId === doseTimeId)
}

function hasDoseTime({ doseTimes }: Revision, { doseTimeId }: ScheduledDose): boolean {
  return doseTimes.some(({ id }) => id === doseTimeId)
}
