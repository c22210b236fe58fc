import * as v from 'valibot'
import { isIsoDate } from './date'
import { parseQuantity } from './quantity'

/** Excludes the separators of composite keys. */
export const IdSchema = v.pipe(v.string(), v.regex(/^[^/\n]+$/))

export const RequiredTextSchema = v.pipe(v.string(), v.nonEmpty())

export const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(0))

export const IsoDateSchema = v.pipe(v.string(), v.check(isIsoDate))

export const IsoDateTimeSchema = v.pipe(v.string(), v.isoTimestamp())

export const TimeOfDaySchema = v.pipe(v.string(), v.isoTime())

/** Gives NaN unless the text is a whole number, so that the next schema reports its own message. */
export const IntegerTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.transform(text => (/^\d+$/.test(text) ? Number(text) : NaN)),
)

/** Gives hundredths, null for blank text and NaN for invalid text. */
export const QuantityTextSchema = v.pipe(
  v.string(),
  v.transform(text => (text.trim() ? (parseQuantity(text) ?? NaN) : null)),
)

export function createIntegerSchema(minimum: number, maximum: number, message: string) {
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(minimum, message),
    v.maxValue(maximum, message),
  )
}
