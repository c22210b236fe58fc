import { mapValues } from 'es-toolkit'
import Papa from 'papaparse'
import { BackupError } from './backupError'
import {
  COLUMN_CODECS,
  COLUMNS,
  COLUMNS_BY_ROW_TYPE,
  FORMAT_VERSION,
  ROW_TYPES,
  type Column,
  type ParsedRow,
  type ParsedRows,
  type RowType,
} from './backupFormat'
import { DATE_CODEC } from './cellCodecs'
import { detectDateOrder, type DateOrder } from './dateCells'
import { createNameLookup, isHeaderRow, parseHeader, type Header } from './parseHeader'

/** The trimmed cells of a row, without the empty ones. */
type Cells = Partial<Record<Column | 'type', string>>

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e[-+]\d+$/i

const findRowType = createNameLookup(ROW_TYPES)

function readCells(
  { data, errors }: Papa.ParseStepResult<string[]>,
  { columns }: Header,
  rowNumber: number,
): Cells {
  if (errors.length > 0 || data.slice(columns.length).some(cell => cell.trim())) {
    const column = columns[Math.min(data.length, columns.length) - 1]
    throw new BackupError('malformedRow', { rowNumber, column })
  }
  const cells: Cells = {}
  columns.forEach((column, index) => {
    const cell = data[index]?.trim()
    if (column && cell) cells[column] = cell
  })
  return cells
}

function decodeCell(column: Column, cell: string, dateOrder: DateOrder): unknown {
  if (cell.includes('\ufffd')) throw new BackupError('notUtf8')
  if (SCIENTIFIC_NOTATION_PATTERN.test(cell)) throw new BackupError('scientificNotation')
  const value = COLUMN_CODECS[column].decode(cell, dateOrder)
  if (value !== undefined) return value
  throw new BackupError(COLUMN_CODECS[column] === DATE_CODEC ? 'invalidDate' : 'invalidValue')
}

function decodeRow(type: RowType, cells: Cells, rowNumber: number, dateOrder: DateOrder) {
  const row: ParsedRow = { rowNumber }
  for (const column of COLUMNS_BY_ROW_TYPE[type]) row[column] = null
  for (const [column, cell] of Object.entries(cells) as [keyof Cells, string][]) {
    if (column === 'type') continue
    try {
      // Ignoring a value that this type of row does not use would hide shifted cells.
      if (!(column in row)) throw new BackupError('invalidValue')
      row[column] = decodeCell(column, cell, dateOrder)
    } catch (error) {
      if (!(error instanceof BackupError)) throw error
      throw new BackupError(error.reason, { rowNumber, column, value: cell })
    }
  }
  return row
}

/** The version comes first, because a newer format may have other columns. */
function assertSupportedFormat({ columns }: Header, backupCells: Cells) {
  if (parseInt(backupCells.formatVersion ?? '', 10) > FORMAT_VERSION) {
    throw new BackupError('newerVersion')
  }
  const column = COLUMNS.find(name => !columns.includes(name))
  if (column) throw new BackupError('missingColumn', { column })
}

/** Decodes each cell. It does not check the rules of the entities. */
export function parseRows(text: string): ParsedRows {
  const header = parseHeader(text)
  const rows = mapValues(COLUMNS_BY_ROW_TYPE, (): ParsedRow[] => [])
  let dateOrder: DateOrder = 'unknown'
  let isAfterHeader = false
  let rowNumber = 0

  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    step(result) {
      rowNumber++
      if (!isAfterHeader) {
        isAfterHeader = isHeaderRow(result.data)
        return
      }
      const cells = readCells(result, header, rowNumber)
      if (Object.keys(cells).length === 0) return
      if (!cells.type) throw new BackupError('missingValue', { rowNumber, column: 'type' })
      const type = findRowType(cells.type)
      if (!type) {
        throw new BackupError('invalidValue', { rowNumber, column: 'type', value: cells.type })
      }
      if (type === 'backup') {
        assertSupportedFormat(header, cells)
        dateOrder = detectDateOrder(cells.date ?? '')
      }
      rows[type].push(decodeRow(type, cells, rowNumber, dateOrder))
    },
  })
  return rows
}
