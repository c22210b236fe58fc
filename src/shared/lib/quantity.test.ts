import { parseQuantity } from './quantity'

test.each([
  ['2', 200],
  [' 2 ', 200],
  ['0', 0],
  ['.5', 50],
  ['0,5', 50],
  ['1/2', 50],
  ['1 / 2', 50],
  ['½', 50],
  ['¾', 75],
  ['1½', 150],
  ['1 ½', 150],
  ['1 1/2', 150],
  ['1.15', 115],
  ['1 000', 100_000],
])('parseQuantity reads "%s" as %i hundredths', (text, expected) => {
  expect(parseQuantity(text)).toBe(expected)
})

test.each(['', '.', '-1', '1e3', '1,000', '11/2', '1/3', '1/0', '½0', '½5', '½½', 'two'])(
  'parseQuantity returns null for "%s"',
  text => {
    expect(parseQuantity(text)).toBeNull()
  },
)
