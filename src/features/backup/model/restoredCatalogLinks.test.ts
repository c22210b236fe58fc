import { cabinetStore, getProductFields } from '@/entities/cabinet-item'
import { loadProduct, lookUpGtin } from '@/entities/catalog-product'
import { identifyPack } from '@/features/check-stock/model/identifyPack'
import { getStockVerdict } from '@/features/check-stock/model/stockVerdict'
import { openDocument } from '@/features/open-leaflet/model/openDocument'
import { refreshCatalog } from '@/features/refresh-catalog/model/refreshCatalog'
import { seedDatabase } from '../../../../dev/seedDatabase'
import { createConnectedApp } from '../../../../test/helpers'
import { FIXTURE_GTINS } from '../../../../test/register'
import { exportBackup } from './exportBackup'
import { parseBackup } from './parseBackup'
import { restoreBackup } from './restoreBackup'

const REFERENCE = { productId: '100123', gtin: FIXTURE_GTINS.paracetamol }

describe('a linked item that was restored without a catalog cache', () => {
  let app

  beforeEach(async () => {
    const { gtin } = REFERENCE
    const { services, device } = (await createConnectedApp()).app
    const { product } = await lookUpGtin(services, gtin)
    await seedDatabase(services, {
      items: [{ ...getProductFields(product, gtin), gtin, name: 'Na gorączkę' }],
    })
    await exportBackup(services, async () => false)
    app = (await createConnectedApp()).app
    await restoreBackup(app.services, parseBackup(device.backupFiles.sharedFiles[0].content))
  })

  test.each([
    ['paracetamol', 'in-stock'],
    ['paracetamolLargePack', 'in-stock'],
    ['paracetamolOtherBrand', 'same-substances'],
    ['combination', 'shared-substance'],
  ])('matches the pack %s as %s', async (packName, expectedKind) => {
    const { subject } = await identifyPack(app.services, FIXTURE_GTINS[packName])

    expect(getStockVerdict(app.getState(cabinetStore), subject, '2027-01-11').kind).toBe(
      expectedKind,
    )
  })

  test('has its leaflet', async () => {
    const result = await openDocument(app.services, { ...REFERENCE, kind: 'leaflet' })

    expect(result.status).toBe('ready')
  })

  test('has its description', async () => {
    expect(await loadProduct(app.services, REFERENCE)).toMatchObject({ name: 'Paracetamol X' })
  })

  test('is refreshed and keeps its name', async () => {
    expect(await refreshCatalog(app.services)).toMatchObject([
      {
        outcome: 'unchanged',
        item: { name: 'Na gorączkę', catalogProductId: REFERENCE.productId, gtin: REFERENCE.gtin },
      },
    ])
  })
})
