import { sumBy } from 'es-toolkit'
import fc from 'fast-check'
import { deleteCabinetItems } from '@/entities/cabinet-item'
import { HOUR_MS, MINUTE_MS } from '@/shared/lib/date'
import { parseQuantity } from '@/shared/lib/quantity'
import { toZonedTime } from '@/shared/lib/zonedTime'
import { createDoseFixture } from '../../../../test/helpers/doseFixture'
import { parseZonedTime } from '../../../../test/helpers/scheduling'
import { recordDose } from './recordDose'

function clearDoses({ services, listDoses }) {
  return recordDose(services, { occurrences: listDoses(), status: 'cleared' })
}

function retimeDoses({ services, listDoses }, time) {
  const takenTime = parseZonedTime(`2027-01-11 ${time}`)
  return recordDose(services, {
    occurrences: listDoses(),
    status: 'taken',
    takenTime,
    isCorrection: true,
  })
}

describe('stock deduction', () => {
  test.each(['.5', '0,5', '1/2', '½'])('deducts half a tablet for the quantity %s', async text => {
    const { takeDoses, getAmount } = await createDoseFixture({
      items: [{ unitsPerPack: 1000 }],
      reminders: [{ quantity: parseQuantity(text) }],
    })
    await takeDoses()
    expect(await getAmount()).toBe(950)
  })

  test('crosses into the next pack and undoes that exactly', async () => {
    const fixture = await createDoseFixture({
      items: [{ packCount: 2, usedUnitCount: 2900 }],
      reminders: [{ quantity: 200 }],
    })
    await fixture.takeDoses()
    expect(await fixture.getItem()).toMatchObject({ packCount: 1, usedUnitCount: 100 })
    await clearDoses(fixture)
    await clearDoses(fixture)
    expect(await fixture.getItem()).toMatchObject({ packCount: 2, usedUnitCount: 2900 })
  })

  test('uses the quantity when the dose text has no number', async () => {
    const { takeDoses, getAmount } = await createDoseFixture({
      reminders: [{ doseText: 'po jedzeniu' }],
    })
    await takeDoses()
    expect(await getAmount()).toBe(2900)
  })

  test('records the dose without a deduction when every pack is empty or expired', async () => {
    const { takeDoses, getAmount } = await createDoseFixture({
      items: [{ packCount: 0 }, { id: 'expired', expiryDate: '2026-12-31' }],
    })
    expect(await takeDoses()).toMatchObject([{ status: 'taken', deductions: [] }])
    expect([await getAmount(), await getAmount('expired')]).toEqual([0, 3000])
  })

  test('stops at zero and returns only what it deducted', async () => {
    const fixture = await createDoseFixture({ items: [{ usedUnitCount: 2950 }] })
    await fixture.takeDoses()
    expect(await fixture.getAmount()).toBe(0)
    await clearDoses(fixture)
    expect(await fixture.getAmount()).toBe(50)
  })

  test('leaves millilitres unchanged for a dose in drops', async () => {
    const { takeDoses, getAmount } = await createDoseFixture({
      items: [{ unit: 'ml', unitsPerPack: 250 }],
      reminders: [{ doseText: '1 drop', unit: 'drop' }],
    })
    await takeDoses()
    expect(await getAmount()).toBe(250)
  })

  test('deducts the doses of two people from the item that expires first', async () => {
    const { takeDoses, getAmount } = await createDoseFixture({
      items: [{}, { id: 'first', expiryDate: '2027-06-30' }],
      reminders: [{ personName: 'Mum' }, { personName: 'Child', quantity: 50 }],
    })
    await takeDoses()
    expect([await getAmount('first'), await getAmount()]).toEqual([2850, 3000])
  })

  test('keeps a recount when earlier doses are marked as taken', async () => {
    const { recountItem, takeDoses, getAmount } = await createDoseFixture({
      now: '2027-01-11T12:00',
    })
    await recountItem(1000)
    expect(await takeDoses('2027-01-09', '2027-01-11')).toHaveLength(3)
    expect(await getAmount()).toBe(1000)
  })

  test('keeps a recount when a dose from before it is cleared', async () => {
    const fixture = await createDoseFixture()
    await fixture.takeDoses()
    await fixture.recountItem(1000)
    await clearDoses(fixture)
    expect(await fixture.getAmount()).toBe(1000)
  })

  test('follows a dose that is retimed across a recount in either direction', async () => {
    const fixture = await createDoseFixture()
    await fixture.takeDoses()
    await fixture.app.advanceTo('2027-01-11T09:00')
    await fixture.recountItem(1000)
    await fixture.app.advanceTo('2027-01-11T10:00')
    await retimeDoses(fixture, '09:30')
    expect(await fixture.getAmount()).toBe(900)
    await retimeDoses(fixture, '08:30')
    expect(await fixture.getAmount()).toBe(1000)
  })

  test('does not deduct a retimed dose again after its pack was removed', async () => {
    const fixture = await createDoseFixture({
      items: [{}, { id: 'first', expiryDate: '2027-06-30', usedUnitCount: 2900 }],
    })
    await fixture.takeDoses()
    await fixture.services.database.runTransaction(transaction =>
      deleteCabinetItems(transaction, ['first']),
    )
    await retimeDoses(fixture, '07:45')
    expect(await fixture.getAmount()).toBe(3000)
  })
})

