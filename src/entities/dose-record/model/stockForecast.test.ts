import { cabinetStore } from '@/entities/cabinet-item'
import { reminderStore } from '@/entities/dose-reminder'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import { createDoseFixture } from '../../../../test/helpers/doseFixture'
import { countUnconfirmedDoses } from '../api/unconfirmedDoseQueries'
import { forecastStock } from './stockForecast'

const TWICE_A_DAY = { times: ['08:00', '20:00'], startDate: '2027-01-11' }

async function createForecastFixture(options) {
  const fixture = await createDoseFixture({
    now: '2027-01-11T07:00',
    items: [{ unitsPerPack: 1400 }],
    reminders: [TWICE_A_DAY],
    ...options,
  })
  const { app, services } = fixture
  const { medicineKey } = await fixture.getItem()
  const getSources = () => ({
    cabinet: app.getState(cabinetStore),
    reminders: app.getState(reminderStore),
    now: getCurrentTime(services.clock),
  })
  return {
    ...fixture,
    getForecast: async horizonDays =>
      forecastStock({ ...getSources(), records: await fixture.listRecords() }, { horizonDays }).get(
        medicineKey,
      ),
    countUnconfirmed: () => countUnconfirmedDoses(services.database, getSources(), medicineKey),
  }
}

async function computeForecast(options) {
  return (await createForecastFixture(options)).getForecast()
}

describe('forecastStock', () => {
  test('14 tablets at two a day from 11 January last through 17 January', async () => {
    expect(await computeForecast()).toEqual({
      kind: 'runsOut',
      lastsThroughDate: '2027-01-17',
      shortageDate: '2027-01-18',
      hasExpiringStock: false,
    })
  })

  test('counts a due dose, and does not count a dose that was taken early twice', async () => {
    const { app, takeDoses, getForecast } = await createForecastFixture({
      items: [{ unitsPerPack: 700 }],
      reminders: [{}],
    })
    await app.advanceTo('2027-01-11T08:30')
    expect(await getForecast()).toMatchObject({ lastsThroughDate: '2027-01-17' })
    await takeDoses('2027-01-11', '2027-01-12')
    expect(await getForecast()).toMatchObject({ lastsThroughDate: '2027-01-17' })
  })

  test('combines all reminders and all usable items of the medicine', async () => {
    const forecast = await computeForecast({
      items: [
        { unitsPerPack: 1000 },
        { id: 'second', unitsPerPack: 1000 },
        { id: 'expired', expiryDate: '2026-12-31' },
        { id: 'other', name: 'Ibum' },
      ],
      reminders: [TWICE_A_DAY, { itemId: 'second', quantity: 50 }, { itemId: 'other' }],
    })
    expect(forecast).toMatchObject({ lastsThroughDate: '2027-01-18' })
  })

  test('leaves out stock that expires before it would be used', async () => {
    const forecast = await computeForecast({
      items: [
        { openedDate: '2027-01-03', daysAfterOpening: 10 },
        { id: 'second', unitsPerPack: 400 },
      ],
    })
    expect(forecast).toMatchObject({ lastsThroughDate: '2027-01-15', hasExpiringStock: true })
  })

  test('ends on the last covered dose day of a weekly schedule', async () => {
    const forecast = await computeForecast({
      items: [{ unitsPerPack: 200 }],
      reminders: [{ scheduleKind: 'weekdays', weekdays: [1] }],
    })
    expect(forecast).toMatchObject({ lastsThroughDate: '2027-01-18', shortageDate: '2027-01-25' })
  })

  test.each([
    [14, 'coversCourse'],
    [15, 'runsOut'],
  ])('14 tablets for a course of %i doses give %s', async (doseCount, kind) => {
    expect(await computeForecast({ reminders: [{ ...TWICE_A_DAY, doseCount }] })).toMatchObject({
      kind,
    })
  })

  test.each([
    [
      'drops from a bottle in ml',
      { items: [{ unit: 'ml', unitsPerPack: 250 }], reminders: [{ unit: 'drop' }] },
    ],
    ['a dose without a quantity', { reminders: [{ quantity: null }] }],
    ['a pack without an amount', { items: [{}, { id: 'second', unitsPerPack: null }] }],
  ])('does not track %s', async (_name, options) => {
    expect(await computeForecast(options)).toEqual({ kind: 'untracked' })
  })

  test('reports a shortage at the next dose without a usable item, tracked or not', async () => {
    expect(
      await computeForecast({
        items: [{ packCount: 0, unitsPerPack: null }],
        reminders: [{ quantity: null }],
      }),
    ).toMatchObject({ kind: 'runsOut', lastsThroughDate: null, shortageDate: '2027-01-11' })
  })

  test('examines no dose after the horizon', async () => {
    const { getForecast } = await createForecastFixture()
    expect(await getForecast(6)).toEqual({ kind: 'coversHorizon' })
    expect(await getForecast(7)).toMatchObject({ kind: 'runsOut' })
  })

  test('has no forecast for a paused reminder', async () => {
    const { reviseFirstReminder, getForecast } = await createForecastFixture()
    await reviseFirstReminder({ state: 'paused' })
    expect(await getForecast()).toBeUndefined()
  })
})

test('countUnconfirmedDoses counts only the unanswered doses since the last recount', async () => {
  const { app, takeDoses, recountItem, countUnconfirmed } = await createForecastFixture()
  await app.advanceTo('2027-01-13T12:00')
  await takeDoses('2027-01-12')
  expect(await countUnconfirmed()).toBe(3)
  await recountItem(900)
  expect(await countUnconfirmed()).toBe(0)
})
