import { createTestDatabase } from '../../../test/helpers/testDatabase'
import { NewerDatabaseError, openDatabase } from './openDatabase'

const FIRST_MIGRATION = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('kept')"]
const SECOND_MIGRATION = ['ALTER TABLE notes ADD COLUMN priority INTEGER DEFAULT 1']

async function createMigratedDatabase(migrations) {
  const database = await createTestDatabase()
  await openDatabase(database, migrations)
  return database
}

function readNotesWithVersion(database) {
  return database.execute('SELECT * FROM notes, pragma_user_version')
}

test('openDatabase applies only the pending migrations', async () => {
  const database = await createMigratedDatabase([FIRST_MIGRATION])
  await openDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION])
  expect(await readNotesWithVersion(database)).toEqual([
    { text: 'kept', priority: 1, user_version: 2 },
  ])
})

test('a failed migration leaves the data and the version unchanged', async () => {
  const database = await createMigratedDatabase([FIRST_MIGRATION])
  const failingMigration = [...SECOND_MIGRATION, 'DELETE FROM notes', 'DROP TABLE absent']

  await expect(openDatabase(database, [FIRST_MIGRATION, failingMigration])).rejects.toThrow(
    'no such table',
  )

  expect(await readNotesWithVersion(database)).toEqual([{ text: 'kept', user_version: 1 }])
})

test('a database from a newer release is refused and left unchanged', async () => {
  const database = await createMigratedDatabase([FIRST_MIGRATION, SECOND_MIGRATION])
  const expectedRows = await readNotesWithVersion(database)

  await expect(openDatabase(database, [FIRST_MIGRATION])).rejects.toThrow(NewerDatabaseError)

  expect(await readNotesWithVersion(database)).toEqual(expectedRows)
})

test.each(['foreign_keys', 'secure_delete'])('openDatabase enables %s', async pragmaName => {
  const database = await createMigratedDatabase([])
  expect(await database.execute(`PRAGMA ${pragmaName}`)).toEqual([{ [pragmaName]: 1 }])
})
