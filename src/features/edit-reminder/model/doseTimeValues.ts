import { isEqual, minBy } from 'es-toolkit'
import { hasSameAmounts, parseDoseAmount } from '@/entities/dose-reminder'
import type { Formatter } from '@/shared/i18n'
import { toMinuteOfDay, type TimeOfDay } from '@/shared/lib/date'
import type { Unit } from '@/shared/lib/quantity'
import type { DoseTimeValues, ReminderFormValues } from './reminderForm'

/** The preset at index N has N + 1 times. */
export const TIME_PRESETS = [
  ['08:00'],
  ['08:00', '20:00'],
  ['08:00', '14:00', '20:00'],
  ['08:00', '12:00', '16:00', '20:00'],
  ['06:00', '10:00', '14:00', '18:00', '22:00'],
  ['07:00', '10:00', '13:00', '16:00', '19:00', '22:00'],
] as const

export type DoseValues = Pick<ReminderFormValues, 'doseText' | 'unit' | 'doseTimes'>

/** Gives each of `times` the quantity of the nearest current time. */
export function replaceTimes(
  doseTimes: readonly DoseTimeValues[],
  times: readonly TimeOfDay[],
): DoseTimeValues[] {
  return [...times].sort().map(time => {
    const getDistance = (other: DoseTimeValues) =>
      Math.abs(toMinuteOfDay(other.time) - toMinuteOfDay(time))
    return { time, quantity: minBy(doseTimes, getDistance)!.quantity }
  })
}

export function setQuantities(doseTimes: readonly DoseTimeValues[], quantity: string) {
  return doseTimes.map(({ time }) => ({ time, quantity }))
}

/**
 * Keeps the quantities consistent with a changed dose text: a new amount replaces them, and numbers
 * that cannot be read as an amount clear them. Any other change of wording leaves them.
 */
export function applyDoseText(
  values: DoseValues,
  doseText: string,
  itemUnit: Unit,
  { formatQuantityInput }: Formatter,
): DoseValues {
  const amount = parseDoseAmount(doseText, itemUnit)
  const isAmountUnchanged =
    amount === 'unclear'
      ? hasSameAmounts(doseText, values.doseText)
      : isEqual(amount, parseDoseAmount(values.doseText, itemUnit))
  if (amount === 'none' || isAmountUnchanged) return { ...values, doseText }

  const { quantity, unit } = amount === 'unclear' ? { quantity: null, unit: itemUnit } : amount
  return {
    doseText,
    unit,
    doseTimes: setQuantities(values.doseTimes, formatQuantityInput(quantity)),
  }
}
