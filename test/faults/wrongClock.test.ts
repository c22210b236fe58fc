import { getAmountLeft, getCabinetItem } from '@/entities/cabinet-item'
import { listOccurrences } from '@/entities/dose-reminder'
import { recountItem } from '@/features/edit-item/model/editItem'
import { deleteHistory } from '@/features/manage-history/model/deleteHistory'
import { pauseReminder, resumeReminder } from '@/features/manage-reminder'
import { createSyncFixture } from '../helpers/syncFixture'
import { expectDeviceToMatchReminders, expectNoOrphans } from './deviceInspection'

const CORRECT_TIME = '2027-01-13T12:00'
const REMAINING_TIMES = ['01-13 20:00', '01-14 08:00', '01-14 20:00']

/** Fires the alarms that the jump makes due. Android tells the closed app; on iOS it is opened. */
async function setClock(app, time) {
  app.device.clock.setTime(time)
  await app.advanceTo(time)
  const isHeadless = app.device.platform === 'android'
  await app.restart({ isHeadless })
  if (isHeadless) await app.device.lifecycle.broadcastTimeChange()
}

describe.each(
  ['android', 'ios'].flatMap(platform => [
    [platform, 'back a day', '2027-01-12T12:00'],
    [platform, 'forward 11 hours', '2027-01-13T23:00'],
    [platform, 'forward a day', '2027-01-14T12:00'],
    [platform, 'forward a year', '2028-01-13T12:00'],
  ]),
)('%s: the clock is set %s and then corrected', (platform, _offset, wrongTime) => {
  let fixture, app, reminder, initialHistory

  const readHistory = async () => ({
    records: await fixture.listRecords(),
    occurrences: listOccurrences(
      await fixture.getReminder(reminder.id),
      '2027-01-01',
      '2027-01-12',
    ),
  })

  /** Doses at 08:00 and 20:00 since 11 January, all taken so far. */
  async function startCourse(schedule) {
    fixture = await createSyncFixture({ platform })
    app = fixture.app
    reminder = await fixture.addCalendarReminder({ times: ['08:00', '20:00'], ...schedule })
    for (const time of ['11T08', '11T20', '12T08', '12T20', '13T08']) {
      await app.advanceTo(`2027-01-${time}:05`)
      await fixture.pressAction('take')
    }
    await app.advanceTo(CORRECT_TIME)
    initialHistory = await readHistory()
  }

  /** Returns the dose alerts from the correction until the end of 14 January. */
  async function runWithWrongClock(action) {
    await setClock(app, wrongTime)
    await fixture.runAction(action?.())
    fixture.notifier.alerts.length = 0
    await setClock(app, CORRECT_TIME)
    await expectNoOrphans(app)
    const eventTimes = fixture.listEventTimes('2027-01-15')
    await app.advanceTo('2027-01-14T23:00')
    expect(fixture.listAlertTimes()).toEqual(eventTimes)
    return eventTimes
  }

  test.each([
    ['without an end', {}],
    ['with an end date', { endDate: '2027-01-14' }],
    ['with a dose count', { doseCount: 8 }],
  ])('a course %s continues with its history', async (_description, schedule) => {
    await startCourse(schedule)

    expect(await runWithWrongClock()).toEqual(REMAINING_TIMES)
    expect(await readHistory()).toEqual(initialHistory)
  })

  test('an edit made meanwhile applies from the correction on', async () => {
    await startCourse()
    const changes = { times: ['08:00', '21:00'], quantity: 200, doseText: '2 tablets' }

    const alertTimes = await runWithWrongClock(() => fixture.editReminder(reminder.id, changes))

    expect(alertTimes).toEqual(['01-13 21:00', '01-14 08:00', '01-14 21:00'])
    expect(fixture.notifier.alerts.at(-1).body).toContain('2 tablets')
    expect(await readHistory()).toEqual(initialHistory)
  })

  test('a reminder that is paused meanwhile stays paused and can be resumed', async () => {
    await startCourse()

    expect(await runWithWrongClock(() => pauseReminder(app.services, reminder.id))).toEqual([])

    await fixture.runAction(resumeReminder(app.services, reminder.id))
    expect((await fixture.listPendingTimes())[0]).toBe('01-15 08:00')
  })

  test('a reminder that is paused and resumed meanwhile stays active', async () => {
    await startCourse()

    const alertTimes = await runWithWrongClock(async () => {
      await pauseReminder(app.services, reminder.id)
      await resumeReminder(app.services, reminder.id)
    })

    expect(alertTimes).toEqual(REMAINING_TIMES)
  })

  test('deleting the history meanwhile silences no later dose', async () => {
    await startCourse()

    expect(await runWithWrongClock(() => deleteHistory(app.services, {}))).toEqual(REMAINING_TIMES)
  })

  test('a dose that is confirmed late is deducted from a recount made meanwhile', async () => {
    await startCourse()
    await runWithWrongClock(() => recountItem(app.services, 'a', 1000))
    await app.advanceTo('2027-01-15T11:00')

    await fixture.takeFirstDoses(reminder)

    expect(getAmountLeft(await getCabinetItem(app.database, 'a'))).toBe(900)
  })
})

