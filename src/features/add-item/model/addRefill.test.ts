import { deleteCabinetItems, listCabinetItems } from '@/entities/cabinet-item'
import { listLastTakenRecords } from '@/entities/dose-record'
import { moveReminders } from '@/entities/dose-reminder'
import { insertPurchaseEntries, listPurchaseEntries } from '@/entities/purchase-entry'
import { buildCabinetItem } from '../../../../test/helpers/buildCabinetItem'
import { createDoseFixture } from '../../../../test/helpers/doseFixture'
import { addItem } from './addItem'

const MANUAL_FIELDS = { name: 'Euthyrox', strength: null, form: 'tablet' }
const CATALOG_FIELDS = { name: 'Euthyrox N 50', strength: '50 mcg', form: 'Tabletki' }
const { medicineKey } = buildCabinetItem(CATALOG_FIELDS)

describe.each([
  ['a scanned refill of a manual item', MANUAL_FIELDS, CATALOG_FIELDS],
  ['a manual refill of a scanned item', CATALOG_FIELDS, MANUAL_FIELDS],
])('%s', (_description, storedFields, refillFields) => {
  const stockKey = buildCabinetItem(storedFields).medicineKey
  const addRefill = services => addItem(services, buildCabinetItem(refillFields), stockKey)

  test('supplies the next dose and clears the buy line', async () => {
    const { app, services, takeDoses, getAmount } = await createDoseFixture({
      items: [{ ...storedFields, packCount: 0 }],
    })
    await app.runTransaction(insertPurchaseEntries, [
      { ...buildCabinetItem(storedFields), dismissedShortageId: null },
    ])

    const refill = await addRefill(services)
    await takeDoses()

    expect(await getAmount(refill.id)).toBe(2900)
    expect(await listPurchaseEntries(services.database)).toEqual([])
    expect(await listCabinetItems(services.database)).toMatchObject([
      { name: storedFields.name, medicineKey },
      { name: refillFields.name, medicineKey },
    ])
  })

  test('keeps the last dose from a pack that was removed', async () => {
    const { app, services, reminders, takeDoses } = await createDoseFixture({
      items: [storedFields, { ...storedFields, id: 'otherItem' }],
    })
    await takeDoses()
    await app.runTransaction(moveReminders, [reminders[0].id], 'otherItem')
    await app.runTransaction(deleteCabinetItems, ['item'])

    await addRefill(services)

    expect(await listLastTakenRecords(services.database, [medicineKey], 1)).toHaveLength(1)
  })
})
