import { sortBy } from 'es-toolkit'
import * as v from 'valibot'
import {
  CourseLengthSchema,
  DoseQuantitySchema,
  DoseTextSchema,
  getEarliestDoseDate,
  PersonNameSchema,
  SCHEDULE_KINDS,
} from '@/entities/dose-reminder'
import { addDays, WEEKDAYS } from '@/shared/lib/date'
import { UNITS } from '@/shared/lib/quantity'
import {
  IdSchema,
  IntegerTextSchema,
  IsoDateSchema,
  QuantityTextSchema,
  TimeOfDaySchema,
} from '@/shared/lib/schemas'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import { ReminderInputSchema, type ReminderInput } from './reminderPlan'

export const END_KINDS = ['never', 'endDate', 'dayCount', 'doseCount'] as const

export function hasCourseLength(endKind: (typeof END_KINDS)[number]) {
  return endKind === 'dayCount' || endKind === 'doseCount'
}

/** A hidden field keeps its value in the form, but is neither validated nor saved. */
const FieldsSchema = v.pipe(
  v.object({
    itemId: v.pipe(v.nullable(IdSchema), v.string('reminders.validation.medicineRequired')),
    doseText: DoseTextSchema,
    unit: v.picklist(UNITS),
    personName: PersonNameSchema,
    doseTimes: v.array(
      v.object({
        time: TimeOfDaySchema,
        quantity: v.pipe(QuantityTextSchema, v.nullable(DoseQuantitySchema)),
      }),
    ),
    scheduleKind: v.picklist(SCHEDULE_KINDS),
    weekdays: v.array(v.picklist(WEEKDAYS)),
    intervalDays: IntegerTextSchema,
    // Null means the day of saving, so that a form left open over midnight is not backdated.
    startDate: v.nullable(IsoDateSchema),
    endKind: v.picklist(END_KINDS),
    endDate: v.nullable(IsoDateSchema),
    courseLength: IntegerTextSchema,
    useCalendar: v.boolean(),
  }),
  v.forward(
    v.partialCheck(
      [['endKind'], ['endDate']],
      ({ endKind, endDate }) => endKind !== 'endDate' || endDate !== null,
      'reminders.validation.endDateRequired',
    ),
    ['endDate'],
  ),
  v.forward(
    v.partialCheck(
      [['endKind'], ['courseLength']],
      ({ endKind, courseLength }) =>
        !hasCourseLength(endKind) || v.is(CourseLengthSchema, courseLength),
      'reminders.validation.courseLength',
    ),
    ['courseLength'],
  ),
)

export type ReminderFormValues = v.InferInput<typeof FieldsSchema>

export type DoseTimeValues = ReminderFormValues['doseTimes'][number]

export function createReminderFormSchema(
  now: ZonedTime,
): v.GenericSchema<ReminderFormValues, ReminderInput> {
  return v.pipe(
    FieldsSchema,
    v.transform(fields => toReminderInput(fields, now)),
    ReminderInputSchema,
  )
}

function toReminderInput(
  { endKind, endDate, courseLength, ...fields }: v.InferOutput<typeof FieldsSchema>,
  now: ZonedTime,
): ReminderInput {
  const { scheduleKind, weekdays } = fields
  // A day on which every time has passed must not use up one of a course's days.
  const defaultStartDate = endKind === 'dayCount' ? getEarliestDoseDate(fields, now) : now.date
  const startDate = fields.startDate ?? defaultStartDate
  const chosenEndDate = endKind === 'endDate' ? endDate : null
  return {
    ...fields,
    doseTimes: sortBy(fields.doseTimes, ['time']),
    weekdays: scheduleKind === 'weekdays' ? WEEKDAYS.filter(day => weekdays.includes(day)) : [],
    intervalDays: scheduleKind === 'interval' ? fields.intervalDays : 1,
    startDate,
    endDate: endKind === 'dayCount' ? addDays(startDate, courseLength - 1) : chosenEndDate,
    doseCount: endKind === 'doseCount' ? courseLength : null,
  }
}
