import { orderBy, sortBy, startCase } from 'es-toolkit'
import fc from 'fast-check'
import Papa from 'papaparse'
import { addDays } from '@/shared/lib/date'
import { createTestApp } from '../../../../test/helpers'
import { buildCabinetItem } from '../../../../test/helpers/buildCabinetItem'
import { buildDoseRecord } from '../../../../test/helpers/buildDoseRecord'
import { buildReminder } from '../../../../test/helpers/buildReminder'
import { seedHousehold } from '../../../../test/helpers/householdFixture'
import { loadBackupData } from '../api/backupRepository'
import { BackupError } from './backupError'
import { MAX_BACKUP_BYTES } from './backupFormat'
import { parseBackup } from './parseBackup'
import { serializeBackup } from './serializeBackup'

let backup, text, table

beforeAll(async () => {
  const app = await createTestApp()
  await seedHousehold(app)
  backup = { createdAt: '2027-01-11T06:00:00.000Z', data: await loadBackupData(app.database) }
  text = serializeBackup(backup, ',')
  table = Papa.parse(text, { skipEmptyLines: true }).data
})

function tryParseBackup(content) {
  try {
    return parseBackup(content)
  } catch (error) {
    if (!(error instanceof BackupError)) throw error
    return { reason: error.reason, ...error.location }
  }
}

const replaceInCells = (pattern, replacement) =>
  Papa.unparse(table.map(row => row.map(cell => cell.replace(pattern, replacement))))

const replaceCell = (rowIndex, columnIndex, value) =>
  Papa.unparse(table.with(rowIndex, table[rowIndex].with(columnIndex, value)))

const DATE_PATTERN = /^(\d{4})-0?(\d+)-0?(\d+)$/

test.each([
  ['no change', () => text],
  ['semicolons', () => Papa.unparse(table, { delimiter: ';' })],
  ['tabs and quoted cells', () => Papa.unparse(table, { delimiter: '\t', quotes: true })],
  ['LF line ends', () => text.replaceAll('\r\n', '\n')],
  ['CRLF inside cells', () => text.replace(/\r?\n/g, '\r\n')],
  [
    'another header case',
    () =>
      Papa.unparse(
        table.with(
          0,
          table[0].map(name => startCase(name).toUpperCase()),
        ),
      ),
  ],
  [
    'a title row with commas',
    () => `Leki, dom, 2027\r\n\r\n${Papa.unparse(table, { delimiter: ';' })}`,
  ],
  ['empty rows', () => Papa.unparse(table.flatMap(row => [row, [], row.map(() => '')]))],
  [
    'sorted rows',
    () =>
      Papa.unparse(
        orderBy(Papa.parse(text, { header: true }).data, ['type', 'groupNumber', 'time'], ['desc']),
        { columns: table[0] },
      ),
  ],
  [
    'reversed and added columns',
    () => Papa.unparse(table.map(row => ['remark', ...row].reverse())),
  ],
  ['padded cells', () => replaceInCells(/^[^]*$/, ' $& ')],
  ['dates as 31.05.2027', () => replaceInCells(/^(\d{4})-(\d\d)-(\d\d)$/, '$3.$2.$1')],
  ['all dates as 31/5/2027', () => replaceInCells(DATE_PATTERN, '$3/$2/$1')],
  ['all dates as 5/31/2027', () => replaceInCells(DATE_PATTERN, '$2/$3/$1')],
  ['times as 8:00:00', () => replaceInCells(/^0?(\d+:\d\d)$/, '$1:00')],
  ['times as 8:00 PM', () => replaceInCells(/^20:00$/, '8:00 PM')],
  ['instants with a space and +0000', () => replaceInCells(/^([-\d]+)T(.+)Z$/, '$1 $2+0000')],
  ['decimal points', () => replaceInCells(/^(\d+),(\d+)$/, '$1.$2')],
  ['numbers as 2,00', () => replaceInCells(/^\d+$/, '$&,00')],
  ['TRUE and FALSE', () => replaceInCells(/^(true|false)$/, word => word.toUpperCase())],
  [
    'PRAWDA and FAŁSZ',
    () => replaceInCells(/^(true|false)$/, word => (word === 'true' ? 'PRAWDA' : 'FAŁSZ')),
  ],
])('parseBackup returns the same data for a file saved with %s', (_description, getContent) => {
  const { data } = parseBackup(getContent())

  const sortById = value => (Array.isArray(value) ? sortBy(value, ['id']) : value)
  for (const [key, expected] of Object.entries(backup.data)) {
    expect(sortById(data[key])).toEqual(sortById(expected))
  }
})

