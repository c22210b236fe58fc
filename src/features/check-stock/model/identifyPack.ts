import { cabinetStore } from '@/entities/cabinet-item'
import {
  lookUpGtinInRegister,
  lookUpGtinLocally,
  type CatalogProduct,
  type NotFoundReason,
} from '@/entities/catalog-product'
import type { AppServices } from '@/shared/services'
import { createItemSubject, createProductSubject, type StockSubject } from './stockSubject'

export type UnidentifiedReason = NotFoundReason | 'unreadable' | 'rejected'

export type Identification =
  /** `isUnverified` is set when the register may give the code to another medicine too. */
  | { kind: 'identified'; subject: StockSubject; isUnverified?: boolean }
  | { kind: 'ambiguous'; products: CatalogProduct[] }
  | { kind: 'notFound'; reason: UnidentifiedReason }

/** Asks the register only when neither the local catalog nor the cabinet knows `gtin`. */
export async function identifyPack(
  services: AppServices,
  gtin: string,
  signal?: AbortSignal,
): Promise<Identification> {
  const [item] = services.stores.getStore(cabinetStore).getState().itemsByGtin.get(gtin) ?? []
  const localMatch = await lookUpGtinLocally(services.database, gtin)
  if (!localMatch && item) return { kind: 'identified', subject: createItemSubject(item) }

  const lookup = localMatch ?? (await lookUpGtinInRegister(services, gtin, signal))
  if (!('product' in lookup)) return lookup
  const subject = createProductSubject(lookup.product, gtin)
  return { kind: 'identified', subject, isUnverified: lookup.kind === 'unverified' }
}
