import {
  addDays,
  countDaysBetween,
  getLaterDate,
  type IsoDate,
  type TimeOfDay,
} from '@/shared/lib/date'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import { getCurrentRevision, type DoseReminder, type ReminderSchedule } from './doseReminder'
import { isUpcoming, type DayContext } from './occurrence'
import {
  findFirstOccurrence,
  findLastOccurrence,
  findNextUnansweredOccurrence,
} from './occurrenceQueries'
import { reviseReminder } from './revision'

/** Returns `reminder` with the steps before and after it, in order. */
export function listSteps(
  reminders: readonly DoseReminder[],
  reminder: DoseReminder,
): DoseReminder[] {
  const steps = [reminder]
  const others = new Set(reminders.filter(({ id }) => id !== reminder.id))
  for (let stepCount = 0; stepCount < steps.length;) {
    stepCount = steps.length
    for (const other of others) {
      if (other.id === steps[0]!.previousReminderId) steps.unshift(other)
      else if (other.previousReminderId === steps.at(-1)!.id) steps.push(other)
      else continue
      others.delete(other)
    }
  }
  return steps
}

/**
 * The first date, not before `earliestDate`, on which a step may follow all of `steps`: the day
 * after they end, and a whole interval after their last dose. Null while an end is unknown.
 */
function getNextStepStartDate(
  steps: readonly DoseReminder[],
  earliestDate: IsoDate,
): IsoDate | null {
  // A first step that is finished before it begins passes its start date on.
  const plannedDate = steps[0] ? getCurrentRevision(steps[0]).startDate : earliestDate
  let startDate = getLaterDate(earliestDate, plannedDate)
  for (const step of steps) {
    const { state, endDate, doseCount, intervalDays } = getCurrentRevision(step)
    const lastOccurrence = findLastOccurrence(step)
    if (state !== 'finished') {
      const isCountReached = (lastOccurrence?.doseNumber ?? 0) >= (doseCount ?? Infinity)
      if (endDate) startDate = getLaterDate(startDate, addDays(endDate, 1))
      else if (!isCountReached) return null
    }
    if (lastOccurrence) {
      startDate = getLaterDate(startDate, addDays(lastOccurrence.date, intervalDays))
    }
  }
  return startDate
}

/** True once the first dose is due or answered. */
export function hasBegun(reminder: DoseReminder, context: DayContext): boolean {
  if (!findFirstOccurrence(reminder)) return false
  return findNextUnansweredOccurrence(reminder, context)?.doseNumber !== 1
}

/** Moves each step that has not begun so that it directly follows the steps before it. */
export function alignSteps(steps: readonly DoseReminder[], context: DayContext) {
  const alignedSteps: DoseReminder[] = []
  for (const step of steps) alignedSteps.push(alignStep(step, alignedSteps, context))
  return alignedSteps
}

function alignStep(step: DoseReminder, earlierSteps: DoseReminder[], context: DayContext) {
  const { now } = context
  const revision = getCurrentRevision(step)
  const { state } = revision
  if (state === 'finished' || hasBegun(step, context)) return step

  if (state !== 'waiting') {
    if (earlierSteps.length === 0) return step
    const lowerBound = revision.startDate < now.date ? revision.startDate : now.date
    if (getNextStepStartDate(earlierSteps, lowerBound) === revision.startDate) return step
  }

  const startDate = getNextStepStartDate(earlierSteps, getEarliestDoseDate(revision, now))
  if (startDate === null) {
    return state === 'enabled' ? reviseReminder(step, { state: 'waiting' }, context) : step
  }
  const dates = moveDateRange(revision, startDate)
  return reviseReminder(step, { ...dates, state: state === 'paused' ? state : 'enabled' }, context)
}

/** Today, or tomorrow once every time of the day has passed. */
export function getEarliestDoseDate(
  { doseTimes }: { doseTimes: readonly { time: TimeOfDay }[] },
  now: ZonedTime,
): IsoDate {
  const hasTimeLeft = doseTimes.some(({ time }) => isUpcoming({ date: now.date, time }, now))
  return hasTimeLeft ? now.date : addDays(now.date, 1)
}

/** Returns the dates of `schedule`, moved to begin on `startDate`. */
export function moveDateRange(schedule: ReminderSchedule, startDate: IsoDate) {
  const dayCount = countDaysBetween(schedule.startDate, startDate)
  return { startDate, endDate: schedule.endDate && addDays(schedule.endDate, dayCount) }
}