test.each([
  ['item', 'gtin', '5.90999E+12', 'scientificNotation'],
  ['item', 'batch', '1,20E+04', 'scientificNotation'],
  ['item', 'gtin', '5909990000001', 'invalidValue'],
  ['item', 'expiryDate', '01/02/2027', 'ambiguousDate'],
  ['item', 'expiryDate', '31.05.27', 'ambiguousDate'],
  ['item', 'expiryDate', '2027-02-30', 'invalidDate'],
  ['item', 'expiryDate', '46538', 'invalidDate'],
  ['item', 'unitsPerPack', '1.2E+02', 'scientificNotation'],
  ['item', 'packCount', '100', 'invalidValue'],
  ['item', 'unitsPerPack', '1,000', 'invalidValue'],
  ['item', 'usedUnitCount', '500', 'invalidValue'],
  ['item', 'name', '', 'missingValue'],
  ['item', 'name', 'Ma\ufffd\ufffd', 'notUtf8'],
  ['item', 'id', 'openPack', 'duplicateValue'],
  ['item', 'createdAt', '2027-01-01 10:00', 'invalidValue'],
  ['item', 'personName', 'Child', 'invalidValue'],
  ['item', 'type', 'constructor', 'invalidValue'],
  ['reminder', 'itemId', 'absent', 'unknownReference'],
  ['reminder', 'previousReminderId', 'absent', 'unknownReference'],
  ['revision', 'reminderId', 'absent', 'unknownReference'],
  ['revision', 'endDate', '2020-01-01', 'invalidValue'],
  ['revision', 'intervalDays', '0', 'invalidValue'],
  ['doseTime', 'time', '25:00', 'invalidValue'],
  ['dose', 'name', '', 'missingValue'],
  ['dose', 'takenAt', '', 'missingValue'],
  ['dose', 'groupNumber', '99', 'unknownReference'],
  ['doseGroup', 'timeZone', '', 'missingValue'],
  ['deduction', 'quantity', '0', 'invalidValue'],
  ['historyCutoff', 'reminderId', 'absent', 'unknownReference'],
  ['expiryRule', 'daysBefore', '366', 'invalidValue'],
  ['expiryRule', 'daysBefore', '14', 'duplicateValue'],
])('parseBackup reports the cell when %s.%s is %j', (type, column, value, reason) => {
  const rowIndex = table.findLastIndex(row => row[0] === type)
  const content = `Title\r\n\r\n${replaceCell(rowIndex, table[0].indexOf(column), value)}`

  expect(tryParseBackup(content)).toMatchObject({ reason, column, rowNumber: rowIndex + 3 })
})

test.each([
  ['an empty file', () => '', 'notBackup'],
  ['another CSV file', () => 'type,name\nitem,Dolvira', 'notBackup'],
  [
    'a newer format with other columns',
    () => 'type,formatVersion,extra\nbackup,2,x',
    'newerVersion',
  ],
  ['UTF-16', () => Buffer.from(text, 'utf16le').toString(), 'notUtf8'],
  ['letters lost in another encoding', () => text.replace(/[^\0-~]/g, '?'), 'notUtf8'],
  ['a deleted row', () => Papa.unparse(table.toSpliced(-2, 1)), 'missingRows'],
  ['a deleted column', () => Papa.unparse(table.map(row => row.toSpliced(2, 1))), 'missingColumn'],
  ['a repeated column', () => Papa.unparse(table.map(row => [...row, row[1]])), 'duplicateColumn'],
  ['an unclosed quote', () => `${text}item,"Dolvira`, 'malformedRow'],
])('parseBackup rejects %s', (_description, getContent, reason) => {
  expect(tryParseBackup(getContent())).toMatchObject({ reason })
})

