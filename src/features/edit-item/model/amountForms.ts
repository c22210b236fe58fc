import * as v from 'valibot'
import { DaysAfterOpeningSchema, MAX_PACK_COUNT, type CabinetItem } from '@/entities/cabinet-item'
import type { Hundredths } from '@/shared/lib/quantity'
import { IntegerTextSchema, QuantityTextSchema } from '@/shared/lib/schemas'

export const OpeningFormSchema = v.object({
  openedDate: v.string(),
  daysAfterOpening: v.pipe(IntegerTextSchema, DaysAfterOpeningSchema),
})

/** An opened item takes no further packs, which would share its shortened expiry. */
export function getMaxPackCount({ openedDate, packCount }: CabinetItem): number {
  return openedDate === null ? MAX_PACK_COUNT : Math.max(packCount, 1)
}

export function createRecountFormSchema(maxAmount: Hundredths) {
  return v.object({
    amount: v.pipe(
      QuantityTextSchema,
      v.number('cabinet.validation.amount'),
      v.maxValue(maxAmount, 'cabinet.validation.amountLimit'),
    ),
  })
}
