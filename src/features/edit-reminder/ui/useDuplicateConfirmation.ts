import { useTranslation } from 'react-i18next'
import { getItemTitle, useCabinet } from '@/entities/cabinet-item'
import {
  describeDosage,
  describeSchedule,
  getSchedule,
  useReminders,
} from '@/entities/dose-reminder'
import { useFormatter } from '@/shared/i18n'
import { useCurrentTime } from '@/shared/services'
import { useDialog } from '@/shared/ui'
import { listDuplicateReminders, type DuplicateReminder } from '../model/duplicateReminders'
import type { ReminderPlan } from '../model/reminderPlan'

/** Returns a function that resolves with true when `plan` has no duplicate or the user accepts it. */
export function useDuplicateConfirmation() {
  const { t, i18n } = useTranslation()
  const formatter = useFormatter()
  const { confirmAction } = useDialog()
  const reminders = useReminders()
  const { itemsById } = useCabinet()
  const now = useCurrentTime()

  function describeDuplicate({ reminder, item }: DuplicateReminder) {
    const schedule = getSchedule(reminder)
    return [
      getItemTitle(item),
      describeDosage(schedule, formatter),
      describeSchedule(schedule, i18n),
    ].join('\n')
  }

  return async (plan: ReminderPlan): Promise<boolean> => {
    const duplicates = listDuplicateReminders(plan, { reminders, itemsById }, now)
    if (duplicates.length === 0) return true
    const kind = duplicates.some(({ isSameMedicine }) => isSameMedicine) ? 'medicine' : 'substance'
    return confirmAction({
      title: t(`reminders.duplicate.${kind}Title`),
      message: [...duplicates.map(describeDuplicate), t('reminders.duplicate.message')].join(
        '\n\n',
      ),
      confirmLabel: t('reminders.duplicate.confirm'),
    })
  }
}
