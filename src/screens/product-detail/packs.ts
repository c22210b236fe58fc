import { sortBy } from 'es-toolkit'
import type { CatalogPack } from '@/entities/catalog-product'

/** Registered packs first, then from the smallest. */
export function sortPacks(packs: readonly CatalogPack[]): CatalogPack[] {
  return sortBy(packs, [
    'isDeregistered',
    pack => pack.description.replace(/\d+/g, digits => digits.padStart(6, '0')),
  ])
}

/** The register separates the parts of a kit with a broken bar. */
export function getPackLabel({ description, gtin }: CatalogPack): string {
  return description.replace(/¦/g, '+') || gtin
}
