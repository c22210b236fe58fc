import type { FakeDevice } from '../fakes/fakeDevice'

const ALARM_POLL_INTERVAL_MS = 1000

/** Drives the lifecycle from the tab's visibility, and the alarms from a running clock. */
export function followBrowser({ lifecycle, notifier, store }: FakeDevice): void {
  document.addEventListener('visibilitychange', () =>
    document.hidden ? lifecycle.enterBackground() : lifecycle.enterForeground(),
  )
  setInterval(() => {
    if (store.getState().fixedTimestamp === null) notifier.deliverDueNotifications(Date.now())
  }, ALARM_POLL_INTERVAL_MS)
}
