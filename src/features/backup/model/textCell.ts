import { BackupError } from './backupError'

const AMOUNT_WITH_UNIT_PATTERN =
  /^\d[\d.,/ ]{0,12}(m[gl]|mcg|µg|g\b|iu\b|j\.m|tabl|[ck]aps|drop|krop)/i

/** Text that starts with a letter and is still read as a boolean, a date or a price. */
const CONVERTED_WORD_PATTERNS = [
  /^(true|false|prawda|fałsz)$/i,
  /^\p{L}{1,3}[-./ ]*\d[-\d.,/ ]*$/u,
  /^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\p{L}*[-./ ]*\d[-\d.,/ ]*$/iu,
  /^(sty|lut|kwi|maj|cze|lip|sie|wrz|paź|lis|gru)\p{L}*[-./ ]*\d[-\d.,/ ]*$/iu,
]

// A spreadsheet that assumes another delimiter starts a new cell in the middle of the text.
const INNER_FORMULA_PATTERN = /[,;\t\n](?=['" ]{0,9}[-=+@]|')/g
const INNER_APOSTROPHE_PATTERN = /([,;\t\n])'/g

/** What would be altered or rejected on the way back, and a backslash that looks like an escape. */
const ESCAPED_CHARACTER_PATTERN = /(?![\t\n])[\p{Cc}\p{Cs}\ufffd]|\s$|\\(?=u[\da-f]{4})/gu
const ESCAPE_SEQUENCE_PATTERN = /\\u([\da-f]{4})/g

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e[-+]\d+$/i

/** False when a spreadsheet could run `text` as a formula or convert it to another type. */
function isSpreadsheetSafe(text: string): boolean {
  return /^\p{L}/u.test(text)
    ? !CONVERTED_WORD_PATTERNS.some(pattern => pattern.test(text))
    : AMOUNT_WITH_UNIT_PATTERN.test(text)
}

export function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
}

/** An apostrophe keeps a cell as text; CSV quotes do not. */
export function encodeText(text: string): string {
  return (isSpreadsheetSafe(text) ? text : `'${text}`)
    .replace(INNER_FORMULA_PATTERN, "$&'")
    .replace(ESCAPED_CHARACTER_PATTERN, escapeCharacter)
}

export function decodeText(cell: string): string {
  if (SCIENTIFIC_NOTATION_PATTERN.test(cell)) throw new BackupError('scientificNotation')
  const text = cell
    .replace(/\r\n?/g, '\n')
    .replace(ESCAPE_SEQUENCE_PATTERN, (_match, hex: string) =>
      String.fromCharCode(parseInt(hex, 16)),
    )
    .replace(INNER_APOSTROPHE_PATTERN, '$1')
  return text.startsWith("'") && !isSpreadsheetSafe(text.slice(1)) ? text.slice(1) : text
}
