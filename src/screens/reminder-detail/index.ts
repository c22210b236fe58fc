export { ReminderDetailScreen } from './ReminderDetailScreen'
