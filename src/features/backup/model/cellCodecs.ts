import { HUNDREDTHS_PER_UNIT, parseQuantity, type Hundredths } from '@/shared/lib/quantity'
import { decodeDate, decodeInstant, decodeTime, type DateOrder } from './dateCells'
import { decodeText, encodeText, escapeCharacter } from './textCell'

export interface CellCodec<Value = unknown> {
  encode(value: Value): string
  /** `cell` is trimmed and not empty. Returns undefined when it is invalid. */
  decode(cell: string, dateOrder: DateOrder): Value | undefined
}

const LIST_SEPARATOR = '|'
const WEEKDAY_NAMES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun']

export const TEXT_CODEC: CellCodec<string> = { encode: encodeText, decode: decodeText }
export const DATE_CODEC: CellCodec<string> = { encode: String, decode: decodeDate }
export const TIME_CODEC: CellCodec<string> = { encode: String, decode: decodeTime }
export const INSTANT_CODEC: CellCodec<string> = { encode: String, decode: decodeInstant }
export const ENUM_CODEC: CellCodec<string> = { encode: String, decode: cell => cell.toLowerCase() }

export const BOOLEAN_CODEC: CellCodec<boolean> = {
  encode: String,
  decode(cell) {
    if (/^(true|prawda|yes|tak|1)$/i.test(cell)) return true
    return /^(false|fałsz|no|nie|0)$/i.test(cell) ? false : undefined
  },
}

/** Writes a decimal comma: a Polish spreadsheet reads `1.5` as 1 May, while `1,5` is never a date. */
export const QUANTITY_CODEC: CellCodec<Hundredths> = {
  encode: quantity => String(quantity / HUNDREDTHS_PER_UNIT).replace('.', ','),
  decode: cell => parseQuantity(cell) ?? undefined,
}

export const INTEGER_CODEC: CellCodec<number> = {
  encode: String,
  decode: cell => (/^\d{1,9}([.,]00?)?$/.test(cell) ? parseInt(cell, 10) : undefined),
}

function createListCodec<Value>(codec: CellCodec<Value>): CellCodec<Value[]> {
  return {
    encode: values =>
      values
        .map(value => codec.encode(value).replaceAll(LIST_SEPARATOR, escapeCharacter))
        .join(LIST_SEPARATOR),
    decode(cell, dateOrder) {
      const values = cell.split(LIST_SEPARATOR).map(part => codec.decode(part.trim(), dateOrder))
      return values.every(value => value !== undefined) ? values : undefined
    },
  }
}

export const TEXT_LIST_CODEC = createListCodec(TEXT_CODEC)

export const WEEKDAY_LIST_CODEC = createListCodec<number>({
  encode: weekday => WEEKDAY_NAMES[weekday - 1]!,
  decode: cell => WEEKDAY_NAMES.indexOf(cell.toLowerCase()) + 1 || undefined,
})
