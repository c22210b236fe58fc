import type { QueryClient } from '@tanstack/react-query'
import type { i18n } from 'i18next'
import { createContext, use } from 'react'
import type { AppDatabase } from '@/shared/database'
import type { AppDependencies } from '@/shared/ports'
import type { StoreRegistry } from '@/shared/store'

/** What feature actions receive. It needs no React, so the background handler uses it too. */
export interface AppServices extends Omit<AppDependencies, 'database'> {
  database: AppDatabase
  stores: StoreRegistry
  queryClient: QueryClient
  i18n: i18n
  /**
   * Makes the device's notifications and calendar match the database. Commits and foregrounding
   * already call it; call it after a permission request, or to wait for the result. Never rejects.
   */
  reconcileDevice(): Promise<void>
}

export const AppServicesContext = createContext<AppServices | null>(null)

export function useServices(): AppServices {
  const services = use(AppServicesContext)
  if (!services) throw new Error('useServices must be called inside AppServicesContext')
  return services
}
