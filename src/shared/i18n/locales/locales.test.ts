import { uniq } from 'es-toolkit'
import { en } from './en'
import { pl } from './pl'

const PLURAL_SUFFIX_PATTERN = /_(one|few|many|other)$/
const TEXTS = { en: Object.fromEntries(listTexts(en)), pl: Object.fromEntries(listTexts(pl)) }
const ALL_KEYS = uniq(Object.values(TEXTS).flatMap(Object.keys))

function listTexts(node, path = []) {
  return typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => listTexts(child, [...path, key]))
}

/** A plural form may spell its count out ("Once a day"), so `count` is optional there. */
function listVariables(key, text) {
  const names = [...text.matchAll(/{{\s*(\w+)/g)].map(match => match[1])
  return uniq(names)
    .filter(name => name !== 'count' || !PLURAL_SUFFIX_PATTERN.test(key))
    .sort()
}

test.each(['en', 'pl'])('%s has every key in every plural form of the language', language => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions()
  const expectedKeys = ALL_KEYS.flatMap(key =>
    pluralCategories.map(category => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
  )

  expect(uniq(expectedKeys).filter(key => !TEXTS[language][key])).toEqual([])
})

test('a text has the same interpolation variables in both languages', () => {
  const mismatchedKeys = Object.keys(TEXTS.pl).filter(key => {
    const englishText =
      TEXTS.en[key] ?? TEXTS.en[key.replace(PLURAL_SUFFIX_PATTERN, '_other')] ?? ''
    return listVariables(key, englishText).join() !== listVariables(key, TEXTS.pl[key]).join()
  })

  expect(mismatchedKeys).toEqual([])
})
