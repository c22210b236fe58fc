import { parsePackCode } from './packCode'

const GTIN = '5901234123457'
const GS = '\u001d'
const parsePayload = payload => parsePackCode(payload, '2027-01-07')

describe('parsePackCode', () => {
  test.each([
    ['EAN-13', GTIN, GTIN],
    ['EAN-8', '96385074', '0000096385074'],
    ['UPC-A', '036000291452', '0036000291452'],
    ['GTIN-14 with an indicator digit', '15901234123454', '15901234123454'],
    ['EAN-13 that starts with the digits of AI 01', '0123456789012', '0123456789012'],
  ])('reads a bare %s', (_format, payload, gtin) => {
    expect(parsePayload(payload)).toEqual({ gtin, expiryDate: null, batch: null })
  })

  test.each([
    ['an element string', `010${GTIN}1727050010AB12`],
    ['a leading separator and a line break', `${GS}010${GTIN}1727050010AB12\r\n`],
    ['a symbology identifier', `]d2010${GTIN}1727050010AB12`],
    ['elements in any order', `21X1710${GS}10AB12${GS}17270531010${GTIN}`],
    ['character 232 as the separator', `010${GTIN}10AB12\u00e817270531`],
    ['the bracketed form', `(01)0${GTIN}(10)AB12(17)270500`],
    ['a Digital Link', `HTTPS://example.com/p/01/0${GTIN}/10/%41B12/21/7?lang=pl&17=270500#top`],
  ])('reads %s', (_description, payload) => {
    expect(parsePayload(payload)).toEqual({ gtin: GTIN, expiryDate: '2027-05-31', batch: 'AB12' })
  })

  test.each([
    ['17270515', '2027-05-15'],
    ['17280200', '2028-02-29'],
    ['17770101', '2077-01-01'],
    ['17780101', '1978-01-01'],
    ['17270230', null],
    ['17271300', null],
    ['172705', null],
    ['11270515', null],
    ['1727051517280515', null],
    ['21SERIAL17270515', null],
  ])('reads the expiry of %s as %s', (elements, expiryDate) => {
    expect(parsePayload(`010${GTIN}${elements}`)).toEqual({ gtin: GTIN, expiryDate, batch: null })
  })

  test.each([
    ['an invalid check digit', '5901234123458'],
    ['an empty payload', ''],
    ['an ordinary URL', `https://example.com/${GTIN}`],
    ['two different GTINs', `010${GTIN}0115901234123454`],
    ['a payload longer than any symbol', `010${GTIN}10${'A'.repeat(1_000_000)}`],
  ])('returns null for %s', (_description, payload) => {
    expect(parsePayload(payload)).toBeNull()
  })
})
