// Browser tests use this file too, and Playwright cannot load the components in a slice's index.
import {
  DAILY_RECURRENCE,
  type DoseReminder,
  type ReminderSchedule,
} from '@/entities/dose-reminder/model/doseReminder'
import { createDoseReminder } from '@/entities/dose-reminder/model/revision'
import type { TimeOfDay } from '@/shared/lib/date'
import type { Hundredths } from '@/shared/lib/quantity'
import { toZonedTime, type ZonedTime } from '@/shared/lib/zonedTime'

interface ScheduleOptions extends Partial<ReminderSchedule> {
  /** Shorthand for `doseTimes`, each with `quantity`. */
  times?: TimeOfDay[]
  quantity?: Hundredths | null
}

interface ReminderOptions
  extends
    ScheduleOptions,
    Partial<Pick<DoseReminder, 'itemId' | 'previousReminderId' | 'useCalendar'>> {
  /** When the reminder was saved; by default, on the day before `startDate`. */
  now?: ZonedTime
}

/** One tablet daily at 08:00 from 1 January 2027, without an end. */
export function buildSchedule({
  times = ['08:00'],
  quantity = 100,
  ...overrides
}: ScheduleOptions = {}): ReminderSchedule {
  return {
    ...DAILY_RECURRENCE,
    personName: null,
    doseText: '1 tablet',
    unit: 'tablet',
    doseTimes: times.map(time => ({ time, quantity })),
    startDate: '2027-01-01',
    endDate: null,
    doseCount: null,
    ...overrides,
  }
}

export function buildReminder({
  itemId = 'item',
  previousReminderId = null,
  useCalendar = false,
  now,
  ...scheduleOptions
}: ReminderOptions = {}): DoseReminder {
  const schedule = buildSchedule(scheduleOptions)
  return createDoseReminder(
    { itemId, previousReminderId, useCalendar, schedule },
    now ?? toZonedTime(Date.parse(schedule.startDate) - 1, 'UTC'),
  )
}
