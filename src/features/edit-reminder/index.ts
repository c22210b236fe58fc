export { ReminderPlanError, saveReminder } from './model/saveReminder'
export { ReminderEditor } from './ui/ReminderEditor'
