import { useStoreState } from '@/shared/services'
import type { TableStoreDefinition } from '@/shared/store'
import { getSettings } from '../api/settingsRepository'
import { DEFAULT_SETTINGS, type Settings } from './settings'

export const settingsStore: TableStoreDefinition<Settings> = {
  initialState: DEFAULT_SETTINGS,
  topics: ['settings'],
  load: getSettings,
}

export function useSettings(): Settings {
  return useStoreState(settingsStore)
}
