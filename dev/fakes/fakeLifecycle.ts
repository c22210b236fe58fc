import type { AppLifecycle } from '@/shared/ports'
import { ListenerSet } from './listenerSet'

export class FakeLifecycle implements AppLifecycle {
  isInForeground = true
  private readonly listeners = new ListenerSet()

  subscribeToForeground(listener: () => Promise<void>) {
    return this.listeners.subscribe(listener)
  }

  /** Resolves when the app has handled the event. */
  enterForeground(): Promise<void> {
    this.isInForeground = true
    return this.listeners.emit()
  }

  enterBackground(): void {
    this.isInForeground = false
  }
}
