import { isEqual } from 'es-toolkit'
import { addDays, toIsoDateTime } from '@/shared/lib/date'
import { createUuid } from '@/shared/lib/uuid'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import { getDayHistory, listDayDoses, listDosesByRule, mergeDayDoses } from './dayDoses'
import {
  getCurrentRevision,
  hasDoseTime,
  listScheduledDoses,
  type DoseReminder,
  type ReminderSchedule,
  type Revision,
} from './doseReminder'
import { pairDoseTimes } from './doseTimePairing'
import { isOccurrenceFixed, isUpcoming, type DayContext } from './occurrence'
import { findOccurrenceBefore, listOccurrences } from './occurrenceQueries'
import { countOccurrencesBefore } from './timeline'

type ReminderDraft = Pick<DoseReminder, 'itemId' | 'previousReminderId' | 'useCalendar'> & {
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
    effectiveTime: null,
    effectiveDateDoses: [],
    anchorDate: schedule.startDate,
    firstIndex: 0,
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
  const { now } = context
  const today = now.date
  const tomorrow = addDays(today, 1)
  const currentRevision = getCurrentRevision(reminder)
  const schedule = { ...currentRevision, ...changes }
  const day = getDayHistory(reminder, today)
  const retainedDoses = listDayDoses(reminder, tomorrow).filter(
    dose => !hasDoseTime(currentRevision, dose),
  )
  const idsByTime = pairDoseTimes(
    schedule.doseTimes.map(({ time }) => time),
    [day.currentDoses, day.knownDoses, listScheduledDoses(currentRevision), retainedDoses],
    schedule,
  )
  const revision: Revision = {
    ...schedule,
    doseTimes: schedule.doseTimes.map(doseTime => ({
      ...doseTime,
      id: idsByTime.get(doseTime.time) ?? createUuid(),
    })),
    anchorDate: selectAnchorDate(reminder, schedule, context),
  }

  function appendRevision(
    base: DoseReminder,
    start: Pick<Revision, 'effectiveDate' | 'effectiveTime'>,
  ): DoseReminder {
    const firstIndex = countOccurrencesBefore(base, start.effectiveDate)
    const datedRevision = { ...revision, ...start, firstIndex }
    const previousDayDoses = listDayDoses(base, addDays(start.effectiveDate, -1))
    const effectiveDateDoses = mergeDayDoses(reminder, datedRevision, previousDayDoses, context)
    const revisions = [
      // A revision with a later date would undo this change.
      ...base.revisions.filter(({ effectiveDate }) => effectiveDate <= start.effectiveDate),
      { ...datedRevision, effectiveDateDoses },
    ]
    return { ...base, revisions }
  }

  // In a repeated DST hour, a dose that is already due can have a later time than `now`.
  const dueDoses = day.currentDoses.filter(({ time }) => !isUpcoming({ date: today, time }, now))
  const effectiveTime = dueDoses.findLast(({ time }) => time > now.time)?.time ?? now.time
  const revised = appendRevision(reminder, { effectiveDate: today, effectiveTime })
  // Tomorrow differs from the schedule if a dose was answered early or moved across midnight.
  const extended = appendRevision(revised, { effectiveDate: tomorrow, effectiveTime: null })
  const isRegular = isEqual(listDayDoses(extended, tomorrow), listDayDoses(revised, tomorrow))
  return isRegular ? revised : extended
}

/** A new interval counts from the latest dose day, so that the next dose cannot come too soon. */
function selectAnchorDate(reminder: DoseReminder, schedule: ReminderSchedule, context: DayContext) {
  const { startDate, intervalDays, anchorDate } = getCurrentRevision(reminder)
  if (schedule.startDate !== startDate) return schedule.startDate
  if (schedule.intervalDays === intervalDays || startDate > context.now.date) return anchorDate
  const tomorrow = addDays(context.now.date, 1)
  const latestDose =
    listOccurrences(reminder, tomorrow, tomorrow).find(dose => isOccurrenceFixed(dose, context)) ??
    findOccurrenceBefore(reminder, tomorrow)
  return latestDose?.date ?? startDate
}
