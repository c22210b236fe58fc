import { uniqBy } from 'es-toolkit'
import * as v from 'valibot'
import { WEEKDAYS } from '@/shared/lib/date'
import { HUNDREDTHS_PER_UNIT, UNITS } from '@/shared/lib/quantity'
import {
  createIntegerSchema,
  IdSchema,
  IsoDateSchema,
  IsoDateTimeSchema,
  TimeOfDaySchema,
} from '@/shared/lib/schemas'
import {
  REVISION_STATES,
  SCHEDULE_KINDS,
  type DoseReminder,
  type ReminderSchedule,
} from './doseReminder'
import { isDoseTextConsistent } from './doseText'
import { indexRevisions } from './timeline'

export const MAX_DOSE_TIME_COUNT = 6
export const MAX_DOSE_TEXT_LENGTH = 100
const MAX_PERSON_NAME_LENGTH = 40
const MAX_DOSE_QUANTITY = 100_000
const MAX_INTERVAL_DAYS = 365
const MAX_COURSE_LENGTH = 9999

// Each message is a translation key. A rule without one can only fail for restored data.

export const DoseTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('reminders.validation.doseRequired'),
  v.maxLength(MAX_DOSE_TEXT_LENGTH, 'reminders.validation.doseLength'),
)

/** In hundredths. */
export const DoseQuantitySchema = createIntegerSchema(
  1,
  MAX_DOSE_QUANTITY * HUNDREDTHS_PER_UNIT,
  'reminders.validation.quantity',
)

export const PersonNameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(MAX_PERSON_NAME_LENGTH, 'reminders.validation.personLength'),
)

/** A number of doses or of days. */
export const CourseLengthSchema = createIntegerSchema(
  1,
  MAX_COURSE_LENGTH,
  'reminders.validation.courseLength',
)

const ScheduleDateSchema = v.pipe(
  IsoDateSchema,
  v.minValue('1970-01-01', 'reminders.validation.dateRange'),
  v.maxValue('2199-12-31', 'reminders.validation.dateRange'),
)

const UnitSchema = v.nullable(v.picklist(UNITS))

const DOSE_TIME_ENTRIES = { time: TimeOfDaySchema, quantity: v.nullable(DoseQuantitySchema) }

const INSTRUCTION_ENTRIES = {
  personName: v.nullable(PersonNameSchema),
  doseText: DoseTextSchema,
  unit: UnitSchema,
}

function isStrictlyAscending(values: readonly (string | number)[]): boolean {
  return values.every((value, index) => index === 0 || values[index - 1]! < value)
}

export const ReminderScheduleSchema: v.GenericSchema<ReminderSchedule> = v.pipe(
  v.object({
    ...INSTRUCTION_ENTRIES,
    doseTimes: v.pipe(
      v.array(v.object(DOSE_TIME_ENTRIES)),
      v.nonEmpty(),
      v.maxLength(MAX_DOSE_TIME_COUNT),
      v.check(
        doseTimes => isStrictlyAscending(doseTimes.map(({ time }) => time)),
        'reminders.validation.timesUnique',
      ),
    ),
    scheduleKind: v.picklist(SCHEDULE_KINDS),
    weekdays: v.pipe(
      v.array(v.picklist(WEEKDAYS)),
      v.check(weekdays => isStrictlyAscending(weekdays)),
    ),
    intervalDays: createIntegerSchema(1, MAX_INTERVAL_DAYS, 'reminders.validation.intervalDays'),
    startDate: ScheduleDateSchema,
    endDate: v.nullable(ScheduleDateSchema),
    doseCount: v.nullable(CourseLengthSchema),
  }),
  v.forward(
    v.check(
      ({ scheduleKind, weekdays }) => (scheduleKind === 'weekdays') === weekdays.length > 0,
      'reminders.validation.weekdaysRequired',
    ),
    ['weekdays'],
  ),
  v.forward(
    v.check(
      ({ startDate, endDate }) => endDate === null || endDate >= startDate,
      'reminders.validation.endBeforeStart',
    ),
    ['endDate'],
  ),
  v.forward(
    v.check(({ doseText, doseTimes, unit }) => {
      const quantities = doseTimes.flatMap(({ quantity }) => quantity ?? [])
      return unit ? isDoseTextConsistent(doseText, quantities, unit) : quantities.length === 0
    }, 'reminders.validation.doseConflict'),
    ['doseText'],
  ),
  v.forward(
    v.check(({ scheduleKind, intervalDays }) => scheduleKind === 'interval' || intervalDays === 1),
    ['intervalDays'],
  ),
  v.forward(
    v.check(({ endDate, doseCount }) => endDate === null || doseCount === null),
    ['doseCount'],
  ),
)

const RevisionSchema = v.intersect([
  ReminderScheduleSchema,
  v.object({
    doseTimes: v.pipe(
      v.array(v.object({ ...DOSE_TIME_ENTRIES, id: IdSchema })),
      v.check(doseTimes => uniqBy(doseTimes, ({ id }) => id).length === doseTimes.length),
    ),
    state: v.picklist(REVISION_STATES),
    effectiveDate: ScheduleDateSchema,
    effectiveTime: v.nullable(TimeOfDaySchema),
    effectiveDateDoses: v.pipe(
      v.array(v.object({ ...INSTRUCTION_ENTRIES, ...DOSE_TIME_ENTRIES, doseTimeId: IdSchema })),
      v.check(doses => isStrictlyAscending(doses.map(({ time }) => time))),
    ),
    anchorDate: ScheduleDateSchema,
  }),
])

/** Accepts only reminders for which the scheduling functions are defined. */
export const DoseReminderSchema: v.GenericSchema<unknown, DoseReminder> = v.object({
  id: IdSchema,
  itemId: IdSchema,
  previousReminderId: v.nullable(IdSchema),
  useCalendar: v.boolean(),
  revisions: v.pipe(
    v.array(RevisionSchema),
    v.nonEmpty(),
    v.everyItem(
      ({ effectiveDate }, index, revisions) =>
        index === 0 || revisions[index - 1]!.effectiveDate <= effectiveDate,
    ),
    v.transform(revisions => indexRevisions(revisions)),
  ),
  createdAt: IsoDateTimeSchema,
})
