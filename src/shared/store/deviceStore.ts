import { toZonedTime, type ZonedTime } from '@/shared/lib/zonedTime'
import type { StoreDefinition } from './storeRegistry'

interface DeviceState {
  /** Updated each minute and on foreground. Actions read the clock instead. */
  now: ZonedTime
  isOnline: boolean
}

export const deviceStore: StoreDefinition<DeviceState> = {
  initialState: { now: toZonedTime(0, 'UTC'), isOnline: true },
}
