import { listOccurrences } from '@/entities/dose-reminder'
import { updateSettings } from '@/entities/settings'
import { recordDose } from '@/features/record-dose'
import { seedDatabase } from '../../dev/seedDatabase'
import { CALENDAR_IDS, createConnectedApp, type TestAppOptions } from '../helpers'
import { FIXTURE_GTINS } from '../register'

export const INITIAL_TABLET_COUNT = 60

export type FaultFixture = Awaited<ReturnType<typeof createFaultFixture>>

/**
 * `item` has a photo and a reminder in the calendar, at 08:00 from 10 to 13 January. It is 08:04 on
 * the 11th: the first dose is taken, and the notification of the second is on screen.
 */
export async function createFaultFixture(options?: TestAppOptions) {
  const { app, register } = await createConnectedApp({ ...options, now: '2027-01-10T08:04' })
  await app.device.files.writeFile('photos/alfa.jpg', Uint8Array.of(1))
  await app.runTransaction(updateSettings, { calendarId: CALENDAR_IDS.local })
  const { items, reminders } = await seedDatabase(app.services, {
    items: [
      { id: 'alfa', name: 'Alfa', packCount: 2, photoPath: 'photos/alfa.jpg' },
      { id: 'beta', name: 'Beta', gtin: FIXTURE_GTINS.paracetamol },
    ],
    reminders: [
      { itemId: 'alfa', startDate: '2027-01-10', endDate: '2027-01-13', useCalendar: true },
    ],
  })
  const reminder = reminders[0]!
  const [takenDose, dueDose] = listOccurrences(reminder, '2027-01-10', '2027-01-11')
  await recordDose(app.services, { occurrences: [takenDose!], status: 'taken' })
  await app.advanceTo('2027-01-11T08:04')

  return {
    app,
    register,
    item: items[0]!,
    otherItem: items[1]!,
    reminder,
    takenDose: takenDose!,
    dueDose: dueDose!,
    notification: (await app.device.notifier.listDisplayedNotifications())[0]!,
  }
}
