export { ReminderEditorScreen } from './ReminderEditorScreen'
