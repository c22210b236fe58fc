import { mapValues } from 'es-toolkit'
import { listSubstanceNames } from '../model/substanceNames'

/** In order of preference: the flag in the details response, the report's column and the URL path. */
export const LEAFLET_SOURCES = [
  { kind: 'standard', flag: 'leafletFileName', column: 'Ulotka', path: 'leaflet' },
  {
    kind: 'combined',
    flag: 'packageLeafletAndLabellingFileName',
    column: 'Etykieto-ulotka',
    path: 'package-leaflet-and-labelling',
  },
  {
    kind: 'parallelImport',
    flag: 'parallelImportLeafletFileName',
    column: 'Ulotka importu równoległego',
    path: 'parallel-import-files/LEAFLET/public',
  },
  {
    kind: 'parallelImportCombined',
    flag: 'parallelImportPackageLeafletAndLabellingFileName',
    column: 'Etykieto-ulotka importu równoległego',
    path: 'parallel-import-files/LEAFLET_AND_LABELLING/public',
  },
] as const

/**
 * Bounds the substance and strength patterns, whose time is quadratic in the worst case. The longest
 * value in the register has 2,178 characters.
 */
const MAX_FIELD_LENGTH = 5000

type RegisterFields = Record<
  | 'name'
  | 'commonName'
  | 'strength'
  | 'form'
  | 'holder'
  | 'substanceList'
  | 'atcCode'
  | 'procedureType',
  string
>

export function isVeterinary(specimenType: string): boolean {
  return /^\s*wet/i.test(specimenType)
}

/** The register writes a missing value as `-`, and leaves stray white space in others. */
export function cleanRegisterText(text: string): string {
  const cleanText = text.replace(/\s+/g, ' ').slice(0, MAX_FIELD_LENGTH).trim()
  return cleanText === '-' ? '' : cleanText
}

/** Converts the fields that the JSON API and the report have in common. */
export function createProductFields(registerFields: RegisterFields) {
  const { substanceList, atcCode, ...fields } = mapValues(registerFields, cleanRegisterText)
  return {
    ...fields,
    activeSubstances: listSubstanceNames(fields.commonName, substanceList),
    atcCode: atcCode || null,
  }
}
