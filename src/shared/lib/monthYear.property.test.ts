import fc from 'fast-check'
import { createI18n, getFormatter } from '@/shared/i18n'
import {
  createRepetitiveTextArbitrary,
  createTokenTextArbitrary,
} from '../../../test/helpers/textArbitraries'
import { parseMonthYear } from './monthYear'

const SEPARATORS = ['/', '.', ',', '-', ' ', ' / ']
const TOKENS = [...SEPARATORS, '0', '5', '12', '20', '2027']

test('parseMonthYear reads each notation of a month alike', () => {
  const { formatMonthYear } = getFormatter(createI18n('en'))
  fc.assert(
    fc.property(
      fc.integer({ min: 2000, max: 2099 }),
      fc.integer({ min: 1, max: 12 }),
      fc.constantFrom(...SEPARATORS),
      (year, month, separator) => {
        const paddedMonth = String(month).padStart(2, '0')
        const shortYear = String(year).slice(2)
        const expectedMonth = `${year}-${paddedMonth}`
        for (const text of [
          formatMonthYear(expectedMonth),
          [month, year].join(separator),
          [paddedMonth, shortYear].join(separator),
          [year, paddedMonth].join(separator),
          `${month}${year}`,
          ` ${paddedMonth}${shortYear} `,
        ]) {
          expect(parseMonthYear(text)).toBe(expectedMonth)
        }
      },
    ),
    { seed: 1, numRuns: 1000 },
  )
})

test.each([
  ['any text', createTokenTextArbitrary(TOKENS), 3000],
  ['long repetitive text', createRepetitiveTextArbitrary(TOKENS, 1_000_000), 60],
])('parseMonthYear returns null or a valid month for %s', (_kind, arbitrary, numRuns) => {
  fc.assert(
    fc.property(arbitrary, text => {
      expect(String(parseMonthYear(text))).toMatch(/^(null|20\d\d-(0[1-9]|1[0-2]))$/)
    }),
    { seed: 1, numRuns },
  )
})