describe('stock and records', () => {
  const ITEM_IDS = ['item', 'second']
  const actionArbitrary = fc.record({
    kind: fc.constantFrom('taken', 'taken', 'skipped', 'cleared', 'unscheduled', 'recount'),
    indexes: fc.array(fc.nat(), { minLength: 1, maxLength: 3 }),
    isCorrection: fc.boolean(),
    hoursAgo: fc.option(fc.integer({ min: 0, max: 72 }), { freq: 2 }),
    quantity: fc.integer({ min: 1, max: 20 }).map(quarterCount => quarterCount * 25),
    elapsedMinutes: fc.integer({ min: 1, max: 300 }),
  })

  function buildRequest(
    { services, listDoses },
    { kind, indexes, isCorrection, hoursAgo, quantity },
  ) {
    const takenTime =
      hoursAgo === null
        ? undefined
        : toZonedTime(services.clock.getTimestamp() - hoursAgo * HOUR_MS, 'Europe/Warsaw')
    if (kind === 'unscheduled') {
      const dose = { itemId: 'item', personName: null, doseText: 'extra', quantity, unit: 'tablet' }
      return { unscheduledDose: { ...dose, id: `dose-${indexes[0]}` }, status: 'taken', takenTime }
    }
    const doses = listDoses('2027-01-10', '2027-01-12')
    const occurrences = indexes.map(index => doses[index % doses.length])
    return { occurrences, status: kind, takenTime, isCorrection }
  }

  async function expectConsistentStock(fixture, countedAmounts) {
    const records = await fixture.listRecords()
    for (const { status, quantity, deductions } of records) {
      const maxQuantity = status === 'taken' ? quantity : 0
      expect(sumBy(deductions, deduction => deduction.quantity)).toBeLessThanOrEqual(maxQuantity)
    }
    for (const id of ITEM_IDS) {
      const { countVersion, countedAt } = await fixture.getItem(id)
      const deductions = records
        .filter(({ takenAt }) => takenAt >= countedAt)
        .flatMap(record => record.deductions)
        .filter(deduction => deduction.itemId === id && deduction.countVersion === countVersion)
      const amount = await fixture.getAmount(id)
      expect(amount).toBe(countedAmounts[id] - sumBy(deductions, ({ quantity }) => quantity))
      expect(amount).toBeGreaterThanOrEqual(0)
    }
  }

  async function runActions(actions, packCount) {
    const fixture = await createDoseFixture({
      items: [
        { unitsPerPack: 500, packCount },
        { id: 'second', unitsPerPack: 500, expiryDate: '2027-01-12' },
      ],
      reminders: [
        { times: ['08:00', '20:00'], endDate: '2027-01-12' },
        { quantity: 150, personName: 'Mum', endDate: '2027-01-12' },
      ],
    })
    const countedAmounts = { item: 500 * packCount, second: 500 }
    for (const action of actions) {
      await fixture.app.advanceBy(action.elapsedMinutes * MINUTE_MS)
      if (action.kind === 'recount') {
        const id = ITEM_IDS[action.indexes[0] % ITEM_IDS.length]
        countedAmounts[id] = action.quantity
        await fixture.recountItem(action.quantity, id)
      } else {
        await recordDose(fixture.services, buildRequest(fixture, action))
      }
      await expectConsistentStock(fixture, countedAmounts)
    }
    return fixture
  }

  const assertProperty = (arbitrary, predicate) =>
    fc.assert(fc.asyncProperty(fc.array(arbitrary, { minLength: 10, maxLength: 25 }), predicate), {
      seed: 20270111,
      numRuns: 15,
    })

  test('each item holds its last count minus the deductions of later doses', async () => {
    expect.hasAssertions()
    await assertProperty(actionArbitrary, async actions => {
      await runActions(actions, 1)
    })
  }, 60_000)

  test('ample stock falls by exactly the quantity of the taken doses', async () => {
    await assertProperty(
      actionArbitrary.filter(({ kind }) => kind !== 'recount'),
      async actions => {
        const { listRecords, getAmount } = await runActions(actions, 99)
        const takenRecords = (await listRecords()).filter(({ status }) => status === 'taken')
        expect((await getAmount('item')) + (await getAmount('second'))).toBe(
          50_000 - sumBy(takenRecords, ({ quantity }) => quantity),
        )
      },
    )
  }, 60_000)
})
