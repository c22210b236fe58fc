import Papa from 'papaparse'
import type { DoseRecord } from '@/entities/dose-record'
import type { Backup, BackupData } from './backupData'
import {
  COLUMN_CODECS,
  COLUMNS,
  COLUMNS_BY_ROW_TYPE,
  FORMAT_VERSION,
  SAMPLE_TEXT,
  type RowType,
  type RowValues,
} from './backupFormat'
import { SAMPLE_DATE } from './dateCells'

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff'

type EncodedRow = Record<string, string>

function encodeRow(type: RowType, values: RowValues, extraValues: RowValues = {}): EncodedRow {
  const row: EncodedRow = { type }
  for (const column of COLUMNS_BY_ROW_TYPE[type]) {
    const value = values[column] ?? extraValues[column] ?? null
    if (value !== null) row[column] = COLUMN_CODECS[column].encode(value)
  }
  return row
}

function encodeReminders({ items, reminders }: BackupData): EncodedRow[] {
  const namesByItemId = new Map(items.map(item => [item.id, item.name]))
  let revisionCount = 0
  return reminders.flatMap(reminder => [
    encodeRow('reminder', reminder, { name: namesByItemId.get(reminder.itemId) }),
    ...reminder.revisions.flatMap(revision => {
      const references = { reminderId: reminder.id, groupNumber: ++revisionCount }
      return [
        encodeRow('revision', revision, references),
        ...revision.doseTimes.map(doseTime => encodeRow('doseTime', doseTime, references)),
        ...revision.effectiveDateDoses.map(dose =>
          encodeRow('effectiveDateDose', dose, references),
        ),
      ]
    }),
  ])
}

function encodeDoseRecords(records: readonly DoseRecord[]): EncodedRow[] {
  const groupNumbers = new Map<string, number>()
  const groupRows: EncodedRow[] = []

  function getGroupNumber(record: DoseRecord) {
    const sharedValues = COLUMNS_BY_ROW_TYPE.doseGroup.map(column => (record as RowValues)[column])
    const key = JSON.stringify([sharedValues, record.deductions])
    if (!groupNumbers.has(key)) {
      const groupNumber = groupNumbers.size + 1
      groupNumbers.set(key, groupNumber)
      groupRows.push(
        encodeRow('doseGroup', record, { groupNumber }),
        ...record.deductions.map(deduction => encodeRow('deduction', deduction, { groupNumber })),
      )
    }
    return groupNumbers.get(key)
  }

  const doseRows = records.map(record =>
    encodeRow('dose', record, { name: record.medicineName, groupNumber: getGroupNumber(record) }),
  )
  return [...doseRows, ...groupRows]
}

export function serializeBackup({ createdAt, data }: Backup, delimiter: string): string {
  const dataRows = [
    ...data.items.map(item => encodeRow('item', item)),
    ...encodeReminders(data),
    ...data.purchaseEntries.map(entry => encodeRow('purchaseEntry', entry)),
    ...encodeDoseRecords(data.doseRecords),
    ...data.historyCutoffs.map(cutoff => encodeRow('historyCutoff', cutoff)),
    ...data.expiryRules.map(rule => encodeRow('expiryRule', rule)),
    // Last, because `rowCount` does not reveal a truncated last row, and a truncated time is invalid.
    encodeRow('notifyTime', { time: data.notifyTime }),
  ]
  const backupRow = encodeRow('backup', {
    formatVersion: FORMAT_VERSION,
    name: SAMPLE_TEXT,
    date: SAMPLE_DATE,
    createdAt,
    rowCount: dataRows.length + 1,
  })
  const table = Papa.unparse([backupRow, ...dataRows], { columns: ['type', ...COLUMNS], delimiter })
  return `${BYTE_ORDER_MARK}${table}\r\n`
}
