import { cabinetStore } from '@/entities/cabinet-item'
import {
  lookUpGtin,
  lookUpGtinLocally,
  type CatalogProduct,
  type NotFoundReason,
} from '@/entities/catalog-product'
import type { AppServices } from '@/shared/services'
import { createItemSubject, createProductSubject, type StockSubject } from './stockSubject'

export type UnidentifiedReason = NotFoundReason | 'unreadable' | 'rejected'

export type Identification =
  | { kind: 'identified'; subject: StockSubject }
  | { kind: 'ambiguous'; products: CatalogProduct[] }
  | { kind: 'notFound'; reason: UnidentifiedReason }

/** Asks the register only when neither the local catalog nor the cabinet knows `gtin`. */
export async function identifyPack(
  services: AppServices,
  gtin: string,
  signal?: AbortSignal,
): Promise<Identification> {
  const [item] = services.stores.getStore(cabinetStore).getState().itemsByGtin.get(gtin) ?? []
  const lookup = item
    ? ((await lookUpGtinLocally(services.database, gtin)) ??
      ({ kind: 'identified', subject: createItemSubject(item) } as const))
    : await lookUpGtin(services, gtin, signal)
  return lookup.kind === 'found'
    ? { kind: 'identified', subject: createProductSubject(lookup.product, gtin) }
    : lookup
}
