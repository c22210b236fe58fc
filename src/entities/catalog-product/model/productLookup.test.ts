import { createConnectedApp } from '../../../../test/helpers'
import { FIXTURE_GTINS } from '../../../../test/register'
import { REQUEST_TIMEOUT_MS } from '../api/registerRequest'
import { searchCatalog } from './catalogSearch'
import { loadProduct, lookUpGtin, lookUpGtinLocally } from './productLookup'

const NO_ANSWER = { kind: 'notFound', reason: 'noAnswer' }

let app, register

beforeEach(async () => {
  ;({ app, register } = await createConnectedApp())
})

afterEach(() => jest.useRealTimers())

const lookUpCode = (gtin = FIXTURE_GTINS.paracetamol, signal) =>
  lookUpGtin(app.services, gtin, signal)

test('lookUpGtin returns the product from the register and asks only once', async () => {
  const lookup = await lookUpCode()

  expect(lookup).toMatchObject({
    kind: 'found',
    product: {
      id: '100123',
      name: 'Paracetamol X',
      strength: '500 mg',
      form: 'Tabletki',
      holder: 'Acme Pharma',
      activeSubstances: ['Paracetamolum'],
      leafletKind: 'standard',
      packs: expect.arrayContaining([
        {
          gtin: '5901234123457',
          description: '20 tabl.',
          prescriptionCategory: 'OTC',
          isDeregistered: false,
        },
      ]),
    },
  })
  register.requests.length = 0
  expect(await lookUpCode()).toEqual(lookup)
  expect(register.requests).toEqual([])
})

test('lookUpGtin sends only the code and the product id', async () => {
  await lookUpCode()

  expect(register.requests.map(request => request.url.split('/search/')[1])).toEqual([
    'public?eanGtin=5901234123457&specimenTypeEnum=L&page=0&size=100',
    'public/details/100123',
  ])
})

test('lookUpGtin sends nothing while the device is offline', async () => {
  app.device.network.setOnline(false)

  expect(await lookUpCode()).toEqual({ kind: 'notFound', reason: 'offline' })
  expect(app.device.network.requestedUrls).toEqual([])
})

test.each([2000, 1])(
  'lookUpGtin finds nothing when the filter is ignored and a page holds %i products',
  async maxPageSize => {
    register.setBehavior({ ignoredParameters: ['eanGtin'], maxPageSize })

    expect(await lookUpCode(FIXTURE_GTINS.metformin)).toEqual(NO_ANSWER)
    expect(await app.database.execute('SELECT id FROM catalogProducts')).toEqual([])
  },
)

test('lookUpGtin lets the user choose when a code belongs to two medicines', async () => {
  const expected = { kind: 'ambiguous', products: [{ name: 'Nosalen' }, { name: 'Okulatan' }] }

  expect(await lookUpCode(FIXTURE_GTINS.sharedByTwoProducts)).toMatchObject(expected)
  expect(await lookUpGtinLocally(app.database, FIXTURE_GTINS.sharedByTwoProducts)).toMatchObject(
    expected,
  )
})

test.each([
  ['unregistered', {}, 'notFound'],
  ['veterinary', {}, 'notFound'],
  ['veterinary', { ignoredParameters: ['specimenTypeEnum'] }, 'notFound'],
  ['paracetamol', { gtinLengths: [13] }, 'found'],
  ['paracetamol', { gtinLengths: [14] }, 'found'],
  ['parallelImport', { gtinLengths: [13] }, 'found'],
  ['deregisteredPack', { listsDeletedPacks: true }, 'found'],
  ['deregisteredPack', { listsDeletedPacks: false }, 'ambiguous'],
  ['deregisteredPack', { findsDeletedPacks: false }, 'notFound'],
  ['foreignPack', { findsForeignPacks: true }, 'ambiguous'],
  ['foreignPack', { findsForeignPacks: false }, 'notFound'],
])('lookUpGtin for the %s code with %j is %s', async (packName, behavior, kind) => {
  register.setBehavior(behavior)

  expect(await lookUpCode(FIXTURE_GTINS[packName])).toMatchObject(
    kind === 'notFound' ? { kind, reason: 'notRegistered' } : { kind },
  )
})

