import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { getReminderStatus, useReminders, type DoseReminder } from '@/entities/dose-reminder'
import { useCurrentTime, useServices } from '@/shared/services'
import { useAction, useDialog, useToast } from '@/shared/ui'
import {
  deleteReminder,
  finishReminder,
  pauseReminder,
  resumeReminder,
} from '../model/reminderActions'

/** The reminder's actions with their confirmations and toasts. */
export function useReminderActions({ id }: DoseReminder) {
  const services = useServices()
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showToast = useToast()
  const { confirmAction } = useDialog()
  const reminders = useReminders()
  const now = useCurrentTime()

  function getDialogTexts(dialog: 'finishDialog' | 'deleteDialog') {
    const hasUpcomingStep = reminders.some(
      other => other.previousReminderId === id && getReminderStatus(other, now) === 'upcoming',
    )
    const message = t(`reminders.${dialog}.message`)
    return {
      title: t(`reminders.${dialog}.title`),
      message: hasUpcomingStep ? `${message}\n\n${t('reminders.nextStepNote')}` : message,
    }
  }

  const [setEnabled] = useAction(async (isEnabled: boolean) => {
    await (isEnabled ? resumeReminder : pauseReminder)(services, id)
    showToast({ title: t(`reminders.toast.${isEnabled ? 'resumed' : 'paused'}`) })
  })

  const [requestFinish] = useAction(async () => {
    const confirmLabel = t('reminders.finishDialog.confirm')
    if (!(await confirmAction({ ...getDialogTexts('finishDialog'), confirmLabel }))) return
    await finishReminder(services, id)
    showToast({ title: t('reminders.toast.finished') })
  })

  const [requestDelete] = useAction(async () => {
    const texts = { ...getDialogTexts('deleteDialog'), confirmLabel: t('common.actions.delete') }
    if (!(await confirmAction({ ...texts, isDestructive: true }))) return
    await deleteReminder(services, id)
    navigation.goBack()
    showToast({ title: t('reminders.toast.deleted') })
  })

  const openEditor = (mode: 'edit' | 'restart' | 'nextStep') =>
    navigation.navigate('ReminderEditor', { mode, reminderId: id })

  return { setEnabled, requestFinish, requestDelete, openEditor }
}
