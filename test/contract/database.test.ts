import { realpathSync } from 'node:fs'
import { openDatabase } from '@/shared/database'
import { createTestDatabase } from '../helpers'
import { createNodeSqliteEngine } from '../helpers/nodeSqliteEngine'
import { getAdapters, IMPLEMENTATIONS } from './implementations'
import { DIRECTORIES } from './nativeModules/fileSystem'
import { isAndroid, phone } from './nativeModules/phone'
import { NitroSQLite, sqliteFile } from './nativeModules/sqlite'

beforeAll(async () => {
  sqliteFile.engine = await createNodeSqliteEngine()
})

// The library allows one connection per process, so this test has to be the first.
test('the adapter retries a failed open, in a directory that iCloud excludes', async () => {
  const { database } = getAdapters()
  jest.spyOn(NitroSQLite, 'open').mockImplementationOnce(() => {
    throw new Error('unable to open database file')
  })

  await expect(database.open()).rejects.toThrow('unable to open')
  await database.open()

  const databaseDirectory = realpathSync(`${DIRECTORIES.documents}/${sqliteFile.location}`)
  expect(phone.backupExclusions.includes(databaseDirectory)).toBe(!isAndroid)
  expect(await database.execute('PRAGMA temp_store')).toEqual([{ temp_store: 2 }])
})

describe.each(IMPLEMENTATIONS)('Database $name', ({ isFake }) => {
  let database

  const listValues = async () =>
    (await database.execute('SELECT value FROM entries')).map(({ value }) => value)

  beforeEach(async () => {
    database = isFake ? await createTestDatabase() : getAdapters().database
    await openDatabase(database)
    await database.execute('DROP TABLE IF EXISTS entries')
    await database.execute(
      `CREATE TABLE entries (
         id INTEGER PRIMARY KEY, value, parentId REFERENCES entries DEFERRABLE INITIALLY DEFERRED
       )`,
    )
  })

  test('execute binds text, numbers and null', async () => {
    const values = ["Żel 'forte'", 2 ** 40, 0.5, null]
    await database.execute('INSERT INTO entries (value) VALUES (?), (?), (?), (?)', values)

    expect(await listValues()).toEqual(values)
  })

  test('runTransaction commits and returns the result', async () => {
    const rows = await database.runTransaction(transaction =>
      transaction.execute('INSERT INTO entries (value) VALUES (7) RETURNING value'),
    )

    expect(rows).toEqual([{ value: 7 }])
    expect(await listValues()).toEqual([7])
  })

  test('a rollback rethrows the same error and keeps a concurrent write', async () => {
    const error = new RangeError('packCount is out of range')
    const [transactionResult] = await Promise.allSettled([
      database.runTransaction(async transaction => {
        await transaction.execute('INSERT INTO entries (value) VALUES (1)')
        throw error
      }),
      database.execute('INSERT INTO entries (value) VALUES (2)'),
    ])

    expect(transactionResult.reason).toBe(error)
    expect(await listValues()).toEqual([2])
  })

  test.each([
    ['COMMIT fails', 'INSERT INTO entries (value, parentId) VALUES (1, 99)', 'FOREIGN KEY'],
    ['SQLite rolls back itself', 'INSERT OR ROLLBACK INTO entries (id) VALUES (1), (1)', 'UNIQUE'],
  ])('the connection stays usable when %s', async (_title, sql, expectedMessage) => {
    await expect(database.runTransaction(transaction => transaction.execute(sql))).rejects.toThrow(
      expectedMessage,
    )
    await database.runTransaction(transaction =>
      transaction.execute('INSERT INTO entries (value) VALUES (2)'),
    )

    expect(await listValues()).toEqual([2])
  })

  test('a finished transaction rejects further statements', async () => {
    const transaction = await database.runTransaction(async executor => executor)

    await expect(transaction.execute('INSERT INTO entries (value) VALUES (1)')).rejects.toThrow()
    expect(await listValues()).toEqual([])
  })
})
