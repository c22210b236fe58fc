import type { Unsubscribe } from '@/shared/ports'

export class ListenerSet<Event = void> {
  private readonly listeners = new Set<(event: Event) => Promise<void>>()

  subscribe(listener: (event: Event) => Promise<void>): Unsubscribe {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  /** Resolves when every listener has finished. */
  async emit(event: Event): Promise<void> {
    await Promise.all([...this.listeners].map(listener => listener(event)))
  }
}
