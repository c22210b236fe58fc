import { createStore, type StoreApi } from 'zustand/vanilla'
import type {
  DeviceCalendar,
  LocalNotification,
  NotificationLabels,
  PermissionStatus,
  PlatformName,
  RecurringEventRequest,
} from '@/shared/ports'

export type PermissionName = 'camera' | 'notifications' | 'exactAlarms' | 'calendar'

export interface PendingNotification {
  notification: LocalNotification
  /** `none` is an Android row that has outlived its alarm. */
  alarm: 'exact' | 'inexact' | 'none'
}

export interface EventSeries extends RecurringEventRequest {
  id: string
  /** The device's zone when the series was created. */
  timeZone: string
}

/** What the operating system holds. It outlives the app's process and is serializable as JSON. */
export interface FakeDeviceState {
  platform: PlatformName
  languageCode: string
  fontScale: number
  timeZone: string
  /** Null follows the host's clock. */
  fixedTimestamp: number | null
  isOnline: boolean
  permissions: Record<PermissionName, PermissionStatus>
  notificationLabels: NotificationLabels | null
  pendingNotifications: PendingNotification[]
  displayedNotifications: LocalNotification[]
  calendars: DeviceCalendar[]
  eventSeries: EventSeries[]
  lastCalendarRowId: number
  flags: Record<string, string>
}

export type FakeDeviceStore = StoreApi<FakeDeviceState>

export const CALENDAR_IDS = { synced: '1', local: '2', readOnly: '3' } as const

const INITIAL_STATE: FakeDeviceState = {
  platform: 'android',
  languageCode: 'en',
  fontScale: 1,
  timeZone: 'Europe/Warsaw',
  fixedTimestamp: null,
  isOnline: true,
  permissions: {
    camera: 'undetermined',
    notifications: 'undetermined',
    exactAlarms: 'granted',
    calendar: 'undetermined',
  },
  notificationLabels: null,
  pendingNotifications: [],
  displayedNotifications: [],
  calendars: [
    {
      id: CALENDAR_IDS.synced,
      title: 'Personal',
      sourceName: 'Cloud account',
      isLocal: false,
      isWritable: true,
    },
    {
      id: CALENDAR_IDS.local,
      title: 'Phone',
      sourceName: 'This device',
      isLocal: true,
      isWritable: true,
    },
    {
      id: CALENDAR_IDS.readOnly,
      title: 'Holidays',
      sourceName: 'Subscriptions',
      isLocal: false,
      isWritable: false,
    },
  ],
  eventSeries: [],
  lastCalendarRowId: 100,
  flags: {},
}

export type FakeDeviceOptions = Partial<Omit<FakeDeviceState, 'permissions'>> & {
  permissions?: Partial<FakeDeviceState['permissions']>
}

export function createFakeDeviceStore(options: FakeDeviceOptions): FakeDeviceStore {
  return createStore<FakeDeviceState>(() => ({
    ...INITIAL_STATE,
    ...options,
    permissions: { ...INITIAL_STATE.permissions, ...options.permissions },
  }))
}
