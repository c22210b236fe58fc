import { upsertCabinetItems } from '@/entities/cabinet-item'
import {
  getOfflineCatalog,
  getProduct,
  getSourceDate,
  hasStagedRows,
  lookUpGtin,
} from '@/entities/catalog-product'
import { createConnectedApp } from '../../../../test/helpers'
import { buildCabinetItem } from '../../../../test/helpers/buildCabinetItem'
import { buildReport, FIXTURE_GTINS } from '../../../../test/register'
import {
  cancelCatalogDownload,
  catalogDownloadStore,
  deleteInterruptedImport,
  downloadCatalog,
} from './downloadCatalog'
import { importReport } from './importReport'
import { isCatalogOutdated } from './isCatalogOutdated'

const RENAMED_REPORT = buildReport(rows =>
  rows.map(row => ({ ...row, 'Nazwa Produktu Leczniczego': 'Renamed' })),
)

let app, register

async function createAppWithCatalog() {
  ;({ app, register } = await createConnectedApp())
  expect(await downloadCatalog(app.services)).toBe('ready')
}

beforeEach(createAppWithCatalog)

const readCatalog = () =>
  app.database.execute(
    'SELECT * FROM catalogProducts LEFT JOIN catalogGtins ON productId = id ORDER BY id, gtin',
  )

async function expectNoTemporaryData() {
  expect(app.device.files.listPaths()).toEqual([])
  expect(await hasStagedRows(app.database)).toBe(false)
}

test('after a download, current, deregistered and foreign codes resolve without a request', async () => {
  register.requests.length = 0
  for (const packName of ['metformin', 'deregisteredPack', 'foreignPack', 'parallelImport']) {
    expect((await lookUpGtin(app.services, FIXTURE_GTINS[packName])).kind).toBe('found')
  }

  expect(register.requests).toEqual([])
  expect(await getOfflineCatalog(app.database)).toEqual({
    reportDate: '2027-01-11',
    productCount: 39,
  })
  await expectNoTemporaryData()
})

test('an imported product has the date of its report in every time zone', async () => {
  await app.device.files.writeFile('report.csv', Buffer.from(buildReport()))

  await importReport(app.services, {
    path: 'report.csv',
    reportDate: '2026-12-23',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  })

  const product = await getProduct(app.database, '100123')
  expect(getSourceDate(product, 'Pacific/Auckland')).toBe('2026-12-23')
  expect(getSourceDate(product, 'America/Los_Angeles')).toBe('2026-12-23')
})

test('an update removes the products that left the register, unless an item is linked to them', async () => {
  await app.runTransaction(upsertCabinetItems, [buildCabinetItem({ catalogProductId: '100123' })])
  const linkedProduct = await getProduct(app.database, '100123')
  register.setFault({ kind: 'body', body: buildReport(rows => rows.slice(2)) }, 'report')

  expect(await downloadCatalog(app.services)).toBe('ready')

  expect(await getProduct(app.database, '100123')).toEqual(linkedProduct)
  expect(await getProduct(app.database, '100124')).toBeNull()
  await expectNoTemporaryData()
})

test.each([
  ['an HTML page', { kind: 'html' }, 'invalidReport'],
  ['an empty body', { kind: 'body', body: '' }, 'invalidReport'],
  ['a body that ends inside a record', { kind: 'partial', ending: 'end' }, 'invalidReport'],
  [
    'a body that ends between records',
    { kind: 'body', body: buildReport(rows => rows.slice(0, 20)) },
    'invalidReport',
  ],
  ['a reset connection', { kind: 'partial', ending: 'reset' }, 'noAnswer'],
  ['status 500', { kind: 'serverError' }, 'noAnswer'],
  ['over 100 MB', { kind: 'oversized', sizeBytes: 105e6, hasContentLength: true }, 'tooLarge'],
])('the previous catalog stays whole after %s', async (_description, fault, expectedOutcome) => {
  const previousCatalog = await readCatalog()
  register.setFault(fault)

  expect(await downloadCatalog(app.services)).toBe(expectedOutcome)

  expect(await readCatalog()).toEqual(previousCatalog)
  await expectNoTemporaryData()
})

