import type { DeviceCalendar, PermissionStatus } from '@/shared/ports'
import type { StoreDefinition } from '@/shared/store'

export type CalendarProblem = 'noPermission' | 'noCalendar' | 'userDeleted' | 'failed'

export interface ReminderCalendarStatus {
  /** Null when the calendar holds all of the reminder's doses. */
  problem: CalendarProblem | null
  userDeletedMarkers: readonly string[]
}

/** The outcome of the latest reconciliation. */
interface CalendarStatus {
  permission: PermissionStatus
  calendars: readonly DeviceCalendar[]
  /** Null unless the chosen calendar exists and is writable. */
  chosenCalendar: DeviceCalendar | null
  /** Has an entry for each reminder that uses the calendar. */
  statusesByReminderId: Readonly<Record<string, ReminderCalendarStatus>>
  /** The markers of the obsolete events that could not be deleted. */
  leftoverMarkers: readonly string[]
}

export const calendarStatusStore: StoreDefinition<CalendarStatus> = {
  initialState: {
    permission: 'undetermined',
    calendars: [],
    chosenCalendar: null,
    statusesByReminderId: {},
    leftoverMarkers: [],
  },
}