test.each(['', null, undefined])(
  'lookUpGtin accepts %p for a missing value',
  async missingValue => {
    register.setBehavior({ missingValue })

    expect(await lookUpCode(FIXTURE_GTINS.combinedLeaflet)).toMatchObject({
      product: { atcCode: null, strength: '' },
    })
    expect((await lookUpCode(FIXTURE_GTINS.withoutDocuments)).product.packs).toHaveLength(1)
  },
)

test.each([
  ['paracetamol', 'standard', true],
  ['parallelImport', 'parallelImport', false],
  ['withoutDocuments', null, false],
])(
  'without document flags, the procedure selects the documents of %s',
  async (packName, leafletKind, hasCharacteristics) => {
    register.setBehavior({ hasDocumentFlags: false })

    expect(await lookUpCode(FIXTURE_GTINS[packName])).toMatchObject({
      product: { leafletKind, hasCharacteristics },
    })
  },
)

describe.each(['search', 'details'])('with a fault in the %s endpoint', endpoint => {
  test.each([
    { kind: 'serverError' },
    { kind: 'html' },
    { kind: 'body', body: '{"content":[{"id":"100123"}]}' },
    { kind: 'partial', ending: 'end' },
    { kind: 'partial', ending: 'reset' },
    { kind: 'oversized', sizeBytes: 2_000_000, hasContentLength: true },
    { kind: 'oversized', sizeBytes: 2_000_000, hasContentLength: false },
  ])('lookUpGtin reports no answer and caches nothing for %j', async fault => {
    register.setFault(fault, endpoint)

    expect(await lookUpCode()).toEqual(NO_ANSWER)
    expect(await app.database.execute('SELECT id FROM catalogProducts')).toEqual([])
  })

  test('lookUpGtin reports no answer after the timeout', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] })
    const requestArrival = register.delayNextResponse(endpoint)
    const lookup = lookUpCode()
    await requestArrival

    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS)

    expect(await lookup).toEqual(NO_ANSWER)
  })
})

test('lookUpGtin rejects when its signal aborts', async () => {
  const controller = new AbortController()
  register.delayNextResponse('search').then(() => controller.abort())

  await expect(lookUpCode(FIXTURE_GTINS.paracetamol, controller.signal)).rejects.toThrow('abort')
})

test('loadProduct adds the details of a search result, and a later search keeps them', async () => {
  await searchCatalog(app.services, 'Kardisal')
  const product = await loadProduct(app.services, { productId: '100136' })
  const { products } = await searchCatalog(app.services, 'Kardisal')

  expect(product).toMatchObject({ hasDetails: true, packs: [{ description: '60 tabl.' }] })
  expect(products).toEqual([product])
})

describe('with a product that was cached without a lookup of its code', () => {
  beforeEach(async () => {
    for (const name of ['Nosalen', 'Paracetamol X']) {
      const { products } = await searchCatalog(app.services, name)
      await loadProduct(app.services, { productId: products[0].id })
    }
  })

  test('lookUpGtin finds the other medicine that shares the code', async () => {
    expect(await lookUpCode(FIXTURE_GTINS.sharedByTwoProducts)).toMatchObject({
      kind: 'ambiguous',
      products: [{ name: 'Nosalen' }, { name: 'Okulatan' }],
    })
  })

  test.each([
    ['offline', () => app.device.network.setOnline(false)],
    ['without an answer', () => register.setFault({ kind: 'serverError' })],
  ])('lookUpGtin has the user confirm it %s', async (_description, disconnectRegister) => {
    disconnectRegister()

    expect(await lookUpCode(FIXTURE_GTINS.sharedByTwoProducts)).toMatchObject({
      kind: 'ambiguous',
      products: [{ name: 'Nosalen' }],
    })
  })

  test('lookUpGtin finds it after it has left the register', async () => {
    register.removeProduct('100123')

    expect(await lookUpCode()).toMatchObject({ kind: 'found', product: { id: '100123' } })
  })
})
