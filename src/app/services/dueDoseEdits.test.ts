import * as v from 'valibot'
import { loadDoseEntries } from '@/entities/dose-record'
import { DoseReminderSchema, listOccurrences } from '@/entities/dose-reminder'
import { recordDose } from '@/features/record-dose'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import { createSyncFixture } from '../../../test/helpers/syncFixture'

describe.each(['android', 'ios'])('on %s, changing 2 tablets to 1', platform => {
  async function startCourse(times) {
    const fixture = await createSyncFixture({ platform })
    const { database, clock } = fixture.app.services
    const { id } = await fixture.addReminder({
      times,
      doseText: '2 tablets',
      quantity: 200,
      personName: 'Mum',
      doseCount: 6,
    })
    return {
      ...fixture,
      reduceDose: changes =>
        fixture.editReminder(id, { times, doseText: '1 tablet', quantity: 100, ...changes }),
      async listDoses() {
        const occurrences = listOccurrences(
          await fixture.getReminder(id),
          '2027-01-01',
          '2027-02-01',
        )
        const entries = await loadDoseEntries(database, occurrences, getCurrentTime(clock))
        return entries.map(
          ({ date, time, quantity, status }) =>
            `${date.slice(8)} ${time} ${quantity / 100} ${status}`,
        )
      },
    }
  }

  test('updates a due dose and its notification, but no earlier dose', async () => {
    const fixture = await startCourse(['08:00', '14:00', '20:00'])
    await fixture.app.advanceTo('2027-01-11T08:05')
    await fixture.pressAction('take')
    await fixture.app.advanceTo('2027-01-11T20:30')

    await fixture.reduceDose({ times: ['08:00', '14:00', '21:00'] })

    expect(await fixture.listDoses()).toEqual([
      '11 08:00 2 taken',
      '11 14:00 2 unconfirmed',
      '11 20:00 1 due',
      '12 08:00 1 upcoming',
      '12 14:00 1 upcoming',
      '12 21:00 1 upcoming',
    ])
    expect(await fixture.listDisplayed()).toMatchObject([
      { title: 'Mum · Medicine at 20:00', body: 'Alfa 5 mg: 1 tablet' },
    ])
    expect(fixture.listAlertTimes()).toHaveLength(3)
    await fixture.pressAction('take')
    expect(await fixture.listDoses()).toContain('11 20:00 1 taken')
  })

  test.each([
    ['due', '2027-01-13T00:20'],
    ['snoozed', '2027-01-13T07:00'],
  ])('updates a dose of the previous day that is %s', async (status, editTime) => {
    const fixture = await startCourse(['23:30'])
    await fixture.app.advanceTo(editTime)
    if (status === 'snoozed') await fixture.pressAction('snooze')

    const reminder = await fixture.reduceDose()

    expect(await fixture.listDoses()).toEqual([
      '11 23:30 2 unconfirmed',
      `12 23:30 1 ${status}`,
      ...[13, 14, 15, 16].map(day => `${day} 23:30 1 upcoming`),
    ])
    expect(v.parse(DoseReminderSchema, reminder)).toEqual(reminder)
    await fixture.app.advanceTo('2027-01-13T07:15')
    expect(await fixture.listDisplayed()).toMatchObject([{ body: 'Alfa 5 mg: 1 tablet' }])
  })

  test.each(['displayed', 'snoozed'])(
    'for another person splits a %s notification',
    async state => {
      const fixture = await startCourse(['08:00'])
      await fixture.addReminder({ itemId: 'b', personName: 'Mum' })
      await fixture.app.advanceTo('2027-01-11T08:05')
      if (state === 'snoozed') await fixture.pressAction('snooze')

      await fixture.reduceDose({ personName: 'Dad' })
      await fixture.app.advanceTo('2027-01-11T08:20')

      const texts = (await fixture.listDisplayed()).map(({ title, body }) => `${title}, ${body}`)
      expect(texts.sort()).toEqual([
        'Dad · Medicine at 08:00, Alfa 5 mg: 1 tablet',
        'Mum · Medicine at 08:00, Beta 5 mg: 1 tablet',
      ])
    },
  )

  test.each([
    ['09:00', '11 08:00 1 due'],
    ['11:00', '11 08:00 2 unconfirmed'],
  ])('and clearing the earlier answer at %s gives "%s"', async (time, expected) => {
    const fixture = await startCourse(['08:00'])
    await fixture.app.advanceTo('2027-01-11T08:05')
    await fixture.pressAction('take')
    await fixture.reduceDose()
    await fixture.app.advanceTo(`2027-01-11T${time}`)

    const recordIds = (await fixture.listRecords()).map(({ id }) => id)
    await recordDose(fixture.app.services, { recordIds, status: 'cleared' })

    expect((await fixture.listDoses())[0]).toBe(expected)
  })

  test('and removing the due time stops asking for its dose', async () => {
    const fixture = await startCourse(['08:00', '20:00'])
    await fixture.app.advanceTo('2027-01-11T08:05')

    await fixture.reduceDose({ times: ['20:00'] })

    expect((await fixture.listDoses())[0]).toBe('11 08:00 2 unconfirmed')
    expect(await fixture.listDisplayed()).toEqual([])
  })
})
