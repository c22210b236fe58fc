import { listOccurrences } from '@/entities/dose-reminder'
import { updateSettings } from '@/entities/settings'
import { recordDose } from '@/features/record-dose'
import { createSyncFixture } from '../../../test/helpers/syncFixture'

async function createFixture(platform) {
  const fixture = await createSyncFixture({ platform })
  const reminder = await fixture.addCalendarReminder({ startDate: '2027-01-01' })
  await fixture.addCalendarReminder({ itemId: 'b', personName: 'Mum', times: ['08:00', '20:00'] })
  await fixture.app.advanceTo('2027-01-11T09:00')
  fixture.notifier.writes.length = 0
  fixture.calendar.writes.length = 0
  fixture.app.process.portCalls.length = 0
  return { ...fixture, reminder }
}

async function answerAndClearDose({ app, reminder, runAction }) {
  const occurrences = listOccurrences(reminder, '2027-01-05', '2027-01-05')
  for (const status of ['taken', 'cleared']) {
    await runAction(recordDose(app.services, { occurrences, status }))
  }
}

describe.each(['android', 'ios'])('on %s', platform => {
  test.each([
    [
      "an item's count and note",
      ({ editItem }) => editItem('a', { packCount: 3, dosageNote: 'x' }),
    ],
    ['the answer to an earlier dose', answerAndClearDose],
    ['nothing in a saved reminder', ({ editReminder, reminder }) => editReminder(reminder.id, {})],
    [
      'an unrelated setting',
      ({ app }) =>
        app.runTransaction(updateSettings, { lastCatalogRefresh: '2027-01-11T08:00:00.000Z' }),
    ],
  ])('changing %s writes no notification and no event', async (_name, applyChange) => {
    const fixture = await createFixture(platform)
    await fixture.runAction(applyChange(fixture))
    expect(fixture.app.process.portCalls.join()).toMatch(/listPendingNotifications.*findEvent/s)
    expect([fixture.notifier.writes, fixture.calendar.writes]).toEqual([[], []])
  })

  test("an edit rewrites only its own reminder's notifications and event", async () => {
    const { reminder, notifier, calendar, editReminder } = await createFixture(platform)
    await editReminder(reminder.id, { times: ['08:00'], quantity: 200 })
    expect(JSON.stringify(notifier.writes)).toContain('dose/2027-01-12/08:00')
    expect(JSON.stringify(notifier.writes)).not.toContain('Mum')
    expect(calendar.writes.map(({ method }) => method)).toEqual(['deleteEvent', 'createRecurring'])
  })
})
