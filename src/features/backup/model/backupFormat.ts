import {
  BOOLEAN_CODEC,
  DATE_CODEC,
  ENUM_CODEC,
  INSTANT_CODEC,
  INTEGER_CODEC,
  QUANTITY_CODEC,
  TEXT_CODEC,
  TEXT_LIST_CODEC,
  TIME_CODEC,
  WEEKDAY_LIST_CODEC,
  type CellCodec,
} from './cellCodecs'

// A backup is one table. The `type` cell of a row says which of the other columns it uses.

export const FORMAT_VERSION = 1
export const MAX_BACKUP_MEGABYTES = 50
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024

/** The `name` of the `backup` row. A program that saves another encoding damages its letters. */
export const SAMPLE_TEXT = 'Doseshelf (ąćęłńóśźż)'

/** In file order: what people read comes first. */
const CODECS = {
  name: TEXT_CODEC,
  strength: TEXT_CODEC,
  form: TEXT_CODEC,
  expiryDate: DATE_CODEC,
  packCount: INTEGER_CODEC,
  personName: TEXT_CODEC,
  date: DATE_CODEC,
  time: TIME_CODEC,
  status: ENUM_CODEC,
  doseText: TEXT_CODEC,
  quantity: QUANTITY_CODEC,
  unit: ENUM_CODEC,
  unitsPerPack: QUANTITY_CODEC,
  usedUnitCount: QUANTITY_CODEC,
  dosageNote: TEXT_CODEC,
  activeSubstances: TEXT_LIST_CODEC,
  manufacturer: TEXT_CODEC,
  gtin: TEXT_CODEC,
  batch: TEXT_CODEC,
  openedDate: DATE_CODEC,
  daysAfterOpening: INTEGER_CODEC,
  state: ENUM_CODEC,
  scheduleKind: ENUM_CODEC,
  weekdays: WEEKDAY_LIST_CODEC,
  intervalDays: INTEGER_CODEC,
  startDate: DATE_CODEC,
  endDate: DATE_CODEC,
  doseCount: INTEGER_CODEC,
  effectiveDate: DATE_CODEC,
  effectiveTime: TIME_CODEC,
  anchorDate: DATE_CODEC,
  useCalendar: BOOLEAN_CODEC,
  daysBefore: INTEGER_CODEC,
  enabled: BOOLEAN_CODEC,
  takenAt: INSTANT_CODEC,
  timeZone: TEXT_CODEC,
  createdAt: INSTANT_CODEC,
  updatedAt: INSTANT_CODEC,
  countedAt: INSTANT_CODEC,
  countVersion: INTEGER_CODEC,
  groupNumber: INTEGER_CODEC,
  id: TEXT_CODEC,
  itemId: TEXT_CODEC,
  reminderId: TEXT_CODEC,
  previousReminderId: TEXT_CODEC,
  doseTimeId: TEXT_CODEC,
  catalogProductId: TEXT_CODEC,
  medicineKey: TEXT_CODEC,
  dismissedShortageId: TEXT_CODEC,
  rowCount: INTEGER_CODEC,
  formatVersion: INTEGER_CODEC,
}

export type Column = keyof typeof CODECS

export const COLUMN_CODECS: Record<Column, CellCodec> = CODECS
export const COLUMNS = Object.keys(CODECS) as Column[]

export const COLUMNS_BY_ROW_TYPE = {
  backup: ['formatVersion', 'name', 'date', 'createdAt', 'rowCount'],
  item: [
    'name',
    'strength',
    'form',
    'expiryDate',
    'packCount',
    'unit',
    'unitsPerPack',
    'usedUnitCount',
    'dosageNote',
    'activeSubstances',
    'manufacturer',
    'gtin',
    'batch',
    'openedDate',
    'daysAfterOpening',
    'createdAt',
    'updatedAt',
    'countedAt',
    'countVersion',
    'id',
    'catalogProductId',
    'medicineKey',
  ],

  // The `name` of a reminder only helps the reader. A revision shares its `groupNumber` with its
  // `doseTime` and `effectiveDateDose` rows.
  reminder: ['name', 'useCalendar', 'createdAt', 'id', 'itemId', 'previousReminderId'],
  revision: [
    'personName',
    'doseText',
    'unit',
    'state',
    'scheduleKind',
    'weekdays',
    'intervalDays',
    'startDate',
    'endDate',
    'doseCount',
    'effectiveDate',
    'effectiveTime',
    'anchorDate',
    'groupNumber',
    'reminderId',
  ],
  doseTime: ['time', 'quantity', 'groupNumber', 'id'],
  effectiveDateDose: [
    'personName',
    'time',
    'doseText',
    'quantity',
    'unit',
    'groupNumber',
    'doseTimeId',
  ],

  // A `doseGroup` and its `deduction` rows hold what many doses repeat, which halves the file.
  dose: [
    'name',
    'personName',
    'date',
    'time',
    'status',
    'doseText',
    'quantity',
    'unit',
    'takenAt',
    'groupNumber',
    'id',
  ],
  doseGroup: ['timeZone', 'groupNumber', 'itemId', 'reminderId', 'doseTimeId', 'medicineKey'],
  deduction: ['quantity', 'countVersion', 'groupNumber', 'itemId'],

  historyCutoff: ['date', 'reminderId'],
  purchaseEntry: ['name', 'createdAt', 'id', 'medicineKey', 'dismissedShortageId'],
  expiryRule: ['daysBefore', 'enabled', 'id'],
  notifyTime: ['time'],
} satisfies Record<string, Column[]>

export type RowType = keyof typeof COLUMNS_BY_ROW_TYPE

export const ROW_TYPES = Object.keys(COLUMNS_BY_ROW_TYPE) as RowType[]

/** An empty cell is null. */
export type RowValues = Partial<Record<Column, unknown>>

export type ParsedRow = RowValues & { rowNumber: number }

export type ParsedRows = Record<RowType, ParsedRow[]>
