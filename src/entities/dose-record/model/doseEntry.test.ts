import { recordDose } from '@/features/record-dose'
import { createDoseFixture } from '../../../../test/helpers/doseFixture'
import { getDayStatuses } from './dayStatus'

describe('listDoseEntries', () => {
  test.each([
    ['07:59', 'upcoming'],
    ['08:00', 'due'],
    ['09:59', 'due'],
    ['10:00', 'unconfirmed'],
  ])('at %s an unanswered 08:00 dose is %s', async (time, status) => {
    const { listEntries } = await createDoseFixture({ now: `2027-01-11T${time}` })
    expect(await listEntries()).toMatchObject([{ status }])
  })

  test.each([
    ['is paused', { state: 'paused' }],
    ['states another dose', { doseTimes: [{ time: '08:00', quantity: 50 }] }],
  ])('a due dose becomes unconfirmed when its reminder %s', async (_name, changes) => {
    const { reviseFirstReminder, listEntries } = await createDoseFixture()
    await reviseFirstReminder(changes)
    expect(await listEntries()).toMatchObject([{ status: 'unconfirmed', quantity: 100 }])
  })

  test('lists no unconfirmed dose for the time of a pause', async () => {
    const { app, reviseFirstReminder, listEntries } = await createDoseFixture({
      now: '2027-01-05T07:00',
      reminders: [{ times: ['08:00', '20:00'] }],
    })
    await reviseFirstReminder({ state: 'paused' })
    await app.advanceTo('2027-01-10T12:00')
    await reviseFirstReminder({ state: 'enabled' })
    expect(await listEntries('2027-01-05', '2027-01-10')).toMatchObject([
      { date: '2027-01-10', time: '20:00', status: 'upcoming' },
    ])
  })

  test('filters by the person that each dose was for', async () => {
    const { reviseFirstReminder, takeDoses, listEntries } = await createDoseFixture({
      reminders: [{ personName: 'Mum' }],
    })
    await takeDoses()
    await reviseFirstReminder({ personName: 'Dad' })
    const listDates = async personName =>
      (await listEntries('2027-01-10', '2027-01-12', { personName })).map(({ date }) => date)
    expect(await listDates('Mum')).toEqual(['2027-01-10', '2027-01-11'])
    expect(await listDates('Dad')).toEqual(['2027-01-12'])
  })
})

test('getDayStatuses summarizes each day that has doses', async () => {
  const { services, listDoses, takeDoses, listEntries } = await createDoseFixture({
    reminders: [{ times: ['08:00', '20:00'], startDate: '2027-01-08' }],
  })
  const occurrences = ['2027-01-09', '2027-01-10', '2027-01-11'].map(date => listDoses(date)[0])
  await recordDose(services, { occurrences, status: 'skipped' })
  await takeDoses('2027-01-08', '2027-01-09')
  expect(getDayStatuses(await listEntries('2027-01-07', '2027-01-12'))).toEqual({
    '2027-01-08': 'taken',
    '2027-01-09': 'skipped',
    '2027-01-10': 'unconfirmed',
    '2027-01-11': 'partial',
    '2027-01-12': 'planned',
  })
})
