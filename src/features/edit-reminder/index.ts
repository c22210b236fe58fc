export { ReminderPlanError, saveReminder } from './model/saveReminder'
