import { listCabinetItems } from '@/entities/cabinet-item'
import { reminderStore } from '@/entities/dose-reminder'
import { seedDatabase } from '../../../../dev/seedDatabase'
import { createDoseFixture } from '../../../../test/helpers/doseFixture'
import { removeItems } from './removeItems'

test('removing an empty box after a refill leaves reminder, history and events unchanged', async () => {
  const { app, services, reminders, takeDoses, listRecords } = await createDoseFixture({
    items: [{ usedUnitCount: 2900 }, { id: 'expired', expiryDate: '2026-12-31' }],
    reminders: [{ useCalendar: true }],
  })
  await takeDoses()
  const [record] = await listRecords()
  await seedDatabase(services, { items: [{ id: 'refill' }] })
  await app.waitUntilIdle()
  const calendarWrites = [...app.device.calendar.writes]

  await removeItems(services, ['item'], 'keep')

  expect(await listCabinetItems(services.database)).toMatchObject([
    { id: 'expired' },
    { id: 'refill' },
  ])
  expect(app.getState(reminderStore)).toEqual([{ ...reminders[0], itemId: 'refill' }])
  expect(await listRecords()).toEqual([record])
  await app.waitUntilIdle()
  expect(app.device.calendar.listSeries()).toHaveLength(1)
  expect(app.device.calendar.writes).toEqual(calendarWrites)
})

test('without another item of the medicine, one item stays at 0 packs with all reminders', async () => {
  const { app, services } = await createDoseFixture({
    items: [
      { usedUnitCount: 100 },
      { id: 'second' },
      { id: 'stronger', strength: '1000 mg' },
      { id: 'unrelated', name: 'Dolvira' },
    ],
    reminders: [{}, { itemId: 'second' }],
  })

  await removeItems(services, ['item', 'second', 'unrelated'], 'keep')

  expect(await listCabinetItems(services.database)).toMatchObject([
    { id: 'item', packCount: 0, usedUnitCount: 0 },
    { id: 'stronger', packCount: 1 },
  ])
  expect(app.getState(reminderStore)).toMatchObject([{ itemId: 'item' }, { itemId: 'item' }])
})

test('deleting an item with its reminders keeps the dose records', async () => {
  const { app, services, takeDoses, listRecords } = await createDoseFixture()
  await takeDoses()

  await removeItems(services, ['item'], 'delete')

  expect(await listCabinetItems(services.database)).toEqual([])
  expect(app.getState(reminderStore)).toEqual([])
  expect(await listRecords()).toHaveLength(1)
})

test('a failed removal keeps the reminders', async () => {
  const { app, services, reminders } = await createDoseFixture()
  app.process.injectFault({ effect: 'fail', pattern: /DELETE FROM cabinetItems/ })

  await expect(removeItems(services, ['item'], 'delete')).rejects.toThrow()

  await app.restart()
  expect(app.getState(reminderStore)).toEqual(reminders)
})

test('a shared photo is deleted with the last item that shows it', async () => {
  const photoPath = 'photos/box.jpg'
  const { app, services } = await createDoseFixture({
    items: [{ photoPath }, { id: 'second', photoPath }],
    reminders: [],
  })
  await app.device.files.writeFile(photoPath, Uint8Array.of(1))

  await removeItems(services, ['item'], 'keep')
  expect(await app.device.files.listPaths()).toEqual([photoPath])
  await removeItems(services, ['second'], 'keep')
  expect(await app.device.files.listPaths()).toEqual([])
})
