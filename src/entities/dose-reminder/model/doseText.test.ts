import { createI18n, getFormatter } from '@/shared/i18n'
import { describeDose, isDoseTextConsistent, parseDoseAmount } from './doseText'

const formatter = getFormatter(createI18n('en'))

describe('describeDose', () => {
  it.each([
    ['1 tablet, with food', 100, '1 tablet, with food'],
    ['1 tablet, with food', 50, '½ tablet, with food'],
    ['Take two tablets 30 min before a meal', 100, 'Take 1 tablet 30 min before a meal'],
    ['po jedzeniu', 100, '1 tablet, po jedzeniu'],
    ['40 mg', 200, '2 tablets, 40 mg'],
    ['1', 200, '2 tablets'],
    ['1-2 tablets', null, '1-2 tablets'],
  ])('combines "%s" with the quantity %s', (doseText, quantity, expected) => {
    expect(describeDose({ doseText, quantity, unit: 'tablet' }, formatter)).toBe(expected)
  })
})

describe('isDoseTextConsistent', () => {
  it.each([
    [true, 'with food', [100, 50]],
    [true, '1 tablet', [100, 50]],
    [true, '1 tablet (500 mg)', [100, 100]],
    [true, '1-0-½', []],
    [false, '1-0-½', [100, 50]],
    [false, '1 tablet (500 mg)', [50]],
    [false, '40 mg', [200, 100]],
    [false, '1-2 tablets', [200]],
  ])('returns %s for "%s" and %j', (expected, doseText, quantities) => {
    expect(isDoseTextConsistent(doseText, quantities, 'tablet')).toBe(expected)
  })
})

describe('parseDoseAmount', () => {
  it.each([
    ['2 tablets', 200, 'tablet'],
    ['1tabl. po jedzeniu', 100, 'tablet'],
    ['0,5 tabletki', 50, 'tablet'],
    ['.5 tablet', 50, 'tablet'],
    ['1 1/2 tablets', 150, 'tablet'],
    ['1½ tablets', 150, 'tablet'],
    ['Pół tabletki na noc', 50, 'tablet'],
    ['Half a tablet, half an hour before bed', 50, 'tablet'],
    ['2 razy dziennie po 1 tabletce', 100, 'tablet'],
    ['3x1 tabl.', 100, 'tablet'],
    ['2 tablets twice a day', 200, 'tablet'],
    ['1 tablet every 8 hours, max 4 tablets a day', 100, 'tablet'],
    ['1 g (2 tablets)', 200, 'tablet'],
    ['1 tablet with vitamin B12', 100, 'tablet'],
    ['½', 50, 'tablet'],
    ['7.5 ml', 750, 'ml'],
    ['12 j.m.', 1200, 'iu'],
    ['2 krople', 200, 'drop'],
  ])('reads "%s"', (doseText, quantity, unit) => {
    expect(parseDoseAmount(doseText, 'tablet')).toEqual({ quantity, unit })
  })

  it.each([
    '40 mg',
    '1-2 tablets',
    '1 lub 2 tabletki',
    '1-0-1',
    '2x1',
    '2 tablets daily',
    '3 tabletki na dobę',
    'one and a half tablets',
    '2 tablets in the morning, 1 at night',
    '1/3 tablet',
  ])('does not guess the amount in "%s"', doseText => {
    expect(parseDoseAmount(doseText, 'tablet')).toBe('unclear')
  })

  it.each(['po jedzeniu', '30 minutes before breakfast', '3 times a day'])(
    'finds no amount in "%s"',
    doseText => expect(parseDoseAmount(doseText, 'tablet')).toBe('none'),
  )
})
