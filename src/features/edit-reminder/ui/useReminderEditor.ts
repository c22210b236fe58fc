import { valibotResolver } from '@hookform/resolvers/valibot'
import { StackActions, useNavigation } from '@react-navigation/native'
import { useMemo, useRef, useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import * as v from 'valibot'
import { useCabinetItem } from '@/entities/cabinet-item'
import { useDayContext, useDueDoses } from '@/entities/dose-record'
import { describeReminderStatus, useReminder, useReminders } from '@/entities/dose-reminder'
import type { ReminderEditorParams } from '@/shared/navigation'
import { requestNotificationPermission, useServices } from '@/shared/services'
import { useAction, useDiscardGuard, useToast } from '@/shared/ui'
import { getInitialFormValues } from '../model/initialFormValues'
import { createReminderFormSchema } from '../model/reminderForm'
import { planReminder, type ReminderInput } from '../model/reminderPlan'
import { saveReminder } from '../model/saveReminder'
import type { CalendarOptIn } from './CalendarField'
import { usePlanConfirmation } from './usePlanConfirmation'

export function useReminderEditor(target: ReminderEditorParams, calendarOptIn: CalendarOptIn) {
  const services = useServices()
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  const showToast = useToast()
  const confirmPlan = usePlanConfirmation()
  const context = useDayContext()
  const dueDoses = useDueDoses()
  const reminders = useReminders()
  const reminder = useReminder(target.mode === 'create' ? undefined : target.reminderId)
  const item = useCabinetItem(target.mode === 'create' ? target.itemId : reminder?.itemId)

  const schema = useMemo(() => createReminderFormSchema(context.now), [context.now])
  const [defaultValues] = useState(() =>
    getInitialFormValues({ mode: target.mode, item, reminder, today: context.now.date }, i18n),
  )
  const form = useForm({
    defaultValues,
    resolver: valibotResolver(schema),
    criteriaMode: 'all',
  })
  const allowLeaving = useDiscardGuard(form.formState)
  // The screen still receives taps during its closing transition.
  const isSavedRef = useRef(false)

  const createPlan = (input: ReminderInput) => planReminder(reminders, target, input, context)

  async function submit(input: ReminderInput) {
    if (isSavedRef.current) return
    const plan = createPlan(input)
    if (plan.issue) return showToast({ title: t(`reminders.issues.${plan.issue}`), isError: true })
    if (!(await confirmPlan(plan))) return

    const calendarWarning = input.useCalendar ? await calendarOptIn.getSaveWarning() : null
    const savedReminder = await saveReminder(services, target, input)
    isSavedRef.current = true
    allowLeaving()
    // The screen below would still show the finished course and offer to start it again.
    if (target.mode === 'restart') {
      navigation.dispatch(StackActions.popTo('ReminderDetail', { reminderId: savedReminder.id }))
    } else navigation.goBack()
    // "Next dose tomorrow" would suggest that nothing is due now.
    const statusText = dueDoses.some(({ reminderId }) => reminderId === savedReminder.id)
      ? undefined
      : describeReminderStatus(savedReminder, context, i18n)
    showToast({ title: t('reminders.toast.saved'), message: calendarWarning ?? statusText })
    await requestNotificationPermission(services)
  }

  const showInvalidToast = () => showToast({ title: t('reminders.toast.invalid'), isError: true })
  const [save, isSaving] = useAction(() => form.handleSubmit(submit, showInvalidToast)())
  const parseResult = v.safeParse(schema, useWatch({ control: form.control }))

  return {
    form,
    /** Null while a field is invalid. */
    plan: parseResult.success ? createPlan(parseResult.output) : null,
    isStep:
      target.mode === 'nextStep' || (target.mode === 'edit' && !!reminder?.previousReminderId),
    save,
    isSaving,
  }
}
