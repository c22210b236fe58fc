const AMOUNT_WITH_UNIT_PATTERN =
  /^\d[\d.,/ ]{0,12}(m[gl]|mcg|µg|g\b|iu\b|j\.m|tabl|[ck]aps|drop|krop)/i

/** A boolean, a price such as `PLN 5`, or a Roman month such as `IV-27`. */
const CONVERTED_TEXT_PATTERN = /^(true|false|prawda|fałsz|\p{L}{1,3}[-./ ]*\d[-\d.,/ ]*)$/iu

/** The starts of the English and Polish words that a date can hold. */
const DATE_WORD_PATTERNS = [
  /^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|mon|tue|wed|thu|fri|sat|sun|[ap]m$)/i,
  /^(sty|lut|kwi|maj|cze|lip|sie|wrz|paź|lis|gru|pon|wt|śr|czw|pt|pią|sob|niedz|viii$)/i,
]

// A spreadsheet that assumes another delimiter starts a new cell in the middle of the text.
const INNER_FORMULA_PATTERN = /[,;\t\n](?=['" ]{0,9}[-=+@]|')/g
const INNER_APOSTROPHE_PATTERN = /([,;\t\n])'/g

/** What would be altered or rejected on the way back, and a backslash that looks like an escape. */
const ESCAPED_CHARACTER_PATTERN = /(?![\t\n])[\p{Cc}\p{Cs}\ufffd]|\s$|\\(?=u[\da-f]{4})/gu
const ESCAPE_SEQUENCE_PATTERN = /\\u([\da-f]{4})/g

function isDateLike(text: string): boolean {
  const isDateWord = (word: string) => DATE_WORD_PATTERNS.some(pattern => pattern.test(word))
  return /\d/.test(text) && text.match(/\p{L}+/gu)!.every(isDateWord)
}

/** False when a spreadsheet could run `text` as a formula or convert it to another type. */
function isSpreadsheetSafe(text: string): boolean {
  return /^\p{L}/u.test(text)
    ? !CONVERTED_TEXT_PATTERN.test(text) && !isDateLike(text)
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
  const text = cell
    .replace(/\r\n?/g, '\n')
    .replace(ESCAPE_SEQUENCE_PATTERN, (_match, hex: string) =>
      String.fromCharCode(parseInt(hex, 16)),
    )
    .replace(INNER_APOSTROPHE_PATTERN, '$1')
  return text.startsWith("'") && !isSpreadsheetSafe(text.slice(1)) ? text.slice(1) : text
}
