import { uniqBy } from 'es-toolkit'
import * as v from 'valibot'
import type { IsoDateTime } from '@/shared/lib/date'
import {
  PRESCRIPTION_CATEGORIES,
  type CatalogProduct,
  type LeafletKind,
} from '../model/catalogProduct'
import { normalizeGtin } from '../model/gtin'
import { cleanRegisterText, createProductFields, LEAFLET_SOURCES } from './registerFields'

const OptionalTextSchema = v.nullish(v.string(), '')
const OptionalFlagSchema = v.nullish(v.boolean())

const SearchItemSchema = v.object({
  id: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
  specimenType: OptionalTextSchema,
  medicinalProductName: v.pipe(v.string(), v.trim(), v.nonEmpty()),
  commonName: OptionalTextSchema,
  pharmaceuticalFormName: OptionalTextSchema,
  medicinalProductPower: OptionalTextSchema,
  activeSubstanceName: OptionalTextSchema,
  subjectMedicinalProductName: OptionalTextSchema,
  procedureTypeName: OptionalTextSchema,
  atcCode: OptionalTextSchema,
})

export const SearchResponseSchema = v.object({
  content: v.array(SearchItemSchema),
  totalElements: v.number(),
  last: v.boolean(),
})

export const DetailsResponseSchema = v.object({
  packages: v.nullable(
    v.array(
      v.object({
        gtin: OptionalTextSchema,
        packaging: OptionalTextSchema,
        accessibilityCategory: OptionalTextSchema,
      }),
    ),
    [],
  ),
  characteristicFileName: OptionalFlagSchema,
  leafletFileName: OptionalFlagSchema,
  packageLeafletAndLabellingFileName: OptionalFlagSchema,
  parallelImportLeafletFileName: OptionalFlagSchema,
  parallelImportPackageLeafletAndLabellingFileName: OptionalFlagSchema,
})

/** Centrally authorised products have no documents here, and parallel imports only a leaflet. */
function inferLeafletKind(procedureType: string): LeafletKind | null {
  if (procedureType === 'CEN') return null
  return procedureType === 'IR' ? 'parallelImport' : 'standard'
}

export function convertSearchItem(
  item: v.InferOutput<typeof SearchItemSchema>,
  fetchedAt: IsoDateTime,
): CatalogProduct {
  const leafletKind = inferLeafletKind(item.procedureTypeName)
  return {
    ...createProductFields({
      name: item.medicinalProductName,
      commonName: item.commonName,
      strength: item.medicinalProductPower,
      form: item.pharmaceuticalFormName,
      holder: item.subjectMedicinalProductName,
      substanceList: item.activeSubstanceName,
      atcCode: item.atcCode,
      procedureType: item.procedureTypeName,
    }),
    id: String(item.id),
    packs: [],
    leafletKind,
    hasCharacteristics: leafletKind === 'standard',
    hasDetails: false,
    fetchedAt,
  }
}

/** Without document flags in `details`, the documents that `product` assumes remain. */
export function applyDetails(
  product: CatalogProduct,
  details: v.InferOutput<typeof DetailsResponseSchema>,
): CatalogProduct {
  const packs = details.packages.flatMap(pack => {
    const gtin = normalizeGtin(pack.gtin.trim())
    if (!gtin) return []
    return {
      gtin,
      description: cleanRegisterText(pack.packaging),
      prescriptionCategory:
        PRESCRIPTION_CATEGORIES.find(code => code === pack.accessibilityCategory.trim()) ?? null,
      isDeregistered: false,
    }
  })
  const hasLeafletFlags = LEAFLET_SOURCES.some(({ flag }) => typeof details[flag] === 'boolean')
  const flaggedKind = LEAFLET_SOURCES.find(({ flag }) => details[flag])?.kind ?? null
  return {
    ...product,
    packs: uniqBy(packs, pack => pack.gtin),
    leafletKind: hasLeafletFlags ? flaggedKind : product.leafletKind,
    hasCharacteristics: details.characteristicFileName ?? product.hasCharacteristics,
    hasDetails: true,
  }
}