describe('a report that ends between two records', () => {
  const SHORT_REPORT = { kind: 'body', body: buildReport(rows => rows.slice(0, 30)) }

  test.each([
    ['the register counts more products', 'report'],
    ['nothing confirms its size', undefined],
  ])('is refused as a first import, also on a retry, when %s', async (_description, endpoint) => {
    ;({ app, register } = await createConnectedApp())
    register.setFault(SHORT_REPORT, endpoint)

    expect(await downloadCatalog(app.services)).toBe('invalidReport')
    expect(await downloadCatalog(app.services)).toBe('invalidReport')

    expect(await getOfflineCatalog(app.database)).toBeNull()
    await expectNoTemporaryData()
  })

  test('is accepted when the register has as few products', async () => {
    register.setFault(SHORT_REPORT, 'report')
    for (let id = 100153; id <= 100162; id++) register.removeProduct(String(id))

    expect(await downloadCatalog(app.services)).toBe('ready')
  })

  test('is accepted when the report of another day had the same size', async () => {
    register.setFault(SHORT_REPORT)
    expect(await downloadCatalog(app.services)).toBe('invalidReport')
    await app.advanceTo('2027-01-12T09:00')

    expect(await downloadCatalog(app.services)).toBe('ready')
  })
})

test('a first import with Content-Length succeeds while the JSON API is down', async () => {
  ;({ app, register } = await createConnectedApp())
  register.setFault({ kind: 'serverError' }, 'search')

  expect(await downloadCatalog(app.services)).toBe('ready')
})

test.each([
  ['downloading', { kind: 'partial', ending: 'stall' }],
  ['importing', { kind: 'body', body: RENAMED_REPORT }],
])('cancelling while %s keeps the previous catalog', async (phase, fault) => {
  const previousCatalog = await readCatalog()
  register.setFault(fault)
  app.services.stores.getStore(catalogDownloadStore).subscribe(task => {
    if (task?.progress.phase === phase && task.progress.fraction > 0) {
      cancelCatalogDownload(app.services)
    }
  })

  expect(await downloadCatalog(app.services)).toBeNull()

  expect(await readCatalog()).toEqual(previousCatalog)
  expect(app.getState(catalogDownloadStore)).toBeNull()
  await expectNoTemporaryData()
})

test('a second call during a download does nothing', async () => {
  const outcomes = await Promise.all([downloadCatalog(app.services), downloadCatalog(app.services)])

  expect(outcomes).toEqual(['ready', null])
})

test.each(['fail', 'fail-always', 'kill-before', 'kill-after'])(
  'the catalog is wholly old or wholly new after "%s" at any port call',
  async effect => {
    const previousCatalog = await readCatalog()
    const newCatalog = previousCatalog.map(({ id, gtin }) => ({ id, gtin, name: 'Renamed' }))
    for (let callNumber = 1, isTriggered = true; isTriggered; callNumber++) {
      await createAppWithCatalog()
      register.setFault({ kind: 'body', body: RENAMED_REPORT })
      const fault = app.process.injectFault({ effect, callNumber })

      const outcome = await app.process.runUntilKilled(downloadCatalog(app.services))
      await app.restart()
      await deleteInterruptedImport(app.services)

      const catalog = await readCatalog()
      const isReplaced = outcome ? outcome === 'ready' : catalog[0].name === 'Renamed'
      expect(catalog).toMatchObject(isReplaced ? newCatalog : previousCatalog)
      await expectNoTemporaryData()
      isTriggered = fault.isTriggered
    }
  },
)

test('isCatalogOutdated is true after 30 days', () => {
  expect(isCatalogOutdated({ reportDate: '2027-01-01' }, '2027-01-31')).toBe(false)
  expect(isCatalogOutdated({ reportDate: '2027-01-01' }, '2027-02-01')).toBe(true)
})
