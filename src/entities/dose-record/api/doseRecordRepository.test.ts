import * as v from 'valibot'
import { createDoseFixture } from '../../../../test/helpers/doseFixture'
import { DoseRecordSchema } from '../model/doseRecordSchemas'
import {
  findLatestRecordDate,
  listDoseRecords,
  listLastTakenRecords,
  listLatestRecordsBy,
} from './doseRecordRepository'

const RANGE = { fromDate: '2027-01-01', toDate: '2027-01-31' }

describe('doseRecordRepository', () => {
  test.each([
    ['a date range', executor => listDoseRecords(executor, RANGE), 'date>? AND date<?'],
    [
      'a month of a reminder',
      executor => listDoseRecords(executor, { ...RANGE, reminderId: 'id' }),
      'reminderId=? AND date>?',
    ],
    [
      'the last doses',
      executor => listLastTakenRecords(executor, ['key'], 1),
      'medicineKey=? AND takenAt>?',
    ],
    [
      'the last date of a medicine',
      executor => findLatestRecordDate(executor, { medicineKey: 'key', toDate: RANGE.toDate }),
      'medicineKey=? AND date<?',
    ],
    [
      'the last date of a person',
      executor => findLatestRecordDate(executor, { personName: 'Mum', toDate: RANGE.toDate }),
      'personName=? AND date<?',
    ],
    ['the medicines', executor => listLatestRecordsBy(executor, 'medicineKey'), 'medicineKey>?'],
    ['the people', executor => listLatestRecordsBy(executor, 'personName'), 'personName>?'],
  ])('reads %s through an index', async (_name, runQuery, expectedConstraint) => {
    const { app } = await createDoseFixture()
    let plan
    await runQuery({
      async execute(sql, parameters) {
        const steps = await app.database.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters)
        plan = steps.map(({ detail }) => detail).join('\n')
        return app.database.execute(sql, parameters)
      },
    })
    expect(plan).toContain(expectedConstraint)
    expect(plan).not.toMatch(/SCAN (doseRecords|record)/)
  })

  test('listLatestRecordsBy returns the latest record of each person', async () => {
    const { services, takeDoses } = await createDoseFixture({
      reminders: [{ personName: 'Mum' }, { personName: 'Child', endDate: '2027-01-05' }, {}],
    })
    await takeDoses('2027-01-01', '2027-01-10')
    const records = await listLatestRecordsBy(services.database, 'personName')
    expect(records.map(({ personName, date }) => [personName, date]).sort()).toEqual([
      ['Child', '2027-01-05'],
      ['Mum', '2027-01-10'],
    ])
  })

  test('DoseRecordSchema accepts a stored record and refuses what the table would', async () => {
    const { takeDoses, listRecords } = await createDoseFixture()
    await takeDoses()
    const [record] = await listRecords()
    expect(v.parse(DoseRecordSchema, record)).toEqual(record)
    expect(v.is(DoseRecordSchema, { ...record, takenAt: null })).toBe(false)
    expect(v.is(DoseRecordSchema, { ...record, doseTimeId: null })).toBe(false)
  })
})
