import { useTranslation } from 'react-i18next'
import { getItemTitle, useCabinetItem } from '@/entities/cabinet-item'
import { useReminder } from '@/entities/dose-reminder'
import { DoseMonthGrid } from '@/features/manage-history'
import { CourseCard, ReminderLayout, StepList } from '@/features/manage-reminder'
import { useDoseEditor } from '@/features/record-dose'
import type { StackScreenProps } from '@/shared/navigation'
import { EmptyState, ScrollContent, StackLayout } from '@/shared/ui'
import { StatusCard } from './StatusCard'

export function ReminderDetailScreen({ route }: StackScreenProps<'ReminderDetail'>) {
  const { t } = useTranslation()
  const reminder = useReminder(route.params.reminderId)
  const item = useCabinetItem(reminder?.itemId)
  const editDose = useDoseEditor()

  if (!reminder || !item) {
    return (
      <StackLayout title={t('common.tabs.reminders')}>
        <EmptyState icon="bell-off-outline" title={t('reminders.detail.missing')} />
      </StackLayout>
    )
  }
  return (
    <ReminderLayout key={reminder.id} reminder={reminder} title={getItemTitle(item)}>
      <ScrollContent>
        <CourseCard reminder={reminder} />
        <StatusCard reminder={reminder} item={item} />
        <StepList reminder={reminder} />
        <DoseMonthGrid reminder={reminder} onSelectDose={editDose} />
      </ScrollContent>
    </ReminderLayout>
  )
}
