import { sortBy, sumBy } from 'es-toolkit'
import * as v from 'valibot'
import { ItemWithoutPhotoSchema } from '@/entities/cabinet-item'
import { DoseRecordSchema, HistoryCutoffSchema } from '@/entities/dose-record'
import { DoseReminderSchema } from '@/entities/dose-reminder'
import { PurchaseEntrySchema } from '@/entities/purchase-entry'
import { ExpiryRuleSchema } from '@/entities/settings'
import { IsoDateTimeSchema, TimeOfDaySchema } from '@/shared/lib/schemas'
import type { Backup } from './backupData'
import { BackupError } from './backupError'
import {
  FORMAT_VERSION,
  SAMPLE_TEXT,
  type ParsedRow,
  type ParsedRows,
  type RowType,
} from './backupFormat'
import { parseRows } from './parseRows'
import {
  assertUnique,
  createChildLookup,
  createParentLookup,
  locateCell,
  parseEntity,
} from './rowValidation'

const BackupRowSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  name: v.pipe(v.string(), v.normalize()),
  createdAt: IsoDateTimeSchema,
  rowCount: v.number(),
})

const NotifyTimeRowSchema = v.object({ time: TimeOfDaySchema })

function getSingleRow(rows: ParsedRows, type: RowType): ParsedRow {
  const [row, duplicateRow] = rows[type]
  if (!row) throw new BackupError('missingRows')
  if (duplicateRow) {
    const { rowNumber } = duplicateRow
    throw new BackupError('duplicateValue', { rowNumber, column: 'type', value: type })
  }
  return row
}

/** Dose records are exempt: the history outlives its item and its reminder. */
function assertReferences(rows: ParsedRows) {
  const getItemRow = createParentLookup(rows.item, 'id')
  const getReminderRow = createParentLookup(rows.reminder, 'id')
  for (const row of rows.reminder) {
    getItemRow(row, 'itemId')
    if (row.previousReminderId !== null) getReminderRow(row, 'previousReminderId')
  }
  for (const row of rows.historyCutoff) getReminderRow(row, 'reminderId')
}

function assertUniqueKeys(rows: ParsedRows) {
  assertUnique(rows.dose, 'id')
  assertUnique(rows.historyCutoff, 'reminderId')
  assertUnique(rows.purchaseEntry, 'id')
  assertUnique(rows.expiryRule, 'id')
  assertUnique(rows.expiryRule, 'daysBefore')
  assertUnique(rows.doseTime, 'time', 'groupNumber')
  assertUnique(rows.doseTime, 'id', 'groupNumber')
  assertUnique(rows.effectiveDateDose, 'doseTimeId', 'groupNumber')
  assertUnique(rows.deduction, 'itemId', 'groupNumber')
}

function parseReminders(rows: ParsedRows) {
  const listRevisions = createChildLookup(rows.reminder, rows.revision, 'id', 'reminderId')
  const listDoseTimes = createChildLookup(rows.revision, rows.doseTime)
  const listEffectiveDateDoses = createChildLookup(rows.revision, rows.effectiveDateDose)
  // The rows may have been sorted in a spreadsheet.
  return rows.reminder.map(row => {
    const revisions = sortBy(listRevisions(row), ['groupNumber']).map(revision => ({
      ...revision,
      weekdays: revision.weekdays ?? [],
      doseTimes: sortBy(listDoseTimes(revision), ['time']),
      effectiveDateDoses: sortBy(listEffectiveDateDoses(revision), ['time']),
    }))
    return parseEntity(DoseReminderSchema, { ...row, revisions })
  })
}

function parseDoseRecords(rows: ParsedRows) {
  const getGroupRow = createParentLookup(rows.doseGroup, 'groupNumber')
  const listDeductions = createChildLookup(rows.doseGroup, rows.deduction)
  const recordRows = rows.dose.map(row => {
    const groupRow = getGroupRow(row, 'groupNumber')
    return { medicineName: row.name, deductions: listDeductions(groupRow), ...groupRow, ...row }
  })
  assertUnique(recordRows, 'date', 'reminderId', 'doseTimeId')
  return recordRows.map(row => parseEntity(DoseRecordSchema, row, getGroupRow(row, 'groupNumber')))
}

/** Throws `BackupError` for the first problem that it finds. */
export function parseBackup(text: string): Backup {
  const rows = parseRows(text)
  const backupRow = getSingleRow(rows, 'backup')
  const { name, createdAt, rowCount } = parseEntity(BackupRowSchema, backupRow)
  if (name !== SAMPLE_TEXT) throw new BackupError('notUtf8', locateCell(backupRow, 'name'))
  if (sumBy(Object.values(rows), ({ length }) => length) < rowCount) {
    throw new BackupError('missingRows')
  }
  assertUniqueKeys(rows)
  assertReferences(rows)

  return {
    createdAt,
    data: {
      items: rows.item.map(row =>
        parseEntity(ItemWithoutPhotoSchema, {
          ...row,
          activeSubstances: row.activeSubstances ?? [],
        }),
      ),
      reminders: parseReminders(rows),
      doseRecords: parseDoseRecords(rows),
      historyCutoffs: rows.historyCutoff.map(row => parseEntity(HistoryCutoffSchema, row)),
      purchaseEntries: rows.purchaseEntry.map(row => parseEntity(PurchaseEntrySchema, row)),
      expiryRules: rows.expiryRule.map(row => parseEntity(ExpiryRuleSchema, row)),
      notifyTime: parseEntity(NotifyTimeRowSchema, getSingleRow(rows, 'notifyTime')).time,
    },
  }
}
