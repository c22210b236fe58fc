import { getCabinetItem, upsertCabinetItems, type CabinetItem } from '@/entities/cabinet-item'
import { listDoseRecords } from '@/entities/dose-record'
import {
  getReminderById,
  getSchedule,
  listOccurrences,
  listReminders,
  type DoseReminder,
} from '@/entities/dose-reminder'
import { updateSettings } from '@/entities/settings'
import { saveReminder } from '@/features/edit-reminder'
import { recordDose } from '@/features/record-dose'
import type { IsoDate, IsoDateTime } from '@/shared/lib/date'
import { toZonedTime } from '@/shared/lib/zonedTime'
import type { DoseActionId, NotificationKind } from '@/shared/ports'
import { CALENDAR_IDS } from '../../dev/fakes/deviceState'
import { seedDatabase } from '../../dev/seedDatabase'
import { buildSchedule } from './buildReminder'
import { createTestApp, type TestAppOptions } from './testApp'

type ReminderOptions = NonNullable<Parameters<typeof buildSchedule>[0]> &
  Partial<Pick<DoseReminder, 'itemId' | 'useCalendar'>>

/** An app that holds the items `a` (Alfa 5 mg) and `b` (Beta 5 mg). Each action awaits its result. */
export async function createSyncFixture(options: TestAppOptions = {}) {
  const app = await createTestApp(options)
  const { notifier, calendar, clock } = app.device
  const getToday = () => toZonedTime(clock.getTimestamp(), clock.getTimeZone()).date
  const getReminder = async (id: string) =>
    getReminderById(await listReminders(app.services.database), id)

  async function runAction<Result>(action: Promise<Result>): Promise<Result> {
    const result = await action
    await app.waitUntilIdle()
    return result
  }

  /** `01-11 08:00`, in the device's zone. */
  function formatTime(instant: IsoDateTime) {
    const { date, time } = toZonedTime(Date.parse(instant), clock.getTimeZone())
    return `${date.slice(5)} ${time}`
  }

  async function listPending(kind: NotificationKind = 'dose') {
    return (await notifier.listPendingNotifications()).filter(entry => entry.kind === kind)
  }

  /** By default, one tablet of item `a` at 08:00 from today. */
  function addReminder({ itemId = 'a', useCalendar = false, ...schedule }: ReminderOptions = {}) {
    const input = { ...buildSchedule({ startDate: getToday(), ...schedule }), itemId, useCalendar }
    return runAction(saveReminder(app.services, { mode: 'create' }, input))
  }

  const addItems = (...items: Partial<CabinetItem>[]) =>
    runAction(seedDatabase(app.services, { items }))
  await addItems(
    { id: 'a', name: 'Alfa', strength: '5 mg' },
    { id: 'b', name: 'Beta', strength: '5 mg' },
  )

  return {
    app,
    notifier,
    calendar,
    runAction,
    addItems,
    getReminder,
    listPending,
    listPendingTimes: async (kind?: NotificationKind) =>
      (await listPending(kind)).map(({ fireAt }) => formatTime(fireAt)),
    listDisplayed: () => notifier.listDisplayedNotifications(),
    /** When each notification of `kind` sounded. */
    listAlertTimes: (kind: NotificationKind = 'dose') =>
      notifier.alerts.filter(alert => alert.kind === kind).map(alert => formatTime(alert.shownAt)),
    /** The expanded calendar events from now until the UTC midnight that starts `endDate`. */
    listEventTimes: (endDate: IsoDate) =>
      calendar
        .listOccurrences(new Date(clock.getTimestamp() + 1).toISOString(), `${endDate}T00:00Z`)
        .map(({ start }) => formatTime(start)),
    listRecords: () => listDoseRecords(app.services.database),

    async editItem(id: string, changes: Partial<CabinetItem>) {
      const item = await getCabinetItem(app.services.database, id)
      await runAction(app.runTransaction(upsertCabinetItems, [{ ...item, ...changes }]))
    },

    addReminder,
    /** As `addReminder`, with its events in the device's local calendar. */
    async addCalendarReminder(reminderOptions: ReminderOptions = {}) {
      await runAction(app.runTransaction(updateSettings, { calendarId: CALENDAR_IDS.local }))
      return addReminder({ ...reminderOptions, useCalendar: true })
    },

    async editReminder(reminderId: string, { times, ...changes }: ReminderOptions) {
      const reminder = await getReminder(reminderId)
      const input = {
        ...getSchedule(reminder),
        itemId: reminder.itemId,
        useCalendar: reminder.useCalendar,
        ...changes,
        ...(times && { doseTimes: buildSchedule({ times, quantity: changes.quantity }).doseTimes }),
      }
      return runAction(saveReminder(app.services, { mode: 'edit', reminderId }, input))
    },

    /** Takes, in the app, the first of today's doses of each reminder. */
    async takeFirstDoses(...reminders: DoseReminder[]) {
      const occurrences = reminders.map(
        reminder => listOccurrences(reminder, getToday(), getToday())[0]!,
      )
      return runAction(recordDose(app.services, { occurrences, status: 'taken' }))
    },

    /** Presses an action of the newest displayed notification, and returns that notification. */
    async pressAction(actionId: DoseActionId) {
      const notification = (await notifier.listDisplayedNotifications()).at(-1)!
      await runAction(notifier.pressAction(notification, actionId))
      return notification
    },
  }
}
