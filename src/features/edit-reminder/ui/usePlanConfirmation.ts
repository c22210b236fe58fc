import { useTranslation } from 'react-i18next'
import { getItemTitle, useCabinet } from '@/entities/cabinet-item'
import { useDayContext } from '@/entities/dose-record'
import {
  describeDosage,
  describeSchedule,
  getSchedule,
  useReminders,
} from '@/entities/dose-reminder'
import { useFormatter } from '@/shared/i18n'
import { useDialog } from '@/shared/ui'
import { listDuplicateReminders, type DuplicateReminder } from '../model/duplicateReminders'
import { describeFrequencyWarning } from '../model/frequencyWarning'
import type { ReminderPlan } from '../model/reminderPlan'

/** Returns a function that resolves with true when the user accepts every warning about `plan`. */
export function usePlanConfirmation() {
  const { t, i18n } = useTranslation()
  const formatter = useFormatter()
  const { showDialog, confirmAction } = useDialog()
  const reminders = useReminders()
  const { itemsById } = useCabinet()
  const context = useDayContext()

  async function confirmFrequency(plan: ReminderPlan) {
    const { dosageNote } = itemsById.get(plan.reminder.itemId)!
    const message = describeFrequencyWarning(plan, dosageNote, context, i18n)
    if (!message) return true
    return showDialog({
      title: t('reminders.frequency.title'),
      message,
      choices: [
        { value: false, label: t('reminders.frequency.change') },
        { value: true, label: t('reminders.duplicate.confirm') },
      ],
    })
  }

  function describeDuplicate({ reminder, item }: DuplicateReminder) {
    const schedule = getSchedule(reminder)
    return [
      getItemTitle(item),
      describeDosage(schedule, formatter),
      describeSchedule(schedule, i18n),
    ].join('\n')
  }

  async function confirmDuplicates(plan: ReminderPlan) {
    const duplicates = listDuplicateReminders(plan, { reminders, itemsById }, context.now)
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

  return async (plan: ReminderPlan) => (await confirmFrequency(plan)) && confirmDuplicates(plan)
}
