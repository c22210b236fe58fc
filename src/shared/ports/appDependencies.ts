import type { ComponentType } from 'react'
import type { BackupFiles } from './backupFiles'
import type { CalendarGateway } from './calendarGateway'
import type { Database } from './database'
import type {
  AppLifecycle,
  Clock,
  Connectivity,
  DeviceLocale,
  FlagStore,
  PlatformName,
  SystemUi,
} from './device'
import type { FileStore } from './fileStore'
import type { Camera, PdfViewProps, PhotoPicker } from './media'
import type { Notifier } from './notifier'

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export interface AppDependencies {
  platform: PlatformName
  /** Origin of the medicines register, without a trailing slash. */
  registerOrigin: string
  fetch: (url: string, options: RequestInit) => Promise<Response>
  database: Database
  notifier: Notifier
  calendar: CalendarGateway
  fileStore: FileStore
  backupFiles: BackupFiles
  camera: Camera
  photoPicker: PhotoPicker
  PdfView: ComponentType<PdfViewProps>
  clock: Clock
  lifecycle: AppLifecycle
  connectivity: Connectivity
  locale: DeviceLocale
  flagStore: FlagStore
  systemUi: SystemUi
  /** Records an error that the app has handled. It never leaves the device. */
  logError: (error: unknown) => void
}
