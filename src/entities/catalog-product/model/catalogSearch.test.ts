import { range } from 'es-toolkit'
import { downloadCatalog } from '@/features/download-catalog'
import { createConnectedApp } from '../../../../test/helpers'
import { buildReport } from '../../../../test/register'
import { searchSubstanceNames } from '../api/productSearch'
import { searchCatalog } from './catalogSearch'

let app, register

beforeEach(async () => {
  ;({ app, register } = await createConnectedApp())
})

async function listResultNames(query) {
  const productsById = new Map()
  let cursor = null
  do {
    const page = await searchCatalog(app.services, query, cursor)
    page.products.forEach(product => productsById.set(product.id, product))
    cursor = page.nextCursor
  } while (cursor)
  return [...productsById.values()].map(product => product.name)
}

describe.each([
  ['the offline catalog', () => downloadCatalog(app.services)],
  ['a register that matches substrings', () => register.setBehavior({ textMatching: 'substring' })],
  ['a register that matches prefixes', () => register.setBehavior({ textMatching: 'prefix' })],
  [
    'a register that ignores filters',
    () =>
      register.setBehavior({
        ignoredParameters: ['name', 'commonName', 'specimenTypeEnum'],
        maxPageSize: 10,
      }),
  ],
])('searchCatalog with %s', (_source, prepareSource) => {
  test.each([
    ['GLIKO', ['Glikoren 500', 'Glikoren XR']],
    ['metformina', ['Glikoren 500', 'Glikoren XR']],
    ['ksylometazolina', ['Nosalen']],
    ['amoksycylina', ['Amoksilen', 'Amoksilen Plus']],
    ['omeprazole', ['Gastrivan']],
    ['kwas acetylosalicylowy', ['Kardisal']],
    ['febrinol', ['Febrinol', 'Febrinol Baby', 'Febrinol Junior']],
    [' 2.5mg  bisovera', ['Bisovera']],
    ['krople zoladkowe', ['Krople żołądkowe Łąkowe']],
    ["%_' OR 1=1 &size=1", []],
    ['???', []],
    ['zzzz', []],
  ])('finds for "%s" the products %j', async (query, expectedNames) => {
    await prepareSource()

    expect(await listResultNames(query)).toEqual(expectedNames)
  })
})

test('searchCatalog ranks names first, then single substances, then combinations', async () => {
  await downloadCatalog(app.services)

  expect(await listResultNames('paracetamol')).toEqual([
    'Paracetamol X',
    'Febrinol',
    'Febrinol Baby',
    'Febrinol Junior',
    'Dolvira Duo',
    'Grypolen Max',
  ])
})

test('searchCatalog reads further pages when the register limits the page size', async () => {
  register.setBehavior({ maxPageSize: 1 })

  expect(await listResultNames('dolvira')).toHaveLength(4)
})

test('searchCatalog pages through the offline catalog', async () => {
  const body = buildReport(([row]) =>
    range(95).map(index => ({
      ...row,
      'Identyfikator Produktu Leczniczego': String(100000010 + index * 10),
    })),
  )
  register.setFault({ kind: 'body', body }, 'report')
  await downloadCatalog(app.services)

  expect((await searchCatalog(app.services, 'paracetamol')).products).toHaveLength(40)
  expect(await listResultNames('paracetamol')).toHaveLength(95)
})

test('with the offline catalog, the register is asked only when nothing matches', async () => {
  await downloadCatalog(app.services)
  register.updateProduct('100136', { medicinalProductName: 'Novisal' })
  register.requests.length = 0

  expect(await listResultNames('MASC')).toEqual(['Maść nagietkowa Łąkowa'])
  expect(register.requests).toEqual([])
  await listResultNames('novisal')
  expect(register.requests.at(-1).endpoint).toBe('search')
})

test('searchCatalog falls back to cached products when the register fails or the device is offline', async () => {
  await listResultNames('glikoren')
  const products = [{ name: 'Glikoren 500' }, { name: 'Glikoren XR' }]

  register.setFault({ kind: 'serverError' })
  expect(await searchCatalog(app.services, 'metformin')).toMatchObject({
    products,
    hasRegisterFailed: true,
  })
  app.device.network.setOnline(false)
  expect(await searchCatalog(app.services, 'metformin')).toMatchObject({
    products,
    hasRegisterFailed: false,
  })
  expect(await listResultNames('dolvira')).toEqual([])
})

test('searchSubstanceNames omits the other substances of a combination', async () => {
  await downloadCatalog(app.services)

  expect(await searchSubstanceNames(app.database, 'parac')).toEqual(['Paracetamolum'])
  expect(await searchSubstanceNames(app.database, 'diklofenak')).toEqual([
    'Diclofenacum diethylammonium',
    'Diclofenacum kalicum',
  ])
})

test.each([
  ['witamina C', 'Grypolen Max', 'Acidum ascorbicum'],
  ['wit. D3', 'Solvita D3', 'Cholecalciferolum'],
  ['aspiryna', 'Kardisal', 'Acidum acetylsalicylicum'],
  ['diklofenak potasowy', 'Artrodelm Rapid', 'Diclofenacum kalicum'],
])('the offline catalog answers "%s" with %s and suggests %s', async (query, name, substance) => {
  await downloadCatalog(app.services)

  expect(await listResultNames(query)).toEqual([name])
  expect(await searchSubstanceNames(app.database, query)).toEqual([substance])
})

test('the offline catalog finds a hyphenated name, and suggests only the vitamin typed', async () => {
  const changes = {
    'Nazwa Produktu Leczniczego': 'Wi-Tal',
    'Nazwa powszechnie stosowana': 'Acidum ascorbicum + Thiamini hydrochloridum (vitaminum B1)',
  }
  const body = buildReport(([row, ...rows]) => [{ ...row, ...changes }, ...rows])
  register.setFault({ kind: 'body', body }, 'report')
  await downloadCatalog(app.services)

  expect(await listResultNames('wital')).toEqual(['Wi-Tal'])
  expect(await searchSubstanceNames(app.database, 'witamina C')).toEqual(['Acidum ascorbicum'])
})
