import { range, sumBy } from 'es-toolkit'
import moment from 'moment-timezone'
import { addDays, addMonths, getLastDayOfMonth } from '@/shared/lib/date'
import { TEST_TIME_ZONE } from '../../../../test/helpers'
import { createSyncFixture } from '../../../../test/helpers/syncFixture'

const START_DATE = '2027-01-01'
const DAY_COUNT = 365
const PARENT_TIMES = ['07:00', '10:00', '14:00', '18:00', '22:00']
const CHILD_TIMES = ['06:00', '14:00', '22:00']
const COURSE_DATES = [0, 91, 182, 273].map(dayIndex => addDays(START_DATE, dayIndex))
const EXPIRY_DATES = range(60).map(index =>
  index % 2 === 0
    ? getLastDayOfMonth(addMonths('2027-01', index % 14))
    : addDays(START_DATE, index * 9),
)

const getInstant = (date, time) => moment.tz(`${date}T${time}`, TEST_TIME_ZONE).toISOString()

function listExpectedAlerts(personName, startDate, dayCount, times) {
  return range(dayCount).flatMap(dayIndex =>
    times.map(
      time =>
        `${getInstant(addDays(startDate, dayIndex), time)} ${personName} · Medicine at ${time}`,
    ),
  )
}

test.each([
  ['ios', 'weekly', range(0, DAY_COUNT, 7).map(dayIndex => addDays(START_DATE, dayIndex))],
  ['android', 'only to enter each course', COURSE_DATES],
])(
  'a year on %s, with the app opened %s, loses and doubles no alert',
  async (platform, _name, openingDates) => {
    const fixture = await createSyncFixture({ platform, now: `${START_DATE}T05:00` })
    const { app, notifier } = fixture
    await fixture.addItems(...EXPIRY_DATES.map(expiryDate => ({ expiryDate })))
    await fixture.addReminder({ personName: 'Mum', times: PARENT_TIMES })

    for (const date of openingDates) {
      await app.advanceTo(`${date}T05:00`)
      await app.restart()
      if (COURSE_DATES.includes(date)) {
        await fixture.addReminder({
          itemId: 'b',
          personName: 'Child',
          times: CHILD_TIMES,
          endDate: addDays(date, 6),
        })
      }
      await app.restart({ isHeadless: true })
    }
    await app.advanceTo(`${addDays(START_DATE, DAY_COUNT)}T00:00`)

    const listAlerts = kind => notifier.alerts.filter(alert => alert.kind === kind)
    expect(
      listAlerts('dose')
        .map(({ shownAt, title }) => `${shownAt} ${title}`)
        .sort(),
    ).toEqual(
      [
        ...listExpectedAlerts('Mum', START_DATE, DAY_COUNT, PARENT_TIMES),
        ...COURSE_DATES.flatMap(date => listExpectedAlerts('Child', date, 7, CHILD_TIMES)),
      ].sort(),
    )
    const noticeInstants = EXPIRY_DATES.flatMap(date => [addDays(date, -30), addDays(date, -7)])
      .filter(date => date.startsWith('2027'))
      .map(date => getInstant(date, '09:00'))
    expect(listAlerts('expiry').map(({ shownAt }) => shownAt)).toEqual(
      [...new Set(noticeInstants)].sort(),
    )
    expect(sumBy(listAlerts('expiry'), ({ body }) => body.split('\n').length)).toBe(
      noticeInstants.length,
    )
    expect(listAlerts('status').filter(({ id }) => id.startsWith('renewal/final'))).toEqual([])
  },
)
