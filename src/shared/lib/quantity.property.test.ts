import fc from 'fast-check'
import { createI18n, getFormatter } from '@/shared/i18n'
import {
  createRepetitiveTextArbitrary,
  createTokenTextArbitrary,
} from '../../../test/helpers/textArbitraries'
import { parseQuantity } from './quantity'

const TOKENS = [...'012 .,/-e¼½¾']

test.each(['en', 'pl'])('parseQuantity reads back each amount as %s formats it', language => {
  const { formatQuantityInput } = getFormatter(createI18n(language))
  fc.assert(
    fc.property(fc.nat(99_999_999), hundredths => {
      expect(parseQuantity(formatQuantityInput(hundredths))).toBe(hundredths)
      expect(parseQuantity(` ${(hundredths / 100).toFixed(2)} `)).toBe(hundredths)
    }),
    { seed: 1, numRuns: 1000 },
  )
})

test('parseQuantity reads each notation of a mixed number alike', () => {
  const fraction = fc.constantFrom([25, '¼', '1/4'], [50, '½', '1/2'], [75, '¾', '3 / 4'])
  fc.assert(
    fc.property(fc.nat(999_999), fraction, (wholePart, [hundredths, character, ratio]) => {
      for (const suffix of [character, ` ${character}`, ` ${ratio}`, `,${hundredths}`]) {
        expect(parseQuantity(wholePart + suffix)).toBe(wholePart * 100 + hundredths)
      }
    }),
    { seed: 1 },
  )
})

test.each([
  ['any text', createTokenTextArbitrary(TOKENS), 3000],
  ['long repetitive text', createRepetitiveTextArbitrary(TOKENS, 1_000_000), 60],
])('parseQuantity returns null or a bounded integer for %s', (_kind, arbitrary, numRuns) => {
  fc.assert(
    fc.property(arbitrary, text => {
      expect(String(parseQuantity(text))).toMatch(/^(null|\d{1,9})$/)
    }),
    { seed: 1, numRuns },
  )
})
