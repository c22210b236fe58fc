import { uniqBy } from 'es-toolkit'
import { getProductFields, type CabinetItem, type ProductFields } from '@/entities/cabinet-item'
import { getDoseVariant, type CatalogPack, type CatalogProduct } from '@/entities/catalog-product'

/** The medicine that the user asks about. */
export interface StockSubject extends ProductFields {
  /** Null when no particular pack is meant. */
  gtin: string | null
  /** Set when the subject is known from the cabinet instead of the catalog. */
  itemId: string | null
}

export function createProductSubject(product: CatalogProduct, gtin: string | null): StockSubject {
  return { ...getProductFields(product, gtin), gtin, itemId: null }
}

export function createItemSubject(item: CabinetItem): StockSubject {
  return { ...item, itemId: item.id }
}

/**
 * One choice per medicine key: the register repeats a medicine for each importer, and lists
 * syringes of different doses as packs of one product.
 */
export function listProductChoices(products: readonly CatalogProduct[]) {
  const choices = products.flatMap(product => {
    const getVariant = (pack: CatalogPack) =>
      getDoseVariant({ ...product, packDescription: pack.description })
    // A choice names a pack only when the pack sets the dose.
    const gtins = uniqBy(product.packs, getVariant).map(pack =>
      getVariant(pack) ? pack.gtin : null,
    )
    return (gtins.length > 0 ? gtins : [null]).map(gtin => ({
      product,
      subject: createProductSubject(product, gtin),
    }))
  })
  return uniqBy(choices, choice => choice.subject.medicineKey)
}
