export const REMINDER_SCHEMA: string[] = []
