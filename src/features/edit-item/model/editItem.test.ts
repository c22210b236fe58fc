import { getEffectiveExpiryDate, listCabinetItems, listUsableItems } from '@/entities/cabinet-item'
import { getMedicineKey } from '@/entities/catalog-product'
import { createDoseFixture } from '../../../../test/helpers/doseFixture'
import { changePackCount, editItem, recountItem, setOpening } from './editItem'

async function createFixture(overrides = {}) {
  const fixture = await createDoseFixture({ items: [overrides] })
  const item = await fixture.getItem()
  return {
    ...fixture,
    item,
    saveForm: changes => editItem(fixture.services, item, { ...item, ...changes }),
  }
}

describe('editItem', () => {
  test('keeps a dose that was deducted while the form was open', async () => {
    const { takeDoses, saveForm, getItem } = await createFixture({
      packCount: 2,
      usedUnitCount: 2900,
    })
    await takeDoses()

    await saveForm({ dosageNote: 'With food', packCount: 3 })

    expect(await getItem()).toMatchObject({
      dosageNote: 'With food',
      packCount: 2,
      usedUnitCount: 0,
    })
  })

  test('renaming a linked item keeps its medicine key', async () => {
    const { item, saveForm, getItem } = await createFixture({ catalogProductId: '100123' })
    await saveForm({ name: 'For headaches' })
    expect(await getItem()).toMatchObject({ name: 'For headaches', medicineKey: item.medicineKey })
  })

  test('editing the batch of a manual item keeps its medicine key', async () => {
    const { saveForm, getItem } = await createFixture({ medicineKey: 'pooled' })
    await saveForm({ batch: 'AB12' })
    expect(await getItem()).toMatchObject({ batch: 'AB12', medicineKey: 'pooled' })
  })

  test('correcting the strength of a manual item changes its medicine key', async () => {
    const { item, saveForm, getItem } = await createFixture()
    await saveForm({ strength: '1000 mg' })
    expect((await getItem()).medicineKey).toBe(getMedicineKey({ ...item, strength: '1000 mg' }))
  })

  test.each([
    [{ unitsPerPack: 6000 }, 4000],
    [{ unitsPerPack: 2000 }, 2000],
    [{ unit: 'ml' }, 3000],
    [{ unit: null, unitsPerPack: null }, null],
  ])(
    'with 20 of 30 tablets used, the change %j leaves %s hundredths',
    async (changes, expectedAmount) => {
      const { saveForm, getAmount } = await createFixture({ usedUnitCount: 2000 })
      await saveForm(changes)
      expect(await getAmount()).toBe(expectedAmount)
    },
  )

  test('packs that are added to an opened item keep the date on the pack', async () => {
    const { services, saveForm } = await createFixture({
      openedDate: '2027-01-01',
      daysAfterOpening: 28,
    })
    await saveForm({ packCount: 3 })
    expect(await listCabinetItems(services.database)).toMatchObject([
      { packCount: 1, openedDate: '2027-01-01' },
      { packCount: 2, openedDate: null },
    ])
  })

  test('deletes a photo that was removed', async () => {
    const { app, saveForm } = await createFixture({ photoPath: 'photos/box.jpg' })
    await app.device.files.writeFile('photos/box.jpg', Uint8Array.of(1))
    await saveForm({ photoPath: null })
    expect(await app.device.files.listPaths()).toEqual([])
  })
})

test('doses from before a recount do not change the recounted amount', async () => {
  const { services, item, takeDoses, getAmount } = await createFixture({ packCount: 3 })
  await recountItem(services, item.id, 1000)
  await takeDoses('2027-01-08', '2027-01-10')
  expect(await getAmount()).toBe(1000)
})

test('concurrent pack count changes and a dose all apply', async () => {
  const { services, item, takeDoses, getAmount } = await createFixture()
  await Promise.all([
    changePackCount(services, item.id, 1),
    takeDoses(),
    changePackCount(services, item.id, 1),
  ])
  expect(await getAmount()).toBe(8900)
})

test('opening one of several packs splits it off, and doses come from it first', async () => {
  const { services, item, takeDoses } = await createFixture({ packCount: 3, usedUnitCount: 500 })

  await setOpening(services, item.id, { openedDate: '2027-01-01', daysAfterOpening: 28 })
  await takeDoses()

  const items = listUsableItems(await listCabinetItems(services.database), '2027-01-11')
  expect(items).toMatchObject([
    { id: item.id, packCount: 1, usedUnitCount: 600 },
    { medicineKey: item.medicineKey, packCount: 2, usedUnitCount: 0 },
  ])
  expect(items.map(getEffectiveExpiryDate)).toEqual(['2027-01-29', item.expiryDate])
})
