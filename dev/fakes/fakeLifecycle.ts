import type { AppLifecycle } from '@/shared/ports'
import { ListenerSet } from './listenerSet'

export class FakeLifecycle implements AppLifecycle {
  isInForeground = true
  private readonly foregroundListeners = new ListenerSet()
  private readonly timeChangeListeners = new ListenerSet()

  subscribeToForeground(listener: () => Promise<void>) {
    return this.foregroundListeners.subscribe(listener)
  }

  subscribeToTimeChange(listener: () => Promise<void>) {
    return this.timeChangeListeners.subscribe(listener)
  }

  /** Android's broadcast after the clock or zone is set. Resolves when the app has handled it. */
  broadcastTimeChange(): Promise<void> {
    return this.timeChangeListeners.emit()
  }

  /** Resolves when the app has handled the event. */
  enterForeground(): Promise<void> {
    this.isInForeground = true
    return this.foregroundListeners.emit()
  }

  enterBackground(): void {
    this.isInForeground = false
  }
}
