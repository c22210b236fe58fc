import { groupBy, orderBy, partition } from 'es-toolkit'
import type { CabinetItem } from '@/entities/cabinet-item'
import { findLastOccurrence, type DoseReminder } from '@/entities/dose-reminder'
import type { Formatter } from '@/shared/i18n'
import { getDisplayStatus, type StatusContext } from './displayStatus'

/** The reminders of one medicine that are all finished or all not finished. */
export interface ReminderGroup {
  item: CabinetItem
  reminders: DoseReminder[]
}

/** Current groups are ordered by name, and finished ones from the most recent. */
export function groupReminders(
  reminders: readonly DoseReminder[],
  itemsById: ReadonlyMap<string, CabinetItem>,
  context: StatusContext,
  { compareNames }: Formatter,
): { currentGroups: ReminderGroup[]; finishedGroups: ReminderGroup[] } {
  const getItem = (reminder: DoseReminder) => itemsById.get(reminder.itemId)!
  const groupByMedicine = (members: DoseReminder[]) =>
    Object.values(groupBy(members, reminder => getItem(reminder).medicineKey)).map(group => ({
      item: getItem(group[0]!),
      reminders: group,
    }))

  const [finishedReminders, currentReminders] = partition(
    reminders.filter(({ itemId }) => itemsById.has(itemId)),
    reminder => getDisplayStatus(reminder, context) === 'finished',
  )
  const getLastDate = (reminder: DoseReminder) => findLastOccurrence(reminder)?.date ?? ''
  return {
    currentGroups: groupByMedicine(currentReminders).sort((first, second) =>
      compareNames(first.item.name, second.item.name),
    ),
    finishedGroups: groupByMedicine(orderBy(finishedReminders, [getLastDate], ['desc'])),
  }
}
