import { getDocumentFlags, type RegisterPack, type RegisterProduct } from './registerData'

/** The JSON API is undocumented. Each field selects one way in which it may behave. */
export interface RegisterBehavior {
  /** Parameters that are treated as unrecognised, and so filter nothing. */
  ignoredParameters: string[]
  textMatching: 'substring' | 'prefix'
  /** The lengths of `eanGtin` that find a pack. */
  gtinLengths: number[]
  findsDeletedPacks: boolean
  findsForeignPacks: boolean
  listsDeletedPacks: boolean
  hasDocumentFlags: boolean
  /** How an empty field is encoded; `undefined` omits its key. */
  missingValue: '' | null | undefined
  maxPageSize: number
}

export const DEFAULT_BEHAVIOR: RegisterBehavior = {
  ignoredParameters: [],
  textMatching: 'substring',
  gtinLengths: [13, 14],
  findsDeletedPacks: true,
  findsForeignPacks: false,
  listsDeletedPacks: false,
  hasDocumentFlags: true,
  missingValue: '',
  maxPageSize: 2000,
}

const DEFAULT_PAGE_SIZE = 20

type ProductFilter = (product: RegisterProduct) => boolean

function createFilter(name: string, value: string, behavior: RegisterBehavior): ProductFilter {
  const lowerCaseValue = value.toLowerCase()
  const matchesText = (text: string) =>
    behavior.textMatching === 'prefix'
      ? text.toLowerCase().startsWith(lowerCaseValue)
      : text.toLowerCase().includes(lowerCaseValue)
  const equalGtins = [value, `0${value}`, value.replace(/^0/, '')]
  const matchesPack = (pack: RegisterPack) =>
    (behavior.findsDeletedPacks || !pack.isDeleted) &&
    (equalGtins.includes(pack.gtin) ||
      (behavior.findsForeignPacks && pack.foreignGtins.some(gtin => equalGtins.includes(gtin))))

  switch (name) {
    case 'name':
      return ({ searchItem }) => matchesText(searchItem.medicinalProductName)
    case 'commonName':
      return ({ searchItem }) => matchesText(searchItem.commonName)
    case 'substanceName':
      return ({ searchItem }) => matchesText(searchItem.activeSubstanceName)
    case 'atcCode':
      return ({ searchItem }) => matchesText(searchItem.atcCode)
    case 'specimenTypeEnum':
      return ({ searchItem }) => searchItem.specimenType.startsWith(value)
    case 'eanGtin':
      return ({ packs }) => behavior.gtinLengths.includes(value.length) && packs.some(matchesPack)
    default:
      return () => true
  }
}

export function createSearchBody(
  products: RegisterProduct[],
  parameters: URLSearchParams,
  behavior: RegisterBehavior,
) {
  const filters = [...parameters]
    .filter(([name]) => !behavior.ignoredParameters.includes(name))
    .map(([name, value]) => createFilter(name, value, behavior))
  const matches = products.filter(product => filters.every(isMatch => isMatch(product)))
  const pageNumber = Number(parameters.get('page'))
  const pageSize = Math.min(
    Number(parameters.get('size')) || DEFAULT_PAGE_SIZE,
    behavior.maxPageSize,
  )
  const offset = pageNumber * pageSize
  const content = matches.slice(offset, offset + pageSize).map(product => product.searchItem)
  return {
    content,
    pageable: { pageNumber, pageSize, sort: [], offset, unpaged: false, paged: true },
    totalPages: Math.ceil(matches.length / pageSize),
    totalElements: matches.length,
    last: offset + pageSize >= matches.length,
    numberOfElements: content.length,
    sort: [],
    first: pageNumber === 0,
    number: pageNumber,
    size: pageSize,
    empty: content.length === 0,
  }
}

/** Like the real response, it has no id, name, strength or form. */
export function createDetailsBody(product: RegisterProduct, behavior: RegisterBehavior) {
  return {
    gracePeriod: '',
    ...(behavior.hasDocumentFlags && getDocumentFlags(product)),
    packages: product.packs
      .filter(pack => behavior.listsDeletedPacks || !pack.isDeleted)
      .map(({ packaging, accessibilityCategory, gtin }) => ({
        packageOrder: 0,
        packaging,
        accessibilityCategory,
        gtin,
      })),
    legalBasis: product.legalBasis,
    producersOrImporters: [],
  }
}
