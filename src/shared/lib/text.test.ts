import { normalizeText } from './text'

test.each([
  ['  Krople\u00a0 ŻOŁĄDKOWE\n', 'krople zoladkowe'],
  ['Maść'.normalize('NFD'), 'masc'],
  ['500 MG/5 ml', '500 mg/5 ml'],
])('normalizeText turns %j into %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected)
})
