import { parseFullDate, parseMonthYear } from './monthYear'

test.each([
  '05/2027',
  '5.2027',
  '5,2027',
  '05-2027',
  ' 05 / 2027 ',
  '05 27',
  '05/27',
  '5/27',
  '0527',
  '052027',
  '52027',
  '2027-05',
  '2027/5',
])('parseMonthYear reads "%s" as May 2027', text => {
  expect(parseMonthYear(text)).toBe('2027-05')
})

test.each([
  '',
  '5',
  '2027',
  '527',
  '13/2027',
  '00/2027',
  '05/202',
  '05/20277',
  '05/1999',
  '27/05',
  '2027-13',
  '05.06.27',
  'May',
])('parseMonthYear returns null for "%s"', text => {
  expect(parseMonthYear(text)).toBeNull()
})

test.each(['05.06.2027', ' 5/6/2027 ', '05,06,2027', '2027-06-05'])(
  'parseFullDate reads "%s" as 5 June 2027',
  text => {
    expect(parseFullDate(text)).toBe('2027-06-05')
  },
)

test.each(['', '06/2027', '062027', '27.05.28', '31.06.2027', '29.02.2027', '05/31/2027'])(
  'parseFullDate returns null for "%s"',
  text => {
    expect(parseFullDate(text)).toBeNull()
  },
)
