import { Platform } from 'react-native'
import type { AppDependencies } from '@/shared/ports'
import { backupFiles } from './backupFiles'
import { calendarGateway } from './calendarGateway'
import { camera } from './camera/camera'
import { createDatabase } from './database'
import { clock, createConnectivity, flagStore, lifecycle, locale } from './device'
import { fileStore } from './files/fileStore'
import { fetchAnonymously } from './http'
import { logError } from './logError'
import { notifier } from './notifications/notifier'
import { PdfView } from './PdfView'
import { photoPicker } from './photoPicker'
import { systemUi } from './systemUi'

export function createNativeDependencies(registerOrigin: string): AppDependencies {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    registerOrigin,
    fetch: fetchAnonymously,
    database: createDatabase(),
    notifier,
    calendar: calendarGateway,
    fileStore,
    backupFiles,
    camera,
    photoPicker,
    PdfView,
    clock,
    lifecycle,
    connectivity: createConnectivity(),
    locale,
    flagStore,
    systemUi,
    logError,
  }
}
