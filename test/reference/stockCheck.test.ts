import { groupBy, uniq } from 'es-toolkit'
import { createCabinet } from '@/entities/cabinet-item'
import {
  compareSubstances,
  FORM_GROUPS,
  getFormGroup,
  getSubstanceKey,
  listProductsByIds,
  parsePackAmount,
} from '@/entities/catalog-product'
import { createProductSubject } from '@/features/check-stock/model/stockSubject'
import { getStockVerdict } from '@/features/check-stock/model/stockVerdict'
import { getHeadline } from '@/features/check-stock/model/verdictText'
import { downloadCatalog } from '@/features/download-catalog'
import { createI18n } from '@/shared/i18n'
import { createTestApp } from '../helpers'
import { buildCabinetItem } from '../helpers/buildCabinetItem'
import { createFakeRegisterServer } from '../register'
import { getReferencePath, REPORT_PATH } from './referenceData'

/** Model-labelled: form group, description, count and unit. */
const PACK_SAMPLES = [
  ['tablet', '1 butel. 250 tabl.', 250, 'tablet'],
  ['tablet', '112 tabl. (16 blistrów po 7 tabl.)', 112, 'tablet'],
  ['tablet', '28 tabl. 30 mg ¦ 28 tabl. 90 mg', 56, 'tablet'],
  ['capsule', '4 blistry 2 kaps.', 8, 'capsule'],
  ['capsule', '120 kaps. (25 mg)', 120, 'capsule'],
  ['liquid', '5 butelek 60 ml ¦ 5 strzykawek', 300, 'ml'],
  ['liquid', '1 butelka 125 g', 125, 'g'],
  ['liquid', '15 sasz. 5 ml', 15, 'sachet'],
  ['drops', '3 butelki 2,5 ml z kroplomierzem', 7.5, 'ml'],
  ['drops', '30 poj. jednodawkowych 0,3 ml', 30, 'piece'],
  ['spray', '1 butelka 23 g (120 dawek)', 120, 'dose'],
  ['spray', '1 butelka 30 ml HDPE', 30, 'ml'],
  ['inhaler', '2 inhalatory 60 dawek', 120, 'dose'],
  ['inhaler', '90 kaps. ¦ 3 inhalatory', 90, 'capsule'],
  ['inhaler', '20 amp. 2,5 ml', 20, 'piece'],
  ['topical', '5 tub 5 g ¦ 12 opatrunków', 25, 'g'],
  ['topical', '1 butelka 2,5 ml + 10 szpatułek', 2.5, 'ml'],
  ['injection', '10 fiol. 50 ml', 10, 'piece'],
  ['injection', '2 wstrzykiwacze 0,98 ml ¦ 30 igieł', 2, 'piece'],
  ['powder', '30 torebek 1,5 g', 30, 'sachet'],
  ['powder', '1 fl. 75 ml zawiesiny (47,6 g granulatu)', 75, 'ml'],
  ['suppository', '10 szt. (2 x 5)', 10, 'suppository'],
  ['suppository', '12 czopków', 12, 'suppository'],
  ['patch', '1 koperta 5 plastrów', 5, 'patch'],
  ['patch', '90 szt. 13,3 mg/24 h', 90, 'patch'],
  ['other', '5 implantów 68 mg', 5, 'piece'],
  ['other', '4 worki 2500 ml dwukomorowe', 10000, 'ml'],
]

let products
let packs

beforeAll(async () => {
  const register = await createFakeRegisterServer({
    reportPath: REPORT_PATH,
  })
  const { services } = await createTestApp({ registerOrigin: register.origin })
  await downloadCatalog(services)
  await register.close()
  const rows = await services.database.execute('SELECT id FROM catalogProducts')
  products = await listProductsByIds(
    services.database,
    rows.map(row => row.id),
  )
  packs = products.flatMap(product => product.packs.map(pack => ({ ...pack, product })))
})

