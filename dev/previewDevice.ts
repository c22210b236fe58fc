import { noop, pick } from 'es-toolkit'
import type { DoseActionId } from '@/shared/ports'
import type { AppServices } from '@/shared/services'
import type { FakeDatabase } from './fakes/fakeDatabase'
import type { FakeDevice } from './fakes/fakeDevice'
import { loadSampleHousehold } from './sample/loadSampleHousehold'
import { seedDatabase, type SeedData } from './seedDatabase'

export type PreviewDevice = ReturnType<typeof createPreviewDevice>

declare global {
  interface Window {
    previewDevice: PreviewDevice
  }
}

/** Controls the fake device from the device panel and from scripts. */
export function createPreviewDevice(
  device: FakeDevice,
  database: FakeDatabase,
  services: AppServices,
) {
  const { calendar, camera, lifecycle, network, notifier, systemUi } = device
  const appStart = new Promise<void>(resolve => {
    systemUi.store.subscribe(state => state.isSplashScreenVisible || resolve())
  })

  /** Makes `operation` wait for the app to be idle, both before and after it runs. */
  function wrapWithIdleWait<Args extends unknown[], Result>(operation: (...args: Args) => Result) {
    return async (...args: Args): Promise<Awaited<Result>> => {
      await appStart
      await database.waitUntilIdle()
      const result = await operation(...args)
      await database.waitUntilIdle()
      return result
    }
  }

  function getDisplayedNotification(id: string) {
    const notification = device.store
      .getState()
      .displayedNotifications.find(candidate => candidate.id === id)
    if (!notification) throw new Error(`id must name a displayed notification, received ${id}`)
    return notification
  }

  return {
    scanCode: (payload: string) => camera.scanCode(payload),
    getQueryCount: () => database.statementCount,
    getDeviceWriteCount: wrapWithIdleWait(() => notifier.writes.length + calendar.writes.length),
    waitUntilIdle: wrapWithIdleWait(noop),

    setOnline: wrapWithIdleWait((isOnline: boolean) => network.setOnline(isOnline)),
    setPermission: wrapWithIdleWait(device.setPermission),
    setTimeZone: wrapWithIdleWait(device.setTimeZone),
    setLanguage: wrapWithIdleWait(device.setLanguage),
    /** Stops the clock at `isoDateTime`, which is a wall-clock time unless it has an offset. */
    setNow: wrapWithIdleWait(async (isoDateTime: string) => {
      lifecycle.enterBackground()
      await device.advanceTo(isoDateTime).finally(() => lifecycle.enterForeground())
    }),

    listPendingNotifications: wrapWithIdleWait(async () =>
      (await notifier.listPendingNotifications()).map(notification =>
        pick(notification, ['id', 'fireAt', 'title', 'body']),
      ),
    ),
    listDisplayedNotifications: wrapWithIdleWait(() => notifier.listDisplayedNotifications()),
    pressNotification: wrapWithIdleWait((id: string) =>
      notifier.pressNotification(getDisplayedNotification(id)),
    ),
    pressNotificationAction: wrapWithIdleWait((id: string, actionId: DoseActionId) =>
      notifier.pressAction(getDisplayedNotification(id), actionId),
    ),
    dismissNotification: wrapWithIdleWait((id: string) =>
      notifier.dismissNotification(getDisplayedNotification(id)),
    ),

    /** One entry per series. */
    listCalendarEvents: wrapWithIdleWait(() =>
      calendar.listSeries().map(series => pick(series, ['id', 'calendarId', 'title', 'start'])),
    ),
    deleteCalendarEvent: wrapWithIdleWait((id: string) => {
      calendar.removeSeries(id)
      return lifecycle.enterForeground()
    }),
    deleteCalendar: wrapWithIdleWait((id: string) => {
      calendar.removeCalendar(id)
      return lifecycle.enterForeground()
    }),

    loadSampleHousehold: wrapWithIdleWait(() => loadSampleHousehold(services)),
    seedDatabase: wrapWithIdleWait((data: SeedData) => seedDatabase(services, data)),

    listFiles: wrapWithIdleWait(device.files.listPaths),
    listSharedTexts: wrapWithIdleWait(() => systemUi.store.getState().sharedTexts),
    listOpenedSettingsPages: wrapWithIdleWait(() => systemUi.store.getState().openedSettingsPages),
  }
}
