import { readFileSync } from 'node:fs'
import path from 'node:path'
import { loadBackupData } from '@/features/backup/api/backupRepository'
import { parseBackup } from '@/features/backup/model/parseBackup'
import { restoreBackup } from '@/features/backup/model/restoreBackup'
import { openDatabase } from '@/shared/database'
import { createTestApp } from '../helpers'
import { readStoredContent } from './readStoredContent'
import expected from './version1/expected.json'

// Version 1 wrote database.sqlite and backup.csv. Never edit them: add a migration or a conversion.

const readFixture = fileName => readFileSync(path.join(__dirname, 'version1', fileName))

async function createApp(options = {}) {
  const app = await createTestApp({ ...options, isHeadless: true })
  await app.advanceTo(expected.timestamp)
  await openDatabase(app.database)
  return app
}

const openFixtureDatabase = () => createApp({ databaseBytes: readFixture('database.sqlite') })

test('a version 1 database opens with all of its content', async () => {
  const app = await openFixtureDatabase()

  expect(await readStoredContent(app.database, expected.timestamp)).toEqual(expected.content)
  await app.restart()
  expect(await loadBackupData(app.database)).toEqual(expected.content.backupData)
  expect(await app.device.notifier.listPendingNotifications()).not.toEqual([])
})

test('a version 1 database migrates to the schema of a new install', async () => {
  // SQLite quotes the name of a renamed table.
  const readSchema = ({ database }) =>
    database.execute(`SELECT name, replace(sql, '"', '') AS sql FROM sqlite_master ORDER BY name`)

  expect(await readSchema(await openFixtureDatabase())).toEqual(await readSchema(await createApp()))
})

test('a version 1 backup restores all of its content', async () => {
  const app = await createApp()

  await restoreBackup(app.services, parseBackup(readFixture('backup.csv').toString()))

  expect(await loadBackupData(app.database)).toEqual(expected.content.backupData)
})
