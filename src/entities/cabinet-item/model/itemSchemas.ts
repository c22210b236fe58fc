import * as v from 'valibot'
import { HUNDREDTHS_PER_UNIT } from '@/shared/lib/quantity'
import { createIntegerSchema } from '@/shared/lib/schemas'

export const MAX_NAME_LENGTH = 120
export const MAX_PACK_COUNT = 99
const MAX_DOSAGE_NOTE_LENGTH = 500
const MAX_BATCH_LENGTH = 40
const MAX_DAYS_AFTER_OPENING = 999
const MAX_UNITS_PER_PACK = 999_999
/** Above the longest strength, form, holder and substance in the register. */
const MAX_PRODUCT_TEXT_LENGTH = 2000

// Each message is a translation key.

export const ItemNameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('cabinet.validation.nameRequired'),
  v.maxLength(MAX_NAME_LENGTH, 'cabinet.validation.nameLength'),
)

/** A strength, a manufacturer or one active substance. */
export const ProductTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(MAX_PRODUCT_TEXT_LENGTH, 'cabinet.validation.textLength'),
)

export const ItemFormSchema = v.pipe(
  ProductTextSchema,
  v.nonEmpty('cabinet.validation.formRequired'),
)

export const BatchSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(MAX_BATCH_LENGTH, 'cabinet.validation.batchLength'),
)

export const DosageNoteSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(MAX_DOSAGE_NOTE_LENGTH, 'cabinet.validation.dosageNoteLength'),
)

export const PackCountSchema = createIntegerSchema(
  0,
  MAX_PACK_COUNT,
  'cabinet.validation.packCount',
)

/** In hundredths. */
export const UnitsPerPackSchema = createIntegerSchema(
  1,
  MAX_UNITS_PER_PACK * HUNDREDTHS_PER_UNIT,
  'cabinet.validation.unitsPerPack',
)

export const DaysAfterOpeningSchema = createIntegerSchema(
  1,
  MAX_DAYS_AFTER_OPENING,
  'cabinet.validation.daysAfterOpening',
)
