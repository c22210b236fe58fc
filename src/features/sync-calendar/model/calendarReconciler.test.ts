import { deleteReminder, finishReminder } from '@/features/manage-reminder'
import { removeItems } from '@/features/remove-item/model/removeItems'
import { CALENDAR_IDS } from '../../../../test/helpers'
import { createSyncFixture } from '../../../../test/helpers/syncFixture'
import { hasCalendarEvents, listLinks } from '../api/calendarEventLinkRepository'
import { discardLeftoverLinks, restoreDeletedEvents } from './calendarActions'
import { chooseCalendar } from './calendarChoice'
import { calendarStatusStore } from './calendarStatus'

const getProblem = (app, { id }) =>
  app.getState(calendarStatusStore).statusesByReminderId[id].problem
const countLeftovers = app => app.getState(calendarStatusStore).leftoverMarkers.length
const listValues = (calendar, field) => calendar.listSeries().map(series => series[field])

/** A reminder at 08:00 and 20:00 is in the local calendar. */
async function createFixture(schedule = {}, options = {}) {
  const fixture = await createSyncFixture(options)
  const reminder = await fixture.addCalendarReminder({ times: ['08:00', '20:00'], ...schedule })
  fixture.calendar.writes.length = 0
  return { ...fixture, reminder }
}

describe('until the user chooses a calendar', () => {
  test('a reminder without the option writes nothing', async () => {
    const { addReminder, calendar } = await createSyncFixture()
    await addReminder()
    expect(calendar.writes).toEqual([])
  })

  test('android creates one on-device calendar, even when it is killed doing so', async () => {
    const { app, addReminder, calendar } = await createSyncFixture()
    app.process.injectFault({ effect: 'kill-after', pattern: /createLocalCalendar/ })
    await addReminder({ useCalendar: true, personName: 'Mum' })
    await app.restart()

    const appCalendars = (await calendar.listCalendars()).filter(
      ({ title }) => title === 'Doseshelf',
    )
    expect(appCalendars).toMatchObject([{ isLocal: true }])
    expect(calendar.listSeries()).toMatchObject([
      { calendarId: appCalendars[0].id, title: 'Alfa 5 mg: 1 tablet · Mum' },
    ])
  })

  test('ios writes nothing and asks', async () => {
    const { app, addReminder, calendar } = await createSyncFixture({ platform: 'ios' })
    const reminder = await addReminder({ useCalendar: true })
    expect([calendar.writes, getProblem(app, reminder)]).toEqual([[], 'noCalendar'])
  })
})

test.each([
  {},
  { doseCount: 5 },
  { scheduleKind: 'interval', intervalDays: 3 },
  { scheduleKind: 'weekdays', weekdays: [1, 6], endDate: '2027-03-29' },
  { times: ['02:30'] },
  { times: ['02:30'], startDate: '2027-03-28' },
])('the passing of time writes nothing for %j', async schedule => {
  const { app, calendar } = await createFixture(schedule, { now: '2027-03-25T12:00' })
  for (let count = 0; count < 14; count++) {
    await app.restart()
    await app.advanceBy(11 * 3_600_000)
  }
  expect(calendar.writes).toEqual([])
})

test('a series that starts in the DST gap repeats at its own time', async () => {
  const { listEventTimes } = await createFixture({ times: ['02:30'] }, { now: '2027-03-27T12:00' })
  expect(listEventTimes('2027-03-31')).toEqual(['03-28 03:30', '03-29 02:30', '03-30 02:30'])
})

test('events follow an edit, a rename and a finish', async () => {
  const fixture = await createFixture({}, { now: '2027-01-11T15:00' })
  const { app, calendar, reminder, listEventTimes } = fixture

  await fixture.editReminder(reminder.id, { times: ['08:00', '14:00'] })
  expect(listEventTimes('2027-01-13')).toEqual(['01-11 20:00', '01-12 08:00', '01-12 14:00'])
  await fixture.editReminder(reminder.id, { startDate: '2027-01-20' })
  expect(listEventTimes('2027-01-21')).toEqual(['01-20 08:00', '01-20 14:00'])
  await fixture.editItem('a', { name: 'Gamma' })
  expect(listValues(calendar, 'title')).toEqual(Array(2).fill('Gamma 5 mg: 1 tablet'))
  await fixture.runAction(finishReminder(app.services, reminder.id))
  expect(calendar.listSeries()).toEqual([])
})

test('events have an alarm only while notifications are denied', async () => {
  const { app, calendar } = await createFixture()
  await app.device.setPermission('notifications', false)
  expect(listValues(calendar, 'hasAlarm')).toEqual([true, true])
  await app.device.setPermission('notifications', true)
  expect(listValues(calendar, 'hasAlarm')).toEqual([false, false])
})

test('replacing an empty box changes no reminder, record or event', async () => {
  const fixture = await createFixture()
  const { app, calendar, reminder } = fixture
  const expectedRecords = await fixture.takeFirstDoses(reminder)
  await fixture.editItem('a', { packCount: 0 })
  await fixture.addItems({ id: 'new', name: 'Alfa', strength: '5 mg' })

  await fixture.runAction(removeItems(app.services, ['a'], 'keep'))

  expect(await fixture.getReminder(reminder.id)).toEqual({ ...reminder, itemId: 'new' })
  expect(await fixture.listRecords()).toEqual(expectedRecords)
  expect(calendar.writes).toEqual([])
})

test('choosing another calendar moves every event', async () => {
  const { app, calendar } = await createFixture()
  await chooseCalendar(app.services, CALENDAR_IDS.synced)
  expect(listValues(calendar, 'calendarId')).toEqual(Array(2).fill(CALENDAR_IDS.synced))
})