const getSubject = gtin =>
  createProductSubject(packs.find(pack => pack.gtin === gtin).product, gtin)

describe('parsePackAmount', () => {
  test('gives an amount for at least 95% of active packs', () => {
    const activePacks = packs.filter(pack => !pack.isDeregistered)
    const parsedPacks = activePacks.filter(pack =>
      parsePackAmount(pack.description, pack.product.form),
    )
    expect(activePacks.length).toBeGreaterThan(64_000)
    expect(parsedPacks.length / activePacks.length).toBeGreaterThanOrEqual(0.95)
  })

  test.each(FORM_GROUPS)('reads the samples of the %s group', formGroup => {
    expect.hasAssertions()
    for (const [group, description, count, unit] of PACK_SAMPLES) {
      if (group !== formGroup) continue
      const { product } = packs.find(
        pack => pack.description === description && getFormGroup(pack.product.form) === group,
      )
      expect(parsePackAmount(description, product.form)).toEqual({
        unitsPerPack: count * 100,
        unit,
      })
    }
  })
})

describe('compareSubstances', () => {
  const LABELS = { same: 'same-substances', shared: 'shared-substance', unrelated: 'unrelated' }

  test.each(require(getReferencePath('register/substance-pairs.json')))(
    'labels $owned.name and $scanned.name $expected',
    ({ owned, scanned, expected }) => {
      const [first, second] = [owned, scanned].map(({ gtin }) => getSubject(gtin).activeSubstances)
      expect(LABELS[compareSubstances(first, second)]).toBe(expected)
    },
  )

  test('gives one key to at least 95% of the ATC codes of single substances, vaccines aside', () => {
    const groups = Object.values(
      groupBy(
        products.filter(
          ({ activeSubstances, atcCode }) =>
            activeSubstances.length === 1 && /^(?!J07)\w{7}$/.test(atcCode),
        ),
        product => product.atcCode,
      ),
    )
    const uniformGroups = groups.filter(
      group =>
        uniq(group.map(product => getSubstanceKey(product.activeSubstances[0]))).length === 1,
    )
    expect(uniformGroups.length / groups.length).toBeGreaterThanOrEqual(0.95)
  })
})

describe('getStockVerdict', () => {
  const checkStock = (ownedFields, scannedGtin) =>
    getStockVerdict(
      createCabinet([buildCabinetItem(ownedFields)]),
      getSubject(scannedGtin),
      '2027-01-11',
    )

  test.each([
    ['another pack size of Apap', '5909990296026', '5909990296040', 'in-stock', /have this$/],
    [
      'another brand of paracetamol',
      '5909990296026',
      '5909991290399',
      'same-substances',
      /substance$/,
    ],
    [
      'a placeholder common name',
      '5909990296026',
      '5909990278213',
      'shared-substance',
      /ingredient$/,
    ],
    [
      'another volume of Metex',
      '5909991054182',
      '5909990928088',
      'same-substances',
      /another strength$/,
    ],
    ['Xanax in mcg and in mg', '5909990036516', '5909997012674', 'in-stock', /have this$/],
    [
      'Voltaren gel and tablets',
      '5909990173525',
      '5909990946211',
      'same-substances',
      /another form$/,
    ],
  ])('handles %s', (_description, ownedGtin, scannedGtin, kind, headlinePattern) => {
    const verdict = checkStock(getSubject(ownedGtin), scannedGtin)
    expect(verdict.kind).toBe(kind)
    expect(getHeadline(verdict, createI18n('en').t)).toMatch(headlinePattern)
    expect(getSubject(ownedGtin).medicineKey === verdict.subject.medicineKey).toBe(
      kind === 'in-stock',
    )
  })

  test('gives similar-name for Apap entered by hand without a strength', () => {
    const manualFields = { name: 'Apap', strength: null, form: 'tablet' }
    expect(checkStock(manualFields, '5909990296026').kind).toBe('similar-name')
  })
})
