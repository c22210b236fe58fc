import fc from 'fast-check'
import { TEXT_LIST_CODEC } from './cellCodecs'
import { decodeText, encodeText } from './textCell'

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(
      ...'\'"=+-@,;|\\ \t\r\n\0\ufeff\ufffd',
      '\ud800',
      'u0041',
      '1',
      'E',
      'mar',
      'mg',
    ),
    fc.string({ unit: 'binary', maxLength: 1 }),
  ),
})

test.each([
  '=SUM(A1)',
  '+48 600',
  '-1',
  '@cmd',
  '\t=1',
  '＝1',
  "'quoted",
  '5909990055715',
  '007',
  '12E3',
  '1/2',
  '0,5',
  '5%',
  '8:00',
  '1 mar',
  'MAR27',
  'lipiec 2027',
  'Monday, May 3',
  'May 3, 2027 8:00 PM',
  'TRUE',
  'Prawda',
])('encodeText marks %j as text', text => {
  expect(encodeText(text)).toMatch(/^'/)
  expect(decodeText(encodeText(text))).toBe(text)
})

test.each([
  'Żółcień',
  'Glikoren 500',
  'Marelin 5 mg',
  '500 mg',
  '1/2 tabletki',
  'Rano, po jedzeniu',
])('encodeText leaves %j unchanged', text => expect(encodeText(text)).toBe(text))

test('encodeText protects a formula that another delimiter would move to its own cell', () => {
  expect(encodeText('a;=1+1,"@b\n -c')).toBe("a;'=1+1,'\"@b\n' -c")
})

test('decodeText accepts a cell whose protecting apostrophe was removed', () => {
  expect(['=SUM(A1)', '007', "'quoted"].map(decodeText)).toEqual(['=SUM(A1)', '007', "'quoted"])
})

test('any text survives encoding, trimming and conversion to CRLF', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(decodeText(encodeText(text).trim().replaceAll('\n', '\r\n'))).toBe(text)
    }),
    { numRuns: 2000, seed: 1 },
  )
})

test('any list of texts survives encoding', () => {
  fc.assert(
    fc.property(fc.array(textArbitrary, { minLength: 1 }), texts => {
      expect(TEXT_LIST_CODEC.decode(TEXT_LIST_CODEC.encode(texts), 'unknown')).toEqual(texts)
    }),
    { numRuns: 500, seed: 1 },
  )
})
