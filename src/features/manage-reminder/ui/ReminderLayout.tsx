import { useNavigation } from '@react-navigation/native'
import { compact } from 'es-toolkit'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import {
  getCurrentRevision,
  getReminderStatus,
  useReminders,
  type DoseReminder,
} from '@/entities/dose-reminder'
import { useCurrentTime } from '@/shared/services'
import { Button, StackLayout, type MenuItem } from '@/shared/ui'
import { useReminderActions } from './useReminderActions'

interface ReminderLayoutProps {
  reminder: DoseReminder
  title: string
  children: ReactNode
}

/** A screen layout whose menu and bottom bar hold the actions that `reminder` allows. */
export function ReminderLayout({ reminder, title, children }: ReminderLayoutProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { setEnabled, requestFinish, requestDelete, openEditor } = useReminderActions(reminder)
  const status = getReminderStatus(reminder, useCurrentTime())
  const isPaused = status === 'paused'
  const isLastStep = !useReminders().some(other => other.previousReminderId === reminder.id)

  const menuItems = compact<MenuItem | false>([
    isLastStep && {
      label: t('reminders.actions.addNextStep'),
      detail: t('reminders.actions.addNextStepDetail'),
      icon: 'stairs-down',
      onPress: () => openEditor('nextStep'),
    },
    {
      label: t('reminders.actions.openItem'),
      icon: 'medical-bag',
      onPress: () => navigation.navigate('ItemDetail', { itemId: reminder.itemId }, { pop: true }),
    },
    {
      label: t('reminders.actions.delete'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: requestDelete,
    },
  ])

  const editAction = { label: t('common.actions.edit'), onPress: () => openEditor('edit') }
  const actions =
    status === 'finished' ? (
      <>
        {/* A course that reached its end can be extended; one that the user finished cannot. */}
        {getCurrentRevision(reminder).state !== 'finished' && (
          <Button {...editAction} variant="outline" />
        )}
        <Button label={t('reminders.actions.restart')} onPress={() => openEditor('restart')} />
      </>
    ) : (
      <>
        <Button
          label={t(`reminders.actions.${isPaused ? 'resume' : 'pause'}`)}
          variant="outline"
          onPress={() => setEnabled(isPaused)}
        />
        <Button label={t('reminders.actions.finish')} variant="outline" onPress={requestFinish} />
        <Button {...editAction} />
      </>
    )

  return (
    <StackLayout title={title} menuItems={menuItems} actions={actions}>
      {children}
    </StackLayout>
  )
}
