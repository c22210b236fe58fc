import { upsertCabinetItems } from '@/entities/cabinet-item'
import {
  findFirstOccurrence,
  findLastOccurrence,
  getReminderById,
  getReminderStatus,
  getSchedule,
  listOccurrences,
  reminderStore,
} from '@/entities/dose-reminder'
import { saveReminder } from '@/features/edit-reminder'
import { recordDose } from '@/features/record-dose'
import type { TimeOfDay } from '@/shared/lib/date'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import type { ReminderEditorParams } from '@/shared/navigation'
import { buildCabinetItem } from './buildCabinetItem'
import { buildSchedule } from './buildReminder'
import { createTestApp } from './testApp'

type ScheduleOptions = Parameters<typeof buildSchedule>[0]

/** An app with one item and no reminders. New reminders start on the clock's date. */
export async function createReminderFixture(now = '2027-01-11T07:00') {
  const app = await createTestApp({ now })
  const item = buildCabinetItem()
  await app.runTransaction(upsertCabinetItems, [item])

  const getNow = () => getCurrentTime(app.services.clock)
  const getReminder = (id: string) => getReminderById(app.getState(reminderStore), id)

  async function saveSchedule(target: ReminderEditorParams, options: ScheduleOptions) {
    const schedule = buildSchedule({ startDate: getNow().date, ...options })
    const input = { ...schedule, itemId: item.id, useCalendar: false }
    return (await saveReminder(app.services, target, input)).id
  }

  return {
    app,
    getReminder,
    saveSchedule,
    createReminder: (options?: ScheduleOptions) => saveSchedule({ mode: 'create' }, options),
    addStep: (reminderId: string, options: ScheduleOptions) =>
      saveSchedule({ mode: 'nextStep', reminderId }, options),
    editReminder(reminderId: string, changes: ScheduleOptions) {
      const { doseTimes, ...fields } = getSchedule(getReminder(reminderId))
      const times = doseTimes.map(({ time }) => time)
      return saveSchedule({ mode: 'edit', reminderId }, { ...fields, times, ...changes })
    },
    takeDose(id: string, time: TimeOfDay) {
      const { date } = getNow()
      const doses = listOccurrences(getReminder(id), date, date)
      const occurrences = doses.filter(dose => dose.time === time)
      return recordDose(app.services, { occurrences, status: 'taken' })
    },
    getStatus: (id: string) => getReminderStatus(getReminder(id), getNow()),
    /** The dates of the first and the last dose. */
    getDateRange: (id: string) =>
      [findFirstOccurrence, findLastOccurrence].map(find => find(getReminder(id))?.date ?? null),
  }
}
