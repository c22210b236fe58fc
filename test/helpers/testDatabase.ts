import type { Database } from '@/shared/ports'
import { FakeDatabase } from '../../dev/fakes/fakeDatabase'
import { createNodeSqliteEngine } from './nodeSqliteEngine'
import { rejectNestedCalls } from './rejectNestedCalls'

/** An open, empty database without the app's schema. */
export async function createTestDatabase(): Promise<Database> {
  const database = rejectNestedCalls(new FakeDatabase(await createNodeSqliteEngine()))
  await database.open()
  return database
}
