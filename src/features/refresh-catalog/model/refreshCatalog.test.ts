import {
  deleteCabinetItems,
  getCabinetItem,
  getProductFields,
  listCabinetItems,
  upsertCabinetItems,
} from '@/entities/cabinet-item'
import { getProduct, lookUpGtin } from '@/entities/catalog-product'
import { listLastTakenRecords, upsertDoseRecords } from '@/entities/dose-record'
import { insertPurchaseEntries, listPurchaseEntries } from '@/entities/purchase-entry'
import { settingsStore } from '@/entities/settings'
import { downloadCatalog } from '@/features/download-catalog'
import { createConnectedApp } from '../../../../test/helpers'
import { buildCabinetItem } from '../../../../test/helpers/buildCabinetItem'
import { buildDoseRecord } from '../../../../test/helpers/buildDoseRecord'
import { buildReport, FIXTURE_GTINS } from '../../../../test/register'
import { cancelCatalogRefresh, refreshCatalog } from './refreshCatalog'
import { describeRefresh } from './refreshText'

const PRODUCT_ID = '100123'
const PRODUCT_CHANGES = {
  medicinalProductName: 'Paracetamol Y',
  subjectMedicinalProductName: 'Nova Pharma',
}

let app, register

beforeEach(async () => {
  ;({ app, register } = await createConnectedApp())
})

async function addItem(fields) {
  const item = buildCabinetItem(fields)
  await app.runTransaction(upsertCabinetItems, [item])
  return item
}

async function addLinkedItem(fields, gtin = FIXTURE_GTINS.paracetamol) {
  const { product } = await lookUpGtin(app.services, gtin)
  return addItem({ ...getProductFields(product, gtin), gtin, ...fields })
}

const reloadItem = item => getCabinetItem(app.database, item.id)
const runRefresh = async () =>
  describeRefresh(await refreshCatalog(app.services), app.services.i18n)

test('a refresh replaces catalog fields and keeps expiry, count, batch and dosage', async () => {
  const item = await addLinkedItem({ packCount: 3, batch: 'AB12', dosageNote: 'With food' })
  register.updateProduct(PRODUCT_ID, PRODUCT_CHANGES)

  expect(await runRefresh()).toEqual({
    title: 'Catalog data refreshed',
    message: 'Updated: Paracetamol Y 500 mg',
  })

  expect(await reloadItem(item)).toEqual({
    ...item,
    name: 'Paracetamol Y',
    manufacturer: 'Nova Pharma',
    medicineKey: expect.stringContaining('paracetamol y'),
    updatedAt: '2027-01-11T06:00:00.000Z',
  })
  expect(await getProduct(app.database, PRODUCT_ID)).toMatchObject({ holder: 'Nova Pharma' })
  expect(app.getState(settingsStore).lastCatalogRefresh).toBe('2027-01-11T06:00:00.000Z')
})

test('a refresh keeps the name, manufacturer and substances that the user entered', async () => {
  const ownFields = {
    name: 'For headaches',
    manufacturer: 'Acme',
    activeSubstances: ['paracetamol'],
  }
  const item = await addLinkedItem(ownFields)
  register.updateProduct(PRODUCT_ID, PRODUCT_CHANGES)

  await runRefresh()

  expect(await reloadItem(item)).toMatchObject(ownFields)
})

test('a refresh updates an item after a download has already replaced its product', async () => {
  const item = await addLinkedItem()
  const rowChanges = {
    'Nazwa Produktu Leczniczego': 'Paracetamol Y',
    'Podmiot odpowiedzialny': 'Nova Pharma',
  }
  register.setFault(
    { kind: 'body', body: buildReport(([row, ...rows]) => [{ ...row, ...rowChanges }, ...rows]) },
    'report',
  )
  register.updateProduct(PRODUCT_ID, PRODUCT_CHANGES)
  expect(await downloadCatalog(app.services)).toBe('ready')

  await runRefresh()

  expect(await reloadItem(item)).toMatchObject({
    name: 'Paracetamol Y',
    manufacturer: 'Nova Pharma',
  })
})

