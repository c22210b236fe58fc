import { listRemindersByIds, upsertReminders } from '@/entities/dose-reminder'
import type { AppServices } from '@/shared/services'
import { deleteLinks, markLinksObsolete } from '../api/calendarEventLinkRepository'
import { calendarStatusStore } from './calendarStatus'

function getCalendarStatus({ stores }: AppServices) {
  return stores.getStore(calendarStatusStore).getState()
}

/** Creates the events of the reminder that the user deleted in the calendar app. */
export async function restoreDeletedEvents(services: AppServices, reminderId: string) {
  const status = getCalendarStatus(services).statusesByReminderId[reminderId]
  await services.database.runTransaction(transaction =>
    markLinksObsolete(transaction, status?.userDeletedMarkers ?? []),
  )
  await services.reconcileDevice()
}

/** Stops retrying the deletion of events that the user has deleted in the calendar app instead. */
export async function discardLeftoverLinks(services: AppServices) {
  await services.database.runTransaction(transaction =>
    deleteLinks(transaction, getCalendarStatus(services).leftoverMarkers),
  )
  await services.reconcileDevice()
}

export async function enableCalendar(services: AppServices, reminderId: string) {
  await services.database.runTransaction(async transaction => {
    const reminders = await listRemindersByIds(transaction, [reminderId])
    await upsertReminders(
      transaction,
      reminders.map(reminder => ({ ...reminder, useCalendar: true })),
    )
  })
  await services.reconcileDevice()
}
