import fc from 'fast-check'
import { createI18n, getFormatter } from '@/shared/i18n'
import { UNITS } from '@/shared/lib/quantity'
import {
  createRepetitiveTextArbitrary,
  createTokenTextArbitrary,
} from '../../../../test/helpers/textArbitraries'
import { describeDose, parseDoseAmount } from './doseText'
import { listTextAmounts } from './doseTextAmounts'

const TOKENS = [' tablet', ' ml', ' mg', ' daily', ' half', ' pół', ' max', ' a', ...' .,:/-x½']

const unitArbitrary = fc.constantFrom(...UNITS)
const quantityArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 100 }).map(quarterCount => quarterCount * 25),
  fc.integer({ min: 1, max: 99_999 }),
)

describe.each([
  ['en', ', with food'],
  ['pl', ' po jedzeniu, 2 razy dziennie'],
])('in %s', (language, suffix) => {
  const formatter = getFormatter(createI18n(language))

  test('parseDoseAmount reads back each formatted quantity', () => {
    fc.assert(
      fc.property(quantityArbitrary, unitArbitrary, unitArbitrary, (quantity, unit, packUnit) => {
        const doseText = formatter.formatQuantity(quantity, unit) + suffix
        expect(parseDoseAmount(doseText, packUnit)).toEqual({ quantity, unit })
      }),
      { seed: 1, numRuns: 1000 },
    )
  })

  test('describeDose replaces a formatted quantity and keeps the other text', () => {
    fc.assert(
      fc.property(quantityArbitrary, quantityArbitrary, unitArbitrary, (stated, quantity, unit) => {
        const doseText = formatter.formatQuantity(stated, unit) + suffix
        expect(describeDose({ doseText, quantity, unit }, formatter)).toBe(
          formatter.formatQuantity(quantity, unit) + suffix,
        )
      }),
      { seed: 1, numRuns: 1000 },
    )
  })
})

test.each([
  ['any text', createTokenTextArbitrary(TOKENS), 2000],
  ['long repetitive text', createRepetitiveTextArbitrary(TOKENS, 10_000), 30],
])(
  'listTextAmounts gives ordered ranges and integer amounts for %s',
  (_kind, arbitrary, numRuns) => {
    fc.assert(
      fc.property(arbitrary, text => {
        const invalidAmounts = listTextAmounts(text).filter(
          ({ quantity, startIndex, endIndex }, index, amounts) =>
            !/^(null|\d+)$/.test(quantity) ||
            startIndex >= endIndex ||
            endIndex > (amounts[index + 1]?.startIndex ?? text.length),
        )
        expect(invalidAmounts).toEqual([])
      }),
      { seed: 1, numRuns },
    )
  },
)
