import { readdirSync, readFileSync } from 'node:fs'
import {
  createCatalogApi,
  getOfflineCatalog,
  getProduct,
  lookUpGtin,
  normalizeGtin,
} from '@/entities/catalog-product'
import { downloadCatalog } from '@/features/download-catalog'
import { openDocument } from '@/features/open-leaflet/model/openDocument'
import { createConnectedApp } from '../helpers'
import { loadRegisterData } from '../register/registerData'
import { getReferencePath, REPORT_PATH } from './referenceData'

/** GTIN, product ids, leaflet kind. */
const REGISTER_CASES = [
  ['5909990296026', ['649'], 'standard'],
  ['5909990296071', ['649'], 'standard'],
  ['5909990664610', ['344'], 'standard'],
  ['5909991477707', ['46471'], 'parallelImport'],
  ['5909991452759', ['45160'], 'parallelImport'],
  ['5909991389901', ['40198'], null],
  ['5909990669615', ['3564'], 'combined'],
  ['5909990169412', ['634'], null],
  ['5909991587987', ['11847', '52788'], null],
  ['5430002290003', ['1257'], null],
  ['5909990203741', [], undefined],
]

let app, register

beforeEach(async () => {
  ;({ app, register } = await createConnectedApp({ reportPath: REPORT_PATH }))
})

async function listMatches(gtin) {
  const { product, products = product ? [product] : [] } = await lookUpGtin(app.services, gtin)
  return products.sort((first, second) => first.id - second.id)
}

async function expectRegisterCases() {
  for (const [gtin, expectedIds, expectedLeafletKind] of REGISTER_CASES) {
    const products = await listMatches(gtin)
    expect([gtin, products.map(product => product.id), products[0]?.leafletKind]).toEqual([
      gtin,
      expectedIds,
      expectedLeafletKind,
    ])
  }
}

function listProductIdsByGtin() {
  const idsByGtin = new Map()
  for (const [id, { searchItem, packs }] of loadRegisterData(REPORT_PATH).productsById) {
    if (searchItem.specimenType !== 'Ludzki') continue
    const gtins = packs.flatMap(pack => [pack.gtin, ...pack.foreignGtins]).map(normalizeGtin)
    for (const gtin of new Set(gtins.filter(Boolean)))
      idsByGtin.set(gtin, [...(idsByGtin.get(gtin) ?? []), id])
  }
  return idsByGtin
}

test('all human products are imported, and every valid GTIN resolves offline to its products', async () => {
  expect(await downloadCatalog(app.services)).toBe('ready')
  app.device.network.setOnline(false)

  expect(await getOfflineCatalog(app.database)).toEqual({
    reportDate: '2026-12-23',
    productCount: 20_360,
  })
  expect(
    await app.database.execute('SELECT count(*) AS productCount FROM catalogProducts'),
  ).toEqual([{ productCount: 20_360 }])
  expect(await getProduct(app.database, '54082')).toMatchObject({ name: 'Adstiladrin', packs: [] })
  await expectRegisterCases()

  const idsByGtin = listProductIdsByGtin()
  const unresolvedGtins = []
  for (const [gtin, expectedIds] of idsByGtin) {
    const ids = (await listMatches(gtin)).map(product => product.id)
    if (ids.sort().join() !== expectedIds.sort().join()) unresolvedGtins.push(gtin)
  }
  expect(idsByGtin.size).toBeGreaterThan(68_600)
  expect(unresolvedGtins).toEqual([])
})

test('the JSON API resolves the same cases as the report', async () => {
  register.setBehavior({ findsForeignPacks: true })

  await expectRegisterCases()
  expect(await getOfflineCatalog(app.database)).toBeNull()
})

test('the client reads the recorded search body and the reconstructed details body', async () => {
  for (const endpoint of ['search', 'details']) {
    const body = readFileSync(getReferencePath(`register/${endpoint}-response.json`))
    register.setFault({ kind: 'body', body }, endpoint)
  }
  const api = createCatalogApi(app.services)

  const { products } = await api.searchByName('sertralina', 0)
  const product = await api.getDetails(products[0])

  expect(product).toMatchObject({
    id: '26243',
    name: 'Sertralina Krka',
    strength: '50 mg',
    form: 'Tabletki powlekane',
    holder: 'Krka, d.d., Novo mesto',
    activeSubstances: ['Sertralinum'],
    leafletKind: 'standard',
    hasCharacteristics: true,
  })
  expect(product.packs).toHaveLength(10)
  expect(product.packs[5]).toMatchObject({
    gtin: '5909991097325',
    description: '56 tabl.',
    prescriptionCategory: 'Rp',
  })
})

test('Ozempic has no leaflet in the register', async () => {
  const reference = { productId: '40198', gtin: '5909991389901', kind: 'leaflet' }

  expect(await openDocument(app.services, reference)).toEqual({
    status: 'missing',
    isCentrallyAuthorised: true,
  })
})

test.each(readdirSync(getReferencePath('documents')))(
  '%s is saved from its PDF header to its end',
  async fileName => {
    const filePath = getReferencePath(`documents/${fileName}`)
    const sourceBytes = readFileSync(filePath)
    register.setDocumentFile('344', filePath)

    const { path } = await openDocument(app.services, {
      productId: '344',
      gtin: '5909990664610',
      kind: 'characteristics',
    })

    const savedBytes = await app.services.fileStore.readBytes(path, 0, sourceBytes.length)
    expect(sourceBytes.subarray(sourceBytes.indexOf('%PDF-')).equals(savedBytes)).toBe(true)
  },
)
