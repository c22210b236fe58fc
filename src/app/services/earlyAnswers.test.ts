import { listOccurrences } from '@/entities/dose-reminder'
import { saveReminder } from '@/features/edit-reminder'
import { finishReminder, pauseReminder, resumeReminder } from '@/features/manage-reminder'
import { recordDose } from '@/features/record-dose'
import { buildSchedule } from '../../../test/helpers/buildReminder'
import { createSyncFixture } from '../../../test/helpers/syncFixture'

/** At 15:00 on 11 January, the first dose on `date` of a daily 20:00 reminder is taken early. */
async function createFixture(date, schedule = {}) {
  const fixture = await createSyncFixture({ now: '2027-01-11T15:00' })
  const { app, runAction, getReminder } = fixture
  const reminder = await fixture.addCalendarReminder({ times: ['20:00'], ...schedule })
  const { id } = reminder
  const occurrences = listOccurrences(reminder, date, date).slice(0, 1)
  const [record] = await runAction(recordDose(app.services, { occurrences, status: 'taken' }))
  const step = {
    ...buildSchedule({ times: ['21:00'], doseCount: 1 }),
    itemId: 'a',
    useCalendar: false,
  }
  return {
    ...fixture,
    id,
    changeState: action => runAction(action(app.services, id)),
    addStep: () =>
      runAction(saveReminder(app.services, { mode: 'nextStep', reminderId: id }, step)),
    clearAnswer: () =>
      runAction(recordDose(app.services, { recordIds: [record.id], status: 'cleared' })),
    listDoses: async () => listOccurrences(await getReminder(id), '2027-01-01', '2027-01-31'),
  }
}

describe.each([
  ['today', '2027-01-11'],
  ['tomorrow', '2027-01-12'],
])("%s's dose that was taken early", (_name, date) => {
  test.each([
    ['before', '2027-01-11T15:05'],
    ['after', '2027-01-13T12:00'],
  ])('is removed from a paused reminder by an undo %s its time', async (_order, time) => {
    const fixture = await createFixture(date)
    await fixture.changeState(pauseReminder)
    expect(fixture.calendar.listSeries()).toEqual([])

    await fixture.app.advanceTo(time)
    await fixture.clearAnswer()
    await fixture.app.advanceTo('2027-01-14T00:00')
    expect([await fixture.listDoses(), fixture.listAlertTimes()]).toEqual([[], []])
  })

  test.each([
    ['counts towards', false, ['01-15 20:00', '01-16 20:00']],
    ['and is undone returns to', true, ['01-15 20:00', '01-16 20:00', '01-17 20:00']],
  ])('%s a course of 3 doses across a pause', async (_title, isCleared, expectedTimes) => {
    const fixture = await createFixture(date, { doseCount: 3 })
    await fixture.changeState(pauseReminder)
    await fixture.app.advanceTo('2027-01-15T12:00')
    await fixture.changeState(resumeReminder)
    if (isCleared) await fixture.clearAnswer()
    expect(await fixture.listPendingTimes()).toEqual(expectedTimes)
    expect(fixture.listEventTimes('2027-02-01')).toEqual(expectedTimes)
  })

  test('follows an edit once it is undone', async () => {
    const fixture = await createFixture(date)
    await fixture.editReminder(fixture.id, { times: ['21:00'], quantity: 50 })
    const listOnDate = async () =>
      (await fixture.listPending()).filter(({ fireAt }) => fireAt.startsWith(date))
    expect(await listOnDate()).toEqual([])

    await fixture.clearAnswer()
    expect(await listOnDate()).toMatchObject([
      { title: 'Medicine at 21:00', body: 'Alfa 5 mg: ½ tablet' },
    ])
    expect(fixture.calendar.listSeries()).toMatchObject([{ start: '2027-01-11T20:00:00.000Z' }])
  })

  test('keeps the next step off its day when the course is finished', async () => {
    const fixture = await createFixture(date, { doseCount: 5 })
    await fixture.addStep()
    await fixture.changeState(finishReminder)
    expect(await fixture.listPendingTimes()).toEqual([`01-${Number(date.slice(8)) + 1} 21:00`])
  })
})

test('undoing the last dose of a paused course makes its next step wait again', async () => {
  const fixture = await createFixture('2027-01-11', { doseCount: 1 })
  await fixture.addStep()
  await fixture.changeState(pauseReminder)
  expect(await fixture.listPendingTimes()).toEqual(['01-12 21:00'])
  await fixture.clearAnswer()
  expect(await fixture.listPendingTimes()).toEqual([])
})

test('clearing a dose that fell due before the pause leaves it in the history', async () => {
  const fixture = await createFixture('2027-01-11')
  await fixture.app.advanceTo('2027-01-11T20:00')
  await fixture.changeState(pauseReminder)
  await fixture.clearAnswer()
  expect(await fixture.listDoses()).toHaveLength(1)
})

test('clearing a dose of a completed course adds no dose to it', async () => {
  const fixture = await createFixture('2027-01-11', { doseCount: 2 })
  await fixture.changeState(pauseReminder)
  await fixture.app.advanceTo('2027-01-13T12:00')
  await fixture.changeState(resumeReminder)
  await fixture.app.advanceTo('2027-01-20T12:00')
  const expectedDoses = await fixture.listDoses()
  await fixture.clearAnswer()
  expect(await fixture.listDoses()).toEqual(expectedDoses)
})
