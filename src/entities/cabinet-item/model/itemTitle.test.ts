import { getItemTitle } from './itemTitle'

test.each([
  ['Bisocard', '5 mg', 'Bisocard 5 mg'],
  ['Metformax 500', '500 mg', 'Metformax 500'],
  ['Euthyrox N 25', '250 mcg', 'Euthyrox N 25 250 mcg'],
  ['Vitamin B6', '6 mg', 'Vitamin B6 6 mg'],
  ['Sinupret', '-', 'Sinupret'],
  ['Magnez', null, 'Magnez'],
])('getItemTitle joins %s and %s as %s', (name, strength, expectedTitle) => {
  expect(getItemTitle({ name, strength })).toBe(expectedTitle)
})
