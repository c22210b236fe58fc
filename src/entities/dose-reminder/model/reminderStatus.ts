import type { ZonedTime } from '@/shared/lib/zonedTime'
import { getRevisionOnDate, type DoseReminder } from './doseReminder'
import { countDueOccurrences, findNextOccurrence } from './occurrenceQueries'

export type ReminderStatus = 'upcoming' | 'active' | 'paused' | 'finished'

export function getReminderStatus(reminder: DoseReminder, now: ZonedTime): ReminderStatus {
  const { state, startDate, endDate, doseCount } = getRevisionOnDate(reminder, now.date)
  switch (state) {
    case 'finished':
      return 'finished'
    case 'waiting':
      // Deleting an item deletes its steps; the user then has to resume the step that followed.
      return reminder.previousReminderId ? 'upcoming' : 'paused'
    case 'paused': {
      const isEndDatePast = endDate !== null && endDate < now.date
      const isCountReached = doseCount !== null && countDueOccurrences(reminder, now) >= doseCount
      return isEndDatePast || isCountReached ? 'finished' : 'paused'
    }
    case 'enabled':
      if (!findNextOccurrence(reminder, now)) return 'finished'
      return startDate > now.date ? 'upcoming' : 'active'
  }
}
