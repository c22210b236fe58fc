import { findPack, getMedicineKey, type CatalogProduct } from '@/entities/catalog-product'
import type { CabinetItem } from './cabinetItem'
import { MAX_NAME_LENGTH } from './itemSchemas'

/** The fields that identify the medicine, as opposed to one purchase of it. */
export type ProductFields = Pick<
  CabinetItem,
  | 'catalogProductId'
  | 'name'
  | 'strength'
  | 'form'
  | 'manufacturer'
  | 'activeSubstances'
  | 'medicineKey'
>

/** `gtin` selects the pack, whose description can be part of the medicine key. */
export function getProductFields(product: CatalogProduct, gtin: string | null): ProductFields {
  const packDescription = findPack(product, gtin)?.description
  return {
    catalogProductId: product.id,
    name: product.name.slice(0, MAX_NAME_LENGTH).trim(),
    strength: product.strength || null,
    form: product.form || 'other',
    manufacturer: product.holder || null,
    activeSubstances: product.activeSubstances,
    medicineKey: getMedicineKey({ ...product, packDescription }),
  }
}
