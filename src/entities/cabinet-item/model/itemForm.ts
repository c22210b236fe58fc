import { compact, uniq } from 'es-toolkit'
import * as v from 'valibot'
import { getDefaultUnit, getMedicineKey } from '@/entities/catalog-product'
import type { Formatter } from '@/shared/i18n'
import { getLastDayOfMonth, getMonth, type IsoDate } from '@/shared/lib/date'
import { parseFullDate, parseMonthYear } from '@/shared/lib/monthYear'
import { UNITS } from '@/shared/lib/quantity'
import { IntegerTextSchema, QuantityTextSchema } from '@/shared/lib/schemas'
import type { CabinetItem } from './cabinetItem'
import {
  BatchSchema,
  DosageNoteSchema,
  ItemNameSchema,
  PackCountSchema,
  ProductTextSchema,
  UnitsPerPackSchema,
} from './itemSchemas'

const MAX_YEARS_IN_PAST = 5
const MAX_YEARS_IN_FUTURE = 10

/** A comma before a digit belongs to a chemical name: `Alcohol 2,4-dichlorobenzylicus`. */
const SUBSTANCE_SEPARATOR_PATTERN = /[+;]|,(?!\d)| (?:and|i|oraz) /

/** What surrounds a pasted date: `EXP 05/2027`, `31.05.2027 r.`. */
const EXPIRY_LABEL_PATTERN = /^exp[.:]*|r\.?$/gi

const MEDICINE_KEY_FIELDS = ['name', 'strength', 'form'] as const

/** What the item form produces. */
export type ItemDetails = Pick<
  CabinetItem,
  | 'name'
  | 'strength'
  | 'form'
  | 'manufacturer'
  | 'activeSubstances'
  | 'expiryDate'
  | 'packCount'
  | 'unit'
  | 'unitsPerPack'
  | 'batch'
  | 'dosageNote'
>

export type ItemFormValues = v.InferInput<ReturnType<typeof createItemDetailsSchema>>

export function getExpiryYearRange(today: IsoDate) {
  const year = Number(today.slice(0, 4))
  return { minYear: year - MAX_YEARS_IN_PAST, maxYear: year + MAX_YEARS_IN_FUTURE }
}

/**
 * A month means its last day, except the month of `exactDate`: rounding that day up would show
 * expired medicine as usable.
 */
export function parseExpiryDate(text: string, exactDate: IsoDate | undefined): IsoDate | null {
  const dateText = text.trim().replace(EXPIRY_LABEL_PATTERN, '')
  const month = parseMonthYear(dateText)
  if (!month) return parseFullDate(dateText)
  return exactDate && getMonth(exactDate) === month ? exactDate : getLastDayOfMonth(month)
}

/** The last name is empty when `text` ends with a separator. */
export function splitSubstanceText(text: string): string[] {
  return text.split(SUBSTANCE_SEPARATOR_PATTERN).map(name => name.trim())
}

/** `initialFields` are those that the form opened with; they have an `id` when it edits an item. */
export function createItemDetailsSchema(initialFields: Partial<CabinetItem>, today: IsoDate) {
  const { minYear, maxYear } = getExpiryYearRange(today)
  const emptyToNull = v.transform((text: string) => text || null)

  function isExpiryAllowed(expiryDate: IsoDate) {
    const isStoredDate = initialFields.id !== undefined && expiryDate === initialFields.expiryDate
    return isStoredDate || (expiryDate >= `${minYear}-01-01` && expiryDate <= `${maxYear}-12-31`)
  }

  return v.pipe(
    v.object({
      name: ItemNameSchema,
      strength: v.pipe(ProductTextSchema, emptyToNull),
      form: v.pipe(
        ProductTextSchema,
        v.transform(form => form || 'other'),
      ),
      manufacturer: v.pipe(ProductTextSchema, emptyToNull),
      activeSubstances: v.pipe(
        ProductTextSchema,
        v.transform(text => uniq(compact(splitSubstanceText(text)))),
      ),
      expiryDate: v.pipe(
        v.string(),
        v.transform(text => parseExpiryDate(text, initialFields.expiryDate)),
        v.string('cabinet.validation.expiryFormat'),
        v.check(isExpiryAllowed, 'cabinet.validation.expiryYear'),
      ),
      packCount: v.pipe(IntegerTextSchema, PackCountSchema),
      unitsPerPack: v.pipe(QuantityTextSchema, v.nullable(UnitsPerPackSchema)),
      /** Null stands for the default unit of `form`. */
      unit: v.nullable(v.picklist(UNITS)),
      batch: v.pipe(BatchSchema, emptyToNull),
      dosageNote: v.pipe(DosageNoteSchema, emptyToNull),
    }),
    v.transform((details): ItemDetails => ({
      ...details,
      unit: details.unitsPerPack === null ? null : (details.unit ?? getDefaultUnit(details.form)),
    })),
  )
}

export function toItemFormValues(
  fields: Partial<CabinetItem>,
  formatter: Formatter,
): ItemFormValues {
  return {
    name: fields.name ?? '',
    strength: fields.strength ?? '',
    form: fields.form ?? '',
    manufacturer: fields.manufacturer ?? '',
    activeSubstances: fields.activeSubstances?.join(', ') ?? '',
    expiryDate: fields.expiryDate ? formatter.formatMonthYear(getMonth(fields.expiryDate)) : '',
    packCount: String(fields.packCount ?? 1),
    unitsPerPack: formatter.formatQuantityInput(fields.unitsPerPack ?? null),
    unit: fields.unit ?? null,
    batch: fields.batch ?? '',
    dosageNote: fields.dosageNote ?? '',
  }
}

/** A linked item keeps the catalog's key and substances, so renaming it does not split its stock. */
export function applyItemDetails<Fields extends Partial<CabinetItem>>(
  fields: Fields,
  details: ItemDetails,
) {
  const isLinked = !!fields.catalogProductId
  const isSameMedicine =
    isLinked || MEDICINE_KEY_FIELDS.every(field => fields[field] === details[field])
  return {
    ...fields,
    ...details,
    activeSubstances: (isLinked && fields.activeSubstances) || details.activeSubstances,
    medicineKey: (isSameMedicine && fields.medicineKey) || getMedicineKey(details),
  }
}
