import type { AppDependencies, Connectivity } from '@/shared/ports'
import type { FakeDeviceStore } from './deviceState'

export class FakeNetwork implements Connectivity {
  /** Includes the requests that failed. */
  readonly requestedUrls: string[] = []
  private readonly requestControllers: AbortController[] = []
  private readonly store: FakeDeviceStore
  private readonly reachableOrigin: string | undefined

  /** Requests to any origin other than `reachableOrigin` fail without being sent. */
  constructor(store: FakeDeviceStore, reachableOrigin: string | undefined) {
    this.store = store
    this.reachableOrigin = reachableOrigin
  }

  readonly fetch: AppDependencies['fetch'] = async (url, options) => {
    this.requestedUrls.push(url)
    if (!this.store.getState().isOnline || new URL(url).origin !== this.reachableOrigin) {
      throw createNetworkError()
    }
    const controller = new AbortController()
    this.requestControllers.push(controller)
    if (options.signal?.aborted) controller.abort()
    options.signal?.addEventListener('abort', () => controller.abort())
    return fetch(url, { ...options, signal: controller.signal })
  }

  subscribe(listener: (isOnline: boolean) => void) {
    listener(this.store.getState().isOnline)
    return this.store.subscribe(({ isOnline }, previousState) => {
      if (isOnline !== previousState.isOnline) listener(isOnline)
    })
  }

  /** Going offline also fails the requests that are in flight. */
  setOnline(isOnline: boolean): void {
    this.store.setState({ isOnline })
    if (isOnline) return
    this.requestControllers.splice(0).forEach(controller => controller.abort(createNetworkError()))
  }
}

function createNetworkError() {
  return new TypeError('Network request failed')
}
