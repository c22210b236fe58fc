export type Unsubscribe = () => void

export type PlatformName = 'android' | 'ios'

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimestamp(): number
  /** IANA name of the device's current zone. */
  getTimeZone(): string
}

export interface AppLifecycle {
  /** The clock, zone, language and permissions may all have changed when `listener` runs. */
  subscribeToForeground(listener: () => Promise<void>): Unsubscribe
  /**
   * Android calls `listener` when the clock or zone is set, also with no UI mounted. iOS never does.
   * Subscribe once per process.
   */
  subscribeToTimeChange(listener: () => Promise<void>): Unsubscribe
}

export interface Connectivity {
  /** Calls `listener` with the current state once it is known, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe
}

export interface DeviceLocale {
  /** ISO 639-1 codes, most preferred first. */
  listLanguageCodes(): string[]
}

/** Small values that are not user data and are not part of a backup. */
export interface FlagStore {
  getFlag(key: string): Promise<string | null>
  setFlag(key: string, value: string): Promise<void>
  clearFlags(): Promise<void>
}

/** `exactAlarms` and `battery` exist on Android only. */
export type SystemSettingsPage = 'app' | 'notifications' | 'exactAlarms' | 'battery'

export interface SystemUi {
  openSettings(page: SystemSettingsPage): Promise<void>
  shareText(text: string): Promise<void>
  hideSplashScreen(): Promise<void>
}
