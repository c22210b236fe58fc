import { once } from 'es-toolkit'
import { createAppDatabase, hasChangedTopic, openDatabase, type ChangeSet } from '@/shared/database'
import { createI18n, selectLanguage } from '@/shared/i18n'
import { createCoalescingTask } from '@/shared/lib/coalescingTask'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import type { AppDependencies } from '@/shared/ports'
import { createQueryClient, refreshDatabaseQueries, type AppServices } from '@/shared/services'
import { createStoreRegistry, deviceStore } from '@/shared/store'
import { cleanUpStorage } from './cleanUpStorage'
import { handleNotificationEvent } from './handleNotificationEvent'
import { createReconcilers, RECONCILED_TOPICS } from './reconcilers'
import { TABLE_STORES } from './tableStores'

export interface RootServices extends AppServices {
  /** Prepares what the screens need. After a rejection, another call tries again. */
  start(): Promise<void>
  /** Copies the clock into `deviceStore`. */
  refreshCurrentTime(): void
}

/**
 * Call it once per process, at the top level of the entry point: it registers the notification
 * listener, which Android runs without mounting any UI.
 */
export function createAppServices(dependencies: AppDependencies): RootServices {
  const { database: connection, clock, locale, logError } = dependencies
  const stores = createStoreRegistry(connection, TABLE_STORES)
  let databaseOpening: Promise<void> | null = null
  let isStarted = false
  // Android calls `start` again when it recreates the activity, possibly during a download.
  const cleanUpStorageOnce = once(cleanUpStorage)

  const services: RootServices = {
    ...dependencies,
    database: createAppDatabase(connection, publishCommit),
    stores,
    queryClient: createQueryClient(logError),
    i18n: createI18n(selectLanguage(locale)),
    reconcileDevice: createCoalescingTask(async () => {
      for (const reconcile of reconcilers) await reconcile().catch(logError)
    }),
    refreshCurrentTime: () => stores.getStore(deviceStore).setState({ now: getCurrentTime(clock) }),
    async start() {
      await ensureDatabaseOpen()
      await refreshDeviceState()
      isStarted = true
      await stores.refreshTableStores()
      services.reconcileDevice()
      cleanUpStorageOnce(services)
    },
  }
  const reconcilers = createReconcilers(services)

  function ensureDatabaseOpen(): Promise<void> {
    databaseOpening ??= openDatabase(connection).catch((error: unknown) => {
      databaseOpening = null
      throw error
    })
    return databaseOpening
  }

  async function refreshDeviceState() {
    services.refreshCurrentTime()
    const language = selectLanguage(locale)
    if (language !== services.i18n.language) await services.i18n.changeLanguage(language)
  }

  async function publishCommit(changes: ChangeSet) {
    if (isStarted) {
      await Promise.all([
        stores.refreshTableStores(changes),
        refreshDatabaseQueries(services.queryClient, changes),
      ]).catch(logError)
    }
    if (hasChangedTopic(changes, RECONCILED_TOPICS)) services.reconcileDevice()
  }

  dependencies.connectivity.subscribe(isOnline => {
    stores.getStore(deviceStore).setState({ isOnline })
  })
  dependencies.lifecycle.subscribeToForeground(async () => {
    if (!isStarted) return
    await refreshDeviceState()
    await stores.refreshTableStores().catch(logError)
    await services.reconcileDevice()
  })
  dependencies.lifecycle.subscribeToTimeChange(async () => {
    await ensureDatabaseOpen()
    await refreshDeviceState()
    await services.reconcileDevice()
  })

  dependencies.notifier.subscribe(event => {
    const preparation = ensureDatabaseOpen().then(refreshDeviceState)
    return handleNotificationEvent(services, event, preparation).catch(logError)
  })

  return services
}
