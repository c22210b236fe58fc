import { isIsoDate, type IsoDate, type IsoDateTime } from '@/shared/lib/date'
import { toZonedTime } from '@/shared/lib/zonedTime'
import { getMedicineKey } from './medicineKey'

/** Selects the register's URL for a product's leaflet. */
export type LeafletKind = 'standard' | 'combined' | 'parallelImport' | 'parallelImportCombined'

export type DocumentKind = 'leaflet' | 'characteristics'

export const PRESCRIPTION_CATEGORIES = ['OTC', 'Rp', 'Rpz', 'Rpw', 'Lz'] as const

export interface CatalogPack {
  /** In the form that `parsePackCode` returns: 13 digits, or 14 when the first is not zero. */
  gtin: string
  description: string
  prescriptionCategory: (typeof PRESCRIPTION_CATEGORIES)[number] | null
  isDeregistered: boolean
}

export interface CatalogProduct {
  /** The id of the register's JSON API. */
  id: string
  name: string
  commonName: string
  strength: string
  form: string
  holder: string
  /** Display names without amounts, such as `Metformini hydrochloridum`. */
  activeSubstances: string[]
  atcCode: string | null
  procedureType: string
  packs: CatalogPack[]
  leafletKind: LeafletKind | null
  hasCharacteristics: boolean
  /** False for a search result: its packs are unknown and its documents are assumed. */
  hasDetails: boolean
  /** The instant of the register's response, or the date of the report that held the product. */
  fetchedAt: IsoDateTime | IsoDate
}

/** Describes the last report that was imported. */
export interface OfflineCatalog {
  reportDate: IsoDate
  productCount: number
}

/** The date on which the product's data was current in the register. */
export function getSourceDate({ fetchedAt }: CatalogProduct, timeZone: string): IsoDate {
  return isIsoDate(fetchedAt) ? fetchedAt : toZonedTime(Date.parse(fetchedAt), timeZone).date
}

/** True when the pack is part of the medicine's identity, as for syringes of several volumes. */
export function isDoseSetByPack(product: CatalogProduct): boolean {
  const productKey = getMedicineKey(product)
  return product.packs.some(
    pack => getMedicineKey({ ...product, packDescription: pack.description }) !== productKey,
  )
}

export function findPack(product: CatalogProduct, gtin: string | null): CatalogPack | undefined {
  return product.packs.find(pack => pack.gtin === gtin)
}
