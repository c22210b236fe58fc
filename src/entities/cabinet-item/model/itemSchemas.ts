import * as v from 'valibot'
import { normalizeGtin } from '@/entities/catalog-product'
import { HUNDREDTHS_PER_UNIT, UNITS } from '@/shared/lib/quantity'
import {
  CountSchema,
  createIntegerSchema,
  IdSchema,
  IsoDateSchema,
  IsoDateTimeSchema,
  RequiredTextSchema,
} from '@/shared/lib/schemas'
import type { CabinetItem } from './cabinetItem'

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

/** A whole item, as a backup holds it. */
export const ItemWithoutPhotoSchema: v.GenericSchema<
  unknown,
  Omit<CabinetItem, 'photoPath'>
> = v.pipe(
  v.object({
    id: IdSchema,
    catalogProductId: v.nullable(IdSchema),
    gtin: v.nullable(v.pipe(v.string(), v.transform(normalizeGtin), v.string())),
    name: ItemNameSchema,
    strength: v.nullable(ProductTextSchema),
    form: v.pipe(ProductTextSchema, v.nonEmpty()),
    manufacturer: v.nullable(ProductTextSchema),
    activeSubstances: v.array(ProductTextSchema),
    medicineKey: RequiredTextSchema,
    expiryDate: IsoDateSchema,
    packCount: PackCountSchema,
    batch: v.nullable(BatchSchema),
    dosageNote: v.nullable(DosageNoteSchema),
    unit: v.nullable(v.picklist(UNITS)),
    unitsPerPack: v.nullable(UnitsPerPackSchema),
    usedUnitCount: CountSchema,
    countedAt: IsoDateTimeSchema,
    countVersion: CountSchema,
    openedDate: v.nullable(IsoDateSchema),
    daysAfterOpening: v.nullable(DaysAfterOpeningSchema),
    createdAt: IsoDateTimeSchema,
    updatedAt: IsoDateTimeSchema,
  }),
  v.forward(
    v.check(({ unit, unitsPerPack }) => unitsPerPack === null || unit !== null),
    ['unit'],
  ),
  v.forward(
    v.check(
      ({ packCount, unitsPerPack, usedUnitCount }) =>
        usedUnitCount === 0 || (packCount > 0 && usedUnitCount < (unitsPerPack ?? 0)),
    ),
    ['usedUnitCount'],
  ),
)
