import { cabinetStore, upsertCabinetItems } from '@/entities/cabinet-item'
import { forecastStock } from '@/entities/dose-record'
import { listReminders, upsertReminders } from '@/entities/dose-reminder'
import {
  clearFulfilledEntries,
  listBuyLines,
  purchaseEntryStore,
  SHORTAGE_HORIZON_DAYS,
} from '@/entities/purchase-entry'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import { createTestApp } from '../../../../test/helpers'
import { buildCabinetItem } from '../../../../test/helpers/buildCabinetItem'
import { buildReminder } from '../../../../test/helpers/buildReminder'
import { addBuyLine, dismissBuyLine, restoreBuyLine } from './buyListActions'
import { formatBuyList } from './buyListText'

let app

beforeEach(async () => {
  app = await createTestApp({ now: '2027-01-11T07:00' })
})

async function listLines() {
  const now = getCurrentTime(app.services.clock)
  const cabinet = app.getState(cabinetStore)
  const reminders = await listReminders(app.services.database)
  const forecasts = forecastStock(
    { cabinet, reminders, records: [], now },
    { horizonDays: SHORTAGE_HORIZON_DAYS },
  )
  return listBuyLines(app.getState(purchaseEntryStore), { ...cabinet, forecasts, today: now.date })
}

const listReasons = async () => (await listLines()).map(line => line.shortage?.reason.kind)
const dismissFirstLine = async () => dismissBuyLine(app.services, (await listLines())[0])

async function saveItem(fields, reminderOptions) {
  const item = buildCabinetItem(fields)
  await app.runTransaction(upsertCabinetItems, [item])
  if (reminderOptions) {
    await app.runTransaction(upsertReminders, [
      buildReminder({ itemId: item.id, ...reminderOptions }),
    ])
  }
  return item
}

describe('derived lines', () => {
  test.each([
    ['an empty item', [{ packCount: 0 }], ['outOfStock']],
    ['only expired packs', [{ expiryDate: '2026-12-31' }, { packCount: 0 }], ['expired']],
    ['an expired and a usable pack', [{ expiryDate: '2026-12-31' }, {}], []],
    ['another strength in stock', [{ packCount: 0 }, { strength: '1 g' }], ['outOfStock']],
    [
      'a manual item that was kept apart from a scanned one',
      [{ packCount: 0, form: 'tablet', strength: null }, {}],
      ['outOfStock'],
    ],
  ])('handles %s', async (_description, items, expectedReasons) => {
    for (const fields of items) await saveItem(fields)
    expect(await listReasons()).toEqual(expectedReasons)
  })

  test.each([
    ['7 tablets for an open-ended course', 700, {}, ['runningLow']],
    ['8 tablets for an open-ended course', 800, {}, []],
    ['3 tablets for the last 3 days', 300, { endDate: '2027-01-13' }, []],
    ['3 tablets for the last 4 days', 300, { endDate: '2027-01-14' }, ['runningLow']],
    ['an unknown amount', null, {}, []],
  ])('forecasts %s', async (_description, unitsPerPack, reminderOptions, expectedReasons) => {
    await saveItem({ unitsPerPack }, reminderOptions)
    expect(await listReasons()).toEqual(expectedReasons)
  })
})

describe('dismissBuyLine', () => {
  test('hides a shortage across restarts until it is undone', async () => {
    await saveItem({ packCount: 0 })
    const [line] = await listLines()
    await dismissBuyLine(app.services, line)
    await app.advanceTo('2027-06-01T07:00')
    await app.restart()
    expect(await listLines()).toEqual([])

    await restoreBuyLine(app.services, line)
    expect(await listLines()).toEqual([line])
  })

  test('does not hide the shortage that follows a recount', async () => {
    const item = await saveItem({ packCount: 0 })
    await dismissFirstLine()
    await saveItem({ ...item, countedAt: '2027-01-11T06:00:00.000Z' })
    expect(await listReasons()).toEqual(['outOfStock'])
  })

  test('lists a medicine again when it runs out after it was dismissed as low', async () => {
    const item = await saveItem({ unitsPerPack: 200 }, {})
    await dismissFirstLine()
    expect(await listLines()).toEqual([])
    await saveItem({ ...item, packCount: 0 })
    expect(await listReasons()).toEqual(['outOfStock'])
  })

  test('lists a medicine again when its doses still lack stock after a week', async () => {
    await saveItem({ packCount: 0 }, {})
    await dismissFirstLine()
    await app.advanceTo('2027-01-18T07:00')
    expect(await listLines()).toEqual([])
    await app.advanceTo('2027-01-19T07:00')
    expect(await listReasons()).toEqual(['outOfStock'])
  })

  test('removes a line that is both added and derived in one step', async () => {
    await addBuyLine(app.services, await saveItem({ packCount: 0 }))
    expect(await listReasons()).toEqual(['outOfStock'])
    await dismissFirstLine()
    expect(await listLines()).toEqual([])
  })
})

describe('addBuyLine', () => {
  const addTypedLine = name => addBuyLine(app.services, { name, medicineKey: null })

  test('keeps one line for texts that differ in case, spacing or diacritics', async () => {
    await addTypedLine('masc  cynkowa')
    await addTypedLine(' Maść cynkowa ')
    expect((await listLines()).map(line => line.entry.name)).toEqual(['Maść cynkowa'])
  })

  test.each(['  ', 'a'.repeat(201)])('refuses a blank or over-long name (case %#)', async name => {
    await expect(addTypedLine(name)).rejects.toThrow('stock.validation.')
    expect(await listLines()).toEqual([])
  })

  test.each([
    ['apap', {}, 0],
    ['Apap 500mg', {}, 0],
    ['paracetamol', {}, 0],
    ['Apap 250 mg', {}, 1],
    ['Apap', { name: 'Apap Noc' }, 1],
    ['Apap', { expiryDate: '2026-12-31' }, 1],
  ])('after "%s" and a purchase of Apap %j leaves %d lines', async (name, fields, lineCount) => {
    await addTypedLine(name)
    const item = buildCabinetItem({ activeSubstances: ['Paracetamolum'], ...fields })
    await app.runTransaction(clearFulfilledEntries, item, '2027-01-11')
    expect(await listLines()).toHaveLength(lineCount)
  })
})

test('formatBuyList lists added lines, then the shortages that affect doses, then the others', async () => {
  await saveItem({ packCount: 0, expiryDate: '2028-01-31' })
  await saveItem({ name: 'Glikoren 500', form: 'tablet', unitsPerPack: 100 }, { personName: 'Mum' })
  await addBuyLine(app.services, { name: 'Plasters', medicineKey: null })
  expect(formatBuyList(await listLines(), app.services.i18n.t)).toBe(
    'To buy:\n- Plasters\n- Glikoren 500, tablets\n- Apap 500 mg, tabletki powlekane',
  )
})
