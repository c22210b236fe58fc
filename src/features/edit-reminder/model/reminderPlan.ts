import { isEqual } from 'es-toolkit'
import * as v from 'valibot'
import {
  alignSteps,
  countDueOccurrences,
  createDoseReminder,
  getEarliestDoseDate,
  getReminderById,
  getReminderStatus,
  getSchedule,
  hasBegun,
  listSteps,
  moveDateRange,
  ReminderScheduleSchema,
  resolvePersonName,
  reviseReminder,
  type DayContext,
  type DoseReminder,
  type ReminderSchedule,
} from '@/entities/dose-reminder'
import { IdSchema } from '@/shared/lib/schemas'
import type { ReminderEditorParams } from '@/shared/navigation'

export type ReminderInput = ReminderSchedule & Pick<DoseReminder, 'itemId' | 'useCalendar'>

export const ReminderInputSchema: v.GenericSchema<ReminderInput> = v.intersect([
  ReminderScheduleSchema,
  v.object({ itemId: IdSchema, useCalendar: v.boolean() }),
])

/** Why input that is valid on its own cannot be saved now. */
type PlanIssue = 'noDoses' | 'doseCountReached' | 'nextStepBegun'

/** What saving would write. The editor previews it, so the preview cannot differ from the result. */
export interface ReminderPlan {
  reminder: DoseReminder
  /** The reminder as it is stored; null for a new one. */
  storedReminder: DoseReminder | null
  /** All steps of the reminder's taper, including `reminder`. */
  steps: DoseReminder[]
  issue: PlanIssue | null
}

export function planReminder(
  reminders: readonly DoseReminder[],
  target: ReminderEditorParams,
  { itemId, useCalendar, ...fields }: ReminderInput,
  context: DayContext,
): ReminderPlan {
  const source = target.mode === 'create' ? null : getReminderById(reminders, target.reminderId)
  const storedReminder = target.mode === 'edit' ? source : null
  const storedSteps = source && target.mode !== 'restart' ? listSteps(reminders, source) : []
  const otherReminders = reminders.filter(other => other !== storedReminder)
  const schedule = { ...fields, personName: resolvePersonName(otherReminders, fields.personName) }

  const unalignedSteps = [...storedSteps]
  const index = storedReminder ? storedSteps.indexOf(storedReminder) : storedSteps.length
  if (storedReminder) {
    const isUnchanged = isEqual(getSchedule(storedReminder), schedule)
    const revised = isUnchanged ? storedReminder : reviseReminder(storedReminder, schedule, context)
    unalignedSteps[index] = { ...revised, useCalendar }
  } else {
    const previousReminderId = storedSteps.at(-1)?.id ?? null
    // A step keeps only the length of its date range; `alignSteps` then sets its start.
    const dates = previousReminderId
      ? moveDateRange(schedule, getEarliestDoseDate(schedule, context.now))
      : {}
    unalignedSteps[index] = createDoseReminder(
      { itemId, useCalendar, previousReminderId, schedule: { ...schedule, ...dates } },
      context.now,
    )
  }

  const steps = alignSteps(unalignedSteps, context)
  const plan = { reminder: steps[index]!, storedReminder, steps }
  return { ...plan, issue: findIssue(plan, context) }
}

function findIssue(
  { reminder, storedReminder, steps }: Omit<ReminderPlan, 'issue'>,
  context: DayContext,
): PlanIssue | null {
  const { now } = context
  if (getReminderStatus(reminder, now) !== 'finished') {
    const laterSteps = steps.slice(steps.indexOf(reminder) + 1)
    return laterSteps.some(step => hasBegun(step, context)) ? 'nextStepBegun' : null
  }
  if (!storedReminder || !hasBegun(reminder, context)) return 'noDoses'
  const doseCount = getSchedule(reminder).doseCount ?? Infinity
  return doseCount < countDueOccurrences(reminder, now) ? 'doseCountReached' : null
}
