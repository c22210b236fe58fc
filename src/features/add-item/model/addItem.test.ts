import { applyItemDetails, listCabinetItems } from '@/entities/cabinet-item'
import { seedDatabase } from '../../../../dev/seedDatabase'
import { createConnectedApp, createTestApp } from '../../../../test/helpers'
import { FIXTURE_GTINS } from '../../../../test/register'
import { addItem, findDuplicateItem, mergeIntoItem } from './addItem'
import { canBeSameBox, createProductDraft, lookUpDraft } from './itemDraft'

const DETAILS = {
  name: 'Magnez B6',
  strength: null,
  form: 'tablet',
  manufacturer: null,
  activeSubstances: ['magnez'],
  expiryDate: '2027-05-31',
  packCount: 2,
  unit: 'tablet',
  unitsPerPack: 3000,
  batch: 'AB12',
  dosageNote: null,
}
const gtin = FIXTURE_GTINS.unregistered

describe('lookUpDraft', () => {
  let register, services
  beforeEach(async () => {
    const connectedApp = await createConnectedApp()
    register = connectedApp.register
    services = connectedApp.app.services
  })

  test('prefills the product, the pack size and the scanned fields', async () => {
    const source = { gtin: FIXTURE_GTINS.paracetamol, expiryDate: '2027-05-15', batch: 'AB12' }
    expect((await lookUpDraft(services, source)).draft).toMatchObject({
      ...source,
      catalogProductId: '100123',
      name: 'Paracetamol X',
      strength: '500 mg',
      unit: 'tablet',
      unitsPerPack: 2000,
    })
  })

  test("recognises a supplement's EAN from the cabinet, without the earlier expiry and batch", async () => {
    expect(await lookUpDraft(services, { gtin })).toEqual({
      kind: 'notFound',
      reason: 'notRegistered',
    })
    const item = await addItem(services, applyItemDetails({ gtin }, DETAILS))
    const requestCount = register.requests.length

    const { draft } = await lookUpDraft(services, { gtin })

    expect(draft).toMatchObject({
      name: 'Magnez B6',
      activeSubstances: ['magnez'],
      medicineKey: item.medicineKey,
      unitsPerPack: 3000,
      expiryDate: undefined,
      batch: undefined,
    })
    expect(register.requests).toHaveLength(requestCount)
  })

  test('asks again for a code of two medicines when one of them is in the cabinet', async () => {
    const source = { gtin: FIXTURE_GTINS.sharedByTwoProducts }
    const { products } = await lookUpDraft(services, source)
    const [firstItem, secondItem] = products.map(product => ({
      ...createProductDraft(source, product),
      ...DETAILS,
    }))
    await addItem(services, firstItem)

    expect((await lookUpDraft(services, source)).products).toHaveLength(2)
    expect(await findDuplicateItem(services, secondItem)).toBeUndefined()
  })

  test('a new pack of a renamed item joins its stock', async () => {
    const { draft } = await lookUpDraft(services, { gtin: FIXTURE_GTINS.paracetamol })
    const renamedItem = await addItem(
      services,
      applyItemDetails(draft, { ...DETAILS, name: 'For headaches' }),
    )

    const lookup = await lookUpDraft(services, { itemId: renamedItem.id })

    expect(lookup.draft).toMatchObject({ name: 'For headaches', medicineKey: draft.medicineKey })
  })
})

describe('duplicates', () => {
  const newItem = { ...DETAILS, gtin }

  async function createFixture(overrides) {
    const { services } = await createTestApp()
    const { items } = await seedDatabase(services, {
      items: [{ gtin, expiryDate: '2027-05-31', ...overrides }],
    })
    return { services, item: items[0] }
  }

  test('merging sums the packs and keeps the earlier day, both batches and the used amount', async () => {
    const storedFields = { expiryDate: '2027-05-15', usedUnitCount: 500, dosageNote: 'With food' }
    const { services, item } = await createFixture({ ...storedFields, batch: 'ZZ99' })

    await mergeIntoItem(services, await findDuplicateItem(services, newItem), newItem)

    expect(await listCabinetItems(services.database)).toMatchObject([
      { ...storedFields, id: item.id, packCount: 3, batch: 'ZZ99, AB12' },
    ])
  })

  test('merging 2 packs into 98 changes nothing', async () => {
    const { services, item } = await createFixture({ packCount: 98 })
    expect(await mergeIntoItem(services, item, newItem)).toBeNull()
    expect(await listCabinetItems(services.database)).toEqual([item])
  })

  test.each([
    ['another expiry month', { expiryDate: '2027-06-01' }],
    ['another pack size', { unitsPerPack: 6000 }],
    ['an opening date', { openedDate: '2027-01-01', daysAfterOpening: 28 }],
  ])('an item with %s is no duplicate', async (_description, overrides) => {
    const { services } = await createFixture(overrides)
    expect(await findDuplicateItem(services, newItem)).toBeUndefined()
  })
})

test('canBeSameBox tells boxes of one product apart only by their DataMatrix', () => {
  const dataMatrix = { gtin, expiryDate: '2027-05-31', payload: 'serial 1' }
  expect(canBeSameBox(dataMatrix, dataMatrix)).toBe(true)
  expect(canBeSameBox(dataMatrix, { gtin, expiryDate: null, payload: gtin })).toBe(true)
  expect(canBeSameBox(dataMatrix, { ...dataMatrix, payload: 'serial 2' })).toBe(false)
  expect(canBeSameBox({}, dataMatrix)).toBe(false)
})
