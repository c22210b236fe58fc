import { searchItems } from '@/entities/cabinet-item/model/search'
import { parsePackCode } from '@/entities/catalog-product'
import { lookUpDraft } from '@/features/add-item/model/itemDraft'
import { createI18n } from '@/shared/i18n'
import { createTestApp } from '../helpers'
import { buildCabinetItem } from '../helpers/buildCabinetItem'
import { createFakeRegisterServer } from '../register'
import { REPORT_PATH } from './referenceData'

let register

beforeAll(async () => {
  register = await createFakeRegisterServer({
    reportPath: REPORT_PATH,
  })
})
afterAll(() => register.close())

async function scanDraft(payload) {
  const { services } = await createTestApp({ registerOrigin: register.origin })
  return (await lookUpDraft(services, parsePackCode(payload, '2027-01-11'))).draft
}

test('the DataMatrix of an Apap box prefills the form', async () => {
  expect(await scanDraft('01059099902960261727050010AB12')).toMatchObject({
    name: 'Apap',
    strength: '500 mg',
    form: 'Tabletki powlekane',
    expiryDate: '2027-05-31',
    batch: 'AB12',
    unit: 'tablet',
    unitsPerPack: 600,
  })
})

test.each(['metformina', 'metformin'])(
  'the query %s finds a scanned box of Metformax',
  async query => {
    const item = buildCabinetItem({
      ...(await scanDraft('5909990126316')),
      expiryDate: '2028-08-31',
    })
    expect(searchItems([item], query, createI18n('en').t)).toMatchObject([
      { name: 'Metformax 500' },
    ])
  },
)
