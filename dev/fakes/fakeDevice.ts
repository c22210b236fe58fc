import type { ComponentType } from 'react'
import type { AppDependencies, CameraViewProps } from '@/shared/ports'
import type { FakeDeviceStore, PermissionName } from './deviceState'
import { FakeCalendarGateway } from './fakeCalendarGateway'
import { FakeCamera } from './fakeCamera'
import { FakeClock, parseTime, type TimeInput } from './fakeClock'
import { FakeFileStore, type FileBackend } from './fakeFileStore'
import { createFakeFlagStore } from './fakeFlagStore'
import { FakeLifecycle } from './fakeLifecycle'
import { FakeNetwork } from './fakeNetwork'
import { FakeNotifier } from './fakeNotifier'
import { setPermissionStatus } from './fakePermissionGate'
import { FakeSystemUi } from './fakeSystemUi'

interface FakeDeviceHost {
  store: FakeDeviceStore
  files: FileBackend
  Viewfinder: ComponentType<CameraViewProps>
  reachableOrigin: string | undefined
}

export type FakeDevice = ReturnType<typeof createFakeDevice>

/** The fakes that are the same in Node and in the browser. */
export function createFakeDevice({ store, files, Viewfinder, reachableOrigin }: FakeDeviceHost) {
  const clock = new FakeClock(store)
  const lifecycle = new FakeLifecycle()
  const network = new FakeNetwork(store, reachableOrigin)
  const ports = {
    platform: store.getState().platform,
    clock,
    lifecycle,
    fetch: network.fetch,
    connectivity: network,
    notifier: new FakeNotifier(store, clock, lifecycle),
    calendar: new FakeCalendarGateway(store),
    fileStore: new FakeFileStore(files, network.fetch),
    camera: new FakeCamera(store, Viewfinder),
    locale: { listLanguageCodes: () => [store.getState().languageCode] },
    flagStore: createFakeFlagStore(store),
    systemUi: new FakeSystemUi(),
  } satisfies Partial<AppDependencies>

  return {
    ...ports,
    ports,
    store,
    files,
    network,

    /** Sets the clock, delivering the notifications that fall due on the way. */
    async advanceTo(time: TimeInput): Promise<void> {
      const timestamp = parseTime(time, clock.getTimeZone())
      await ports.notifier.deliverDueNotifications(timestamp)
      clock.setTime(timestamp)
    },

    // Each of these changes a system setting and then returns to the app.

    setPermission(name: PermissionName, isGranted: boolean): Promise<void> {
      setPermissionStatus(store, name, isGranted ? 'granted' : 'denied')
      return lifecycle.enterForeground()
    },

    setTimeZone(timeZone: string): Promise<void> {
      clock.setTimeZone(timeZone)
      return lifecycle.enterForeground()
    },

    setLanguage(languageCode: string): Promise<void> {
      store.setState({ languageCode })
      return lifecycle.enterForeground()
    },
  }
}
