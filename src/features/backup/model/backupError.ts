type BackupErrorReason =
  | 'tooLarge'
  | 'notBackup'
  | 'notUtf8'
  | 'newerVersion'
  | 'missingRows'
  | 'missingColumn'
  | 'duplicateColumn'
  | 'malformedRow'
  | 'missingValue'
  | 'invalidValue'
  | 'invalidSchedule'
  | 'duplicateValue'
  | 'unknownReference'
  | 'invalidDate'
  | 'ambiguousDate'
  | 'scientificNotation'

interface CellLocation {
  /** As a spreadsheet numbers it, counting title and empty rows. */
  rowNumber?: number
  column?: string
  value?: string
}

/** The file cannot be restored. */
export class BackupError extends Error {
  override readonly name = 'BackupError'
  readonly reason: BackupErrorReason
  readonly location: CellLocation

  constructor(reason: BackupErrorReason, location: CellLocation = {}) {
    super(`Invalid backup: ${reason} at ${JSON.stringify(location)}`)
    this.reason = reason
    this.location = location
  }
}
