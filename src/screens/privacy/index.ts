export * from './PrivacyScreen'
