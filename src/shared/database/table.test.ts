import { range } from 'es-toolkit'
import { createTestDatabase } from '../../../test/helpers/testDatabase'
import { openDatabase } from './openDatabase'
import { insertRows, SQL_LIST, upsertRows } from './table'

const PARENTS_TABLE = { name: 'parents', columns: ['id', 'name'] }

let database

beforeEach(async () => {
  database = await createTestDatabase()
  await openDatabase(database, [
    [
      'CREATE TABLE parents (id INTEGER PRIMARY KEY, name TEXT)',
      'CREATE TABLE children (parentId INTEGER REFERENCES parents ON DELETE CASCADE)',
    ],
  ])
})

test.each([0, 33_000])('insertRows and SQL_LIST handle %i rows', async rowCount => {
  const ids = range(rowCount)
  const rows = ids.map(id => ({ id, name: "'); --" }))

  await insertRows(database, PARENTS_TABLE, rows)

  const sql = `SELECT count(*) AS rowCount FROM parents WHERE id IN ${SQL_LIST}`
  expect(await database.execute(sql, [JSON.stringify(ids)])).toEqual([{ rowCount }])
})

test('upsertRows updates a row without deleting its children', async () => {
  await insertRows(database, PARENTS_TABLE, [{ id: 1, name: 'old' }])
  await database.execute('INSERT INTO children VALUES (1)')

  await upsertRows(database, PARENTS_TABLE, [{ id: 1, name: 'new' }])

  expect(await database.execute('SELECT * FROM parents, children')).toEqual([
    { id: 1, name: 'new', parentId: 1 },
  ])
})
