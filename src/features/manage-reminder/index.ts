export * from './model/reminderActions'
