import { createTestDatabase } from '../../test/helpers/testDatabase'

test.each([
  ['SELECT 1; SELECT 2', [], 'one statement'],
  ['SELECT ?, ?', [1], 'expects 2 parameters, received 1'],
  ['SELECT ?', [undefined], 'parameters[0]'],
  ['SELECT ?', [true], 'parameters[0]'],
  ['SELECT floor(1.5)', [], 'uses floor'],
  ['CREATE VIRTUAL TABLE names USING fts5(name)', [], 'uses fts5'],
])('execute rejects %s with parameters %j', async (sql, parameters, expectedMessage) => {
  const database = await createTestDatabase()
  await expect(database.execute(sql, parameters)).rejects.toThrow(expectedMessage)
})

test('execute accepts a semicolon in a literal or at the end', async () => {
  const database = await createTestDatabase()
  expect(await database.execute(" SELECT 'ż;b' AS text, ? AS size;\n", [2 ** 40])).toStrictEqual([
    { text: 'ż;b', size: 2 ** 40 },
  ])
})

test('the connection rejects a call from inside its transaction', async () => {
  const database = await createTestDatabase()
  const result = database.runTransaction(async transaction => {
    await transaction.execute('SELECT 1')
    await database.execute('SELECT 2')
  })
  await expect(result).rejects.toThrow('deadlocks')
})

test('a concurrent call waits for the transaction', async () => {
  const database = await createTestDatabase()
  const [, rows] = await Promise.all([
    database.runTransaction(async transaction => {
      await transaction.execute('CREATE TABLE numbers (value)')
      await transaction.execute('INSERT INTO numbers VALUES (1)')
    }),
    database.execute('SELECT value FROM numbers'),
  ])
  expect(rows).toEqual([{ value: 1 }])
})
