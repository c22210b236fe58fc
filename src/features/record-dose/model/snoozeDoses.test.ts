import { listDoseSnoozes } from '@/entities/dose-record'
import { createDoseFixture } from '../../../../test/helpers/doseFixture'
import { snoozeDoses } from './snoozeDoses'

const NOTIFIED_AT = '2027-01-11T22:55:00.000Z'
const SNOOZED_UNTIL = '2027-01-11T23:10:00.000Z'

async function createSnoozedFixture() {
  const fixture = await createDoseFixture({
    now: '2027-01-11T23:55',
    reminders: [{ times: ['23:55'] }],
  })
  const snoozeDose = notifiedAt => snoozeDoses(fixture.services, fixture.listDoses(), notifiedAt)
  await snoozeDose(NOTIFIED_AT)
  return { ...fixture, snoozeDose, listSnoozes: () => listDoseSnoozes(fixture.services.database) }
}

describe('snoozeDoses', () => {
  test('postpones a dose by 15 minutes, past midnight, and keeps its date', async () => {
    const { app, listSnoozes, listEntries } = await createSnoozedFixture()
    expect(await listSnoozes()).toMatchObject([{ date: '2027-01-11', fireAt: SNOOZED_UNTIL }])
    expect(await listEntries()).toMatchObject([{ status: 'snoozed' }])
    await app.advanceTo(SNOOZED_UNTIL)
    expect(await listEntries()).toMatchObject([{ status: 'due' }])
  })

  test.each(['2027-01-11T23:58', '2027-01-12T00:20'])(
    'ignores a repeated delivery at %s',
    async time => {
      const { app, snoozeDose, listSnoozes } = await createSnoozedFixture()
      await app.advanceTo(time)
      await snoozeDose(NOTIFIED_AT)
      expect(await listSnoozes()).toMatchObject([{ fireAt: SNOOZED_UNTIL }])
    },
  )

  test('postpones the snoozed notification again', async () => {
    const { app, snoozeDose, listSnoozes } = await createSnoozedFixture()
    await app.advanceTo(SNOOZED_UNTIL)
    await snoozeDose(SNOOZED_UNTIL)
    expect(await listSnoozes()).toMatchObject([{ fireAt: '2027-01-11T23:25:00.000Z' }])
  })

  test('leaves no snooze for an answered dose', async () => {
    const { takeDoses, snoozeDose, listSnoozes } = await createSnoozedFixture()
    await takeDoses()
    expect(await listSnoozes()).toEqual([])
    await snoozeDose(NOTIFIED_AT)
    expect(await listSnoozes()).toEqual([])
  })
})
