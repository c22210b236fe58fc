import { useTranslation } from 'react-i18next'
import { useCabinet } from '@/entities/cabinet-item'
import { ReminderEditor } from '@/features/edit-reminder'
import { useCalendarOptIn } from '@/features/sync-calendar'
import type { StackScreenProps } from '@/shared/navigation'
import { Button, EmptyState, ScrollContent, StackLayout } from '@/shared/ui'

export function ReminderEditorScreen({ route, navigation }: StackScreenProps<'ReminderEditor'>) {
  const { t } = useTranslation()
  const { items } = useCabinet()
  const calendarOptIn = useCalendarOptIn()
  if (items.length > 0) {
    return <ReminderEditor target={route.params} calendarOptIn={calendarOptIn} />
  }

  return (
    <StackLayout title={t('reminders.editor.titles.create')}>
      <ScrollContent>
        <EmptyState
          icon="medical-bag"
          title={t('reminders.editor.noItemsTitle')}
          message={t('reminders.editor.noItemsMessage')}
        >
          <Button
            label={t('reminders.editor.addMedicine')}
            onPress={() => navigation.replace('AddMedicine', { step: 'scan' })}
          />
        </EmptyState>
      </ScrollContent>
    </StackLayout>
  )
}