test('a refresh asks once per product, writes no unchanged item and keeps deregistered packs', async () => {
  await downloadCatalog(app.services)
  const items = [await addLinkedItem(), await addLinkedItem({}, FIXTURE_GTINS.deregisteredPack)]
  register.requests.length = 0

  expect((await runRefresh()).message).toBe('Already up to date: Paracetamol X 500 mg')

  expect(register.requests.map(request => request.endpoint)).toEqual(['search', 'details'])
  expect(await Promise.all(items.map(reloadItem))).toEqual(items)
  expect((await getProduct(app.database, PRODUCT_ID)).packs).toHaveLength(3)
})

test('a product that left the register keeps its cached data, and the result says so', async () => {
  const item = await addLinkedItem()
  const product = await getProduct(app.database, PRODUCT_ID)
  register.removeProduct(PRODUCT_ID)

  expect((await runRefresh()).message).toBe(
    'No longer in the register, saved data kept: Paracetamol X 500 mg',
  )

  expect(await reloadItem(item)).toEqual(item)
  expect(await getProduct(app.database, PRODUCT_ID)).toEqual(product)
})

test('a restored item without a code or a cached product is found by its name', async () => {
  await addItem({ catalogProductId: PRODUCT_ID, name: 'Paracetamol X', form: 'Tabletki' })

  await runRefresh()

  expect(await getProduct(app.database, PRODUCT_ID)).toMatchObject({ hasDetails: true })
})

test.each([
  ['renamed', { medicineKey: buildCabinetItem({ name: 'Paracetamol X' }).medicineKey }],
  ['typed', { form: 'tablet' }],
])('the name of a restored item that the user %s is never sent', async (_description, fields) => {
  await addItem({ catalogProductId: PRODUCT_ID, name: 'Heart pills', strength: null, ...fields })

  expect((await runRefresh()).message).toMatch(/^No certain match.*Heart pills$/)
  expect(register.requests).toEqual([])
})

test('an item that was added offline is linked, and only its empty fields are filled', async () => {
  const gtin = FIXTURE_GTINS.paracetamolLargePack
  const item = await addItem({ gtin, name: 'paracetamol', strength: null, form: 'tablet' })

  expect((await runRefresh()).message).toBe('Now linked to the catalog: paracetamol 500 mg')
  await runRefresh()

  expect(await reloadItem(item)).toMatchObject({
    catalogProductId: PRODUCT_ID,
    name: 'paracetamol',
    form: 'tablet',
    strength: '500 mg',
    manufacturer: 'Acme Pharma',
    activeSubstances: ['Paracetamolum'],
    medicineKey: (await addLinkedItem()).medicineKey,
  })
})

test.each(['sharedByTwoProducts', 'unregistered'])(
  'an item with the %s code is not linked',
  async packName => {
    const item = await addItem({ gtin: FIXTURE_GTINS[packName] })

    expect((await runRefresh()).message).toContain('left as entered')
    expect(await reloadItem(item)).toEqual(item)
  },
)

test('manual items and buy list entries follow a medicine key that changes', async () => {
  const item = await addLinkedItem()
  const manualItem = await addItem({ medicineKey: item.medicineKey })
  const entry = {
    id: 'entry',
    name: item.name,
    medicineKey: item.medicineKey,
    dismissedShortageId: null,
    createdAt: item.createdAt,
  }
  await app.runTransaction(insertPurchaseEntries, [entry])
  register.updateProduct(PRODUCT_ID, PRODUCT_CHANGES)

  await runRefresh()

  const { medicineKey } = await reloadItem(item)
  expect(medicineKey).not.toBe(item.medicineKey)
  expect(await reloadItem(manualItem)).toMatchObject({ medicineKey, name: manualItem.name })
  expect(await listPurchaseEntries(app.database)).toEqual([{ ...entry, medicineKey }])
})

