import Papa from 'papaparse'
import { loadRegisterData } from './registerData'

type ReportRow = Record<string, string>

/** The text of the fixture report after `editRows`, for a `body` fault or for the parser. */
export function buildReport(editRows: (rows: ReportRow[]) => ReportRow[] = rows => rows): string {
  const text = loadRegisterData().report.toString()
  const { data: rows } = Papa.parse<ReportRow>(text, { header: true, skipEmptyLines: true })
  return `${Papa.unparse(editRows(rows), { delimiter: ';', newline: '\n', quotes: true })}\n`
}
