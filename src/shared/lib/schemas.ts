import * as v from 'valibot'
import { isIsoDate } from './date'

export const IdSchema = v.pipe(v.string(), v.nonEmpty())

export const IsoDateSchema = v.pipe(v.string(), v.check(isIsoDate))

export const IsoDateTimeSchema = v.pipe(v.string(), v.isoTimestamp())

export const TimeOfDaySchema = v.pipe(v.string(), v.isoTime())

export function createIntegerSchema(minimum: number, maximum: number, message: string) {
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(minimum, message),
    v.maxValue(maximum, message),
  )
}
