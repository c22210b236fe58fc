import { getMedicineKey } from './medicineKey'

const TABLETS = { name: 'Żelirex Forte', strength: '500 mg', form: 'Tabletki' }
const SYRINGES = { name: 'Injex', strength: '50 mg/ml', form: 'Roztwór do wstrzykiwań' }
const SYRUP = { name: 'Tussex', strength: '100 mg/5 ml', form: 'Syrop' }

const hasSameKey = (medicine, field, first, second) =>
  getMedicineKey({ ...medicine, [field]: first }) ===
  getMedicineKey({ ...medicine, [field]: second })

describe('getMedicineKey', () => {
  test.each([
    ['name', 'Żelirex Forte', ' zelirex  FORTE', TABLETS],
    ['strength', '500 mcg', '0,5 mg', TABLETS],
    ['strength', '75 µg', '75 mikrogramów', TABLETS],
    ['strength', '1 g', '1000mg', TABLETS],
    ['strength', '10 000 j.m.', '10000 IU', TABLETS],
    ['strength', '-', null, TABLETS],
    ['strength', '100 mg/5 ml', '20 mg/ml (2%)', SYRUP],
    ['strength', '(25 mg + 5 mg)/g', '25 mg/g + 5 mg/g', SYRUP],
    ['strength', '10 mg/g', '1%', SYRUP],
    ['strength', '0,3 mg/dawkę', '300 mcg', SYRINGES],
    ['strength', '100 j.m./1 ml', '100 j.m./ml', SYRINGES],
    ['form', 'Tabletka drażowana', 'Tabletki powlekane', TABLETS],
    ['form', 'Kapsułki dojelitowe', 'Kapsułki dojelitowe, twarde', TABLETS],
    ['form', 'Krople do oczu', 'Krople do oczu, roztwór', SYRUP],
    ['form', 'Płyn do stosowania na skórę', 'Roztwór na skórę', SYRUP],
    ['packDescription', '6 tabl.', '24 tabl.', TABLETS],
    ['packDescription', '1 butelka 100 ml', '1 butelka 150 ml + 1 strzykawka', SYRUP],
    ['packDescription', '1 amp.-strzyk. 0,6 ml', '12 amp.-strzyk. 0,60 ml', SYRINGES],
  ])('is equal for the %s values "%s" and "%s"', (field, first, second, medicine) => {
    expect(hasSameKey(medicine, field, first, second)).toBe(true)
  })

  test.each([
    ['name', 'Żelirex', 'Żelirex Forte', TABLETS],
    ['strength', '0,125 mg', '125 mg', TABLETS],
    ['strength', '5 mg + 10 mg', '10 mg + 5 mg', TABLETS],
    ['strength', '20 mg/0,2 ml', '40 mg/0,4 ml', SYRINGES],
    ['form', 'Tabletki', 'Tabletki o przedłużonym uwalnianiu', TABLETS],
    ['packDescription', '1 amp.-strzyk. 0,15 ml', '1 amp.-strzyk. 0,6 ml', SYRINGES],
    ['form', 'Kapsułki twarde', 'Kapsułki dojelitowe, twarde', TABLETS],
    ['form', 'Krople do oczu, roztwór', 'Krople do uszu, roztwór', SYRUP],
    ['packDescription', '1 fiol. 50 ml', '1 fiol. 100 ml', { ...SYRINGES, strength: '200 g/l' }],
    ['packDescription', '5 amp. 2 ml', '5 fiol. 10 ml', { ...SYRINGES, strength: null }],
    ['packDescription', '10 sasz. 5 ml', '10 sasz. 10 ml', SYRUP],
    ['packDescription', '1 poj. 4 g granulek 5CH', '1 poj. 4 g granulek 30CH', TABLETS],
  ])('differs for the %s values "%s" and "%s"', (field, first, second, medicine) => {
    expect(hasSameKey(medicine, field, first, second)).toBe(false)
  })
})
