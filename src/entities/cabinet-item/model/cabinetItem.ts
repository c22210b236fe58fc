import type { IsoDate, IsoDateTime } from '@/shared/lib/date'
import type { Hundredths, Unit } from '@/shared/lib/quantity'

export interface CabinetItem {
  id: string
  catalogProductId: string | null
  gtin: string | null
  name: string
  strength: string | null
  /** The register's text, or the id of a form group for an item that was entered manually. */
  form: string
  manufacturer: string | null
  activeSubstances: string[]
  /** Equal for all items that are stock of one medicine. */
  medicineKey: string
  /** The date on the pack. Opening it can shorten the effective expiry. */
  expiryDate: IsoDate
  /** Includes the open pack. */
  packCount: number
  batch: string | null
  dosageNote: string | null
  /** Items that were split from one item share the file. */
  photoPath: string | null
  unit: Unit | null
  unitsPerPack: Hundredths | null
  /** Amount used from the open pack; less than `unitsPerPack`. */
  usedUnitCount: Hundredths
  /** When the user last stated the amount. Doses from before it do not change the stock. */
  countedAt: IsoDateTime
  /** Incremented by each recount. Unlike `countedAt`, it does not depend on the clock. */
  countVersion: number
  openedDate: IsoDate | null
  daysAfterOpening: number | null
  createdAt: IsoDateTime
  updatedAt: IsoDateTime
}
