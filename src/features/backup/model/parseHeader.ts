import Papa from 'papaparse'
import { BackupError } from './backupError'
import { COLUMNS, type Column } from './backupFormat'

/** Title rows may precede the header within this many characters. */
const HEADER_SEARCH_LENGTH = 8192

type HeaderColumn = Column | 'type'

export interface Header {
  delimiter: string
  /** By cell index. Undefined for a column that the format does not have. */
  columns: (HeaderColumn | undefined)[]
}

/** Returns a lookup that ignores case and separators, so that `Expiry Date` finds `expiryDate`. */
export function createNameLookup<Name extends string>(names: readonly Name[]) {
  const normalizeName = (name: string) => name.toLowerCase().replace(/[^a-z\d]/g, '')
  const namesByKey = new Map(names.map(name => [normalizeName(name), name]))
  return (cell: string) => namesByKey.get(normalizeName(cell))
}

const findColumn = createNameLookup<HeaderColumn>(['type', ...COLUMNS])

export function isHeaderRow(cells: readonly string[]): boolean {
  const columns = cells.map(findColumn)
  return columns.includes('type') && columns.includes('formatVersion')
}

/** Parses line by line, because a title row would mislead the detection of the delimiter. */
export function parseHeader(text: string): Header {
  const prefix = text.slice(0, HEADER_SEARCH_LENGTH)
  // UTF-16 that is decoded as UTF-8 has a null character beside each ASCII letter.
  for (const line of prefix.replaceAll('\0', '').split(/[\r\n]+/)) {
    const {
      data: [cells = []],
      meta,
    } = Papa.parse<string[]>(line)
    if (!isHeaderRow(cells)) continue
    if (prefix.includes('\0')) throw new BackupError('notUtf8')

    const columns = cells.map(findColumn)
    const column = columns.find((name, index) => name && columns.indexOf(name) < index)
    if (column) throw new BackupError('duplicateColumn', { column })
    return { delimiter: meta.delimiter, columns }
  }
  throw new BackupError('notBackup')
}
