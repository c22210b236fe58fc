import { deleteCabinetItems } from '@/entities/cabinet-item'
import { getTakenTime, listDoseRecords, listLastTakenRecords } from '@/entities/dose-record'
import { deleteReminders } from '@/entities/dose-reminder'
import { createDoseFixture } from '../../../../test/helpers/doseFixture'
import { parseZonedTime } from '../../../../test/helpers/scheduling'
import { FutureDoseTimeError, recordDose } from './recordDose'

const UNSCHEDULED_DOSE = {
  id: 'unscheduled',
  itemId: 'item',
  personName: 'Mum',
  doseText: '2 tablets',
  quantity: 200,
  unit: 'tablet',
}

const listStatuses = entries => entries.map(({ status }) => status)

describe('recordDose', () => {
  test('records a due dose at the current time with a snapshot', async () => {
    const { takeDoses, listRecords } = await createDoseFixture({
      reminders: [{ personName: 'Mum' }],
    })
    await takeDoses()
    expect(await listRecords()).toMatchObject([
      {
        date: '2027-01-11',
        time: '08:00',
        status: 'taken',
        takenAt: '2027-01-11T07:04:00.000Z',
        medicineName: 'Apap 500 mg',
        personName: 'Mum',
        doseText: '1 tablet',
      },
    ])
  })

  test('defaults an earlier dose to its scheduled time', async () => {
    const { takeDoses } = await createDoseFixture()
    expect(await takeDoses('2027-01-09')).toMatchObject([{ takenAt: '2027-01-09T07:00:00.000Z' }])
  })

  test('turns an unconfirmed dose into one taken at a stated time', async () => {
    const { services, listDoses, listEntries } = await createDoseFixture({
      now: '2027-01-11T10:00',
    })
    expect(listStatuses(await listEntries())).toEqual(['unconfirmed'])
    const takenTime = parseZonedTime('2027-01-11 09:30')
    await recordDose(services, { occurrences: listDoses(), status: 'taken', takenTime })
    expect(await listEntries()).toMatchObject([
      { status: 'taken', record: { takenAt: '2027-01-11T08:30:00.000Z' } },
    ])
  })

  test('rejects a time in the future and writes nothing', async () => {
    const { services, listDoses, listRecords } = await createDoseFixture()
    const takenTime = parseZonedTime('2027-01-11 08:05')
    await expect(
      recordDose(services, { occurrences: listDoses(), status: 'taken', takenTime }),
    ).rejects.toThrow(FutureDoseTimeError)
    expect(await listRecords()).toEqual([])
  })

  test('records and deducts once for concurrent and repeated requests', async () => {
    const { services, listDoses, takeDoses, listRecords, getAmount } = await createDoseFixture()
    const occurrences = [...listDoses(), ...listDoses()]
    await Promise.all([recordDose(services, { occurrences, status: 'taken' }), takeDoses()])
    expect(await takeDoses()).toEqual([])
    expect(await listRecords()).toHaveLength(1)
    expect(await getAmount()).toBe(2900)
  })

  test('replaces an answer only in a correction', async () => {
    const { services, listDoses, takeDoses, listRecords, getAmount } = await createDoseFixture()
    const records = await takeDoses()
    const request = { occurrences: listDoses(), status: 'skipped' }
    await recordDose(services, request)
    expect(await listRecords()).toEqual(records)

    await recordDose(services, { ...request, isCorrection: true })
    expect(await listRecords()).toMatchObject([
      { id: records[0].id, status: 'skipped', takenAt: null },
    ])
    expect(await getAmount()).toBe(3000)
  })

  test('ignores an occurrence that a pause has removed', async () => {
    const { reviseFirstReminder, takeDoses, getAmount } = await createDoseFixture({
      now: '2027-01-11T07:00',
    })
    await reviseFirstReminder({ state: 'paused' })
    expect(await takeDoses()).toEqual([])
    expect(await getAmount()).toBe(3000)
  })

  test('records five medicines together and clears each separately', async () => {
    const ids = ['item', 'b', 'c', 'd', 'e']
    const { services, takeDoses, listRecords, getAmount } = await createDoseFixture({
      now: '2027-01-11T07:50',
      items: ids.map(id => ({ id, name: id })),
      reminders: ids.map(itemId => ({ itemId })),
    })
    const records = await takeDoses()
    expect(records).toHaveLength(5)
    for (const [index, { id, itemId }] of records.entries()) {
      expect(await getAmount(itemId)).toBe(2900)
      await recordDose(services, { recordIds: [id], status: 'cleared' })
      expect(await listRecords()).toHaveLength(4 - index)
      expect(await getAmount(itemId)).toBe(3000)
    }
  })

  test('writes neither the record nor the stock when one write fails', async () => {
    const { app, takeDoses, listRecords, getAmount } = await createDoseFixture()
    app.process.injectFault({ effect: 'fail', pattern: /INSERT INTO cabinetItems/ })
    await expect(takeDoses()).rejects.toThrow()
    expect(await listRecords()).toEqual([])
    expect(await getAmount()).toBe(3000)
  })

  test('records an unscheduled dose once and leaves the scheduled one due', async () => {
    const { services, listEntries, getAmount } = await createDoseFixture()
    const request = { unscheduledDose: UNSCHEDULED_DOSE, status: 'taken' }
    await Promise.all([recordDose(services, request), recordDose(services, request)])
    expect(await listEntries()).toMatchObject([
      { time: '08:00', status: 'due' },
      { time: '08:04', status: 'taken', reminderId: null, personName: 'Mum' },
    ])
    expect(await getAmount()).toBe(2800)
  })

  test('moves an unscheduled dose, but not a scheduled one, to the day of its new time', async () => {
    const { services, takeDoses, listRecords } = await createDoseFixture()
    const [{ id }] = await takeDoses()
    await recordDose(services, { unscheduledDose: UNSCHEDULED_DOSE, status: 'taken' })
    await recordDose(services, {
      recordIds: [id, UNSCHEDULED_DOSE.id],
      status: 'taken',
      takenTime: parseZonedTime('2027-01-10 23:00'),
      isCorrection: true,
    })
    expect(await listRecords()).toMatchObject([
      { id: UNSCHEDULED_DOSE.id, date: '2027-01-10', time: '23:00' },
      { id, date: '2027-01-11', time: '08:00', takenAt: '2027-01-10T22:00:00.000Z' },
    ])
  })
})

