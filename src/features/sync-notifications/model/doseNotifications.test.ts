import { getAmountLeft, getCabinetItem } from '@/entities/cabinet-item'
import { loadDoseEntries } from '@/entities/dose-record'
import { listOccurrences } from '@/entities/dose-reminder'
import { saveReminder } from '@/features/edit-reminder'
import {
  deleteReminder,
  finishReminder,
  pauseReminder,
  resumeReminder,
} from '@/features/manage-reminder'
import { recordDose } from '@/features/record-dose'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import { buildSchedule } from '../../../../test/helpers/buildReminder'
import { parseZonedTime } from '../../../../test/helpers/scheduling'
import { createSyncFixture } from '../../../../test/helpers/syncFixture'
import { listNotifiedOccurrences } from './alert'

describe.each(['android', 'ios'])('on %s', platform => {
  const createFixture = (options = {}) => createSyncFixture({ platform, ...options })

  describe('a schedule', () => {
    test.each([
      ['2027-03-27', '08:00', ['2027-03-27T07:00', '2027-03-28T06:00']],
      ['2027-03-28', '02:30', ['2027-03-28T01:30', '2027-03-29T00:30']],
      ['2027-10-31', '02:30', ['2027-10-31T00:30', '2027-11-01T01:30']],
    ])('from %s at %s sounds once a day across DST', async (date, time, expectedTimes) => {
      const { app, notifier, addReminder } = await createFixture({ now: `${date}T00:00` })
      await addReminder({ times: [time] })
      await app.advanceBy(47 * 3_600_000)
      expect(notifier.alerts.map(alert => alert.shownAt.slice(0, 16))).toEqual(expectedTimes)
    })

    test.each([
      ['16:00', '17:50', ['01-11 17:50', '01-12 17:50']],
      ['20:00', '14:00', ['01-11 20:00', '01-12 14:00']],
    ])(
      'changed at 15:00 from %s to %s sounds once a day',
      async (oldTime, newTime, expectedTimes) => {
        const fixture = await createFixture({ now: '2027-01-11T15:00' })
        const { id } = await fixture.addReminder({ times: [oldTime] })
        await fixture.editReminder(id, { times: [newTime] })
        await fixture.app.advanceTo('2027-01-12T23:00')
        expect(fixture.listAlertTimes()).toEqual(expectedTimes)
      },
    )

    test.each([
      ['changed', [['09:00', '20:00']]],
      ['removed and added', [['20:00'], ['09:00', '20:00']]],
    ])('does not ask again for a taken dose whose time is %s', async (_name, edits) => {
      const fixture = await createFixture()
      const reminder = await fixture.addReminder({ times: ['08:00', '20:00'] })
      await fixture.app.advanceTo('2027-01-11T08:30')
      await fixture.pressAction('take')
      for (const times of edits) await fixture.editReminder(reminder.id, { times })
      expect((await fixture.listPendingTimes()).slice(0, 2)).toEqual(['01-11 20:00', '01-12 09:00'])
    })

    test('of 21 doses has the same first and last dose in notifications and calendar', async () => {
      const fixture = await createFixture({ now: '2027-01-11T13:00' })
      await fixture.addCalendarReminder({ times: ['06:00', '14:00', '22:00'], doseCount: 21 })
      const times = await fixture.listPendingTimes()
      expect([times.length, times[0], times.at(-1)]).toEqual([21, '01-11 14:00', '01-18 06:00'])
      expect(fixture.listEventTimes('2027-03-01')).toEqual(times)
    })

    test('of 21 doses that is paused for two days ends two days later, before its next step', async () => {
      const fixture = await createFixture({ now: '2027-01-11T05:00' })
      const { app, runAction } = fixture
      const { id } = await fixture.addReminder({
        times: ['06:00', '14:00', '22:00'],
        doseCount: 21,
      })
      const step = {
        ...buildSchedule({ startDate: '2027-01-18', doseCount: 1 }),
        itemId: 'a',
        useCalendar: false,
      }
      await runAction(saveReminder(app.services, { mode: 'nextStep', reminderId: id }, step))

      await app.advanceTo('2027-01-12T12:00')
      await pauseReminder(app.services, id)
      await app.advanceTo('2027-01-14T12:00')
      await resumeReminder(app.services, id)
      await app.advanceTo('2027-01-25T00:00')

      expect(fixture.listAlertTimes().slice(20)).toEqual(['01-19 22:00', '01-20 08:00'])
    })

    test('has no notification, event or dose while it is paused', async () => {
      const fixture = await createFixture({ now: '2027-01-05T07:00' })
      const { app, runAction } = fixture
      const { id } = await fixture.addCalendarReminder({ times: ['08:00', '20:00'] })

      await pauseReminder(app.services, id)
      await app.advanceTo('2027-01-10T12:00')
      expect([fixture.listAlertTimes(), fixture.calendar.listSeries()]).toEqual([[], []])

      await runAction(resumeReminder(app.services, id))
      expect((await fixture.listPendingTimes())[0]).toBe('01-10 20:00')
      expect(fixture.listEventTimes('2027-01-11')).toEqual(['01-10 20:00'])
      expect(
        listOccurrences(await fixture.getReminder(id), '2027-01-05', '2027-01-10'),
      ).toHaveLength(1)
    })

    test('with a next step names one dose on each day', async () => {
      const { app, addReminder, listPending, runAction } = await createFixture({
        now: '2027-08-01T07:00',
      })
      const { id } = await addReminder({ doseText: '40 mg', quantity: null, endDate: '2027-08-03' })
      const schedule = buildSchedule({
        doseText: '30 mg',
        quantity: null,
        startDate: '2027-08-04',
        endDate: '2027-08-10',
      })
      const step = { ...schedule, itemId: 'a', useCalendar: false }
      await runAction(saveReminder(app.services, { mode: 'nextStep', reminderId: id }, step))

      expect(
        (await listPending()).map(({ fireAt, body }) => [Number(fireAt.slice(8, 10)), body]),
      ).toEqual(
        [1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map(day => [day, `Alfa 5 mg: ${day <= 3 ? 40 : 30} mg`]),
      )
    })

    test('of chosen weekdays without any is refused', async () => {
      const { addReminder, listPending } = await createFixture()
      await expect(addReminder({ scheduleKind: 'weekdays', weekdays: [] })).rejects.toThrow()
      expect(await listPending()).toEqual([])
    })

    test('of Mondays from a Wednesday begins on the next Monday', async () => {
      const fixture = await createFixture()
      await fixture.addCalendarReminder({
        scheduleKind: 'weekdays',
        weekdays: [1],
        startDate: '2027-01-13',
      })
      expect((await fixture.listPendingTimes())[0]).toBe('01-18 08:00')
      expect(fixture.listEventTimes('2027-01-26')).toEqual(['01-18 08:00', '01-25 08:00'])
    })

    test('with a changed dose keeps the earlier dose in the history', async () => {
      const fixture = await createFixture({ now: '2027-01-10T07:00' })
      const { id } = await fixture.addReminder()
      await fixture.app.advanceTo('2027-01-10T08:00')
      await fixture.pressAction('take')
      await fixture.app.advanceTo('2027-01-11T07:00')
      await fixture.editReminder(id, { times: ['08:00'], quantity: 200 })

      expect(await fixture.listRecords()).toMatchObject([{ date: '2027-01-10', quantity: 100 }])
      expect((await fixture.listPending())[0].body).toBe('Alfa 5 mg: 2 tablets')
    })
  })

  describe('a notification', () => {
    test('names its person, time, medicine and dose, and each person gets one', async () => {
      const { app, addReminder, listDisplayed, pressAction } = await createFixture()
      await addReminder({ personName: 'Mum' })
      await addReminder({ personName: 'Child', quantity: 50 })
      await app.advanceTo('2027-01-11T08:00')

      expect(await listDisplayed()).toMatchObject([
        { title: 'Mum · Medicine at 08:00', body: 'Alfa 5 mg: 1 tablet' },
        { title: 'Child · Medicine at 08:00', body: 'Alfa 5 mg: ½ tablet' },
      ])
      await pressAction('take')
      await pressAction('take')
      expect(getAmountLeft(await getCabinetItem(app.services.database, 'a'))).toBe(2850)
    })

    test.each([{ packCount: 0 }, { expiryDate: '2027-01-10' }])(
      'says that no usable stock remains with %j, until a pack is added',
      async changes => {
        const { addItems, addReminder, editItem, listPending } = await createFixture()
        await addReminder()
        await editItem('a', changes)
        const expectedBody = 'Alfa 5 mg: 1 tablet (no usable stock: run out or expired)'
        expect((await listPending())[0].body).toBe(expectedBody)

        await addItems({ name: 'Alfa', strength: '5 mg', expiryDate: '2027-01-11' })
        const bodies = (await listPending()).map(({ body }) => body)
        expect(bodies.slice(0, 2)).toEqual(['Alfa 5 mg: 1 tablet', expectedBody])
      },
    )

    test('for five medicines is cancelled by taking them early, and restored by an undo', async () => {
      const fixture = await createFixture({ now: '2027-01-11T07:50' })
      const reminders = []
      for (const name of ['C', 'D', 'E', 'F', 'G']) {
        await fixture.addItems({ id: name, name, strength: null })
        reminders.push(await fixture.addReminder({ itemId: name }))
      }
      expect((await fixture.listPending())[0].title).toBe('5 medicines at 08:00')

      const records = await fixture.takeFirstDoses(...reminders)
      expect([records.length, (await fixture.listPendingTimes())[0]]).toEqual([5, '01-12 08:00'])

      const recordIds = [records.find(({ itemId }) => itemId === 'E').id]
      await recordDose(fixture.app.services, { recordIds, status: 'cleared' })
      await fixture.app.advanceTo('2027-01-11T09:00')
      expect(fixture.notifier.alerts).toMatchObject([{ body: 'E: 1 tablet' }])
    })

    test('that is dismissed leaves its dose unconfirmed and does not return', async () => {
      const { app, notifier, addReminder, listDisplayed, listRecords } = await createFixture()
      await addReminder()
      await app.advanceTo('2027-01-11T08:00')
      const [notification] = await listDisplayed()
      await notifier.dismissNotification(notification)
      await app.advanceTo('2027-01-11T10:00')
      await app.restart()

      const { services } = app
      const occurrences = listNotifiedOccurrences(notification)
      expect(
        await loadDoseEntries(services.database, occurrences, getCurrentTime(services.clock)),
      ).toMatchObject([{ status: 'unconfirmed' }])
      expect([await listDisplayed(), notifier.alerts.length]).toEqual([[], 1])

      const takenTime = parseZonedTime('2027-01-11 09:30')
      await recordDose(services, { occurrences, status: 'taken', takenTime })
      expect(await listRecords()).toMatchObject([{ takenAt: '2027-01-11T08:30:00.000Z' }])
    })

    test.each([
      ['paused', ({ app }, { id }) => pauseReminder(app.services, id)],
      ['finished', ({ app }, { id }) => finishReminder(app.services, id)],
      ['deleted', ({ app }, { id }) => deleteReminder(app.services, id)],
      ['taken', (fixture, reminder) => fixture.takeFirstDoses(reminder)],
    ])('on screen silently drops a dose that is %s', async (_name, changeDose) => {
      const fixture = await createFixture()
      const reminders = [await fixture.addReminder(), await fixture.addReminder({ itemId: 'b' })]
      await fixture.app.advanceTo('2027-01-11T08:05')

      await fixture.runAction(changeDose(fixture, reminders[0]))
      expect(await fixture.listDisplayed()).toMatchObject([{ body: 'Beta 5 mg: 1 tablet' }])
      await fixture.runAction(changeDose(fixture, reminders[1]))

      expect(await fixture.listDisplayed()).toEqual([])
      expect(fixture.listAlertTimes()).toEqual(['01-11 08:00'])
      expect(fixture.notifier.writes.filter(({ method }) => method === 'display')).toHaveLength(1)
    })

    test('follows a renamed item and a changed language, on screen too', async () => {
      const fixture = await createFixture()
      await fixture.addReminder()
      await fixture.app.advanceTo('2027-01-11T08:05')
      await fixture.editItem('a', { name: 'Gamma <b>' })
      await fixture.runAction(fixture.app.device.setLanguage('pl'))

      const expectedTexts = { title: 'Lek o 08:00', body: 'Gamma <b> 5 mg: 1 tablet' }
      expect(await fixture.listDisplayed()).toMatchObject([expectedTexts])
      expect((await fixture.listPending())[0]).toMatchObject(expectedTexts)
      expect(fixture.app.device.store.getState().notificationLabels.actions.skip).toBe('Pomiń')
      expect(fixture.notifier.alerts).toHaveLength(1)
    })
  })
})
