import { createNodeSqliteEngine } from '../../test/helpers/nodeSqliteEngine'
import { FakeDatabase } from '../fakes/fakeDatabase'
import { rejectStalledTransactions } from './rejectStalledTransactions'

test('a transaction that awaits its own connection is rolled back', async () => {
  const database = rejectStalledTransactions(new FakeDatabase(await createNodeSqliteEngine()))
  await database.open()
  jest.useFakeTimers()

  const result = database.runTransaction(async transaction => {
    await transaction.execute('CREATE TABLE numbers (value)')
    await database.execute('SELECT 1')
  })

  await Promise.all([expect(result).rejects.toThrow('Deadlock'), jest.runAllTimersAsync()])
  expect(await database.execute('SELECT name FROM sqlite_schema')).toEqual([])
})
