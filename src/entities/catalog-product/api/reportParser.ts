import { sortBy, uniqBy } from 'es-toolkit'
import Papa from 'papaparse'
import type { IsoDate } from '@/shared/lib/date'
import {
  PRESCRIPTION_CATEGORIES,
  type CatalogPack,
  type CatalogProduct,
} from '../model/catalogProduct'
import { normalizeGtin } from '../model/gtin'
import {
  cleanRegisterText,
  createProductFields,
  isVeterinary,
  LEAFLET_SOURCES,
} from './registerFields'

const COLUMNS = {
  id: 'Identyfikator Produktu Leczniczego',
  specimenType: 'Rodzaj preparatu',
  name: 'Nazwa Produktu Leczniczego',
  commonName: 'Nazwa powszechnie stosowana',
  strength: 'Moc',
  form: 'Postać farmaceutyczna',
  holder: 'Podmiot odpowiedzialny',
  substanceList: 'Substancja czynna',
  atcCode: 'Kod ATC',
  procedureType: 'Typ procedury',
  packs: 'Opakowanie',
  leaflet: 'Ulotka',
  characteristics: 'Charakterystyka',
}

/** Far above any real record. Without it, one unclosed quote would buffer the rest of the file. */
const MAX_RECORD_LENGTH = 1_000_000

/** `1`, the id of the JSON API padded to seven digits, and a check digit. */
const REPORT_ID_PATTERN = /^1\d{8}$/

/** A pack's first line lists its attributes and ends with its numeric id. */
const PACK_START_PATTERN = /(^|¦ )\d+$/

export class InvalidReportError extends Error {
  override readonly name = 'InvalidReportError'
}

/** After the attributes come a description and, optionally, `¦ consent number - foreign GTINs`. */
function parsePack([attributeLine = '', ...lines]: string[]): CatalogPack[] {
  const attributes = attributeLine.split(' ¦ ').slice(0, -1)
  const foreignCodes = lines.find(line => line.startsWith('¦'))?.match(/\b\d{13,14}\b/g) ?? []
  const pack = {
    description: cleanRegisterText(lines.find(line => !line.startsWith('¦')) ?? ''),
    prescriptionCategory: PRESCRIPTION_CATEGORIES.find(code => attributes.includes(code)) ?? null,
    isDeregistered: attributes.includes('Skasowane'),
  }
  return [attributes[0] ?? '', ...foreignCodes].flatMap(code => {
    const gtin = normalizeGtin(code)
    return gtin ? { gtin, ...pack } : []
  })
}

function parsePacks(cell: string): CatalogPack[] {
  const packLines: string[][] = []
  for (const line of cell.split('\n').map(text => text.trim())) {
    if (!line.startsWith('¦') && PACK_START_PATTERN.test(line)) packLines.push([line])
    else packLines.at(-1)?.push(line)
  }
  // A code that was deregistered and then registered again is listed twice.
  return uniqBy(sortBy(packLines.flatMap(parsePack), ['isDeregistered']), pack => pack.gtin)
}

function parseProduct(getCell: (column: string) => string, reportDate: IsoDate): CatalogProduct {
  const reportId = getCell(COLUMNS.id)
  if (!REPORT_ID_PATTERN.test(reportId)) {
    throw new InvalidReportError(
      `product id must have nine digits, received ${reportId.slice(0, 20)}`,
    )
  }
  return {
    ...createProductFields({
      name: getCell(COLUMNS.name),
      commonName: getCell(COLUMNS.commonName),
      strength: getCell(COLUMNS.strength),
      form: getCell(COLUMNS.form),
      holder: getCell(COLUMNS.holder),
      substanceList: getCell(COLUMNS.substanceList),
      atcCode: getCell(COLUMNS.atcCode),
      procedureType: getCell(COLUMNS.procedureType),
    }),
    id: String(Number(reportId.slice(1, -1))),
    packs: parsePacks(getCell(COLUMNS.packs)),
    leafletKind: LEAFLET_SOURCES.find(({ column }) => getCell(column) !== '')?.kind ?? null,
    hasCharacteristics: getCell(COLUMNS.characteristics) !== '',
    hasDetails: true,
    fetchedAt: reportDate,
  }
}

function createRecordParser(header: string[], reportDate: IsoDate) {
  const columnIndexes = new Map(header.map((column, index) => [column.trim(), index]))
  const missingColumn = Object.values(COLUMNS).find(column => !columnIndexes.has(column))
  if (missingColumn) throw new InvalidReportError(`header must have the column ${missingColumn}`)

  return (cells: string[]): CatalogProduct[] => {
    if (cells.length !== header.length) {
      throw new InvalidReportError(
        `record must have ${header.length} fields, received ${cells.length}`,
      )
    }
    const getCell = (column: string) => cells[columnIndexes.get(column) ?? -1]?.trim() ?? ''
    return isVeterinary(getCell(COLUMNS.specimenType)) ? [] : [parseProduct(getCell, reportDate)]
  }
}

/**
 * Reads the human medicines from a report that arrives in chunks, split anywhere. Each method
 * returns the products that it completed, and throws `InvalidReportError` for a damaged report.
 */
export function createReportParser(reportDate: IsoDate) {
  let parseRecord: ReturnType<typeof createRecordParser> | undefined
  let remainder = ''
  let recordCount = 0

  function parseText(chunk: string, isLastChunk: boolean): CatalogProduct[] {
    // `trimStart` removes a byte order mark, which would shift the cursors of the records.
    const text = (remainder + chunk).trimStart()
    const records: Papa.ParseStepResult<string[]>[] = []
    Papa.parse<string[]>(text, {
      delimiter: ';',
      newline: '\n',
      step: record => records.push(record),
    })
    // The last record may continue in the next chunk.
    if (!isLastChunk) records.pop()
    remainder = text.slice(records.at(-1)?.meta.cursor ?? 0)
    if (remainder.length > MAX_RECORD_LENGTH) {
      throw new InvalidReportError(`record length must be at most ${MAX_RECORD_LENGTH}`)
    }

    return records.flatMap(({ data: cells, errors: [error] }) => {
      if (error) throw new InvalidReportError(`record must be valid CSV, received ${error.code}`)
      if (cells.every(cell => cell.trim() === '')) return []
      if (!parseRecord) {
        parseRecord = createRecordParser(cells, reportDate)
        return []
      }
      recordCount++
      return parseRecord(cells)
    })
  }

  return {
    parseChunk: (chunk: string) => parseText(chunk, false),
    parseRemainder: () => parseText('', true),
    /** Includes the veterinary products. */
    getRecordCount: () => recordCount,
  }
}
