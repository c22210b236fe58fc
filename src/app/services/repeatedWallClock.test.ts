import { loadDoseEntries } from '@/entities/dose-record'
import { findFirstOccurrence } from '@/entities/dose-reminder'
import { getCurrentTime } from '@/shared/lib/zonedTime'
import { createSyncFixture } from '../../../test/helpers/syncFixture'

describe.each(['android', 'ios'])('on %s', platform => {
  test.each([
    ['20:00', '22:00', '01-11T21:00', ['01-12 22:00']],
    ['20:00', '19:00', '01-12T00:30', ['01-12 19:00']],
    ['22:00', '00:00', '01-11T22:30', ['01-13 00:00']],
  ])(
    'a dose that sounded at %s and was moved to %s at %s is silent after a westward zone change',
    async (oldTime, newTime, editTime, expectedTimes) => {
      const fixture = await createSyncFixture({ platform })
      const { id } = await fixture.addReminder({ times: [oldTime] })
      await fixture.app.advanceTo(`2027-${editTime}`)
      await fixture.editReminder(id, { times: [newTime] })
      fixture.notifier.alerts.length = 0

      await fixture.app.device.setTimeZone('America/New_York')
      await fixture.app.advanceTo('2027-01-11T20:15')
      await fixture.app.restart()
      await fixture.app.advanceTo('2027-01-13T01:00')

      expect(fixture.listAlertTimes()).toEqual(expectedTimes)
    },
  )

  test.each([
    ['first', '02:40+02:00'],
    ['second', '02:05+01:00'],
  ])(
    'a due time that is removed in the %s pass of a repeated DST hour is no longer asked for',
    async (_pass, editTime) => {
      const fixture = await createSyncFixture({ platform, now: '2027-10-31T01:00' })
      const { database, clock, reconcileDevice } = fixture.app.services
      const reminder = await fixture.addReminder({ times: ['02:30', '14:00'] })
      await fixture.app.advanceTo(`2027-10-31T${editTime}`)
      const editedReminder = await fixture.editReminder(reminder.id, { times: ['14:00'] })

      await fixture.app.advanceTo('2027-10-31T02:10+01:00')
      await reconcileDevice()

      const occurrences = [findFirstOccurrence(reminder)]
      expect(await loadDoseEntries(database, occurrences, getCurrentTime(clock))).toMatchObject([
        { time: '02:30', status: 'unconfirmed' },
      ])
      expect(await fixture.listDisplayed()).toEqual([])
      expect(await fixture.getReminder(reminder.id)).toEqual(editedReminder)
    },
  )
})
