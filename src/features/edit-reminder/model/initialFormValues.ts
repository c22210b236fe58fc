import type { i18n as I18n } from 'i18next'
import type { CabinetItem } from '@/entities/cabinet-item'
import {
  findLastOccurrence,
  getDefaultDose,
  getDoseUnit,
  getSchedule,
  type DoseReminder,
} from '@/entities/dose-reminder'
import { getFormatter } from '@/shared/i18n'
import { addDays, countDaysBetween, type IsoDate } from '@/shared/lib/date'
import type { ReminderEditorParams } from '@/shared/navigation'
import { setQuantities, TIME_PRESETS, type DoseValues } from './doseTimeValues'
import type { ReminderFormValues } from './reminderForm'

const EMPTY_VALUES: ReminderFormValues = {
  itemId: null,
  doseText: '',
  unit: 'tablet',
  personName: '',
  doseTimes: TIME_PRESETS[0].map(time => ({ time, quantity: '' })),
  scheduleKind: 'daily',
  weekdays: [],
  intervalDays: '2',
  startDate: null,
  endKind: 'never',
  endDate: null,
  courseLength: '',
  useCalendar: false,
}

interface FormSource {
  mode: ReminderEditorParams['mode']
  item: CabinetItem | undefined
  /** The reminder that is edited, started again or followed. */
  reminder: DoseReminder | undefined
  today: IsoDate
}

export function getInitialFormValues(
  { mode, item, reminder, today }: FormSource,
  i18n: I18n,
): ReminderFormValues {
  if (!item) return EMPTY_VALUES
  const values = { ...EMPTY_VALUES, itemId: item.id }
  if (!reminder) return { ...values, ...applyDefaultDose(values, item, i18n) }

  const schedule = getSchedule(reminder)
  const { formatQuantityInput } = getFormatter(i18n)
  const isInterval = schedule.scheduleKind === 'interval'
  return {
    ...values,
    ...getEndValues(reminder, mode),
    doseText: schedule.doseText,
    unit: schedule.unit ?? getDoseUnit(item),
    personName: schedule.personName ?? '',
    doseTimes: schedule.doseTimes.map(({ time, quantity }) => ({
      time,
      quantity: formatQuantityInput(quantity),
    })),
    scheduleKind: schedule.scheduleKind,
    weekdays: schedule.weekdays,
    intervalDays: isInterval ? String(schedule.intervalDays) : values.intervalDays,
    startDate: getStartDate(reminder, mode, today),
    useCalendar: reminder.useCalendar,
  }
}

/** A course that is started again keeps a whole interval after its last dose. */
function getStartDate(reminder: DoseReminder, mode: FormSource['mode'], today: IsoDate) {
  const { startDate, intervalDays } = getSchedule(reminder)
  if (mode === 'edit') return startDate
  const lastDose = mode === 'restart' && intervalDays > 1 ? findLastOccurrence(reminder) : null
  const nextDate = lastDose && addDays(lastDose.date, intervalDays)
  return nextDate && nextDate > today ? nextDate : null
}

/** Gives a length instead of an end date wherever the start can move. */
function getEndValues(
  reminder: DoseReminder,
  mode: FormSource['mode'],
): Partial<ReminderFormValues> {
  const { startDate, endDate, doseCount } = getSchedule(reminder)
  if (doseCount !== null) return { endKind: 'doseCount', courseLength: String(doseCount) }
  if (endDate === null) return {}
  if (mode === 'edit' && !reminder.previousReminderId) return { endKind: 'endDate', endDate }
  return { endKind: 'dayCount', courseLength: String(countDaysBetween(startDate, endDate) + 1) }
}

export function applyDefaultDose(values: DoseValues, item: CabinetItem, i18n: I18n): DoseValues {
  const { doseText, quantity, unit } = getDefaultDose(item, i18n)
  const quantityText = getFormatter(i18n).formatQuantityInput(quantity)
  return { doseText, unit, doseTimes: setQuantities(values.doseTimes, quantityText) }
}
