import { CALENDAR_IDS } from '../helpers'
import { describePlatform, getAdapters, IMPLEMENTATIONS } from './implementations'
import { isAndroid, phone } from './nativeModules/phone'

const request = {
  calendarId: CALENDAR_IDS.local,
  title: 'Apap: 1 tablet',
  notes: 'marker-1',
  start: '2027-01-11T07:00:00.000Z',
  rule: { frequency: 'daily', intervalDays: 1, count: null },
  hasAlarm: false,
}

describe.each(IMPLEMENTATIONS)('CalendarGateway $name', ({ getPorts }) => {
  let calendar

  const listJanuaryEvents = (firstDay, lastDay) =>
    calendar.listEvents(`2027-01-${firstDay}T00:00:00.000Z`, `2027-01-${lastDay}T23:00:00.000Z`)

  beforeEach(() => {
    calendar = getPorts().calendar
  })

  test('listCalendars reports which calendars are local and writable', async () => {
    expect(await calendar.listCalendars()).toMatchObject([
      { id: CALENDAR_IDS.synced, sourceName: 'Cloud account', isLocal: false, isWritable: true },
      { id: CALENDAR_IDS.local, title: 'Phone', isLocal: true, isWritable: true },
      { id: CALENDAR_IDS.readOnly, isLocal: false, isWritable: false },
    ])
  })

  test('a created series is found by id and listed once, with its notes', async () => {
    const id = await calendar.createRecurring(request)

    const { calendarId, title, notes } = request
    expect(await calendar.findEvent(id)).toEqual({ id, calendarId, title, notes })
    expect(await listJanuaryEvents(11, 17)).toEqual([{ id, calendarId, title, notes }])
  })

  test.each([
    [{ frequency: 'daily', intervalDays: 3, count: 3 }, [11, 14, 17]],
    [{ frequency: 'weekly', weekdays: [1, 3, 7], count: 4 }, [11, 13, 17, 18]],
    [{ frequency: 'weekly', weekdays: [1, 2, 4, 5, 6], count: null }, [11, 12, 14, 15, 16, 18, 19]],
  ])('the rule %j occurs on the January days %j', async (rule, expectedDays) => {
    await calendar.createRecurring({ ...request, rule })

    const days = []
    for (let day = 10; day <= 20; day++) {
      if ((await listJanuaryEvents(day, day)).length > 0) days.push(day)
    }
    expect(days).toEqual(expectedDays)
  })

  test.each([
    { rule: { frequency: 'daily', intervalDays: 1, count: 0 } },
    { rule: { frequency: 'weekly', weekdays: [], count: null } },
    { calendarId: CALENDAR_IDS.readOnly },
  ])('createRecurring rejects %j', async overrides => {
    await expect(calendar.createRecurring({ ...request, ...overrides })).rejects.toThrow()

    expect(await listJanuaryEvents(11, 17)).toEqual([])
  })

  test('an unknown calendarId writes to the default calendar', async () => {
    const id = await calendar.createRecurring({ ...request, calendarId: '999' })

    expect(await calendar.findEvent(id)).toMatchObject({ calendarId: CALENDAR_IDS.synced })
  })

  test('deleteEvent removes the whole series and accepts an absent one', async () => {
    const id = await calendar.createRecurring(request)
    await calendar.deleteEvent(id)
    await calendar.deleteEvent(id)

    expect(await calendar.findEvent(id)).toBeNull()
    expect(await listJanuaryEvents(11, 17)).toEqual([])
  })

  test('deleteEvent rejects when the series remains', async () => {
    const id = await calendar.createRecurring(request)
    phone.device.calendar.setCalendarWritable(request.calendarId, false)

    await expect(calendar.deleteEvent(id)).rejects.toThrow()
  })

  test.each([
    ['listCalendars', []],
    ['createRecurring', [request]],
    ['findEvent', ['1']],
    ['listEvents', [request.start, request.start]],
    ['deleteEvent', ['1']],
  ])('%s rejects without permission', async (method, parameters) => {
    await phone.device.setPermission('calendar', false)

    await expect(calendar[method](...parameters)).rejects.toThrow(/permission|unauthorized/)
  })

  describePlatform('android', 'createLocalCalendar', () => {
    test('adds a writable on-device calendar', async () => {
      const id = await calendar.createLocalCalendar('Doseshelf')

      expect(await calendar.listCalendars()).toContainEqual(
        expect.objectContaining({ id, title: 'Doseshelf', isLocal: true, isWritable: true }),
      )
    })
  })

  describePlatform('ios', 'createLocalCalendar', () => {
    test('rejects instead of creating an iCloud calendar', async () => {
      await expect(calendar.createLocalCalendar('Doseshelf')).rejects.toThrow('not supported')
    })
  })
})

describe('the CalendarGateway adapter', () => {
  async function createNativeEvent(overrides) {
    const id = await getAdapters().calendar.createRecurring({ ...request, ...overrides })
    return phone.calendarEvents.get(id)
  }

  test('ends a series by count and passes no absent key', async () => {
    const { recurrenceRule } = await createNativeEvent({ rule: { ...request.rule, count: 21 } })

    expect(recurrenceRule).toStrictEqual({
      frequency: 'daily',
      interval: 1,
      occurrence: 21,
      ...(isAndroid && { duration: 'PT15M' }),
    })
  })

  test('sets an alarm only on request', async () => {
    expect(await createNativeEvent({ hasAlarm: true })).toMatchObject({ alarms: [{ date: 0 }] })
    expect(await createNativeEvent({ hasAlarm: false })).not.toHaveProperty('alarms')
  })
})
