import { parsePackAmount } from './packAmount'

describe('parsePackAmount', () => {
  test.each([
    ['30 tabl.', 'Tabletki', 30, 'tablet'],
    ['2 tabl. w saszetce', 'Tabletki', 2, 'tablet'],
    ['2 butelki 30 tabl.', 'Tabletki', 60, 'tablet'],
    ['60 tabl. (4 blistry po 15 tabl.)', 'Tabletki', 60, 'tablet'],
    ['21 tabl. 2 mg ¦ 7 tabl. 1 mg', 'Tabletki', 28, 'tablet'],
    ['30 kaps. ¦ 1 inhalator', 'Proszek do inhalacji w kapsułkach twardych', 30, 'capsule'],
    ['10 szt.', 'Czopki', 10, 'suppository'],
    ['16 plastrów ¦ 16 plastrów mocujących', 'System transdermalny', 16, 'patch'],
    ['3 butelki 2,5 ml', 'Krople do oczu', 7.5, 'ml'],
    ['30 poj. 0,4 ml', 'Krople do oczu', 30, 'piece'],
    ['1 strzykawka 5 ml ¦ 1 butelka 240 ml', 'Roztwór doustny', 240, 'ml'],
    ['1 butelka 150 ml 1 strzykawka', 'Syrop', 150, 'ml'],
    ['8 poj. 100 mcg', 'Aerozol do nosa', 8, 'piece'],
    ['1 tuba 30 g', 'Maść', 30, 'g'],
    ['10 amp.-strzyk. 0,2 ml', 'Roztwór do wstrzykiwań', 10, 'piece'],
    ['5 fiol. proszku ¦ 5 amp. 2 ml rozp.', 'Proszek do wstrzykiwań', 5, 'piece'],
    ['2 poj. 10 ml (200 dawek)', 'Aerozol inhalacyjny', 400, 'dose'],
    ['12 sasz. 3 g', 'Granulat', 12, 'sachet'],
    ['1 butelka 64,8 g proszku/100 ml zawiesiny', 'Proszek doustny', 100, 'ml'],
  ])('reads "%s" of %s as %d %s', (description, form, count, unit) => {
    expect(parsePackAmount(description, form)).toEqual({ unitsPerPack: count * 100, unit })
  })

  test.each(['', '1 butelka', '0 ml', 'zestaw'])('returns null for "%s"', description => {
    expect(parsePackAmount(description, 'Syrop')).toBeNull()
  })
})
