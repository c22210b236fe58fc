import { getLastDayOfMonth, isIsoDate, type IsoDate } from '@/shared/lib/date'
import { normalizeGtin } from './gtin'

export interface PackCode {
  gtin: string
  expiryDate: IsoDate | null
  batch: string | null
}

/** A GS1 Application Identifier (AI) with its value, which is null when it cannot be decoded. */
type Element = [identifier: string, value: string | null]

/** The capacity of the largest QR code. */
const MAX_PAYLOAD_LENGTH = 7089
const GROUP_SEPARATOR = '\u001d'
const BATCH_PATTERN = /^[\w!"%&'()*+,\-./:;<=>?]{1,20}$/

/** Total lengths by the first two digits of the AI. Other elements end at a group separator. */
const PREDEFINED_LENGTHS: readonly [prefixPattern: RegExp, length: number][] = [
  [/00/, 20],
  [/0[1-3]|41/, 16],
  [/04/, 18],
  [/1[1-9]/, 8],
  [/20/, 4],
  [/3[1-6]/, 10],
]

/**
 * Reads a bare GTIN, a GS1 element string (raw or bracketed) or a GS1 Digital Link. Returns null
 * without a valid GTIN. `referenceDate` selects the century of the expiry date.
 */
export function parsePackCode(payload: string, referenceDate: IsoDate): PackCode | null {
  if (payload.length > MAX_PAYLOAD_LENGTH) return null
  const elements = splitPayload(removeFraming(payload))
  const gtin = normalizeGtin(getUniqueValue(elements, '01'))
  if (!gtin) return null
  const batch = getUniqueValue(elements, '10')
  return {
    gtin,
    expiryDate: parseExpiryDate(getUniqueValue(elements, '17'), referenceDate),
    batch: BATCH_PATTERN.test(batch) ? batch : null,
  }
}

/** Scanners may add a line break or a symbology identifier, and report FNC1 as character 232. */
function removeFraming(payload: string): string {
  return payload
    .trim()
    .replace(/^\][a-z]\d/i, '')
    .replace(/\u00e8/g, GROUP_SEPARATOR)
}

function splitPayload(text: string): Element[] {
  // Tested first, because an EAN can begin with the digits of an AI.
  if (/^\d{1,14}$/.test(text)) return [['01', text]]
  if (/^https?:\/\//i.test(text)) return splitDigitalLink(text)
  return text.startsWith('(') ? splitBracketedString(text) : splitElementString(text)
}

function splitElementString(text: string): Element[] {
  const elements: Element[] = []
  for (let remainder of text.split(GROUP_SEPARATOR)) {
    while (remainder) {
      const prefix = remainder.slice(0, 2)
      if (!/\d\d/.test(prefix)) return elements
      const length =
        PREDEFINED_LENGTHS.find(([pattern]) => pattern.test(prefix))?.[1] ?? remainder.length
      if (remainder.length >= length) elements.push([prefix, remainder.slice(2, length)])
      remainder = remainder.slice(length)
    }
  }
  return elements
}

function splitBracketedString(text: string): Element[] {
  return Array.from(text.matchAll(/\((\d{2,4})\)(.*?)(?=\(\d{2,4}\)|$)/g), match => [
    match[1]!,
    match[2]!.trim(),
  ])
}

function splitDigitalLink(url: string): Element[] {
  const [, path = '', query = ''] = /^\w+:\/\/[^/?#]*([^?#]*)\??([^#]*)/.exec(url) ?? []
  const keyIndex = path.search(/\/01\/\d{8,14}(\/|$)/)
  if (keyIndex < 0) return []
  return [
    ...path.slice(keyIndex).matchAll(/\/([^/]+)\/([^/]*)/g),
    ...query.matchAll(/(?:^|&)(\d+)=([^&]*)/g),
  ].map(match => [match[1]!, decodeUrlComponent(match[2]!)])
}

function decodeUrlComponent(component: string): string | null {
  try {
    return decodeURIComponent(component)
  } catch {
    return null
  }
}

/** Empty when `identifier` is absent, or is repeated with different values. */
function getUniqueValue(elements: readonly Element[], identifier: string): string {
  const values = elements.filter(element => element[0] === identifier).map(element => element[1])
  return (new Set(values).size === 1 && values[0]) || ''
}

/** `value` is `YYMMDD`, where day 00 is the last day of the month. */
function parseExpiryDate(value: string, referenceDate: IsoDate): IsoDate | null {
  if (!/^\d{6}$/.test(value)) return null
  // GS1 places a two-digit year between 49 years before and 50 years after the current one.
  const earliestYear = Number(referenceDate.slice(0, 4)) - 49
  const year = earliestYear + ((Number(value.slice(0, 2)) + 100 - (earliestYear % 100)) % 100)
  const month = `${year}-${value.slice(2, 4)}`
  const day = value.slice(4)
  const date = day === '00' ? getLastDayOfMonth(month) : `${month}-${day}`
  return isIsoDate(date) ? date : null
}
