import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createFakeDeviceStore, type FakeDeviceOptions } from '../../dev/fakes/deviceState'
import { FakeBackupFiles } from '../../dev/fakes/fakeBackupFiles'
import { parseTime, type TimeInput } from '../../dev/fakes/fakeClock'
import { createFakeDevice } from '../../dev/fakes/fakeDevice'
import { FakePhotoPicker } from '../../dev/fakes/fakePhotoPicker'
import { createNodeFileBackend } from './nodeFileBackend'
import { TEST_START_TIME, TEST_TIME_ZONE } from './testDefaults'

export interface TestDeviceOptions extends FakeDeviceOptions {
  now?: TimeInput
  /** The only origin that requests reach. Without it, every request fails. */
  registerOrigin?: string
}

export type TestDevice = ReturnType<typeof createTestDevice>

const temporaryDirectories: string[] = []

afterAll(() => {
  for (const directory of temporaryDirectories) rmSync(directory, { recursive: true })
})

/** A device with a stopped clock and every permission granted, unless `options` say otherwise. */
export function createTestDevice({
  now = TEST_START_TIME,
  timeZone = TEST_TIME_ZONE,
  permissions,
  registerOrigin,
  ...state
}: TestDeviceOptions = {}) {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'doseshelf-'))
  temporaryDirectories.push(dataDirectory)
  const files = createNodeFileBackend(dataDirectory)
  const store = createFakeDeviceStore({
    ...state,
    timeZone,
    fixedTimestamp: parseTime(now, timeZone),
    permissions: {
      camera: 'granted',
      notifications: 'granted',
      calendar: 'granted',
      ...permissions,
    },
  })

  return {
    ...createFakeDevice({ store, files, Viewfinder: () => null, reachableOrigin: registerOrigin }),
    registerOrigin: registerOrigin ?? 'https://register.invalid',
    backupFiles: new FakeBackupFiles(),
    photoPicker: new FakePhotoPicker(files),
  }
}
