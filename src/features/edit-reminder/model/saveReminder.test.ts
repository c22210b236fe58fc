import { getSchedule, reminderStore } from '@/entities/dose-reminder'
import { createReminderFixture } from '../../../../test/helpers/reminderFixture'
import { listTimesOnDate } from '../../../../test/helpers/scheduling'

describe('saveReminder', () => {
  it('stores a reminder that survives a restart', async () => {
    const { app, createReminder, getReminder } = await createReminderFixture()
    const id = await createReminder({ doseText: `1 tablet, "it's" with food`, personName: 'Mum' })
    const expected = getReminder(id)
    await app.restart()
    expect(getReminder(id)).toEqual(expected)
  })

  it.each([
    ['at its time', '08:00', '09:00'],
    ['early', '20:00', '21:00'],
  ])('does not ask again for a dose taken %s whose time changes', async (_name, time, newTime) => {
    const { app, createReminder, editReminder, takeDose, getReminder } =
      await createReminderFixture()
    const id = await createReminder({ times: [time] })
    await app.advanceTo('2027-01-11T08:30')
    await takeDose(id, time)
    await editReminder(id, { times: [newTime] })
    expect(listTimesOnDate(getReminder(id), '2027-01-11')).toEqual([time])
    expect(listTimesOnDate(getReminder(id), '2027-01-12')).toEqual([newTime])
  })

  it('adds no revision for an edit without changes', async () => {
    const { createReminder, editReminder, getReminder } = await createReminderFixture()
    const id = await editReminder(await createReminder(), {})
    expect(getReminder(id).revisions).toHaveLength(1)
  })

  it.each([
    [' mum ', 'Mum'],
    ['  ', null],
  ])('stores the person "%s" as %s', async (personName, expected) => {
    const { createReminder, getReminder } = await createReminderFixture()
    await createReminder({ personName: 'Mum' })
    expect(getSchedule(getReminder(await createReminder({ personName }))).personName).toBe(expected)
  })

  it.each([
    [{ scheduleKind: 'weekdays', weekdays: [] }, 'weekdaysRequired'],
    [{ times: ['06:00'], endDate: '2027-01-11' }, 'noDoses'],
    [{ scheduleKind: 'weekdays', weekdays: [7], endDate: '2027-01-15' }, 'noDoses'],
  ])('refuses %j', async (options, expected) => {
    const { app, createReminder } = await createReminderFixture()
    await expect(createReminder(options)).rejects.toThrow(expected)
    expect(app.getState(reminderStore)).toEqual([])
  })

  it('refuses a doseCount below the number of doses that were already due', async () => {
    const { createReminder, editReminder, getStatus } = await createReminderFixture()
    const id = await createReminder({ startDate: '2027-01-01' })
    await expect(editReminder(id, { doseCount: 5 })).rejects.toThrow('doseCountReached')
    expect(getStatus(id)).toBe('active')
  })

  it('starts a finished course again as a separate reminder', async () => {
    const { app, createReminder, saveSchedule, getDateRange } = await createReminderFixture()
    const reminderId = await createReminder({ doseCount: 2 })
    await app.advanceTo('2027-02-01T07:00')
    const newId = await saveSchedule({ mode: 'restart', reminderId }, { doseCount: 2 })
    expect(getDateRange(reminderId)).toEqual(['2027-01-11', '2027-01-12'])
    expect(getDateRange(newId)).toEqual(['2027-02-01', '2027-02-02'])
  })
})

describe('a next step', () => {
  async function createTaper() {
    const fixture = await createReminderFixture('2027-08-01T07:00')
    const firstId = await fixture.createReminder({ doseText: '40 mg', endDate: '2027-08-03' })
    const secondId = await fixture.addStep(firstId, { doseText: '30 mg', endDate: '2027-08-07' })
    return { ...fixture, firstId, secondId }
  }

  it('starts the day after its predecessor and keeps its length', async () => {
    const { getDateRange, firstId, secondId } = await createTaper()
    expect(getDateRange(firstId)).toEqual(['2027-08-01', '2027-08-03'])
    expect(getDateRange(secondId)).toEqual(['2027-08-04', '2027-08-10'])
  })

  it.each([
    ['2027-08-05', ['2027-08-06', '2027-08-12'], '2027-08-13'],
    ['2027-08-02', ['2027-08-03', '2027-08-09'], '2027-08-10'],
  ])('moves with all later steps when the first ends on %s', async (endDate, range, thirdDate) => {
    const { addStep, editReminder, getDateRange, firstId, secondId } = await createTaper()
    const thirdId = await addStep(secondId, { doseCount: 1 })
    await editReminder(firstId, { endDate })
    expect(getDateRange(secondId)).toEqual(range)
    expect(getDateRange(thirdId)).toEqual([thirdDate, thirdDate])
  })

  it('has no doses while its predecessor has no end', async () => {
    const { editReminder, getDateRange, getStatus, firstId, secondId } = await createTaper()
    await editReminder(firstId, { endDate: null })
    expect(getDateRange(secondId)).toEqual([null, null])
    expect(getStatus(secondId)).toBe('upcoming')
  })

  it('cannot be moved into its predecessor', async () => {
    const { editReminder, getDateRange, secondId } = await createTaper()
    await editReminder(secondId, { startDate: '2027-08-01', endDate: '2027-08-02' })
    expect(getDateRange(secondId)).toEqual(['2027-08-04', '2027-08-05'])
  })

  it('prevents extending its predecessor once it has begun', async () => {
    const { app, editReminder, firstId } = await createTaper()
    await app.advanceTo('2027-08-04T09:00')
    await expect(editReminder(firstId, { endDate: '2027-08-06' })).rejects.toThrow('nextStepBegun')
  })

  it('prevents extending its predecessor once its first dose was taken early', async () => {
    const { app, editReminder, takeDose, firstId, secondId } = await createTaper()
    await app.advanceTo('2027-08-04T07:00')
    await takeDose(secondId, '08:00')
    await expect(editReminder(firstId, { endDate: '2027-08-06' })).rejects.toThrow('nextStepBegun')
  })

  it('waits a whole interval after the last dose of its predecessor', async () => {
    const { createReminder, addStep, getDateRange } = await createReminderFixture()
    const weekly = { scheduleKind: 'interval', intervalDays: 7, doseCount: 2 }
    const id = await addStep(await createReminder(weekly), weekly)
    expect(getDateRange(id)).toEqual(['2027-01-25', '2027-02-01'])
  })
})
