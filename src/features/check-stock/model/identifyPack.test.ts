import { upsertCabinetItems } from '@/entities/cabinet-item'
import { downloadCatalog } from '@/features/download-catalog'
import { createConnectedApp } from '../../../../test/helpers'
import { buildCabinetItem } from '../../../../test/helpers/buildCabinetItem'
import { FIXTURE_GTINS } from '../../../../test/register'
import { identifyPack } from './identifyPack'

let app, register

beforeEach(async () => {
  ;({ app, register } = await createConnectedApp())
})

describe('identifyPack', () => {
  test.each([
    ['a medicine', FIXTURE_GTINS.paracetamol],
    ['a supplement that is absent from the register', FIXTURE_GTINS.unregistered],
  ])('identifies the owned GTIN of %s without a request', async (_description, gtin) => {
    register.setFault({ kind: 'timeout' })
    const item = buildCabinetItem({ gtin })
    await app.runTransaction(upsertCabinetItems, [item])

    expect(await identifyPack(app.services, gtin)).toMatchObject({ subject: { itemId: item.id } })
    expect(register.requests).toEqual([])
  })

  test('asks the register once, then identifies every pack of the product offline', async () => {
    await identifyPack(app.services, FIXTURE_GTINS.paracetamol)
    app.device.network.setOnline(false)

    expect(await identifyPack(app.services, FIXTURE_GTINS.paracetamolLargePack)).toMatchObject({
      subject: { name: 'Paracetamol X' },
      isUnverified: true,
    })
  })

  test('sends nothing for a code in the offline catalog', async () => {
    await downloadCatalog(app.services)
    const requestCount = register.requests.length

    expect((await identifyPack(app.services, FIXTURE_GTINS.ibuprofen)).kind).toBe('identified')
    expect(register.requests).toHaveLength(requestCount)
  })

  test('leaves an unknown code unidentified when offline without a catalog', async () => {
    app.device.network.setOnline(false)
    expect(await identifyPack(app.services, FIXTURE_GTINS.ibuprofen)).toEqual({
      kind: 'notFound',
      reason: 'offline',
    })
  })

  test('offers both products of a shared GTIN even when one is owned', async () => {
    const gtin = FIXTURE_GTINS.sharedByTwoProducts
    await downloadCatalog(app.services)
    await app.runTransaction(upsertCabinetItems, [buildCabinetItem({ gtin })])

    const { products } = await identifyPack(app.services, gtin)
    expect(products.map(product => product.name).sort()).toEqual(['Nosalen', 'Okulatan'])
  })
})
