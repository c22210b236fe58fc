export { CalendarSettingsScreen } from './CalendarSettingsScreen'
