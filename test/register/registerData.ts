import { readFileSync } from 'node:fs'
import path from 'node:path'
import Papa from 'papaparse'

// Shares no code with the app's report parser, so that a mistake in one shows against the other.

/** URL suffix of each document, with its report column and its flag in the details response. */
const DOCUMENTS = [
  ['leaflet', 'Ulotka', 'leafletFileName'],
  ['characteristic', 'Charakterystyka', 'characteristicFileName'],
  ['package-leaflet-and-labelling', 'Etykieto-ulotka', 'packageLeafletAndLabellingFileName'],
  [
    'parallel-import-files/LEAFLET/public',
    'Ulotka importu równoległego',
    'parallelImportLeafletFileName',
  ],
  [
    'parallel-import-files/LEAFLET_AND_LABELLING/public',
    'Etykieto-ulotka importu równoległego',
    'parallelImportPackageLeafletAndLabellingFileName',
  ],
  [
    'parallel-import-files/PACKAGE_MARKING/public',
    'Oznakowanie opakowań importu równoległego',
    'parallelImportPackageMarkingFileName',
  ],
] as const

/** A pack is a line of attributes, a description, and an optional line of foreign codes. */
const PACK_PATTERN = /^(.*\d)\n(.*)(\n¦.*)?/gm

export type RegisterProduct = ReturnType<typeof createProduct>
export type RegisterPack = RegisterProduct['packs'][number]

interface RegisterData {
  report: Buffer
  /** From the file name; null when it has none. */
  reportDate: string | null
  productsById: Map<number, RegisterProduct>
}

function createProduct(row: Record<string, string>) {
  const getCell = (column: string) => row[column] ?? ''
  return {
    searchItem: {
      id: Math.floor(Number(getCell('Identyfikator Produktu Leczniczego')) / 10) % 10_000_000,
      specimenType: getCell('Rodzaj preparatu'),
      vetClassification: false,
      hasDownloadableMaterials: getCell('Narzędzia edukacyjne dla pacjenta') !== '',
      hasSecurityMessages: getCell('Komunikaty bezpieczeństwa') !== '',
      medicinalProductName: getCell('Nazwa Produktu Leczniczego'),
      commonName: getCell('Nazwa powszechnie stosowana'),
      pharmaceuticalFormName: getCell('Postać farmaceutyczna'),
      medicinalProductPower: getCell('Moc'),
      activeSubstanceName: getCell('Substancja czynna')
        .split(' + ')
        .map(substance => substance.replace(/ \d[\d.,]* .*$/s, ''))
        .join(' + '),
      subjectMedicinalProductName: getCell('Podmiot odpowiedzialny'),
      registryNumber: getCell('Numer pozwolenia'),
      procedureTypeName: getCell('Typ procedury'),
      expirationDateString: getCell('Ważność pozwolenia'),
      atcCode: getCell('Kod ATC'),
      targetSpecies: '',
    },
    packs: [...getCell('Opakowanie').matchAll(PACK_PATTERN)].map(
      ([, attributes = '', packaging = '', foreignCodes = '']) => ({
        gtin: /^\d{13,14}(?= ¦)/.exec(attributes)?.[0] ?? '',
        accessibilityCategory: /\b(OTC|Rp[zw]?|Lz) ¦/.exec(attributes)?.[1] ?? '',
        packaging,
        isDeleted: attributes.includes('Skasowane'),
        foreignGtins: [...(foreignCodes.match(/\d{13,14}/g) ?? [])],
      }),
    ),
    legalBasis: getCell('Podstawa prawna wniosku'),
    documentPaths: DOCUMENTS.filter(([, column]) => getCell(column) !== '').map(
      ([documentPath]): string => documentPath,
    ),
  }
}

export function getDocumentFlags(product: RegisterProduct): Record<string, boolean> {
  return Object.fromEntries(
    DOCUMENTS.map(([documentPath, , flag]) => [flag, product.documentPaths.includes(documentPath)]),
  )
}

export function loadRegisterData(reportPath = path.join(__dirname, 'report.csv')): RegisterData {
  const report = readFileSync(reportPath)
  const { data: rows } = Papa.parse<Record<string, string>>(report.toString(), {
    header: true,
    delimiter: ';',
    skipEmptyLines: true,
  })
  return {
    report,
    reportDate: /\d{4}-\d\d-\d\d/.exec(path.basename(reportPath))?.[0] ?? null,
    productsById: new Map(rows.map(createProduct).map(product => [product.searchItem.id, product])),
  }
}
