export * from './api/settingsRepository'
export * from './model/settings'
export * from './model/settingsStore'
