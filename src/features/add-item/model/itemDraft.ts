import { maxBy, pick } from 'es-toolkit'
import {
  getCabinetItem,
  getProductFields,
  listCabinetItemsByGtin,
  type CabinetItem,
} from '@/entities/cabinet-item'
import {
  findPack,
  getProduct,
  lookUpGtin,
  lookUpGtinInRegister,
  lookUpGtinLocally,
  parsePackAmount,
  type CatalogProduct,
  type GtinLookup,
} from '@/entities/catalog-product'
import type { IsoDate } from '@/shared/lib/date'
import type { AppServices } from '@/shared/services'

/** The fields of a new item that are known before the user fills in the form. */
export type ItemDraft = Partial<Omit<CabinetItem, 'id'>>

/** What a scan, or the screen that opened the flow, knows about the pack. */
export interface DraftSource {
  productId?: string
  itemId?: string
  gtin?: string
  expiryDate?: IsoDate | null
  batch?: string | null
  name?: string
  /** The text of the scanned code. */
  payload?: string
}

export type DraftLookup =
  { kind: 'found'; draft: ItemDraft } | Exclude<GtinLookup, { kind: 'found' }>

/** The fields that hold for every pack with one GTIN. */
const COPIED_FIELDS = [
  'catalogProductId',
  'gtin',
  'name',
  'strength',
  'form',
  'manufacturer',
  'activeSubstances',
  'medicineKey',
  'unit',
  'unitsPerPack',
  'dosageNote',
  'daysAfterOpening',
] as const

/**
 * A box carries an EAN, and often a DataMatrix with an expiry and a serial number. Only two
 * different DataMatrix payloads prove that codes with one GTIN are on two boxes.
 */
export function canBeSameBox(first: DraftSource, second: DraftSource): boolean {
  const areSerialized = [first, second].every(source => source.payload && source.expiryDate)
  return first.gtin === second.gtin && (!areSerialized || first.payload === second.payload)
}

export function createManualDraft({ gtin, expiryDate, batch, name }: DraftSource): ItemDraft {
  return { gtin, expiryDate: expiryDate ?? undefined, batch, name }
}

export function createProductDraft(source: DraftSource, product: CatalogProduct): ItemDraft {
  const gtin = source.gtin ?? null
  const pack = findPack(product, gtin)
  return {
    ...createManualDraft(source),
    ...getProductFields(product, gtin),
    ...(pack && parsePackAmount(pack.description, product.form)),
  }
}

/** Identifies the medicine from the cabinet, then the local catalog, then the register. */
export async function lookUpDraft(
  services: AppServices,
  source: DraftSource,
  signal?: AbortSignal,
): Promise<DraftLookup> {
  const ownedItem = await findOwnedItem(services, source, signal)
  if (ownedItem) {
    return {
      kind: 'found',
      draft: { ...createManualDraft(source), ...pick(ownedItem, COPIED_FIELDS) },
    }
  }
  const product = source.productId && (await getProduct(services.database, source.productId))
  if (product) return { kind: 'found', draft: createProductDraft(source, product) }
  if (!source.gtin) return { kind: 'found', draft: createManualDraft(source) }

  const lookup = await lookUpGtin(services, source.gtin, signal)
  return lookup.kind === 'found'
    ? { kind: 'found', draft: createProductDraft(source, lookup.product) }
    : lookup
}

async function findOwnedItem(
  services: AppServices,
  { itemId, productId, gtin }: DraftSource,
  signal?: AbortSignal,
) {
  const { database } = services
  if (itemId) return getCabinetItem(database, itemId)
  if (!gtin) return undefined
  const items = await listCabinetItemsByGtin(database, gtin)
  const latestItem = maxBy(
    items.filter(item => !productId || item.catalogProductId === productId),
    item => Date.parse(item.createdAt),
  )
  if (!latestItem || productId) return latestItem
  // Owning one of several medicines that share a code does not identify this pack.
  const localMatch = await lookUpGtinLocally(database, gtin)
  const match =
    localMatch?.kind === 'unverified'
      ? await lookUpGtinInRegister(services, gtin, signal)
      : localMatch
  return match?.kind === 'ambiguous' && match.products.length > 1 ? undefined : latestItem
}
