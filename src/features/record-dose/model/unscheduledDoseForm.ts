import * as v from 'valibot'
import {
  DoseQuantitySchema,
  DoseTextSchema,
  parseDoseAmount,
  PersonNameSchema,
  type Dose,
} from '@/entities/dose-reminder'
import { parseQuantity, type Unit } from '@/shared/lib/quantity'

/** A text without one clear amount gives no quantity, so it does not change the stock. */
export function parseDose(doseText: string, defaultUnit: Unit): Dose {
  const amount = parseDoseAmount(doseText, defaultUnit)
  return { doseText, ...(typeof amount === 'object' ? amount : { quantity: null, unit: null }) }
}

export function createUnscheduledDoseSchema(defaultUnit: Unit) {
  function hasValidQuantity(doseText: string) {
    const quantity = parseDose(doseText, defaultUnit).quantity ?? parseQuantity(doseText)
    return quantity === null || v.is(DoseQuantitySchema, quantity)
  }

  return v.object({
    doseText: v.config(
      v.pipe(DoseTextSchema, v.check(hasValidQuantity, 'reminders.validation.quantity')),
      { abortPipeEarly: true },
    ),
    personName: PersonNameSchema,
  })
}