test.each(['android', 'ios'])(
  '%s: a clock that stays a day behind does not ask for an answered dose again',
  async platform => {
    const { app, addCalendarReminder, pressAction, listAlertTimes } = await createSyncFixture({
      platform,
    })
    await addCalendarReminder({ endDate: '2027-01-14' })
    await app.advanceTo('2027-01-12T08:05')
    await pressAction('take')

    await setClock(app, '2027-01-11T08:05')
    await app.advanceTo('2027-01-13T12:00')

    expect(listAlertTimes()).toEqual(['01-11 08:00', '01-12 08:00', '01-13 08:00'])
    await expectDeviceToMatchReminders(app)
  },
)

test.each([
  ['to a date in the recorded history', '2027-01-12T12:00'],
  ['to the year 2000', '2000-01-01T00:00'],
])('setting the clock back %s changes no revision', async (_description, wrongTime) => {
  const { app, addReminder, editReminder, getReminder, takeFirstDoses } = await createSyncFixture()
  const { id } = await addReminder({ endDate: '2027-01-25' })
  await app.advanceTo('2027-01-15T08:05')
  await takeFirstDoses(await getReminder(id))
  await app.advanceTo('2027-01-20T12:00')
  const editedReminder = await editReminder(id, { times: ['09:00'] })

  await setClock(app, wrongTime)

  expect(await getReminder(id)).toEqual(editedReminder)
})

describe('an edit of 20 January, after the clock is set back without dose records', () => {
  async function createEditedCourse() {
    const fixture = await createSyncFixture()
    const { id } = await fixture.addReminder({ endDate: '2027-01-25' })
    await fixture.app.advanceTo('2027-01-20T12:00')
    const editedReminder = await fixture.editReminder(id, { times: ['09:00'] })
    await setClock(fixture.app, '2027-01-16T12:00')
    return { ...fixture, id, editedReminder }
  }

  test('gets its date back when the clock jumps forward again', async () => {
    const { app, id, getReminder, editedReminder } = await createEditedCourse()
    await setClock(app, '2027-01-12T12:00')

    await setClock(app, '2027-01-20T12:05')

    expect(await getReminder(id)).toEqual(editedReminder)
    await expectDeviceToMatchReminders(app)
  })

  test.each([
    ['the clock has run on', ({ app }) => app.advanceTo('2027-01-17T12:00')],
    ['the reminder was changed', ({ app, id }) => pauseReminder(app.services, id)],
  ])('keeps the earlier date when %s', async (_description, runStep) => {
    const fixture = await createEditedCourse()
    await runStep(fixture)
    const expected = await fixture.getReminder(fixture.id)

    await setClock(fixture.app, '2027-01-20T12:05')

    expect(expected.revisions[1].effectiveDate).toBe('2027-01-16')
    expect(await fixture.getReminder(fixture.id)).toEqual(expected)
  })
})

test('an unanswered dose that sounded while the clock was a day ahead sounds again on time', async () => {
  const { app, notifier, addReminder, listAlertTimes } = await createSyncFixture()
  await addReminder({ times: ['11:00'], endDate: '2027-01-12' })
  await setClock(app, '2027-01-12T07:00')
  notifier.alerts.length = 0

  await setClock(app, '2027-01-11T07:00')
  await app.advanceTo('2027-01-12T12:00')

  expect(listAlertTimes()).toEqual(['01-11 11:00', '01-12 11:00'])
})
