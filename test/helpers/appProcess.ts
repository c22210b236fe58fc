import { noop } from 'es-toolkit'
import type { AppDependencies, Database, Unsubscribe } from '@/shared/ports'

export interface Fault {
  /** `fail-always` also fails every later matching call, as a full disk does. */
  effect: 'fail' | 'fail-always' | 'kill-before' | 'kill-after'
  /** Selects the calls to count, by their entry in `portCalls`. The default is every call. */
  pattern?: RegExp
  /** 1, the default, is the next matching call. */
  callNumber?: number
}

type Listener = (event: unknown) => unknown

/**
 * The boundary between one run of the app and the device. After `kill`, the run receives no events
 * and its port calls never settle, so none of its `catch` or `finally` blocks runs.
 */
export class AppProcess {
  /** Such as `notifier.schedule`, `database.commit` or `database.execute SELECT 1`. */
  readonly portCalls: string[] = []
  isKilled = false
  /** Awaited before and after each port call, so that a test can choose their interleaving. */
  yieldToScheduler: (() => Promise<unknown>) | null = null
  private readonly killListeners: (() => void)[] = []
  private readonly killed = new Promise<void>(resolve => this.killListeners.push(resolve))
  private selectEffect: (portCall: string) => Fault['effect'] | null = () => null

  constructor(onKill: () => void) {
    this.killListeners.push(onKill)
  }

  kill(): void {
    this.isKilled = true
    this.killListeners.splice(0).forEach(listener => listener())
  }

  /** Settles as `operation` does, or resolves when the process is killed. */
  runUntilKilled<Result>(operation: Result): Promise<Awaited<Result> | void> {
    return Promise.race([operation, this.killed])
  }

  /** Replaces the previous fault. */
  injectFault({ effect, pattern = /./, callNumber = 1 }: Fault): { isTriggered: boolean } {
    const status = { isTriggered: false }
    let matchCount = 0
    this.selectEffect = portCall => {
      if (!pattern.test(portCall) || ++matchCount < callNumber) return null
      status.isTriggered = true
      if (effect !== 'fail-always') this.clearFault()
      return effect
    }
    return status
  }

  clearFault(): void {
    this.selectEffect = () => null
  }

  connectPorts(dependencies: AppDependencies): AppDependencies {
    const { database } = dependencies
    return {
      ...dependencies,
      fetch: (url, options) => this.runCall('fetch', () => dependencies.fetch(url, options)),
      database: this.interceptPort<Database>('database', {
        ...database,
        runTransaction: operation =>
          database.runTransaction(async executor => {
            const result = await operation(this.interceptPort('database', executor))
            return this.runCall('database.commit', async () => result)
          }),
      }),
      notifier: this.interceptPort('notifier', dependencies.notifier),
      calendar: this.interceptPort('calendar', dependencies.calendar),
      fileStore: this.interceptPort('fileStore', dependencies.fileStore),
      backupFiles: this.interceptPort('backupFiles', dependencies.backupFiles),
      photoPicker: this.interceptPort('photoPicker', dependencies.photoPicker),
      flagStore: this.interceptPort('flagStore', dependencies.flagStore),
      lifecycle: this.interceptPort('lifecycle', dependencies.lifecycle),
      connectivity: this.interceptPort('connectivity', dependencies.connectivity),
    }
  }

  /** Runs `operation` and settles as it does, unless the process is killed first. */
  async runWhileAlive<Result>(operation: () => Promise<Result>): Promise<Result> {
    const suspendIfKilled = () => (this.isKilled ? new Promise<never>(noop) : undefined)
    return suspendIfKilled() ?? operation().finally(suspendIfKilled)
  }

  private interceptPort<Port extends object>(portName: string, port: Port): Port {
    return new Proxy(port, {
      get: (_port, key) => {
        const member: unknown = Reflect.get(port, key)
        if (typeof member !== 'function' || typeof key !== 'string') return member
        const method = member.bind(port)
        if (key === 'getUri') return method
        if (key.startsWith('subscribe'))
          return (listener: Listener) => this.subscribeUntilKilled(method, listener)
        return (...args: unknown[]) =>
          this.runCall(`${portName}.${key}${key === 'execute' ? ` ${args[0]}` : ''}`, () =>
            method(...args),
          )
      },
    })
  }

  private subscribeUntilKilled(subscribe: (listener: Listener) => Unsubscribe, listener: Listener) {
    const unsubscribe = subscribe(event => this.runUntilKilled(listener(event)))
    this.killListeners.push(unsubscribe)
    return unsubscribe
  }

  private runCall<Result>(portCall: string, callPort: () => Promise<Result>) {
    return this.runWhileAlive(async () => {
      if (this.yieldToScheduler) await this.yieldToScheduler()
      this.portCalls.push(portCall)
      const effect = this.selectEffect(portCall)
      if (effect === 'fail' || effect === 'fail-always') throw new InjectedFaultError(portCall)
      if (effect === 'kill-before') this.kill()
      const result = await this.runWhileAlive(callPort)
      if (effect === 'kill-after') this.kill()
      if (this.yieldToScheduler) await this.yieldToScheduler()
      return result
    })
  }
}

export class InjectedFaultError extends Error {
  override readonly name = 'InjectedFaultError'

  constructor(portCall: string) {
    super(`Injected fault in ${portCall}`)
  }
}
