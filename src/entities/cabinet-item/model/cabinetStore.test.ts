import { createTestApp } from '../../../../test/helpers'
import { buildCabinetItem } from '../../../../test/helpers/buildCabinetItem'
import { deleteCabinetItems, upsertCabinetItems } from '../api/cabinetItemRepository'
import { cabinetStore } from './cabinetStore'

test('incremental updates keep unchanged items and give the same state as a restart', async () => {
  const app = await createTestApp()
  const items = [
    buildCabinetItem({ id: 'unchanged', name: '["Żel"]', dosageNote: 'a "b"\n\\ \'c\'' }),
    buildCabinetItem({ id: 'edited', gtin: '5901234123457', activeSubstances: ['Coffeinum'] }),
    buildCabinetItem({ id: 'deleted', gtin: '5901234123457' }),
  ]
  await app.runTransaction(upsertCabinetItems, items)
  const unchangedItem = app.getState(cabinetStore).itemsById.get('unchanged')
  const editedItem = { ...items[1], name: 'Dolvira', expiryDate: '2031-01-31' }

  await app.runTransaction(upsertCabinetItems, [editedItem])
  await app.runTransaction(deleteCabinetItems, ['deleted'])

  const cabinet = app.getState(cabinetStore)
  expect(cabinet.items).toEqual([items[0], editedItem])
  expect(cabinet.items[0]).toBe(unchangedItem)
  expect(cabinet.itemsByGtin).toEqual(new Map([['5901234123457', [editedItem]]]))
  await app.restart()
  expect(app.getState(cabinetStore)).toEqual(cabinet)
})