test.each(['kill-before', 'kill-after', 'fail'])(
  'a restart repairs %s at any step of a change',
  async effect => {
    for (let callNumber = 1; ; callNumber++) {
      const { app, calendar, reminder, editItem } = await createFixture()
      const fault = app.process.injectFault({
        effect,
        callNumber,
        pattern: /^calendar|calendarEventLinks/,
      })
      await app.process.runUntilKilled(editItem('a', { name: 'Gamma' }))
      await app.restart()

      expect(listValues(calendar, 'title')).toEqual(Array(2).fill('Gamma 5 mg: 1 tablet'))
      const links = await listLinks(app.services.database)
      expect(links.map(({ eventId }) => eventId)).toEqual(listValues(calendar, 'id'))
      expect(getProblem(app, reminder)).toBeNull()
      if (!fault.isTriggered) break
    }
  },
)

test('an event whose id was never stored is adopted, not created again', async () => {
  const { app, calendar, addCalendarReminder } = await createSyncFixture()
  app.process.injectFault({ effect: 'kill-after', pattern: /createRecurring/ })
  await addCalendarReminder()
  app.device.clock.setTime('2027-02-01T12:00')
  await app.restart()
  expect(calendar.writes).toMatchObject([{ method: 'createRecurring' }])
})

test('a failed write shows on the reminder until a retry succeeds', async () => {
  const { app, calendar, addCalendarReminder } = await createSyncFixture()
  app.process.injectFault({ effect: 'fail', pattern: /createRecurring/ })
  const reminder = await addCalendarReminder({ times: ['08:00', '20:00'] })
  expect([getProblem(app, reminder), calendar.listSeries().length]).toEqual(['failed', 1])
  await app.services.reconcileDevice()
  expect([getProblem(app, reminder), calendar.listSeries().length]).toEqual([null, 2])
})

test('a series that the user deleted returns only on request, even after a change', async () => {
  const { app, calendar, reminder, editItem, listEventTimes } = await createFixture()
  calendar.removeSeries(calendar.listSeries()[0].id)
  await editItem('a', { name: 'Gamma' })
  await app.restart()
  expect([getProblem(app, reminder), listEventTimes('2027-01-12')]).toEqual([
    'userDeleted',
    ['01-11 20:00'],
  ])

  await restoreDeletedEvents(app.services, reminder.id)
  expect(getProblem(app, reminder)).toBeNull()
  expect(listEventTimes('2027-01-12')).toEqual(['01-11 08:00', '01-11 20:00'])
})

describe('the chosen calendar', () => {
  test.each([
    ['is deleted', calendar => calendar.removeCalendar(CALENDAR_IDS.local)],
    ['becomes read-only', calendar => calendar.setCalendarWritable(CALENDAR_IDS.local, false)],
  ])('%s: nothing is written anywhere, and the user is asked', async (_name, changeCalendar) => {
    const { app, calendar, reminder, addReminder } = await createFixture()
    changeCalendar(calendar)
    await addReminder({ itemId: 'b', useCalendar: true })
    expect([calendar.writes, getProblem(app, reminder)]).toEqual([[], 'noCalendar'])
  })

  test('is deleted between two writes: no event reaches the default calendar', async () => {
    const { app, calendar, addCalendarReminder } = await createSyncFixture()
    jest.spyOn(calendar, 'createRecurring').mockImplementationOnce(async request => {
      const id = calendar.addSeries(request)
      calendar.removeCalendar(request.calendarId)
      return id
    })
    await addCalendarReminder({ times: ['08:00', '20:00'] })
    expect(calendar.listSeries()).toEqual([])
    expect(app.takeLoggedErrors()).toHaveLength(1)
  })
})

test("someone else's event is never deleted, even with the same title or a reused id", async () => {
  const { app, calendar, reminder, runAction } = await createFixture()
  const [firstSeries, secondSeries] = calendar.listSeries()
  const foreignSeries = [
    { ...firstSeries, notes: '' },
    { ...secondSeries, id: 'foreign', notes: '' },
  ]
  app.device.store.setState({ eventSeries: [...foreignSeries, { ...secondSeries, id: 'changed' }] })

  await runAction(deleteReminder(app.services, reminder.id))

  expect(calendar.listSeries()).toEqual(foreignSeries)
  expect(await hasCalendarEvents(app.services.database)).toBe(false)
})

describe('deleting a medicine without calendar permission', () => {
  async function createLeftoverFixture() {
    const fixture = await createFixture()
    const links = await listLinks(fixture.app.services.database)
    await fixture.app.device.setPermission('calendar', false)
    await fixture.runAction(removeItems(fixture.app.services, ['a'], 'delete'))
    return { ...fixture, links }
  }

  test('reports the events, and removes them when permission returns', async () => {
    const { app, calendar } = await createLeftoverFixture()
    await app.restart()
    expect([countLeftovers(app), await hasCalendarEvents(app.services.database)]).toEqual([2, true])

    await app.device.setPermission('calendar', true)
    expect([countLeftovers(app), calendar.listSeries()]).toEqual([0, []])
  })

  test('leaves neither its name nor a hash of it in the database file', async () => {
    const { app, links } = await createLeftoverFixture()
    const texts = ['Alfa', ...links.map(({ contentHash }) => contentHash)]
    expect(texts.filter(text => app.exportDatabaseBytes().includes(text))).toEqual([])
  })

  test('stops reporting events that the user has deleted', async () => {
    const { app } = await createLeftoverFixture()
    await discardLeftoverLinks(app.services)
    expect(countLeftovers(app)).toBe(0)
  })
})
