import { createTestDatabase } from '../../../test/helpers/testDatabase'
import { createAppDatabase } from './appDatabase'

let database
let onCommit

beforeEach(async () => {
  onCommit = jest.fn()
  database = createAppDatabase(await createTestDatabase(), onCommit)
})

test('a commit publishes the union of its changes once', async () => {
  await database.runTransaction(async ({ markChanged }) => {
    markChanged('cabinetItems', ['a'])
    markChanged('cabinetItems', ['a', 'b'])
    markChanged('doseRecords', ['c'])
    markChanged('doseRecords')
    markChanged('doseRecords', ['d'])
  })

  expect(onCommit).toHaveBeenCalledTimes(1)
  expect(Object.fromEntries(onCommit.mock.lastCall[0])).toEqual({
    cabinetItems: new Set(['a', 'b']),
    doseRecords: 'all',
  })
})

test('a read-only transaction returns its result and publishes nothing', async () => {
  const rows = await database.runTransaction(({ execute }) => execute('SELECT 1 AS value'))

  expect(rows).toEqual([{ value: 1 }])
  expect(onCommit).not.toHaveBeenCalled()
})

test('a rolled-back transaction publishes nothing', async () => {
  const result = database.runTransaction(async ({ markChanged }) => {
    markChanged('settings')
    throw new Error('Write failed')
  })

  await expect(result).rejects.toThrow('Write failed')
  expect(onCommit).not.toHaveBeenCalled()
})
