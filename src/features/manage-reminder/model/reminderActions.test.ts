import fc from 'fast-check'
import { listDoseRecords } from '@/entities/dose-record'
import { listOccurrences, reminderStore } from '@/entities/dose-reminder'
import { ReminderPlanError } from '@/features/edit-reminder'
import { HOUR_MS } from '@/shared/lib/date'
import { createReminderFixture } from '../../../../test/helpers/reminderFixture'
import { deleteReminder, finishReminder, pauseReminder, resumeReminder } from './reminderActions'

/** 21 doses on 11-17 January, then a step of three days. */
async function createTaper() {
  const fixture = await createReminderFixture('2027-01-11T05:00')
  const firstId = await fixture.createReminder({
    times: ['06:00', '14:00', '22:00'],
    doseCount: 21,
  })
  const secondId = await fixture.addStep(firstId, { endDate: '2027-01-13' })
  return { ...fixture, services: fixture.app.services, firstId, secondId }
}

test('a pause of two days moves the end of a course and its next step by two days', async () => {
  const { app, services, getDateRange, firstId, secondId } = await createTaper()
  await app.advanceTo('2027-01-17T12:00')
  await pauseReminder(services, firstId)
  expect(getDateRange(secondId)).toEqual([null, null])

  await app.advanceTo('2027-01-19T12:00')
  await resumeReminder(services, firstId)
  expect(getDateRange(firstId)).toEqual(['2027-01-11', '2027-01-19'])
  expect(getDateRange(secondId)).toEqual(['2027-01-20', '2027-01-22'])
})

test.each([
  [0, '2027-01-13', [11, 13, 14, 15, 16, 17, 18, 19]],
  [1, '2027-01-15', [11, 15, 16, 17, 18, 19]],
])(
  'a paused taper of dated steps has no alert until step %i is resumed on %s',
  async (stepIndex, date, expectedDays) => {
    const { app, createReminder, addStep } = await createReminderFixture()
    const schedule = { endDate: '2027-01-13' }
    const ids = [await createReminder(schedule)]
    ids.push(await addStep(ids[0], schedule))
    ids.push(await addStep(ids[1], schedule))

    await app.advanceTo('2027-01-12T07:00')
    await pauseReminder(app.services, ids[0])
    await app.advanceTo(`${date}T07:00`)
    await resumeReminder(app.services, ids[stepIndex])
    await app.advanceTo('2027-01-25T07:00')

    expect(app.device.notifier.alerts.map(({ shownAt }) => Number(shownAt.slice(8, 10)))).toEqual(
      expectedDays,
    )
  },
)

test('resumeReminder leaves a separately paused step paused', async () => {
  const { app, services, getStatus, firstId, secondId } = await createTaper()
  await pauseReminder(services, secondId)
  await app.advanceBy(HOUR_MS)
  await pauseReminder(services, firstId)
  await resumeReminder(services, firstId)
  expect([firstId, secondId].map(getStatus)).toEqual(['active', 'paused'])
})

test('finishReminder keeps the due doses and starts the next step the day after', async () => {
  const { app, services, getDateRange, getStatus, firstId, secondId } = await createTaper()
  await app.advanceTo('2027-01-13T12:00')
  await finishReminder(services, firstId)
  await resumeReminder(services, firstId)
  expect(getStatus(firstId)).toBe('finished')
  expect(getDateRange(firstId)).toEqual(['2027-01-11', '2027-01-13'])
  expect(getDateRange(secondId)).toEqual(['2027-01-14', '2027-01-16'])
})

test('pauseReminder adds one revision when it is called twice', async () => {
  const { services, getReminder, firstId } = await createTaper()
  await Promise.all([pauseReminder(services, firstId), pauseReminder(services, firstId)])
  expect(getReminder(firstId).revisions).toHaveLength(2)
})

test('deleteReminder keeps the dose records', async () => {
  const { app, services, takeDose, firstId, secondId } = await createTaper()
  await takeDose(firstId, '06:00')
  await deleteReminder(services, firstId)
  expect(app.getState(reminderStore)).toMatchObject([{ id: secondId, previousReminderId: null }])
  expect(await listDoseRecords(services.database)).toHaveLength(1)
})

test('deleteReminder closes the gap that a middle step leaves', async () => {
  const { services, addStep, getDateRange, secondId } = await createTaper()
  const thirdId = await addStep(secondId, { doseCount: 2 })
  await deleteReminder(services, secondId)
  expect(getDateRange(thirdId)).toEqual(['2027-01-18', '2027-01-19'])
})

test('deleteReminder does not start the next step on a day that had a dose', async () => {
  const { app, services, getDateRange, firstId, secondId } = await createTaper()
  await app.advanceTo('2027-01-13T07:00')
  await pauseReminder(services, firstId)
  await deleteReminder(services, firstId)
  expect(getDateRange(secondId)).toEqual(['2027-01-14', '2027-01-16'])
})

test('deleteReminder passes the start date of an upcoming course to its next step', async () => {
  const { services, editReminder, getDateRange, firstId, secondId } = await createTaper()
  await editReminder(firstId, { startDate: '2027-02-01' })
  await deleteReminder(services, firstId)
  expect(getDateRange(secondId)).toEqual(['2027-02-01', '2027-02-03'])
})

test('no sequence of actions makes two steps share or swap days', async () => {
  const actionArbitrary = fc.record({
    stepIndex: fc.nat(2),
    delayHours: fc.nat(30),
    action: fc.oneof(
      fc.constantFrom(pauseReminder, pauseReminder, resumeReminder, resumeReminder, finishReminder),
      fc.record({
        doseCount: fc.option(fc.integer({ min: 1, max: 8 })),
        times: fc.subarray(['06:00', '14:00', '22:00'], { minLength: 1 }),
        endDate: fc.constant(null),
      }),
    ),
  })
  const property = fc.asyncProperty(fc.array(actionArbitrary, { minLength: 8 }), async actions => {
    const { app, createReminder, addStep, editReminder, getReminder } =
      await createReminderFixture()
    const ids = [await createReminder({ doseCount: 3 })]
    ids.push(await addStep(ids[0], { endDate: '2027-01-12' }))
    ids.push(await addStep(ids[1], { doseCount: 3 }))

    for (const { stepIndex, delayHours, action } of actions) {
      await app.advanceBy(delayHours * HOUR_MS)
      const id = ids[stepIndex]
      await (
        typeof action === 'function' ? action(app.services, id) : editReminder(id, action)
      ).catch(error => expect(error).toBeInstanceOf(ReminderPlanError))
      const dates = ids.flatMap(stepId => [
        ...new Set(
          listOccurrences(getReminder(stepId), '2027-01-01', '2027-03-01').map(({ date }) => date),
        ),
      ])
      expect(dates).toEqual([...new Set(dates)].sort())
    }
  })
  await fc.assert(property, { seed: 20270801, numRuns: 40 })
})
