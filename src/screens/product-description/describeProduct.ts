import { compact, uniq } from 'es-toolkit'
import type { TFunction } from 'i18next'
import type { CatalogProduct } from '@/entities/catalog-product'

const PROCEDURE_TYPES = ['NAR', 'DCP', 'MRP', 'CEN', 'IR'] as const
const ATC_GROUPS = ['A', 'B', 'C', 'D', 'G', 'H', 'J', 'L', 'M', 'N', 'P', 'R', 'S', 'V'] as const

/** The register has no descriptive text, so this puts its fields and codes into words. */
export function describeProduct(product: CatalogProduct, t: TFunction) {
  const { activeSubstances, commonName, atcCode, procedureType } = product
  const categories = uniq(
    compact(product.packs.map(pack => !pack.isDeregistered && pack.prescriptionCategory)),
  )
  const atcGroup = ATC_GROUPS.find(group => atcCode?.startsWith(group))
  const procedure = PROCEDURE_TYPES.find(type => type === procedureType)
  const fields = [
    ['activeSubstances', activeSubstances.join('\n')],
    ['commonName', commonName !== activeSubstances.join(' + ') && commonName],
    ['availability', categories.map(category => t(`catalog.categories.${category}`)).join('\n')],
    ['group', atcGroup ? `${t(`catalog.atcGroups.${atcGroup}`)} (${atcCode})` : atcCode],
    ['holder', product.holder],
    ['procedure', procedure ? t(`catalog.procedures.${procedure}`) : procedureType],
  ] as const
  return fields.flatMap(([field, text]) =>
    text ? { label: t(`catalog.fields.${field}`), text } : [],
  )
}
