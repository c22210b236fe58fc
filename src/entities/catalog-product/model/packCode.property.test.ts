import fc from 'fast-check'
import { addDays, isIsoDate } from '@/shared/lib/date'
import {
  createRepetitiveTextArbitrary,
  createTokenTextArbitrary,
} from '../../../../test/helpers/textArbitraries'
import { parsePackCode } from './packCode'

const GS = '\u001d'
const GTIN_ELEMENT = '0105901234123457'
const MAX_PAYLOAD_LENGTH = 7089
const TOKENS = [GTIN_ELEMENT, GS, '01', '10', '17', '(10)', '/01/', '?17=', ...'()/%&\n']
const PREFIXES = ['', GTIN_ELEMENT, '(01)05901234123457', 'https://a.example/01/05901234123457']

const parsePayload = payload => parsePackCode(payload, '2027-01-07')

function appendCheckDigit(digits) {
  const sum = [...digits].reduce((total, digit, index) => total + digit * (index % 2 ? 3 : 1), 0)
  return digits + ((10 - (sum % 10)) % 10)
}

const gtinArbitrary = fc.stringMatching(/^\d{12}$/).map(appendCheckDigit)
const fieldArbitrary = fc.stringMatching(/^[\w!"%&'()*+,./:;<=>?-]{1,20}$/)
const codeArbitrary = fc.record({
  gtin: gtinArbitrary,
  expiryDate: fc.nat(20_000).map(dayCount => addDays('2000-01-01', dayCount)),
  batch: fieldArbitrary,
})

const ENCODERS = {
  'element string': elements =>
    elements.map(([id, value]) => id + value + (id === '10' || id === '21' ? GS : '')).join(''),
  'bracketed string': elements => {
    // This notation cannot hold a value that looks like an identifier.
    fc.pre(elements.every(([, value]) => !/\(\d{2,4}\)/.test(value)))
    return elements.map(([id, value]) => `(${id})${value}`).join('')
  },
  'Digital Link': ([[, gtin], ...elements]) =>
    `https://a.example/01/${gtin}?` +
    elements.map(([id, value]) => `${id}=${encodeURIComponent(value)}`).join('&'),
}

test.each(Object.entries(ENCODERS))('parsePackCode reads back any %s', (_name, encodeElements) => {
  const order = fc.shuffledSubarray(['10', '17', '21'], { minLength: 3 })
  fc.assert(
    fc.property(codeArbitrary, fieldArbitrary, order, (code, serial, ids) => {
      const values = {
        10: code.batch,
        17: code.expiryDate.slice(2).replaceAll('-', ''),
        21: serial,
      }
      const elements = [['01', `0${code.gtin}`], ...ids.map(id => [id, values[id]])]
      expect(parsePayload(encodeElements(elements))).toEqual(code)
    }),
    { seed: 1, numRuns: 500 },
  )
})

test('parsePackCode refuses an EAN with one wrong digit', () => {
  fc.assert(
    fc.property(
      gtinArbitrary,
      fc.nat(12),
      fc.integer({ min: 1, max: 9 }),
      (gtin, index, offset) => {
        const digits = [...gtin].with(index, (Number(gtin[index]) + offset) % 10)
        expect(parsePayload(gtin).gtin).toBe(gtin)
        expect(parsePayload(digits.join(''))).toBeNull()
      },
    ),
    { seed: 1, numRuns: 500 },
  )
})

test.each([
  ['any payload', createTokenTextArbitrary(TOKENS), 2000],
  ['a repetitive payload', createRepetitiveTextArbitrary(TOKENS, MAX_PAYLOAD_LENGTH - 40), 200],
])('parsePackCode returns null or a well-formed code for %s', (_kind, arbitrary, numRuns) => {
  fc.assert(
    fc.property(fc.constantFrom(...PREFIXES), arbitrary, (prefix, text) => {
      const code = parsePayload(prefix + text)
      if (code === null) return
      expect(parsePayload(code.gtin).gtin).toBe(code.gtin)
      expect(code.expiryDate === null || isIsoDate(code.expiryDate)).toBe(true)
      expect(String(code.batch)).toMatch(/^[!-z]{1,20}$/)
    }),
    { seed: 1, numRuns },
  )
})

test('parsePackCode reads a payload at the length limit and refuses a longer one', () => {
  const payload = `${GTIN_ELEMENT}21`.padEnd(MAX_PAYLOAD_LENGTH, 'A')

  expect(parsePayload(payload).gtin).toBe('5901234123457')
  expect(parsePayload(`${payload}A`)).toBeNull()
})
