import type { CabinetItem } from '@/entities/cabinet-item'
import { compareMedicineKeys, compareSubstances } from '@/entities/catalog-product'
import type { DoseSources } from '@/entities/dose-record'
import {
  findLastOccurrence,
  findNextOccurrence,
  getCurrentRevision,
  getReminderStatus,
  isSamePerson,
  type DoseReminder,
} from '@/entities/dose-reminder'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import type { ReminderPlan } from './reminderPlan'

export interface DuplicateReminder {
  reminder: DoseReminder
  item: CabinetItem
  /** False when the medicines only have an active substance in common. */
  isSameMedicine: boolean
}

/**
 * Lists the reminders that could give the same person the same substance while the planned one
 * runs. For an edit it leaves out those that were duplicates already, and so were accepted.
 */
export function listDuplicateReminders(
  { reminder, storedReminder, steps }: ReminderPlan,
  { reminders, itemsById }: DoseSources,
  now: ZonedTime,
): DuplicateReminder[] {
  const plannedItem = itemsById.get(reminder.itemId)
  return reminders.flatMap(other => {
    const item = itemsById.get(other.itemId)
    if (!item || !plannedItem || steps.some(step => step.id === other.id)) return []
    if (!isConcurrent(reminder, other, now)) return []
    if (storedReminder && isConcurrent(storedReminder, other, now)) return []

    const isSameMedicine =
      compareMedicineKeys(item.medicineKey, plannedItem.medicineKey) !== 'different'
    const isRelated =
      compareSubstances(item.activeSubstances, plannedItem.activeSubstances) !== 'unrelated'
    return isSameMedicine || isRelated ? { reminder: other, item, isSameMedicine } : []
  })
}

function isConcurrent(first: DoseReminder, second: DoseReminder, now: ZonedTime): boolean {
  return (
    isSamePerson(getCurrentRevision(first).personName, getCurrentRevision(second).personName) &&
    !isEndedBefore(first, second, now) &&
    !isEndedBefore(second, first, now)
  )
}

/** A paused reminder can be resumed at any time, so it has no known end. */
function isEndedBefore(reminder: DoseReminder, other: DoseReminder, now: ZonedTime): boolean {
  if (getReminderStatus(reminder, now) === 'finished') return true
  const isEnabled = getCurrentRevision(reminder).state === 'enabled'
  const lastOccurrence = findLastOccurrence(reminder)
  const otherNextOccurrence = findNextOccurrence(other, now)
  if (!isEnabled || !lastOccurrence || !otherNextOccurrence) return false
  return otherNextOccurrence.doseNumber === 1 && lastOccurrence.date < otherNextOccurrence.date
}
