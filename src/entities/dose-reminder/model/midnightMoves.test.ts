import { recordDose } from '@/features/record-dose'
import { WEEKDAYS } from '@/shared/lib/date'
import { createSyncFixture } from '../../../../test/helpers/syncFixture'
import { listOccurrences } from './occurrenceQueries'

test.each([
  ['22:00', '00:00', '01-11T21:00', ['01-12 00:00', '01-13 00:00']],
  ['22:00', '00:00', '01-11T22:30', ['01-13 00:00']],
  ['23:30', '00:30', '01-12T00:10', ['01-13 00:30']],
  ['00:00', '22:00', '01-11T21:00', ['01-11 22:00', '01-12 22:00']],
  ['00:00', '22:00', '01-11T22:30', ['01-12 00:00', '01-12 22:00']],
  ['00:30', '23:30', '01-12T00:10', ['01-12 00:30', '01-12 23:30']],
])(
  'moving %s to %s at %s leaves one dose a night',
  async (oldTime, newTime, now, expectedTimes) => {
    const fixture = await createSyncFixture({ now: '2027-01-09T12:00' })
    const { id } = await fixture.addCalendarReminder({ times: [oldTime] })
    await fixture.app.advanceTo(`2027-${now}`)
    fixture.notifier.alerts.length = 0

    await fixture.editReminder(id, { times: [newTime] })
    await fixture.editReminder(id, { endDate: '2027-02-01' })
    expect(fixture.listEventTimes('2027-01-13')).toEqual(expectedTimes)
    await fixture.app.advanceTo('2027-01-13T01:00')
    expect(fixture.listAlertTimes()).toEqual(expectedTimes)
    expect((await fixture.listDisplayed()).map(({ id: displayedId }) => displayedId)).toEqual(
      expect.arrayContaining(fixture.notifier.alerts.map(alert => alert.id)),
    )
  },
)

test.each([
  ['22:00', '00:00', ['01-12 22:00']],
  ['00:00', '22:00', ['01-12 00:00', '01-13 00:00']],
])('moving %s to %s and back at 22:30 changes nothing', async (oldTime, newTime, expectedTimes) => {
  const fixture = await createSyncFixture({ now: '2027-01-09T12:00' })
  const { id } = await fixture.addCalendarReminder({ times: [oldTime] })
  await fixture.app.advanceTo('2027-01-11T22:30')
  for (const time of [newTime, oldTime]) await fixture.editReminder(id, { times: [time] })
  expect(fixture.listEventTimes('2027-01-13')).toEqual(expectedTimes)
})

test.each([
  ['sounds after its time moves to midnight', ['00:00', '14:00'], ['01-11 22:00', '01-11 22:15']],
  ['is cancelled when its time is removed', ['14:00'], ['01-11 22:00']],
])('the snooze of a 22:00 dose %s', async (_name, times, expectedTimes) => {
  const fixture = await createSyncFixture({ now: '2027-01-11T21:00' })
  const { id } = await fixture.addReminder({ times: ['14:00', '22:00'] })
  await fixture.app.advanceTo('2027-01-11T22:00')
  await fixture.pressAction('snooze')
  await fixture.editReminder(id, { times })
  await fixture.app.advanceTo('2027-01-12T06:00')
  expect(fixture.listAlertTimes()).toEqual(expectedTimes)
})

test('a dose that kept its old time for one night stays due after another edit', async () => {
  const fixture = await createSyncFixture({ now: '2027-01-09T12:00' })
  const { id } = await fixture.addReminder({ times: ['00:30'] })
  await fixture.app.advanceTo('2027-01-11T23:45')
  await fixture.editReminder(id, { times: ['23:30'] })
  await fixture.app.advanceTo('2027-01-12T00:40')
  await fixture.editReminder(id, { times: ['23:30'], quantity: 200 })
  expect(await fixture.listDisplayed()).toMatchObject([
    { id: 'dose/2027-01-12/00:30', body: 'Alfa 5 mg: 2 tablets' },
  ])
})

test.each([
  ['an interval of one day', { scheduleKind: 'interval', intervalDays: 1 }],
  ['all seven weekdays', { scheduleKind: 'weekdays', weekdays: WEEKDAYS }],
])('with %s, a due 23:30 dose is not repeated at 00:30', async (_description, recurrence) => {
  const fixture = await createSyncFixture()
  const { id } = await fixture.addReminder({ times: ['23:30'], ...recurrence })
  await fixture.app.advanceTo('2027-01-11T23:45')
  await fixture.editReminder(id, { times: ['00:30'] })
  expect((await fixture.listPendingTimes())[0]).toBe('01-13 00:30')
})

test('a 00:30 dose that is taken at 23:00 and moved to 23:30 is not asked for again', async () => {
  const fixture = await createSyncFixture({ now: '2027-01-11T23:00' })
  const reminder = await fixture.addReminder({ times: ['00:30'] })
  const occurrences = listOccurrences(reminder, '2027-01-12', '2027-01-12')
  await recordDose(fixture.app.services, { occurrences, status: 'taken' })
  await fixture.editReminder(reminder.id, { times: ['23:30'] })
  expect((await fixture.listPendingTimes())[0]).toBe('01-12 23:30')
})

test.each([
  ['00:30', '23:30', '01-18 23:30'],
  ['23:30', '00:30', '01-11 23:30'],
])(
  'a Monday dose that moves from %s to %s stays on its date',
  async (oldTime, newTime, expectedTime) => {
    const fixture = await createSyncFixture({ now: '2027-01-10T12:00' })
    const { id } = await fixture.addReminder({
      times: [oldTime],
      scheduleKind: 'weekdays',
      weekdays: [1],
    })
    await fixture.app.advanceTo('2027-01-11T15:00')
    await fixture.editReminder(id, { times: [newTime] })
    expect((await fixture.listPendingTimes())[0]).toBe(expectedTime)
  },
)
