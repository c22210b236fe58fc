import { useTranslation } from 'react-i18next'
import { getItemTitle, useCabinet, type CabinetItem } from '@/entities/cabinet-item'
import { useReminders } from '@/entities/dose-reminder'
import { ListCard, SectionHeader } from '@/shared/ui'
import { getDisplayStatus, useStatusContext } from '../model/displayStatus'
import { ReminderRow } from './ReminderRow'

/** The unfinished reminders that draw on `item`, whichever pack of the medicine they name. */
export function ItemReminders({ item }: { item: CabinetItem }) {
  const { t } = useTranslation()
  const { itemsById } = useCabinet()
  const context = useStatusContext()
  const reminders = useReminders().filter(
    reminder =>
      itemsById.get(reminder.itemId)?.medicineKey === item.medicineKey &&
      getDisplayStatus(reminder, context) !== 'finished',
  )
  if (reminders.length === 0) return null

  return (
    <>
      <SectionHeader title={t('common.tabs.reminders')} />
      <ListCard>
        {reminders.map(reminder => (
          <ReminderRow
            key={reminder.id}
            reminder={reminder}
            medicineTitle={getItemTitle(item)}
            context={context}
          />
        ))}
      </ListCard>
    </>
  )
}
