import { lookUpGtin } from '@/entities/catalog-product'
import { refreshCatalog } from '@/features/refresh-catalog/model/refreshCatalog'
import { createConnectedApp } from '../../../../test/helpers'
import { FIXTURE_GTINS } from '../../../../test/register'
import { deletePartialDocuments } from './downloadDocument'
import { openDocument } from './openDocument'

const MAX_BYTES = 20 * 1024 * 1024

let app, register

beforeEach(async () => {
  ;({ app, register } = await createConnectedApp())
})

async function openPackDocument(packName = 'paracetamol', kind = 'leaflet', options) {
  const { product } = await lookUpGtin(app.services, FIXTURE_GTINS[packName])
  return openDocument(app.services, { productId: product.id, kind }, options)
}

async function readFileText(path) {
  return Buffer.from(await app.services.fileStore.readBytes(path, 0, 10_000)).toString()
}

test('a leaflet downloads with progress, and opens offline after a restart', async () => {
  const onProgress = jest.fn()
  const result = await openPackDocument('paracetamol', 'leaflet', { onProgress })
  const { length } = await readFileText(result.path)
  app.device.network.setOnline(false)
  await app.restart()

  expect(onProgress).toHaveBeenLastCalledWith({ receivedBytes: length, totalBytes: length })
  expect(await openPackDocument()).toEqual(result)
  expect(app.device.files.listPaths()).toEqual([result.path])
  expect(await openPackDocument('paracetamol', 'characteristics')).toEqual({
    status: 'failed',
    reason: 'offline',
  })
})

describe('after a refresh', () => {
  const REVISED_DOCUMENT = '%PDF-1.7 revised %%EOF'
  let cachedText

  beforeEach(async () => {
    cachedText = await readFileText((await openPackDocument()).path)
    await refreshCatalog(app.services)
    register.setFault({ kind: 'body', body: REVISED_DOCUMENT }, 'document')
  })

  test('the next opening downloads the current document, and a later one does not', async () => {
    expect(await readFileText((await openPackDocument()).path)).toBe(REVISED_DOCUMENT)
    register.requests.length = 0

    expect(await readFileText((await openPackDocument()).path)).toBe(REVISED_DOCUMENT)
    expect(register.requests).toEqual([])
  })

  test.each([
    ['offline', () => app.device.network.setOnline(false)],
    ['after status 500', () => register.setFault({ kind: 'serverError' })],
    ['after an error page', () => register.setFault({ kind: 'html' })],
    ['after half a body', () => register.setFault({ kind: 'partial', ending: 'end' })],
  ])('the cached copy opens %s, and is replaced later', async (_description, injectFault) => {
    injectFault()
    expect(await readFileText((await openPackDocument()).path)).toBe(cachedText)

    app.device.network.setOnline(true)
    register.setFault({ kind: 'body', body: REVISED_DOCUMENT }, 'document')
    expect(await readFileText((await openPackDocument()).path)).toBe(REVISED_DOCUMENT)
  })
})

test('an XMP block before the PDF header is removed', async () => {
  const { path } = await openPackDocument('paracetamolOtherBrand')
  app.device.network.setOnline(false)

  expect(await readFileText(path)).toMatch(/^%PDF-.*%%EOF\n$/s)
  expect(await openPackDocument('paracetamolOtherBrand')).toEqual({ status: 'ready', path })
})

test.each([
  ['paracetamol', 'characteristics', '/100123/characteristic'],
  ['parallelImport', 'leaflet', '/100131/parallel-import-files/LEAFLET/public'],
  ['combinedLeaflet', 'leaflet', '/100157/package-leaflet-and-labelling'],
])('for the %s pack, the %s comes from %s', async (packName, kind, expectedPath) => {
  expect((await openPackDocument(packName, kind)).status).toBe('ready')
  expect(register.requests.at(-1).url).toBe(`/api/rpl/medicinal-products${expectedPath}`)
})

test('a product without a leaflet is reported without a download', async () => {
  expect(await openPackDocument('withoutDocuments')).toEqual({
    status: 'missing',
    isCentrallyAuthorised: true,
  })
  expect(register.requests.map(request => request.endpoint)).not.toContain('document')
})

test.each([
  [{ kind: 'html' }, 'notDocument'],
  [{ kind: 'body', body: '' }, 'notDocument'],
  [{ kind: 'serverError' }, 'noAnswer'],
  [{ kind: 'partial', ending: 'reset' }, 'noAnswer'],
  [{ kind: 'oversized', sizeBytes: MAX_BYTES + 1, hasContentLength: true }, 'tooLarge'],
  [{ kind: 'oversized', sizeBytes: MAX_BYTES + 1, hasContentLength: false }, 'tooLarge'],
])('the fault %j fails with %s, caches nothing and can be retried', async (fault, reason) => {
  register.setFault(fault, 'document')

  expect(await openPackDocument()).toEqual({ status: 'failed', reason })
  expect(app.device.files.listPaths()).toEqual([])
  register.clearFaults()
  expect((await openPackDocument()).status).toBe('ready')
})

test.each([
  ['DOC', '\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1'],
  ['DOCX', 'PK\x03\x04 embedded %PDF-1.4'],
  ['RTF', '{\\rtf1\\ansi'],
])('a %s file is reported as unsupported', async (_format, content) => {
  register.setFault({ kind: 'body', body: Buffer.from(content, 'latin1') }, 'document')

  expect(await openPackDocument()).toEqual({ status: 'unsupported' })
  expect(app.device.files.listPaths()).toEqual([])
})

test('a product that is not cached is recovered through the GTIN', async () => {
  const reference = { productId: '100123', gtin: FIXTURE_GTINS.paracetamol, kind: 'leaflet' }

  expect((await openDocument(app.services, reference)).status).toBe('ready')
})

test('the leaflet of another product with the same GTIN is never opened', async () => {
  const reference = { productId: '999', gtin: FIXTURE_GTINS.paracetamol, kind: 'leaflet' }

  expect(await openDocument(app.services, reference)).toEqual({ status: 'unknownProduct' })
})

test.each(['fail', 'kill-before', 'kill-after'])(
  'no file is orphaned after "%s" at any port call',
  async effect => {
    for (let callNumber = 1, isTriggered = true; isTriggered; callNumber++) {
      ;({ app, register } = await createConnectedApp())
      await lookUpGtin(app.services, FIXTURE_GTINS.paracetamol)
      const fault = app.process.injectFault({ effect, callNumber })

      await app.process.runUntilKilled(
        openDocument(app.services, { productId: '100123', kind: 'leaflet' }),
      )
      await app.restart()
      await deletePartialDocuments(app.services)

      const rows = await app.database.execute('SELECT localPath FROM leafletFiles')
      expect(rows.map(row => row.localPath)).toEqual(
        expect.arrayContaining(app.device.files.listPaths()),
      )
      expect(await readFileText((await openPackDocument()).path)).toMatch(/%%EOF\n$/)
      isTriggered = fault.isTriggered
    }
  },
)
