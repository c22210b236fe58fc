import { createAppServices, type RootServices } from '@/app/services'
import type { Transaction } from '@/shared/database'
import type { StoreDefinition } from '@/shared/store'
import type { TimeInput } from '../../dev/fakes/fakeClock'
import { FakeDatabase } from '../../dev/fakes/fakeDatabase'
import { AppProcess, InjectedFaultError, type Fault } from './appProcess'
import { createNodeSqliteEngine, type NodeSqliteEngine } from './nodeSqliteEngine'
import { rejectNestedCalls } from './rejectNestedCalls'
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './testDevice'

interface LaunchOptions {
  /** Skips `start` and stays in the background, as when Android runs a notification handler. */
  isHeadless?: boolean
  /** Applies from the first port call of the launch. */
  fault?: Fault
}

export interface TestAppOptions extends TestDeviceOptions, LaunchOptions {
  /** Content of the database file before the first launch. */
  databaseBytes?: Uint8Array
}

const loggedErrors: unknown[] = []

// A handled error fails the test, unless it was injected or read through `takeLoggedErrors`.
afterEach(() => {
  const [error] = loggedErrors.splice(0).filter(entry => !(entry instanceof InjectedFaultError))
  if (error) throw error
})

/** The app's services on a fake device. `services`, `process` and `database` change on restart. */
export class TestApp {
  services!: RootServices
  process!: AppProcess
  /** The connection itself: calls to it bypass faults and change notifications. */
  database!: FakeDatabase
  readonly device: TestDevice
  private readonly engine: NodeSqliteEngine

  constructor(device: TestDevice, engine: NodeSqliteEngine) {
    this.device = device
    this.engine = engine
  }

  /** Kills the running process, if any, and launches another on the same device state. */
  async restart({ isHeadless = false, fault }: LaunchOptions = {}): Promise<void> {
    const { device, engine } = this
    this.process?.kill()
    const process = new AppProcess(engine.close)
    this.process = process
    if (fault) process.injectFault(fault)
    this.database = new FakeDatabase({
      open: () => process.runWhileAlive(engine.open),
      execute: (sql, parameters) => process.runWhileAlive(() => engine.execute(sql, parameters)),
    })
    device.lifecycle.isInForeground = !isHeadless
    this.services = createAppServices(
      process.connectPorts({
        ...device.ports,
        registerOrigin: device.registerOrigin,
        backupFiles: device.backupFiles,
        photoPicker: device.photoPicker,
        database: rejectNestedCalls(this.database),
        PdfView: () => null,
        logError: error => loggedErrors.push(error),
      }),
    )
    if (!isHeadless) await this.services.start()
    await this.waitUntilIdle()
  }

  /** Waits for the reconciliation that is in flight. It starts none, so a missed trigger shows. */
  waitUntilIdle(): Promise<void> {
    return this.process.runUntilKilled(this.database.waitUntilIdle())
  }

  /** Delivers the notifications that fall due until `time`. It does not foreground the app. */
  async advanceTo(time: TimeInput): Promise<void> {
    await this.waitUntilIdle()
    await this.device.advanceTo(time)
    this.services.refreshCurrentTime()
    await this.waitUntilIdle()
  }

  advanceBy(durationMs: number): Promise<void> {
    return this.advanceTo(this.device.clock.getTimestamp() + durationMs)
  }

  /** Calls a repository's write function in a transaction of its own. */
  runTransaction<Args extends unknown[], Result>(
    write: (transaction: Transaction, ...args: Args) => Promise<Result>,
    ...args: Args
  ): Promise<Result> {
    return this.services.database.runTransaction(transaction => write(transaction, ...args))
  }

  getState<State>(definition: StoreDefinition<State>): State {
    return this.services.stores.getStore(definition).getState()
  }

  /** Returns and clears the errors that were passed to `logError` during this test. */
  takeLoggedErrors(): unknown[] {
    return loggedErrors.splice(0)
  }

  exportDatabaseBytes(): Buffer {
    return this.engine.exportBytes()
  }

  /** Returns a function that kills the process and resets the device to its present state. */
  async createSnapshot(): Promise<() => Promise<void>> {
    const { store, files, notifier, backupFiles } = this.device
    const databaseBytes = this.exportDatabaseBytes()
    const deviceState = store.getState()
    const alertCount = notifier.alerts.length
    const sharedFileCount = backupFiles.sharedFiles.length
    const fileEntries = await Promise.all(
      files.listPaths().map(async path => [path, await files.readFile(path)] as const),
    )

    return async () => {
      this.process.kill()
      this.engine.importBytes(databaseBytes)
      store.setState(deviceState, true)
      notifier.alerts.length = alertCount
      backupFiles.sharedFiles.length = sharedFileCount
      for (const path of files.listPaths()) await files.deleteFile(path)
      for (const [path, bytes] of fileEntries) await files.writeFile(path, bytes)
    }
  }
}

export async function createTestApp({
  isHeadless,
  fault,
  databaseBytes,
  ...deviceOptions
}: TestAppOptions = {}): Promise<TestApp> {
  const engine = await createNodeSqliteEngine()
  if (databaseBytes) engine.importBytes(databaseBytes)
  const app = new TestApp(createTestDevice(deviceOptions), engine)
  await app.restart({ isHeadless, fault })
  return app
}
