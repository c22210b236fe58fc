export { AlertSettingsScreen } from './AlertSettingsScreen'