test.each([
  ['follows its medicine to the new key', ['paracetamol'], 1],
  ['follows neither of two separated medicines', ['paracetamol', 'paracetamolSuspension'], 0],
])('the last dose from a removed pack %s', async (_description, packNames, expectedCount) => {
  await app.runTransaction(upsertDoseRecords, [buildDoseRecord(buildCabinetItem())])
  for (const packName of packNames) await addItem({ gtin: FIXTURE_GTINS[packName] })

  await runRefresh()

  const medicineKeys = (await listCabinetItems(app.database)).map(item => item.medicineKey)
  expect(await listLastTakenRecords(app.database, medicineKeys, 1)).toHaveLength(expectedCount)
})

test('stock keeps one key when its products differ only in name', async () => {
  register.updateProduct('100124', {
    medicinalProductName: 'Paracetamol X',
    pharmaceuticalFormName: 'Tabletki',
  })
  const items = [
    await addLinkedItem(),
    await addLinkedItem({}, FIXTURE_GTINS.paracetamolOtherBrand),
  ]
  register.updateProduct(PRODUCT_ID, PRODUCT_CHANGES)

  await runRefresh()

  const [renamedItem, otherItem] = await Promise.all(items.map(reloadItem))
  expect(renamedItem).toMatchObject({ name: 'Paracetamol Y', medicineKey: otherItem.medicineKey })
})

test('two brands that the user entered as one medicine keep that name and its key', async () => {
  register.updateProduct('100124', { pharmaceuticalFormName: 'Tabletki' })
  const fields = { name: 'Paracetamol', form: 'tablet' }
  const { medicineKey } = await addItem({ ...fields, gtin: FIXTURE_GTINS.paracetamol })
  await addItem({ ...fields, gtin: FIXTURE_GTINS.paracetamolOtherBrand })

  await runRefresh()
  await runRefresh()

  const expectedItem = { ...fields, medicineKey, catalogProductId: expect.any(String) }
  expect(await listCabinetItems(app.database)).toMatchObject([expectedItem, expectedItem])
})

test('stock is separated when the register shows that it holds different medicines', async () => {
  const items = [
    await addItem({ gtin: FIXTURE_GTINS.paracetamolOtherBrand }),
    await addItem({ gtin: FIXTURE_GTINS.paracetamolSuspension }),
  ]

  await runRefresh()

  const [tablets, suspension] = await Promise.all(items.map(reloadItem))
  expect(tablets.medicineKey).not.toBe(suspension.medicineKey)
})

test('an edit and a deletion made during a refresh are kept', async () => {
  const [editedItem, deletedItem] = [await addLinkedItem(), await addLinkedItem()]
  register.updateProduct(PRODUCT_ID, PRODUCT_CHANGES)
  const requestArrival = register.delayNextResponse('details')
  const refresh = runRefresh()
  const sendResponse = await requestArrival

  await app.runTransaction(upsertCabinetItems, [{ ...editedItem, packCount: 7 }])
  await app.runTransaction(deleteCabinetItems, [deletedItem.id])
  sendResponse()
  await refresh

  expect(await listCabinetItems(app.database)).toMatchObject([
    { name: 'Paracetamol Y', packCount: 7 },
  ])
})

test.each([
  ['fails', () => register.setFault({ kind: 'serverError' })],
  ['ignores the GTIN filter', () => register.setBehavior({ ignoredParameters: ['eanGtin'] })],
])(
  'a refresh stops early and reports no product as removed when the register %s',
  async (_fault, applyFault) => {
    for (const packName of ['paracetamol', 'ibuprofen', 'metformin']) {
      await addLinkedItem({}, FIXTURE_GTINS[packName])
    }
    register.requests.length = 0
    applyFault()

    expect(await runRefresh()).toEqual({
      title: 'Refresh not finished',
      message: expect.stringMatching(/^Not checked.*$/),
    })

    expect(register.requests).toHaveLength(2)
    expect(app.getState(settingsStore).lastCatalogRefresh).toBeNull()
  },
)

test('a cancelled refresh changes nothing', async () => {
  const item = await addLinkedItem()
  register.updateProduct(PRODUCT_ID, PRODUCT_CHANGES)
  register.delayNextResponse('details').then(() => cancelCatalogRefresh(app.services))

  expect(await refreshCatalog(app.services)).toBeNull()
  expect(await reloadItem(item)).toEqual(item)
})
