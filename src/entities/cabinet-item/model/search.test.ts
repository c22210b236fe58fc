import { createI18n } from '@/shared/i18n'
import { buildCabinetItem } from '../../../../test/helpers/buildCabinetItem'
import { searchItems } from './search'

const items = [
  {
    name: 'Apap',
    manufacturer: 'US Pharmacia',
    expiryDate: '2027-05-31',
    dosageNote: 'Po jedzeniu',
  },
  { name: 'Metformax', strength: '850 mg', activeSubstances: ['Metformini hydrochloridum'] },
  {
    name: 'Otrivin',
    strength: '0,5 mg/ml',
    form: 'Aerozol',
    activeSubstances: ['Xylometazolinum'],
  },
  {
    name: 'Krople żołądkowe',
    strength: null,
    form: 'drops',
    openedDate: '2028-02-01',
    daysAfterOpening: 28,
  },
  { name: 'Maść', strength: '20 mg/g', form: 'Maść', activeSubstances: ['Zinci oxidum'] },
  { name: 'Żel', strength: null, form: 'Żel', activeSubstances: ['Acidum ascorbicum'] },
].map(buildCabinetItem)

function searchNames(query) {
  return searchItems(items, query, createI18n('en').t).map(item => item.name)
}

test.each([
  ['zoladkowe', 'Krople żołądkowe'],
  ['MASC', 'Maść'],
  ['żel', 'Żel'],
])('the query %s ignores case and Polish diacritics', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName])
})

test.each([
  ['metformina', 'Metformax'],
  ['metformin', 'Metformax'],
  ['ksylometazolina', 'Otrivin'],
  ['xylometazoline', 'Otrivin'],
  ['cynk', 'Maść'],
  ['tlenek cynku', 'Maść'],
  ['żel witamina C', 'Żel'],
])('the query %s finds the Latin substance', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName])
})

test.each(['05/2027', '5.2027', '2027-05', '05/27', '31.05.2027', '05/202', '2027', 'may 2027'])(
  'the query %s matches the expiry',
  query => expect(searchNames(query)).toEqual(['Apap']),
)

test('the end of the period after opening is searchable', () => {
  expect(searchNames('02/2028')).toEqual(['Krople żołądkowe'])
})

test.each(['pharmacia tabletki', ' jedzeniu,  APAP ', '500mg', 'mg 500'])(
  'the words of "%s" match across fields in any order',
  query => expect(searchNames(query)).toEqual(['Apap']),
)

test('a decimal point finds a decimal comma', () => {
  expect(searchNames('0.5')).toEqual(['Otrivin'])
})

test('a number matches a strength and not the digits of every expiry', () => {
  expect(searchNames('20')).toEqual(['Maść'])
})

test('a manual item is found by the label of its form', () => {
  expect(searchNames('drops')).toEqual(['Krople żołądkowe'])
})

test.each(['apap metformax', '.*', '%'])('the query %s matches nothing', query => {
  expect(searchNames(query)).toEqual([])
})

test.each(['nospa', 'no-spa', 'no spa'])('the query %s finds a hyphenated name', query => {
  const item = buildCabinetItem({ name: 'No-Spa' })

  expect(searchItems([item], query, createI18n('en').t)).toEqual([item])
})
