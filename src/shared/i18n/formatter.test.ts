import fc from 'fast-check'
import { parseQuantity, UNITS } from '@/shared/lib/quantity'
import { createI18n, getFormatter } from '.'

const english = getFormatter(createI18n('en'))
const polish = getFormatter(createI18n('pl'))
const TODAY = '2027-01-14'

test.each([
  ['formatDate', ['2027-05-31'], '31 May 2027', '31 maja 2027'],
  ['formatDate', ['2027-01-07', TODAY], '7 Jan', '7 sty'],
  ['formatDate', ['2026-10-17', TODAY], '17 Oct 2026', '17 paź 2026'],
  ['formatFullDate', [TODAY, TODAY], 'Thursday, 14 January', 'czwartek, 14 stycznia'],
  ['formatRelativeDate', ['2027-01-12', TODAY], '12 Jan', '12 sty'],
  ['formatRelativeDate', ['2027-01-13', TODAY], 'yesterday', 'wczoraj'],
  ['formatRelativeDate', [TODAY, TODAY], 'today', 'dziś'],
  ['formatRelativeDate', ['2028-01-01', '2027-12-31'], 'tomorrow', 'jutro'],
  ['formatMonthYear', ['2027-05-31'], '05/2027', '05/2027'],
  ['formatMonthTitle', ['2027-02'], 'February 2027', 'Luty 2027'],
  ['formatWeekday', [7, 'short'], 'Sun', 'ndz.'],
  ['formatQuantityInput', [30], '0.3', '0,3'],
  ['formatQuantity', [0, 'tablet'], '0 tablets', '0 tabletek'],
  ['formatQuantity', [50, 'tablet'], '½ tablet', '½ tabletki'],
  ['formatQuantity', [100, 'tablet'], '1 tablet', '1 tabletka'],
  ['formatQuantity', [150, 'tablet'], '1.5 tablets', '1,5 tabletki'],
  ['formatQuantity', [1200, 'patch'], '12 patches', '12 plastrów'],
  ['formatQuantity', [2200, 'drop'], '22 drops', '22 krople'],
  ['formatQuantity', [50, 'ml'], '0.5 ml', '0,5 ml'],
  ['formatUnit', ['suppository'], 'suppositories', 'czopki'],
  ['formatList', [['a']], 'a', 'a'],
  ['formatList', [['a', 'b', 'c']], 'a, b and c', 'a, b i c'],
  ['formatFileSize', [300], '1 kB', '1 kB'],
  ['formatFileSize', [18_000_000], '17.2 MB', '17,2 MB'],
])('%s(%j) returns "%s" and "%s"', (method, parameters, expectedEnglish, expectedPolish) => {
  expect(english[method](...parameters)).toBe(expectedEnglish)
  expect(polish[method](...parameters)).toBe(expectedPolish)
})

test.each(UNITS)('formatUnit has a name for %s', unit => {
  expect(english.formatUnit(unit)).not.toContain('common.')
})

test('parseQuantity reads back the result of formatQuantityInput', () => {
  fc.assert(
    fc.property(fc.nat(99_999_999), fc.constantFrom(english, polish), (quantity, formatter) => {
      expect(parseQuantity(formatter.formatQuantityInput(quantity))).toBe(quantity)
    }),
    { seed: 1 },
  )
})

test('compareNames orders Polish words as Intl.Collator does', () => {
  const collator = new Intl.Collator('pl', { sensitivity: 'base' })
  const word = fc.string({ unit: fc.constantFrom(...'aąbclłŁmoósŚtzZźżŻ'), maxLength: 4 })
  fc.assert(
    fc.property(word, word, (first, second) => {
      expect(polish.compareNames(first, second)).toBe(collator.compare(first, second))
    }),
    { seed: 1, numRuns: 2000 },
  )
})

test('compareNames ignores diacritics in English and orders numbers by value', () => {
  const expectedNames = [
    'Acard 2',
    'Acard 2,25',
    'acard 2,5',
    'Acard 75',
    'Acard 150',
    'Żel',
    'Zyrtec',
  ]

  expect([...expectedNames].reverse().sort(english.compareNames)).toEqual(expectedNames)
})

test('getFormatter follows a language change', async () => {
  const instance = createI18n('en')
  await instance.changeLanguage('pl')

  expect(getFormatter(instance).formatDate(TODAY)).toBe('14 sty 2027')
})
