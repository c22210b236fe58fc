export * from './ExpirySettingsScreen'