describe('dose history', () => {
  test('keeps the earlier dose after the quantity is changed', async () => {
    const { takeDoses, reviseFirstReminder, listEntries } = await createDoseFixture({
      now: '2027-01-11T07:00',
    })
    await takeDoses('2027-01-01', '2027-01-09')
    await reviseFirstReminder({
      doseText: '2 tablets',
      doseTimes: [{ time: '08:00', quantity: 200 }],
    })
    await takeDoses('2027-01-10', '2027-01-11')
    const entries = await listEntries('2027-01-01', '2027-01-11')
    expect(entries.map(({ record }) => record.doseText)).toEqual([
      ...Array(10).fill('1 tablet'),
      '2 tablets',
    ])
  })

  test('survives deleting the item and the reminder, and can still be corrected', async () => {
    const { services, reminders, takeDoses, listEntries } = await createDoseFixture()
    const [{ id }] = await takeDoses()
    await services.database.runTransaction(async transaction => {
      await deleteReminders(transaction, [reminders[0].id])
      await deleteCabinetItems(transaction, ['item'])
    })
    await recordDose(services, { recordIds: [id], status: 'skipped', isCorrection: true })
    expect(await listEntries()).toMatchObject([
      { medicineName: 'Apap 500 mg', status: 'skipped', occurrence: null },
    ])
  })

  test('keeps the wall-clock time taken after a zone change', async () => {
    const { app, takeDoses, listRecords } = await createDoseFixture()
    await takeDoses()
    await app.device.setTimeZone('America/New_York')
    expect(getTakenTime((await listRecords())[0]).time).toBe('08:04')
  })

  test('follows an item whose medicine key changes', async () => {
    const { services, takeDoses, updateItem } = await createDoseFixture()
    await takeDoses('2027-01-10', '2027-01-11')
    await updateItem(() => ({ medicineKey: 'corrected' }))
    expect(await listDoseRecords(services.database, { medicineKey: 'corrected' })).toHaveLength(2)
    expect(await listLastTakenRecords(services.database, ['corrected'], 1)).toMatchObject([
      { date: '2027-01-11' },
    ])
  })
})
