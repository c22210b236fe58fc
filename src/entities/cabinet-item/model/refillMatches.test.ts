import { buildCabinetItem } from '../../../../test/helpers/buildCabinetItem'
import { createCabinet } from './cabinetStore'
import { findRefillMatches } from './refillMatches'

/** `text` is `name|strength|form|gtin`. */
function buildItem(text) {
  const [name, strength, form, gtin = null] = text.split('|')
  return buildCabinetItem({ name, strength: strength || null, form, gtin })
}

function getOutcome(items, refill, previousKey) {
  const { matches, isCertain } = findRefillMatches(createCabinet(items), refill, previousKey)
  if (isCertain) return 'certain'
  return matches.length > 0 ? 'uncertain' : 'none'
}

test.each([
  ['apap|500mg|tablet', 'Apap|500 mg|Tabletki powlekane', 'uncertain'],
  ['Apap||other|5901234123457', 'Apap|500 mg|Tabletki|5901234123457', 'certain'],
  ['For headaches||tablet|5901234123457', 'Apap|500 mg|Tabletki|5901234123457', 'uncertain'],
  ['Apap||tablet', 'Apap|500 mg|Tabletki', 'uncertain'],
  ['Apap|500|tablet', 'Apap|500 mg|Tabletki', 'uncertain'],
  ['Apap|500 mg|other', 'Apap|500 mg|Tabletki', 'uncertain'],
  ['Apap 24 tabl.||tablet', 'Apap|500 mg|Tabletki', 'uncertain'],
  ['Apap||tablet', 'Apap|500 mg|tablet', 'uncertain'],
  ['Bisocard 2,5 mg||tablet', 'Bisocard|2,5 mg|Tabletki', 'uncertain'],
  ['euthyrox 50||tablet', 'Euthyrox N 50|50 mcg|Tabletki', 'uncertain'],
  ['nospa||tablet', 'No-Spa|40 mg|Tabletki', 'uncertain'],
  ['Augmentin 1000||tablet', 'Augmentin|875 mg + 125 mg|Tabletki', 'uncertain'],
  ['Tramal|100 mg|tablet', 'Tramal|100 mg|Tabletki o przedłużonym uwalnianiu', 'uncertain'],
  ['Bisocard|5 mg|tablet', 'Bisocard|10 mg|Tabletki', 'none'],
  ['Bisocard 2,5||tablet', 'Bisocard|5 mg|Tabletki', 'none'],
  ['Metformax 850||tablet', 'Metformax 500||tablet', 'none'],
  ['Apap||liquid', 'Apap|500 mg|Tabletki', 'none'],
  ['Apap||tablet', 'Apap Noc||tablet', 'none'],
  ['Acard||tablet', 'Apap|500 mg|Tabletki', 'none'],
  ['Apap|500 mg|Tabletki musujące', 'Apap|500 mg|Tabletki', 'none'],
])('the match of "%s" and "%s" is %s in either order', (firstText, secondText, expectedOutcome) => {
  const [first, second] = [firstText, secondText].map(buildItem)
  expect(getOutcome([first], second)).toBe(expectedOutcome)
  expect(getOutcome([second], first)).toBe(expectedOutcome)
})

test('a refill that fits two medicines lists each once and is uncertain', () => {
  const items = ['Apap|500 mg|Tabletki', 'Apap|500 mg|Tabletki', 'Apap|500 mg|Tabletki musujące']
  expect(
    findRefillMatches(createCabinet(items.map(buildItem)), buildItem('Apap|500 mg|tablet')),
  ).toMatchObject({ matches: { length: 2 }, isCertain: false })
})

test('two medicines that were kept apart are not compared again', () => {
  const items = ['Apap||tablet', 'Apap|500 mg|Tabletki'].map(buildItem)
  expect(getOutcome(items, buildItem('Apap|500 mg|Tabletki'))).toBe('none')
})

test.each([
  ['For headaches||tablet', 'uncertain'],
  ['Apap|250 mg|tablet', 'none'],
])('the match of an item edited to "%s" with its other packs is %s', (text, expectedOutcome) => {
  const items = ['Apap|500 mg|tablet', 'Apap|500 mg|tablet'].map(buildItem)
  const { id, medicineKey } = items[0]
  expect(getOutcome(items, { ...buildItem(text), id }, medicineKey)).toBe(expectedOutcome)
  expect(getOutcome([items[0]], { ...buildItem(text), id }, medicineKey)).toBe('none')
})
