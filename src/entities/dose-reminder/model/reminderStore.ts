import { useStoreState } from '@/shared/services'
import type { TableStoreDefinition } from '@/shared/store'
import { listReminders } from '../api/reminderRepository'
import type { DoseReminder } from './doseReminder'

export const reminderStore: TableStoreDefinition<readonly DoseReminder[]> = {
  initialState: [],
  topics: ['doseReminders'],
  load: listReminders,
}

export function useReminders(): readonly DoseReminder[] {
  return useStoreState(reminderStore)
}

export function useReminder(id: string | undefined): DoseReminder | undefined {
  return useStoreState(reminderStore, reminders => reminders.find(reminder => reminder.id === id))
}