test('parseBackup rejects two records of one occurrence', () => {
  const { doseRecords } = backup.data
  const data = { ...backup.data, doseRecords: [...doseRecords, { ...doseRecords[0], id: 'copy' }] }

  expect(tryParseBackup(serializeBackup({ ...backup, data }, ','))).toMatchObject({
    reason: 'duplicateValue',
    column: 'date',
  })
})

test('a truncated file is rejected unless all of its data is present', () => {
  for (let length = text.length; length > 0; length -= length > text.length - 200 ? 1 : 37) {
    const result = tryParseBackup(text.slice(0, length))
    expect(result.reason ? backup : result).toEqual(backup)
  }
})

test('parseBackup throws only BackupError for arbitrary text and arbitrary edits', () => {
  const cellArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('', ...new Set(table.flat())),
  )
  const filledCells = table.flatMap((row, rowIndex) =>
    row.flatMap((cell, columnIndex) => (cell ? [[rowIndex, columnIndex]] : [])),
  )
  const contentArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc
      .tuple(fc.constantFrom(...filledCells), cellArbitrary)
      .map(([indexes, value]) => replaceCell(...indexes, value)),
    fc
      .tuple(fc.nat(text.length), fc.nat(80), fc.string())
      .map(
        ([index, length, insertion]) =>
          text.slice(0, index) + insertion + text.slice(index + length),
      ),
  )

  fc.assert(
    fc.property(contentArbitrary, content => {
      expect(() => tryParseBackup(content)).not.toThrow()
    }),
    { numRuns: 1000, seed: 1 },
  )
})

test('parseBackup returns the data that serializeBackup was given', () => {
  const textArbitrary = fc
    .oneof(fc.string(), fc.string({ unit: 'binary' }))
    .map(value => value.trim())
    .filter(Boolean)
  const medicineArbitrary = fc.record({
    fields: fc.record({
      name: textArbitrary,
      strength: fc.option(textArbitrary),
      batch: fc.option(textArbitrary),
      dosageNote: fc.option(textArbitrary),
      activeSubstances: fc.array(textArbitrary),
      packCount: fc.nat(99),
      unitsPerPack: fc.option(fc.integer({ min: 1, max: 99_999_900 })),
    }),
    personName: fc.option(textArbitrary),
    quantity: fc.integer({ min: 1, max: 10_000_000 }),
    date: fc.nat(5000).map(dayCount => addDays('2020-01-01', dayCount)),
  })

  fc.assert(
    fc.property(fc.array(medicineArbitrary), fc.constantFrom(',', ';'), (medicines, delimiter) => {
      const data = { ...backup.data, items: [], reminders: [], doseRecords: [], historyCutoffs: [] }
      for (const { fields, date, ...doseFields } of medicines) {
        const { photoPath, ...item } = buildCabinetItem({ ...fields, expiryDate: date })
        const dose = { ...doseFields, doseText: 'With food' }
        const deductions = [{ itemId: item.id, quantity: dose.quantity, countVersion: 0 }]
        data.items.push(item)
        data.reminders.push(buildReminder({ ...dose, itemId: item.id, startDate: date }))
        data.doseRecords.push(buildDoseRecord(item, { ...dose, date, deductions }))
      }
      expect(parseBackup(serializeBackup({ ...backup, data }, delimiter)).data).toEqual(data)
    }),
    { seed: 1 },
  )
})

test('ten reminders with three daily doses for ten years take under half of the size limit', () => {
  const item = buildCabinetItem({ name: 'Glikoren Forte' })
  const doseRecords = Array.from({ length: 1000 }, (_value, index) =>
    buildDoseRecord(item, {
      reminderId: item.id,
      doseTimeId: item.id,
      personName: 'Teściowa',
      deductions: [{ itemId: item.id, quantity: 100, countVersion: Math.floor(index / 20) }],
    }),
  )
  const content = serializeBackup({ ...backup, data: { ...backup.data, doseRecords } }, ',')

  const bytesPerDose = Buffer.byteLength(content) / doseRecords.length
  expect(bytesPerDose * 10 * 3 * 3653).toBeLessThan(MAX_BACKUP_BYTES / 2)
})
