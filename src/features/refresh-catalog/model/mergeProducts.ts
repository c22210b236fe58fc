import { groupBy, isEqual, uniq } from 'es-toolkit'
import { getProductFields, type CabinetItem } from '@/entities/cabinet-item'
import {
  findPack,
  getMedicineKey,
  isManualKey,
  parseMedicineKey,
  type CatalogProduct,
  type ProductVersion,
} from '@/entities/catalog-product'

/** Fills the empty fields of `item`, and replaces those that still hold a value from the catalog. */
function mergeProduct(
  item: CabinetItem,
  product: CatalogProduct,
  versions: readonly ProductVersion[],
): CabinetItem {
  const fields = getProductFields(product, item.gtin)
  // The key of a linked item records the name, strength and form that the catalog gave it.
  const linkedParts = parseMedicineKey(item.medicineKey)
  const itemParts = parseMedicineKey(getMedicineKey(item))
  const productParts = parseMedicineKey(fields.medicineKey)
  // A linked item keeps a manual key when that holds its stock together.
  const hasCatalogKey = item.catalogProductId !== null && !isManualKey(item.medicineKey)
  const isOutdated = (field: 'name' | 'strength' | 'form') =>
    hasCatalogKey &&
    itemParts[field] === linkedParts[field] &&
    itemParts[field] !== productParts[field]
  const hasOwnManufacturer =
    item.manufacturer !== null && !versions.some(({ holder }) => holder === item.manufacturer)
  const hasOwnSubstances =
    item.activeSubstances.length > 0 &&
    !versions.some(version => isEqual(version.activeSubstances, item.activeSubstances))
  // Without its pack, the key would lose the volume that tells two doses of one product apart.
  const isDoseVariantUnknown = linkedParts.doseVariant !== '' && !findPack(product, item.gtin)

  return {
    ...item,
    catalogProductId: product.id,
    name: isOutdated('name') ? fields.name : item.name,
    strength: item.strength === null || isOutdated('strength') ? fields.strength : item.strength,
    form: isOutdated('form') ? fields.form : item.form,
    manufacturer: hasOwnManufacturer ? item.manufacturer : fields.manufacturer,
    activeSubstances:
      hasOwnSubstances || fields.activeSubstances.length === 0
        ? item.activeSubstances
        : fields.activeSubstances,
    medicineKey: isDoseVariantUnknown ? item.medicineKey : fields.medicineKey,
  }
}

/**
 * The key that keeps the items of `previousKey` together, so that a reminder still draws on all of
 * them. Null when the register shows that they differ in strength, form or dose.
 */
function selectSharedKey(previousKey: string, catalogKeys: string[]): string | null {
  if (catalogKeys.length <= 1) return catalogKeys[0] ?? previousKey
  const [firstParts, ...otherParts] = catalogKeys.map(key => ({
    ...parseMedicineKey(key),
    name: '',
  }))
  return otherParts.every(parts => isEqual(parts, firstParts)) ? previousKey : null
}

/** Returns the items that change. `findProduct` gives the current product of an item, if known. */
export function mergeProducts(
  items: readonly CabinetItem[],
  findProduct: (item: CabinetItem) => CatalogProduct | undefined,
  versions: readonly ProductVersion[],
): CabinetItem[] {
  const versionsById = groupBy(versions, version => version.id)
  return Object.entries(groupBy(items, item => item.medicineKey)).flatMap(
    ([previousKey, group]) => {
      const mergedItems = group.map(item => {
        const product = findProduct(item)
        return product && mergeProduct(item, product, versionsById[product.id] ?? [])
      })
      const sharedKey = selectSharedKey(
        previousKey,
        uniq(mergedItems.flatMap(item => item?.medicineKey ?? [])),
      )
      return group.flatMap((item, index) => {
        const mergedItem = mergedItems[index] ?? item
        const result = { ...mergedItem, medicineKey: sharedKey ?? mergedItem.medicineKey }
        return isEqual(result, item) ? [] : result
      })
    },
  )
}
